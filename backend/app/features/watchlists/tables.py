"""Finds the symbol column and the exchange column of a watchlist table."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from app.features.watchlists.exchanges import is_exchange
from app.features.watchlists.headings import (
    is_exchange_heading,
    is_heading,
    is_market_heading,
    rank_heading,
)
from app.markets.resolver import MAX_QUERY_LENGTH, resolve_symbol

Row = list[str]

# The file's layout is inferred from this many rows and cells, which bounds the cost.
SAMPLE_SIZE = 30
MAX_COLUMN_COUNT = 100
TOTAL_PATTERN = re.compile(r"(?:account |grand |sub)?totals?:?", re.IGNORECASE)


class Listing(NamedTuple):
    spelling: str
    # Empty unless the file has an exchange column.
    exchange: str = ""


class _Column(NamedTuple):
    position: int
    heading: str
    sample: list[str]


def read_table(header: Row, rows: list[Row]) -> list[Listing]:
    columns = [
        _Column(
            index, _get_cell(header, index), [_get_cell(row, index) for row in rows[:SAMPLE_SIZE]]
        )
        for index in range(min(len(header or rows[0]), MAX_COLUMN_COUNT))
    ]
    symbol_column = min(columns, key=_rank_symbol_column)
    exchange_columns = [
        column
        for column in columns
        if column != symbol_column
        and (_is_exchange_column(column) or is_market_heading(column.heading))
    ]
    exchange_columns.sort(key=lambda column: not is_exchange_heading(column.heading))
    return [
        Listing(_get_cell(row, symbol_column.position), _read_exchange(row, exchange_columns))
        for row in rows
        if not TOTAL_PATTERN.fullmatch(row[0])
    ]


def resolve_cells(cells: Iterable[str]) -> set[str]:
    return {market.symbol for cell in cells if (market := resolve_symbol(cell))}


def has_exchanges(cells: Iterable[str]) -> bool:
    """Whether some cells are exchanges and no other cell is a market. NASDAQ is both."""
    filled_cells = [cell for cell in cells if cell]
    other_cells = [cell for cell in filled_cells if not is_exchange(cell)]
    return len(other_cells) * 2 <= len(filled_cells) > 0 and not resolve_cells(other_cells)


def _rank_symbol_column(column: _Column) -> tuple[bool, int, int]:
    market_count = len(resolve_cells(column.sample))
    return _is_exchange_column(column), rank_heading(column.heading), -market_count


def _is_exchange_column(column: _Column) -> bool:
    """A column headed "Market" may hold exchanges, symbols or asset classes."""
    if is_exchange_heading(column.heading):
        return True
    is_symbol_column = is_heading(column.heading) and not is_market_heading(column.heading)
    return not is_symbol_column and has_exchanges(column.sample)


def _read_exchange(row: Row, columns: list[_Column]) -> str:
    """An unknown value counts only under a heading that promises an exchange."""
    if not columns:
        return ""
    cell = _get_cell(row, columns[0].position)[:MAX_QUERY_LENGTH]
    return cell if is_exchange_heading(columns[0].heading) or is_exchange(cell) else ""


def _get_cell(row: Row, index: int) -> str:
    return row[index] if index < len(row) else ""
