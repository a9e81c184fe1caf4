"""Builds the socket events that follow a commit."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime

from sqlmodel import Session, col, select

from app.accounts.plans import Plan
from app.core.events import Message
from app.market_state.service import lock_states
from app.markets.catalog import list_desk_symbols
from app.markets.pause import find_pause
from app.markets.types import Desk
from app.reads.models import Read
from app.reads.snapshot import MarketSnapshot, load_snapshots
from app.reads.visibility import get_visibility_cutoff, present_market_row, present_read
from app.realtime.schemas import PauseEvent, PriceEvent, ReadEvent, StateEvent
from app.realtime.topics import BROADCAST_TOPIC, build_message, get_market_topic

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


def claim_unlock_messages(session: Session, desk: Desk, now: datetime) -> list[Message]:
    """Mark the desk's newly unlocked reads as announced, and build the free plan's events."""
    reads = session.exec(
        select(Read)
        .where(
            Read.desk == desk,
            col(Read.is_unlock_pending),
            Read.posted_at <= get_visibility_cutoff(Plan.FREE, now),
        )
        .order_by(col(Read.posted_at), col(Read.id))
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for read in reads:
        read.is_unlock_pending = False
    snapshots = load_snapshots(session, {read.market_id for read in reads}, now)
    return [
        *build_read_messages(reads, snapshots, [Plan.FREE]),
        *build_row_messages(StateEvent, snapshots.values(), [Plan.FREE]),
    ]


def claim_status_messages(session: Session, desk: Desk, now: datetime) -> list[Message]:
    """Record the flags that changed with time alone, and build the events that announce them."""
    snapshots = load_snapshots(session, list_desk_symbols(desk), now)
    statuses = {market_id: _describe_status(snapshot) for market_id, snapshot in snapshots.items()}
    changed_market_ids = [
        market_id
        for market_id, status in statuses.items()
        if status != snapshots[market_id].state.announced_status
    ]
    if not changed_market_ids:
        return []
    pause = find_pause(desk, now)
    has_pause_changed = False
    for state in lock_states(session, changed_market_ids):
        was_paused = PAUSED_FLAG in (state.announced_status or "")
        has_pause_changed |= was_paused != (pause is not None)
        state.announced_status = statuses[state.market_id]

    messages = build_row_messages(StateEvent, (snapshots[each] for each in changed_market_ids))
    if has_pause_changed:
        event = PauseEvent(
            desk=desk, is_paused=pause is not None, resumes_at=pause.ends_at if pause else None
        )
        messages.append(build_message(BROADCAST_TOPIC, event))
    return messages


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
