"""Which markets an announcement is about, whatever else its reports mention."""

from functools import cache

from app.domain.events.models import EventKind
from app.domain.events.profiles import find_event_kind
from app.markets.catalog import get_catalog
from app.markets.currencies import is_currency_market
from app.markets.types import AssetClass
from app.scoring.announcements.vocabulary import ECONOMIES, SERIES
from app.scoring.drivers.table import get_drivers, get_economy_scope
from app.scoring.lexicon.categories import Topic

# The earnings of the largest index members move these indices.
HEAVYWEIGHT_STOCKS = frozenset({"AAPL", "AMZN", "GOOGL", "META", "MSFT", "NVDA"})
HEAVYWEIGHT_INDICES = ("SPX", "NDX")
ANNOUNCEMENT_TOPICS = frozenset({Topic.RATES, *(series.topic for series in SERIES.values())})


@cache
def list_announced_markets(subject: str) -> tuple[str, ...]:
    """Return the markets on which a first-tier `subject` is major, even if no report links them."""
    owner = subject.partition(":")[0]
    if find_event_kind(subject) == EventKind.EARNINGS:
        return (owner, *(HEAVYWEIGHT_INDICES if owner in HEAVYWEIGHT_STOCKS else ()))
    economy = ECONOMIES.get(owner)
    if not (economy and economy.is_principal and economy.currency) or find_tier(subject) > 1:
        return ()
    return tuple(
        market.symbol
        for market in get_catalog().values()
        if market.asset_class != AssetClass.STOCKS and is_currency_market(market, economy.currency)
    )


@cache
def find_driven_markets(subject: str) -> frozenset[str]:
    """Return the markets to which `subject` can give a direction."""
    owner = subject.partition(":")[0]
    if owner not in ECONOMIES:
        return frozenset(list_announced_markets(subject))
    scope = get_economy_scope(owner)
    drivers = (get_drivers()[f"{scope}_{topic}"] for topic in ANNOUNCEMENT_TOPICS)
    return frozenset(symbol for driver in drivers for symbol in driver.effects)


def is_subject_market(subject: str, market_id: str) -> bool:
    return market_id in find_driven_markets(subject) or market_id in list_announced_markets(subject)


def find_tier(subject: str) -> int:
    """Return 1 for a rate decision, and for a release the tier of its most important series."""
    if find_event_kind(subject) == EventKind.RATE_DECISION:
        return 1
    economy, _, release = subject.partition(":")
    tiers = []
    for series in SERIES.values():
        if series.release == release:
            economies = series.first_tier_in or ([series.home] if series.home else ECONOMIES)
            tiers.append(series.tier if economy in economies else max(series.tier, 2))
    # An event stored before an upgrade may name a release that no longer exists.
    return min(tiers, default=3)
