"""Decides whether a quote stands for the market's price at a given time."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import Session

from app.markets.catalog import get_catalog
from app.markets.hours import is_market_open
from app.prices.quotes import Quote, find_quotes_at

STALE_INTERVAL_COUNT = 3


def is_quote_stale(quote: Quote, time: datetime) -> bool:
    max_age = timedelta(seconds=STALE_INTERVAL_COUNT * quote.interval_seconds)
    return time - quote.quoted_at > max_age and is_market_open(get_catalog()[quote.market_id], time)


def find_usable_quotes(
    session: Session, lookups: Sequence[tuple[str, datetime]]
) -> list[Quote | None]:
    """Return the quote that prices a read or a grade at each (market id, time), or None."""
    quotes = find_quotes_at(session, lookups)
    return [
        quote if quote and not is_quote_stale(quote, time) else None
        for quote, (_, time) in zip(quotes, lookups, strict=True)
    ]
