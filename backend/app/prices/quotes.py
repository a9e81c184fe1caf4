"""Stores quotes and finds the one in force at a given time."""

from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.prices.models import PriceQuote


class Quote(NamedTuple):
    market_id: str
    quoted_at: datetime
    price: Decimal
    interval_seconds: int


# One index probe for each (market, time) pair, however long the history is.
_QUOTES_AT_QUERY = text("""
    SELECT quote.market_id, quote.quoted_at, quote.price, quote.interval_seconds
    FROM unnest(CAST(:market_ids AS text[]), CAST(:times AS timestamptz[]))
        WITH ORDINALITY AS lookup (market_id, time, number)
    LEFT JOIN LATERAL (
        SELECT * FROM price_quote
        WHERE market_id = lookup.market_id AND quoted_at <= lookup.time
        ORDER BY quoted_at DESC LIMIT 1
    ) AS quote ON true
    ORDER BY lookup.number
""")


def store_quotes(session: Session, quotes: Sequence[Quote]) -> None:
    """Insert `quotes`; one with the time of a stored quote replaces its price."""
    if not quotes:
        return
    statement = insert(PriceQuote)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=["market_id", "quoted_at"], set_={"price": statement.excluded.price}
        ),
        [quote._asdict() for quote in quotes],
    )


def find_quotes_at(session: Session, lookups: Sequence[tuple[str, datetime]]) -> list[Quote | None]:
    """Return the last quote at or before each (market id, time), in the order of `lookups`."""
    if not lookups:
        return []
    parameters = {
        "market_ids": [market_id for market_id, _ in lookups],
        "times": [time for _, time in lookups],
    }
    rows = session.connection().execute(_QUOTES_AT_QUERY, parameters)
    return [Quote(*row) if row.market_id else None for row in rows]


def load_latest_quotes(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, Quote]:
    quotes = find_quotes_at(session, [(market_id, now) for market_id in market_ids])
    return {quote.market_id: quote for quote in quotes if quote}
