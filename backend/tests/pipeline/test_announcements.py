import pytest

from app.delivery.realtime.topics import get_market_topic
from app.domain.accounts.plans import Plan
from app.domain.headlines.models import Headline, HeadlineScore


@pytest.fixture
def list_events(services):
    return lambda plan, event_type: services.events.list_events(
        get_market_topic("XAUUSD", Plan(plan)), event_type
    )


def list_successor_ids(events, read):
    """Return `supersededById` from each event about `read`."""
    sent_reads = [event["read"] for event in events]
    return [sent["supersededById"] for sent in sent_reads if sent["id"] == str(read.id)]


@pytest.mark.parametrize("plan", ["free", "pro"])
def test_a_state_change_is_live_on_every_plan(scenario, list_events, plan):
    scenario.add_headline("XAUUSD", "bear", 60)
    assert [event["row"]["lean"] for event in list_events(plan, "state")] == ["bearish"]


def test_a_story_is_live_on_the_free_plan(scenario, list_events):
    scenario.add_headline("XAUUSD", "bear", 60)
    assert list_events("free", "read")[0]["read"]["kind"] == "story"


def test_a_strong_read_is_live_on_pro(scenario, list_events):
    scenario.add_headline("XAUUSD", "bear", 20)
    assert [event["read"]["direction"] for event in list_events("pro", "read")] == ["bear"]


def test_a_locked_read_holds_only_its_id_market_and_unlock_time(scenario, list_events):
    scenario.add_headline("XAUUSD", "bear", 20)
    [event] = list_events("free", "read")
    assert event["read"] == {
        "isLocked": True,
        "id": str(scenario.list_reads("XAUUSD")[0].id),
        "symbol": "XAUUSD",
        "unlocksAt": "2027-01-12T16:14:00Z",
    }


def test_a_read_unlocks_once_at_exactly_60_minutes(scenario, list_events):
    scenario.add_headline("XAUUSD", "bear", 20)
    event_counts = []
    for seconds in (3599, 1, 5):
        scenario.advance_time(seconds=seconds)
        event_counts.append(len(list_events("free", "read")))
    assert event_counts == [1, 2, 2]
    assert not list_events("free", "read")[-1]["read"]["isLocked"]


@pytest.mark.parametrize("plan", ["free", "pro"])
def test_a_corrected_story_is_sent_again_as_superseded(scenario, session, list_events, plan):
    original_id = scenario.add_headline("XAUUSD", "bull", 60, title="The original")
    correction_id = scenario.add_headline("XAUUSD", "bear", 60)
    session.get(Headline, original_id).corrected_by_id = correction_id
    session.get(HeadlineScore, (original_id, "XAUUSD")).corrected_at = scenario.now
    session.commit()

    scenario.advance_time(minutes=1)

    original, correction = scenario.list_reads("XAUUSD", "story")
    assert list_successor_ids(list_events(plan, "read"), original) == [None, str(correction.id)]


@pytest.mark.parametrize(("plan", "delay_minutes"), [("free", 60), ("pro", 0)])
def test_a_strong_read_is_sent_as_superseded_once_its_successor_is_visible(
    scenario, services, list_events, plan, delay_minutes
):
    scenario.add_headline("XAUUSD", "bull", 20)
    scenario.advance_time(hours=2)
    services.events.messages.clear()

    scenario.add_headline("XAUUSD", "bear", 90)
    first_read, second_read = scenario.list_reads("XAUUSD")
    live_successor_ids = list_successor_ids(list_events(plan, "read"), first_read)
    scenario.advance_time(minutes=60)

    assert live_successor_ids == ([] if delay_minutes else [str(second_read.id)])
    assert list_successor_ids(list_events(plan, "read"), first_read) == [str(second_read.id)]


def test_a_price_event_carries_the_change_since_the_read(scenario, list_events):
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bull", 60)
    scenario.add_price("XAUUSD", 2010)
    assert list_events("pro", "price")[-1]["row"]["changePct"] == 0.5


def test_an_idle_market_sends_nothing(scenario, services):
    scenario.advance_time(minutes=1)
    services.events.messages.clear()
    scenario.advance_time(minutes=1)
    assert services.events.messages == []
