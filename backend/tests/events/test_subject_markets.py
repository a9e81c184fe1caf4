"""An announcement shows on every market that its push names, and on no unrelated one."""

import pytest
from sqlmodel import select

from app.domain.events.models import EventMarket
from tests.support.news import add_report

EARNINGS_TITLE = "Microsoft beats quarterly revenue estimates"
FED_TITLE = "Fed raises rates by a quarter point"
BANK_OF_ENGLAND_TITLE = "Bank of England raises rates by a quarter point"


@pytest.fixture
def get_json(client, scenario):
    user = scenario.create_user("pro", [])
    return lambda path, **query: client.get(path, params=query, headers=user.headers).json()


@pytest.fixture
def list_detail_titles(get_json):
    def list_titles(symbol):
        detail = get_json(f"/markets/{symbol}")
        events = [detail["leadEvent"], *detail["otherMajorEvents"]]
        return [event["title"] for event in events if event]

    return list_titles


@pytest.fixture
def add_unrelated_report(scenario, list_events):
    """Add a report on `symbol` to the only event."""

    def add_to_event(symbol, direction="bull"):
        (event,) = list_events()
        add_report(scenario, [symbol], direction, 70, "oil_supply", "Unrelated", event_id=event.id)

    return add_to_event


@pytest.mark.parametrize(
    ("title", "symbol"),
    [(EARNINGS_TITLE, "SPX"), (FED_TITLE, "WTI"), ("US CPI 3.4% vs 3.0% expected", "BTCUSD")],
)
def test_pushed_market_shows_the_event(
    scenario, report, get_json, list_detail_titles, title, symbol
):
    user = scenario.create_user("pro", [symbol])

    report(title)

    assert [push.symbols for push in scenario.services.push.list_pushes(user.id)] == [[symbol]]
    assert list_detail_titles(symbol) == [title]
    (event,) = get_json("/timeline", symbol=symbol)["events"]
    assert (event["title"], event["isMajor"]) == (title, True)


def test_lead_event_without_a_report_on_the_market_has_no_share(report, get_json):
    report(EARNINGS_TITLE)

    assert get_json("/markets/SPX")["leadEvent"]["sharePct"] is None


def test_detail_lists_a_major_event_that_heavier_news_outranks(
    scenario, report, list_detail_titles
):
    add_report(scenario, ["WTI"], title="Own news")

    report(FED_TITLE)

    assert list_detail_titles("WTI") == ["Own news", FED_TITLE]


@pytest.mark.parametrize(
    ("title", "symbol", "direction"),
    [
        (BANK_OF_ENGLAND_TITLE, "WTI", "bear"),
        ("Nike beats quarterly revenue estimates", "SPX", "neutral"),
        ("UK retail sales 1.2% vs 0.2% expected", "WTI", "bull"),
    ],
)
def test_unrelated_report_does_not_attach_its_market(
    report, add_unrelated_report, get_json, list_detail_titles, title, symbol, direction
):
    report(title)

    add_unrelated_report(symbol, direction)

    assert list_detail_titles(symbol) == []
    assert get_json("/timeline", symbol=symbol)["events"] == []


def test_unrelated_report_gives_no_direction_to_a_pushed_market(
    report, add_unrelated_report, get_json
):
    report(FED_TITLE)

    add_unrelated_report("WTI")

    (event,) = get_json("/timeline", symbol="WTI")["events"]
    assert [market["direction"] for market in event["markets"]] == ["neutral"]


@pytest.mark.parametrize("title", [FED_TITLE, BANK_OF_ENGLAND_TITLE])
def test_unrelated_report_keeps_its_weight(report, add_unrelated_report, session, title):
    report(title)

    add_unrelated_report("WTI")

    assert session.exec(select(EventMarket.weight).filter_by(market_id="WTI")).one() == 70


def test_read_from_an_unrelated_report_is_not_pushed_as_the_announcement(
    scenario, report, add_unrelated_report
):
    user = scenario.create_user("pro", ["WTI"])
    report(BANK_OF_ENGLAND_TITLE)

    add_unrelated_report("WTI")

    (push,) = scenario.services.push.list_pushes(user.id)
    assert push.title.endswith("strong bullish read")


def test_ordinary_event_shows_on_the_markets_of_its_title(report, list_detail_titles):
    title = "Nasdaq slides after UK retail sales fall"

    report(title)

    assert list_detail_titles("NDX") == [title]


def test_corrected_announcement_leaves_the_markets_that_it_added(report, list_detail_titles):
    url = "https://news.example/microsoft"
    report(EARNINGS_TITLE, url=url)

    report("CORRECTED-Microsoft quarterly revenue report due next week (not today)", url=url)

    assert list_detail_titles("SPX") == []
