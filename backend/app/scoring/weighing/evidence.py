"""What a headline says about one asset, and how that reaches markets."""

from dataclasses import dataclass, field
from enum import IntEnum, auto

from app.scoring.announcements.types import Span
from app.scoring.assets import Asset
from app.scoring.drivers.table import Driver

NEUTRAL_STRENGTH = 15
NEUTRAL_RELEVANCE = 0.4
# A market with share s of a subject's weight w is linked when w × s reaches this. The subject's
# own markets are always linked.
MIN_INDIRECT_WEIGHT = 16


class Precedence(IntEnum):
    """Where several pieces of evidence reach a market, the lowest value decides it."""

    ANNOUNCED = auto()
    NAMED = auto()
    IMPLIED = auto()
    INDIRECT = auto()


@dataclass(frozen=True, slots=True)
class Evidence:
    """The direction of `asset`. `reason` records how it was found, for `score --explain`.

    `markets` and `spillover` map a symbol to its signed share of `relevance`: the first for the
    markets that quote the asset, the second for those that only tend to follow it.
    """

    asset: Asset
    sign: int
    strength: int
    relevance: float
    driver: Driver
    spans: list[Span]
    precedence: Precedence
    reason: str
    markets: dict[str, float]
    spillover: dict[str, float] = field(default_factory=dict)
    statement: str | None = None
    # A rate decision or a first-tier release, which links all of `markets` whatever its weight.
    is_major: bool = False

    @property
    def weight(self) -> float:
        return self.strength * self.relevance

    def is_own_market(self, symbol: str) -> bool:
        return symbol in select_own_markets(self.markets)

    def list_linked_markets(self) -> dict[str, float]:
        """Return the signed share of each market that the news is large enough to matter to."""
        indirect_markets = {
            symbol: share
            for symbol, share in (self.spillover | self.markets).items()
            if self.sign and self.weight * abs(share) >= MIN_INDIRECT_WEIGHT
        }
        own_markets = self.markets if self.is_major else select_own_markets(self.markets)
        return own_markets | indirect_markets


def select_own_markets(markets: dict[str, float]) -> dict[str, float]:
    """Return those of an asset's `markets` that have its largest share."""
    largest_share = max(map(abs, markets.values()))
    return {symbol: share for symbol, share in markets.items() if abs(share) == largest_share}


def find_spillover(driver: Driver, asset: Asset) -> dict[str, float]:
    """Return the shares that a rise in `asset` implies for the other markets of `driver`."""
    if not driver.is_own_asset(asset):
        return {}
    driver_sign = 1 if driver.get_effect(asset) > 0 else -1
    return {symbol: driver_sign * share for symbol, share in driver.effects.items()}
