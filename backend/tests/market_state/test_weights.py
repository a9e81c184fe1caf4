from decimal import Decimal
from typing import NamedTuple

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st

from app.domain.headlines.weight import calculate_weight
from app.domain.market_state.weights import (
    Lean,
    calculate_balance,
    calculate_tipping_weight,
    is_thin_news,
)
from app.scoring.types import Direction


class Headline(NamedTuple):
    direction: Direction
    weight: Decimal


def build_balance(**weights):
    return calculate_balance(
        Headline(Direction(direction), Decimal(str(weight)))
        for direction, weight in weights.items()
    )


weights = st.builds(
    calculate_weight, st.integers(1, 100), st.integers(1, 100).map(lambda percent: percent / 100)
)
windows = st.lists(st.builds(Headline, st.sampled_from(Direction), weights), min_size=1)


def test_weight_is_exact():
    assert calculate_weight(100, 0.3) == 30


def test_neutral_weight_counts_in_the_total_and_on_neither_side():
    assert build_balance(bull=60, neutral=60).net_weight == 50


@pytest.mark.parametrize(("bull", "bear", "expected"), [(62.25, 37.75, 25), (37.75, 62.25, -25)])
def test_net_rounds_half_away_from_zero(bull, bear, expected):
    assert build_balance(bull=bull, bear=bear).net_weight == expected


@pytest.mark.parametrize(
    ("weights", "expected"),
    [
        ({}, Lean.QUIET),
        ({"neutral": 80}, Lean.QUIET),
        ({"bull": 62.5, "bear": 37.5}, Lean.BULLISH),
        ({"bull": 62, "bear": 38}, Lean.MIXED),
        ({"bull": 38, "bear": 62}, Lean.MIXED),
        ({"bull": 37.5, "bear": 62.5}, Lean.BEARISH),
    ],
)
def test_lean_changes_at_a_net_of_25(weights, expected):
    assert build_balance(**weights).lean == expected


def test_strength_of_a_lone_headline_is_its_weight():
    assert build_balance(bear=42).strength == 42


def test_strength_equals_the_absolute_net_from_a_total_of_100():
    assert build_balance(bull=40, bear=160).strength == 60


def test_weightless_headlines_give_a_net_of_zero():
    assert build_balance(bull=0).net_weight == 0


@pytest.mark.parametrize(("total_weight", "expected"), [(49.99, True), (50, False)])
def test_news_is_thin_under_a_total_of_50(total_weight, expected):
    assert is_thin_news(total_weight) is expected


@given(windows)
def test_shares_sum_to_one(window):
    balance = calculate_balance(window)
    shares = [balance.calculate_share(headline.weight) for headline in window]
    assert sum(shares) == pytest.approx(1)


@given(windows)
def test_net_stays_within_100_of_zero(window):
    assert -100 <= calculate_balance(window).net_weight <= 100


@given(windows, st.randoms())
def test_order_of_arrival_does_not_change_the_balance(window, random):
    assert calculate_balance(random.sample(window, len(window))) == calculate_balance(window)


@given(windows)
def test_tipping_weight_is_the_least_that_changes_the_lean(window):
    balance = calculate_balance(window)
    assume(balance.lean != Lean.QUIET)
    direction, weight = calculate_tipping_weight(balance)
    assert balance.add_weight(direction, weight).lean != balance.lean
    assert balance.add_weight(direction, weight - 1).lean == balance.lean
