"""Prices the time between a market's open and its first quote, which no history ever covers."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from app.markets.catalog import get_catalog
from app.markets.hours import find_last_close, find_session_start
from app.prices.models import PriceQuote
from app.prices.quotes import Quote, find_quotes_at
from app.prices.staleness import calculate_max_age


def find_opening_quote(session: Session, last_quote: Quote, time: datetime) -> PriceQuote | None:
    """Return the first quote after `time`, if both fall just after the open.

    `last_quote` is the one in force at `time`: the previous close, which nobody could trade at.
    """
    opened_at = find_session_start(get_catalog()[last_quote.market_id], time)
    max_age = calculate_max_age(last_quote)
    if opened_at is None or time > opened_at + max_age:
        return None
    return session.exec(
        select(PriceQuote)
        .where(
            PriceQuote.market_id == last_quote.market_id,
            PriceQuote.quoted_at > time,
            PriceQuote.quoted_at <= opened_at + max_age,
        )
        .order_by(col(PriceQuote.quoted_at))
        .limit(1)
    ).first()


def find_previous_close(session: Session, market_id: str, time: datetime) -> Quote | None:
    """Return the previous session's close, if history shows it is the last price at `time`."""
    [quote] = find_quotes_at(session, [(market_id, time)])
    opened_at = find_session_start(get_catalog()[market_id], time)
    if quote is None or opened_at is None or find_opening_quote(session, quote, time) is None:
        return None
    closed_at = find_last_close(get_catalog()[market_id], opened_at - timedelta(seconds=1))
    is_close = closed_at is not None and quote.quoted_at >= closed_at - calculate_max_age(quote)
    return quote if is_close else None
