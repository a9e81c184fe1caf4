from datetime import datetime
from decimal import Decimal

import pytest

from app.domain.prices.models import StockSplit
from app.features.board.sparklines import SAMPLE_COUNT


@pytest.fixture
def get_priced_row(scenario, get_row):
    """Return a function that stores prices by New York time and gets the row at the last."""

    def fetch_row(symbol, prices):
        for time, price in prices.items():
            scenario.set_time(datetime.fromisoformat(f"2027-01-{time}-05:00"), run_tasks=False)
            if price:
                scenario.add_price(symbol, price)
        return get_row(scenario.create_user("pro", [symbol]), symbol)

    return fetch_row


@pytest.mark.parametrize(
    ("symbol", "prices"),
    [
        ("AAPL", {"11T10:00": 90, "11T16:00": 100, "12T09:31": 95, "12T10:14": 102}),
        ("AAPL", {"11T15:30": 90, "11T16:30": 100, "12T10:14": 102}),
        ("AAPL", {"11T16:00": 100, "12T16:00": 102, "13T08:00": None}),
        ("AAPL", {"14T16:00": 100, "15T16:00": 102, "17T12:00": None}),
        ("AAPL", {"15T16:00": 100, "19T10:00": 102}),
        ("EURUSD", {"11T16:59": 100, "11T17:01": 90, "12T10:14": 102}),
        ("XAUUSD", {"15T16:59": 100, "17T18:05": 102}),
        ("BTCUSD", {"11T17:00": 100, "12T00:00": 90, "12T10:14": 102}),
        ("N225", {"12T01:30": 100, "12T21:30": 90, "12T23:00": 102}),
    ],
    ids=[
        "in session",
        "closing bar stamped late",
        "before the open",
        "weekend",
        "after a holiday",
        "FX rollover",
        "Sunday open",
        "Bitcoin rollover",
        "after a lunch break",
    ],
)
def test_day_change_is_measured_from_the_previous_close(get_priced_row, symbol, prices):
    row = get_priced_row(symbol, prices)
    assert (row["previousClose"], row["dayChangePct"]) == (100, 2)


@pytest.mark.parametrize(
    "prices",
    [{"12T10:14": 102}, {"05T16:00": 100, "12T10:14": 102}, {"11T16:00": 100, "12T10:14": None}],
    ids=["no earlier price", "previous day missing", "no price today"],
)
def test_day_change_needs_a_price_on_both_days(get_priced_row, prices):
    assert get_priced_row("AAPL", prices)["dayChangePct"] is None


def test_a_split_is_no_day_change(session, get_priced_row):
    effective_at = datetime.fromisoformat("2027-01-12T09:30-05:00")
    session.add(StockSplit(market_id="NVDA", effective_at=effective_at, ratio=Decimal(10)))
    session.commit()
    row = get_priced_row("NVDA", {"11T15:00": 1000, "12T10:14": 101})
    assert (row["dayChangePct"], row["sparkline"]) == (1, [100, 101])


def test_sparkline_samples_dense_quotes(get_priced_row):
    prices = {f"12T{9 + index // 6:02}:{index % 6}0": 100 + index for index in range(3, 43)}
    sparkline = get_priced_row("AAPL", prices)["sparkline"]
    assert (len(sparkline), sparkline[0], sparkline[-1]) == (SAMPLE_COUNT, 103, 142)


def test_a_market_without_prices_has_an_empty_sparkline(get_priced_row):
    assert get_priced_row("AAPL", {})["sparkline"] == []
