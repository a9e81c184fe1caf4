"""One push per user and event."""

from datetime import timedelta
from uuid import uuid4

import pytest

from app.domain.events.models import NewsEvent
from app.domain.events.profiles import find_event_kind
from app.domain.events.storage import refresh_events
from app.domain.headlines.models import Headline
from app.domain.headlines.storage import store_scored_headlines
from app.scoring.types import Direction, MarketScore
from app.workflows.pipeline.tasks import enqueue_by_desk, evaluate_markets

SUBJECT = "euro_area:rate decision"
TITLE = "ECB lifts its deposit rate by a quarter point"


@pytest.fixture
def add_report(services):
    """Store a report of the test's one event, with `directions` by symbol, and evaluate it."""
    event_id = uuid4()

    def store_report(directions, is_major=True, strength=60, age=timedelta(0), subject=SUBJECT):
        now = services.clock.now()
        headline = Headline(
            title=TITLE,
            source="Sample Wire",
            url="https://news.example/1",
            published_at=now - age,
            fetched_at=now,
            event_id=event_id,
        )
        evidence = {"relevance": 1, "driver": None, "explanation": "", "phrases": ()}
        scores = [
            MarketScore(symbol=symbol, direction=Direction(side), strength=strength, **evidence)
            for symbol, side in directions.items()
        ]
        with services.open_session() as session:
            store_scored_headlines(session, [(headline, scores)])
            refresh_events(session, [event_id], now)
            if is_major:
                event = session.get_one(NewsEvent, event_id)
                event.major_at, event.subject, event.kind = now, subject, find_event_kind(subject)
            session.commit()
        enqueue_by_desk(services, evaluate_markets, directions)

    return store_report


@pytest.fixture
def busy_markets(scenario):
    """Enough neutral news that one more report posts no strong read."""
    for symbol in ("EURUSD", "DAX"):
        for _ in range(2):
            scenario.add_headline(symbol, "neutral", 100)


def test_a_major_event_makes_one_push_that_names_the_users_markets(
    scenario, list_pushes, add_report, busy_markets
):
    user = scenario.create_user("pro", ["EURUSD", "DAX", "WTI"])

    add_report({"EURUSD": "bull", "DAX": "bear", "EURGBP": "bull"})
    add_report({"EURUSD": "bull"}, strength=10)

    [push] = list_pushes(user)
    assert (push.title, push.read_id) == ("ECB rate decision", None)
    assert push.body == f"{TITLE}\nTouches DAX, EURUSD"


def test_a_major_event_without_a_direction_is_pushed(scenario, list_pushes, add_report):
    user = scenario.create_user("pro", ["EURUSD"])

    add_report({"EURUSD": "neutral"})

    assert [push.body for push in list_pushes(user)] == [f"{TITLE}\nTouches EURUSD"]


@pytest.mark.parametrize("is_major", [True, False])
def test_the_strong_reads_of_two_desks_share_one_push(scenario, list_pushes, add_report, is_major):
    user = scenario.create_user("pro", ["EURUSD", "DAX"])

    add_report({"EURUSD": "bull", "DAX": "bear"}, is_major)

    [push] = list_pushes(user)
    assert "EURUSD: strong bullish read" in push.body
    assert "DAX: strong bearish read" in push.body


def test_only_every_strong_read_adds_a_thin_read_to_the_events_push(
    scenario, list_pushes, add_report, save_settings
):
    default_user, eager_user = (scenario.create_user("pro", ["EURUSD"]) for _ in range(2))
    save_settings(eager_user, "every_strong_read")

    add_report({"EURUSD": "bull"}, strength=20)

    assert [push.body for push in list_pushes(default_user)] == [f"{TITLE}\nTouches EURUSD"]
    assert "rests on little news" in list_pushes(eager_user)[0].body


def test_a_later_strong_read_silently_replaces_the_events_push(scenario, list_pushes, add_report):
    user = scenario.create_user("pro", ["EURUSD"])
    add_report({"EURUSD": "neutral"}, strength=20)
    scenario.advance_time(minutes=3)

    add_report({"EURUSD": "bull"}, strength=90)

    first, second = list_pushes(user)
    assert (second.collapse_key, second.is_silent) == (first.collapse_key, True)
    assert second.title == first.title
    assert "EURUSD: strong bullish read" in second.body


def test_an_event_that_turns_major_later_is_pushed_then(
    scenario, list_pushes, add_report, busy_markets
):
    user = scenario.create_user("pro", ["EURUSD"])
    add_report({"EURUSD": "bull"}, is_major=False, strength=20)
    assert list_pushes(user) == []

    add_report({"EURUSD": "bull"}, strength=20)

    assert len(list_pushes(user)) == 1


def test_a_read_long_after_an_announcement_does_not_replace_its_push(
    scenario, list_pushes, publish_title
):
    user = scenario.create_user("pro", ["USDCAD"])
    scenario.add_headline("USDCAD", "neutral", 100)
    scenario.add_headline("USDCAD", "neutral", 60)
    publish_title("Bank of Canada raises rates by half a point in a surprise")
    scenario.advance_time(minutes=45)

    scenario.add_headline("USDCAD", "bear", 40)

    assert [read.posted_at for read in scenario.list_reads("USDCAD")] == [scenario.now]
    assert len(list_pushes(user)) == 1


def test_an_event_that_turns_major_after_its_reads_push_is_not_pushed_again(
    scenario, list_pushes, add_report
):
    user = scenario.create_user("pro", ["WTI"])
    add_report({"WTI": "bull"}, is_major=False)
    scenario.advance_time(hours=1)

    add_report({"WTI": "bull"}, strength=20, subject=None)

    assert len(list_pushes(user)) == 1


def test_a_further_market_alerts_only_users_without_an_alert_for_the_event(
    scenario, list_pushes, add_report, busy_markets
):
    told_user = scenario.create_user("pro", ["EURUSD", "DAX"])
    index_user = scenario.create_user("pro", ["DAX"])
    add_report({"EURUSD": "bull"}, subject=None)
    scenario.advance_time(minutes=3)

    add_report({"DAX": "bear"}, subject=None)

    assert [push.symbols for push in list_pushes(told_user)] == [["EURUSD"]]
    assert [push.symbols for push in list_pushes(index_user)] == [["DAX"]]


def test_a_free_user_gets_a_major_event_an_hour_later(scenario, list_pushes, add_report):
    user = scenario.create_user("free", ["EURUSD"])
    add_report({"EURUSD": "neutral"})

    scenario.advance_time(minutes=59, seconds=59)
    assert list_pushes(user) == []

    scenario.advance_time(seconds=1)
    assert list_pushes(user)[0].body.endswith("posted Tue 10:14 ET")


def test_an_old_event_from_a_feeds_backlog_is_not_pushed(scenario, list_pushes, add_report):
    user = scenario.create_user("pro", ["EURUSD"])

    add_report({"EURUSD": "neutral"}, age=timedelta(hours=5))

    assert list_pushes(user) == []


@pytest.mark.parametrize(
    ("subject", "delay"), [(None, timedelta(hours=4)), ("us:PMI", timedelta(hours=1))]
)
def test_an_event_that_turns_major_too_late_is_not_pushed(
    scenario, list_pushes, add_report, busy_markets, subject, delay
):
    user = scenario.create_user("pro", ["EURUSD"])
    add_report({"EURUSD": "bull"}, is_major=False)
    scenario.set_time(scenario.now + delay)

    add_report({"EURUSD": "bull"}, subject=subject)

    assert list_pushes(user) == []


def test_a_market_with_alerts_off_is_not_named(client, scenario, list_pushes, add_report):
    user = scenario.create_user("pro", ["EURUSD", "DAX"])
    client.patch("/board/DAX", json={"alertsOn": False}, headers=user.headers)

    add_report({"EURUSD": "bull", "DAX": "bear"})

    [push] = list_pushes(user)
    assert "DAX" not in push.model_dump_json()


def test_an_events_push_does_not_hide_a_reversal(scenario, list_pushes, add_report):
    user = scenario.create_user("pro", ["EURUSD"])
    scenario.add_headline("EURUSD", "bull", 50)
    add_report({"EURUSD": "neutral"}, strength=1)

    scenario.add_headline("EURUSD", "bear", 100)

    assert "reverses your last alert" in list_pushes(user)[2].body
