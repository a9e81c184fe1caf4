from datetime import datetime
from enum import StrEnum
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.calendar.schemas import CalendarItem
from app.features.analysis.schemas import EventDigest, ShiftSummary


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
    # A corrected or withdrawn headline caused the step.
    is_correction: bool
    # The new headline behind the step. Both are null when a headline only left the window.
    headline_id: UUID | None
    headline_title: str | None


class DayChart(ApiModel):
    starts_at: datetime
    ends_at: datetime
    bands: list[SessionBand]
    # In time order, from `starts_at` to now or to `ends_at`.
    points: list[ChartPoint]


class FocusItem(ShiftSummary):
    # The event behind the shift, and a major one if it differs; most prominent first.
    events: list[EventDigest]
    # The market's next high-impact release, within 24 hours.
    next_release: CalendarItem | None
    price_precision: int
    is_thin: bool
    is_paused: bool
    chart: DayChart


class NearestShift(ApiModel):
    symbol: str
    name: str
    net_change: int


class SharedDriver(ApiModel):
    text: str
    symbols: list[str]


class Focus(ApiModel):
    # Shifts caused by news first, then those caused by expiry.
    items: list[FocusItem]
    shared_driver: SharedDriver | None
    # With no items, the market whose net changed most; null when none changed.
    nearest: NearestShift | None
    threshold_points: int
    # The board's active entries.
    market_count: int
    # Set while the desk of any of those markets is paused.
    resumes_at: datetime | None
    is_news_delayed: bool
