"""Compares every trading calendar with pandas_market_calendars, day by day."""

from datetime import date, timedelta

import pytest

from app.markets.calendars import CALENDARS, TradingSession, list_day_sessions
from app.markets.types import Exchange

FIRST_DAY, LAST_DAY = date(2026, 1, 1), date(2028, 12, 31)
DAYS = [FIRST_DAY + timedelta(days=offset) for offset in range((LAST_DAY - FIRST_DAY).days + 1)]
REFERENCE_NAMES = {
    Exchange.FX: "FOREX",
    Exchange.COMMODITIES: "CMEGlobex_EnergyAndMetals",
    Exchange.ICE_US: "ICEUS",
    Exchange.NYSE: "NYSE",
    Exchange.XETRA: "XETR",
    Exchange.LSE: "XLON",
    Exchange.EURONEXT: "XPAR",
    Exchange.JPX: "XTKS",
    Exchange.HKEX: "XHKG",
    Exchange.ASX: "XASX",
}


def load_reference_sessions(exchange):
    # Imported here, because it takes seconds and most test processes do not need it.
    from pandas_market_calendars import get_calendar

    schedule = get_calendar(REFERENCE_NAMES[exchange]).schedule(FIRST_DAY, LAST_DAY)
    return {
        row.Index.date(): TradingSession(row.market_open, row.market_close)
        for row in schedule.itertuples()
    }


def list_sessions(exchange):
    return {
        day: TradingSession(sessions[0].opens_at, sessions[-1].closes_at)
        for day in DAYS
        if (sessions := list_day_sessions(CALENDARS[exchange], day))
    }


def list_early_closes(sessions):
    return {
        day: session.closes_at
        for day, session in sessions.items()
        if session.closes_at - session.opens_at < timedelta(hours=20)
    }


@pytest.mark.parametrize("exchange", sorted(CALENDARS.keys() - {Exchange.FX, Exchange.ICE_US}))
def test_sessions_equal_the_reference(exchange):
    assert list_sessions(exchange) == load_reference_sessions(exchange)


def test_fx_equals_the_reference_except_for_its_two_holidays():
    expected = {
        day: session
        for day, session in load_reference_sessions(Exchange.FX).items()
        if (day.month, day.day) not in [(1, 1), (12, 25)]
    }
    assert list_sessions(Exchange.FX) == expected


def test_dollar_index_has_the_holidays_of_its_exchange():
    # The reference has the exchange's longest hours, not this contract's.
    sessions, reference = list_sessions(Exchange.ICE_US), load_reference_sessions(Exchange.ICE_US)
    assert sessions.keys() == reference.keys()
    assert list_early_closes(sessions) == list_early_closes(reference)
