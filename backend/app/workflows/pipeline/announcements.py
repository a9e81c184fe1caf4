"""Adds markets' socket events to the outbox. The caller holds the markets' locks and commits.

The locks make a market's events enter the outbox in the order of its changes.
"""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime

from sqlalchemy import any_, func, insert
from sqlmodel import Session, col, delete, select, tuple_

from app.delivery.realtime.schemas import PriceEvent, ReadEvent, StateEvent
from app.delivery.realtime.topics import get_market_topic
from app.domain.accounts.plans import Plan
from app.domain.market_state.service import lock_states
from app.domain.outbox.models import OutboxMessage
from app.domain.outbox.service import add_messages
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import NEWEST_FIRST
from app.domain.reads.snapshot import MarketSnapshot, build_snapshots, load_snapshots
from app.domain.reads.visibility import (
    get_visibility_cutoff,
    is_read_visible,
    present_market_row,
    present_read,
)
from app.markets.types import Desk
from app.services.publisher import Message, build_message
from app.workflows.pipeline.evaluation import EvaluationResult

# An array makes this a key lookup, where a join could scan every read.
_IS_AWAITING_UNLOCK = col(Read.id) == any_(
    func.array(
        select(OutboxMessage.locked_read_id)
        .where(col(OutboxMessage.locked_read_id).is_not(None))
        .scalar_subquery()
    )
)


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


def _build_read_messages(
    session: Session,
    reads: Sequence[Read],
    snapshots: dict[str, MarketSnapshot],
    plans: Collection[Plan] = tuple(Plan),
) -> list[Message]:
    """A plan that may see a strong read first receives the read that it supersedes."""
    messages = []
    for read in reads:
        snapshot = snapshots[read.market_id]
        superseded_reads = _load_superseded_reads(session, read)
        for plan in plans:
            is_visible = is_read_visible(read, plan, snapshot.now)
            messages += [
                build_message(
                    get_market_topic(read.market_id, plan),
                    ReadEvent(read=present_read(sent_read, snapshot, plan)),
                )
                for sent_read in ([*superseded_reads, read] if is_visible else [read])
            ]
    return messages


def _load_superseded_reads(session: Session, read: Read) -> Sequence[Read]:
    if read.kind != ReadKind.STRONG:
        return []
    return session.exec(
        select(Read)
        .where(
            Read.market_id == read.market_id,
            Read.kind == ReadKind.STRONG,
            tuple_(col(Read.posted_at), col(Read.id)) < (read.posted_at, read.id),
        )
        .order_by(*NEWEST_FIRST)
        .limit(1)
    ).all()


def add_evaluation_events(session: Session, result: EvaluationResult, now: datetime) -> None:
    snapshots = build_snapshots(session, result.changed_states, now)
    add_messages(
        session,
        [
            *build_row_messages(StateEvent, snapshots.values()),
            *_build_read_messages(session, [*result.corrected_stories, *result.reads], snapshots),
        ],
    )
    unlock_rows = [
        {"topic": get_market_topic(read.market_id, Plan.FREE), "locked_read_id": read.id}
        for read in result.reads
        if not is_read_visible(read, Plan.FREE, now)
    ]
    if unlock_rows:
        session.connection().execute(insert(OutboxMessage), unlock_rows)


def add_price_events(session: Session, market_ids: Collection[str], now: datetime) -> None:
    snapshots = load_snapshots(session, market_ids, now)
    add_messages(session, build_row_messages(PriceEvent, snapshots.values()))


def add_unlock_events(session: Session, desk: Desk, now: datetime) -> None:
    """Lock the markets of the desk's newly unlocked reads, and add the free plan's events."""
    unlocked_reads = (
        select(Read)
        .where(
            _IS_AWAITING_UNLOCK,
            Read.desk == desk,
            Read.posted_at <= get_visibility_cutoff(Plan.FREE, now),
        )
        .order_by(col(Read.posted_at), col(Read.id))
    )
    market_ids = {read.market_id for read in session.exec(unlocked_reads)}
    if not market_ids:
        return
    snapshots = build_snapshots(session, lock_states(session, market_ids), now)
    # Loaded again under the lock, because another task may have superseded or announced them.
    reads = session.exec(
        unlocked_reads.where(col(Read.market_id).in_(market_ids)).execution_options(
            populate_existing=True
        )
    ).all()
    read_ids = [read.id for read in reads]
    session.exec(delete(OutboxMessage).where(col(OutboxMessage.locked_read_id).in_(read_ids)))
    add_messages(
        session,
        [
            *_build_read_messages(session, reads, snapshots, [Plan.FREE]),
            *build_row_messages(StateEvent, snapshots.values(), [Plan.FREE]),
        ],
    )
