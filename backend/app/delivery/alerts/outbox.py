"""Raises the alerts of an evaluation. The cost does not depend on the number of users."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, bindparam, exists, select
from sqlmodel import Session, col

from app.delivery.alerts.importance import is_important_read, is_major_for_market
from app.delivery.alerts.models import Alert
from app.domain.events.models import EventMarket, NewsEvent
from app.domain.headlines.models import Headline
from app.domain.reads.models import Read, ReadKind, TriggerType
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause

# An event without a report this recent is no longer news, such as one in a feed's backlog.
MAX_EVENT_AGE = timedelta(hours=3)

_UNANNOUNCED_EFFECTS_QUERY = (
    select(EventMarket, col(NewsEvent.kind), col(NewsEvent.subject))
    .join_from(NewsEvent, EventMarket)
    .where(
        col(NewsEvent.major_at) > bindparam("start"),
        ~col(NewsEvent.is_withdrawn),
        exists().where(
            col(Headline.event_id) == NewsEvent.id, col(Headline.published_at) > bindparam("start")
        ),
        ~exists().where(
            col(Alert.event_id) == EventMarket.event_id,
            col(EventMarket.market_id) == any_(col(Alert.major_market_ids)),
        ),
    )
    .order_by(col(NewsEvent.major_at))
)


def add_alerts(session: Session, reads: Sequence[Read], now: datetime) -> None:
    """Add one alert for each cause of the new `reads`, and for each newly major event.

    A major event's alert names its markets on every desk. Two desks may both raise it, and
    delivery then sends it once. The caller holds the reads' market locks and commits.
    """
    alerts: dict[UUID | TriggerType, Alert] = {}

    def get_alert(cause: UUID | TriggerType) -> Alert:
        if cause not in alerts:
            event_id = cause if isinstance(cause, UUID) else None
            alerts[cause] = Alert(event_id=event_id, raised_at=now, due_at=now)
        return alerts[cause]

    for effect in _list_unannounced_effects(session, now):
        get_alert(effect.event_id).major_market_ids.append(effect.market_id)
    for read in reads:
        if read.kind != ReadKind.STRONG:
            continue
        is_news = read.trigger_type == TriggerType.HEADLINE
        alert = get_alert(read.headline.event_id if is_news else read.trigger_type)
        alert.read_ids.append(read.id)
        if is_important_read(session, read):
            alert.important_read_ids.append(read.id)
    session.add_all(alerts.values())


def _list_unannounced_effects(session: Session, now: datetime) -> list[Row[Any]]:
    # A replay evaluates many times in one transaction, and the query must see earlier alerts.
    session.flush()
    rows = session.connection().execute(_UNANNOUNCED_EFFECTS_QUERY, {"start": now - MAX_EVENT_AGE})
    return [
        row
        for row in rows
        if is_major_for_market(row.kind, row.subject, row.market_id, row.relevance)
        and not find_pause(get_catalog()[row.market_id].desk, now)
    ]
