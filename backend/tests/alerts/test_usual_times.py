"""Without a calendar, an announcement's usual time of day exposes a misdated report."""

from datetime import UTC, datetime

import pytest

from app.domain.events.usual_times import find_usual_time

# The scenario starts at 10:14 in New York, and the Fed decides at 14:00.
PREVIEW_TITLE = "Fed expected to keep rates on hold this afternoon"
DECISION_TITLE = "Fed keeps its policy rate unchanged at 4%"
OTHER_DECISION_TITLE = "Federal Reserve holds rates, cites firm prices"


def test_a_lone_early_report_of_a_previewed_decision_does_not_push(
    scenario, list_pushes, publish_title
):
    user = scenario.create_user("pro", ["EURUSD"])
    publish_title(PREVIEW_TITLE)

    publish_title(DECISION_TITLE)

    assert list_pushes(user) == []


def test_a_previewed_decision_pushes_at_its_usual_time(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["EURUSD"])
    publish_title(PREVIEW_TITLE)
    publish_title(DECISION_TITLE)
    scenario.advance_time(hours=3, minutes=46)

    publish_title(OTHER_DECISION_TITLE)

    assert [push.title for push in list_pushes(user)] == ["Fed rate decision"]


def test_an_emergency_decision_pushes_despite_a_preview(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["EURUSD"])
    publish_title(PREVIEW_TITLE)

    publish_title("Fed cuts rates by half a point in emergency move")

    assert [push.title for push in list_pushes(user)] == ["Fed rate decision"]


def test_a_column_at_the_usual_time_pushes(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["EURUSD"])
    scenario.advance_time(hours=3, minutes=48)

    publish_title("Fed holds rates: what it means for borrowers")

    assert [push.title for push in list_pushes(user)] == ["Fed rate decision"]


def test_a_second_publisher_overrules_the_usual_time(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["EURUSD"])
    publish_title(PREVIEW_TITLE)

    publish_title(DECISION_TITLE)
    publish_title(OTHER_DECISION_TITLE, "Other Wire")

    assert len(list_pushes(user)) == 1


def test_a_lone_early_report_of_a_previewed_release_does_not_push(
    scenario, list_pushes, publish_title
):
    user = scenario.create_user("pro", ["EURUSD"])
    scenario.advance_time(hours=20)
    publish_title("US payrolls expected to slow in December")

    publish_title("US payrolls rise by 240K vs 110K expected")

    assert list_pushes(user) == []


@pytest.mark.parametrize("title", [DECISION_TITLE, "Fed holds rates, says a cut could follow"])
def test_an_early_decision_without_a_preview_pushes(scenario, list_pushes, publish_title, title):
    user = scenario.create_user("pro", ["EURUSD"])

    publish_title(title)

    assert len(list_pushes(user)) == 1


@pytest.mark.parametrize(
    ("subject", "now", "expected"),
    [
        ("us:jobs report", "2027-01-08T09:00Z", datetime(2027, 1, 8, 13, 30, tzinfo=UTC)),
        ("us:jobs report", "2027-07-02T09:00Z", datetime(2027, 7, 2, 12, 30, tzinfo=UTC)),
        ("australia:rate decision", "2027-02-01T23:00Z", datetime(2027, 2, 2, 3, 30, tzinfo=UTC)),
        ("euro_area:PMI", "2027-01-22T07:00Z", None),
        ("AAPL:earnings", "2027-01-28T20:00Z", None),
    ],
)
def test_the_usual_time_follows_the_economy_time_zone(subject, now, expected):
    assert find_usual_time(subject, datetime.fromisoformat(now)) == expected
