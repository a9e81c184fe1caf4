"""Adds to and removes from the bot's outbox. The caller commits."""

from datetime import datetime, timedelta
from html import escape
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, insert, literal, select, true
from sqlmodel import Session, col, delete

from app.delivery.bot.models import BotMessage, TelegramChat

MAX_MESSAGE_LENGTH = 4096
# Telegram stamps a message with its delivery time, so older text would mislead.
REPLY_LIFETIME = timedelta(minutes=15)


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def split_message(html: str) -> list[str]:
    """Split `html` between lines into messages that fit. No tag may span lines."""
    first_line, *other_lines = html.split("\n")
    messages = [first_line]
    for line in other_lines:
        if count_utf16_units(f"{messages[-1]}\n{line}") <= MAX_MESSAGE_LENGTH:
            messages[-1] += f"\n{line}"
        else:
            messages.append(line)
    return messages


def add_reply(
    session: Session, chat_id: int, user_id: UUID | None, html: str, now: datetime
) -> None:
    session.add_all(
        BotMessage(
            chat_id=chat_id,
            user_id=user_id,
            html=part,
            is_alert=False,
            expires_at=now + REPLY_LIFETIME,
        )
        for part in split_message(html)
    )


def list_chat_user_ids(session: Session, user_ids: list[UUID]) -> list[UUID]:
    """Return those of `user_ids` who have a chat with alerts on."""
    query = select(col(TelegramChat.user_id)).where(
        col(TelegramChat.user_id) == any_(literal(user_ids, ARRAY(Uuid))),
        col(TelegramChat.alerts_on),
    )
    return list(session.connection().scalars(query))


def add_alert_messages(
    session: Session,
    user_ids: list[UUID],
    title: str,
    body: str,
    expires_at: datetime,
    is_silent: bool,
) -> None:
    """Add the alert to the chat of each of `user_ids`, in one statement."""
    html = f"<b>{escape(title)}</b>\n{escape(body)}"
    rows = select(
        col(TelegramChat.chat_id),
        col(TelegramChat.user_id),
        literal(html),
        true(),
        literal(is_silent),
        literal(expires_at),
    ).where(col(TelegramChat.user_id) == any_(literal(user_ids, ARRAY(Uuid))))
    columns = ["chat_id", "user_id", "html", "is_alert", "is_silent", "expires_at"]
    session.exec(insert(BotMessage).from_select(columns, rows))


def discard_messages(session: Session, chat_id: int) -> None:
    session.exec(delete(BotMessage).where(col(BotMessage.chat_id) == chat_id))
