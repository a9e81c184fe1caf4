"""A strong read that opposes the user's last alert."""

from datetime import timedelta

import pytest


def list_sides(pushes):
    return [push.title.split()[-2] for push in pushes]


def post_reversal_by_expiry(scenario):
    scenario.add_headline("WTI", "bull", 60)
    scenario.advance_time(hours=2)
    scenario.add_headline("WTI", "bear", 20, title="Oil slips")
    scenario.advance_time(hours=22, seconds=1)


@pytest.mark.parametrize("plan", ["pro", "free"])
def test_every_reversal_within_an_hour_alerts(scenario, list_pushes, plan):
    user = scenario.create_user(plan, ["WTI"])
    scenario.add_headline("WTI", "bull", 50)
    scenario.add_headline("WTI", "bear", 100)
    scenario.add_headline("WTI", "bull", 100)
    scenario.add_headline("WTI", "bull", 100)

    scenario.advance_time(minutes=60)

    assert list_sides(list_pushes(user))[:3] == ["bullish", "bearish", "bullish"]


def test_a_minor_reversal_alerts_only_users_who_were_told_the_opposite(
    scenario, list_pushes, save_settings
):
    told_user, other_user = (scenario.create_user("pro", ["WTI"]) for _ in range(2))
    save_settings(told_user, "every_strong_read")
    scenario.add_headline("WTI", "bull", 10)
    save_settings(told_user, "important")

    scenario.add_headline("WTI", "bear", 30)

    assert list_sides(list_pushes(told_user)) == ["bullish", "bearish"]
    assert list_pushes(other_user) == []


def test_a_later_reversal_by_heavy_news_is_a_full_alert(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "bull", 50)
    scenario.advance_time(hours=5)

    scenario.add_headline("WTI", "bear", 100)

    second = list_pushes(user)[1]
    assert (second.title, second.is_silent) == ("US crude oil: strong bearish read", False)


def test_a_reversal_by_expiry_silently_replaces_the_alert(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])

    post_reversal_by_expiry(scenario)

    first, second = list_pushes(user)
    assert (second.collapse_key, second.is_silent) == (first.collapse_key, True)
    assert second.title == "US crude oil: no longer bullish"
    assert second.body.splitlines() == [
        "Older news left the 24-hour window. Now leading: Oil slips",
        "WTI: a bearish read replaced your last alert",
    ]


def test_a_retraction_by_minor_news_does_not_name_its_lead_as_the_cause(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "bull", 50)
    scenario.advance_time(hours=2)

    for _ in range(4):
        scenario.add_headline("WTI", "bear", 35)

    assert list_pushes(user)[1].body.startswith("Smaller stories shifted the balance.")


def test_no_read_reverses_a_retraction(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    post_reversal_by_expiry(scenario)

    scenario.add_headline("WTI", "bull", 35)

    assert [read.direction for read in scenario.list_reads("WTI")] == ["bull", "bear", "bull"]
    assert len(list_pushes(user)) == 2


def test_every_strong_read_gets_a_reversal_by_expiry_in_full(scenario, list_pushes, save_settings):
    user = scenario.create_user("pro", ["WTI"])
    save_settings(user, "every_strong_read")

    post_reversal_by_expiry(scenario)

    last = list_pushes(user)[-1]
    assert (last.title, last.is_silent) == ("US crude oil: strong bearish read", False)


@pytest.mark.parametrize(("age", "push_count"), [(timedelta(hours=25), 2), (timedelta(days=2), 1)])
def test_an_alert_can_be_reversed_only_before_it_expires(scenario, list_pushes, age, push_count):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "bull", 60)
    scenario.set_time(scenario.now + age)

    scenario.add_headline("WTI", "bear", 20)

    assert len(list_pushes(user)) == push_count


@pytest.mark.parametrize(("hour_count", "push_count"), [(23, 2), (25, 1)])
def test_a_major_events_alert_stands_only_for_its_reads_lifetime(
    scenario, list_pushes, publish_title, hour_count, push_count
):
    user = scenario.create_user("pro", ["USDCAD"])
    publish_title("Bank of Canada raises rates by half a point in a surprise")
    scenario.advance_time(hours=hour_count)

    while scenario.list_reads("USDCAD")[-1].direction == "bear":
        scenario.add_headline("USDCAD", "bull", 20)

    assert len(list_pushes(user)) == push_count
