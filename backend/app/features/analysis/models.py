from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

from app.domain.market_state.weights import Lean

IS_DESK_NOTE = text("kind = 'ANALYSIS'")


class NoteKind(StrEnum):
    ANALYSIS = "analysis"
    BRIEF = "brief"


class Brief(SQLModel, table=True):
    """One row per period, shared by all readers. The period is (starts_at, ends_at]."""

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    starts_at: datetime
    ends_at: datetime = Field(unique=True)


class Note(SQLModel, table=True):
    """Text about one market: its only desk note, or its section of a brief."""

    __table_args__ = (
        Index("ux_note_desk", "market_id", unique=True, postgresql_where=IS_DESK_NOTE),
        Index("ux_note_brief", "brief_id", "market_id", unique=True),
    )

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    market_id: str = Field(foreign_key="market.id")
    kind: NoteKind
    brief_id: UUID | None = Field(default=None, foreign_key="brief.id", ondelete="CASCADE")
    # Paragraphs are separated by a blank line.
    body: str
    preview: str
    # The time and the state that the text describes.
    posted_at: datetime
    lean: Lean
    net_weight: int
    strength: int
    # Both compare with the start of the brief's period, or with 4 hours before a desk note.
    previous_net_weight: int
    strength_change: int
    # The heaviest new headline behind that change.
    headline_id: UUID | None = None
