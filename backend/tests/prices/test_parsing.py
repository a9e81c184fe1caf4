from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.markets.catalog import get_catalog
from app.services.sources.prices import PriceEndpoint
from app.services.sources.source_list import load_source_list
from app.workflows.ingest.http import FetchError
from app.workflows.ingest.prices.parsing import (
    PriceDocument,
    parse_daily_closes,
    parse_quotes,
    parse_splits,
)
from dev.example_sources import EXAMPLE_SOURCES_PATH

NOW = datetime(2027, 1, 12, 15, 14, tzinfo=UTC)
EARLIER = NOW - timedelta(minutes=10)
SECONDS = int(EARLIER.timestamp())
YAHOO, _, KRAKEN = load_source_list(EXAMPLE_SOURCES_PATH).prices


def build_endpoint(**options):
    return PriceEndpoint(url="https://quotes.example/{symbol}", **options)


def build_document(content, endpoint, spelling="X", symbol="AAPL"):
    return PriceDocument(content, endpoint, get_catalog()[symbol], spelling, NOW)


def parse_pairs(*arguments):
    quotes = parse_quotes(build_document(*arguments), 60)
    return [(quote.quoted_at, float(quote.price)) for quote in quotes]


def build_chart(timestamps, closes, **extra):
    result = {"timestamp": timestamps, "indicators": {"quote": [{"close": closes}]}, **extra}
    return {"chart": {"result": [result], "error": None}}


def test_chart_bars_are_stamped_at_their_end_and_nulls_are_skipped():
    chart = build_chart([SECONDS - 600, SECONDS - 300], [None, 210.10000610351562])
    assert parse_pairs(chart, YAHOO.history) == [(EARLIER, 210.1)]


def test_chart_without_bars_is_empty():
    chart = {"chart": {"result": [{"indicators": {"quote": [{}]}}], "error": None}}
    assert parse_pairs(chart, YAHOO.history) == []


def test_batch_response_is_read_by_symbol():
    results = [
        {
            "symbol": symbol,
            "response": [{"meta": {"regularMarketTime": SECONDS, "regularMarketPrice": price}}],
        }
        for symbol, price in [("^GSPC", 6700), ("AAPL", 250)]
    ]
    assert parse_pairs({"spark": {"result": results}}, YAHOO.latest, "AAPL") == [(EARLIER, 250)]


def test_running_bar_with_text_prices_is_stamped_now():
    bars = [[int(NOW.timestamp()) - 20, "1", "3", "1", "2.5"]]
    content = {"error": [], "result": {"XXBTZUSD": bars, "last": 1}}
    assert parse_pairs(content, KRAKEN.latest, "XXBTZUSD") == [(NOW, 2.5)]


def test_error_with_status_200_is_a_failure():
    with pytest.raises(FetchError, match="reports an error"):
        parse_pairs({"error": ["EQuery:Unknown asset pair"]}, KRAKEN.latest)


def test_newest_first_rows_are_sorted():
    rows = [[SECONDS * 1000, 2], [(SECONDS - 60) * 1000, 1]]
    endpoint = build_endpoint(times="[*][0]", prices="[*][1]", time_unit="milliseconds")
    assert [price for _, price in parse_pairs(rows, endpoint)] == [1, 2]


def test_time_without_an_offset_uses_the_endpoint_zone():
    endpoint = build_endpoint(
        times="values[*].datetime", prices="values[*].close", time_zone="America/New_York"
    )
    content = {"values": [{"datetime": "2027-01-12 10:04:00", "close": "250.5"}]}
    assert parse_pairs(content, endpoint) == [(EARLIER, 250.5)]


def test_price_without_a_time_is_stamped_now():
    assert parse_pairs({"price": "250"}, build_endpoint(prices="price")) == [(NOW, 250)]


@pytest.mark.parametrize("price", [0, -1, "NaN", float("inf"), 1e300, "n/a", True, {}])
def test_invalid_price_is_rejected(price):
    assert parse_pairs({"c": price, "t": SECONDS}, build_endpoint(prices="c", times="t")) == []


@pytest.mark.parametrize("time", [SECONDS + 700, SECONDS * 1000, 0, "yesterday"])
def test_future_or_invalid_time_is_rejected(time):
    assert parse_pairs({"c": 250, "t": time}, build_endpoint(prices="c", times="t")) == []


def test_lists_that_do_not_line_up_are_a_failure():
    with pytest.raises(FetchError, match="different lengths"):
        parse_pairs(build_chart([SECONDS - 600, SECONDS - 300], [250]), YAHOO.history)


def test_daily_close_is_stamped_at_the_close_and_today_is_left_out():
    opens = [int(datetime(2027, 1, day, 14, 30, tzinfo=UTC).timestamp()) for day in (11, 12)]
    [quote] = parse_daily_closes(build_document(build_chart(opens, [250, 251]), YAHOO.daily), 60)
    assert (quote.quoted_at, quote.price) == (datetime(2027, 1, 11, 21, tzinfo=UTC), 250)


def test_split_takes_effect_at_midnight_in_new_york():
    events = {"splits": {"1": {"date": SECONDS, "numerator": 3, "denominator": 2}}}
    [split] = parse_splits(build_document(build_chart([], [], events=events), YAHOO.history))
    assert (split.effective_at, split.ratio) == (
        datetime(2027, 1, 12, 5, tzinfo=UTC),
        Decimal("1.5"),
    )


VALUES = st.none() | st.integers() | st.floats() | st.text() | st.datetimes().map(str)


@given(st.lists(st.tuples(VALUES, VALUES)))
def test_any_values_give_positive_past_quotes(rows):
    content = {"t": [time for time, _ in rows], "c": [price for _, price in rows]}
    pairs = parse_pairs(content, build_endpoint(times="t", prices="c", bar_seconds=60))
    assert all(time <= NOW and price > 0 for time, price in pairs)
