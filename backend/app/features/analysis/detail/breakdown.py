"""Splits a market's window by age and by side."""

from datetime import datetime, timedelta

from app.domain.market_state.shares import NO_DRIVER_LABEL, WindowShares, sum_weights
from app.domain.market_state.weights import calculate_balance
from app.domain.market_state.window import WeighedHeadline
from app.features.analysis.detail.schemas import (
    Conflict,
    ConflictSide,
    DriverShare,
    Frame,
    FrameName,
)
from app.features.weigh_in.blocks import build_blocks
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


def build_conflict(window: list[WeighedHeadline], shares: WindowShares) -> Conflict:
    return Conflict(
        bull=_build_side(Direction.BULL, window, shares),
        bear=_build_side(Direction.BEAR, window, shares),
        neutral_share=shares.balance.calculate_share(shares.balance.neutral_weight),
        neutral_pct=shares.side_percents[Direction.NEUTRAL],
    )


def _build_side(
    direction: Direction, window: list[WeighedHeadline], shares: WindowShares
) -> ConflictSide:
    headlines = [headline for headline in window if headline.direction == direction]
    drivers = [
        DriverShare(
            label=group.label,
            share=shares.balance.calculate_share(group.weight),
            share_pct=group.percent,
        )
        for group in shares.groups
        if group.direction == direction and group.label != NO_DRIVER_LABEL
    ]
    return ConflictSide(
        share=shares.balance.calculate_share(sum_weights(headlines)),
        share_pct=shares.side_percents[direction],
        headline_count=len(headlines),
        drivers=drivers[:SIDE_DRIVER_COUNT],
        headlines=build_blocks(headlines[:SIDE_HEADLINE_COUNT], shares),
    )
