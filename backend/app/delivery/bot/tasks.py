from datetime import timedelta

from sqlmodel import col, delete

from app.delivery.bot.models import BotMessage, TelegramLinkCode, TelegramUpdate
from app.delivery.bot.sender import send_next_message
from app.domain.outbox.service import commit_and_publish
from app.services.container import Services
from app.services.task_queue import DELIVERY_QUEUE, MAINTENANCE_QUEUE
from app.services.tasks import Schedule

# Bounds a task's duration, so that a worker can shut down.
MAX_MESSAGES_PER_TASK = 250
# Telegram stops redelivering an update after 24 hours.
UPDATE_RETENTION = timedelta(hours=48)


def enqueue_bot_messages(services: Services) -> None:
    if services.settings.telegram_bot:
        services.task_queue.enqueue(send_bot_messages.__name__, queue=DELIVERY_QUEUE)


def send_bot_messages(services: Services) -> None:
    settings = services.settings.telegram_bot
    if settings is None:
        return
    for _ in range(MAX_MESSAGES_PER_TASK):
        with services.open_session() as session:
            can_continue = send_next_message(services, session, settings)
            commit_and_publish(services, session)
        if not can_continue:
            return
    enqueue_bot_messages(services)


def delete_expired_bot_rows(services: Services) -> None:
    now = services.clock.now()
    with services.open_session() as session:
        for statement in (
            delete(BotMessage).where(col(BotMessage.expires_at) <= now),
            delete(TelegramLinkCode).where(col(TelegramLinkCode.expires_at) <= now),
            delete(TelegramUpdate).where(col(TelegramUpdate.received_at) < now - UPDATE_RETENTION),
        ):
            session.exec(statement)
            session.commit()


SCHEDULES = [
    Schedule(send_bot_messages, timedelta(seconds=5), DELIVERY_QUEUE),
    Schedule(delete_expired_bot_rows, timedelta(minutes=10), MAINTENANCE_QUEUE),
]
