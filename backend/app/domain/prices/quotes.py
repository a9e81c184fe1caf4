"""Stores quotes and finds the one in force at a given time."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import text
from sqlmodel import Session

from app.core.database import encode_json_parameters

STALE_INTERVAL_COUNT = 3


class Quote(NamedTuple):
    market_id: str
    quoted_at: datetime
    price: Decimal
    interval_seconds: int
    confirmed_until: datetime | None = None


# One index probe for each (market, time) pair, however long the history is.
_QUOTES_AT_QUERY = text("""
    SELECT quote.market_id, quote.quoted_at, quote.price, quote.interval_seconds,
        quote.confirmed_until
    FROM unnest(CAST(:market_ids AS text[]), CAST(:times AS timestamptz[]))
        WITH ORDINALITY AS lookup (market_id, time, number)
    LEFT JOIN LATERAL (
        SELECT * FROM price_quote
        WHERE market_id = lookup.market_id AND quoted_at <= lookup.time
        ORDER BY quoted_at DESC LIMIT 1
    ) AS quote ON true
    ORDER BY lookup.number
""")
# A quote can price the reads from up to its maximum age before it.
_ADD_QUOTES_STATEMENT = text(f"""
    WITH changed AS (
        INSERT INTO price_quote (market_id, quoted_at, price, interval_seconds, confirmed_until)
        SELECT DISTINCT ON (market_id, quoted_at) market_id, quoted_at, price, interval_seconds,
            confirmed_until
        FROM json_populate_recordset(NULL::price_quote, CAST(:quotes AS json))
        ON CONFLICT (market_id, quoted_at) DO UPDATE SET confirmed_until = excluded.confirmed_until
        WHERE excluded.confirmed_until > price_quote.confirmed_until
        RETURNING *
    )
    INSERT INTO price_update (market_id, starts_at)
    SELECT market_id, min(quoted_at - {STALE_INTERVAL_COUNT} * interval_seconds * interval '1 s')
    FROM changed GROUP BY market_id
""")


def build_quote_series(
    market_id: str, prices: Mapping[datetime, Decimal], interval_seconds: int, end: datetime
) -> list[Quote]:
    """Return a source's `prices` oldest first, each confirmed until the next one or `end`."""
    times = sorted(prices)
    return [
        Quote(market_id, time, prices[time], interval_seconds, next_time)
        for time, next_time in zip(times, [*times[1:], end], strict=False)
    ]


def add_quotes(session: Session, quotes: Sequence[Quote]) -> None:
    """Insert screened quotes. A stored price never changes, since sources rewrite history."""
    if quotes:
        parameters = encode_json_parameters({"quotes": [quote._asdict() for quote in quotes]})
        session.connection().execute(_ADD_QUOTES_STATEMENT, parameters)


def find_quotes_at(session: Session, lookups: Sequence[tuple[str, datetime]]) -> list[Quote | None]:
    """Return the last quote at or before each (market id, time), in the order of `lookups`."""
    if not lookups:
        return []
    parameters = {
        "market_ids": [market_id for market_id, _ in lookups],
        "times": [time for _, time in lookups],
    }
    rows = session.connection().execute(_QUOTES_AT_QUERY, parameters).all()
    return [Quote._make(row) if row.market_id else None for row in rows]


def load_latest_quotes(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, Quote]:
    quotes = find_quotes_at(session, [(market_id, now) for market_id in market_ids])
    return {quote.market_id: quote for quote in quotes if quote}
