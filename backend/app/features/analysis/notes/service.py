"""Composes a market's desk note for each request, from the window that its screen shows."""

from datetime import datetime, timedelta

from sqlalchemy import func, tuple_
from sqlmodel import Session, col, select

from app.domain.accounts.plans import Plan
from app.domain.events.prominence import LEAD_HALF_LIFE, Period, rank_events
from app.domain.events.schemas import MarketEvent
from app.domain.headlines.models import HeadlineScore
from app.domain.market_state.models import MarketState, StateChange
from app.domain.market_state.shares import WindowShares
from app.domain.market_state.weights import OPPOSING_DIRECTIONS, Lean
from app.domain.market_state.window import WINDOW_DURATION, WeighedHeadline, get_desk_time
from app.domain.reads.snapshot import MarketSnapshot
from app.features.analysis.events import (
    CANDIDATE_COUNT,
    is_notable,
    list_upcoming_releases,
    load_market_digests,
)
from app.features.analysis.notes.schemas import DeskNote
from app.features.analysis.notes.text import (
    LeanTurn,
    NoteFacts,
    compose_lead,
    compose_paragraphs,
)
from app.features.analysis.schemas import EventDigest, MarketReaction
from app.features.analysis.shifts.queries import load_states_at
from app.features.analysis.shifts.shift import SHIFT_DURATION
from app.scoring.drivers import COMMENTARY_DRIVERS
from app.scoring.types import Direction

MAX_EVENT_COUNT = 3
MAX_RELEASE_COUNT = 2
# A lean that has held for longer is not dated in the note.
TURN_LOOKBACK = timedelta(days=7)


def build_desk_note(
    session: Session,
    snapshot: MarketSnapshot,
    window: list[WeighedHeadline],
    shares: WindowShares,
    plan: Plan,
) -> DeskNote | None:
    """Return None before the first headline, and for an empty `window` without a working source."""
    market, now, balance = snapshot.market, snapshot.now, shares.balance
    symbol = market.symbol
    is_news_unknown = snapshot.is_news_delayed or snapshot.is_news_unavailable
    if not window and (is_news_unknown or not session.get_one(MarketState, symbol).updated_at):
        return None
    time = get_desk_time(market, now)
    events = _load_events(session, symbol, window, balance.lean, time)
    if plan == Plan.FREE:
        lead = compose_lead(symbol, balance, events, now)
        return DeskNote(posted_at=time, paragraphs=[lead], is_excerpt=True)
    facts = NoteFacts(
        market=market,
        now=now,
        window=window,
        balance=balance,
        side_percents=shares.side_percents,
        events=events,
        releases=list_upcoming_releases(session, [symbol], now)[:MAX_RELEASE_COUNT],
        earlier_state=load_states_at(session, [symbol], time - SHIFT_DURATION)[symbol],
        turn=_find_turn(session, symbol, balance.lean, time),
        corrected_count=_count_corrections(session, symbol, time),
    )
    return DeskNote(posted_at=time, paragraphs=compose_paragraphs(facts), is_excerpt=False)


def _load_events(
    session: Session, symbol: str, window: list[WeighedHeadline], lean: Lean, time: datetime
) -> list[EventDigest]:
    """Return the Board's lead event, then the other major ones and the first that opposes it."""
    period = Period(symbol, time - WINDOW_DURATION, time, OPPOSING_DIRECTIONS.get(lean))
    weighed_ids = {headline.event_id for headline in window}
    candidates = [
        event
        for _, event in rank_events(session, [period], 2 * CANDIDATE_COUNT, LEAD_HALF_LIFE)
        if is_notable(event) and event.id in weighed_ids
    ]
    chosen = [(symbol, event) for event in _choose_events(candidates)]
    return load_market_digests(session, chosen, time)[symbol] or _list_heaviest_report(
        symbol, window, period.opposing_direction
    )


def _list_heaviest_report(
    symbol: str, window: list[WeighedHeadline], opposing_direction: Direction | None
) -> list[EventDigest]:
    """Return the heaviest report on the lean's side, for a window whose events began before it."""
    excluded_directions = (Direction.NEUTRAL, opposing_direction)
    report = next((entry for entry in window if entry.direction not in excluded_directions), None)
    if report is None:
        return []
    return [
        EventDigest(
            id=report.event_id,
            headline_id=report.headline_id,
            title=report.title,
            first_published_at=report.published_at,
            is_major=False,
            is_withdrawn=False,
            is_commentary=report.driver in COMMENTARY_DRIVERS,
            publishers=[report.source],
            markets=[MarketReaction(symbol=symbol, direction=report.direction, change_pct=None)],
        )
    ]


def _choose_events(candidates: list[MarketEvent]) -> list[MarketEvent]:
    if not candidates:
        return []
    lead, *others = candidates
    opposing = next((event for event in others if event.direction != lead.direction), None)
    return [lead, *(event for event in others if event.is_major or event is opposing)][
        :MAX_EVENT_COUNT
    ]


def _count_corrections(session: Session, symbol: str, time: datetime) -> int:
    """Count the headlines that a correction took off the scale within SHIFT_DURATION."""
    return session.exec(
        select(func.count()).where(
            HeadlineScore.market_id == symbol,
            HeadlineScore.published_at > time - WINDOW_DURATION,
            col(HeadlineScore.corrected_at).between(time - SHIFT_DURATION, time),
        )
    ).one()


def _find_turn(session: Session, symbol: str, lean: Lean, time: datetime) -> LeanTurn | None:
    """Return when the market took `lean`, if it had another within TURN_LOOKBACK."""
    changes = select(StateChange).where(StateChange.market_id == symbol)
    changed_at, change_id = col(StateChange.changed_at), col(StateChange.id)
    previous = session.exec(
        changes.where(StateChange.lean != lean, changed_at.between(time - TURN_LOOKBACK, time))
        .order_by(changed_at.desc(), change_id.desc())
        .limit(1)
    ).first()
    if previous is None:
        return None
    turn = session.exec(
        changes.where(tuple_(changed_at, change_id) > (previous.changed_at, previous.id))
        .order_by(changed_at, change_id)
        .limit(1)
    ).first()
    return LeanTurn(turn.changed_at, previous.lean) if turn else None
