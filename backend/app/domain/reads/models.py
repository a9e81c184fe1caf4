from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, Uuid, text
from sqlmodel import Field, Relationship, SQLModel
from uuid_utils.compat import uuid7

from app.domain.headlines.models import Headline
from app.markets.types import Desk
from app.scoring.types import Direction


class ReadKind(StrEnum):
    STORY = "story"
    STRONG = "strong"


class TriggerType(StrEnum):
    HEADLINE = "headline"
    EXPIRY = "expiry"
    CORRECTION = "correction"


class Read(SQLModel, table=True):
    """Ids increase with creation time, so (posted_at, id) is the order of posting."""

    __table_args__ = (
        Index("ix_read_market", "market_id", "kind", "posted_at", "id"),
        Index(
            "ux_read_story",
            "headline_id",
            "market_id",
            unique=True,
            postgresql_where=text("kind = 'STORY'"),
        ),
        Index(
            "ix_read_superseded",
            "market_id",
            "kind",
            "posted_at",
            "id",
            postgresql_where=text("superseded_at IS NOT NULL"),
        ),
        Index(
            "ix_read_unpriced",
            "market_id",
            "posted_at",
            postgresql_where=text("price_at_read IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    market_id: str = Field(foreign_key="market.id")
    desk: Desk
    kind: ReadKind
    direction: Direction
    strength: int
    # The market's net and total weight at posting.
    net_weight: int
    total_weight: float
    trigger_type: TriggerType
    # A story's own headline, or the headline that leads a strong read.
    headline_id: UUID = Field(foreign_key="headline.id")
    title: str
    # None until a quote from the time of posting arrives.
    price_at_read: Decimal | None = None
    price_quoted_at: datetime | None = None
    target_move_pct: Decimal
    posted_at: datetime
    is_repeat: bool = False
    was_market_closed: bool = False
    superseded_at: datetime | None = None
    # None for a story whose correction produced no story read on this market.
    superseded_by_id: UUID | None = None

    # Loaded on first access. A query for a list of reads to present adds `WITH_HEADLINE`.
    headline: Headline = Relationship(sa_relationship_kwargs={"viewonly": True})


class ReadEvidence(SQLModel, table=True):
    """The headlines in the window when a strong read posted, heaviest first."""

    __tablename__ = "read_evidence"

    read_id: UUID = Field(foreign_key="read.id", primary_key=True)
    headline_ids: list[UUID] = Field(sa_column=Column(ARRAY(Uuid), nullable=False))
