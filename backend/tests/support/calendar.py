"""Calendar entries for tests."""

from app.domain.calendar.listings import Listing
from app.domain.calendar.storage import replace_entries


def store_calendar_entry(session, now, **fields):
    """Replace the calendar with one high-impact entry."""
    replace_entries(session, None, [Listing(impact="high", **fields)], now)
    session.commit()
