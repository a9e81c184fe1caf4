"""Joins the futures contracts of a price file into one series without their rolls."""

import re
from collections.abc import Iterable, Mapping
from datetime import datetime
from decimal import Decimal
from functools import lru_cache

from app.markets.catalog import CatalogMarket

# The month and year in CLF27, GCZ2026, NYMEX:CLF7 or CLF27.NYM.
CONTRACT_PATTERN = r"\b(?:{roots})([FGHJKMNQUVXZ])(?:20)?\d?(\d)\b"


@lru_cache
def find_contract(market: CatalogMarket, spelling: str) -> str:
    """Return the contract month that `spelling` names, or an empty text."""
    if not market.futures_roots:
        return ""
    pattern = CONTRACT_PATTERN.format(roots="|".join(market.futures_roots))
    match = re.search(pattern, spelling.upper())
    return "".join(match.groups()) if match else ""


def join_contracts(contracts: Iterable[Mapping[datetime, Decimal]]) -> dict[datetime, Decimal]:
    """Use each contract up to its last row, scaled to the price of the contract that follows."""
    prices: dict[datetime, Decimal] = {}
    for series in sorted(contracts, key=max):
        if not prices:
            prices = dict(series)
            continue
        rolled_at = max(prices)
        later_prices = {time: price for time, price in series.items() if time > rolled_at}
        if not later_prices:
            continue
        if shared_times := prices.keys() & series.keys():
            ratio = series[max(shared_times)] / prices[max(shared_times)]
        else:
            ratio = later_prices[min(later_prices)] / prices[rolled_at]
        prices = {time: round(price * ratio, 10) for time, price in prices.items()} | later_prices
    return prices
