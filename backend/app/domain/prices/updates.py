"""Logs where prices arrived, so that only the reads there are priced or graded again."""

from collections.abc import Collection, Mapping
from datetime import datetime

from sqlalchemy import delete, insert
from sqlmodel import Session, col

from app.domain.prices.models import PriceUpdate


def add_price_updates(session: Session, starts: Mapping[str, datetime]) -> None:
    """Log that each market's price may have changed from its time in `starts` on."""
    if starts:
        rows = [{"market_id": market_id, "starts_at": time} for market_id, time in starts.items()]
        session.connection().execute(insert(PriceUpdate), rows)


def take_price_updates(session: Session, market_ids: Collection[str]) -> dict[str, datetime]:
    """Delete the markets' log entries, and return the earliest time of each market."""
    statement = delete(PriceUpdate).where(col(PriceUpdate.market_id).in_(market_ids))
    starts: dict[str, datetime] = {}
    for row in session.connection().execute(statement.returning(PriceUpdate)):
        starts[row.market_id] = min(row.starts_at, starts.get(row.market_id, row.starts_at))
    return starts
