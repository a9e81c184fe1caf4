"""Keeps one desk note per market, and rewrites it when the state changes materially."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import and_, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.domain.market_state.models import MarketState, StateChange
from app.domain.market_state.window import load_windows
from app.features.analysis.models import IS_DESK_NOTE, Note, NoteKind
from app.features.analysis.notes.text import LeanTurn, NoteFacts, compose_body, compose_preview
from app.features.analysis.price_moves import load_price_moves
from app.features.analysis.shifts.queries import explain_shifts, load_shifts
from app.features.analysis.shifts.shift import SHIFT_DURATION

MATERIAL_POINT_CHANGE = 10
# A smaller change rewrites a note of at least this age.
MAX_NOTE_LAG = timedelta(hours=1)
# A lean that has held for longer is not dated in the note.
TURN_LOOKBACK = timedelta(days=7)

_STORE_STATEMENT = insert(Note).on_conflict_do_update(
    index_elements=["market_id"], index_where=IS_DESK_NOTE, set_=insert(Note).excluded
)


def is_note_outdated(note: Note | None, state: MarketState) -> bool:
    if state.updated_at is None:
        return False
    return (
        note is None
        or note.lean != state.lean
        or abs(note.net_weight - state.net_weight) >= MATERIAL_POINT_CHANGE
        or abs(note.strength - state.strength) >= MATERIAL_POINT_CHANGE
        or state.updated_at - note.posted_at >= MAX_NOTE_LAG
    )


def find_desk_note(session: Session, market_id: str) -> Note | None:
    return session.exec(select(Note).where(Note.market_id == market_id, IS_DESK_NOTE)).first()


def refresh_notes(session: Session, market_ids: Collection[str]) -> None:
    """Rewrite the outdated notes and commit. It takes one query when none is outdated."""
    rows = session.exec(
        select(MarketState, Note)
        .outerjoin(Note, and_(col(Note.market_id) == MarketState.market_id, IS_DESK_NOTE))
        .where(col(MarketState.market_id).in_(market_ids))
    ).all()
    for state, note in rows:
        if state.updated_at and is_note_outdated(note, state):
            new_note = _build_note(session, state, state.updated_at)
            session.connection().execute(_STORE_STATEMENT, new_note.model_dump())
            session.commit()


def _build_note(session: Session, state: MarketState, time: datetime) -> Note:
    market_id = state.market_id
    start = time - SHIFT_DURATION
    (shift,) = explain_shifts(session, load_shifts(session, [market_id], start, time), start, time)
    facts = NoteFacts(
        time=time,
        window=load_windows(session, [market_id], time)[market_id],
        shift=shift,
        price_move=load_price_moves(session, [market_id], start, time).get(market_id),
        turn=_find_turn(session, state, time),
    )
    return Note(
        market_id=market_id,
        kind=NoteKind.ANALYSIS,
        body=compose_body(facts),
        preview=compose_preview(facts),
        posted_at=time,
        lean=state.lean,
        net_weight=state.net_weight,
        strength=state.strength,
        previous_net_weight=shift.before.net_weight,
        strength_change=shift.strength_change,
        headline_id=shift.lead_headline_id,
    )


def _find_turn(session: Session, state: MarketState, time: datetime) -> LeanTurn | None:
    """Return when the market took its current lean, if it had another within TURN_LOOKBACK."""
    changes = select(StateChange).where(StateChange.market_id == state.market_id)
    changed_at, change_id = col(StateChange.changed_at), col(StateChange.id)
    previous = session.exec(
        changes.where(
            StateChange.lean != state.lean, changed_at.between(time - TURN_LOOKBACK, time)
        )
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
