from typing import Self

from app.core.schemas import ApiModel
from app.markets.catalog import CatalogMarket
from app.markets.types import AssetClass, Desk


class MarketSummary(ApiModel):
    symbol: str
    name: str
    asset_class: AssetClass
    desk: Desk
    price_precision: int

    @classmethod
    def from_catalog(cls, market: CatalogMarket) -> Self:
        return cls.model_validate(market, from_attributes=True)


class CatalogEntry(MarketSummary):
    aliases: list[str]


class CatalogResponse(ApiModel):
    items: list[CatalogEntry]


class MarketSearchResponse(ApiModel):
    items: list[MarketSummary]


class ResolvedMarket(ApiModel):
    canonical_symbol: str
    name: str
    desk: Desk
    asset_class: AssetClass
