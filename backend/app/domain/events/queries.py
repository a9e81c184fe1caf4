"""Loads events for display."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam
from sqlmodel import Session, col, select

from app.domain.events.models import EventMarket, NewsEvent
from app.domain.events.schemas import EventEffect, EventSummary

_EVENTS_QUERY = select(NewsEvent).where(col(NewsEvent.id) == any_(bindparam("event_ids")))
_EFFECTS_QUERY = (
    select(EventMarket)
    .where(
        col(EventMarket.event_id) == any_(bindparam("event_ids")),
        # The concatenation keeps the planner off the market index, which spans the whole history.
        col(EventMarket.market_id) + "" == any_(bindparam("market_ids")),
        col(EventMarket.relevance) > 0,
    )
    .order_by(col(EventMarket.weight).desc(), col(EventMarket.market_id))
)


def load_event_summaries(
    session: Session, event_ids: Collection[UUID], market_ids: Collection[str]
) -> dict[UUID, EventSummary]:
    """Return the events by id, each with its effects on `market_ids`."""
    if not event_ids:
        return {}
    connection = session.connection()
    parameters = {"event_ids": list(event_ids), "market_ids": list(market_ids)}
    effects: dict[UUID, list[EventEffect]] = defaultdict(list)
    for row in connection.execute(_EFFECTS_QUERY, parameters):
        effects[row.event_id].append(
            EventEffect(
                symbol=row.market_id, direction=row.direction, weight=row.weight, driver=row.driver
            )
        )
    return {
        row.id: EventSummary(
            id=row.id,
            kind=row.kind,
            headline_id=row.headline_id,
            title=row.title,
            first_published_at=row.first_published_at,
            is_major=row.major_at is not None,
            is_withdrawn=row.is_withdrawn,
            report_count=row.report_count,
            publishers=row.publishers,
            markets=effects[row.id],
        )
        for row in connection.execute(_EVENTS_QUERY, parameters)
    }
