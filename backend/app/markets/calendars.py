"""Trading hours and holidays of each exchange, in the exchange's own time zone."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import cache, partial
from zoneinfo import ZoneInfo

import holidays

from app.markets.pause import FX_ROLLOVER_TIME, NEW_YORK
from app.markets.types import Exchange

TRADING_WEEKDAYS = range(5)
# The only holidays on which US futures do not trade at all.
FUTURES_CLOSURE_NAMES = ("New Year's Day", "Good Friday", "Christmas Day")
# Holidays for which CME announced a 13:00 close in place of 14:30.
CME_SHORT_HOLIDAYS = (date(2025, 7, 4), date(2026, 6, 19), date(2026, 7, 3))

# The days of one year that close early, at the given time, or do not open (None).
SpecialDays = dict[date, time | None]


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
    list_special_days: Callable[[int], SpecialDays]


def _load_holidays(code: str, year: int, category: str = holidays.PUBLIC) -> dict[date, str]:
    return dict(
        holidays.financial_holidays(code, years=year, categories=category, language="en_US")
    )


def _list_exchange_days(code: str, half_day_close: time | None, year: int) -> SpecialDays:
    """`code` names a market of the `holidays` package."""
    days: SpecialDays = dict.fromkeys(_load_holidays(code, year))
    if half_day_close:
        return dict.fromkeys(_load_holidays(code, year, holidays.HALF_DAY), half_day_close) | days
    return days


def _list_fx_days(year: int) -> SpecialDays:
    return dict.fromkeys([date(year, 1, 1), date(year, 12, 25)])


def _list_ice_days(year: int) -> SpecialDays:
    return {
        day: None if name.startswith(FUTURES_CLOSURE_NAMES) else time(13)
        for day, name in _load_holidays("XNYS", year).items()
    }


def _list_commodity_days(year: int) -> SpecialDays:
    """CME's metals and energy trade later on US holidays than its equity futures do."""
    days: SpecialDays = {
        day: {11: time(14, 45), 12: time(13, 45)}[day.month]
        for day in _load_holidays("XNYS", year, holidays.HALF_DAY)
        if day.month in (11, 12)
    }
    for day, close in _list_ice_days(year).items():
        days[day] = time(14, 30) if close and day not in CME_SHORT_HOLIDAYS else close
    return days


def _list_xetra_days(year: int) -> SpecialDays:
    last_trading_day = _find_weekday_before(date(year, 12, 31))
    return _list_exchange_days("XETR", None, year) | {last_trading_day: time(14)}


def _list_asx_days(year: int) -> SpecialDays:
    half_days = map(_find_weekday_before, [date(year, 12, 25), date(year + 1, 1, 1)])
    return dict.fromkeys(half_days, time(14, 10)) | _list_exchange_days("XASX", None, year)


def _find_weekday_before(day: date) -> date:
    earlier_days = (day - timedelta(days=offset) for offset in (1, 2, 3))
    return next(earlier for earlier in earlier_days if earlier.weekday() in TRADING_WEEKDAYS)


# Exchange.CRYPTO never closes and has no calendar.
CALENDARS = {
    Exchange.FX: TradingCalendar(NEW_YORK, ((FX_ROLLOVER_TIME, FX_ROLLOVER_TIME),), _list_fx_days),
    Exchange.COMMODITIES: TradingCalendar(NEW_YORK, ((time(18), time(17)),), _list_commodity_days),
    Exchange.ICE_US: TradingCalendar(NEW_YORK, ((time(20), time(17)),), _list_ice_days),
    Exchange.NYSE: TradingCalendar(
        NEW_YORK, ((time(9, 30), time(16)),), partial(_list_exchange_days, "XNYS", time(13))
    ),
    Exchange.XETRA: TradingCalendar(
        ZoneInfo("Europe/Berlin"), ((time(9), time(17, 30)),), _list_xetra_days
    ),
    Exchange.LSE: TradingCalendar(
        ZoneInfo("Europe/London"),
        ((time(8), time(16, 30)),),
        partial(_list_exchange_days, "XLON", time(12, 30)),
    ),
    Exchange.EURONEXT: TradingCalendar(
        ZoneInfo("Europe/Paris"),
        ((time(9), time(17, 30)),),
        partial(_list_exchange_days, "XPAR", time(14, 5)),
    ),
    Exchange.JPX: TradingCalendar(
        ZoneInfo("Asia/Tokyo"),
        ((time(9), time(11, 30)), (time(12, 30), time(15, 30))),
        partial(_list_exchange_days, "XJPX", None),
    ),
    Exchange.HKEX: TradingCalendar(
        ZoneInfo("Asia/Hong_Kong"),
        ((time(9, 30), time(12)), (time(13), time(16))),
        partial(_list_exchange_days, "XHKG", time(12)),
    ),
    Exchange.ASX: TradingCalendar(
        ZoneInfo("Australia/Sydney"), ((time(10), time(16)),), _list_asx_days
    ),
}


@cache
def _load_special_days(calendar: TradingCalendar, year: int) -> SpecialDays:
    return calendar.list_special_days(year)


def list_day_sessions(calendar: TradingCalendar, day: date) -> list[TradingSession]:
    """Return the sessions of the trading day that closes on the local date `day`."""
    latest_close = _load_special_days(calendar, day.year).get(day, time.max)
    if day.weekday() not in TRADING_WEEKDAYS or latest_close is None:
        return []
    sessions = []
    for open_time, close_time in calendar.hours:
        open_day = day if open_time < close_time else day - timedelta(days=1)
        opens_at = datetime.combine(open_day, open_time, calendar.zone)
        closes_at = datetime.combine(day, min(close_time, latest_close), calendar.zone)
        if opens_at < closes_at:
            sessions.append(TradingSession(opens_at.astimezone(UTC), closes_at.astimezone(UTC)))
    return sessions
