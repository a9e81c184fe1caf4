"""The tasks that evaluate markets and announce the results."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta

from sqlmodel import Session

from app.delivery.alerts.tasks import enqueue_alerts
from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk
from app.services.container import Services
from app.services.publisher import Message
from app.services.task_queue import MAINTENANCE_QUEUE
from app.services.tasks import Schedule, TaskFunction, schedule_per_desk
from app.workflows.pipeline.announcements import (
    claim_evaluation_messages,
    claim_lost_messages,
    claim_price_messages,
    claim_status_messages,
    claim_unlock_messages,
)
from app.workflows.pipeline.evaluation import apply_stored_prices, run_evaluation


def enqueue_by_desk(services: Services, task: TaskFunction, market_ids: Iterable[str]) -> None:
    """Enqueue `task(services, market_ids)` once for each desk, with that desk's markets."""
    market_ids_by_desk: dict[Desk, list[str]] = defaultdict(list)
    for market_id in sorted(set(market_ids)):
        market_ids_by_desk[get_catalog()[market_id].desk].append(market_id)
    for desk, desk_market_ids in market_ids_by_desk.items():
        services.task_queue.enqueue(task.__name__, desk_market_ids, queue=desk.value)


def publish_claimed_messages(services: Services, session: Session, messages: list[Message]) -> None:
    if services.events.publish(messages):
        session.commit()
    else:
        session.rollback()


def evaluate_markets(services: Services, market_ids: list[str]) -> None:
    """Run after new scores are committed."""
    with services.open_session() as session:
        result = run_evaluation(session, market_ids, services.clock)
        messages = claim_evaluation_messages(session, result, services.clock)
        publish_claimed_messages(services, session, messages)
    enqueue_alerts(services, result.alert_read_ids)


def apply_prices(services: Services, market_ids: list[str]) -> None:
    """Run after new quotes are committed."""
    with services.open_session() as session:
        apply_stored_prices(session, market_ids)
        messages = claim_price_messages(session, market_ids, services.clock)
        publish_claimed_messages(services, session, messages)


def sweep_desk(services: Services, desk_name: str) -> None:
    """Let old news leave the window, and do the work of any task that a crash lost."""
    market_ids = list_desk_symbols(Desk(desk_name))
    with services.open_session() as session:
        apply_stored_prices(session, market_ids)
    evaluate_markets(services, market_ids)


def announce_timed_changes(services: Services, desk_name: str) -> None:
    """Tell sockets of lost events and unlocked reads."""
    for claim_messages in (claim_lost_messages, claim_unlock_messages):
        with services.open_session() as session:
            messages = claim_messages(session, Desk(desk_name), services.clock)
            publish_claimed_messages(services, session, messages)


def announce_status_changes(services: Services) -> None:
    """Tell sockets of pause boundaries, opens, closes and delays."""
    for desk in Desk:
        with services.open_session() as session:
            messages = claim_status_messages(session, desk, services.clock)
            publish_claimed_messages(services, session, messages)


QUEUED_TASKS: list[TaskFunction] = [evaluate_markets, apply_prices]
SCHEDULES = [
    *schedule_per_desk(sweep_desk, timedelta(minutes=1)),
    *schedule_per_desk(announce_timed_changes, timedelta(seconds=5)),
    # It loads every market, which on the desks' queues would delay their evaluations.
    Schedule(announce_status_changes, timedelta(seconds=15), MAINTENANCE_QUEUE),
]
