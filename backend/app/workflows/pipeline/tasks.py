"""The tasks that evaluate markets and announce the results."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta

from app.delivery.alerts.tasks import enqueue_due_alerts
from app.domain.outbox.service import commit_and_publish, publish_messages
from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk
from app.services.container import Services
from app.services.task_queue import DELIVERY_QUEUE, MAINTENANCE_QUEUE
from app.services.tasks import Schedule, TaskFunction, schedule_per_desk
from app.workflows.pipeline.announcements import (
    add_evaluation_events,
    add_price_events,
    add_unlock_events,
)
from app.workflows.pipeline.evaluation import apply_stored_prices, run_evaluation
from app.workflows.pipeline.statuses import list_outdated_market_ids, update_statuses


def enqueue_by_desk(services: Services, task: TaskFunction, market_ids: Iterable[str]) -> None:
    """Enqueue `task(services, market_ids)` once for each desk, with that desk's markets."""
    market_ids_by_desk: dict[Desk, list[str]] = defaultdict(list)
    for market_id in sorted(set(market_ids)):
        market_ids_by_desk[get_catalog()[market_id].desk].append(market_id)
    for desk, desk_market_ids in market_ids_by_desk.items():
        services.task_queue.enqueue(task.__name__, desk_market_ids, queue=desk.value)


def evaluate_markets(services: Services, market_ids: list[str]) -> None:
    """Run after new scores are committed."""
    with services.open_session() as session:
        result = run_evaluation(session, market_ids, services.clock)
        add_evaluation_events(session, result, services.clock.now())
        commit_and_publish(services, session)
    enqueue_due_alerts(services)


def apply_prices(services: Services, market_ids: list[str]) -> None:
    """Run after new quotes are committed."""
    with services.open_session() as session:
        apply_stored_prices(session, market_ids)
        add_price_events(session, market_ids, services.clock.now())
        commit_and_publish(services, session)


def sweep_desk(services: Services, desk_name: str) -> None:
    """Expire old headlines from the windows, and do the work of any task that a crash lost."""
    market_ids = list_desk_symbols(Desk(desk_name))
    with services.open_session() as session:
        apply_stored_prices(session, market_ids)
        session.commit()
    evaluate_markets(services, market_ids)


def announce_unlocked_reads(services: Services, desk_name: str) -> None:
    with services.open_session() as session:
        add_unlock_events(session, Desk(desk_name), services.clock.now())
        commit_and_publish(services, session)


def announce_status_changes(services: Services) -> None:
    """Announce pause boundaries, opens, closes and delays."""
    for desk in Desk:
        with services.open_transaction() as session:
            market_ids = list_outdated_market_ids(session, desk, services.clock.now())
        if not market_ids:
            continue
        # A desk that resumes weighs the news of its pause before its `pause` event is sent.
        evaluate_markets(services, market_ids)
        with services.open_session() as session:
            update_statuses(session, desk, market_ids, services.clock.now())
            commit_and_publish(services, session)


def publish_outbox(services: Services) -> None:
    """Publish the messages that a crash or a Redis failure left in the outbox."""
    with services.open_session() as session:
        publish_messages(services, session)


QUEUED_TASKS: list[TaskFunction] = [evaluate_markets, apply_prices]
SCHEDULES = [
    *schedule_per_desk(sweep_desk, timedelta(minutes=1)),
    *schedule_per_desk(announce_unlocked_reads, timedelta(seconds=5)),
    # It loads every market, which on the desks' queues would delay their evaluations.
    Schedule(announce_status_changes, timedelta(seconds=15), MAINTENANCE_QUEUE),
    Schedule(publish_outbox, timedelta(seconds=5), DELIVERY_QUEUE),
]
