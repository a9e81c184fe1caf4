from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.features.headline_detail.service import split_title
from tests.support.news import add_report, correct_report


@pytest.fixture
def user(scenario):
    return scenario.create_user("free", ["XAUUSD"])


@pytest.fixture
def get_headline(client, user):
    return lambda headline_id: client.get(f"/headlines/{headline_id}", headers=user.headers).json()


def test_headline_lists_the_other_reports_of_its_event(scenario, get_headline):
    first = add_report(scenario, ["XAUUSD"], title="First wording", is_major=True)
    scenario.advance_time(minutes=1)
    second = add_report(scenario, ["XAUUSD"], title="Second wording", event_id=first.event_id)
    add_report(scenario, ["WTI"], title="Third wording", event_id=first.event_id)
    add_report(scenario, ["XAUUSD"], title="Another event")

    headline = get_headline(second.id)

    titles = [report["title"] for report in headline["otherReports"]]
    assert titles == ["First wording", "Third wording"]
    assert (headline["otherReportCount"], headline["isMajorEvent"]) == (2, True)


def test_update_of_a_withdrawn_headline_opens(scenario, get_headline):
    report = add_report(scenario, ["XAUUSD"])
    correct_report(scenario, report)

    headline = get_headline(report.id)
    notice = get_headline(headline["correctedById"])

    assert (headline["isWithdrawn"], notice["isWithdrawalNotice"]) == (True, True)
    assert (notice["title"], notice["scores"], notice["weightShare"]) == (report.title, [], None)


def test_unscored_report_of_an_event_is_listed_and_is_no_notice(scenario, get_headline):
    first = add_report(scenario, ["XAUUSD"])
    add_report(scenario, [], event_id=first.event_id)

    (report,) = get_headline(first.id)["otherReports"]

    assert not get_headline(report["headlineId"])["isWithdrawalNotice"]


def test_headline_with_a_scored_update_is_not_withdrawn(scenario, get_headline):
    report = add_report(scenario, ["XAUUSD"], "bull")
    correct_report(scenario, report, add_report(scenario, ["XAUUSD"], "bear"))

    assert not get_headline(report.id)["isWithdrawn"]


def test_headline_reports_its_share_of_the_window(client, scenario, user):
    headline_id = scenario.add_headline("XAUUSD", "bull", 30, title="Gold climbs")
    scenario.add_headline("XAUUSD", "bear", 90)
    headline = client.get(f"/headlines/{headline_id}", headers=user.headers).json()
    assert (headline["title"], headline["weightShare"]) == ("Gold climbs", 0.25)


def test_an_expired_headline_has_no_share(client, scenario, user):
    headline_id = scenario.add_headline("XAUUSD")
    scenario.advance_time(hours=25)
    headline = client.get(f"/headlines/{headline_id}", headers=user.headers).json()
    assert headline["weightShare"] is None


def test_an_unknown_headline_is_not_found(client, user):
    assert client.get(f"/headlines/{uuid4()}", headers=user.headers).status_code == 404


@given(st.text(), st.sets(st.integers(0, 40), max_size=6).map(sorted))
def test_phrases_join_to_the_title(title, offsets):
    spans = [list(span) for span in zip(offsets[::2], offsets[1::2], strict=False)]
    assert "".join(phrase.text for phrase in split_title(title, spans)) == title
