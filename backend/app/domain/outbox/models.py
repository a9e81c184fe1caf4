from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, text
from sqlmodel import Field, SQLModel


class OutboxMessage(SQLModel, table=True):
    """A socket event, stored from the commit of its change until Redis has accepted it."""

    __tablename__ = "outbox_message"
    __table_args__ = (
        Index("ix_outbox_message_ready", "topic", postgresql_where=text("payload IS NOT NULL")),
        Index(
            "ix_outbox_message_locked",
            "locked_read_id",
            postgresql_where=text("locked_read_id IS NOT NULL"),
        ),
    )

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    topic: str
    # Exactly one of the two is set. The payload of a locked read is built when it unlocks.
    payload: str | None = None
    locked_read_id: UUID | None = Field(default=None, foreign_key="read.id", ondelete="CASCADE")
