"""Turns an uploaded file into a watchlist of matched and uncovered symbols."""

from datetime import datetime
from urllib.parse import unquote

from app.core.errors import TooLargeError
from app.domain.headlines.items import clean_text
from app.features.watchlists.exchanges import resolve_listing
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
    for listing in parse_watchlist(content):
        spelling = listing.spelling
        market = resolve_listing(spelling, listing.exchange)
        if market is None:
            # A bare "BA" among the symbols not covered would read as Boeing.
            is_other_listing = bool(listing.exchange and resolve_symbol(spelling))
            not_covered.append(f"{listing.exchange}:{spelling}" if is_other_listing else spelling)
        elif market.symbol not in matches:
            summary = MarketSummary.from_catalog(market)
            matches[market.symbol] = WatchlistMatch(spelling=spelling, market=summary)
    return Watchlist(
        # React Native percent-encodes the name: "My%20Watchlist.txt".
        file_name=clean_text(unquote(file_name), MAX_FILE_NAME_LENGTH),
        uploaded_at=now,
        matches=list(matches.values()),
        not_covered=list(dict.fromkeys(not_covered)),
    )
