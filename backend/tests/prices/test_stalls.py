from datetime import UTC, datetime, timedelta

import pytest

from tests.support.scenario import START_TIME

FRIDAY_CLOSE = datetime(2027, 1, 15, 21, tzinfo=UTC)
# Monday is a holiday.
TUESDAY_OPEN = datetime(2027, 1, 19, 14, 30, tzinfo=UTC)


def get_status(client):
    return client.get("/health").json()["status"]


@pytest.mark.parametrize("hour_count", [2, 72, 84])
def test_repeated_timestamp_is_reported_as_stalled(exchange, client, hour_count):
    exchange.poll(START_TIME, 250)
    exchange.poll(START_TIME + timedelta(hours=hour_count))

    health = client.get("/health").json()
    [source] = health["sources"]
    assert (health["status"], source["isDelayed"]) == ("degraded", True)
    assert "AAPL: stalled" in source["lastError"]


def test_new_quote_ends_the_stall(exchange, client):
    exchange.poll(START_TIME, 250)
    exchange.poll(START_TIME + timedelta(hours=2))
    exchange.poll(START_TIME + timedelta(hours=2, minutes=1), 250)
    assert get_status(client) == "ok"


@pytest.mark.parametrize("minute_count", [-24 * 60, 20])
def test_closing_quote_is_no_stall_until_well_after_the_open(exchange, client, minute_count):
    exchange.poll(FRIDAY_CLOSE, 250)
    exchange.poll(TUESDAY_OPEN + timedelta(minutes=minute_count))
    assert get_status(client) == "ok"


@pytest.mark.parametrize(("later_price", "expected"), [(250, "degraded"), (251, "ok")])
def test_source_without_times_is_stalled_when_its_price_never_changes(
    exchange, client, later_price, expected
):
    del exchange.endpoints["latest"]["times"]
    exchange.poll_series(START_TIME, [250, 250, 250, later_price], step=timedelta(days=1))
    assert get_status(client) == expected
