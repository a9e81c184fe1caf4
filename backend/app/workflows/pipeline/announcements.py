"""Builds the socket events that follow a commit.

Each `claim_` function locks its markets and marks their changes as announced. The caller commits
only after publishing, so a market's rows arrive in order and a failed publish is claimed again.
"""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime

from sqlmodel import Session, col, select

from app.core.clock import Clock
from app.delivery.realtime.schemas import PauseEvent, PriceEvent, ReadEvent, StateEvent
from app.delivery.realtime.topics import BROADCAST_TOPIC, get_market_topic
from app.domain.accounts.plans import Plan
from app.domain.market_state.models import MarketState
from app.domain.market_state.service import lock_states
from app.domain.reads.models import Read
from app.domain.reads.snapshot import MarketSnapshot, build_snapshots, load_snapshots
from app.domain.reads.visibility import get_visibility_cutoff, present_market_row, present_read
from app.markets.catalog import list_desk_symbols
from app.markets.pause import find_pause
from app.markets.types import Desk
from app.services.publisher import Message, build_message
from app.workflows.pipeline.evaluation import EvaluationResult

PAUSED_FLAG = "paused"


def build_row_messages(
    event_type: type[StateEvent | PriceEvent],
    snapshots: Iterable[MarketSnapshot],
    plans: Collection[Plan] = tuple(Plan),
) -> list[Message]:
    return [
        build_message(
            get_market_topic(snapshot.market.symbol, plan),
            event_type(row=present_market_row(snapshot, plan)),
        )
        for snapshot in snapshots
        for plan in plans
    ]


def build_read_messages(
    reads: Sequence[Read],
    snapshots: dict[str, MarketSnapshot],
    plans: Collection[Plan] = tuple(Plan),
) -> list[Message]:
    return [
        build_message(
            get_market_topic(read.market_id, plan),
            ReadEvent(read=present_read(read, snapshots[read.market_id], plan)),
        )
        for read in reads
        for plan in plans
    ]


def claim_evaluation_messages(
    session: Session, result: EvaluationResult, clock: Clock
) -> list[Message]:
    snapshots = _claim_states(session, result.changed_market_ids, clock)
    return [
        *build_row_messages(StateEvent, snapshots.values()),
        *build_read_messages(result.reads, snapshots),
    ]


def claim_price_messages(
    session: Session, market_ids: Collection[str], clock: Clock
) -> list[Message]:
    states = lock_states(session, market_ids)
    return build_row_messages(PriceEvent, build_snapshots(session, states, clock.now()).values())


def claim_lost_messages(session: Session, desk: Desk, clock: Clock) -> list[Message]:
    """Build the events of evaluations that committed and did not publish."""
    market_ids = session.exec(
        select(MarketState.market_id)
        .where(
            col(MarketState.market_id).in_(list_desk_symbols(desk)),
            col(MarketState.is_announcement_pending),
        )
        # A locked market is being evaluated or announced by a task that is still running.
        .with_for_update(skip_locked=True)
    ).all()
    snapshots = _claim_states(session, market_ids, clock)
    reads = [
        read
        for snapshot in snapshots.values()
        for read in (snapshot.latest_story, *snapshot.strong_reads[:1])
        if read and read.posted_at == snapshot.state.updated_at
    ]
    return [
        *build_row_messages(StateEvent, snapshots.values()),
        *build_read_messages(reads, snapshots),
    ]


def _claim_states(
    session: Session, market_ids: Collection[str], clock: Clock
) -> dict[str, MarketSnapshot]:
    if not market_ids:
        return {}
    states = lock_states(session, market_ids)
    snapshots = build_snapshots(session, states, clock.now())
    for state in states:
        state.is_announcement_pending = False
    return snapshots


def claim_unlock_messages(session: Session, desk: Desk, clock: Clock) -> list[Message]:
    """Mark the desk's newly unlocked reads as announced, and build the free plan's events."""
    due_reads = select(Read).where(
        Read.desk == desk,
        col(Read.is_unlock_pending),
        Read.posted_at <= get_visibility_cutoff(Plan.FREE, clock.now()),
    )
    market_ids = {read.market_id for read in session.exec(due_reads)}
    if not market_ids:
        return []
    lock_states(session, market_ids)
    reads = session.exec(
        due_reads.order_by(col(Read.posted_at), col(Read.id)).execution_options(
            populate_existing=True
        )
    ).all()
    for read in reads:
        read.is_unlock_pending = False
    snapshots = load_snapshots(session, {read.market_id for read in reads}, clock.now())
    return [
        *build_read_messages(reads, snapshots, [Plan.FREE]),
        *build_row_messages(StateEvent, snapshots.values(), [Plan.FREE]),
    ]


def claim_status_messages(session: Session, desk: Desk, clock: Clock) -> list[Message]:
    """Record the flags that changed with time alone, and build the events that announce them."""
    market_ids = list(_find_status_changes(session, list_desk_symbols(desk), clock.now()))
    if not market_ids:
        return []
    # Loaded again under the lock, because another task may have changed or announced them.
    lock_states(session, market_ids)
    session.expire_all()
    now = clock.now()
    snapshots = _find_status_changes(session, market_ids, now)
    pause = find_pause(desk, now)
    has_pause_changed = False
    for snapshot in snapshots.values():
        was_paused = PAUSED_FLAG in (snapshot.state.announced_status or "")
        has_pause_changed |= was_paused != (pause is not None)
        snapshot.state.announced_status = _describe_status(snapshot)

    messages = build_row_messages(StateEvent, snapshots.values())
    if has_pause_changed:
        event = PauseEvent(
            desk=desk, is_paused=pause is not None, resumes_at=pause.ends_at if pause else None
        )
        messages.append(build_message(BROADCAST_TOPIC, event))
    return messages


def _find_status_changes(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, MarketSnapshot]:
    return {
        market_id: snapshot
        for market_id, snapshot in load_snapshots(session, market_ids, now).items()
        if _describe_status(snapshot) != snapshot.state.announced_status
    }


def _describe_status(snapshot: MarketSnapshot) -> str:
    row = present_market_row(snapshot, Plan.FREE)
    flags = {
        PAUSED_FLAG: row.is_paused,
        "closed": row.is_market_closed,
        "delayed": row.is_news_delayed,
        "stale": row.is_price_stale,
        "moving": row.change_pct is not None,
    }
    return ",".join(name for name, is_set in flags.items() if is_set)
