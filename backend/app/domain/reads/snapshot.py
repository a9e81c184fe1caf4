"""Loads what is needed to show a set of markets and their reads, in a fixed number of queries."""

from collections.abc import Collection, Mapping, Sequence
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
from app.domain.prices.quotes import Quote, find_quotes_at
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import load_latest_reads, load_strong_reads_since
from app.domain.reads.rules import READ_LIFETIME
from app.domain.source_health.delays import load_news_coverage
from app.markets.catalog import CatalogMarket, get_catalog


@dataclass(frozen=True)
class ReadContext:
    """What presents a market's reads. It holds locked reads: only `visibility.py` may show them."""

    now: datetime
    market: CatalogMarket
    # During a pause, as of its start.
    quote: Quote | None
    splits: list[StockSplit]
    # Reads posted before this time no longer drive "since read" or No-Chase.
    read_cutoff: datetime
    # Since `read_cutoff`, newest first.
    strong_reads: list[Read]


@dataclass(frozen=True)
class MarketSnapshot(ReadContext):
    """A market at `now`, with all that its row needs."""

    state: MarketState
    previous_close: Quote | None
    is_news_delayed: bool
    is_news_unavailable: bool
    # Since `read_cutoff`.
    latest_story: Read | None
    lead_event: MarketEvent | None


def load_read_contexts(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, ReadContext]:
    lookups = [
        (market_id, get_desk_time(get_catalog()[market_id], now)) for market_id in market_ids
    ]
    quotes = dict(zip(market_ids, find_quotes_at(session, lookups), strict=True))
    return _build_read_contexts(session, quotes, now) if quotes else {}


def _build_read_contexts(
    session: Session, quotes: Mapping[str, Quote | None], now: datetime
) -> dict[str, ReadContext]:
    splits = load_splits(session, quotes)
    contexts = {}
    for market_id, quote in quotes.items():
        market = get_catalog()[market_id]
        cutoff = get_desk_time(market, now) - READ_LIFETIME
        contexts[market_id] = ReadContext(now, market, quote, splits[market_id], cutoff, [])
    earliest_cutoff = min(context.read_cutoff for context in contexts.values())
    for read in load_strong_reads_since(session, quotes, earliest_cutoff):
        if read.posted_at >= contexts[read.market_id].read_cutoff:
            contexts[read.market_id].strong_reads.append(read)
    return contexts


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
    quotes = load_day_quotes(session, desk_times)
    lead_events = find_lead_events(
        session, [_build_window_period(state, desk_times[state.market_id]) for state in states]
    )
    latest_quotes = {market_id: day_quotes.latest for market_id, day_quotes in quotes.items()}
    contexts = _build_read_contexts(session, latest_quotes, now)
    coverage = load_news_coverage(session, now)
    stories = {
        market_id: story
        for market_id, story in load_latest_reads(session, market_ids, ReadKind.STORY).items()
        if story.posted_at >= contexts[market_id].read_cutoff
    }
    return {
        state.market_id: MarketSnapshot(
            **vars(contexts[state.market_id]),
            state=state,
            previous_close=quotes[state.market_id].previous_close,
            is_news_delayed=state.market_id in coverage.delayed_symbols,
            is_news_unavailable=coverage.is_news_unavailable(state.market_id, state.lean),
            latest_story=stories.get(state.market_id),
            lead_event=lead_events.get(state.market_id),
        )
        for state in states
    }


def _build_window_period(state: MarketState, end: datetime) -> Period:
    return Period(state.market_id, end - WINDOW_DURATION, end, OPPOSING_DIRECTIONS.get(state.lean))
