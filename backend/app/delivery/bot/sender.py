"""Drains the bot's outbox: replies before alerts, and one sender at a time."""

import time
from datetime import datetime, timedelta
from http import HTTPStatus

import structlog
from sqlalchemy import func
from sqlmodel import Session, col, select

from app.core.bot_settings import TelegramBotSettings
from app.delivery.bot.client import call_telegram
from app.delivery.bot.links import stop_alerts
from app.delivery.bot.models import BotMessage
from app.domain.accounts.changes import add_account_event
from app.services.container import Services

logger = structlog.get_logger()

# Telegram allows about 30 messages a second.
MIN_SEND_INTERVAL_SECONDS = 1 / 25
DEFAULT_RETRY_SECONDS = 30
SENDER_LOCK_NAME = "bot_sender"


def send_next_message(services: Services, session: Session, settings: TelegramBotSettings) -> bool:
    """Send one message. Return whether the caller may go on to the next."""
    now = services.clock.now()
    message = _claim_message(session, now)
    if message is None:
        return False
    next_send_time = time.monotonic() + MIN_SEND_INTERVAL_SECONDS
    parameters = {
        "chat_id": message.chat_id,
        "text": message.html,
        "parse_mode": "HTML",
        "disable_notification": message.is_silent,
        "link_preview_options": {"is_disabled": True},
    }
    response = call_telegram(services.http_client, settings, "sendMessage", parameters)
    # Waiting while the lock is held applies the rate to all workers together.
    time.sleep(max(next_send_time - time.monotonic(), 0))

    if response.error_code == HTTPStatus.FORBIDDEN:
        session.delete(message)
        user_id = stop_alerts(session, message.chat_id)
        if user_id:
            add_account_event(session, user_id)
        return True
    if not response.ok:
        logger.warning("bot_send_failed", code=response.error_code, reason=response.description)
    # Telegram would refuse a bad request again.
    is_settled = response.ok or response.error_code == HTTPStatus.BAD_REQUEST
    if is_settled:
        session.delete(message)
    else:
        retry_seconds = response.parameters.retry_after or DEFAULT_RETRY_SECONDS
        message.retry_at = services.clock.now() + timedelta(seconds=retry_seconds)
    return is_settled


def _claim_message(session: Session, now: datetime) -> BotMessage | None:
    """Return the next message, or None if there is none or another worker is sending."""
    lock = select(func.pg_try_advisory_xact_lock(func.hashtext(SENDER_LOCK_NAME)))
    if not session.exec(lock).one():
        return None
    waiting_chat_ids = select(BotMessage.chat_id).where(col(BotMessage.retry_at) > now)
    return session.exec(
        select(BotMessage)
        .where(BotMessage.expires_at > now, col(BotMessage.chat_id).not_in(waiting_chat_ids))
        .order_by(col(BotMessage.is_alert), col(BotMessage.id))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
