"""Finds the markets that a source keeps serving without a new price."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import text
from sqlmodel import Session

from app.domain.prices.quotes import Quote, load_latest_quotes
from app.domain.prices.staleness import calculate_max_age
from app.markets.catalog import get_catalog
from app.markets.hours import find_last_close
from app.services.sources.prices import PriceSource

# Longer than the lag of a delayed source.
MIN_STALL_DURATION = timedelta(minutes=30)
# Applies to a source without times, whose only sign of a stall is a price that never changes.
UNCHANGED_PRICE_DURATION = timedelta(hours=12)

_LAST_CHANGE_QUERY = text("""
    SELECT coalesce(
        (SELECT max(quoted_at) FROM price_quote WHERE market_id = :market_id AND price <> :price),
        (SELECT min(quoted_at) FROM price_quote WHERE market_id = :market_id)
    )
""")


def list_stalled_markets(
    session: Session, source: PriceSource, market_ids: Collection[str], now: datetime
) -> list[str]:
    quotes = load_latest_quotes(session, market_ids, now).values()
    return [quote.market_id for quote in quotes if _is_stalled(session, source, quote, now)]


def _is_stalled(session: Session, source: PriceSource, quote: Quote, now: datetime) -> bool:
    if source.latest.times:
        changed_at, duration = quote.quoted_at, max(MIN_STALL_DURATION, calculate_max_age(quote))
    else:
        parameters = {"market_id": quote.market_id, "price": quote.price}
        changed_at = session.connection().execute(_LAST_CHANGE_QUERY, parameters).scalar_one()
        duration = UNCHANGED_PRICE_DURATION
    # A quote from `duration` before the last trading time has had `duration` to arrive.
    due_time = now - duration
    last_trading_time = find_last_close(get_catalog()[quote.market_id], due_time) or due_time
    return changed_at < last_trading_time - duration
