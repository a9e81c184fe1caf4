"""On which markets a major event alerts."""

from collections.abc import Sequence
from typing import NamedTuple

from app.domain.events.models import EventKind
from app.domain.events.subject_markets import (
    find_driven_markets,
    find_tier,
    list_announced_markets,
)
from app.scoring.drivers import COMMENTARY_DRIVERS, MARKET_NEWS
from app.scoring.lexicon.categories import Topic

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
    if kind == EventKind.OTHER or subject is None:
        return _list_moved_markets(effects, MIN_EFFECT_WEIGHT)
    if announced_markets := list_announced_markets(subject):
        return list(announced_markets)
    tier = find_tier(subject)
    if tier > 2 or subject.partition(":")[0] not in LARGE_ECONOMIES:
        return []
    own_effects = [effect for effect in effects if effect.market_id in find_driven_markets(subject)]
    return _list_moved_markets(own_effects, 0 if tier == 1 else MIN_EFFECT_WEIGHT)


def _list_moved_markets(effects: Sequence[Effect], min_weight: float) -> list[str]:
    return [
        effect.market_id
        for effect in effects
        if effect.weight >= min_weight and not _is_routine_driver(effect.driver or "")
    ]


def _is_routine_driver(driver: str) -> bool:
    return driver in (*COMMENTARY_DRIVERS, MARKET_NEWS) or driver.endswith(ROUTINE_DRIVER_SUFFIXES)
