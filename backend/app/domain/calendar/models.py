from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, Column, String
from sqlmodel import Field, SQLModel


class Impact(StrEnum):
    """Members are declared in ascending order, by which PostgreSQL compares them."""

    LOW = "low"
    MEDIUM = "medium"
    HOLIDAY = "holiday"
    HIGH = "high"


class CalendarEntry(SQLModel, table=True):
    """A scheduled release, decision or holiday, as one source lists it."""

    __tablename__ = "calendar_entry"

    id: UUID = Field(primary_key=True)
    # None for an entry from a replay's file.
    source_name: str | None = Field(foreign_key="source_health.name", ondelete="CASCADE")
    scheduled_at: datetime = Field(index=True)
    # None for an entry about one market, such as a company's earnings.
    currency: str | None
    market_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    title: str
    # Equal for the spellings of one release, such as "CPI m/m" and "United States CPI MoM".
    release_key: str
    # The `NewsEvent.subject` of its reports.
    subject: str | None
    impact: Impact
    # As the source writes them, such as "3.1%" or "165K".
    forecast: str | None
    previous: str | None
    actual: str | None
