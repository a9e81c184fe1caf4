from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlmodel import Field, SQLModel


class TelegramChat(SQLModel, table=True):
    """Links one private chat to one account."""

    __tablename__ = "telegram_chat"

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    chat_id: int = Field(sa_type=BigInteger, unique=True)
    # False after /stop or once the user blocks the bot, until the next /start.
    alerts_on: bool = True


class TelegramLinkCode(SQLModel, table=True):
    __tablename__ = "telegram_link_code"

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    code_hash: str = Field(unique=True)
    expires_at: datetime


class TelegramUpdate(SQLModel, table=True):
    """An update that was handled, kept until Telegram can no longer redeliver it."""

    __tablename__ = "telegram_update"

    update_id: int = Field(sa_type=BigInteger, primary_key=True)
    received_at: datetime = Field(index=True)


class BotMessage(SQLModel, table=True):
    """The bot's outbox. A row is deleted once Telegram has accepted or refused it."""

    __tablename__ = "bot_message"
    __table_args__ = (
        Index("ix_bot_message_order", "is_alert", "id"),
        Index("ix_bot_message_retry", "retry_at", postgresql_where=text("retry_at IS NOT NULL")),
    )

    id: int | None = Field(default=None, sa_type=BigInteger, primary_key=True)
    chat_id: int = Field(sa_type=BigInteger, index=True)
    # None for a reply to a chat that is not linked.
    user_id: UUID | None = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    html: str
    is_alert: bool
    # Sent without a sound.
    is_silent: bool = False
    expires_at: datetime
    # Holds back all of the chat's messages, which keeps them in order.
    retry_at: datetime | None = None
