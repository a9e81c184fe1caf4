from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.accounts.plans import Plan


class TimeZoneChoice(StrEnum):
    ET = "ET"
    LOCAL = "local"


class User(SQLModel, table=True):
    """Every table that refers to a user does so with ON DELETE CASCADE."""

    # "user" is a reserved word in PostgreSQL.
    __tablename__ = "account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Read the plan through `get_current_plan`, which applies `plan_expires_at`.
    plan: Plan = Plan.FREE
    plan_expires_at: datetime | None = None
    trial_ends_at: datetime | None = None
    time_zone: TimeZoneChoice = TimeZoneChoice.ET
    tour_seen: bool = False
    created_at: datetime


class UserSession(SQLModel, table=True):
    """A bearer token is valid only while its row exists."""

    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime
