from typing import Annotated

from fastapi import APIRouter, Depends, Query

from app.domain.accounts.dependencies import authenticate_request
from app.markets.catalog import get_catalog
from app.markets.dependencies import require_market
from app.markets.schemas import (
    CatalogEntry,
    CatalogResponse,
    MarketSearchResponse,
    MarketSummary,
    ResolvedMarket,
)
from app.markets.search import search_markets

router = APIRouter(tags=["markets"], dependencies=[Depends(authenticate_request)])

QueryText = Annotated[str, Query(alias="q", max_length=256)]


@router.get("/markets")
async def list_markets() -> CatalogResponse:
    """The whole catalog, which the app keeps for browsing and for search while offline."""
    return CatalogResponse(items=list(map(CatalogEntry.from_catalog, get_catalog().values())))


@router.get("/search")
async def search_catalog(query: QueryText) -> MarketSearchResponse:
    """Markets that match a partial symbol, a name or a broker's spelling, best first."""
    return MarketSearchResponse(items=list(map(MarketSummary.from_catalog, search_markets(query))))


@router.get("/resolve")
async def resolve_market(query: QueryText) -> ResolvedMarket:
    """The one market that `q` spells. Returns 404 `market_not_covered` otherwise."""
    market = require_market(query)
    return ResolvedMarket(
        canonical_symbol=market.symbol,
        name=market.name,
        desk=market.desk,
        asset_class=market.asset_class,
    )
