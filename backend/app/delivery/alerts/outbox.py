"""Raises the alerts of an evaluation. The cost does not depend on the number of users."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from app.delivery.alerts.importance import is_important_read
from app.delivery.alerts.major_events import list_unannounced_markets
from app.delivery.alerts.models import Alert
from app.domain.reads.models import Read, ReadKind, TriggerType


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

    # A replay evaluates many times in one transaction, and the lookup must see earlier alerts.
    session.flush()
    for event_id, market_id in list_unannounced_markets(session, now):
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
