"""Checks the time of an announcement's report against the calendar, or its usual time."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, text
from sqlmodel import Session, col, select

from app.domain.calendar.models import CalendarEntry
from app.domain.events.models import EventKind
from app.domain.events.profiles import Facet, Style, find_event_kind
from app.domain.events.usual_times import find_usual_time

# Allows for a publisher's clock error.
MAX_CLOCK_SKEW = timedelta(minutes=2)
# A report belongs to a release that was scheduled at most this long before it.
MAX_REPORT_DELAY = timedelta(hours=12)
# A release does not recur this soon before or after a listed one.
MAX_LOOKAHEAD = timedelta(hours=24)
MAX_RELEASE_LOOKBACK = timedelta(days=5)
MAX_DECISION_LOOKBACK = timedelta(days=28)

_RELEASE_TIMES_QUERY = select(CalendarEntry.scheduled_at).where(
    col(CalendarEntry.scheduled_at).between(bindparam("start"), bindparam("end")),
    col(CalendarEntry.subject) == bindparam("subject"),
)
_PREVIEW_QUERY = text("""
    SELECT EXISTS (
        SELECT FROM headline
        WHERE published_at BETWEEN :start AND :end AND event_terms @> CAST(:terms AS varchar[])
    )
""")


def is_off_schedule(session: Session, subject: str, reported_at: datetime) -> bool:
    """Whether `subject` is expected near `reported_at`, but not just before it.

    Such a report is misdated, a misread preview or a recap.
    """
    is_decision = find_event_kind(subject) == EventKind.RATE_DECISION
    lookback = MAX_DECISION_LOOKBACK if is_decision else MAX_RELEASE_LOOKBACK
    parameters = {
        "subject": subject,
        "start": reported_at - lookback,
        "end": reported_at + MAX_LOOKAHEAD,
    }
    release_times = session.connection().scalars(_RELEASE_TIMES_QUERY, parameters).all()
    if not release_times:
        return _is_before_previewed_release(session, subject, reported_at)
    return not any(
        -MAX_CLOCK_SKEW <= reported_at - time <= MAX_REPORT_DELAY for time in release_times
    )


def _is_before_previewed_release(session: Session, subject: str, reported_at: datetime) -> bool:
    """Whether a recent headline previews `subject`, and today's usual time is still to come."""
    usual_time = find_usual_time(subject, reported_at)
    if usual_time is None or usual_time - reported_at <= MAX_CLOCK_SKEW:
        return False
    parameters = {
        "terms": _list_preview_terms(subject),
        "start": reported_at - MAX_LOOKAHEAD,
        "end": reported_at,
    }
    return bool(session.connection().scalar(_PREVIEW_QUERY, parameters))


def _list_preview_terms(subject: str) -> list[str]:
    """A decision's preview often names only the bank: "ECB set to hold"."""
    if find_event_kind(subject) == EventKind.RATE_DECISION:
        return [f"{Facet.BANK}{subject.partition(':')[0]}", f"{Facet.STYLE}{Style.PREVIEW}"]
    return [f"{Facet.PREVIEWED}{subject}"]
