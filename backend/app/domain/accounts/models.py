from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field, SQLModel

from app.core.enums import Provider
from app.domain.accounts.plans import Plan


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


class PlanUpgrade(SQLModel, table=True):
    """A user who became Pro, until the alerts that were waiting for their unlock are sent."""

    __tablename__ = "plan_upgrade"

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)


class UserSession(SQLModel, table=True):
    """A bearer token is valid only while its row exists."""

    __tablename__ = "user_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)


class Identity(SQLModel, table=True):
    """A provider's account that signs in to a user. An email address identifies nobody."""

    __table_args__ = (UniqueConstraint("user_id", "provider"),)

    provider: Provider = Field(primary_key=True)
    # The ID token's `sub` claim.
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE")
    # Only an address that the provider has verified.
    email: str | None = None
    # The Bot API's user id, which differs from `subject` and is also the private chat's id.
    telegram_user_id: int | None = Field(default=None, sa_type=BigInteger, index=True)
    # Apple requires an app to revoke this token when it deletes the account.
    refresh_token: str | None = None
    created_at: datetime
