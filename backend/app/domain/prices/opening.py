"""Prices the time between a market's open and its first quote, which no history ever covers."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from app.domain.prices.models import PriceQuote
from app.domain.prices.quotes import Quote
from app.domain.prices.staleness import calculate_max_age
from app.markets.catalog import get_catalog
from app.markets.hours import find_last_close, find_session_start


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


def is_previous_close(session: Session, last_quote: Quote, time: datetime) -> bool:
    """Whether `last_quote` is the previous close, and history shows no later price by `time`."""
    market = get_catalog()[last_quote.market_id]
    opened_at = find_session_start(market, time)
    if opened_at is None or find_opening_quote(session, last_quote, time) is None:
        return False
    closed_at = find_last_close(market, opened_at - timedelta(seconds=1))
    max_age = calculate_max_age(last_quote)
    return closed_at is not None and last_quote.quoted_at >= closed_at - max_age
