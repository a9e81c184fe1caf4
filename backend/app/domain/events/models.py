from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, String
from sqlmodel import Field, SQLModel

from app.scoring.types import Direction


class EventKind(StrEnum):
    RATE_DECISION = "rate_decision"
    DATA_RELEASE = "data_release"
    EARNINGS = "earnings"
    OTHER = "other"


class NewsEvent(SQLModel, table=True):
    """One thing that happened. Its reports are the headlines with this `event_id`."""

    __tablename__ = "news_event"
    __table_args__ = (
        Index("ix_news_event_subject", "subject", "first_published_at"),
        Index("ix_news_event_major", "major_at", postgresql_where="major_at IS NOT NULL"),
    )

    id: UUID = Field(primary_key=True)
    kind: EventKind = EventKind.OTHER
    # What it announces: "uk:rate decision", "us:inflation" or "AAPL:earnings".
    subject: str | None = None
    # The clearest report, and its title.
    headline_id: UUID
    title: str
    first_published_at: datetime
    # When the server flagged the event as major; None for an ordinary event.
    major_at: datetime | None = None
    # Merged copies count as reports.
    report_count: int
    # In the order of their first reports.
    publishers: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    # Every report was corrected or retracted.
    is_withdrawn: bool = False


class EventMarket(SQLModel, table=True):
    """How an event weighs on one market, summed over its uncorrected reports."""

    __tablename__ = "event_market"
    __table_args__ = (
        Index("ix_event_market_history", "market_id", "first_published_at", "event_id"),
    )

    event_id: UUID = Field(foreign_key="news_event.id", primary_key=True)
    market_id: str = Field(foreign_key="market.id", primary_key=True)
    # A copy of the event's time, so that a market's events are one index range.
    first_published_at: datetime
    # The side with the most weight; neutral only when no report has a direction.
    direction: Direction
    # The weight on that side, and the driver and relevance of its heaviest report.
    weight: float
    driver: str | None = None
    # 0 where reports mention a market that their announcement is not about. No screen shows it.
    relevance: float
