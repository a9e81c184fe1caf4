"""How a read is graded, and how sure a hit rate is."""

from datetime import timedelta
from decimal import Decimal
from enum import StrEnum
from math import sqrt
from statistics import NormalDist
from typing import NamedTuple

from app.domain.reads.rules import calculate_directional_move
from app.scoring.types import Direction

FLAT_MOVE_PCT = Decimal("0.1")
PRICE_PATH_STEP = timedelta(minutes=30)
# Below this many hits and misses, a hit rate is shown as "too few to judge".
MIN_JUDGED_COUNT = 30
CHANCE_HIT_RATE = 0.5
Z_95 = NormalDist().inv_cdf(0.975)


class StrengthBand(NamedTuple):
    min_strength: int
    max_strength: int


# After a change to the bands, `rebuild-totals` regroups the stored grades.
STRENGTH_BANDS = [
    StrengthBand(0, 24),
    StrengthBand(25, 49),
    StrengthBand(50, 74),
    StrengthBand(75, 100),
]


class GradeResult(StrEnum):
    HIT = "hit"
    MISS = "miss"
    FLAT = "flat"


class Verdict(StrEnum):
    """Where a hit rate's interval lies against a coin toss."""

    TOO_FEW = "too_few"
    ABOVE_CHANCE = "above_chance"
    WITHIN_CHANCE = "within_chance"
    BELOW_CHANCE = "below_chance"


def find_grade_result(direction: Direction, move_pct: Decimal) -> GradeResult:
    if abs(move_pct) <= FLAT_MOVE_PCT:
        return GradeResult.FLAT
    is_hit = calculate_directional_move(direction, move_pct) > 0
    return GradeResult.HIT if is_hit else GradeResult.MISS


def find_strength_band(strength: int) -> StrengthBand:
    return next(band for band in STRENGTH_BANDS if strength <= band.max_strength)


def calculate_wilson_interval(hit_count: int, judged_count: int) -> tuple[float, float]:
    """Return the 95% Wilson score interval of `hit_count / judged_count`; `judged_count` > 0."""
    miss_count = judged_count - hit_count
    center = hit_count + Z_95**2 / 2
    margin = Z_95 * sqrt(hit_count * miss_count / judged_count + Z_95**2 / 4)
    denominator = judged_count + Z_95**2
    return (
        (center - margin) / denominator if hit_count else 0,
        (center + margin) / denominator if miss_count else 1,
    )


def find_verdict(hit_count: int, judged_count: int) -> Verdict:
    if judged_count < MIN_JUDGED_COUNT:
        return Verdict.TOO_FEW
    low, high = calculate_wilson_interval(hit_count, judged_count)
    if low > CHANCE_HIT_RATE:
        return Verdict.ABOVE_CHANCE
    return Verdict.BELOW_CHANCE if high < CHANCE_HIT_RATE else Verdict.WITHIN_CHANCE
