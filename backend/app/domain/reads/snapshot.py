"""Loads what is needed to show a set of markets and their reads, in a fixed number of queries."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session

from app.domain.events.prominence import Period, find_lead_events
from app.domain.events.schemas import MarketEvent
from app.domain.market_state.models import MarketState
from app.domain.market_state.service import load_states, project_resumed_states
from app.domain.market_state.weights import OPPOSING_DIRECTIONS
from app.domain.market_state.window import WINDOW_DURATION, get_desk_time
from app.domain.prices.daily import load_day_quotes
from app.domain.prices.models import StockSplit
from app.domain.prices.moves import load_splits
from app.domain.prices.quotes import Quote
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import load_latest_reads, load_strong_reads_since
from app.domain.reads.rules import READ_LIFETIME
from app.domain.source_health.delays import load_news_coverage
from app.markets.catalog import CatalogMarket, get_catalog


@dataclass(frozen=True)
class MarketSnapshot:
    """A market at `now`. It holds locked reads: only `visibility.py` may show them."""

    now: datetime
    market: CatalogMarket
    state: MarketState
    # During a pause, both are as of its start.
    quote: Quote | None
    previous_close: Quote | None
    splits: list[StockSplit]
    is_news_delayed: bool
    is_news_unavailable: bool
    # Reads posted before this time no longer drive "since read" or No-Chase.
    read_cutoff: datetime
    # Both since `read_cutoff`; strong reads are newest first.
    strong_reads: list[Read]
    latest_story: Read | None
    lead_event: MarketEvent | None


def load_snapshots(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, MarketSnapshot]:
    return build_snapshots(session, load_states(session, market_ids), now)


def build_snapshots(
    session: Session, states: Sequence[MarketState], now: datetime
) -> dict[str, MarketSnapshot]:
    """For a caller that has already loaded or locked the `states`."""
    if not states:
        return {}
    states = project_resumed_states(session, states, now)
    market_ids = [state.market_id for state in states]
    catalog = get_catalog()
    desk_times = {market_id: get_desk_time(catalog[market_id], now) for market_id in market_ids}
    cutoffs = {market_id: time - READ_LIFETIME for market_id, time in desk_times.items()}
    quotes = load_day_quotes(session, desk_times)
    lead_events = find_lead_events(
        session, [_build_window_period(state, desk_times[state.market_id]) for state in states]
    )
    splits = load_splits(session, market_ids)
    coverage = load_news_coverage(session, now)
    stories = {
        market_id: story
        for market_id, story in load_latest_reads(session, market_ids, ReadKind.STORY).items()
        if story.posted_at >= cutoffs[market_id]
    }
    strong_reads: dict[str, list[Read]] = {market_id: [] for market_id in market_ids}
    for read in load_strong_reads_since(session, market_ids, min(cutoffs.values())):
        if read.posted_at >= cutoffs[read.market_id]:
            strong_reads[read.market_id].append(read)
    return {
        state.market_id: MarketSnapshot(
            now=now,
            market=catalog[state.market_id],
            state=state,
            quote=quotes[state.market_id].latest,
            previous_close=quotes[state.market_id].previous_close,
            splits=splits[state.market_id],
            is_news_delayed=state.market_id in coverage.delayed_symbols,
            is_news_unavailable=coverage.is_news_unavailable(state.market_id, state.lean),
            read_cutoff=cutoffs[state.market_id],
            strong_reads=strong_reads[state.market_id],
            latest_story=stories.get(state.market_id),
            lead_event=lead_events.get(state.market_id),
        )
        for state in states
    }


def _build_window_period(state: MarketState, end: datetime) -> Period:
    return Period(state.market_id, end - WINDOW_DURATION, end, OPPOSING_DIRECTIONS.get(state.lean))
