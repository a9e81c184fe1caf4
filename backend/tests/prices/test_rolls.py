from datetime import UTC, date, datetime, timedelta

import pytest
from pydantic import ValidationError

from app.services.sources.prices import FuturesSchedule, PriceSource
from tests.support.sources import load_health

# With 19 roll days, February's contract is used until 12 January.
ROLL_TIME = datetime(2027, 1, 13, tzinfo=UTC)
POSTING_TIME = ROLL_TIME - timedelta(hours=8)
MARK = POSTING_TIME + timedelta(days=1)


@pytest.fixture
def oil_exchange(exchange, scenario):
    """Has posted a bullish read at 80 on the February contract."""
    exchange.settings = {"symbols": {"WTI": "CL{contract}"}, "futures": {"WTI": {"roll_days": 19}}}
    for contract in ("CLG27", "CLH27"):
        exchange.set_prices("history", {}, spelling=contract)
        exchange.set_prices("daily", {}, spelling=contract)
    poll_contracts(exchange, POSTING_TIME, CLG27=80)
    scenario.add_headline("WTI")
    return exchange


def poll_contracts(exchange, time, **prices):
    for contract, price in prices.items():
        exchange.set_prices("latest", {time: price}, spelling=contract)
    exchange.poll(time)


@pytest.mark.parametrize(
    ("schedule", "day", "expected"),
    [
        ({"roll_days": 22}, date(2027, 1, 9), "G27"),
        ({"roll_days": 22}, date(2027, 1, 10), "H27"),
        ({"roll_days": 42}, date(2026, 11, 20), "G27"),
        ({"months": "GJMQZ", "roll_days": 12}, date(2026, 11, 18), "Z26"),
        ({"months": "GJMQZ", "roll_days": 12}, date(2026, 11, 19), "G27"),
        ({"months": "Z", "roll_days": 0}, date(2026, 12, 1), "Z27"),
    ],
)
def test_schedule_names_the_contract_of_the_day(schedule, day, expected):
    assert FuturesSchedule(**schedule).get_contract(day) == expected


def test_dated_symbol_needs_a_schedule():
    latest = {"url": "https://quotes.example/{symbol}", "prices": "price"}
    with pytest.raises(ValidationError, match="`futures` entry"):
        PriceSource(name="Quotes", symbols={"WTI": "CL{contract}"}, latest=latest)


def test_roll_is_not_graded_as_a_move(oil_exchange, grade_reads):
    poll_contracts(oil_exchange, ROLL_TIME, CLG27=79.2, CLH27=82)
    poll_contracts(oil_exchange, MARK, CLH27=82)
    assert grade_reads() == [("miss", -1)]


def test_history_of_the_new_contract_fills_an_outage_over_the_roll(oil_exchange, grade_reads):
    oil_exchange.set_prices("history", {POSTING_TIME: 84, MARK: 83.16}, spelling="CLH27")
    poll_contracts(oil_exchange, MARK + timedelta(hours=2), CLG27=78, CLH27=81.9)
    assert grade_reads() == [("miss", -1)]


def test_roll_waits_for_a_price_of_the_old_contract(oil_exchange, services, grade_reads):
    del oil_exchange.server.replies["/latest/CLG27"]
    poll_contracts(oil_exchange, MARK, CLH27=82)
    assert (load_health(services, "Quotes").last_error, grade_reads()) == ("HTTP 404", [])


@pytest.mark.parametrize("prices", [{"CLG27": 7920, "CLH27": 82}, {"CLG27": 79.2, "CLH27": 41}])
def test_outlier_does_not_set_the_ratio_of_a_roll(oil_exchange, grade_reads, prices):
    poll_contracts(oil_exchange, ROLL_TIME, **prices)
    poll_contracts(oil_exchange, MARK, CLG27=79.2, CLH27=82)
    assert grade_reads() == [("miss", -1)]
