"""Extracts the symbols from a TradingView export, a MetaTrader symbol set or a CSV file."""

import csv
import re
from collections.abc import Iterable
from itertools import chain, dropwhile

import webencodings

from app.core.errors import InvalidInputError
from app.markets.resolver import MAX_QUERY_LENGTH, normalize_spelling, resolve_symbol

Row = list[str]

MAX_SYMBOL_COUNT = 5000
DELIMITERS = ",;\t|"
# The file's layout is inferred from this many rows and columns, which bounds the cost.
SAMPLE_SIZE = 30
# Normalized headings of the symbol column, best first.
SYMBOL_HEADINGS = (
    "SYMBOL",
    "SYMBOLS",
    "TICKER",
    "TICKERS",
    "TICKERSYMBOL",
    "SYMBOLTICKER",
    "INSTRUMENT",
    "PAIR",
    "EPIC",
    "CODE",
    "NAME",
    "ASSET",
    "MARKET",
)
# A TradingView section such as "###GOLD", a comment, Excel's delimiter hint or a code fence.
ANNOTATION = re.compile(r"###|# |//|sep=|```")
TITLE_TEXT = re.compile(r"\s|list", re.IGNORECASE)
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x19]")


def parse_watchlist(content: bytes) -> list[str]:
    """Return the distinct spellings in `content`, in file order.

    `content` is UTF-8, or UTF-16 with a byte-order mark as MetaTrader and Excel write it.
    """
    text, _ = webencodings.decode(content, webencodings.UTF8)
    if CONTROL_CHARACTER.search(text):
        raise InvalidInputError("watchlist_not_text", "file is not UTF-8 or UTF-16 text.")
    lines = [line for line in text.splitlines() if line.strip()]
    try:
        rows = _read_rows(lines, _choose_delimiter(lines), strict=True)
    except csv.Error as error:
        raise InvalidInputError("watchlist_malformed", f"file is not CSV: {error}.") from error
    spellings = list(dict.fromkeys(filter(_is_spelling, _select_symbol_cells(rows))))
    if not spellings:
        raise InvalidInputError("watchlist_empty", "file contains no symbols.")
    if len(spellings) > MAX_SYMBOL_COUNT:
        raise InvalidInputError(
            "watchlist_too_many_symbols",
            f"file contains {len(spellings)} symbols; the limit is {MAX_SYMBOL_COUNT}.",
        )
    return spellings


def _choose_delimiter(lines: list[str]) -> str:
    """Return the delimiter that yields the most headings and covered symbols, then most cells."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = _read_rows(lines[:SAMPLE_SIZE], delimiter, strict=False)
        cells = [cell for row in rows for cell in row[:SAMPLE_SIZE]]
        return sum(map(_is_heading, cells)) + len(_resolve_cells(cells)), len(cells)

    return max(DELIMITERS, key=score_delimiter)


def _read_rows(lines: list[str], delimiter: str, *, strict: bool) -> list[Row]:
    """Split `lines` into trimmed cells, blanking annotations and dropping empty rows."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)
    rows = (["" if ANNOTATION.match(cell) else cell.strip() for cell in row] for row in reader)
    return [row for row in rows if any(row)]


def _select_symbol_cells(rows: list[Row]) -> Iterable[str]:
    """Return the symbol column of a table, or every cell of a plain list."""
    if heading_position := _find_heading(rows):
        row_index, column_index = heading_position
        return _select_column(rows[row_index + 1 :], column_index)
    rows = list(dropwhile(_is_title, rows))
    unlabelled_column_index = _find_unlabelled_symbol_column(rows)
    if unlabelled_column_index is not None:
        return _select_column(rows, unlabelled_column_index)
    return chain.from_iterable(rows)


def _find_heading(rows: list[Row]) -> tuple[int, int] | None:
    """Return the row and column index of the best symbol heading in a row of several cells."""
    headings = [
        (SYMBOL_HEADINGS.index(normalize_spelling(cell)), row_index, column_index)
        for row_index, row in enumerate(rows[:SAMPLE_SIZE])
        if _count_filled_cells(row) > 1
        for column_index, cell in enumerate(row)
        if _is_heading(cell)
    ]
    return min(headings)[1:] if headings else None


def _find_unlabelled_symbol_column(rows: list[Row]) -> int | None:
    """Return the index of the column that holds most markets, if `rows` form such a table."""
    sample = [row[:SAMPLE_SIZE] for row in rows[:SAMPLE_SIZE]]
    if len(sample) < 2 or len({len(row) for row in sample}) > 1:
        return None
    column_symbols = [_resolve_cells(column) for column in zip(*sample, strict=True)]
    best_symbols = max(column_symbols, key=len)
    cells = [cell for row in sample for cell in row if cell]
    # A list wrapped over several lines has markets in several columns, and no figures or repeats.
    is_wrapped_list = (
        any(symbols - best_symbols for symbols in column_symbols)
        and all(map(_is_spelling, cells))
        and len(set(cells)) == len(cells)
    )
    return None if is_wrapped_list else column_symbols.index(best_symbols)


def _select_column(rows: list[Row], column_index: int) -> list[str]:
    return [row[column_index] for row in rows if column_index < len(row)]


def _resolve_cells(cells: Iterable[str]) -> set[str]:
    return {market.symbol for cell in cells if (market := resolve_symbol(cell))}


def _count_filled_cells(row: Row) -> int:
    return sum(map(bool, row))


def _is_heading(cell: str) -> bool:
    return normalize_spelling(cell) in SYMBOL_HEADINGS


def _is_title(row: Row) -> bool:
    text = "".join(row)
    is_title_text = _is_heading(text) or TITLE_TEXT.search(text) is not None
    return _count_filled_cells(row) == 1 and is_title_text and resolve_symbol(text) is None


def _is_spelling(cell: str) -> bool:
    has_letter = any(character.isalpha() for character in cell)
    return has_letter and len(cell) <= MAX_QUERY_LENGTH and not _is_heading(cell)
