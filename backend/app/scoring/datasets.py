"""Reads labelled headlines and assigns them to splits."""

import csv
import json
import re
import zlib
from dataclasses import dataclass
from pathlib import Path
from typing import Any, Literal

from app.scoring.types import Direction

Split = Literal["train", "development", "test"]

STAND_IN_COMPANY = "Microsoft"
STAND_IN_SYMBOL = "MSFT"
# The forex set is split by date, so that its later splits measure headlines from the future.
FOREX_DEVELOPMENT_START = "2023-03-14"
FOREX_TEST_START = "2023-03-24"
LEADING_SUBJECT_PATTERN = re.compile(
    r"^(?:\$[A-Z.]+\W+)+(?:[A-Z][\w&.']*\s)*|^(?:[A-Z][\w&.']*\s){1,2}(?=[a-z])"
)


@dataclass(frozen=True, slots=True)
class Example:
    """A title with the `direction` of `symbol`; None means that `symbol` must not be linked."""

    dataset: str
    split: Split
    title: str
    symbol: str
    direction: Direction | None


def read_public_examples(directory: Path) -> list[Example]:
    """Read the four public sets in `directory`, with each target renamed to a covered company."""
    examples = [_convert_forex_row(row) for row in _read_json_lines(directory / "forex.jsonl")]
    for dataset in ("sentfin", "finentity", "twitter"):
        for row in _read_json_lines(directory / f"{dataset}.jsonl"):
            title = _rename_target(row["title"], row["target"])
            if title is not None:
                split = _get_hash_split(row["title"])
                direction = Direction(row["direction"])
                examples.append(Example(dataset, split, title, STAND_IN_SYMBOL, direction))
    return examples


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


def _read_json_lines(path: Path) -> list[dict[str, Any]]:
    with path.open(encoding="utf-8") as file:
        return [json.loads(line) for line in file]


def _convert_forex_row(row: dict[str, Any]) -> Example:
    split: Split = "train"
    if row["published_at"] >= FOREX_TEST_START:
        split = "test"
    elif row["published_at"] >= FOREX_DEVELOPMENT_START:
        split = "development"
    return Example("forex", split, row["title"], row["target"], Direction(row["direction"]))


def _get_hash_split(title: str) -> Split:
    bucket = zlib.crc32(title.encode()) % 100
    if bucket < 15:
        return "test"
    return "development" if bucket < 30 else "train"


def _rename_target(title: str, target: str | None) -> str | None:
    """Replace `target`, or without one the leading name; None when `title` contains neither."""
    if target is None:
        renamed, count = LEADING_SUBJECT_PATTERN.subn(f"{STAND_IN_COMPANY} ", title)
    else:
        renamed, count = re.subn(rf"(?<!\w){re.escape(target)}(?!\w)", STAND_IN_COMPANY, title)
    return renamed if count else None
