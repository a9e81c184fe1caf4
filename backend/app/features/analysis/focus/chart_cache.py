"""Shares day charts, the bulk of an In Focus response, between users."""

from collections.abc import Mapping
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session

from app.features.analysis.focus.chart import build_charts
from app.features.analysis.focus.schemas import DayChart
from app.features.analysis.focus.trading_day import TradingDay


class ChartKey(NamedTuple):
    # The market's revision, which every state or price commit replaces.
    revision: UUID
    day: TradingDay


class CachedChart(NamedTuple):
    key: ChartKey
    minute: datetime
    chart: DayChart


# At most one chart per market. It never hides a commit, and ends in the clock's current minute.
_cached_charts: dict[str, CachedChart] = {}


def load_charts(
    session: Session, keys: Mapping[str, ChartKey], now: datetime
) -> dict[str, DayChart]:
    """Return each market id's chart for the day in its key."""
    minute = now.replace(second=0, microsecond=0)
    charts = {
        market_id: cached.chart
        for market_id, key in keys.items()
        if (cached := _cached_charts.get(market_id))
        and (cached.key, cached.minute) == (key, minute)
    }
    missing_days = {
        market_id: key.day for market_id, key in keys.items() if market_id not in charts
    }
    if missing_days:
        for market_id, chart in build_charts(session, missing_days, now).items():
            _cached_charts[market_id] = CachedChart(keys[market_id], minute, chart)
            charts[market_id] = chart
    return charts
