"""On which markets a major event alerts."""

from collections.abc import Sequence
from typing import NamedTuple

from app.domain.calendar.markets import list_currency_markets
from app.domain.calendar.models import Impact
from app.domain.events.models import EventKind
from app.markets.catalog import get_catalog
from app.markets.types import AssetClass
from app.scoring.announcements.vocabulary import ECONOMIES, SERIES
from app.scoring.drivers import COMMENTARY_DRIVERS, MARKET_NEWS
from app.scoring.lexicon.categories import Topic

# The earnings of the largest index members move these indices.
HEAVYWEIGHT_STOCKS = frozenset({"AAPL", "AMZN", "GOOGL", "META", "MSFT", "NVDA"})
HEAVYWEIGHT_INDICES = ("SPX", "NDX")
# The tier of each release's most important series.
RELEASE_TIERS = {
    series.release: series.tier for series in sorted(SERIES.values(), key=lambda row: -row.tier)
}
MINOR_TIER = 3
# News that is major only by its coverage must weigh this much on a market.
MIN_EFFECT_WEIGHT = 55
# Every wire carries central bankers' remarks, bond yields and weekly inventories.
ROUTINE_DRIVER_SUFFIXES = (f"_{Topic.RATES}", f"_{Topic.YIELDS}", f"_{Topic.INVENTORIES}")


class Effect(NamedTuple):
    """The columns of an `EventMarket` row that has a direction."""

    market_id: str
    weight: float
    driver: str | None


def list_major_markets(
    kind: EventKind, subject: str | None, effects: Sequence[Effect]
) -> list[str]:
    """A first-tier announcement's markets follow from `subject`: its reports may link none."""
    owner, _, release = (subject or "").partition(":")
    if kind == EventKind.EARNINGS:
        return [owner, *(HEAVYWEIGHT_INDICES if owner in HEAVYWEIGHT_STOCKS else ())]
    tier = 1 if kind == EventKind.RATE_DECISION else RELEASE_TIERS.get(release)
    if tier == MINOR_TIER:
        return []
    if tier == 1 and (currency := ECONOMIES[owner].currency):
        return [
            symbol
            for symbol in list_currency_markets(currency, Impact.HIGH)
            if get_catalog()[symbol].asset_class != AssetClass.STOCKS
        ]
    min_weight = 0 if tier == 1 else MIN_EFFECT_WEIGHT
    return [
        effect.market_id
        for effect in effects
        if effect.weight >= min_weight and not _is_routine_driver(effect.driver or "")
    ]


def _is_routine_driver(driver: str) -> bool:
    return driver in (*COMMENTARY_DRIVERS, MARKET_NEWS) or driver.endswith(ROUTINE_DRIVER_SUFFIXES)
