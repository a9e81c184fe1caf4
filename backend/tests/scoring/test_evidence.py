import pytest

from tests.scoring.lookup import get_score


def get_phrases(title, symbol):
    return [title[start:end] for start, end in get_score(title, symbol).phrases]


def test_phrases_are_the_subject_its_move_and_the_cause():
    title = "“Gold” tumbles in London as Treasury yields climb"

    assert get_phrases(title, "XAUUSD") == ["Gold", "tumbles", "Treasury yields climb"]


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
        ("Gold steady", "XAUUSD", "The headline gives no clear direction for gold."),
    ],
)
def test_explanation_says_why(title, symbol, expected):
    assert get_score(title, symbol).explanation == expected
