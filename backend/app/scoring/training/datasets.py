"""Reads the labelled data sets and assigns their rows to splits."""

import csv
import re
import zlib
from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path

from pydantic import BaseModel, ValidationError

from app.scoring.lexicon.categories import Family, Kind, Role
from app.scoring.model.prediction import Genre
from app.scoring.parsing.terms import match_terms
from app.scoring.training.examples import (
    Example,
    FactorExample,
    MarketExample,
    Split,
    parse_labels,
)
from app.scoring.types import Direction

DATA_DIRECTORY = Path(__file__).parent / "data"
ENTITY_DATASETS = ("sentfin", "finentity", "twitter")
WIRE_DATASETS = ("wire", "wire_companies", "wire_style")
# For the sets that are small beside their share of real news.
SMALL_SET_REPEAT_COUNT = 2
WIRE_REPEAT_COUNTS = {"macro_headlines.csv": 1, "general_headlines.csv": SMALL_SET_REPEAT_COUNT}
# The model never sees a subject's name, so any covered name can replace the original.
COMPANY_NAME, COMPANY_SYMBOL = "Medtronic", "MDT"
COMMODITY_NAME, COMMODITY_SYMBOL = "Bullion", "XAUUSD"
# The first dates of the validation and test splits.
WIRE_SPLIT_DATES = ("2026-11-02", "2026-11-09")
FOREX_SPLIT_DATES = ("2023-03-14", "2023-03-24")
HASH_SPLIT_PERCENT = 15
LEADING_SUBJECT_PATTERN = re.compile(
    r"^\$[A-Z.]+\s*(?=:)|^(?:\$[A-Z.]+\W+)+(?:[A-Z][\w&.']*\s)*|^(?:[A-Z][\w&.']*\s){1,2}(?=[a-z])"
)


class DatasetError(Exception):
    """A data set file is missing or has an invalid row."""


class LabelledRow(BaseModel):
    title: str
    target: str | None
    direction: Direction
    published_at: str = ""


def read_public_examples(directory: Path) -> list[MarketExample]:
    """Read the four public sets in `directory`, with each target renamed to a covered market."""
    examples = [
        MarketExample(
            "forex",
            _get_date_split(row.published_at, FOREX_SPLIT_DATES),
            row.title,
            row.target or "",
            row.direction,
            SMALL_SET_REPEAT_COUNT,
        )
        for row in _read_json_lines(directory / "forex.jsonl")
    ]
    for dataset in ENTITY_DATASETS:
        for row in _read_json_lines(directory / f"{dataset}.jsonl"):
            examples += _convert_entity_row(dataset, row)
    return examples


def read_wire_examples(directory: Path) -> list[FactorExample]:
    """Read the wire headlines in `directory`, and those about other companies renamed."""
    rows = [
        row | {"file": name} for name in WIRE_REPEAT_COUNTS for row in read_csv(directory / name)
    ]
    rows.sort(key=lambda row: row["published_at"], reverse=True)
    # A repeated title keeps its earliest date.
    titles = {row["id"]: row["title"] for row in rows}
    splits = {row["id"]: _get_date_split(row["published_at"], WIRE_SPLIT_DATES) for row in rows}
    repeat_counts = {row["id"]: WIRE_REPEAT_COUNTS[row["file"]] for row in rows}
    examples = [
        _convert_factor_row(
            "wire", splits[row["id"]], row | {"title": titles[row["id"]]}, repeat_counts[row["id"]]
        )
        for row in read_csv(directory / "labels.csv")
    ]
    for row in read_csv(directory / "company_labels.csv"):
        title = _rename_target(titles[row["id"]], row["company"], COMPANY_NAME)
        labels = parse_labels(COMPANY_SYMBOL + row["mark"])
        examples.append(
            FactorExample(
                "wire_companies",
                splits[row["id"]],
                title,
                labels,
                genre=None,
                is_complete=False,
                repeat_count=SMALL_SET_REPEAT_COUNT,
            )
        )
    return examples


def read_own_examples() -> list[Example]:
    """Read the model-labelled training examples that ship with the scorer."""
    examples: list[Example] = []
    for path in sorted((DATA_DIRECTORY / "by_market").glob("*.csv")):
        examples += [
            replace(example, repeat_count=SMALL_SET_REPEAT_COUNT)
            for example in read_case_file(path, Split.TRAIN)
        ]
    for path in sorted((DATA_DIRECTORY / "by_factor").glob("*.tsv")):
        examples += [
            _convert_factor_row(path.stem, Split.TRAIN, row, SMALL_SET_REPEAT_COUNT)
            for row in read_csv(path)
        ]
    for path in sorted((DATA_DIRECTORY / "wire_style").glob("*.tsv")):
        examples += [_convert_factor_row("wire_style", Split.TRAIN, row) for row in read_csv(path)]
    return examples


def read_case_file(path: Path, split: Split) -> list[MarketExample]:
    """Read a CSV file with the columns `title`, `symbol` and `direction`."""
    return [
        MarketExample(
            path.stem,
            split,
            row["title"],
            row["symbol"],
            Direction(row["direction"]) if row["direction"] else None,
        )
        for row in read_csv(path)
    ]


def _require_file(path: Path) -> Path:
    if not path.is_file():
        raise DatasetError(f"{path} does not exist")
    return path


def read_csv(path: Path) -> list[dict[str, str]]:
    with _require_file(path).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, dialect="excel-tab" if path.suffix == ".tsv" else "excel"))


def _read_json_lines(path: Path) -> Iterator[LabelledRow]:
    for line_number, line in enumerate(_require_file(path).read_bytes().splitlines(), start=1):
        try:
            yield LabelledRow.model_validate_json(line)
        except ValidationError as error:
            raise DatasetError(f"{path}, line {line_number}: {error.errors()[0]['msg']}") from error


def _convert_factor_row(
    dataset: str, split: Split, row: dict[str, str], repeat_count: int = 1
) -> FactorExample:
    genre = Genre(row["kind"]) if row["kind"] else None
    return FactorExample(
        dataset, split, row["title"], parse_labels(row["labels"]), genre, repeat_count=repeat_count
    )


def _convert_entity_row(dataset: str, row: LabelledRow) -> Iterator[MarketExample]:
    """Rename the target, or without one the leading name. Yields nothing if neither is found."""
    if row.target is None:
        title = LEADING_SUBJECT_PATTERN.sub(f"{COMPANY_NAME} ", row.title)
    else:
        title = _rename_target(row.title, row.target, COMPANY_NAME)
    if title == row.title:
        return
    split = _get_hash_split(row.title)
    yield MarketExample(dataset, split, title, COMPANY_SYMBOL, row.direction)
    if dataset == "sentfin" and row.target and _is_market_name(row.target):
        title = _rename_target(row.title, row.target, COMMODITY_NAME)
        yield MarketExample("sentfin_prices", split, title, COMMODITY_SYMBOL, row.direction)


def _rename_target(title: str, target: str, name: str) -> str:
    return re.sub(rf"(?<!\w){re.escape(target)}(?!\w)", name, title)


def _get_date_split(published_at: str, split_dates: tuple[str, str]) -> Split:
    validation_start, test_start = split_dates
    if published_at >= test_start:
        return Split.TEST
    return Split.VALIDATION if published_at >= validation_start else Split.TRAIN


def _get_hash_split(title: str) -> Split:
    bucket = zlib.crc32(title.encode()) % 100
    if bucket < HASH_SPLIT_PERCENT:
        return Split.TEST
    return Split.VALIDATION if bucket < 2 * HASH_SPLIT_PERCENT else Split.TRAIN


def _is_market_name(target: str) -> bool:
    """Tell whether `target` is a commodity, a currency or an index, and not a company."""
    terms = [term for term in match_terms(target) if term.kind is not Kind.REGION]
    if not terms:
        return False
    asset = terms[0].entry.asset
    is_market = terms[0].kind is Kind.UNCOVERED or (
        asset is not None and asset.family is not Family.COMPANY
    )
    return (is_market and len(terms) == 1) or terms[-1].role is Role.PRICE
