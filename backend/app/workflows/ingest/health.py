"""When each source is fetched next."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.domain.source_health.models import SourceHealth
from app.services.sources.base import Source
from app.workflows.ingest.http import FetchError

STALL_INTERVAL_COUNT = 3
MIN_STALL_DURATION = timedelta(minutes=5)
MAX_BACKOFF = timedelta(minutes=15)
MAX_BACKOFF_EXPONENT = 10

_SAVE_STATEMENT = update(SourceHealth).where(col(SourceHealth.name) == bindparam("source_name"))


def register_sources(session: Session, sources: Sequence[Source], now: datetime) -> None:
    """Make the health rows match `sources`."""
    desks = {source.name: source.dependent_desks for source in sources}
    if dict(session.exec(select(SourceHealth.name, SourceHealth.desks)).all()) == desks:
        return
    rows = [
        SourceHealth(name=name, desks=desks[name], delayed_at=now + MIN_STALL_DURATION).model_dump()
        for name in sorted(desks)
    ]
    statement = insert(SourceHealth).values(rows)
    session.exec(
        statement.on_conflict_do_update(
            index_elements=["name"], set_={"desks": statement.excluded.desks}
        )
    )
    session.exec(delete(SourceHealth).where(col(SourceHealth.name).not_in(desks)))


def list_due_sources(session: Session, now: datetime) -> Sequence[str]:
    is_due = col(SourceHealth.next_fetch_at).is_(None) | (col(SourceHealth.next_fetch_at) <= now)
    return session.exec(select(SourceHealth.name).where(is_due)).all()


def claim_source(
    session: Session, name: str, now: datetime, lease: timedelta
) -> SourceHealth | None:
    """Reserve a due source for `lease`; return None if it is not due."""
    health = session.get(SourceHealth, name, with_for_update=True)
    if health is None or (health.next_fetch_at and health.next_fetch_at > now):
        return None
    health.next_fetch_at = now + lease
    return health


def save_health(session: Session, health: SourceHealth) -> None:
    """Write the outcome of a fetch. A source removed in the meantime stays removed."""
    values = health.model_dump(exclude={"name", "desks"})
    session.connection().execute(_SAVE_STATEMENT, {"source_name": health.name, **values})


def record_success(health: SourceHealth, source: Source, started_at: datetime) -> None:
    stall_duration = max(STALL_INTERVAL_COUNT * source.poll_interval, MIN_STALL_DURATION)
    health.last_success_at = started_at
    health.delayed_at = started_at + stall_duration
    health.next_fetch_at = started_at + source.poll_interval
    health.failure_count = 0
    health.last_error = None


def record_failure(health: SourceHealth, source: Source, error: FetchError, now: datetime) -> None:
    backoff = min(
        source.poll_interval * 2 ** min(health.failure_count, MAX_BACKOFF_EXPONENT), MAX_BACKOFF
    )
    health.next_fetch_at = now + max(error.retry_after or backoff, source.poll_interval)
    health.failure_count += 1
    health.last_error = str(error)
