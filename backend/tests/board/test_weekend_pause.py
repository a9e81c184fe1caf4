from datetime import UTC, datetime, timedelta

import pytest

from app.delivery.realtime.topics import BROADCAST_TOPIC

PAUSE_START = datetime(2027, 1, 15, 22, tzinfo=UTC)
SATURDAY = PAUSE_START + timedelta(days=1)
PAUSE_END = PAUSE_START + timedelta(days=2)


@pytest.fixture
def user(scenario):
    """A Pro user on Friday morning, when gold leans bullish."""
    scenario.set_time(PAUSE_START - timedelta(hours=8))
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.add_price("XAUUSD", 2004)
    return scenario.create_user("pro", ["XAUUSD", "BTCUSD", "SPX", "AAPL"])


def test_only_macro_rows_pause(scenario, user, get_board):
    scenario.set_time(SATURDAY)
    entries = get_board(user)["entries"]
    assert [entry["symbol"] for entry in entries if entry["isPaused"]] == ["XAUUSD", "BTCUSD"]


def test_a_paused_row_keeps_its_last_state_and_change(scenario, user, get_row):
    scenario.set_time(PAUSE_END - timedelta(seconds=1))
    row = get_row(user, "XAUUSD")
    assert (row["lean"], row["strength"], row["changePct"]) == ("bullish", 60, 0.2)


def test_weekend_news_leaves_the_paused_scale_unchanged(client, scenario, user):
    scenario.set_time(SATURDAY)
    scenario.add_headline("XAUUSD", "bear", 100)
    scale = client.get("/markets/XAUUSD/weigh-in", headers=user.headers).json()
    assert (scale["netWeight"], len(scale["blocks"])) == (100, 1)


def test_weekend_news_posts_its_read_when_the_desk_resumes(scenario, user):
    scenario.set_time(PAUSE_END - timedelta(hours=2))
    scenario.add_headline("XAUUSD", "bear", 100)
    scenario.set_time(PAUSE_END)
    read = scenario.list_reads("XAUUSD")[-1]
    assert (read.direction, read.posted_at) == ("bear", PAUSE_END)


def test_stocks_are_not_paused_and_show_the_next_open(scenario, user, get_row):
    scenario.set_time(SATURDAY)
    scenario.add_headline("AAPL", "bear", 70)
    row = get_row(user, "AAPL")
    # Monday 18 January 2027 is an exchange holiday.
    assert (row["lean"], row["opensAt"]) == ("bearish", "2027-01-19T14:30:00Z")


@pytest.mark.parametrize(
    ("start", "end"),
    [
        ("2027-01-15T22:00:00Z", "2027-01-17T22:00:00Z"),
        ("2027-03-12T22:00:00Z", "2027-03-14T21:00:00Z"),
        ("2027-11-05T21:00:00Z", "2027-11-07T22:00:00Z"),
    ],
    ids=["winter", "clocks go forward", "clocks go back"],
)
def test_pause_event_is_sent_once_at_each_boundary(scenario, services, start, end):
    event_counts = []
    for boundary in map(datetime.fromisoformat, (start, end)):
        for seconds in (-1, 0, 5):
            scenario.set_time(boundary + timedelta(seconds=seconds))
            event_counts.append(len(services.events.list_events(BROADCAST_TOPIC, "pause")))
    events = services.events.list_events(BROADCAST_TOPIC, "pause")
    assert event_counts == [0, 1, 1, 1, 2, 2]
    assert [event["resumesAt"] for event in events] == [end, None]


def test_bitcoin_keeps_fridays_prices_through_the_weekend(scenario, get_row):
    user = scenario.create_user("pro", ["BTCUSD"])
    for hours, price in [(25, 80_000), (2, 80_400), (0, 80_800)]:
        scenario.set_time(PAUSE_START - timedelta(hours=hours, minutes=1))
        scenario.add_price("BTCUSD", price)
        scenario.add_headline("BTCUSD")
    scenario.set_time(PAUSE_START)
    expected = get_row(user, "BTCUSD")

    scenario.set_time(SATURDAY + timedelta(hours=3))
    scenario.add_price("BTCUSD", 90_000)
    scenario.add_headline("BTCUSD", "bear", 100)

    assert get_row(user, "BTCUSD") == expected
    assert (expected["price"], expected["dayChangePct"]) == (80_800, 1)
    assert (expected["sparkline"][-1], expected["isPriceStale"]) == (80_800, False)
