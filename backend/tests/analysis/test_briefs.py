from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlmodel import select

from app.features.analysis.briefs.periods import list_ended_periods
from app.features.analysis.models import Brief, Note, NoteKind
from app.features.analysis.tasks import post_briefs
from app.markets.pause import NEW_YORK
from dev.samples.analysis import backfill_analysis
from tests.support.news import add_report, correct_report

# 12:00 ET, the first period end after the tests' start time.
NOON = datetime(2027, 1, 12, 17, tzinfo=UTC)


@pytest.fixture
def get_latest_brief(client):
    def fetch_brief(user):
        brief_id = client.get("/briefs", headers=user.headers).json()["items"][0]["id"]
        return client.get(f"/briefs/{brief_id}", headers=user.headers).json()

    return fetch_brief


def list_period_ends(session):
    return session.exec(select(Brief.ends_at).order_by(Brief.ends_at)).all()


@pytest.mark.parametrize(
    ("day", "first_hour_count"), [((2027, 1, 12), 4), ((2027, 3, 14), 3), ((2027, 11, 7), 5)]
)
def test_every_day_has_six_periods_on_the_eastern_clock(day, first_hour_count):
    midnight = datetime(*day, tzinfo=NEW_YORK)

    periods = list_ended_periods(midnight, midnight + timedelta(days=1))

    assert [end.astimezone(NEW_YORK).hour for _, end in periods] == [4, 8, 12, 16, 20, 0]
    assert periods[0].ends_at - periods[0].starts_at == timedelta(hours=first_hour_count)


@pytest.mark.parametrize("path", ["/briefs", f"/briefs/{uuid4()}"], ids=["list", "brief"])
def test_free_plan_is_refused(scenario, client, path):
    response = client.get(path, headers=scenario.create_user().headers)

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_unknown_brief_is_not_found(scenario, client):
    response = client.get(f"/briefs/{uuid4()}", headers=scenario.create_user("pro").headers)

    assert (response.status_code, response.json()["code"]) == (404, "brief_not_found")


def test_brief_posts_when_its_period_ends(scenario, session):
    scenario.set_time(NOON - timedelta(seconds=1))
    assert list_period_ends(session) == [NOON - timedelta(hours=4)]

    scenario.set_time(NOON)
    assert list_period_ends(session) == [NOON - timedelta(hours=4), NOON]


def test_parallel_tasks_post_a_period_once(scenario, services, session):
    scenario.add_headline("XAUUSD")
    scenario.set_time(NOON, run_tasks=False)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(post_briefs, [services] * 3))

    assert list_period_ends(session) == [NOON]
    assert len(session.exec(select(Note).where(Note.kind == NoteKind.BRIEF)).all()) == 1


def test_backfill_posts_each_missed_period_with_its_own_news(scenario, client):
    user = scenario.create_user("pro", ["XAUUSD"])
    scenario.advance_time(seconds=1)
    scenario.add_headline("XAUUSD", title="Gold demand grows")

    scenario.set_time(NOON + timedelta(hours=8))

    items = client.get("/briefs", headers=user.headers).json()["items"]
    assert [item["title"] for item in items] == [
        "No change on your markets",
        "No change on your markets",
        "Gold demand grows",
        "No change on your markets",
    ]
    assert items[2]["movers"] == [{"symbol": "XAUUSD", "netChange": 100}]


def test_briefs_older_than_30_days_are_deleted(scenario, services, session):
    scenario.add_headline("XAUUSD")
    scenario.set_time(NOON)

    scenario.advance_time(days=30, run_tasks=False)
    post_briefs(services)

    assert list_period_ends(session)[0] == NOON + timedelta(hours=4)
    assert session.exec(select(Note).where(Note.kind == NoteKind.BRIEF)).all() == []


def test_pages_cover_a_backfill_once(scenario, services, client):
    headers = scenario.create_user("pro").headers
    backfill_analysis(services, scenario.now - timedelta(days=4))

    first_page = client.get("/briefs", headers=headers).json()
    params = {"cursor": first_page["nextCursor"]}
    last_page = client.get("/briefs", headers=headers, params=params).json()

    ends = [item["endsAt"] for item in first_page["items"] + last_page["items"]]
    assert ends == sorted(set(ends), reverse=True)
    assert (len(ends), last_page["nextCursor"]) == (24, None)


def test_one_stored_brief_leads_with_each_readers_markets(scenario, get_latest_brief):
    scenario.add_headline("XAUUSD", "bull", 90)
    scenario.add_headline("WTI", "bear", 40, title="Oil output grows")
    scenario.set_time(NOON)

    oil_brief = get_latest_brief(scenario.create_user("pro", ["WTI", "AAPL"]))
    gold_brief = get_latest_brief(scenario.create_user("pro", ["WTI", "XAUUSD"]))

    assert oil_brief["id"] == gold_brief["id"]
    assert oil_brief["title"] == "Oil output grows"
    assert oil_brief["unchangedSymbols"] == ["AAPL"]
    assert [section["symbol"] for section in oil_brief["otherSections"]] == ["XAUUSD"]
    assert [read["symbol"] for read in oil_brief["postedReads"]] == ["WTI"]
    assert [section["symbol"] for section in gold_brief["sections"]] == ["XAUUSD", "WTI"]


def test_brief_leads_with_events_their_price_moves_and_what_is_due(
    scenario, client, add_release, get_latest_brief
):
    user = scenario.create_user("pro", ["WTI", "XAUUSD"])
    add_release(NOON + timedelta(hours=2))
    scenario.add_price("WTI", 80)
    add_report(scenario, ["WTI", "BRENT"], "bear", 50, "oil_supply", "OPEC+ lifts output")
    add_report(scenario, ["XAUUSD"], "bull", 40, "us_rates", "Fed official backs a cut")
    add_report(scenario, ["XAUUSD"], "bull", 90, "price_move", "Gold jumps")
    scenario.set_time(NOON, run_tasks=False)
    scenario.add_price("WTI", 78)
    scenario.advance_time(minutes=1)
    scenario.add_price("WTI", 70)

    brief = get_latest_brief(user)
    item = client.get("/briefs", headers=user.headers).json()["items"][0]

    titles = [event["title"] for event in brief["events"]]
    assert titles == [brief["title"], "Fed official backs a cut"]
    assert brief["events"][0]["markets"] == [
        {"symbol": "WTI", "direction": "bear", "changePct": -2.5}
    ]
    assert [release["forecast"] for release in brief["releases"]] == ["3.1%"]
    assert (item["title"], item["summary"]) == (
        "OPEC+ lifts output",
        "WTI crude fell 2.50% after the news.",
    )


def test_major_event_without_a_direction_titles_the_brief(scenario, get_latest_brief):
    add_report(scenario, ["XAUUSD"], "neutral", 10, title="Fed holds rates", is_major=True)
    add_report(scenario, ["XAUUSD"], "bull", 70, "us_yields")
    scenario.set_time(NOON)

    assert get_latest_brief(scenario.create_user("pro", ["XAUUSD"]))["title"] == "Fed holds rates"


@pytest.mark.parametrize(
    ("driver", "pins", "expected_symbols"),
    [
        ("market_news", ["EURUSD", "WTI"], {"EURUSD"}),
        ("market_news", ["WTI"], {"WTI"}),
        ("eu_rates", ["EURUSD", "WTI"], {"EURUSD", "WTI"}),
    ],
)
def test_event_omits_a_market_that_is_only_mentioned(
    scenario, get_latest_brief, driver, pins, expected_symbols
):
    first = add_report(scenario, ["EURUSD"], "bear", 40, "eu_rates")
    add_report(scenario, ["WTI"], "neutral", 10, driver, event_id=first.event_id, is_major=True)
    scenario.set_time(NOON)

    (event,) = get_latest_brief(scenario.create_user("pro", pins))["events"]

    assert {market["symbol"] for market in event["markets"]} == expected_symbols


def test_event_withdrawn_later_no_longer_titles_the_brief(scenario, get_latest_brief):
    report = add_report(scenario, ["XAUUSD"], "bull", 90, title="A false report")
    add_report(scenario, ["XAUUSD"], "bull", 40, title="A true report")
    scenario.set_time(NOON)

    correct_report(scenario, report)

    brief = get_latest_brief(scenario.create_user("pro", ["XAUUSD"]))
    assert brief["title"] == "A true report"
    assert [event["isWithdrawn"] for event in brief["events"]] == [False, True]


def test_fall_in_strength_alone_gets_a_section(scenario, get_latest_brief):
    scenario.add_headline("MSFT", "bull", 80)
    scenario.advance_time(hours=12)
    scenario.add_headline("MSFT", "bull", 20)
    scenario.set_time(NOON + timedelta(days=1))

    brief = get_latest_brief(scenario.create_user("pro", ["MSFT"]))

    (section,) = brief["sections"]
    assert (section["previousStrength"], section["strength"]) == (100, 20)
    assert section["reason"].endswith("cut the strength from 100 to 20.")
    assert brief["title"] == "News on Microsoft stays bullish but loses strength"


def test_new_news_ranks_above_a_larger_expiry(scenario, get_latest_brief):
    scenario.add_headline("MSFT", "bull", 100)
    scenario.advance_time(hours=24)
    scenario.add_headline("WTI", "bear", 10)
    scenario.set_time(NOON + timedelta(days=1))

    brief = get_latest_brief(scenario.create_user("pro", ["MSFT", "WTI"]))

    assert [section["cause"] for section in brief["sections"]] == ["headline", "expiry"]


def test_brief_names_a_correction(scenario, get_latest_brief):
    add_report(scenario, ["XAUUSD"], "bear", 30)
    report = add_report(scenario, ["XAUUSD"], "bull", 90)
    scenario.set_time(NOON + timedelta(minutes=30))
    correct_report(scenario, report)
    scenario.set_time(NOON + timedelta(hours=4))

    brief = get_latest_brief(scenario.create_user("pro", ["XAUUSD"]))

    assert brief["title"] == "News on gold flips bearish after a correction"
    assert "corrected or withdrawn" in brief["sections"][0]["reason"]


def test_brief_reports_a_miss_and_a_pending_grade(scenario, get_latest_brief):
    user = scenario.create_user("pro", ["XAUUSD", "WTI"])
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD")
    scenario.add_headline("WTI")
    scenario.advance_time(hours=24, run_tasks=False)
    scenario.add_price("XAUUSD", 1980)

    scenario.set_time(NOON + timedelta(days=1))

    brief = get_latest_brief(user)
    assert [(outcome["result"], outcome["movePct"]) for outcome in brief["maturedReads"]] == [
        (None, None),
        ("miss", -1),
    ]
    assert brief["summary"].endswith(
        "Two earlier reads reached 24 hours: one miss and one not yet graded."
    )


@pytest.mark.parametrize(
    ("time", "symbol", "expected"),
    [
        ("2027-01-16T01:00Z", "XAUUSD", " The macro desk paused for the weekend at 17:00 ET."),
        ("2027-01-16T17:00Z", "XAUUSD", " The macro desk was paused for the weekend."),
        ("2027-01-18T01:00Z", "XAUUSD", " The macro desk resumed at 17:00 ET."),
        ("2027-01-16T17:00Z", "AAPL", ""),
    ],
)
def test_pause_is_mentioned_to_macro_readers(scenario, get_latest_brief, time, symbol, expected):
    scenario.set_time(datetime.fromisoformat(time))

    brief = get_latest_brief(scenario.create_user("pro", [symbol]))

    assert brief["summary"] == f"No new headlines were weighed and no lean changed.{expected}"
