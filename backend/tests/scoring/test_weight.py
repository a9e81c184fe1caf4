import pytest

from tests.scoring.lookup import get_score


@pytest.mark.parametrize(
    ("larger", "smaller", "symbol"),
    [
        ("Gold plunges", "Gold falls", "XAUUSD"),
        ("Gold falls", "Gold edges lower", "XAUUSD"),
        ("Tesla falls 9%", "Tesla falls 0.5%", "TSLA"),
        ("US inflation unexpectedly rises", "US inflation rises slightly", "DXY"),
        ("US inflation cools more than expected", "US inflation cools", "XAUUSD"),
        ("US CPI 3.4% vs 3.1% expected", "US CPI rises", "XAUUSD"),
    ],
)
def test_larger_event_has_greater_strength(larger, smaller, symbol):
    assert get_score(larger, symbol).strength > get_score(smaller, symbol).strength


@pytest.mark.parametrize(
    ("greater", "lesser", "symbol"),
    [
        pytest.param("Oil falls", "Rupee gains as oil falls", "WTI", id="mention"),
        pytest.param("Nike profit falls", "Nike shares fall", "NKE", id="price recap"),
        pytest.param("Nike profit falls", "Why I'm selling Nike", "NKE", id="opinion"),
    ],
)
def test_relevance_falls_with_distance_from_the_news(greater, lesser, symbol):
    assert get_score(greater, symbol).relevance > get_score(lesser, symbol).relevance


def test_neutral_headline_weighs_less_than_a_slight_move():
    neutral = get_score("Gold steady", "XAUUSD")
    slight = get_score("Gold edges up", "XAUUSD")

    assert neutral.strength * neutral.relevance < slight.strength * slight.relevance
