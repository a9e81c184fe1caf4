import pytest

from app.domain.events.models import EventKind, NewsEvent
from tests.support.news import add_report, correct_report


@pytest.fixture
def add_gold_report(scenario):
    return lambda title, **fields: add_report(scenario, ["XAUUSD"], title=title, **fields)


@pytest.fixture
def get_lead_title(scenario, get_row):
    user = scenario.create_user("free", ["XAUUSD"])
    return lambda: (get_row(user, "XAUUSD")["leadEvent"] or {}).get("title")


@pytest.mark.parametrize(
    ("expected", "other"),
    [
        ({"strength": 60}, {"strength": 40}),
        ({"strength": 30, "driver": "us_rates"}, {"strength": 90, "driver": "price_move"}),
        ({"strength": 10, "direction": "neutral", "is_major": True}, {"strength": 90}),
        ({"strength": 20}, {"strength": 60, "direction": "neutral"}),
    ],
    ids=["heavier", "news over a recap", "major without a direction", "direction over neutral"],
)
def test_the_more_prominent_event_leads(add_gold_report, get_lead_title, expected, other):
    add_gold_report("Expected", **expected)
    add_gold_report("Other", **other)
    assert get_lead_title() == "Expected"


@pytest.mark.parametrize(
    ("driver", "expected"), [("us_rates", "Decision"), ("market_news", "Release")]
)
def test_an_expected_rate_decision_leads_a_market_that_it_drives(
    session, add_gold_report, get_lead_title, driver, expected
):
    add_gold_report("Release", strength=95, is_major=True)
    decision = add_gold_report("Decision", direction="neutral", driver=driver, is_major=True)
    session.get_one(NewsEvent, decision.event_id).kind = EventKind.RATE_DECISION
    session.commit()
    assert get_lead_title() == expected


def test_an_event_weighs_the_sum_of_its_reports(add_gold_report, get_lead_title):
    first_report = add_gold_report("Expected", strength=40)
    add_gold_report("Expected", strength=30, event_id=first_report.event_id)
    add_gold_report("Other", strength=60)
    assert get_lead_title() == "Expected"


def test_an_event_on_the_side_of_the_lean_is_preferred(add_gold_report, get_lead_title):
    add_gold_report("Other", direction="bear", strength=60)
    for _ in range(3):
        add_gold_report("Expected", strength=50)
    assert get_lead_title() == "Expected"


def test_recent_news_outranks_heavier_old_news(scenario, add_gold_report, get_lead_title):
    add_gold_report("Other", strength=70)
    scenario.advance_time(hours=20)
    add_gold_report("Expected", strength=50)
    assert get_lead_title() == "Expected"


def test_a_withdrawn_event_never_leads(scenario, add_gold_report, get_lead_title):
    correct_report(scenario, add_gold_report("Withdrawn", is_major=True))
    assert get_lead_title() is None


def test_an_event_leaves_with_the_window(scenario, add_gold_report, get_lead_title):
    add_gold_report("Expired")
    scenario.advance_time(hours=24)
    assert get_lead_title() is None
