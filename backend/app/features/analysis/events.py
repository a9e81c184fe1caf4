"""What happened, how the price reacted, and what is due."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import Session

from app.domain.calendar.queries import list_key_releases
from app.domain.calendar.schemas import CalendarItem
from app.domain.events.prominence import LEAD_HALF_LIFE, Period, rank_events
from app.domain.events.queries import load_event_summaries
from app.domain.events.schemas import EventSummary, MarketEvent
from app.domain.market_state.window import get_desk_time
from app.features.analysis.schemas import EventDigest, MarketReaction
from app.features.analysis.shifts.shift import ExplainedShift
from app.features.price_moves import load_price_moves
from app.markets.catalog import get_catalog
from app.scoring.drivers import COMMENTARY_DRIVERS, MARKET_NEWS
from app.scoring.types import Direction

CANDIDATE_COUNT = 5
RELEASE_HORIZON = timedelta(hours=24)
# An event published this long before an interval may have been fetched only within it.
MAX_FETCH_DELAY = timedelta(minutes=15)

# A market id and one of its events.
MarketEvents = Sequence[tuple[str, MarketEvent]]


def list_upcoming_releases(
    session: Session, market_ids: Sequence[str], now: datetime
) -> list[CalendarItem]:
    return list_key_releases(session, market_ids, (now, now + RELEASE_HORIZON), now)


def is_notable(event: MarketEvent) -> bool:
    return event.is_major or event.direction != Direction.NEUTRAL


def rank_new_events(
    session: Session, shifts: Sequence[ExplainedShift], start: datetime, end: datetime
) -> MarketEvents:
    """Return the notable events that reached each shift's window, most prominent first."""
    arrived_ids = {shift.market_id: shift.arrived_event_ids for shift in shifts}
    periods = [
        Period(market_id, get_desk_time(get_catalog()[market_id], start) - MAX_FETCH_DELAY, end)
        for market_id, event_ids in arrived_ids.items()
        if event_ids
    ]
    return [
        (period.market_id, event)
        for period, event in rank_events(session, periods, CANDIDATE_COUNT, LEAD_HALF_LIFE)
        if is_notable(event) and event.id in arrived_ids[period.market_id]
    ]


def load_reactions(session: Session, events: MarketEvents, end: datetime) -> list[MarketReaction]:
    """Return each market's move from its event's first report to `end`, in the order given."""
    starts = [(market_id, event.first_published_at) for market_id, event in events]
    moves = load_price_moves(session, starts, end)
    return [
        MarketReaction(symbol=market_id, direction=event.direction, change_pct=change_pct)
        for (market_id, event), change_pct in zip(events, moves, strict=True)
    ]


def load_market_digests(
    session: Session, events: MarketEvents, now: datetime
) -> dict[str, list[EventDigest]]:
    """Present each event with the reaction of its own market, by market id and in order."""
    summaries = load_event_summaries(
        session, {event.id for _, event in events}, {market_id for market_id, _ in events}
    )
    digests: dict[str, list[EventDigest]] = defaultdict(list)
    for (_, event), reaction in zip(events, load_reactions(session, events, now), strict=True):
        digests[reaction.symbol].append(build_digest(summaries[event.id], [reaction]))
    return digests


def _drop_undirected_markets(
    summary: EventSummary, reactions: list[MarketReaction]
) -> list[MarketReaction]:
    """Drop the markets that reports name with no direction or driver, unless no other remains."""
    mentioned_symbols = {
        effect.symbol
        for effect in summary.markets
        if effect.direction == Direction.NEUTRAL and effect.driver == MARKET_NEWS
    }
    return [item for item in reactions if item.symbol not in mentioned_symbols] or reactions


def build_digest(summary: EventSummary, reactions: list[MarketReaction]) -> EventDigest:
    reactions = _drop_undirected_markets(summary, reactions)
    symbols = {reaction.symbol for reaction in reactions}
    drivers = {effect.driver for effect in summary.markets if effect.symbol in symbols}
    return EventDigest(
        id=summary.id,
        headline_id=summary.headline_id,
        title=summary.title,
        first_published_at=summary.first_published_at,
        is_major=summary.is_major,
        is_withdrawn=summary.is_withdrawn,
        is_commentary=not summary.is_major and drivers <= COMMENTARY_DRIVERS,
        publishers=summary.publishers,
        markets=reactions,
    )
