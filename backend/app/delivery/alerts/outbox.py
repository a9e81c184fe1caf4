"""Raises the alerts of an evaluation. The cost does not depend on the number of users."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, bindparam, exists, select
from sqlmodel import Session, col

from app.delivery.alerts.importance import is_important_read
from app.delivery.alerts.models import Alert
from app.domain.events.models import EventMarket, NewsEvent
from app.domain.reads.models import Read, ReadKind, TriggerType
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause

# An older event is no longer news: a feed's backlog on the first fetch must not alert.
MAX_EVENT_AGE = timedelta(hours=3)
# An event touches a market when its heaviest report is at least this relevant to it.
MIN_EVENT_RELEVANCE = 0.3

_UNANNOUNCED_EFFECTS_QUERY = (
    select(col(EventMarket.event_id), col(EventMarket.market_id))
    .join_from(NewsEvent, EventMarket)
    .where(
        col(NewsEvent.major_at).is_not(None),
        col(NewsEvent.first_published_at) > bindparam("start"),
        ~col(NewsEvent.is_withdrawn),
        col(EventMarket.relevance) >= MIN_EVENT_RELEVANCE,
        ~exists().where(
            col(Alert.event_id) == EventMarket.event_id,
            col(EventMarket.market_id) == any_(col(Alert.major_market_ids)),
        ),
    )
    .order_by(col(NewsEvent.first_published_at))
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
        if is_important_read(read):
            alert.important_read_ids.append(read.id)
    session.add_all(alerts.values())


def _list_unannounced_effects(session: Session, now: datetime) -> list[Row[Any]]:
    # A replay evaluates many times in one transaction, and the query must see earlier alerts.
    session.flush()
    rows = session.connection().execute(_UNANNOUNCED_EFFECTS_QUERY, {"start": now - MAX_EVENT_AGE})
    return [row for row in rows if not find_pause(get_catalog()[row.market_id].desk, now)]
