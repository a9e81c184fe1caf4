"""Reads a CSV file as a spreadsheet saves it, and converts its cells."""

import re
import unicodedata
from collections.abc import Iterator, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from decimal import Decimal
from functools import lru_cache
from pathlib import Path

from app.core.csv_reader import SAMPLE_ROW_COUNT, CsvSyntaxError, CsvTable, decode_text, read_csv
from app.workflows.ingest.prices.parsing import parse_positive_number

YEAR_RANGE = range(1971, 2200)
YEAR_FIRST_PATTERN = re.compile(r"(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})[T ]+(\d{1,2})(:.*)")
# By decimal separator: digits, grouped in threes or not, then the optional fraction.
NUMBER_PATTERNS = {
    separator: re.compile(
        rf"(?P<whole>\d*|[1-9]\d{{0,2}}([{grouping}' ]\d{{3}})+)"
        rf"([{separator}](?P<fraction>\d*([eE][-+]?\d{{1,2}})?))?"
    )
    for separator, grouping in ((".", ","), (",", "."))
}


class InputError(Exception):
    """The message names the file, the line, the value and the fix."""


@dataclass(frozen=True)
class TimeFormat:
    # A `strptime` pattern for times that do not start with the year.
    pattern: str | None = None
    # Applies to times that state no offset.
    zone: tzinfo = UTC


@dataclass(frozen=True)
class Row:
    location: str
    cells: Mapping[str, str]

    def build_error(self, column: str, expectation: str) -> InputError:
        return InputError(f"{self.location}: {column} is {self.cells[column]!r}; {expectation}.")

    def parse_time(self, column: str, time_format: TimeFormat) -> datetime:
        try:
            time = _parse_time(self.cells[column], time_format)
        except ValueError:
            time = None
        if time is None or time.year not in YEAR_RANGE:
            raise self.build_error(
                column,
                "expected a date and time such as 2023-01-31T14:30:00Z, or pass its layout, "
                "such as --time-format '%d/%m/%Y %H:%M'",
            )
        return time.astimezone(UTC)

    def parse_price(self, column: str, decimal_separator: str) -> Decimal:
        match = _match_number(self.cells[column], decimal_separator)
        digits = match and f"{re.sub('[^0-9]', '', match['whole'])}.{match['fraction'] or 0}"
        price = parse_positive_number(digits)
        if price is None:
            raise self.build_error(
                column, f"expected a positive number such as 1{decimal_separator}0703"
            )
        return price


def read_rows(path: Path, required: Sequence[str], optional: Sequence[str] = ()) -> list[Row]:
    """Return the non-empty rows below the first one that names the `required` columns."""
    required_names = set(map(_normalize_name, required))

    def is_header(cells: list[str]) -> bool:
        return required_names <= set(map(_normalize_name, cells))

    try:
        table = read_csv(decode_text(path.read_bytes(), errors="strict"), is_header)
    except UnicodeDecodeError as error:
        raise InputError(
            f"{path}: the byte at offset {error.start} is not UTF-8; save the file as CSV UTF-8."
        ) from error
    except CsvSyntaxError as error:
        raise InputError(f"{path}, {error}.") from error
    for index, row in enumerate(table.rows[:SAMPLE_ROW_COUNT]):
        if is_header(row.cells):
            return list(_name_cells(path, table, index, [*required, *optional]))
    raise InputError(f"{path}: found no header row with the columns {', '.join(required)}.")


def find_decimal_separator(rows: Sequence[Row], column: str) -> str:
    """Return the separator that the first unambiguous value uses."""
    for row in rows:
        separators = [
            separator
            for separator in NUMBER_PATTERNS
            if _match_number(row.cells[column], separator)
        ]
        if len(separators) == 1:
            return separators[0]
    # Every value reads both ways, as 1,250 does.
    for row in rows:
        if "," in row.cells[column]:
            raise row.build_error(column, "the comma is ambiguous; write 1250 or 1.25")
    return "."


def _name_cells(
    path: Path, table: CsvTable, header_index: int, columns: Sequence[str]
) -> Iterator[Row]:
    header = table.rows[header_index].cells
    names = [_normalize_name(name) for name in header]
    for row in table.rows[header_index + 1 :]:
        location = f"{path}, line {row.line_number}"
        if any(row.cells[len(header) :]):
            raise InputError(
                f"{location}: {len(row.cells)} cells for {len(header)} columns; "
                f"put double quotes around a value that contains {table.delimiter!r}."
            )
        # Files that were joined together repeat the header.
        if row.cells != header:
            cells = dict(zip(names, row.cells, strict=False))
            yield Row(location, {name: cells.get(_normalize_name(name), "") for name in columns})


@lru_cache
def _normalize_name(name: str) -> str:
    return re.sub(r"[\W_]", "", name).lower()


def _match_number(text: str, decimal_separator: str) -> re.Match[str] | None:
    words = unicodedata.normalize("NFKC", text).strip("$€£¥+").split()
    return NUMBER_PATTERNS[decimal_separator].fullmatch(" ".join(words))


# A price file repeats each time for every market.
@lru_cache(maxsize=16_384)
def _parse_time(text: str, time_format: TimeFormat) -> datetime:
    if match := YEAR_FIRST_PATTERN.fullmatch(text):
        year, month, day, hour, rest = match.groups()
        rest = re.sub(r" ?(UTC|GMT)$", "Z", rest).replace(" ", "")
        with suppress(ValueError):
            time = datetime.fromisoformat(f"{year}-{month:0>2}-{day:0>2}T{hour:0>2}{rest}")
            return time.replace(tzinfo=time.tzinfo or time_format.zone)
    if time_format.pattern is None:
        raise ValueError(f"{text!r} is not a time that starts with the year")
    if "%z" in time_format.pattern:
        return datetime.strptime(text, time_format.pattern).astimezone(UTC)
    return datetime.strptime(text, time_format.pattern).replace(tzinfo=time_format.zone)
