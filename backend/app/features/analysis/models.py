from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

from app.domain.market_state.weights import Lean
from app.domain.reads.models import TriggerType
from app.scoring.types import Direction


class NoteKind(StrEnum):
    # Stored by earlier releases. A desk note is now composed for each request.
    ANALYSIS = "analysis"
    BRIEF = "brief"


class Brief(SQLModel, table=True):
    """One row per period, shared by all readers. The period is (starts_at, ends_at]."""

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    starts_at: datetime
    ends_at: datetime = Field(unique=True)


class Note(SQLModel, table=True):
    """One market's section of a brief."""

    __table_args__ = (Index("ux_note_brief", "brief_id", "market_id", unique=True),)

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    market_id: str = Field(foreign_key="market.id")
    kind: NoteKind
    brief_id: UUID | None = Field(default=None, foreign_key="brief.id", ondelete="CASCADE")
    # The reason for the change, and the title that it gives a brief without events.
    body: str
    preview: str
    # The time and the state that the text describes.
    posted_at: datetime
    lean: Lean
    net_weight: int
    strength: int
    # The next three compare with the start of the brief's period.
    previous_lean: Lean
    previous_net_weight: int
    strength_change: int
    cause: TriggerType
    # The heaviest new headline behind that change.
    headline_id: UUID | None = None


class BriefEvent(SQLModel, table=True):
    """One of the events that led a market's news in a brief's period."""

    __tablename__ = "brief_event"

    brief_id: UUID = Field(foreign_key="brief.id", ondelete="CASCADE", primary_key=True)
    event_id: UUID = Field(foreign_key="news_event.id", primary_key=True)
    market_id: str = Field(foreign_key="market.id", primary_key=True)
    # The order of prominence among all of the brief's rows, from 0.
    position: int
    direction: Direction
    # The price's move from the event's first report to the period's end.
    change_pct: float | None
