"""From a faulty price file to the record."""

from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from app.domain.headlines.items import build_news_item
from app.domain.record.models import Grade
from app.markets.catalog import get_catalog
from app.workflows.ingest.analysis import analyze_item
from app.workflows.replay.contracts import find_contract
from app.workflows.replay.inputs import InputReader
from app.workflows.replay.service import replay_history
from app.workflows.replay.tables import TimeFormat

START = datetime(2027, 1, 12, 17, tzinfo=UTC)
APPLE_TITLE = "Apple surges on record sales"
OIL_TITLE = "Oil surges after a supply cut"


@pytest.fixture
def replay_moves(services, session, tmp_path):
    """Replay one headline and (hour, symbol, price) rows, and return the graded moves."""

    def run_replay(title, rows, minute=0):
        lines = [
            f"{START + timedelta(hours=hour)},{symbol},{price}" for hour, symbol, price in rows
        ]
        path = tmp_path / "prices.csv"
        path.write_text("\n".join(["quoted_at,symbol,price", *lines]))
        item = build_news_item(title, "Wire", "", START + timedelta(minutes=minute))
        replay_history(
            services.engine, [analyze_item(item)], InputReader(TimeFormat()).read_prices(path)
        )
        return [round(float(grade.move_pct), 2) for grade in session.exec(select(Grade))]

    return run_replay


def build_apple_rows(first_day_prices, second_day_prices):
    """Hourly rows from 12:00 and 10:00 in New York; the second day's third row is at the mark."""
    days = [enumerate(first_day_prices), enumerate(second_day_prices, start=22)]
    return [(hour, "AAPL", price) for day in days for hour, price in day]


@pytest.mark.parametrize(
    ("second_day_prices", "expected_moves"),
    [
        pytest.param([198, 198, 19800, 198, 198], [-1], id="outlier"),
        pytest.param([198, 19800, 19800, 19800, 198], [-1], id="repeated outlier"),
        pytest.param([198, 198, 120, 119, 121], [-40], id="crash"),
        pytest.param([198, 198, 19800], [], id="unconfirmed last row"),
        pytest.param([20.2] * 5, [1], id="split"),
        pytest.param([200, *[20.2] * 4], [1], id="split after a repeated close"),
        pytest.param([101] * 5, [], id="possible 2-for-1 split"),
        pytest.param([200, *[134.67] * 4], [], id="possible 3-for-2 split"),
        pytest.param([404] * 5, [], id="possible 1-for-2 split"),
        pytest.param([21.8] * 5, [], id="possible split with a large move"),
        pytest.param([140] * 5, [-30], id="opening crash"),
    ],
)
def test_only_real_moves_are_graded(replay_moves, second_day_prices, expected_moves):
    rows = build_apple_rows([200] * 5, second_day_prices)
    assert replay_moves(APPLE_TITLE, rows) == expected_moves


def test_read_between_hourly_prices_starts_at_the_later_one(replay_moves):
    rows = build_apple_rows([192, 200, 200, 200, 200], [198] * 5)
    assert replay_moves(APPLE_TITLE, rows, minute=30) == [-1]


def test_daily_prices_grade_no_read_between_them(replay_moves):
    rows = [(4 + 24 * day, "AAPL", 200 + day) for day in range(-1, 3)]
    assert replay_moves(APPLE_TITLE, rows) == []


def test_missing_rows_before_the_close_leave_the_read_pending(replay_moves):
    rows = [(hour, "AAPL", 200 + hour / 10) for hour in (0, 1, 2, 3, 4, 22, 46, 47)]
    assert replay_moves(APPLE_TITLE, rows, minute=5 * 60) == []


@pytest.mark.parametrize("first_new_hour", [8, 13])
def test_contract_roll_is_not_graded_as_a_move(replay_moves, first_new_hour):
    rows = [(hour, "CLG27", 79.2 if hour else 80) for hour in range(13)]
    rows += [(hour, "CLH27", 82) for hour in range(first_new_hour, 26)]
    assert set(replay_moves(OIL_TITLE, rows)) == {-1}


@pytest.mark.parametrize(
    ("symbol", "spelling", "expected"),
    [
        ("WTI", "CLG27", "G7"),
        ("WTI", "NYMEX:CLG2027", "G7"),
        ("WTI", "clg7.nym", "G7"),
        ("WTI", "CL1!", ""),
        ("N225", "N225", ""),
        ("N225", "JPN225", ""),
        ("DAX", "DAX40", ""),
        ("FTSE", "UK100", ""),
        ("HSI", "HK50", ""),
    ],
)
def test_contract_is_read_from_a_dated_symbol(symbol, spelling, expected):
    assert find_contract(get_catalog()[symbol], spelling) == expected
