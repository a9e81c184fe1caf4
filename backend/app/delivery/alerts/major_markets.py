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
# Other releases alert only for these economies, and only if they are not minor.
LARGE_ECONOMIES = frozenset({"us", "euro_area", "germany", "uk", "china"})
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
    if (economy := ECONOMIES.get(owner)) is None:
        return _list_moved_markets(effects, MIN_EFFECT_WEIGHT)
    tier = 1 if kind == EventKind.RATE_DECISION else _find_release_tier(owner, release)
    if tier == 1 and economy.is_principal and economy.currency:
        return [
            symbol
            for symbol in list_currency_markets(economy.currency, Impact.HIGH)
            if get_catalog()[symbol].asset_class != AssetClass.STOCKS
        ]
    if tier > 2 or owner not in LARGE_ECONOMIES:
        return []
    return _list_moved_markets(effects, 0 if tier == 1 else MIN_EFFECT_WEIGHT)


def _find_release_tier(economy: str, release: str) -> int:
    """Return the tier of the release's most important series."""
    tiers = []
    for series in SERIES.values():
        if series.release == release:
            economies = series.first_tier_in or ([series.home] if series.home else ECONOMIES)
            tiers.append(series.tier if economy in economies else max(series.tier, 2))
    # An event stored before an upgrade may name a release that no longer exists.
    return min(tiers, default=3)


def _list_moved_markets(effects: Sequence[Effect], min_weight: float) -> list[str]:
    return [
        effect.market_id
        for effect in effects
        if effect.weight >= min_weight and not _is_routine_driver(effect.driver or "")
    ]


def _is_routine_driver(driver: str) -> bool:
    return driver in (*COMMENTARY_DRIVERS, MARKET_NEWS) or driver.endswith(ROUTINE_DRIVER_SUFFIXES)
