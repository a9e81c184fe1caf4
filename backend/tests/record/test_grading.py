from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from threading import Barrier

import pytest

from app.domain.prices.models import StockSplit
from app.domain.prices.quotes import Quote, add_quotes
from app.domain.reads import pricing
from app.domain.record import grading
from app.domain.record.grading import grade_in_batches
from app.markets.types import Desk
from dev.scenario import store_quotes
from tests.support.reads import DAY, store_read
from tests.support.scenario import START_TIME

DUE_TIME = START_TIME + DAY


def grade_due_reads(session, desk, now):
    graded_count = 0
    for batch_count in grade_in_batches(session, desk, now):
        session.commit()
        graded_count += batch_count
    return graded_count


def post_read(scenario, symbol="AAPL", direction="bull", price=100):
    scenario.add_price(symbol, price)
    scenario.add_headline(symbol, direction)


def store_price(session, time, price, symbol="AAPL"):
    store_quotes(session, [Quote(symbol, time, Decimal(str(price)), 60)])
    session.commit()


@pytest.mark.parametrize(
    ("direction", "final_price", "expected"),
    [
        ("bull", "1.1012", "hit"),
        ("bull", "1.1011", "flat"),
        ("bull", "1.0989", "flat"),
        ("bull", "1.0988", "miss"),
        ("bear", "1.0988", "hit"),
        ("bear", "1.1012", "miss"),
    ],
)
def test_move_of_exactly_a_tenth_of_a_percent_is_flat(
    scenario, session, list_grades, direction, final_price, expected
):
    post_read(scenario, "EURUSD", direction, "1.1000")
    store_price(session, DUE_TIME, final_price, "EURUSD")

    scenario.set_time(DUE_TIME)

    assert [grade.result for grade in list_grades()] == [expected]


def store_polled_price(session, time, price):
    add_quotes(session, [Quote("AAPL", time, Decimal(price), 60, confirmed_until=time)])
    session.commit()


def test_grade_waits_for_the_poll_that_covers_its_time(scenario, session, list_grades):
    post_read(scenario)
    store_polled_price(session, DUE_TIME - timedelta(minutes=2), 101)
    assert grade_due_reads(session, Desk.STOCKS, DUE_TIME) == 0

    store_polled_price(session, DUE_TIME - timedelta(seconds=1), 99)
    store_polled_price(session, DUE_TIME + timedelta(seconds=59), 102)
    grade_due_reads(session, Desk.STOCKS, DUE_TIME + timedelta(minutes=1))

    assert [grade.price_at_24h for grade in list_grades()] == [99]


def test_grade_waits_three_intervals_at_most_for_a_later_quote(scenario, session):
    post_read(scenario)
    store_polled_price(session, DUE_TIME - timedelta(minutes=2), 101)

    assert grade_due_reads(session, Desk.STOCKS, DUE_TIME + timedelta(seconds=179)) == 0
    assert grade_due_reads(session, Desk.STOCKS, DUE_TIME + timedelta(seconds=180)) == 1


def test_read_is_graded_once_and_not_before_24_hours(scenario, session):
    post_read(scenario)
    store_price(session, DUE_TIME - timedelta(minutes=1), 101)

    assert grade_due_reads(session, Desk.STOCKS, DUE_TIME - timedelta(microseconds=1)) == 0
    assert grade_due_reads(session, Desk.STOCKS, DUE_TIME) == 1
    assert grade_due_reads(session, Desk.STOCKS, DUE_TIME) == 0


def test_grader_leaves_other_desks_alone(scenario, session):
    post_read(scenario)
    store_price(session, DUE_TIME, 101)

    assert grade_due_reads(session, Desk.INDICES, DUE_TIME) == 0


def test_late_grade_uses_the_last_price_at_or_before_24_hours(scenario, session, list_grades):
    post_read(scenario)
    store_price(session, DUE_TIME - timedelta(minutes=1), 99)
    store_price(session, DUE_TIME + timedelta(seconds=1), 150)

    scenario.set_time(DUE_TIME + 6 * DAY)

    [grade] = list_grades()
    assert (grade.result, grade.price_at_24h, grade.move_pct) == ("miss", 99, -1)
    assert grade.graded_at == DUE_TIME + 6 * DAY


def test_read_stays_pending_until_history_fills_a_price_outage(scenario, session, list_grades):
    post_read(scenario)
    store_price(session, DUE_TIME - timedelta(minutes=3, seconds=1), 99)
    scenario.set_time(DUE_TIME + DAY)
    assert list_grades() == []

    store_price(session, DUE_TIME, 102)
    scenario.advance_time(minutes=1)

    assert [grade.result for grade in list_grades()] == ["hit"]


def test_read_without_a_posting_price_waits_for_history(scenario, session, list_grades):
    scenario.add_headline("AAPL")
    store_price(session, DUE_TIME, 102)
    scenario.set_time(DUE_TIME)
    assert list_grades() == []

    store_price(session, START_TIME, 100)
    scenario.advance_time(minutes=1)

    assert [grade.move_pct for grade in list_grades()] == [2]


@pytest.mark.parametrize(("first_quote_minutes", "expected_moves"), [(1, [-1]), (4, [])])
def test_read_posted_at_the_open_takes_a_timely_first_quote(
    scenario, session, list_grades, first_quote_minutes, expected_moves
):
    open_time = datetime(2027, 1, 17, 22, tzinfo=UTC)
    store_price(session, open_time - 2 * DAY, 90, "EURUSD")
    scenario.set_time(open_time + timedelta(seconds=5))
    scenario.add_headline("EURUSD")
    store_price(session, open_time + timedelta(minutes=first_quote_minutes), 100, "EURUSD")
    store_price(session, open_time + DAY, 99, "EURUSD")

    scenario.advance_time(hours=24)

    assert [grade.move_pct for grade in list_grades()] == expected_moves


@pytest.mark.parametrize(("has_first_quote", "expected_moves"), [(True, [2]), (False, [])])
def test_mark_before_the_first_quote_takes_the_previous_close(
    scenario, session, list_grades, has_first_quote, expected_moves
):
    open_time = datetime(2027, 1, 12, 14, 30, tzinfo=UTC)
    scenario.set_time(open_time + timedelta(seconds=20))
    post_read(scenario)
    store_price(session, open_time + timedelta(hours=6, minutes=30), 102)
    if has_first_quote:
        store_price(session, open_time + DAY + timedelta(minutes=1), 110)

    scenario.advance_time(hours=25)

    assert [grade.move_pct for grade in list_grades()] == expected_moves


def test_pending_reads_do_not_block_later_reads(session, list_grades, monkeypatch):
    monkeypatch.setattr(grading, "BATCH_SIZE", 2)
    for _ in range(5):
        store_read(session, "MSFT", START_TIME - timedelta(minutes=5))
    store_read(session, "AAPL", START_TIME)
    store_price(session, DUE_TIME, 101)

    grade_due_reads(session, Desk.STOCKS, DUE_TIME)

    assert [grade.market_id for grade in list_grades()] == ["AAPL"]


def test_sweep_looks_up_no_price_for_reads_that_had_none(scenario, session, monkeypatch):
    store_read(session, "MSFT", price_at_read=None, price_quoted_at=None)
    store_read(session, "NVDA")
    session.commit()
    scenario.advance_time(minutes=1)
    lookups = []
    monkeypatch.setattr(grading, "load_brackets", lambda _session, marks: lookups.extend(marks))
    monkeypatch.setattr(pricing, "find_start_quotes", lambda _session, times: lookups.extend(times))

    scenario.advance_time(minutes=1)

    assert lookups == []


def test_outlier_from_the_dev_route_is_not_graded(scenario, list_grades):
    post_read(scenario, price=200)
    for minute, price in [(-1, 198), (0, 19800), (1, 198)]:
        scenario.set_time(DUE_TIME + timedelta(minutes=minute), run_tasks=False)
        scenario.add_price("AAPL", price)
        scenario.advance_time(seconds=1)

    assert [(grade.result, grade.move_pct) for grade in list_grades()] == [("miss", -1)]


def test_superseded_reads_are_graded_and_stories_are_not(scenario, session, list_grades):
    post_read(scenario)
    scenario.add_headline("AAPL", "bear", 100)
    store_price(session, DUE_TIME, 101)

    scenario.set_time(DUE_TIME)

    assert [grade.result for grade in list_grades()] == ["hit", "miss"]


@pytest.mark.parametrize(("ratio", "final_price"), [("10", "10.2"), ("0.25", "408")])
def test_split_does_not_count_as_a_move(scenario, session, list_grades, ratio, final_price):
    post_read(scenario)
    split_time = DUE_TIME - timedelta(hours=1)
    session.add(StockSplit(market_id="AAPL", effective_at=split_time, ratio=Decimal(ratio)))
    store_price(session, DUE_TIME, final_price)

    scenario.set_time(DUE_TIME)

    [grade] = list_grades()
    assert (grade.result, grade.move_pct, grade.split_ratio) == ("hit", 2, Decimal(ratio))
    assert grade.price_path[-1] == 102


@pytest.mark.parametrize(
    ("symbol", "close_time"),
    [
        ("AAPL", datetime(2027, 1, 15, 21, tzinfo=UTC)),
        ("EURUSD", datetime(2027, 1, 15, 22, tzinfo=UTC)),
    ],
)
def test_friday_read_is_graded_on_saturday_at_the_closing_price(
    scenario, session, list_grades, symbol, close_time
):
    scenario.set_time(START_TIME + 3 * DAY)
    post_read(scenario, symbol)
    store_price(session, close_time, 98, symbol)

    scenario.advance_time(hours=24)

    [grade] = list_grades()
    assert (grade.result, grade.price_quoted_at) == ("miss", close_time)
    assert grade.was_market_closed_at_24h


def test_concurrent_graders_grade_and_count_each_read_once(services, session, client, monkeypatch):
    monkeypatch.setattr(grading, "BATCH_SIZE", 3)
    for _ in range(20):
        store_read(session, posted_at=START_TIME)
    store_price(session, DUE_TIME, 101)
    barrier = Barrier(3)

    def run_grader(_index):
        with services.open_session() as grader_session:
            barrier.wait()
            return grade_due_reads(grader_session, Desk.STOCKS, DUE_TIME)

    with ThreadPoolExecutor(3) as executor:
        graded_counts = list(executor.map(run_grader, range(3)))

    record = client.get("/record/stocks").json()
    assert sum(graded_counts) == 20
    assert (record["hitCount"], record["pendingCount"]) == (20, 0)
