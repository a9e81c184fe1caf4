"""The chart's day, from 17:00 ET to 17:00 ET, and its session bands."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from app.features.analysis.focus.schemas import SessionBand, TradingSession
from app.features.analysis.shifts.shift import SHIFT_DURATION
from app.markets.pause import FX_ROLLOVER_TIME, NEW_YORK


class SessionHours(NamedTuple):
    zone: ZoneInfo
    opening_time: time
    closing_time: time


# Each session is in its own zone, because the US and the UK change clocks on different dates.
SESSION_HOURS = {
    TradingSession.ASIA: SessionHours(ZoneInfo("Asia/Tokyo"), time(9), time(18)),
    TradingSession.LONDON: SessionHours(ZoneInfo("Europe/London"), time(8), time(17)),
    TradingSession.NEW_YORK: SessionHours(NEW_YORK, time(8), time(17)),
}


class TradingDay(NamedTuple):
    starts_at: datetime
    ends_at: datetime
    bands: list[SessionBand]


def find_trading_day(instant: datetime) -> TradingDay:
    """Return the day that contains `instant`. It has 23 or 25 hours when US clocks change."""
    local_time = instant.astimezone(NEW_YORK)
    closing_date = local_time.date()
    if local_time.time() >= FX_ROLLOVER_TIME:
        closing_date += timedelta(days=1)
    return TradingDay(
        starts_at=_combine_in_utc(closing_date - timedelta(days=1), FX_ROLLOVER_TIME, NEW_YORK),
        ends_at=_combine_in_utc(closing_date, FX_ROLLOVER_TIME, NEW_YORK),
        bands=[
            SessionBand(
                session=session,
                starts_at=_combine_in_utc(closing_date, hours.opening_time, hours.zone),
                ends_at=_combine_in_utc(closing_date, hours.closing_time, hours.zone),
            )
            for session, hours in SESSION_HOURS.items()
        ],
    )


def find_chart_day(shift_start: datetime, last_change: datetime) -> TradingDay:
    """Return the day of `shift_start`, extended if the shift continues past its 17:00 ET end."""
    day = find_trading_day(shift_start)
    if last_change < day.ends_at:
        return day
    ends_at = day.ends_at + SHIFT_DURATION
    next_bands = [
        band.model_copy(update={"ends_at": ends_at})
        for band in find_trading_day(day.ends_at).bands
        if band.starts_at < ends_at
    ]
    return TradingDay(day.starts_at, ends_at, day.bands + next_bands)


def _combine_in_utc(day: date, local_time: time, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, local_time, zone).astimezone(UTC)
