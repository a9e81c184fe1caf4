from typing import Annotated

from fastapi import Depends

from app.core.errors import NotFoundError
from app.markets.catalog import CatalogMarket
from app.markets.resolver import resolve_symbol


def require_market(symbol: str) -> CatalogMarket:
    market = resolve_symbol(symbol)
    if market is None:
        raise NotFoundError("market_not_covered", "symbol matches no market in the catalog.")
    return market


async def get_path_market(symbol: str) -> CatalogMarket:
    return require_market(symbol)


MarketDep = Annotated[CatalogMarket, Depends(get_path_market)]
