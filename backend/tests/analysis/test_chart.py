from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.market_state.models import StateChange
from app.domain.market_state.weights import Lean
from app.features.analysis.focus.chart import MAX_STEP_COUNT, build_charts
from app.features.analysis.focus.trading_day import find_trading_day
from app.markets.pause import NEW_YORK

DAY_START = datetime(2027, 1, 11, 22, tzinfo=UTC)
MINUTE = timedelta(minutes=1)


def format_eastern_clock(time):
    return f"{time.astimezone(NEW_YORK):%H:%M}"


@pytest.mark.parametrize(
    ("date", "asia", "london"),
    [
        pytest.param("2027-01-12", ("19:00", "04:00"), ("03:00", "12:00"), id="both standard"),
        pytest.param("2027-03-16", ("20:00", "05:00"), ("04:00", "13:00"), id="US ahead in March"),
        pytest.param("2027-03-30", ("20:00", "05:00"), ("03:00", "12:00"), id="both daylight"),
        pytest.param("2027-11-02", ("20:00", "05:00"), ("04:00", "13:00"), id="UK ahead in autumn"),
    ],
)
def test_bands_follow_each_sessions_own_clock(date, asia, london):
    day = find_trading_day(datetime.fromisoformat(f"{date}T15:00Z"))

    assert {
        band.session: (format_eastern_clock(band.starts_at), format_eastern_clock(band.ends_at))
        for band in day.bands
    } == {"asia": asia, "london": london, "new_york": ("08:00", "17:00")}


@pytest.mark.parametrize(("date", "hour_count"), [("2027-03-14", 23), ("2027-11-07", 25)])
def test_day_length_when_us_clocks_change(date, hour_count):
    day = find_trading_day(datetime.fromisoformat(f"{date}T15:00Z"))

    assert day.ends_at - day.starts_at == timedelta(hours=hour_count)


def test_day_starts_at_exactly_17_00_eastern():
    assert find_trading_day(DAY_START).starts_at == DAY_START
    assert find_trading_day(DAY_START - timedelta.resolution).ends_at == DAY_START


@given(st.integers(0, 2 * 366 * 24))
def test_day_contains_its_instant_and_its_bands(hour_count):
    instant = DAY_START + timedelta(hours=hour_count)

    day = find_trading_day(instant)

    assert day.starts_at <= instant < day.ends_at
    assert all(day.starts_at < band.starts_at < band.ends_at <= day.ends_at for band in day.bands)


def build_chart(session, nets_by_minute, end_minute):
    """Store a change at each minute from DAY_START, and return (minute, net, step) per point."""
    session.add_all(
        StateChange(
            market_id="XAUUSD",
            changed_at=DAY_START + minute * MINUTE,
            lean=Lean.MIXED,
            net_weight=net_weight,
            strength=0,
        )
        for minute, net_weight in nets_by_minute.items()
    )
    session.commit()
    days = {"XAUUSD": find_trading_day(DAY_START)}
    chart = build_charts(session, days, DAY_START + end_minute * MINUTE)["XAUUSD"]
    return [
        ((point.time - DAY_START) / MINUTE, point.net_weight, point.net_change)
        for point in chart.points
    ]


def test_points_are_the_steps_and_hourly_samples_without_repeats(session):
    points = build_chart(session, {-300: 10, 30: 25, 45: 25, 120: -5, 200: 90}, end_minute=150)

    assert points == [(0, 10, 0), (30, 25, 15), (60, 25, 0), (120, -5, -30), (150, -5, 0)]


def test_busy_day_keeps_its_largest_steps_and_ends_on_the_true_net(session):
    nets_by_minute = {1: 60} | {minute: 60 + minute % 2 for minute in range(2, 100)}

    points = build_chart(session, nets_by_minute, end_minute=110)

    assert sum(net_change != 0 for _, _, net_change in points) == MAX_STEP_COUNT
    assert (points[1], points[-1]) == ((1, 60, 60), (110, 61, 0))
