"""Reads delimited text as people and spreadsheets save it."""

import csv
from collections.abc import Callable, Iterator
from io import StringIO
from itertools import islice
from typing import Literal, NamedTuple

import webencodings

DELIMITERS = ",;\t|"
# The delimiter is chosen from this many rows, which bounds the cost.
SAMPLE_ROW_COUNT = 30


class CsvRow(NamedTuple):
    # Of the row's last line.
    line_number: int
    cells: list[str]


class CsvTable(NamedTuple):
    delimiter: str
    rows: list[CsvRow]


class CsvSyntaxError(ValueError):
    """The message names the line."""


def decode_text(content: bytes, errors: Literal["strict", "replace"]) -> str:
    """`content` is UTF-8, or UTF-16 with a byte-order mark as MetaTrader and Excel write it."""
    text, _ = webencodings.decode(content, webencodings.UTF8, errors=errors)
    return text


def read_csv(text: str, score_row: Callable[[list[str]], int]) -> CsvTable:
    """Return the non-empty rows, with trimmed cells.

    The delimiter is the one whose first rows have the highest total `score_row`, then most cells.
    """

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        sample = list(islice(_iterate_rows(text, delimiter, is_strict=False), SAMPLE_ROW_COUNT))
        return sum(score_row(row.cells) for row in sample), sum(len(row.cells) for row in sample)

    delimiter = max(DELIMITERS, key=score_delimiter)
    return CsvTable(delimiter, list(_iterate_rows(text, delimiter, is_strict=True)))


def _iterate_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[CsvRow]:
    lines = StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    try:
        for values in reader:
            cells = [value.strip() for value in values]
            if any(cells):
                yield CsvRow(reader.line_num, cells)
    except csv.Error as error:
        # A delimiter that is only being tried may produce an oversized cell.
        if is_strict:
            raise CsvSyntaxError(f"line {reader.line_num}: {error}") from error
