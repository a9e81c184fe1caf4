"""Stores each period's brief exactly once. Past periods are rebuilt from stored history."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.features.analysis.briefs.periods import Period, find_latest_boundary, list_ended_periods
from app.features.analysis.briefs.text import compose_section_title
from app.features.analysis.events import load_reactions, rank_new_events
from app.features.analysis.models import Brief, BriefEvent, Note, NoteKind
from app.features.analysis.shifts.queries import explain_shifts, load_shifts
from app.features.analysis.shifts.reasons import describe_reason
from app.features.analysis.shifts.shift import ExplainedShift
from app.markets.catalog import get_catalog

BRIEF_RETENTION = timedelta(days=30)


def list_due_periods(session: Session, now: datetime) -> list[Period]:
    """Return every period since the latest brief; on a new server, the latest period only."""
    latest_end = session.exec(select(func.max(Brief.ends_at)).where(Brief.ends_at <= now)).one()
    since = latest_end or find_latest_boundary(now) - timedelta.resolution
    return list_ended_periods(max(since, now - BRIEF_RETENTION), now)


def post_brief(session: Session, period: Period, now: datetime) -> None:
    """Store the brief of `period` unless it exists, and delete those past BRIEF_RETENTION."""
    brief = Brief(starts_at=period.starts_at, ends_at=period.ends_at)
    connection = session.connection()
    # A second worker waits here on the unique index until the first commits, then inserts nothing.
    inserted_id = connection.scalar(
        insert(Brief).values(brief.model_dump()).on_conflict_do_nothing().returning(col(Brief.id))
    )
    if inserted_id is None:
        return
    shifts = [
        shift
        for shift in explain_shifts(session, load_shifts(session, get_catalog(), *period), *period)
        if shift.has_changed or shift.has_new_information
    ]
    session.add_all(_build_section(brief, shift) for shift in shifts)
    session.add_all(_build_events(session, brief, shifts))
    connection.execute(delete(Brief).where(col(Brief.ends_at) <= now - BRIEF_RETENTION))


def _build_section(brief: Brief, shift: ExplainedShift) -> Note:
    return Note(
        market_id=shift.market_id,
        kind=NoteKind.BRIEF,
        brief_id=brief.id,
        body=describe_reason(shift),
        preview=compose_section_title(shift),
        posted_at=brief.ends_at,
        lean=shift.after.lean,
        net_weight=shift.after.net_weight,
        strength=shift.after.strength,
        previous_lean=shift.before.lean,
        previous_net_weight=shift.before.net_weight,
        strength_change=shift.strength_change,
        cause=shift.cause,
        headline_id=shift.lead_headline_id,
    )


def _build_events(
    session: Session, brief: Brief, shifts: Sequence[ExplainedShift]
) -> list[BriefEvent]:
    events = rank_new_events(session, shifts, brief.starts_at, brief.ends_at)
    reactions = load_reactions(session, events, brief.ends_at)
    return [
        BriefEvent(
            brief_id=brief.id,
            market_id=market_id,
            event_id=event.id,
            position=position,
            direction=event.direction,
            change_pct=reactions[position].change_pct,
        )
        for position, (market_id, event) in enumerate(events)
    ]
