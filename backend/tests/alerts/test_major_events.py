"""When a major event of scored and grouped news alerts, and on which markets."""

from datetime import timedelta

import pytest
from sqlmodel import select

from app.delivery.alerts.major_markets import Effect, list_major_markets
from app.domain.events.models import NewsEvent
from app.domain.events.profiles import find_event_kind
from tests.support.calendar import store_calendar_entry

DECISION_TITLE = "Bank of Canada raises rates by half a point in a surprise"
OTHER_DECISION_TITLE = "Bank of Canada lifts its policy rate to 3%"


@pytest.fixture
def schedule_decision(session, scenario):
    def add_entry(delay):
        store_calendar_entry(
            session,
            scenario.now,
            scheduled_at=scenario.now + delay,
            currency="CAD",
            title="BoC Interest Rate Decision",
        )

    return add_entry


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


@pytest.mark.parametrize(
    "title",
    [
        "The ECB Just Raised Rates. Here's What We Are Buying",
        "ECB hikes rates: why savers should care",
    ],
)
def test_a_column_on_a_decision_does_not_push(scenario, list_pushes, publish_title, title):
    user = scenario.create_user("pro", ["EURUSD"])

    publish_title(title)

    assert list_pushes(user) == []


def test_the_real_release_alerts_after_a_misdated_report(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["USDCAD"])
    publish_title("Bank of Canada holds rates despite firmer prices")
    for _ in range(2):
        scenario.advance_time(hours=1)
        for phrase in ("keeps rates at 2.5%", "leaves its key rate unchanged", "holds rates again"):
            publish_title(f"Bank of Canada {phrase}, {scenario.now:%H:%M} statement says", phrase)

    first, second = list_pushes(user)
    assert (second.collapse_key, second.is_silent) == (first.collapse_key, False)


def test_a_report_before_the_scheduled_time_leaves_the_push_to_the_release(
    scenario, list_pushes, publish_title, schedule_decision
):
    user = scenario.create_user("pro", ["USDCAD"])
    schedule_decision(timedelta(hours=1))
    publish_title(DECISION_TITLE)
    scenario.advance_time(hours=1)
    assert list_pushes(user) == []

    publish_title(OTHER_DECISION_TITLE, "Other Wire")

    assert [push.title for push in list_pushes(user)] == ["Bank of Canada rate decision"]


def test_a_lone_report_days_after_the_scheduled_time_does_not_push(
    scenario, list_pushes, publish_title, schedule_decision
):
    user = scenario.create_user("pro", ["USDCAD"])
    schedule_decision(timedelta(days=-13))

    publish_title(DECISION_TITLE)

    assert list_pushes(user) == []


def test_a_second_publisher_overrules_the_scheduled_time(
    scenario, list_pushes, publish_title, schedule_decision
):
    user = scenario.create_user("pro", ["USDCAD"])
    schedule_decision(timedelta(hours=1))

    publish_title(DECISION_TITLE)
    publish_title(OTHER_DECISION_TITLE, "Other Wire")

    assert len(list_pushes(user)) == 1


def test_a_misdated_report_that_arrives_at_the_scheduled_time_pushes(
    scenario, list_pushes, publish_title, schedule_decision
):
    user = scenario.create_user("pro", ["USDCAD"])
    schedule_decision(timedelta(0))

    publish_title(DECISION_TITLE, age=timedelta(hours=1))

    assert len(list_pushes(user)) == 1


@pytest.mark.parametrize(
    ("title", "push_count"),
    [
        ("OPEC slashes oil output", 1),
        ("Opinion: OPEC slashes oil output", 0),
    ],
)
def test_news_that_is_major_by_coverage_pushes_unless_its_title_is_an_opinion(
    session, scenario, list_pushes, publish_title, title, push_count
):
    user = scenario.create_user("pro", ["WTI"])
    for _ in range(2):
        scenario.add_headline("WTI", "neutral", 100)
    publish_title(title)
    session.exec(select(NewsEvent).where(NewsEvent.title == title)).one().major_at = scenario.now
    session.commit()

    scenario.add_headline("WTI", "neutral", 10)

    assert len(list_pushes(user)) == push_count


def test_an_earnings_report_that_adds_the_share_price_pushes(scenario, list_pushes, publish_title):
    user = scenario.create_user("pro", ["SPX"])

    publish_title("Microsoft posts weak quarterly revenue; shares tumble")

    assert [push.title for push in list_pushes(user)] == ["Microsoft earnings"]


@pytest.mark.parametrize(
    ("subject", "effect", "expected"),
    [
        ("GM:earnings", Effect("SPX", 80, "earnings"), ["GM"]),
        ("NVDA:earnings", Effect("NVDA", 80, "earnings"), ["NVDA", "SPX", "NDX"]),
        ("canada:rate decision", Effect("WTI", 80, "ca_rates"), ["USDCAD"]),
        ("china:GDP", Effect("AUDUSD", 25, "cn_growth"), ["AUDUSD"]),
        ("us:producer prices", Effect("XAUUSD", 70, "us_inflation"), ["XAUUSD"]),
        ("us:producer prices", Effect("XAUUSD", 30, "us_inflation"), []),
        ("us:producer prices", Effect("WTI", 70, "oil_supply"), []),
        ("canada:PMI", Effect("USDCAD", 70, "ca_growth"), []),
        ("uk:retail sales", Effect("GBPUSD", 30, "uk_growth"), []),
        ("japan:jobs report", Effect("USDJPY", 70, "jp_jobs"), []),
        ("us:removed release", Effect("EURUSD", 70, "us_growth"), []),
        ("italy:inflation", Effect("EURUSD", 70, "eu_inflation"), []),
        ("us:housing starts", Effect("XAUUSD", 70, "us_growth"), []),
        (None, Effect("BTCUSD", 60, "crypto_operations"), ["BTCUSD"]),
        (None, Effect("XAUUSD", 20, "us_politics"), []),
        (None, Effect("XAUUSD", 60, "us_rates"), []),
        (None, Effect("WTI", 70, "oil_inventories"), []),
        (None, Effect("SPX", 60, "price_move"), []),
    ],
)
def test_a_major_event_alerts_on_the_markets_that_it_is_about(subject, effect, expected):
    assert list_major_markets(find_event_kind(subject), subject, [effect]) == expected
