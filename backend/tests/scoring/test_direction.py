import pytest

from tests.scoring.lookup import get_directions, list_directed_symbols


def test_quote_currency_inverts_the_pair():
    directions = get_directions("Pound surges")

    assert directions == {"GBPUSD": "bull", "GBPJPY": "bull", "EURGBP": "bear"}


def test_currency_named_after_its_pair_is_inverted():
    assert get_directions("USD/JPY: Yen to strengthen further") == {"USDJPY": "bear"}


def test_each_subject_gets_its_own_direction():
    directions = get_directions("Pfizer jumps while Merck tumbles")

    assert directions == {"PFE": "bull", "MRK": "bear"}


def test_listed_subjects_share_a_direction():
    assert get_directions("Gold and silver tumble") == {"XAUUSD": "bear", "XAGUSD": "bear"}


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Silver fails to extend gains", "bear"),
        ("Silver snaps three-day rally", "bear"),
        ("Silver rally fades", "bear"),
        ("Silver erases losses", "bull"),
        ("Silver bounces off lows", "bull"),
        ("Silver off 0.8%", "bear"),
    ],
)
def test_negation_and_reversal_invert_the_move(title, expected):
    assert get_directions(title)["XAGUSD"] == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Cisco beats estimates but cuts guidance", "bear"),
        ("Cisco misses estimates but raises guidance", "bull"),
        ("Cisco shares jump despite earnings miss", "bull"),
    ],
)
def test_contrast_decides_a_company_headline(title, expected):
    assert get_directions(title)["CSCO"] == expected


@pytest.mark.parametrize(
    ("title", "symbol"),
    [
        ("Silver steady ahead of data", "XAGUSD"),
        ("GBP/USD consolidates in a narrow range", "GBPUSD"),
        ("Oracle to report results on Monday", "ORCL"),
    ],
)
def test_headline_without_direction_is_neutral(title, symbol):
    assert get_directions(title) == {symbol: "neutral"}


@pytest.mark.parametrize(
    ("title", "expected"),
    [("Nvidia faces new export restrictions", "bear"), ("Nvidia wins a tariff exemption", "bull")],
)
def test_trade_barriers_weigh_on_the_company_they_hit(title, expected):
    assert get_directions(title)["NVDA"] == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Ford loses a court case over warranty claims", "bear"),
        ("Ford wins a court case over warranty claims", "bull"),
        ("Regulators open a probe into Ford brakes", "bear"),
        ("Moody's downgrades Ford to junk", "bear"),
        ("Ford halts shipments of its best-selling truck", "bear"),
        ("Ford lowers its guidance for the year", "bear"),
        ("Ford wins a large fleet order", "bull"),
    ],
)
def test_company_event_has_its_direction(title, expected):
    assert get_directions(title) == {"F": expected}


@pytest.mark.parametrize(
    "title",
    [
        "Stocks to watch today: Nike, Intel, Pfizer and more",
        "Biggest premarket movers: Boeing, Tesla, Merck",
    ],
)
def test_list_of_companies_has_no_direction(title):
    assert list_directed_symbols(title) == []


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("BoE's Greene says rates may have to rise again", "bull"),
        ("BoE's Mann sees no room for cuts this year", "bull"),
        ("BoE's Dhingra says policy is too tight and wants lower rates", "bear"),
        ("BoE's Bailey pushes back against bets on hikes", "bear"),
    ],
)
def test_central_bank_remark_has_its_stance(title, expected):
    assert get_directions(title)["GBPUSD"] == expected


@pytest.mark.parametrize(
    "title",
    ["BoE's Bailey declines to comment on hikes", "Rail operator hikes fares across Britain"],
)
def test_mention_of_hikes_has_no_direction(title):
    assert list_directed_symbols(title) == []


@pytest.mark.parametrize(
    "title",
    [
        "Tanker hit by a drone off Yemen",
        "Three oil tankers attacked in the Strait of Hormuz",
        "Blast shuts Libya's main export terminal",
    ],
)
def test_supply_shock_supports_oil(title):
    assert get_directions(title)["BRENT"] == "bull"
