"""A period covers today and a number of whole New York days before it, by posting time."""

from datetime import date, datetime, time, timedelta
from enum import StrEnum

from app.markets.pause import NEW_YORK


class Period(StrEnum):
    WEEK = "7d"
    MONTH = "30d"
    QUARTER = "90d"
    ALL = "all"


PERIOD_DAY_COUNTS = {Period.WEEK: 7, Period.MONTH: 30, Period.QUARTER: 90}


def get_record_day(moment: datetime) -> date:
    return moment.astimezone(NEW_YORK).date()


def find_first_day(period: Period, now: datetime) -> date | None:
    """Return None for a period without a start."""
    if period == Period.ALL:
        return None
    return get_record_day(now) - timedelta(days=PERIOD_DAY_COUNTS[period])


def find_start_time(period: Period, now: datetime) -> datetime | None:
    first_day = find_first_day(period, now)
    return datetime.combine(first_day, time.min, NEW_YORK) if first_day else None
