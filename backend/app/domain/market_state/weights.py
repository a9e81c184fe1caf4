"""The weight formulas. Decimal arithmetic makes them exact and independent of order."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from functools import cached_property
from math import ceil, floor
from typing import Protocol

from app.scoring.types import Direction

LEAN_THRESHOLD = 25
# Strength is measured against at least this total, so a lone headline shows its own weight.
FULL_STRENGTH_WEIGHT = Decimal(100)
THIN_NEWS_WEIGHT = 50


class Lean(StrEnum):
    BULLISH = "bullish"
    BEARISH = "bearish"
    MIXED = "mixed"
    QUIET = "quiet"


OPPOSING_DIRECTIONS = {Lean.BULLISH: Direction.BEAR, Lean.BEARISH: Direction.BULL}


class Weighted(Protocol):
    @property
    def direction(self) -> Direction: ...

    @property
    def weight(self) -> Decimal: ...


def round_half_away_from_zero(value: Decimal) -> int:
    return int(value.to_integral_value(ROUND_HALF_UP))


def is_thin_news(total_weight: float | Decimal) -> bool:
    return total_weight < THIN_NEWS_WEIGHT


@dataclass(frozen=True)
class Balance:
    """The summed weights of a set of headlines."""

    bull_weight: Decimal
    bear_weight: Decimal
    neutral_weight: Decimal
    headline_count: int
    has_directional_headline: bool

    @cached_property
    def total_weight(self) -> Decimal:
        return self.bull_weight + self.bear_weight + self.neutral_weight

    @cached_property
    def net_weight(self) -> int:
        if not self.total_weight:
            return 0
        difference = self.bull_weight - self.bear_weight
        return round_half_away_from_zero(difference * 100 / self.total_weight)

    @cached_property
    def strength(self) -> int:
        difference = abs(self.bull_weight - self.bear_weight)
        return round_half_away_from_zero(
            difference * 100 / max(self.total_weight, FULL_STRENGTH_WEIGHT)
        )

    @cached_property
    def lean(self) -> Lean:
        if not self.has_directional_headline:
            return Lean.QUIET
        if self.net_weight >= LEAN_THRESHOLD:
            return Lean.BULLISH
        if self.net_weight <= -LEAN_THRESHOLD:
            return Lean.BEARISH
        return Lean.MIXED

    def calculate_share(self, weight: Decimal) -> float:
        """Return `weight` as a fraction of the total, from 0 to 1."""
        return float(weight / self.total_weight) if self.total_weight else 0

    def add_weight(self, direction: Direction, weight: int) -> "Balance":
        if direction == Direction.BULL:
            return replace(self, bull_weight=self.bull_weight + weight)
        return replace(self, bear_weight=self.bear_weight + weight)


def calculate_balance(headlines: Iterable[Weighted]) -> Balance:
    weights = dict.fromkeys(Direction, Decimal(0))
    counts = dict.fromkeys(Direction, 0)
    for headline in headlines:
        weights[headline.direction] += headline.weight
        counts[headline.direction] += 1
    return Balance(
        bull_weight=weights[Direction.BULL],
        bear_weight=weights[Direction.BEAR],
        neutral_weight=weights[Direction.NEUTRAL],
        headline_count=sum(counts.values()),
        has_directional_headline=counts[Direction.BULL] + counts[Direction.BEAR] > 0,
    )


def calculate_tipping_weight(balance: Balance) -> tuple[Direction, int] | None:
    """Return the side and the least whole weight of new news that would change the lean."""
    if balance.lean == Lean.QUIET:
        return None
    # The net is rounded, so the lean changes half a point inside the threshold.
    boundary = (LEAN_THRESHOLD - Decimal("0.5")) / 100
    difference = balance.bull_weight - balance.bear_weight
    excess = abs(difference) - boundary * balance.total_weight
    heavier_side, lighter_side = (
        (Direction.BULL, Direction.BEAR) if difference >= 0 else (Direction.BEAR, Direction.BULL)
    )
    if balance.lean == Lean.MIXED:
        return heavier_side, max(ceil(-excess / (1 - boundary)), 1)
    return lighter_side, floor(excess / (1 + boundary)) + 1
