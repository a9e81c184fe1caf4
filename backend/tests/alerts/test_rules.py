import pytest
from sqlmodel import select

from app.delivery.alerts.models import Alert, AlertReceipt
from app.domain.accounts.changes import get_user_topic
from app.domain.accounts.models import User

SIX_MARKETS = ["EURUSD", "GBPUSD", "USDJPY", "XAUUSD", "BTCUSD", "WTI"]


def set_alerts(client, user, symbol, alerts_on):
    response = client.patch(f"/board/{symbol}", json={"alertsOn": alerts_on}, headers=user.headers)
    response.raise_for_status()


def test_pro_user_is_alerted_at_posting(scenario, list_pushes):
    user = scenario.create_user("pro", ["XAUUSD"])

    scenario.add_headline("XAUUSD", "bull", 80, title="Gold climbs to a record")

    [push] = list_pushes(user)
    assert (push.symbol, push.read_id) == ("XAUUSD", scenario.list_reads("XAUUSD")[0].id)
    assert push.title == "Gold: strong bullish read"
    assert push.body == "Gold climbs to a record\nStrength 80"


def test_alerts_off_for_oil_sends_no_push(client, scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI", "XAUUSD"])
    set_alerts(client, user, "WTI", False)

    scenario.add_headline("WTI")
    scenario.add_headline("XAUUSD")

    assert [push.symbol for push in list_pushes(user)] == ["XAUUSD"]


def test_turning_alerts_on_later_sends_no_old_alert(client, scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    set_alerts(client, user, "WTI", False)
    scenario.add_headline("WTI")

    set_alerts(client, user, "WTI", True)
    scenario.advance_time(minutes=60)

    assert list_pushes(user) == []


def test_unpinned_market_sends_no_push(scenario, list_pushes):
    user = scenario.create_user("pro", ["XAUUSD"])

    scenario.add_headline("WTI")

    assert list_pushes(user) == []


def test_story_read_sends_no_push(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "neutral", 100)

    scenario.add_headline("WTI", "bull", 40)

    assert len(scenario.list_reads("WTI", "story")) == 1
    assert list_pushes(user) == []


def test_free_user_is_alerted_at_unlock_and_not_before(services, scenario, list_pushes):
    user = scenario.create_user("free", ["WTI"])
    scenario.add_headline("WTI", title="Oil jumps")

    scenario.advance_time(minutes=59, seconds=59)
    assert list_pushes(user) == []
    assert services.events.list_events(get_user_topic(user.id), "alert") == []

    scenario.advance_time(seconds=1)
    assert [push.body for push in list_pushes(user)] == [
        "Oil jumps\nStrength 60 · posted Tue 10:14 ET"
    ]


def test_free_alert_does_not_reveal_a_locked_successor(scenario, list_pushes):
    user = scenario.create_user("free", ["WTI"])
    scenario.add_headline("WTI", "bull", 50)
    scenario.advance_time(minutes=30)
    scenario.add_headline("WTI", "bear", 100)

    scenario.advance_time(minutes=30)

    [push] = list_pushes(user)
    assert "superseded" not in push.body


def test_alert_at_unlock_carries_the_chase_status(scenario, list_pushes):
    user = scenario.create_user("free", ["WTI"])
    scenario.add_price("WTI", 70)
    scenario.add_headline("WTI")
    scenario.advance_time(minutes=59)
    scenario.add_price("WTI", 77)

    scenario.advance_time(minutes=1)

    assert "NO-CHASE" in list_pushes(user)[0].body


@pytest.mark.parametrize("plans", [("free", "pro"), ("pro", "free"), ("pro", "pro")])
def test_plan_change_before_unlock_gives_exactly_one_alert(scenario, list_pushes, plans):
    user = scenario.create_user(plans[0], ["WTI"])
    scenario.add_headline("WTI")
    scenario.advance_time(minutes=30)

    scenario.set_plan(user, plans[1])
    scenario.advance_time(minutes=30)

    assert len(list_pushes(user)) == 1


def test_expired_entitlement_gets_no_live_alert(session, scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    session.get_one(User, user.id).plan_expires_at = scenario.now
    session.commit()

    scenario.add_headline("WTI")

    assert list_pushes(user) == []


def test_frozen_entry_gets_no_alert(scenario, list_pushes):
    user = scenario.create_user("pro", SIX_MARKETS)
    scenario.set_plan(user, "free")
    scenario.add_headline("BTCUSD")
    scenario.add_headline("WTI")

    scenario.advance_time(minutes=60)

    assert [push.symbol for push in list_pushes(user)] == ["BTCUSD"]


@pytest.mark.parametrize(("plan", "push_count"), [("pro", 0), ("free", 1)])
def test_later_pin_is_alerted_only_if_the_read_was_still_locked(
    scenario, list_pushes, plan, push_count
):
    scenario.add_headline("WTI")
    scenario.advance_time(minutes=10)
    user = scenario.create_user(plan, ["WTI"])

    scenario.advance_time(minutes=50)

    assert len(list_pushes(user)) == push_count


def test_open_app_gets_the_alert_as_a_socket_event(services, scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])

    scenario.add_headline("WTI")

    [push] = list_pushes(user)
    [event] = services.events.list_events(get_user_topic(user.id), "alert")
    assert event == {
        "type": "alert",
        "alertId": str(push.alert_id),
        "readId": str(push.read_id),
        "symbol": "WTI",
        "symbols": ["WTI"],
        "isSilent": False,
        "title": push.title,
        "body": push.body,
    }


def test_long_headline_is_shortened(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])

    scenario.add_headline("WTI", title="Oil jumps " * 100)

    assert len(list_pushes(user)[0].body) < 250


def test_upgrading_releases_the_waiting_alerts_in_order(scenario, list_pushes):
    user, other_user = (scenario.create_user("free", ["WTI"]) for _ in range(2))
    scenario.add_headline("WTI", "bull", 50)
    scenario.add_headline("WTI", "bear", 100)
    scenario.advance_time(minutes=10)

    scenario.set_plan(user, "pro")

    assert [push.title.split()[-2] for push in list_pushes(user)] == ["bullish", "bearish"]
    assert list_pushes(other_user) == []


def test_alerts_and_receipts_are_deleted_after_a_day(session, scenario):
    scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI")
    assert len(session.exec(select(AlertReceipt)).all()) == 1

    scenario.advance_time(hours=25)

    assert session.exec(select(Alert)).all() == []
    assert session.exec(select(AlertReceipt)).all() == []
