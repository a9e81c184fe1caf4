from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.prices.models import StockSplit
from app.features.chart.sampling import RESOLUTIONS, list_sample_times
from app.features.chart.schemas import ChartRange
from app.features.chart.service import EVENTS_PER_PERIOD
from app.markets.catalog import get_catalog
from tests.support.news import add_report, correct_report

PAUSE_START = datetime(2027, 1, 15, 22, tzinfo=UTC)
ONE_MARKET_PER_EXCHANGE = list(
    {market.exchange: market for market in get_catalog().values()}.values()
)


@pytest.fixture
def get_chart(scenario, client):
    user = scenario.create_user()

    def fetch_chart(symbol="XAUUSD", **params):
        return client.get(f"/markets/{symbol}/chart", headers=user.headers, params=params).json()

    return fetch_chart


def list_prices(chart):
    return [point["price"] for point in chart["points"] if point["price"] is not None]


@pytest.mark.parametrize("chart_range", list(ChartRange))
def test_chart_holds_the_prices_the_net_and_the_events(scenario, get_chart, chart_range):
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bear", 60, title="Yields jump")
    scenario.advance_time(hours=3)
    scenario.add_price("XAUUSD", 1980)

    chart = get_chart(range=chart_range.value)

    assert list_prices(chart) == [2000, 1980]
    assert [chart["points"][index]["netWeight"] for index in (0, -1)] == [0, -100]
    assert [(event["title"], event["changePct"]) for event in chart["events"]] == [
        ("Yields jump", -1)
    ]


def test_a_longer_range_reaches_older_events(scenario, get_chart):
    scenario.add_headline("XAUUSD")
    scenario.advance_time(days=2)
    assert [len(get_chart(range=name)["events"]) for name in ("1d", "1w")] == [0, 1]


def test_a_busy_period_keeps_its_most_prominent_events(scenario, get_chart):
    add_report(scenario, ["XAUUSD"], strength=20, title="Major", is_major=True)
    for _ in range(EVENTS_PER_PERIOD + 1):
        add_report(scenario, ["XAUUSD"], strength=80)
    events = get_chart()["events"]
    assert (len(events), events[0]["title"]) == (EVENTS_PER_PERIOD, "Major")


def test_a_withdrawn_event_has_no_marker(scenario, get_chart):
    correct_report(scenario, add_report(scenario, ["XAUUSD"]))
    assert get_chart()["events"] == []


def test_a_paused_chart_ends_on_friday(scenario, get_chart):
    scenario.set_time(PAUSE_START - timedelta(minutes=1))
    scenario.add_price("BTCUSD", 80_000)
    scenario.advance_time(days=1)
    scenario.add_price("BTCUSD", 90_000)
    assert list_prices(get_chart("BTCUSD")) == [80_000]


def test_prices_before_a_split_are_adjusted(scenario, session, get_chart):
    scenario.add_price("NVDA", 1000)
    scenario.advance_time(hours=1)
    session.add(StockSplit(market_id="NVDA", effective_at=scenario.now, ratio=Decimal(10)))
    session.commit()
    scenario.add_price("NVDA", 101)
    assert list_prices(get_chart("NVDA")) == [100, 101]


@pytest.mark.parametrize(("path", "status"), [("NOPE/chart", 404), ("XAUUSD/chart?range=1y", 422)])
def test_invalid_request_is_refused(scenario, client, path, status):
    response = client.get(f"/markets/{path}", headers=scenario.create_user().headers)
    assert response.status_code == status


@given(
    st.sampled_from(ONE_MARKET_PER_EXCHANGE),
    st.sampled_from(ChartRange),
    st.timedeltas(timedelta(0), timedelta(days=730)).map(lambda offset: PAUSE_START + offset),
)
def test_sample_times_are_bounded_ordered_and_cover_the_range(market, chart_range, end):
    times = [sample.time for sample in list_sample_times(market, chart_range, end)]
    assert 20 <= len(times) <= 400
    assert times == sorted(set(times))
    assert times[0] <= end - RESOLUTIONS[chart_range].duration
    assert times[-1] == end
