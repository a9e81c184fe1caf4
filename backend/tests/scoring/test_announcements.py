from decimal import Decimal

import pytest

from app.scoring.announcements.types import Forecast
from app.scoring.scorer import score_headline
from tests.scoring.lookup import get_directions, get_score, get_weight


@pytest.mark.parametrize(
    ("title", "symbol", "expected"),
    [
        ("US GDP second estimate for the 1st quarter 2.9% vs 2.2 estimate", "DXY", "bull"),
        ("US PPI MoM Actual 0.5% (Forecast 0.3%, Previous 0.3%)", "DXY", "bull"),
        ("UK CPI falls to 2.9% vs 2.6% expected", "GBPUSD", "bull"),
        ("UK CPI rises to 2.4% (exp. 2.6%)", "GBPUSD", "bear"),
        ("UK GDP -0.2% vs -0.5% expected", "GBPUSD", "bull"),
        ("UK unemployment rate 4.6% vs 4.3% expected", "GBPUSD", "bear"),
        ("UK retail sales rise less than expected", "GBPUSD", "bear"),
        ("Canada employment change 61K vs 15K expected", "USDCAD", "bear"),
        ("Eurozone GDP QoQ 3rd Est 0.5% vs 0.3% expected", "EURUSD", "bull"),
        ("US final May services PMI 52.2 vs 53.4 prelim", "DXY", "bear"),
        ("Canada Net Change in Employment came in at 9K, below forecasts (20K)", "USDCAD", "bull"),
        ("Australia March jobs -12,5K vs -30K expected", "AUDUSD", "bull"),
        ("US OCT. CONSUMER PRICES RISE 2.4% Y/Y; EST. 2.6%", "DXY", "bear"),
        ("US March PCE core prices +0.1% m/m vs +0.3% expected", "DXY", "bear"),
        ("U.S. added 95,000 jobs in March, short of the 140,000 estimate", "DXY", "bear"),
        ("Canada sheds 22,000 jobs in March vs 40,000 expected", "USDCAD", "bull"),
        ("China GDP 4.1% vs 4.8% expected", "HSI", "bear"),
    ],
)
def test_figure_against_forecast_decides_the_direction(title, symbol, expected):
    assert get_directions(title)[symbol] == expected


@pytest.mark.parametrize(
    ("title", "symbol", "expected"),
    [
        ("Cisco EPS $0.91 vs $0.95 expected", "CSCO", "bear"),
        ("Cisco revenue $14.2B vs $13.9B expected", "CSCO", "bull"),
        ("EIA crude oil inventories +2.1M vs -0.8M expected", "WTI", "bear"),
    ],
)
def test_company_and_inventory_figures_are_compared(title, symbol, expected):
    assert get_directions(title)[symbol] == expected


@pytest.mark.parametrize(
    "title",
    [
        "Inflation in Malawi jumps more than expected",
        "Peru CPI 4.1% vs 3.5% expected",
        "Inflation in Freedonia jumps more than expected",
        "Hungary's central bank raises rates",
    ],
)
def test_uncovered_economy_links_nothing(title):
    assert get_directions(title) == {}


@pytest.mark.parametrize(
    ("title", "symbol"),
    [
        ("UK CPI 2.6% vs 2.6% expected", "GBPUSD"),
        ("RBA leaves cash rate unchanged, as expected", "AUDUSD"),
    ],
)
def test_first_tier_outcome_without_direction_links_its_currency(title, symbol):
    assert get_directions(title)[symbol] == "neutral"


@pytest.mark.parametrize(
    ("title", "symbol"),
    [
        ("Bank Rate increased to 5% - June summary and minutes", "GBPUSD"),
        ("RBA lift cash rate to 5%, as expected", "AUDUSD"),
    ],
)
def test_decision_in_a_wire_format_has_full_weight(title, symbol):
    assert get_weight(title, symbol) >= 80


def test_minutes_are_not_a_new_decision():
    assert get_weight("RBA raised rates to curb demand, minutes show", "AUDUSD") <= 40


def test_surprise_hold_links_its_currency():
    assert "NZDUSD" in get_directions("RBNZ keeps rates on hold in surprise decision")


def test_minor_figure_that_matches_its_forecast_links_nothing():
    assert get_directions("UK industrial production 0.2% vs 0.2% expected") == {}


def test_hold_when_a_rise_was_forecast_weighs_on_the_currency():
    forecast = Forecast(value=Decimal("4.25"), previous=Decimal("4.00"))

    scores = score_headline("Bank of England holds rates at 4%", forecast)

    assert (scores[0].symbol, scores[0].direction) == ("GBPUSD", "bear")


def test_hold_takes_the_direction_of_its_guidance():
    assert get_directions("ECB holds rates but signals hikes ahead")["EURUSD"] == "bull"


@pytest.mark.parametrize(
    "routine_title",
    ["ECB's Kazaks says more rate hikes may be needed", "Euro climbs to a weekly high"],
)
def test_decision_outweighs_routine_news(routine_title):
    decision_weight = get_weight("ECB raises rates by 25 basis points", "EURUSD")

    assert decision_weight >= 80
    assert 15 <= get_weight(routine_title, "EURUSD") <= 35


def test_larger_surprise_has_greater_strength():
    large = get_score("US CPI 3.5% vs 3.1% expected", "DXY")
    small = get_score("US CPI 3.2% vs 3.1% expected", "DXY")

    assert large.strength > small.strength


def test_spillover_follows_the_size_of_the_release():
    minor = get_directions("US building permits 1.45M vs 1.42M expected")
    modest = get_directions("US jobless claims 221K vs 224K expected")
    large = get_directions("US CPI 3.6% vs 3.1% expected")

    assert set(minor) <= {"DXY", "EURUSD"}
    assert len(modest) <= 7
    assert {"EURUSD", "NZDUSD", "XAUUSD", "XAGUSD", "SPX"} <= set(large)


def test_reaction_to_a_decision_is_price_action():
    assert get_score("Yen jumps after BoJ raises rates", "USDJPY").driver == "price_move"


def test_release_that_names_no_economy_links_nothing():
    assert get_directions("Inflation jumps more than expected") == {}


def test_decision_without_direction_links_every_market_of_its_currency():
    directions = get_directions("Bank of Japan leaves rates unchanged")

    assert directions == dict.fromkeys(["USDJPY", "EURJPY", "GBPJPY", "AUDJPY"], "neutral")


def test_member_state_counts_for_less_than_the_euro_area():
    member_weight = get_weight("Spain CPI 3.3% vs 3.0% expected", "EURUSD")

    assert member_weight < get_weight("Eurozone CPI 3.3% vs 3.0% expected", "EURUSD") / 2


def test_decision_given_as_a_cause_links_its_currency():
    assert get_directions("Stocks slide after Fed raises rates")["DXY"] == "bull"
