"""Which markets a calendar entry touches."""

import re

from app.domain.calendar.models import Impact
from app.markets.catalog import CatalogMarket, get_catalog
from app.markets.currencies import is_currency_market
from app.markets.types import AssetClass, Exchange

OIL_PATTERN = re.compile(r"\b(crude|oil|opec|gasoline|distillates?)\b", re.IGNORECASE)


def list_touched_markets(currency: str, title: str, impact: Impact) -> list[str]:
    """An oil report touches oil alone."""
    if OIL_PATTERN.search(title):
        markets = get_catalog().values()
        return [market.symbol for market in markets if market.asset_class == AssetClass.ENERGY]
    return _list_currency_markets(currency, impact)


def _list_currency_markets(currency: str, impact: Impact) -> list[str]:
    """A minor release touches only the currency's pairs and its index."""
    markets = get_catalog().values()
    return [market.symbol for market in markets if _is_touched(market, currency, impact)]


def _is_touched(market: CatalogMarket, currency: str, impact: Impact) -> bool:
    if not is_currency_market(market, currency):
        return False
    if market.asset_class == AssetClass.FX:
        return True
    if impact == Impact.HOLIDAY:
        return market.exchange != Exchange.CRYPTO
    return impact == Impact.HIGH or market.exchange == Exchange.ICE_US
