"""From a misbehaving source to the Board and the record."""

from datetime import UTC, datetime, timedelta

import pytest
from typer.testing import CliRunner

from app.cli import create_cli
from tests.prices.exchange import SPLIT
from tests.support.scenario import START_TIME
from tests.support.sources import load_health

MINUTE = timedelta(minutes=1)
MARK = START_TIME + timedelta(days=1)
CLOSE_TIME = datetime(2027, 1, 12, 21, tzinfo=UTC)
OPEN_TIME = datetime(2027, 1, 13, 14, 30, tzinfo=UTC)


@pytest.fixture
def get_row(scenario, client):
    user = scenario.create_user("pro", pins=["AAPL"])
    return lambda: client.get("/board", headers=user.headers).json()["entries"][0]


def post_read(exchange, time=START_TIME):
    exchange.poll(time, 200)
    exchange.scenario.add_headline("AAPL")


def get_start_price(scenario):
    return scenario.list_reads("AAPL")[0].price_at_read


@pytest.mark.parametrize("outlier", [19800, 1.98, 215])
def test_outlier_at_the_mark_is_not_graded(exchange, grade_reads, outlier):
    post_read(exchange)
    exchange.poll_series(MARK - MINUTE, [198, outlier])
    assert grade_reads() == []

    exchange.poll_series(MARK + MINUTE, [198, 198])
    assert grade_reads() == [("miss", -1)]


def test_outlier_reaches_neither_the_board_nor_no_chase(exchange, get_row):
    post_read(exchange)
    exchange.poll(START_TIME + MINUTE, 20000)
    row = get_row()
    assert (row["price"], row["chaseStatus"]) == (200, None)


def test_crash_at_the_mark_is_graded_once_confirmed(exchange, grade_reads, get_row):
    post_read(exchange)
    exchange.poll_series(MARK - MINUTE, [198, 120, 121])
    assert grade_reads() == []

    exchange.poll(MARK + 2 * MINUTE, 119)
    assert (grade_reads(), get_row()["price"]) == ([("miss", -40)], 119)


@pytest.mark.parametrize(("later_price", "expected"), [(150, 150), (200, 200)])
def test_read_posted_on_a_held_jump_waits_for_its_outcome(
    exchange, scenario, later_price, expected
):
    exchange.poll_series(START_TIME, [200, 150])
    scenario.add_headline("AAPL")
    assert get_start_price(scenario) is None

    exchange.poll_series(START_TIME + 2 * MINUTE, [later_price] * 2)
    assert get_start_price(scenario) == expected


@pytest.mark.parametrize("has_times", [True, False])
@pytest.mark.parametrize("repeat_count", [0, 2])
@pytest.mark.parametrize("late_minutes", [0, 4])
@pytest.mark.parametrize("ratio", [10, 2])
def test_split_is_not_graded_as_a_move(
    exchange, grade_reads, has_times, repeat_count, late_minutes, ratio
):
    if not has_times:
        del exchange.endpoints["latest"]["times"]
    post_read(exchange, OPEN_TIME + 3 * MINUTE - timedelta(days=1))
    exchange.poll(CLOSE_TIME, 200)
    if not has_times:
        exchange.poll(OPEN_TIME - MINUTE, 200)
    for minute in range(6):
        if minute == late_minutes:
            exchange.set_prices("history", {}, [SPLIT | {"new": ratio}])
        exchange.poll(OPEN_TIME + minute * MINUTE, 200 if minute < repeat_count else 202 / ratio)
        grades = grade_reads()

    assert grades == [("hit", 1)]


def test_read_that_starts_at_a_repeated_close_is_adjusted_for_the_split(exchange, get_row):
    exchange.poll(CLOSE_TIME, 200)
    post_read(exchange, OPEN_TIME)
    exchange.set_prices("history", {}, [SPLIT])
    exchange.poll(OPEN_TIME + MINUTE, 20.2)
    assert get_row()["changePct"] == 1


def test_split_is_inferred_for_a_source_that_reports_none(exchange, grade_reads):
    exchange.endpoints = {"latest": exchange.endpoints["latest"] | {"splits": None}}
    post_read(exchange)
    exchange.poll_series(MARK - 30 * MINUTE, [20.2] * 4, step=10 * MINUTE)
    assert grade_reads() == [("hit", 1)]


@pytest.mark.parametrize(("new_shares", "expected"), [("2", ("hit", 1)), ("1", ("miss", -49.5))])
def test_suspected_split_is_graded_once_the_operator_decides(
    exchange, grade_reads, services, settings, new_shares, expected
):
    exchange.endpoints = {"latest": exchange.endpoints["latest"] | {"splits": None}}
    post_read(exchange)
    exchange.poll_series(MARK - 30 * MINUTE, [101] * 4, step=10 * MINUTE)
    assert grade_reads() == []
    assert "AAPL: possible split" in load_health(services, "Quotes").last_error

    arguments = ["split", "AAPL", "2027-01-13", new_shares]
    CliRunner().invoke(create_cli(), arguments, env={"DATABASE_URL": settings.database_url})
    assert grade_reads() == [expected]


@pytest.mark.parametrize("price", [100, 20])
def test_opening_crash_is_graded_once_history_has_reported_no_split(exchange, grade_reads, price):
    post_read(exchange)
    exchange.poll_series(MARK - 30 * MINUTE, [price] * 4, step=10 * MINUTE)
    assert grade_reads() == []

    exchange.poll_series(MARK + 30 * MINUTE, [price] * 2)
    assert grade_reads() == [("miss", price / 2 - 100)]


@pytest.mark.parametrize(
    "source_keys", [{}, {"lag_seconds": 1200}, {"interval_seconds": 600}], ids=str
)
def test_read_on_a_lagging_source_starts_after_its_headline(exchange, scenario, source_keys):
    exchange.settings = source_keys
    exchange.set_prices("latest", {START_TIME - 15 * MINUTE: 200})
    exchange.poll(START_TIME)
    scenario.add_headline("AAPL")
    assert get_start_price(scenario) is None

    for quote_minute, poll_minute, price in [(-5, 10, 200), (1, 20, 204)]:
        exchange.set_prices("latest", {START_TIME + quote_minute * MINUTE: price})
        exchange.poll(START_TIME + poll_minute * MINUTE)
    assert get_start_price(scenario) == 204


def test_read_just_after_the_close_waits_for_a_lagging_closing_price(exchange, scenario):
    exchange.settings = {"lag_seconds": 1200}
    exchange.set_prices("latest", {CLOSE_TIME - 10 * MINUTE: 200})
    exchange.poll(CLOSE_TIME + 5 * MINUTE)
    scenario.add_headline("AAPL")
    exchange.set_prices("latest", {CLOSE_TIME: 203})
    exchange.poll(CLOSE_TIME + 15 * MINUTE)
    assert get_start_price(scenario) == 203


def test_lag_does_not_make_the_board_price_stale(exchange, get_row):
    exchange.settings = {"lag_seconds": 1200}
    exchange.set_prices("latest", {START_TIME - 20 * MINUTE: 200})
    exchange.poll(START_TIME)
    assert get_row()["isPriceStale"] is False
