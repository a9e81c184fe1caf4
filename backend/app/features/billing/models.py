from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Subscription(SQLModel, table=True):
    """A store subscription, as of its last verification."""

    # `VerifiedPurchase.subscription_id`. As the primary key, it ties a purchase to one account.
    id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    receipt: str
    expires_at: datetime
    is_trial: bool
    will_renew: bool
    # The end of the period that an operator revoked; a later period counts again.
    revoked_until: datetime | None = None
    # None once the subscription has ended for good.
    next_check_at: datetime | None = Field(default=None, index=True)
    # When to mail that the trial is ending; None once that is done.
    reminder_due_at: datetime | None = Field(default=None, index=True)


class ProGrant(SQLModel, table=True):
    """Pro given by an operator."""

    __tablename__ = "pro_grant"

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    # None for a grant without an end.
    expires_at: datetime | None
