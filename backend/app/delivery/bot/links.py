"""Links chats to accounts. The caller commits."""

import secrets
from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from sqlmodel import Session, col, delete, or_, select, update

from app.delivery.bot.models import TelegramChat, TelegramLinkCode
from app.delivery.bot.outbox import discard_messages
from app.domain.accounts.models import Identity
from app.domain.accounts.service import load_user

LINK_CODE_LIFETIME = timedelta(minutes=10)
# 12 of 32 characters give 60 bits. 0, 1, I and O are left out, since people may type the code.
LINK_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
LINK_CODE_LENGTH = 12


def issue_link_code(session: Session, user_id: UUID, expires_at: datetime) -> str:
    """Return a new one-time code, which replaces the user's previous code."""
    load_user(session, user_id, for_update=True)
    code = "".join(secrets.choice(LINK_CODE_ALPHABET) for _ in range(LINK_CODE_LENGTH))
    session.merge(
        TelegramLinkCode(user_id=user_id, code_hash=_hash_code(code), expires_at=expires_at)
    )
    return code


def redeem_link_code(session: Session, code: str, now: datetime) -> UUID | None:
    """Consume `code` and return its user's id, or None if it is unknown, used or expired."""
    return session.scalar(
        delete(TelegramLinkCode)
        .where(
            col(TelegramLinkCode.code_hash) == _hash_code(code),
            col(TelegramLinkCode.expires_at) > now,
        )
        .returning(col(TelegramLinkCode.user_id))
    )


def find_signed_in_user_id(session: Session, chat_id: int) -> UUID | None:
    """Return the account that this Telegram user signs in to. A private chat has its user's id."""
    return session.exec(
        select(Identity.user_id).where(Identity.telegram_user_id == chat_id)
    ).first()


def find_chat(session: Session, chat_id: int) -> TelegramChat | None:
    return session.exec(select(TelegramChat).where(TelegramChat.chat_id == chat_id)).first()


def link_chat(session: Session, user_id: UUID, chat_id: int) -> set[UUID]:
    """Replace both the account's link and the chat's, and return the affected users' ids."""
    load_user(session, user_id, for_update=True)
    previous_chats = session.exec(
        select(TelegramChat).where(
            or_(TelegramChat.user_id == user_id, TelegramChat.chat_id == chat_id)
        )
    ).all()
    for chat in previous_chats:
        unlink_chat(session, chat.user_id)
    session.add(TelegramChat(user_id=user_id, chat_id=chat_id))
    return {user_id, *(chat.user_id for chat in previous_chats)}


def unlink_chat(session: Session, user_id: UUID) -> None:
    """Remove the user's link, if there is one, with its unsent messages."""
    if chat := session.get(TelegramChat, user_id):
        discard_messages(session, chat.chat_id)
        session.exec(delete(TelegramChat).where(col(TelegramChat.user_id) == user_id))


def disconnect_bot(session: Session, user_id: UUID) -> None:
    """Remove the user's link and every way to restore it without the app."""
    load_user(session, user_id, for_update=True)
    unlink_chat(session, user_id)
    session.exec(delete(TelegramLinkCode).where(col(TelegramLinkCode.user_id) == user_id))
    # A plain /start links by this id, which the next sign-in with Telegram stores again.
    session.exec(
        update(Identity).where(col(Identity.user_id) == user_id).values(telegram_user_id=None)
    )


def stop_alerts(session: Session, chat_id: int) -> UUID | None:
    """Turn the chat's alerts off, discard its unsent messages, and return its user's id."""
    discard_messages(session, chat_id)
    return set_alerts(session, chat_id, alerts_on=False)


def set_alerts(session: Session, chat_id: int, *, alerts_on: bool) -> UUID | None:
    """Return the linked user's id, or None if the chat is not linked."""
    return session.scalar(
        update(TelegramChat)
        .where(col(TelegramChat.chat_id) == chat_id)
        .values(alerts_on=alerts_on)
        .returning(col(TelegramChat.user_id))
    )


def _hash_code(code: str) -> str:
    return sha256(code.upper().encode()).hexdigest()
