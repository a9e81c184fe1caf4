import pytest

from app.domain.headlines.items import build_news_item
from app.workflows.ingest.news import ingest_items


@pytest.fixture
def get_items(client, scenario):
    def request_items(pins, path="/calendar", **parameters):
        user = scenario.create_user(pins=pins)
        return client.get(path, params=parameters, headers=user.headers).json()["items"]

    return request_items


def test_a_server_without_a_calendar_says_so(client, scenario):
    response = client.get("/calendar", headers=scenario.create_user(pins=["EURUSD"]).headers)

    assert response.json() == {"hasSource": False, "items": []}


def test_a_board_without_entries_still_has_a_source(client, scenario, calendar):
    calendar.poll([calendar.build_entry("Trade Balance", "NZD")])

    response = client.get("/calendar", headers=scenario.create_user(pins=["EURUSD"]).headers)

    assert response.json() == {"hasSource": True, "items": []}


@pytest.mark.parametrize(
    ("entry", "expected_symbols"),
    [
        ({"title": "CPI y/y"}, ["EURUSD", "WTI", "BTCUSD", "AAPL"]),
        ({"title": "Factory Orders", "impact": "Medium"}, ["EURUSD"]),
        ({"title": "GDP q/q", "country": "EUR"}, ["EURUSD", "DAX"]),
        ({"title": "Crude Oil Inventories", "impact": "Low"}, ["WTI"]),
        ({"title": "Bank Holiday", "impact": "Holiday"}, ["EURUSD", "WTI", "AAPL"]),
        ({"title": "Quarterly results", "ticker": "AAPL.US"}, ["AAPL"]),
    ],
)
def test_an_entry_names_the_board_markets_that_it_touches(
    calendar, get_items, entry, expected_symbols
):
    calendar.poll([calendar.build_entry(**entry)])

    [item] = get_items(["EURUSD", "WTI", "BTCUSD", "DAX", "AAPL"])

    assert item["symbols"] == expected_symbols


def test_symbol_and_impact_filter_the_entries(calendar, get_items):
    calendar.poll(
        [
            calendar.build_entry("Retail Sales m/m", "GBP"),
            calendar.build_entry("Car Sales", "GBP", "Low"),
            calendar.build_entry("Retail Sales m/m", "JPY"),
        ]
    )

    items = get_items(["USDJPY"], symbol="cable", impact="medium")

    assert [(item["currency"], item["title"]) for item in items] == [("GBP", "Retail Sales m/m")]


def test_the_actual_figure_appears_only_once_the_time_has_come(calendar, scenario, get_items):
    calendar.poll([calendar.build_entry("CPI y/y", actual="3.4%")])
    [early_item] = get_items(["EURUSD"])

    scenario.advance_time(hours=2, run_tasks=False)
    [late_item] = get_items(["EURUSD"])

    assert (early_item["actual"], late_item["actual"]) == (None, "3.4%")


@pytest.mark.parametrize(
    ("title", "currency", "hours", "expected_forecasts"),
    [
        ("Factory Output MoM Prel", "USD", 2, ["1.0%"]),
        ("Factory Output m/m", "USD", 2.1, ["1.0%"]),
        ("Factory Output m/m", "USD", 3, [None, "1.0%"]),
        ("Factory Output y/y", "USD", 2.1, [None, "1.0%"]),
        ("Factory Output m/m", "EUR", 2.1, [None, "1.0%"]),
    ],
)
def test_release_listed_with_other_wording_or_minutes_is_one_item(
    calendar, get_items, title, currency, hours, expected_forecasts
):
    calendar.poll(
        [
            calendar.build_entry("Factory Output m/m"),
            calendar.build_entry(title, currency, "Medium", hours, forecast="1.0%"),
        ]
    )

    items = get_items(["EURUSD"])

    assert [item["forecast"] for item in items] == expected_forecasts
    assert items[0]["impact"] == "high"


def test_similar_entries_with_different_actual_figures_stay_apart(calendar, get_items):
    calendar.poll(
        [
            calendar.build_entry("Factory Output m/m", hours=-1, actual="0.7%"),
            calendar.build_entry("Factory Output m/m Prel", hours=-1, actual="0.9%"),
        ]
    )

    assert [item["actual"] for item in get_items(["EURUSD"])] == ["0.7%", "0.9%"]


def test_final_and_preliminary_entries_stay_apart(calendar, get_items):
    titles = ["Factory Output m/m Final", "Factory Output m/m Prel"]
    calendar.poll([calendar.build_entry(title) for title in titles])

    assert sorted(item["title"] for item in get_items(["EURUSD"])) == titles


def test_next_releases_are_future_and_high_impact(calendar, get_items):
    calendar.poll(
        [
            calendar.build_entry("Retail Sales m/m", hours=-1),
            calendar.build_entry("Factory Orders", impact="Medium", hours=1),
            calendar.build_entry("GDP q/q", "EUR", hours=30),
            calendar.build_entry("CPI y/y", hours=3),
        ]
    )

    items = get_items(["EURUSD"], "/calendar/next")

    assert [item["title"] for item in items] == ["CPI y/y", "GDP q/q"]


def test_the_lines_of_one_release_are_one_next_release(calendar, get_items):
    calendar.poll(
        [
            calendar.build_entry("Core CPI m/m", forecast="0.3%"),
            calendar.build_entry("CPI", forecast="331.2"),
            calendar.build_entry("CPI y/y", forecast="3.1%"),
        ]
    )

    items = get_items(["EURUSD"], "/calendar/next")

    assert [(item["label"], item["forecast"]) for item in items] == [("US inflation", "3.1%")]


def test_next_inflation_release_quotes_a_rate_before_the_index_level(calendar, get_items):
    calendar.poll(
        [
            calendar.build_entry("CPI", forecast="331.2"),
            calendar.build_entry("CPI m/m", forecast="0.4%"),
        ]
    )

    assert [item["forecast"] for item in get_items(["EURUSD"], "/calendar/next")] == ["0.4%"]


@pytest.mark.parametrize(
    ("title", "currency", "expected"),
    [
        ("Main Refinancing Rate", "EUR", "ECB rate decision"),
        ("ECB Press Conference", "EUR", "ECB Press Conference"),
        ("10-Year Note Auction", "USD", "USD 10-Year Note Auction"),
    ],
)
def test_a_label_names_the_economy_once(calendar, get_items, title, currency, expected):
    calendar.poll([calendar.build_entry(title, currency)])

    assert [item["label"] for item in get_items(["EURUSD"])] == [expected]


def test_an_entry_links_the_event_that_reports_it(services, scenario, calendar, get_items):
    title = "US inflation rises to 3.4%, above the 3.1% forecast"
    calendar.poll([calendar.build_entry("CPI y/y")])
    scenario.advance_time(hours=2, run_tasks=False)

    ingest_items(services, [build_news_item(title, "Wire", "", scenario.now)])

    assert [item["event"]["title"] for item in get_items(["EURUSD"])] == [title]
