"""Stores each period's brief exactly once. Past periods are rebuilt from stored history."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.features.analysis.briefs.periods import Period, find_latest_boundary, list_ended_periods
from app.features.analysis.briefs.text import compose_section_body, compose_section_title
from app.features.analysis.models import Brief, Note, NoteKind
from app.features.analysis.price_moves import load_price_moves
from app.features.analysis.shifts.queries import explain_shifts, load_shifts
from app.markets.catalog import get_catalog

BRIEF_RETENTION = timedelta(days=30)


def post_due_briefs(session: Session, now: datetime) -> None:
    """Post every period since the latest brief; on a new server, the latest period only."""
    latest_end = session.exec(select(func.max(Brief.ends_at)).where(Brief.ends_at <= now)).one()
    post_briefs_since(session, latest_end or find_latest_boundary(now) - timedelta.resolution, now)


def post_briefs_since(session: Session, since: datetime, now: datetime) -> None:
    """Post the missing briefs that end after `since`, and delete those past BRIEF_RETENTION."""
    oldest_end = now - BRIEF_RETENTION
    for period in list_ended_periods(max(since, oldest_end), now):
        _post_brief(session, period)
        session.connection().execute(delete(Brief).where(col(Brief.ends_at) <= oldest_end))
        session.commit()


def _post_brief(session: Session, period: Period) -> None:
    brief = Brief(starts_at=period.starts_at, ends_at=period.ends_at)
    # A second worker waits here on the unique index until the first commits, then inserts nothing.
    inserted_id = session.connection().scalar(
        insert(Brief).values(brief.model_dump()).on_conflict_do_nothing().returning(col(Brief.id))
    )
    if inserted_id is None:
        return
    shifts = [
        shift
        for shift in explain_shifts(session, load_shifts(session, get_catalog(), *period), *period)
        if shift.arrivals or not shift.is_slight
    ]
    price_moves = load_price_moves(session, [shift.market_id for shift in shifts], *period)
    session.add_all(
        Note(
            market_id=shift.market_id,
            kind=NoteKind.BRIEF,
            brief_id=brief.id,
            body=compose_section_body(shift, price_moves.get(shift.market_id)),
            preview=compose_section_title(shift),
            posted_at=period.ends_at,
            lean=shift.after.lean,
            net_weight=shift.after.net_weight,
            strength=shift.after.strength,
            previous_net_weight=shift.before.net_weight,
            strength_change=shift.strength_change,
            headline_id=shift.lead_headline_id,
        )
        for shift in shifts
    )
