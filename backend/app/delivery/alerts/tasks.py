from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from app.delivery.alerts.delivery import deliver_batch
from app.delivery.alerts.outbox import list_due_read_ids
from app.delivery.bot.tasks import enqueue_bot_messages
from app.services.container import Services
from app.services.task_queue import DELIVERY_QUEUE
from app.services.tasks import Schedule, TaskFunction


def enqueue_alerts(services: Services, read_ids: Iterable[UUID]) -> None:
    for read_id in read_ids:
        services.task_queue.enqueue(deliver_alert.__name__, str(read_id), queue=DELIVERY_QUEUE)


def deliver_alert(services: Services, read_id: str) -> None:
    """Deliver every batch that is due, then let the bot send its share."""
    is_batch_due = True
    while is_batch_due:
        with services.open_session() as session:
            is_batch_due = deliver_batch(services, session, UUID(read_id))
    enqueue_bot_messages(services)


def enqueue_due_alerts(services: Services) -> None:
    """Start the unlock passes, and resume any pass that a crash or a failure interrupted."""
    with services.open_session() as session:
        read_ids = list_due_read_ids(session, services.clock.now())
    enqueue_alerts(services, read_ids)


QUEUED_TASKS: list[TaskFunction] = [deliver_alert]
SCHEDULES = [Schedule(enqueue_due_alerts, timedelta(seconds=5), DELIVERY_QUEUE)]
