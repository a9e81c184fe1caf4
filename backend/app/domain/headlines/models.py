from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

from app.scoring.types import Direction


class Headline(SQLModel, table=True):
    """One story. Its title never changes, because scores and graded reads refer to it."""

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    title: str
    source: str
    url: str
    published_at: datetime = Field(index=True)
    fetched_at: datetime
    # Distinct publishers that carried the story, the first included.
    source_count: int = 1
    other_sources: list[str] = Field(
        default=[], sa_column=Column(ARRAY(String), nullable=False, server_default="{}")
    )
    corrected_by_id: UUID | None = None
    # The event that the headline reports; by default a new one.
    event_id: UUID = Field(default_factory=uuid7, index=True)
    # What later reports are compared with. Without terms, no other report joins the event.
    event_terms: list[str] = Field(
        default=[], sa_column=Column(ARRAY(String), nullable=False, server_default="{}")
    )


class HeadlineKey(SQLModel, table=True):
    """A hash from `keys.py`, under which later copies and corrections find a story."""

    __tablename__ = "headline_key"

    key: UUID = Field(primary_key=True)
    published_at: datetime = Field(primary_key=True)
    headline_id: UUID = Field(primary_key=True)


class HeadlineScore(SQLModel, table=True):
    """How one headline weighs on one market. Direction, strength and relevance never change."""

    __tablename__ = "headline_score"
    __table_args__ = (Index("ix_headline_score_window", "market_id", "published_at"),)

    headline_id: UUID = Field(foreign_key="headline.id", primary_key=True)
    market_id: str = Field(foreign_key="market.id", primary_key=True)
    # A copy of the headline's time, so that a market's window is one index range.
    published_at: datetime
    # The score counts from `scored_at` until `corrected_at`, so past windows can be rebuilt.
    scored_at: datetime
    corrected_at: datetime | None = None
    direction: Direction
    strength: int
    relevance: float
    # The result of `calculate_weight`, stored so that PostgreSQL can sum a window.
    weight: Decimal
    driver: str | None = None
    explanation: str
    # [start, end] character offsets in the title.
    phrases: list[list[int]] = Field(sa_type=JSONB)
    scorer_version: str
    # Set by the first evaluation that weighs the score, under the market's lock.
    is_evaluated: bool = False
