"""The default level on news that passes through the scorer and the event grouping."""

from datetime import timedelta

import pytest

from app.delivery.alerts.importance import list_major_markets
from app.domain.events.models import EventKind
from app.domain.headlines.items import build_news_item
from app.workflows.ingest.news import ingest_items


@pytest.fixture
def publish_title(services):
    def ingest_title(title, source="Wire"):
        ingest_items(services, [build_news_item(title, source, "", services.clock.now())])

    return ingest_title


def test_several_reports_of_a_rate_decision_make_one_push(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["EURUSD", "AAPL"])

    publish_title("ECB raises rates to 2.75% and signals more to come")
    scenario.advance_time(minutes=2)
    publish_title("European Central Bank delivers a quarter-point rate hike", "Other Wire")

    assert [(push.title, push.symbols) for push in list_pushes(user)] == [
        ("ECB rate decision", ["EURUSD"])
    ]


def test_a_recap_that_names_a_decision_leaves_the_push_to_its_report(
    scenario, list_pushes, publish_title
):
    user = scenario.create_user("pro", ["USDCAD"])
    publish_title("Canadian dollar slips after Bank of Canada holds rates")
    assert list_pushes(user) == []
    scenario.advance_time(hours=5)

    publish_title("Bank of Canada holds its policy rate at 2.5%", "Other Wire")

    assert [push.title for push in list_pushes(user)] == ["Bank of Canada rate decision"]


def test_the_real_release_alerts_after_a_misdated_report(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["USDCAD"])
    publish_title("Bank of Canada holds rates despite firmer prices")
    for _ in range(2):
        scenario.advance_time(hours=1)
        for phrase in ("keeps rates at 2.5%", "leaves its key rate unchanged", "holds rates again"):
            publish_title(f"Bank of Canada {phrase}, {scenario.now:%H:%M} statement says", phrase)

    first, second = list_pushes(user)
    assert (second.collapse_key, second.is_silent) == (first.collapse_key, False)


def test_a_price_recap_among_other_news_does_not_push(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["XAUUSD"])
    scenario.add_headline("XAUUSD", "neutral", 30)

    publish_title("Gold surges to a record high")

    assert len(scenario.list_reads("XAUUSD")) == 1
    assert list_pushes(user) == []


def test_a_read_that_old_news_leads_does_not_push(scenario, list_pushes):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "neutral", 100)
    scenario.add_headline("WTI", "bull", 60)
    scenario.advance_time(hours=5)

    scenario.add_headline("WTI", "bull", 20)

    assert len(scenario.list_reads("WTI")) == 1
    assert list_pushes(user) == []


@pytest.mark.parametrize(("age", "push_count"), [(timedelta(hours=25), 2), (timedelta(days=2), 1)])
def test_an_alert_can_be_reversed_only_before_it_expires(scenario, list_pushes, age, push_count):
    user = scenario.create_user("pro", ["WTI"])
    scenario.add_headline("WTI", "bull", 60)
    scenario.set_time(scenario.now + age)

    scenario.add_headline("WTI", "bear", 20)

    assert len(list_pushes(user)) == push_count


@pytest.mark.parametrize(
    ("kind", "subject", "expected"),
    [
        (EventKind.EARNINGS, "GM:earnings", ["GM"]),
        (EventKind.RATE_DECISION, "canada:rate decision", ["USDCAD"]),
        (EventKind.DATA_RELEASE, "china:GDP", ["SPX"]),
        (EventKind.DATA_RELEASE, "us:housing starts", []),
        (EventKind.OTHER, None, ["SPX"]),
    ],
)
def test_a_major_event_alerts_on_the_markets_that_it_is_about(kind, subject, expected):
    assert list_major_markets(kind, subject, {"SPX": 0.6, "WTI": 0.3}) == expected
