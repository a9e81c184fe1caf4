from datetime import datetime
from enum import StrEnum
from uuid import UUID

from app.core.schemas import ApiModel
from app.features.analysis.schemas import ShiftSummary


class TradingSession(StrEnum):
    ASIA = "asia"
    LONDON = "london"
    NEW_YORK = "new_york"


class SessionBand(ApiModel):
    session: TradingSession
    starts_at: datetime
    ends_at: datetime


class ChartPoint(ApiModel):
    """The net from `time` until the next point."""

    time: datetime
    net_weight: int
    price: float | None
    # The step at this point; 0 on the points that only sample the price.
    net_change: int
    # The headline behind the step. Both are null when older news left the window.
    headline_id: UUID | None
    headline_title: str | None


class DayChart(ApiModel):
    starts_at: datetime
    ends_at: datetime
    bands: list[SessionBand]
    # In time order, from `starts_at` to now or to `ends_at`.
    points: list[ChartPoint]


class FocusItem(ShiftSummary):
    price_precision: int
    is_thin: bool
    is_paused: bool
    chart: DayChart


class SharedDriver(ApiModel):
    text: str
    symbols: list[str]


class Focus(ApiModel):
    # Largest change in signed strength first.
    items: list[FocusItem]
    shared_driver: SharedDriver | None
    # With no items, the market whose net changed most; null when none changed.
    nearest: FocusItem | None
    threshold_points: int
    # The board's active entries.
    market_count: int
    # Set while the desk of any of those markets is paused.
    resumes_at: datetime | None
    is_news_delayed: bool
