"""Reads the replay's headline and price files."""

from collections import defaultdict
from datetime import datetime
from decimal import Decimal
from itertools import pairwise
from pathlib import Path
from statistics import median_low

from app.core.urls import is_web_url
from app.domain.headlines.items import NewsItem, build_news_item, mark_shared_identifiers
from app.domain.prices.quotes import Quote, build_quote_series
from app.markets.resolver import resolve_symbol
from app.workflows.replay.tables import Row, TimeFormat, find_decimal_separator, read_rows

DEFAULT_SOURCE = "Replay"
# Applies to a market with a single price.
DEFAULT_INTERVAL_SECONDS = 3600
MAX_INTERVAL_SECONDS = 86_400


def read_headlines(path: Path, time_format: TimeFormat) -> list[NewsItem]:
    rows = read_rows(path, required=["published_at", "title"], optional=["source", "url"])
    return mark_shared_identifiers([_parse_headline(row, time_format) for row in rows])


def read_prices(path: Path, time_format: TimeFormat) -> list[Quote]:
    rows = read_rows(path, required=["quoted_at", "symbol", "price"])
    decimal_separator = find_decimal_separator(rows, "price")
    prices: dict[str, dict[datetime, Decimal]] = defaultdict(dict)
    for row in rows:
        market = resolve_symbol(row.cells["symbol"])
        if market is None:
            raise row.build_error("symbol", "expected a market that Heft covers")
        quoted_at = row.parse_time("quoted_at", time_format)
        price = row.parse_price("price", decimal_separator)
        if prices[market.symbol].setdefault(quoted_at, price) != price:
            raise row.build_error("price", "an earlier line has another price for the same time")
    return [
        quote
        for symbol, series in prices.items()
        for quote in build_quote_series(symbol, series, _infer_interval(list(series)), max(series))
    ]


def _parse_headline(row: Row, time_format: TimeFormat) -> NewsItem:
    url = row.cells["url"]
    if url and not is_web_url(url):
        raise row.build_error("url", "expected an http or https link, or an empty cell")
    item = build_news_item(
        title=row.cells["title"],
        source=row.cells["source"] or DEFAULT_SOURCE,
        url=url,
        published_at=row.parse_time("published_at", time_format),
    )
    if not item.title:
        raise row.build_error("title", "expected a headline")
    return item


def _infer_interval(times: list[datetime]) -> int:
    """Return the median number of seconds between quotes, which decides when one is stale."""
    gaps = [(later - earlier).total_seconds() for earlier, later in pairwise(sorted(times))]
    interval_seconds = int(median_low(gaps)) if gaps else DEFAULT_INTERVAL_SECONDS
    return min(max(interval_seconds, 1), MAX_INTERVAL_SECONDS)
