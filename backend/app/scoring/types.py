"""Public value types of the scorer."""

from dataclasses import dataclass
from enum import StrEnum


class Direction(StrEnum):
    BULL = "bull"
    BEAR = "bear"
    NEUTRAL = "neutral"


@dataclass(frozen=True, slots=True)
class MarketScore:
    """The score of one headline for one market.

    `strength` is in 0..100 and `relevance` in 0..1, rounded to 2 decimals. `phrases` holds the
    sorted, non-overlapping `(start, end)` character spans of the title that decided the score.
    """

    symbol: str
    direction: Direction
    strength: int
    relevance: float
    driver: str | None
    explanation: str
    phrases: tuple[tuple[int, int], ...]
