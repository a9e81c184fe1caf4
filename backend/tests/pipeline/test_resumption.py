"""Sunday 17:00 in New York, when gold's Friday lean was bullish and its weekend news is bearish."""

import json
from datetime import UTC, datetime, timedelta

import pytest

from app.delivery.realtime.topics import BROADCAST_TOPIC, get_market_topic
from app.workflows.pipeline.tasks import announce_status_changes

PAUSE_END = datetime(2027, 1, 17, 22, tzinfo=UTC)


@pytest.fixture
def user(scenario, services):
    scenario.set_time(PAUSE_END - timedelta(days=2, hours=8))
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.set_time(PAUSE_END - timedelta(hours=2))
    scenario.add_headline("XAUUSD", "bear", 80)
    user = scenario.create_user("pro", ["XAUUSD"])
    scenario.set_time(PAUSE_END, run_tasks=False)
    services.events.messages.clear()
    return user


def test_the_board_has_the_new_lean_before_any_task_runs(client, user):
    [row] = client.get("/board", headers=user.headers).json()["entries"]

    assert (row["isPaused"], row["lean"], row["netWeight"]) == (False, "bearish", -100)


def test_a_request_before_the_evaluation_does_not_prevent_its_read(client, scenario, user):
    client.get("/board", headers=user.headers)

    scenario.set_time(PAUSE_END)

    assert [read.direction for read in scenario.list_reads("XAUUSD")] == ["bull", "bear"]


def test_a_price_event_before_the_evaluation_has_the_new_lean(scenario, services, user):
    scenario.add_price("XAUUSD", 2000)

    [event] = services.events.list_events(get_market_topic("XAUUSD", "pro"), "price")
    assert (event["row"]["isPaused"], event["row"]["lean"]) == (False, "bearish")


def test_the_new_lean_precedes_the_pause_event(services, user):
    announce_status_changes(services)

    topics = (BROADCAST_TOPIC, get_market_topic("XAUUSD", "pro"))
    events = [json.loads(sent.payload) for sent in services.events.messages if sent.topic in topics]
    assert {event["row"]["lean"] for event in events if event["type"] == "state"} == {"bearish"}
    assert (events[-1]["type"], events[-1]["isPaused"]) == ("pause", False)
