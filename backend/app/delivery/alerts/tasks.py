from datetime import timedelta

from sqlmodel import col, delete

from app.delivery.alerts.delivery import deliver_batch
from app.delivery.alerts.models import Alert
from app.delivery.alerts.queue import has_unstarted_work
from app.delivery.bot.tasks import enqueue_bot_messages
from app.domain.outbox.service import commit_and_publish
from app.domain.reads.rules import READ_LIFETIME
from app.services.container import Services
from app.services.task_queue import DELIVERY_QUEUE, MAINTENANCE_QUEUE
from app.services.tasks import Schedule


def enqueue_due_alerts(services: Services) -> None:
    with services.open_transaction() as session:
        is_due = has_unstarted_work(session, services.clock.now())
    if is_due:
        services.task_queue.enqueue(deliver_alerts.__name__, queue=DELIVERY_QUEUE)


def deliver_alerts(services: Services) -> None:
    """Deliver every due batch. The schedule starts unlock passes and resumes interrupted ones."""
    batch_count = 0
    while True:
        with services.open_session() as session:
            is_delivered = deliver_batch(session, services.push, services.clock.now())
            commit_and_publish(services, session)
        if not is_delivered:
            break
        batch_count += 1
    if batch_count:
        enqueue_bot_messages(services)


def delete_old_alerts(services: Services) -> None:
    """Receipts stay as long as their event can cause another strong read."""
    cutoff = services.clock.now() - READ_LIFETIME
    with services.open_session() as session:
        session.exec(
            delete(Alert).where(col(Alert.due_at).is_(None), col(Alert.raised_at) < cutoff)
        )
        session.commit()


SCHEDULES = [
    Schedule(deliver_alerts, timedelta(seconds=2), DELIVERY_QUEUE),
    Schedule(delete_old_alerts, timedelta(minutes=10), MAINTENANCE_QUEUE),
]
