import pytest

from tests.scoring.lookup import get_directions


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
    ("title", "expected"),
    [
        ("UK CPI 2.9% vs 2.6% expected", "bull"),
        ("UK CPI falls to 2.9% vs 2.6% expected", "bull"),
        ("UK CPI rises to 2.4% (exp. 2.6%)", "bear"),
        ("UK GDP -0.2% vs -0.5% expected", "bull"),
        ("UK unemployment rate 4.6% vs 4.3% expected", "bear"),
        ("UK retail sales rise less than expected", "bear"),
    ],
)
def test_surprise_outranks_the_move(title, expected):
    assert get_directions(title)["GBPUSD"] == expected


def test_figure_that_matches_expectations_links_nothing():
    assert get_directions("UK CPI 2.6% vs 2.6% expected") == {}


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
