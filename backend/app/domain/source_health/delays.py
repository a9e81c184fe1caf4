"""Which markets the working feeds reach, and which a stalled feed delays."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session, select

from app.domain.market_state.weights import Lean
from app.domain.market_state.window import WINDOW_DURATION
from app.domain.source_health.models import SourceHealth
from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk

_SOURCES_QUERY = select(SourceHealth.desks, SourceHealth.delayed_at, SourceHealth.reached_symbols)


@dataclass(frozen=True)
class NewsCoverage:
    # The markets of each desk whose feeds are stalled; see `is_desk_delayed`.
    delayed_symbols: set[str]
    # The markets that a working feed reaches.
    reached_symbols: set[str]

    def is_news_unavailable(self, symbol: str, lean: Lean) -> bool:
        """Whether a quiet lean shows only that no source reports on the market."""
        return lean == Lean.QUIET and symbol not in self.reached_symbols


def load_news_coverage(session: Session, now: datetime) -> NewsCoverage:
    sources = session.connection().execute(_SOURCES_QUERY).all()
    if not sources:
        # Without a source list, as in a replay, headlines arrive by other means.
        return NewsCoverage(delayed_symbols=set(), reached_symbols=set(get_catalog()))
    coverage = NewsCoverage(delayed_symbols=set(), reached_symbols=set())
    for desk in Desk:
        symbols = list_desk_symbols(desk)
        feeds = [source for source in sources if desk in source.desks]
        if is_desk_delayed([feed.delayed_at for feed in feeds], now):
            coverage.delayed_symbols.update(symbols)
        if any(feed.reached_symbols is None and feed.delayed_at > now for feed in feeds):
            coverage.reached_symbols.update(symbols)
    for source in sources:
        if source.reached_symbols and source.delayed_at > now:
            coverage.reached_symbols.update(source.reached_symbols)
    return coverage


def find_delayed_markets(session: Session, now: datetime) -> set[str]:
    return load_news_coverage(session, now).delayed_symbols


def is_desk_delayed(stall_times: Sequence[datetime], now: datetime) -> bool:
    """Whether no feed of a desk works, or at least as many stalled in the last day as work.

    `stall_times` holds each feed's `delayed_at`. A feed that stalled more than a day ago no longer
    counts against the working ones, because the whole window has been built without it.
    """
    working_count = sum(time > now for time in stall_times)
    recently_stalled_count = sum(now - WINDOW_DURATION < time <= now for time in stall_times)
    return bool(stall_times) and recently_stalled_count >= working_count
