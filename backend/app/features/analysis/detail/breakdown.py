"""Splits a market's window by age and by side."""

from datetime import datetime, timedelta

from app.domain.market_state.weights import Balance, calculate_balance
from app.domain.market_state.window import WeighedHeadline
from app.features.analysis.detail.schemas import (
    Conflict,
    ConflictSide,
    DriverShare,
    Frame,
    FrameName,
)
from app.features.analysis.drivers import rank_drivers
from app.features.weigh_in.scale import build_block
from app.scoring.types import Direction

# The one-day frame is the whole window, which a paused desk holds for longer than 24 hours.
SHORT_FRAME_DURATIONS = {
    FrameName.FIFTEEN_MINUTES: timedelta(minutes=15),
    FrameName.ONE_HOUR: timedelta(hours=1),
    FrameName.FOUR_HOURS: timedelta(hours=4),
}
SIDE_DRIVER_COUNT = 3
SIDE_HEADLINE_COUNT = 2


def build_frame(name: FrameName, window: list[WeighedHeadline], end: datetime) -> Frame:
    headlines = window
    if duration := SHORT_FRAME_DURATIONS.get(name):
        start = end - duration
        headlines = [headline for headline in window if headline.published_at > start]
    balance = calculate_balance(headlines)
    return Frame(
        name=name,
        lean=balance.lean,
        net_weight=balance.net_weight,
        headline_count=balance.headline_count,
    )


def build_conflict(window: list[WeighedHeadline]) -> Conflict:
    balance = calculate_balance(window)
    return Conflict(
        bull=_build_side(Direction.BULL, window, balance),
        bear=_build_side(Direction.BEAR, window, balance),
        neutral_share=balance.calculate_share(balance.neutral_weight),
    )


def _build_side(
    direction: Direction, window: list[WeighedHeadline], balance: Balance
) -> ConflictSide:
    headlines = [headline for headline in window if headline.direction == direction]
    return ConflictSide(
        share=balance.calculate_share(calculate_balance(headlines).total_weight),
        headline_count=len(headlines),
        drivers=[
            DriverShare(label=driver.label, share=balance.calculate_share(driver.weight))
            for driver in rank_drivers(headlines)[:SIDE_DRIVER_COUNT]
        ],
        headlines=[build_block(each, balance) for each in headlines[:SIDE_HEADLINE_COUNT]],
    )
