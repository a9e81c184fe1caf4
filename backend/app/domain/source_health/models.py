from datetime import datetime

from sqlalchemy import ARRAY, Column, String
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from app.markets.types import Desk


class SourceHealth(SQLModel, table=True):
    """The fetch history of one configured source."""

    __tablename__ = "source_health"

    name: str = Field(primary_key=True)
    # The desks that rely on a news source; empty for a minor feed and a price source.
    desks: list[Desk] = Field(sa_column=Column(ARRAY(String), nullable=False))
    last_success_at: datetime | None = None
    # The source counts as delayed from this time on; each success moves it forward.
    delayed_at: datetime
    # None means at once. While a fetch runs, this is the end of its lease.
    next_fetch_at: datetime | None = None
    # Consecutive failures, which decide the backoff.
    failure_count: int = 0
    # Holds no URL, header or response text, because /health is public.
    last_error: str | None = None
    etag: str | None = None
    last_modified: str | None = None
    newest_item_at: datetime | None = None
    # For a `{symbol}` feed, the stocks whose last request returned items; otherwise None.
    reached_symbols: list[str] | None = Field(default=None, sa_column=Column(ARRAY(String)))
    # For a `{symbol}` feed, the ISO 8601 time of each stock's last request.
    symbol_request_times: dict[str, str] = Field(
        default={}, sa_column=Column(JSONB, nullable=False, server_default="{}")
    )
