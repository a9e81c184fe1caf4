from datetime import datetime

from pydantic import Field

from app.core.schemas import ApiModel
from app.markets.catalog import get_catalog
from app.markets.schemas import MarketSummary


class WatchlistMatch(ApiModel):
    # The first spelling of the market in the file.
    spelling: str
    market: MarketSummary


class Watchlist(ApiModel):
    file_name: str
    uploaded_at: datetime
    # Both lists are in file order.
    matches: list[WatchlistMatch]
    not_covered: list[str]


class WatchlistResponse(ApiModel):
    watchlist: Watchlist | None


class WatchlistPinRequest(ApiModel):
    symbols: list[str] = Field(min_length=1, max_length=len(get_catalog()))


class WatchlistPinResponse(ApiModel):
    # The requested symbols that did not fit within the plan's board limit.
    unpinned_symbols: list[str]
