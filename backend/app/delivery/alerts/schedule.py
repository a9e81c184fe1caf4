"""Checks the time of an announcement's report against the calendar."""

from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from app.domain.calendar.models import CalendarEntry

# Allows for a publisher's clock error.
MAX_CLOCK_SKEW = timedelta(minutes=2)
# A report belongs to a release that was scheduled at most this long before it.
MAX_REPORT_DELAY = timedelta(hours=12)
MAX_LOOKAHEAD = timedelta(hours=24)


def is_before_release(session: Session, subject: str, reported_at: datetime) -> bool:
    """Whether `subject` is scheduled only after `reported_at`.

    Such a report is misdated or is a misread preview. An unlisted subject gives False.
    """
    scheduled_at = col(CalendarEntry.scheduled_at)
    release_time = session.exec(
        select(scheduled_at)
        .where(
            scheduled_at.between(reported_at - MAX_REPORT_DELAY, reported_at + MAX_LOOKAHEAD),
            CalendarEntry.subject == subject,
        )
        .order_by(scheduled_at)
        .limit(1)
    ).first()
    return release_time is not None and release_time > reported_at + MAX_CLOCK_SKEW
