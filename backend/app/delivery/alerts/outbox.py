"""Decides which reads raise an alert. The cost does not depend on the number of users."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from app.delivery.alerts.models import Alert
from app.domain.reads.models import Read, ReadKind, TriggerType

# Must not exceed the free plan's delay, after which an alert's row is deleted.
MIN_ALERT_INTERVAL = timedelta(hours=1)


def add_alerts(session: Session, reads: Sequence[Read], now: datetime) -> list[UUID]:
    """Add an alert for each of the new `reads` that calls for one, and return their read ids.

    The caller holds the markets' locks and commits.
    """
    strong_reads = [read for read in reads if read.kind == ReadKind.STRONG]
    if not strong_reads:
        return []
    recent_keys = set(
        session.exec(
            select(Read.market_id, Read.direction)
            .join(Alert)
            .where(
                col(Read.market_id).in_([read.market_id for read in strong_reads]),
                Read.kind == ReadKind.STRONG,
                Read.posted_at > now - MIN_ALERT_INTERVAL,
            )
        ).all()
    )
    read_ids = [
        read.id
        for read in strong_reads
        if (read.market_id, read.direction) not in recent_keys
        and (read.trigger_type == TriggerType.HEADLINE or _is_reversal(session, read))
    ]
    session.add_all(Alert(read_id=read_id, due_at=now) for read_id in read_ids)
    return read_ids


def list_due_read_ids(session: Session, now: datetime) -> Sequence[UUID]:
    return session.exec(
        select(Alert.read_id).where(Alert.due_at <= now).order_by(col(Alert.read_id))
    ).all()


def _is_reversal(session: Session, read: Read) -> bool:
    previous_direction = session.exec(
        select(Read.direction)
        .where(Read.market_id == read.market_id, Read.kind == ReadKind.STRONG, Read.id != read.id)
        .order_by(col(Read.posted_at).desc(), col(Read.id).desc())
        .limit(1)
    ).first()
    return previous_direction not in (None, read.direction)
