from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.markets.catalog import get_catalog
from app.markets.hours import find_last_close, find_next_open, find_session_start, is_market_open

CATALOG = get_catalog()
MICROSECOND = timedelta(microseconds=1)
ONE_MARKET_PER_EXCHANGE = list({market.exchange: market for market in CATALOG.values()}.values())
CLOSURES = {
    "NYSE overnight": ("AAPL", "2026-01-13T21:00Z", "2026-01-14T14:30Z"),
    "NYSE holiday weekend": ("SPX", "2026-01-16T21:00Z", "2026-01-20T14:30Z"),
    "NYSE half day": ("AAPL", "2026-11-27T18:00Z", "2026-11-30T14:30Z"),
    "NYSE daylight saving": ("AAPL", "2026-03-06T21:00Z", "2026-03-09T13:30Z"),
    "London before its own clock change": ("FTSE", "2026-03-09T16:30Z", "2026-03-10T08:00Z"),
    "Xetra at Easter": ("DAX", "2026-04-02T15:30Z", "2026-04-07T07:00Z"),
    "Paris on Christmas Eve": ("CAC", "2026-12-24T13:05Z", "2026-12-28T08:00Z"),
    "Tokyo lunch break": ("N225", "2026-01-14T02:30Z", "2026-01-14T03:30Z"),
    "Hong Kong half day": ("HSI", "2026-02-16T04:00Z", "2026-02-20T01:30Z"),
    "Sydney overnight": ("ASX200", "2026-01-13T05:00Z", "2026-01-13T23:00Z"),
    "FX weekend": ("EURUSD", "2026-10-30T21:00Z", "2026-11-01T22:00Z"),
    "FX on New Year's Day": ("EURUSD", "2025-12-31T22:00Z", "2026-01-01T22:00Z"),
    "gold daily break": ("XAUUSD", "2026-01-13T22:00Z", "2026-01-13T23:00Z"),
    "gold on a Monday holiday": ("XAUUSD", "2027-01-18T19:30Z", "2027-01-18T23:00Z"),
    "oil on Independence Day": ("WTI", "2027-07-05T18:30Z", "2027-07-05T22:00Z"),
    "gold on Thanksgiving": ("XAUUSD", "2026-11-26T19:30Z", "2026-11-26T23:00Z"),
    "Xetra at the year's end": ("DAX", "2026-12-30T13:00Z", "2027-01-04T08:00Z"),
    "oil weekend": ("WTI", "2026-01-09T22:00Z", "2026-01-11T23:00Z"),
}


@pytest.mark.parametrize("closure", CLOSURES)
def test_closure_has_the_expected_bounds(closure):
    symbol, *bounds = CLOSURES[closure]
    market = CATALOG[symbol]
    closes_at, opens_at = map(datetime.fromisoformat, bounds)

    assert is_market_open(market, closes_at - MICROSECOND)
    assert find_next_open(market, closes_at) == opens_at
    assert find_last_close(market, opens_at - MICROSECOND) == closes_at
    assert find_session_start(market, opens_at) == opens_at


def test_fx_session_spans_the_week():
    thursday = datetime(2026, 1, 15, 23, tzinfo=UTC)

    assert find_session_start(CATALOG["EURUSD"], thursday) == datetime(2026, 1, 11, 22, tzinfo=UTC)


def test_bitcoin_trades_at_the_weekend():
    assert is_market_open(CATALOG["BTCUSD"], datetime(2026, 1, 10, 12, tzinfo=UTC))


@settings(derandomize=True, deadline=None)
@given(st.sampled_from(ONE_MARKET_PER_EXCHANGE), st.integers(min_value=0, max_value=12 * 365 * 48))
def test_market_is_either_in_a_session_or_between_two(market, half_hour_count):
    now = datetime(2019, 1, 1, tzinfo=UTC) + timedelta(minutes=30 * half_hour_count)
    last_close, next_open = find_last_close(market, now), find_next_open(market, now)

    if is_market_open(market, now):
        assert find_session_start(market, now) <= now
        assert (last_close, next_open) == (None, None)
    else:
        assert last_close <= now < next_open
        assert is_market_open(market, next_open)
        assert is_market_open(market, last_close - MICROSECOND)
