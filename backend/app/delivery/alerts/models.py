from datetime import datetime, time
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, String, Uuid, text
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

from app.scoring.types import Direction
from app.services.push import DevicePlatform


def _define_array_field(item_type: type[String | Uuid[UUID]]) -> Any:
    return Field(default=[], sa_column=Column(ARRAY(item_type), nullable=False))


class Alert(SQLModel, table=True):
    """What one cause has to tell, whatever the number of users; committed with its evaluation.

    Delivery makes two passes over the markets' board entries, one at once and one at unlock.
    """

    __table_args__ = (Index("ix_alert_due", "due_at", postgresql_where=text("due_at IS NOT NULL")),)

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    # None for strong reads that an expiry or a correction caused.
    event_id: UUID | None = Field(default=None, index=True)
    # The markets on which the event is announced as major.
    major_market_ids: list[str] = _define_array_field(String)
    read_ids: list[UUID] = _define_array_field(Uuid)
    # Those of `read_ids` that alert at the Important level.
    important_read_ids: list[UUID] = _define_array_field(Uuid)
    raised_at: datetime
    is_unlock_pass: bool = False
    # None once both passes are complete.
    due_at: datetime | None
    # The current pass has handled every user id up to this one.
    last_user_id: UUID | None = None

    @property
    def collapse_id(self) -> UUID:
        """A notification replaces the one on the device that has the same id."""
        return self.event_id or self.id

    @property
    def has_started(self) -> bool:
        return self.is_unlock_pass or self.last_user_id is not None


class AlertReceipt(SQLModel, table=True):
    """A user whom an alert has handled, and whom its later passes therefore skip."""

    __tablename__ = "alert_receipt"

    alert_id: UUID = Field(foreign_key="alert.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(
        foreign_key="account.id", ondelete="CASCADE", primary_key=True, index=True
    )
    # False when the user's settings declined the alert.
    is_sent: bool


class LastAlert(SQLModel, table=True):
    """The latest strong read of a market that a user was alerted of."""

    __tablename__ = "last_alert"

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    market_id: str = Field(primary_key=True)
    # Neutral once the alert is retracted.
    direction: Direction
    raised_at: datetime
    # A read that posts at or after this time does not reverse the alert.
    expires_at: datetime
    collapse_id: UUID


class AlertLevel(StrEnum):
    IMPORTANT = "important"
    EVERY_STRONG_READ = "every_strong_read"


class AlertPreference(SQLModel, table=True):
    """A user without a row has the Important level and no quiet hours."""

    __tablename__ = "alert_preference"

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    level: AlertLevel
    # All three are None while quiet hours are off.
    quiet_start: time | None
    quiet_end: time | None
    time_zone: str | None


class DeviceToken(SQLModel, table=True):
    """A session has at most one token, and signing out deletes it with the session."""

    __tablename__ = "device_token"

    token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    session_id: UUID = Field(foreign_key="user_session.id", ondelete="CASCADE", unique=True)
    platform: DevicePlatform
