"""Which markets a calendar entry touches."""

import re

from app.domain.calendar.models import Impact
from app.markets.catalog import CatalogMarket, get_catalog
from app.markets.types import AssetClass, Exchange

# Every other exchange's markets are priced in dollars.
HOME_CURRENCIES = {
    Exchange.XETRA: {"EUR"},
    Exchange.EURONEXT: {"EUR"},
    Exchange.LSE: {"GBP"},
    Exchange.JPX: {"JPY"},
    Exchange.HKEX: {"CNY", "HKD"},
    Exchange.ASX: {"AUD"},
}
OIL_PATTERN = re.compile(r"\b(crude|oil|opec|gasoline|distillates?)\b", re.IGNORECASE)


def list_touched_markets(currency: str, title: str, impact: Impact) -> list[str]:
    """An oil report touches oil alone."""
    if OIL_PATTERN.search(title):
        markets = get_catalog().values()
        return [market.symbol for market in markets if market.asset_class == AssetClass.ENERGY]
    return list_currency_markets(currency, impact)


def list_currency_markets(currency: str, impact: Impact) -> list[str]:
    """A minor release touches only the currency's pairs and its index."""
    markets = get_catalog().values()
    return [market.symbol for market in markets if _is_touched(market, currency, impact)]


def _is_touched(market: CatalogMarket, currency: str, impact: Impact) -> bool:
    if market.asset_class == AssetClass.FX:
        return currency in (market.symbol[:3], market.symbol[3:])
    if currency not in HOME_CURRENCIES.get(market.exchange, {"USD"}):
        return False
    if impact == Impact.HOLIDAY:
        return market.exchange != Exchange.CRYPTO
    return impact == Impact.HIGH or market.exchange == Exchange.ICE_US
