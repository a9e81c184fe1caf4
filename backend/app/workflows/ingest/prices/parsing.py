"""Reads quotes and splits from a JSON document, as a `PriceEndpoint` describes it."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from decimal import Decimal, InvalidOperation
from typing import NamedTuple

import jmespath
from jmespath.exceptions import JMESPathError

from app.domain.prices.models import StockSplit
from app.domain.prices.quotes import Quote, build_quote_series
from app.domain.prices.splits import build_split
from app.markets.catalog import CatalogMarket
from app.markets.hours import find_last_close
from app.services.sources.prices import PriceEndpoint
from app.workflows.ingest.http import FetchError

MIN_NUMBER, MAX_NUMBER = Decimal("1e-8"), Decimal("1e12")
# Digits kept beyond the market's precision; the rest is binary floating point noise.
EXTRA_DIGIT_COUNT = 2
# A source's clock may be this far ahead; a later time is rejected.
MAX_CLOCK_SKEW = timedelta(seconds=30)
UNITS_PER_SECOND = {"seconds": 1, "milliseconds": 1000}


class PriceDocument(NamedTuple):
    """A decoded response, with the market to read from it."""

    content: object
    endpoint: PriceEndpoint
    market: CatalogMarket
    spelling: str
    fetched_at: datetime


def parse_positive_number(value: object) -> Decimal | None:
    """Return None for null, text, and numbers that are not finite, positive and plausible."""
    try:
        number = Decimal(str(value))
    except InvalidOperation:
        return None
    return number if number.is_finite() and MIN_NUMBER <= number <= MAX_NUMBER else None


def parse_quotes(document: PriceDocument, interval_seconds: int) -> list[Quote]:
    """Return the valid quotes, oldest first. A bar is stamped at its end, or now while it runs."""
    bar_seconds, now = document.endpoint.bar_seconds, document.fetched_at
    prices = {
        min(start + timedelta(seconds=bar_seconds), now): price
        for start, price in sorted(_parse_prices(document).items())
    }
    return build_quote_series(
        document.market.symbol, prices, max(interval_seconds, bar_seconds), now
    )


def parse_daily_closes(document: PriceDocument, interval_seconds: int) -> list[Quote]:
    """Return the closes of finished daily bars, each stamped when its session ended."""
    quotes = []
    for start, price in sorted(_parse_prices(document).items()):
        # 23 hours after a bar starts, an exchange has closed and not yet reopened.
        close = find_last_close(document.market, start + timedelta(hours=23))
        end = close or start + timedelta(days=1)
        if start < end <= document.fetched_at:
            quotes.append(Quote(document.market.symbol, end, price, interval_seconds, end))
    return quotes


def parse_splits(document: PriceDocument) -> list[StockSplit]:
    expressions = document.endpoint.splits
    if expressions is None:
        return []
    splits = []
    for time_value, *terms in _search_columns(
        document, expressions.times, expressions.numerators, expressions.denominators
    ):
        split_time = _parse_time(time_value, document.endpoint)
        numerator, denominator = map(parse_positive_number, terms)
        if not (split_time and numerator and denominator):
            raise FetchError("a split has an invalid time or ratio")
        day = split_time.astimezone(document.endpoint.time_zone).date()
        splits.append(build_split(document.market.symbol, day, numerator / denominator))
    return splits


def _parse_prices(document: PriceDocument) -> Mapping[datetime, Decimal]:
    endpoint, now = document.endpoint, document.fetched_at
    if endpoint.error and any(_search_values(document, endpoint.error)):
        raise FetchError("response reports an error")
    rows: list[tuple[object, ...]]
    if endpoint.times is None:
        rows = [(now.isoformat(), value) for value in _search_values(document, endpoint.prices)[:1]]
    else:
        rows = _search_columns(document, endpoint.times, endpoint.prices)
    digit_count = document.market.price_precision + EXTRA_DIGIT_COUNT
    prices = {}
    for time_value, price_value in rows:
        quoted_at = _parse_time(time_value, endpoint)
        price = round(parse_positive_number(price_value) or Decimal(0), digit_count)
        if price and quoted_at and quoted_at <= now + MAX_CLOCK_SKEW:
            prices[quoted_at] = price
    return prices


def _search_values(document: PriceDocument, expression: str) -> list[object]:
    try:
        result = jmespath.search(
            expression.replace("{symbol}", document.spelling), document.content
        )
    except JMESPathError as error:
        raise FetchError(f"expression failed with {type(error).__name__}") from None
    if result is None:
        return []
    return result if isinstance(result, list) else [result]


def _search_columns(document: PriceDocument, *expressions: str) -> list[tuple[object, ...]]:
    columns = [_search_values(document, expression) for expression in expressions]
    lengths = [len(column) for column in columns]
    if len(set(lengths)) > 1:
        # A projection drops nulls, after which times and values no longer line up.
        raise FetchError(f"expressions returned lists of different lengths {lengths}")
    return list(zip(*columns, strict=True))


def _parse_time(value: object, endpoint: PriceEndpoint) -> datetime | None:
    """Parse a Unix time, as a number or as digits, or an ISO 8601 text."""
    text = str(value)
    try:
        if text.replace(".", "", 1).isdecimal():
            seconds = float(text) / UNITS_PER_SECOND[endpoint.time_unit]
            return datetime.fromtimestamp(seconds, UTC) if seconds else None
        parsed = datetime.fromisoformat(text)
        return parsed.replace(tzinfo=parsed.tzinfo or endpoint.time_zone).astimezone(UTC)
    except (ValueError, OverflowError, OSError):
        return None
