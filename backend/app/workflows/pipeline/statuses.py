"""Tracks the parts of a market's row that change with time alone."""

from collections.abc import Collection
from datetime import datetime

from sqlmodel import Session

from app.delivery.realtime.schemas import PauseEvent, StateEvent
from app.delivery.realtime.topics import BROADCAST_TOPIC
from app.domain.accounts.plans import Plan
from app.domain.market_state.service import lock_states
from app.domain.outbox.service import add_messages
from app.domain.reads.snapshot import MarketSnapshot, build_snapshots, load_snapshots
from app.domain.reads.visibility import present_market_row
from app.markets.catalog import list_desk_symbols
from app.markets.pause import find_pause
from app.markets.types import Desk
from app.services.publisher import build_message
from app.workflows.pipeline.announcements import build_row_messages

PAUSED_FLAG = "paused"


def list_outdated_market_ids(session: Session, desk: Desk, now: datetime) -> list[str]:
    """Return the desk's markets whose stored status differs from their status at `now`."""
    return [
        market_id
        for market_id, snapshot in load_snapshots(session, list_desk_symbols(desk), now).items()
        if _list_status_flags(snapshot) != snapshot.state.status_flags
    ]


def update_statuses(
    session: Session, desk: Desk, market_ids: Collection[str], now: datetime
) -> None:
    """Lock the markets, store their statuses, and add the events of those that changed."""
    states = lock_states(session, market_ids)
    snapshots = build_snapshots(session, states, now)
    pause = find_pause(desk, now)
    has_pause_changed = any(
        (PAUSED_FLAG in state.status_flags) != (pause is not None) for state in states
    )
    changed_snapshots = []
    for state in states:
        snapshot = snapshots[state.market_id]
        if (flags := _list_status_flags(snapshot)) != state.status_flags:
            state.status_flags = flags
            changed_snapshots.append(snapshot)

    messages = build_row_messages(StateEvent, changed_snapshots)
    if has_pause_changed:
        event = PauseEvent(
            desk=desk, is_paused=pause is not None, resumes_at=pause.ends_at if pause else None
        )
        messages.append(build_message(BROADCAST_TOPIC, event))
    add_messages(session, messages)


def _list_status_flags(snapshot: MarketSnapshot) -> list[str]:
    row = present_market_row(snapshot, Plan.FREE)
    flags = {
        PAUSED_FLAG: row.is_paused,
        "closed": row.is_market_closed,
        "delayed": row.is_news_delayed,
        "unavailable": row.is_news_unavailable,
        "stale": row.is_price_stale,
        "moving": row.change_pct is not None,
    }
    return [name for name, is_set in flags.items() if is_set]
