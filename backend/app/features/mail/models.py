from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class MailKind(StrEnum):
    """Each value names a pair of files in `templates/`."""

    TRIAL_STARTED = "trial_started"
    TRIAL_ENDING = "trial_ending"
    ACCOUNT_DELETED = "account_deleted"


class OutgoingMail(SQLModel, table=True):
    """Committed with the change that it reports, and deleted once it is sent."""

    __tablename__ = "outgoing_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # None for the mail that outlives its account.
    user_id: UUID | None = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    kind: MailKind
    recipient: str
    variables: dict[str, str | bool] = Field(sa_type=JSONB)
    created_at: datetime
    next_attempt_at: datetime = Field(index=True)
