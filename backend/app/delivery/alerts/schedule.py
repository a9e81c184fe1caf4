"""Checks the time of an announcement's report against the calendar."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from app.domain.calendar.models import CalendarEntry
from app.domain.events.models import EventKind
from app.domain.events.profiles import find_event_kind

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


def is_off_schedule(session: Session, subject: str, reported_at: datetime) -> bool:
    """Whether the calendar lists `subject` near `reported_at`, but not just before it.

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
    return bool(release_times) and not any(
        -MAX_CLOCK_SKEW <= reported_at - time <= MAX_REPORT_DELAY for time in release_times
    )
