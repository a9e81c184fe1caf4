"""Which currency each market depends on."""

from app.markets.catalog import CatalogMarket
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


def is_currency_market(market: CatalogMarket, currency: str) -> bool:
    """Whether `market` is a pair of `currency`, or trades on one of its exchanges."""
    if market.asset_class == AssetClass.FX:
        return currency in (market.symbol[:3], market.symbol[3:])
    return currency in HOME_CURRENCIES.get(market.exchange, {"USD"})
