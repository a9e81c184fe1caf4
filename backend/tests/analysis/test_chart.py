from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.analysis.focus.chart import MAX_STEP_COUNT, Step, select_points
from app.analysis.focus.trading_day import find_trading_day
from app.markets.pause import NEW_YORK

DAY_START = datetime(2027, 1, 11, 22, tzinfo=UTC)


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


@given(st.dictionaries(st.integers(1, 1440), st.integers(-100, 100), max_size=200))
def test_every_point_is_the_true_net_and_the_count_is_bounded(nets_by_minute):
    steps = []
    for minute, net in sorted(nets_by_minute.items()):
        previous_net = steps[-1].net_weight if steps else 0
        steps.append(Step(DAY_START + timedelta(minutes=minute), net, net - previous_net))
    end = DAY_START + timedelta(hours=24)

    points = select_points(steps, DAY_START, end)

    assert (points[0].time, points[-1].time) == (DAY_START, end)
    assert len(points) <= MAX_STEP_COUNT + 25
    for point in points:
        nets = [0, *(step.net_weight for step in steps if step.time <= point.time)]
        assert point.net_weight == nets[-1]


def test_busy_day_keeps_its_largest_step():
    steps = [Step(DAY_START + timedelta(minutes=index + 1), 1, 1) for index in range(100)]
    largest_step = Step(DAY_START + timedelta(minutes=101), 60, 59)

    points = select_points([*steps, largest_step], DAY_START, DAY_START + timedelta(hours=3))

    assert largest_step in points
