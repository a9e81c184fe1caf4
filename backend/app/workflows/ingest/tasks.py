"""The tasks of the ingest queue."""

from datetime import timedelta

import structlog

from app.domain.source_health.models import SourceHealth
from app.services.container import Services
from app.services.sources.base import Source
from app.services.sources.calendars import CalendarSource
from app.services.sources.feeds import FeedSource
from app.services.sources.prices import PriceSource
from app.services.task_queue import INGEST_QUEUE
from app.services.tasks import Schedule, TaskFunction
from app.workflows.ingest import health as source_health
from app.workflows.ingest.calendars import poll_calendar, schedule_release_fetch
from app.workflows.ingest.http import FetchError
from app.workflows.ingest.news import poll_feed
from app.workflows.ingest.prices.polling import PollResult, calculate_max_poll_duration, poll_prices
from app.workflows.ingest.symbol_feeds import poll_symbol_feed

logger = structlog.get_logger()

# Time to store a response, on top of the time to fetch it.
LEASE_MARGIN = timedelta(seconds=20)


def dispatch_sources(services: Services) -> None:
    """Enqueue one fetch for each due source. Surplus fetches fail to claim it and do nothing."""
    sources = services.get_sources().list_sources()
    if not sources:
        return
    now = services.clock.now()
    with services.open_session() as session:
        source_health.register_sources(session, sources, now)
        due_names = source_health.list_due_sources(session, now)
        session.commit()
    for name in due_names:
        services.task_queue.enqueue(fetch_source.__name__, name, queue=INGEST_QUEUE)


def fetch_source(services: Services, name: str) -> None:
    """Poll one source if it is due. After a worker crash, it is due again when the lease ends."""
    sources = services.get_sources().list_sources()
    source = next((source for source in sources if source.name == name), None)
    if source is None:
        return
    started_at = services.clock.now()
    with services.open_session() as session:
        health = source_health.claim_source(session, name, started_at, _calculate_lease(source))
        session.commit()
    if health is None:
        return
    try:
        result = _poll_source(services, source, health)
    except FetchError as error:
        source_health.record_failure(health, source, error, services.clock.now())
    else:
        source_health.record_success(health, source, started_at)
        health.last_error = result.error
        if result.is_stalled:
            health.delayed_at = started_at
    if health.last_error:
        logger.warning("source_failed", source=name, error=health.last_error)
    with services.open_session() as session:
        schedule_release_fetch(session, source, health, started_at)
        source_health.save_health(session, health)
        session.commit()


def _poll_source(
    services: Services, source: CalendarSource | FeedSource | PriceSource, health: SourceHealth
) -> PollResult:
    if isinstance(source, PriceSource):
        return poll_prices(services, source)
    if isinstance(source, CalendarSource):
        poll_calendar(services, source)
    else:
        poll = poll_symbol_feed if source.is_per_symbol else poll_feed
        poll(services, source, health)
    return PollResult(error=None, is_stalled=False)


def _calculate_lease(source: Source) -> timedelta:
    if isinstance(source, PriceSource):
        return calculate_max_poll_duration(source) + LEASE_MARGIN
    return timedelta(seconds=source.timeout_seconds) + LEASE_MARGIN


QUEUED_TASKS: list[TaskFunction] = [fetch_source]
SCHEDULES = [Schedule(dispatch_sources, timedelta(seconds=1), INGEST_QUEUE)]
