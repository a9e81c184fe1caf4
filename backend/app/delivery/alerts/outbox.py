"""Raises the alerts of an evaluation. The cost does not depend on the number of users."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from app.delivery.alerts.importance import is_important_read, list_major_markets
from app.delivery.alerts.models import Alert
from app.domain.events.models import EventKind
from app.domain.reads.models import Read, ReadKind, TriggerType
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause

# An event without a report this recent is no longer news, such as one in a feed's backlog.
MAX_EVENT_AGE = timedelta(hours=3)

_MAJOR_EVENTS_QUERY = text("""
    SELECT id, kind, subject,
        (
            SELECT json_object_agg(market_id, relevance) FROM event_market
            WHERE event_id = event.id
        ) AS relevances,
        ARRAY(
            SELECT unnest(major_market_ids) FROM alert WHERE event_id = event.id
        ) AS announced_market_ids
    FROM news_event AS event
    WHERE major_at > :start AND NOT is_withdrawn
        AND :start < ANY (ARRAY(SELECT published_at FROM headline WHERE event_id = event.id))
    ORDER BY major_at
""")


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

    for event_id, market_id in _list_unannounced_markets(session, now):
        get_alert(event_id).major_market_ids.append(market_id)
    for read in reads:
        if read.kind != ReadKind.STRONG:
            continue
        is_news = read.trigger_type == TriggerType.HEADLINE
        alert = get_alert(read.headline.event_id if is_news else read.trigger_type)
        alert.read_ids.append(read.id)
        if is_important_read(session, read):
            alert.important_read_ids.append(read.id)
    session.add_all(alerts.values())


def _list_unannounced_markets(session: Session, now: datetime) -> list[tuple[UUID, str]]:
    """Return the event and market of each major effect that no alert has announced."""
    # A replay evaluates many times in one transaction, and the query must see earlier alerts.
    session.flush()
    events = session.connection().execute(_MAJOR_EVENTS_QUERY, {"start": now - MAX_EVENT_AGE})
    return [
        (event.id, symbol)
        for event in events
        for symbol in list_major_markets(
            EventKind[event.kind], event.subject, event.relevances or {}
        )
        if symbol not in event.announced_market_ids
        and not find_pause(get_catalog()[symbol].desk, now)
    ]
