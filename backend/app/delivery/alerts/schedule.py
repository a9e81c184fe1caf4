"""Checks the time of an announcement's report against the calendar."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from app.domain.calendar.models import CalendarEntry

# Allows for a publisher's clock error.
MAX_CLOCK_SKEW = timedelta(minutes=2)
# A report belongs to a release that was scheduled at most this long before it.
MAX_REPORT_DELAY = timedelta(hours=12)
# A release does not recur this soon before or after a listed one.
MAX_LOOKAHEAD = timedelta(hours=24)
MAX_LOOKBACK = timedelta(days=5)


def is_off_schedule(session: Session, subject: str, reported_at: datetime) -> bool:
    """Whether the calendar lists `subject` near `reported_at`, but not just before it.

    Such a report is misdated, a misread preview or a recap.
    """
    scheduled_at = col(CalendarEntry.scheduled_at)
    release_times = session.exec(
        select(scheduled_at).where(
            scheduled_at.between(reported_at - MAX_LOOKBACK, reported_at + MAX_LOOKAHEAD),
            CalendarEntry.subject == subject,
        )
    ).all()
    return bool(release_times) and not any(
        -MAX_CLOCK_SKEW <= reported_at - time <= MAX_REPORT_DELAY for time in release_times
    )
