"""Extracts the symbols from a TradingView export, a MetaTrader symbol set or a CSV file."""

import re
from collections.abc import Iterable
from itertools import chain, dropwhile

from app.core.csv_reader import CsvSyntaxError, decode_text, read_csv
from app.core.errors import InvalidInputError
from app.features.watchlists.exchanges import is_exchange
from app.features.watchlists.headings import (
    is_heading,
    rank_heading,
)
from app.features.watchlists.tables import (
    SAMPLE_SIZE,
    Listing,
    Row,
    has_exchanges,
    read_table,
    resolve_cells,
)
from app.markets.resolver import MAX_QUERY_LENGTH, resolve_symbol

MAX_SYMBOL_COUNT = 5000
# A TradingView section such as "###GOLD", a comment, Excel's delimiter hint or a code fence.
ANNOTATION_PATTERN = re.compile(r"###|# |//|sep=|```")
# The bullet or number of a list item: "- AAPL", "2. MSFT"
LIST_MARKER_PATTERN = re.compile(r"^(?:[-*•]|\d{1,3}[.)])\s+")
TITLE_PATTERN = re.compile(r"\s|list", re.IGNORECASE)
TICKER_PATTERN = re.compile(r"[A-Z]{3,6}|\d{4}")
FIGURE_PATTERN = re.compile(r"[-+$€£]?[\d.,]+%?")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x19]")


def parse_watchlist(content: bytes) -> list[Listing]:
    """Return the distinct listings in `content`, in file order."""
    # Symbols are ASCII, so a name in another encoding is no reason to refuse the file.
    text = decode_text(content, errors="replace")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise InvalidInputError("watchlist_not_text", "file is not UTF-8 or UTF-16 text.")
    try:
        table = read_csv(text, _count_recognized_cells)
    except CsvSyntaxError as error:
        raise InvalidInputError("watchlist_malformed", f"file is not CSV: {error}.") from error
    rows = [cells for row in table.rows if any(cells := _remove_annotations(row.cells))]
    listings = [item for item in dict.fromkeys(_list_listings(rows)) if _is_spelling(item.spelling)]
    if not listings:
        raise InvalidInputError("watchlist_empty", "file contains no symbols.")
    _check_symbol_count(len(listings))
    return listings


def _check_symbol_count(symbol_count: int) -> None:
    if symbol_count > MAX_SYMBOL_COUNT:
        raise InvalidInputError(
            "watchlist_too_many_symbols",
            f"file contains {symbol_count} symbols; the limit is {MAX_SYMBOL_COUNT}.",
        )


def _count_recognized_cells(row: Row) -> int:
    cells = _remove_annotations(row[:SAMPLE_SIZE])
    return sum(map(is_heading, cells)) + len(resolve_cells(cells))


def _remove_annotations(row: Row) -> Row:
    return [
        "" if ANNOTATION_PATTERN.match(cell) else LIST_MARKER_PATTERN.sub("", cell) for cell in row
    ]


def _list_listings(rows: list[Row]) -> Iterable[Listing]:
    """Return the symbol column of a table, or every cell of a plain list."""
    header_index = _find_header(rows)
    if header_index is None and _is_aligned_table(rows):
        rows, header_index = [row[0].split() for row in rows], 0
    if header_index is not None:
        return read_table(rows[header_index], rows[header_index + 1 :])
    rows = [*dropwhile(_is_title, rows[:SAMPLE_SIZE]), *rows[SAMPLE_SIZE:]] or rows[-1:]
    if _is_table(rows):
        return read_table([], rows)
    cells = list(dict.fromkeys(chain.from_iterable(rows)))
    # Checked before splitting, which resolves each cell and word.
    _check_symbol_count(max(len(cells), len(set(" ".join(cells).split()))))
    is_only_cell = _count_filled_cells(cells) == 1
    return (Listing(spelling) for cell in cells for spelling in _split_cell(cell, is_only_cell))


def _find_header(rows: list[Row]) -> int | None:
    """Return the index of the row of several cells that has the best heading."""
    heading_ranks = {
        row_index: min(map(rank_heading, row))
        for row_index, row in enumerate(rows[:SAMPLE_SIZE])
        if _count_filled_cells(row) > 1 and any(map(is_heading, row))
    }
    return min(heading_ranks, key=lambda row_index: heading_ranks[row_index], default=None)


def _is_aligned_table(rows: list[Row]) -> bool:
    """Whether spaces separate the columns, as in a table copied from a terminal."""
    word_counts = {len(row[0].split()) if len(row) == 1 else 0 for row in rows}
    return (
        len(rows) > 1
        and len(word_counts) == 1
        and min(word_counts) > 1
        and (is_heading(rows[0][0].split()[0]) and not is_heading(rows[0][0]))
    )


def _is_table(rows: list[Row]) -> bool:
    """Whether rows without a header hold one market each, and not a list wrapped over lines."""
    sample = [row[:SAMPLE_SIZE] for row in rows[:SAMPLE_SIZE]]
    if len({len(row) for row in sample}) != 1 or len(sample[0]) == 1:
        return False
    cells = [cell for row in sample for cell in row if cell]
    if len(sample) == 1:
        return len(resolve_cells(cell for cell in cells if not is_exchange(cell))) <= 1 and (
            any(map(is_exchange, cells)) and any(map(FIGURE_PATTERN.fullmatch, cells))
        )
    columns = list(zip(*sample, strict=True))
    column_symbols = [resolve_cells(column) for column in columns if not has_exchanges(column)]
    best_symbols = max(column_symbols, key=len, default=set())
    # A wrapped list has markets in several columns, and no figures or repeats.
    return not (
        any(symbols - best_symbols for symbols in column_symbols)
        and all(map(_is_spelling, cells))
        and len(set(cells)) == len(cells)
    )


def _split_cell(cell: str, is_only_cell: bool = False) -> list[str]:
    """Split "AAPL MSFT NVDA", and keep "US Tech 100" and "BA LN Equity" whole."""
    words = cell.split()
    if len(words) < 2 or resolve_symbol(cell):
        return [cell]
    market_count = len(resolve_cells(words[:SAMPLE_SIZE]))
    is_mostly_markets = market_count > len(words[:SAMPLE_SIZE]) / 2
    has_several_markets = market_count > 1 and (is_mostly_markets or _has_no_prose(words))
    is_ticker_list = len(words) > 2 and all(map(TICKER_PATTERN.fullmatch, words))
    is_list = has_several_markets or (is_only_cell and cell == cell.upper())
    return words if is_list or (is_ticker_list and market_count) else [cell]


def _has_no_prose(words: list[str]) -> bool:
    """Whether each word starts like a ticker, or the whole text is in lower case."""
    return all(word[:2] == word[:2].upper() for word in words) or "".join(words).islower()


def _count_filled_cells(row: Row) -> int:
    return sum(map(bool, row))


def _is_title(row: Row) -> bool:
    text = "".join(row)
    if _count_filled_cells(row) > 1 or resolve_cells(_split_cell(text)):
        return False
    # "BA LN Equity" is a symbol that is not covered.
    first_word = text.split()[0]
    starts_with_ticker = first_word.isupper() and resolve_symbol(first_word) is not None
    return not starts_with_ticker and (is_heading(text) or TITLE_PATTERN.search(text) is not None)


def _is_spelling(cell: str) -> bool:
    """Asian exchanges use numbers as tickers: Toyota is 7203."""
    is_ticker = cell.isdecimal() or any(character.isalpha() for character in cell)
    return is_ticker and len(cell) <= MAX_QUERY_LENGTH and not is_heading(cell)
