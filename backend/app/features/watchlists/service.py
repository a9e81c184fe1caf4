"""Turns an uploaded file into a watchlist of matched and uncovered symbols."""

from datetime import datetime

from app.core.errors import TooLargeError
from app.features.watchlists.parser import parse_watchlist
from app.features.watchlists.schemas import Watchlist, WatchlistMatch
from app.markets.resolver import resolve_symbol
from app.markets.schemas import MarketSummary

MAX_FILE_BYTES = 256 * 1024
MAX_FILE_NAME_LENGTH = 255


def build_watchlist(file_name: str, content: bytes, now: datetime) -> Watchlist:
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError("watchlist_too_large", f"file exceeds {MAX_FILE_BYTES} bytes.")
    matches: dict[str, WatchlistMatch] = {}
    not_covered = []
    for spelling in parse_watchlist(content):
        market = resolve_symbol(spelling)
        if market is None:
            not_covered.append(spelling)
        elif market.symbol not in matches:
            summary = MarketSummary.from_catalog(market)
            matches[market.symbol] = WatchlistMatch(spelling=spelling, market=summary)
    return Watchlist(
        file_name=file_name[:MAX_FILE_NAME_LENGTH],
        uploaded_at=now,
        matches=list(matches.values()),
        not_covered=not_covered,
    )
