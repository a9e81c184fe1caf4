from datetime import datetime

from sqlalchemy import ARRAY, Column, String
from sqlmodel import Field, SQLModel

from app.markets.types import Desk


class SourceHealth(SQLModel, table=True):
    """The fetch history of one configured source."""

    __tablename__ = "source_health"

    name: str = Field(primary_key=True)
    # The desks that a news source covers; empty for a price source.
    desks: list[Desk] = Field(sa_column=Column(ARRAY(String), nullable=False))
    last_success_at: datetime | None = None
    # The source counts as delayed from this time on; each success moves it forward.
    delayed_at: datetime
