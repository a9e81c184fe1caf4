from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from app.services.push import DevicePlatform


class Alert(SQLModel, table=True):
    """The outbox: committed with its strong read, and deleted after the unlock pass.

    Delivery makes two passes over the market's board entries, one at posting and one at unlock.
    """

    read_id: UUID = Field(foreign_key="read.id", ondelete="CASCADE", primary_key=True)
    is_unlock_pass: bool = False
    due_at: datetime
    # The current pass has handled every user id up to this one.
    last_user_id: UUID | None = None


class AlertReceipt(SQLModel, table=True):
    """A user whom the first pass handled, and whom the unlock pass therefore skips."""

    __tablename__ = "alert_receipt"

    read_id: UUID = Field(foreign_key="alert.read_id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(
        foreign_key="account.id", ondelete="CASCADE", primary_key=True, index=True
    )


class DeviceToken(SQLModel, table=True):
    """A session has at most one token, and signing out deletes it with the session."""

    __tablename__ = "device_token"

    token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    session_id: UUID = Field(foreign_key="user_session.id", ondelete="CASCADE", unique=True)
    platform: DevicePlatform
