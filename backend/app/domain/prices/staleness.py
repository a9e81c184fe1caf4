"""Decides whether a quote stands for the market's price at a given time."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import Session

from app.domain.prices.quotes import STALE_INTERVAL_COUNT, Quote, find_quotes_at
from app.markets.catalog import get_catalog
from app.markets.hours import find_last_close, is_market_open


def calculate_max_age(quote: Quote) -> timedelta:
    return timedelta(seconds=STALE_INTERVAL_COUNT * quote.interval_seconds)


def is_quote_stale(quote: Quote, time: datetime) -> bool:
    is_old = time - quote.quoted_at > calculate_max_age(quote)
    return is_old and is_market_open(get_catalog()[quote.market_id], time)


def is_close_missing(quote: Quote, time: datetime) -> bool:
    """Whether the market is closed at `time` and an outage may hide its closing price."""
    closed_at = find_last_close(get_catalog()[quote.market_id], time)
    if closed_at is None or quote.confirmed_until is None:
        return False
    max_age = calculate_max_age(quote)
    # A source that lags gets `max_age` after the close to deliver the closing price.
    return quote.quoted_at < closed_at - max_age and quote.confirmed_until < closed_at + max_age


def is_quote_usable(quote: Quote, time: datetime) -> bool:
    return not (is_quote_stale(quote, time) or is_close_missing(quote, time))


def limit_confirmation(quote: Quote) -> Quote:
    """Confirm `quote` only until it turns stale, since a stalled source proves no close."""
    stale_at = quote.quoted_at + calculate_max_age(quote)
    if quote.confirmed_until is None or quote.confirmed_until <= stale_at:
        return quote
    is_open = is_market_open(get_catalog()[quote.market_id], stale_at)
    return quote._replace(confirmed_until=stale_at) if is_open else quote


def find_usable_quotes(
    session: Session, lookups: Sequence[tuple[str, datetime]]
) -> list[Quote | None]:
    """Return the quote that stands for the price at each (market id, time), or None."""
    quotes = find_quotes_at(session, lookups)
    return [
        quote if quote and is_quote_usable(quote, time) else None
        for quote, (_, time) in zip(quotes, lookups, strict=True)
    ]
