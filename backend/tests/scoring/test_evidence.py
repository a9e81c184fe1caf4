import pytest

from tests.scoring.lookup import get_score


def get_phrases(title, symbol):
    return [title[start:end] for start, end in get_score(title, symbol).phrases]


def test_phrases_of_a_price_report_are_the_subject_and_its_move():
    title = "“Gold” tumbles in London as Treasury yields climb"

    assert get_phrases(title, "XAUUSD") == ["Gold", "tumbles"]


def test_phrases_of_a_release_are_its_name_and_figures():
    assert get_phrases("UK CPI 2.9% vs 2.6% expected", "GBPUSD") == ["UK CPI 2.9%", "2.6%"]


def test_phrases_belong_to_their_own_market():
    title = "Pfizer jumps while Merck tumbles"

    assert get_phrases(title, "MRK") == ["Merck tumbles"]


def test_phrases_keep_their_positions_after_an_exchange_prefix():
    assert get_phrases("Apple (NASDAQ:AAPL) plunges", "AAPL") == ["Apple", "plunges"]


@pytest.mark.parametrize(
    ("title", "symbol", "expected"),
    [
        (
            "US inflation cools",
            "XAUUSD",
            "Cooler inflation points to lower US rates, which tends to support gold.",
        ),
        (
            "Yen surges",
            "USDJPY",
            "The headline reports a rise in the yen, which tends to weigh on USD/JPY.",
        ),
        (
            "UBS downgrades Nike",
            "NKE",
            "An analyst has taken a negative view, which tends to weigh on Nike shares.",
        ),
        (
            "UK CPI 2.9% vs 2.6% expected",
            "GBPUSD",
            "The UK inflation figure was hotter than forecast, which tends to support GBP/USD.",
        ),
        (
            "US nonfarm payrolls 240K vs 90K expected",
            "USDJPY",
            "The US jobs report was better than forecast, which tends to support USD/JPY.",
        ),
        (
            "German Ifo business climate 91.5 vs 87.0 expected",
            "EURUSD",
            "The German Ifo survey was better than forecast, which tends to support EUR/USD.",
        ),
        (
            "Tokyo CPI 3.4% vs 2.9% expected",
            "USDJPY",
            "The Tokyo inflation figure was hotter than forecast, which tends to weigh on USD/JPY.",
        ),
        ("Gold steady", "XAUUSD", "The headline gives no clear direction for gold."),
    ],
)
def test_explanation_says_why(title, symbol, expected):
    assert get_score(title, symbol).explanation == expected
