"""Brief periods end at 00:00, 04:00, ... 20:00 on New York's wall clock."""

from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple

from app.markets.pause import NEW_YORK

PERIOD_HOURS = 4


class Period(NamedTuple):
    """The interval (starts_at, ends_at]. The one in which US clocks change has 3 or 5 hours."""

    starts_at: datetime
    ends_at: datetime


def find_latest_boundary(instant: datetime) -> datetime:
    """Return the latest period end at or before `instant`."""
    local_time = instant.astimezone(NEW_YORK)
    hour = local_time.hour - local_time.hour % PERIOD_HOURS
    return datetime.combine(local_time.date(), time(hour), NEW_YORK).astimezone(UTC)


def find_next_boundary(instant: datetime) -> datetime:
    """Return the earliest period end after `instant`."""
    # Adding to a zoned datetime moves its wall clock.
    boundary = find_latest_boundary(instant).astimezone(NEW_YORK) + timedelta(hours=PERIOD_HOURS)
    return boundary.astimezone(UTC)


def list_ended_periods(since: datetime, now: datetime) -> list[Period]:
    """Return the periods that end after `since` and at or before `now`, oldest first."""
    periods = []
    start = find_latest_boundary(since)
    while (end := find_next_boundary(start)) <= now:
        periods.append(Period(start, end))
        start = end
    return periods
