"""Reads labelled headlines and assigns them to splits."""

import csv
import re
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ValidationError

from app.scoring.resources import DATA_DIRECTORY
from app.scoring.terms import match_terms
from app.scoring.types import Direction

Split = Literal["train", "development", "test"]

ENTITY_DATASETS = ("sentfin", "finentity", "twitter")
# The model never sees a target's name, so any covered name can stand in for the original.
COMPANY_NAME, COMPANY_SYMBOL = "Microsoft", "MSFT"
COMMODITY_NAME, COMMODITY_SYMBOL = "Bullion", "XAUUSD"
# The forex set is split by date, so that its later splits measure headlines from the future.
FOREX_DEVELOPMENT_START = "2023-03-14"
FOREX_TEST_START = "2023-03-24"
HELD_OUT_PERCENT = 15
LEADING_SUBJECT_PATTERN = re.compile(
    r"^(?:\$[A-Z.]+\W+)+(?:[A-Z][\w&.']*\s)*|^(?:[A-Z][\w&.']*\s){1,2}(?=[a-z])"
)


class DatasetError(Exception):
    """A data set file is missing or has an invalid row."""


class LabelledRow(BaseModel):
    title: str
    target: str | None
    direction: Direction
    published_at: str = ""


@dataclass(frozen=True, slots=True)
class Example:
    """A title with the `direction` of `symbol`; None means that `symbol` must not be linked."""

    dataset: str
    split: Split
    title: str
    symbol: str
    direction: Direction | None


def read_public_examples(directory: Path) -> list[Example]:
    """Read the four public sets in `directory`, with each target renamed to a covered market."""
    examples = [
        Example("forex", _get_date_split(row), row.title, row.target or "", row.direction)
        for row in _read_rows(directory / "forex.jsonl")
    ]
    for dataset in ENTITY_DATASETS:
        for row in _read_rows(directory / f"{dataset}.jsonl"):
            examples += _convert_entity_row(dataset, row)
    return examples


def read_own_examples() -> list[Example]:
    """Read the model-labelled training examples that ship with the scorer."""
    paths = sorted((DATA_DIRECTORY / "examples").glob("*.csv"))
    return [example for path in paths for example in read_case_file(path, "train")]


def read_case_file(path: Path, split: Split) -> list[Example]:
    """Read a CSV file with the columns `title`, `symbol` and `direction`."""
    with path.open(encoding="utf-8", newline="") as file:
        return [
            Example(
                path.stem,
                split,
                row["title"],
                row["symbol"],
                Direction(row["direction"]) if row["direction"] else None,
            )
            for row in csv.DictReader(file)
        ]


def _read_rows(path: Path) -> Iterator[LabelledRow]:
    if not path.is_file():
        raise DatasetError(f"{path} does not exist")
    for line_number, line in enumerate(path.read_bytes().splitlines(), start=1):
        try:
            yield LabelledRow.model_validate_json(line)
        except ValidationError as error:
            raise DatasetError(f"{path}, line {line_number}: {error.errors()[0]['msg']}") from error


def _convert_entity_row(dataset: str, row: LabelledRow) -> Iterator[Example]:
    """Rename the target, or without one the leading name. Yields nothing if neither is found."""
    pattern = (
        LEADING_SUBJECT_PATTERN if row.target is None else rf"(?<!\w){re.escape(row.target)}(?!\w)"
    )
    separator = " " if row.target is None else ""
    title, match_count = re.subn(pattern, COMPANY_NAME + separator, row.title)
    if not match_count:
        return
    split = _get_hash_split(row.title)
    yield Example(dataset, split, title, COMPANY_SYMBOL, row.direction)
    if dataset == "sentfin" and _is_market_name(row.target or ""):
        title = re.sub(pattern, COMMODITY_NAME, row.title)
        yield Example("sentfin_prices", split, title, COMMODITY_SYMBOL, row.direction)


def _get_date_split(row: LabelledRow) -> Split:
    if row.published_at >= FOREX_TEST_START:
        return "test"
    return "development" if row.published_at >= FOREX_DEVELOPMENT_START else "train"


def _get_hash_split(title: str) -> Split:
    bucket = zlib.crc32(title.encode()) % 100
    if bucket < HELD_OUT_PERCENT:
        return "test"
    return "development" if bucket < 2 * HELD_OUT_PERCENT else "train"


def _is_market_name(target: str) -> bool:
    """Tell whether `target` is a commodity, a currency or an index, and not a company."""
    terms = [term for term in match_terms(target) if term.kind != "region"]
    if not terms:
        return False
    asset = terms[0].entry.asset
    is_market = terms[0].kind == "uncovered" or (asset is not None and asset.family != "company")
    return (is_market and len(terms) == 1) or terms[-1].text in ("futures", "prices")
