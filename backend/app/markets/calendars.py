"""Trading hours and holidays of each exchange, in the exchange's own time zone."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from zoneinfo import ZoneInfo

import holidays

from app.markets.pause import FX_ROLLOVER_TIME, NEW_YORK
from app.markets.types import Exchange

TRADING_WEEKDAYS = range(5)


@dataclass(frozen=True)
class TradingSession:
    """A UTC interval; `opens_at` is inclusive and `closes_at` is exclusive."""

    opens_at: datetime
    closes_at: datetime


@dataclass(frozen=True)
class TradingCalendar:
    zone: ZoneInfo
    # (open, close) pairs. An open at or after its close lies on the previous calendar day.
    hours: tuple[tuple[time, time], ...]
    # A market code of the `holidays` package, or None to close on 1 January and 25 December only.
    holiday_code: str | None
    half_day_close: time | None = None


# Exchange.CRYPTO never closes and has no calendar.
CALENDARS = {
    Exchange.FX: TradingCalendar(NEW_YORK, ((FX_ROLLOVER_TIME, FX_ROLLOVER_TIME),), None),
    Exchange.COMMODITIES: TradingCalendar(NEW_YORK, ((time(18), time(17)),), "XCME", time(13)),
    Exchange.ICE_US: TradingCalendar(NEW_YORK, ((time(20), time(17)),), "XCME", time(13)),
    Exchange.NYSE: TradingCalendar(NEW_YORK, ((time(9, 30), time(16)),), "XNYS", time(13)),
    Exchange.XETRA: TradingCalendar(ZoneInfo("Europe/Berlin"), ((time(9), time(17, 30)),), "XETR"),
    Exchange.LSE: TradingCalendar(
        ZoneInfo("Europe/London"), ((time(8), time(16, 30)),), "XLON", time(12, 30)
    ),
    Exchange.EURONEXT: TradingCalendar(
        ZoneInfo("Europe/Paris"), ((time(9), time(17, 30)),), "XPAR", time(14, 5)
    ),
    Exchange.JPX: TradingCalendar(
        ZoneInfo("Asia/Tokyo"), ((time(9), time(11, 30)), (time(12, 30), time(15, 30))), "XJPX"
    ),
    Exchange.HKEX: TradingCalendar(
        ZoneInfo("Asia/Hong_Kong"),
        ((time(9, 30), time(12)), (time(13), time(16))),
        "XHKG",
        time(12),
    ),
    Exchange.ASX: TradingCalendar(
        ZoneInfo("Australia/Sydney"), ((time(10), time(16)),), "XASX", time(14, 10)
    ),
}


@cache
def _load_holidays(holiday_code: str | None, year: int, category: str) -> frozenset[date]:
    if holiday_code is None:
        return frozenset({date(year, 1, 1), date(year, 12, 25)})
    return frozenset(holidays.financial_holidays(holiday_code, years=year, categories=category))


def list_day_sessions(calendar: TradingCalendar, day: date) -> list[TradingSession]:
    """Return the sessions of the trading day that closes on the local date `day`."""
    closed_days = _load_holidays(calendar.holiday_code, day.year, holidays.PUBLIC)
    if day.weekday() not in TRADING_WEEKDAYS or day in closed_days:
        return []
    latest_close = _find_half_day_close(calendar, day) or time.max
    sessions = []
    for open_time, close_time in calendar.hours:
        open_day = day if open_time < close_time else day - timedelta(days=1)
        opens_at = datetime.combine(open_day, open_time, calendar.zone)
        closes_at = datetime.combine(day, min(close_time, latest_close), calendar.zone)
        if opens_at < closes_at:
            sessions.append(TradingSession(opens_at.astimezone(UTC), closes_at.astimezone(UTC)))
    return sessions


def _find_half_day_close(calendar: TradingCalendar, day: date) -> time | None:
    if calendar.half_day_close is None:
        return None
    half_days = _load_holidays(calendar.holiday_code, day.year, holidays.HALF_DAY)
    return calendar.half_day_close if day in half_days else None
