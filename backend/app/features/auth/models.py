from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.core.enums import Provider


class PendingRevocation(SQLModel, table=True):
    """The refresh token of a deleted identity, kept until its provider confirms the revocation."""

    __tablename__ = "pending_revocation"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    provider: Provider
    refresh_token: str
    created_at: datetime
