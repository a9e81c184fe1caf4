"""Reads the replay's headline, price and calendar files."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from functools import partial
from itertools import pairwise
from pathlib import Path
from statistics import median_low
from typing import NamedTuple, TypeVar

from pydantic import ValidationError

from app.core.urls import is_web_url
from app.domain.calendar.listings import Listing
from app.domain.headlines.items import NewsItem, build_news_item, mark_shared_identifiers
from app.domain.prices.quotes import Quote, build_quote_series
from app.domain.prices.staleness import limit_confirmation
from app.markets.resolver import resolve_symbol
from app.workflows.replay.contracts import find_contract, join_contracts
from app.workflows.replay.tables import (
    InputError,
    Row,
    TimeFormat,
    find_decimal_separator,
    read_rows,
)

DEFAULT_SOURCE = "Replay"
# Applies to a market with a single price.
DEFAULT_INTERVAL_SECONDS = 3600
MAX_INTERVAL_SECONDS = 86_400


Value = TypeVar("Value")


class _PriceEntry(NamedTuple):
    row: Row
    symbol: str
    # Empty unless the row is of a dated future.
    contract: str
    quoted_at: datetime
    price: Decimal


@dataclass
class InputReader:
    """Reads the files of one replay. An unusable cell is skipped, with its row if that needs it."""

    time_format: TimeFormat
    # One message for each skipped cell.
    skipped_cells: list[str] = field(default_factory=list)

    def read_headlines(self, paths: Sequence[Path]) -> list[NewsItem]:
        items = []
        for path in paths:
            rows = read_rows(path, required=["published_at", "title"], optional=["source", "url"])
            items += self._parse_rows(rows, self._parse_headline)
        return mark_shared_identifiers(items)

    def read_prices(self, path: Path) -> list[Quote]:
        rows = read_rows(path, required=["quoted_at", "symbol", "price"], optional=["contract"])
        parse_price = partial(self._parse_price, find_decimal_separator(rows, "price"))
        contracts: dict[str, dict[str, dict[datetime, Decimal]]] = defaultdict(dict)
        for entry in self._parse_rows(rows, parse_price):
            prices = contracts[entry.symbol].setdefault(entry.contract, {})
            if prices.setdefault(entry.quoted_at, entry.price) != entry.price:
                raise entry.row.build_error(
                    "price", "an earlier line has another price for the same time"
                )
        quotes: list[Quote] = []
        for symbol, prices_by_contract in contracts.items():
            prices = join_contracts(prices_by_contract.values())
            quotes += build_quote_series(symbol, prices, _infer_interval(list(prices)), max(prices))
        return [limit_confirmation(quote) for quote in quotes]

    def read_calendar(self, path: Path) -> list[Listing]:
        rows = read_rows(
            path,
            required=["scheduled_at", "currency", "title", "impact"],
            optional=["symbol", "actual", "forecast", "previous"],
        )
        return self._parse_rows(rows, self._parse_listing)

    def _parse_rows(self, rows: Sequence[Row], parse_row: Callable[[Row], Value]) -> list[Value]:
        """Raise the first error if no row is usable, since the file's format is then at fault."""
        values, errors = [], []
        for row in rows:
            try:
                values.append(parse_row(row))
            except InputError as error:
                errors.append(error)
        if errors and not values:
            raise errors[0]
        self.skipped_cells += map(str, errors)
        return values

    def _parse_headline(self, row: Row) -> NewsItem:
        url = row.cells["url"]
        item = build_news_item(
            title=row.cells["title"],
            source=row.cells["source"] or DEFAULT_SOURCE,
            url=url if is_web_url(url) else "",
            published_at=row.parse_time("published_at", self.time_format),
        )
        if not item.title:
            raise row.build_error("title", "expected a headline")
        if item.url != url:
            self.skipped_cells.append(str(row.build_error("url", "expected an http or https link")))
        return item

    def _parse_listing(self, row: Row) -> Listing:
        scheduled_at = row.parse_time("scheduled_at", self.time_format)
        try:
            return Listing.model_validate({**row.cells, "scheduled_at": scheduled_at})
        except ValidationError as error:
            problem = error.errors()[0]
            raise row.build_error(str(problem["loc"][0]), problem["msg"].lower()) from None

    def _parse_price(self, decimal_separator: str, row: Row) -> _PriceEntry:
        market = resolve_symbol(row.cells["symbol"])
        if market is None:
            raise row.build_error("symbol", "expected a market that Heft covers")
        quoted_at = row.parse_time("quoted_at", self.time_format)
        price = row.parse_price("price", decimal_separator)
        contract = row.cells["contract"] or find_contract(market, row.cells["symbol"])
        return _PriceEntry(row, market.symbol, contract, quoted_at, price)


def _infer_interval(times: list[datetime]) -> int:
    """Return the median number of seconds between quotes, which decides when one is stale."""
    gaps = [(later - earlier).total_seconds() for earlier, later in pairwise(sorted(times))]
    interval_seconds = int(median_low(gaps)) if gaps else DEFAULT_INTERVAL_SECONDS
    return min(max(interval_seconds, 1), MAX_INTERVAL_SECONDS)
