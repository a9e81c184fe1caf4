from datetime import datetime
from enum import StrEnum

from app.core.schemas import ApiModel
from app.domain.events.schemas import MarketEvent


class ChartRange(StrEnum):
    DAY = "1d"
    WEEK = "1w"
    MONTH = "1m"


class MarketChartPoint(ApiModel):
    time: datetime
    # Split-adjusted. Null before the first quote, and where an open market has no new quote.
    price: float | None
    net_weight: int
    is_market_closed: bool


class PricedEvent(MarketEvent):
    # The move from the event's first report to the latest price; null without both prices.
    change_pct: float | None


class MarketChart(ApiModel):
    symbol: str
    range: ChartRange
    # Oldest first, to be drawn evenly spaced. Closed hours get fewer points.
    points: list[MarketChartPoint]
    # Most prominent first.
    events: list[PricedEvent]
