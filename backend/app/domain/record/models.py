"""The record's tables. `totals.store_grades` keeps the others in step with `grade`."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, Float, Index, false, text
from sqlmodel import Field, SQLModel

from app.domain.record.rules import GradeResult
from app.markets.types import Desk


class Grade(SQLModel, table=True):
    """A strong read's outcome. PostgreSQL refuses to update, delete or truncate it."""

    __table_args__ = (
        Index("ix_grade_desk", "desk", "posted_at", "read_id"),
        Index("ix_grade_result", "desk", "result", "posted_at", "read_id"),
        Index("ix_grade_market", "market_id", "posted_at", "read_id"),
    )

    read_id: UUID = Field(foreign_key="read.id", primary_key=True)
    # Copies of the read's columns, so that a page of the record is one index range.
    desk: Desk
    market_id: str = Field(foreign_key="market.id")
    posted_at: datetime
    price_at_24h: Decimal
    price_quoted_at: datetime
    # Shares at 24 hours for each share at posting.
    split_ratio: Decimal = Decimal(1)
    # In the price's own sign, adjusted for splits.
    move_pct: Decimal
    result: GradeResult
    was_market_closed_at_24h: bool = False
    # The split-adjusted price at each PRICE_PATH_STEP from posting; None during an outage.
    # It is a copy, so that the evidence outlives the quotes.
    price_path: list[float | None] = Field(
        default_factory=list, sa_column=Column(ARRAY(Float), nullable=False, server_default="{}")
    )
    graded_at: datetime


class PendingGrade(SQLModel, table=True):
    """One row for each strong read that has no grade yet. A trigger on `read` inserts it."""

    __tablename__ = "pending_grade"
    __table_args__ = (
        Index("ix_pending_grade_desk", "desk", "posted_at", "read_id"),
        Index(
            "ix_pending_grade_due",
            "desk",
            "posted_at",
            "read_id",
            postgresql_where=text("NOT is_price_missing"),
        ),
    )

    read_id: UUID = Field(foreign_key="read.id", primary_key=True, ondelete="CASCADE")
    desk: Desk
    posted_at: datetime
    # The grader skips the read until new prices arrive for its 24 hours.
    is_price_missing: bool = Field(default=False, sa_column_kwargs={"server_default": false()})


class Dimension(StrEnum):
    """A way to group a desk's grades. The comments give the group's `key`."""

    OVERALL = "overall"  # empty
    MARKET = "market"  # the symbol
    STRENGTH = "strength"  # the lowest strength of the band
    DIRECTION = "direction"  # the member name
    MARKET_CLOSED = "market_closed"  # "true" or "false"
    REPEAT = "repeat"  # "true" or "false"


class GradeCounts(SQLModel):
    hit_count: int = 0
    miss_count: int = 0
    flat_count: int = 0
    # Hits and misses after which the price had risen: the hits of "always bullish".
    rise_count: int = 0
    directional_move_pct_sum: float = 0


class GradeTotal(GradeCounts, table=True):
    """The counts of one group over all time."""

    __tablename__ = "grade_total"

    desk: Desk = Field(primary_key=True)
    dimension: Dimension = Field(primary_key=True)
    key: str = Field(primary_key=True)


class DailyGradeTotal(GradeCounts, table=True):
    """The counts of one group for the reads posted on one New York day."""

    __tablename__ = "daily_grade_total"

    desk: Desk = Field(primary_key=True)
    dimension: Dimension = Field(primary_key=True)
    day: date = Field(primary_key=True)
    key: str = Field(primary_key=True)
