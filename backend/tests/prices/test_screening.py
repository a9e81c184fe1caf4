from datetime import UTC, datetime, timedelta
from decimal import Decimal
from random import Random

import pytest

from app.domain.prices.quotes import Quote
from app.domain.prices.screening import Screening, SplitPolicy

NOON = datetime(2027, 1, 12, 17, tzinfo=UTC)
CLOSE_TIME = datetime(2027, 1, 12, 21, tzinfo=UTC)
OPEN_TIME = datetime(2027, 1, 13, 14, 30, tzinfo=UTC)


def build_quotes(prices, symbol="AAPL", start=NOON, step_seconds=60):
    return [
        Quote(symbol, start + timedelta(seconds=index * step_seconds), Decimal(str(price)), 60)
        for index, price in enumerate(prices)
    ]


def screen_quotes(quotes, policy=SplitPolicy.INFER, is_complete=False):
    screening = Screening([], policy, is_complete)
    screening.screen_quotes(None, quotes, ())
    return screening


def list_prices(quotes):
    return [float(quote.price) for quote in quotes]


@pytest.mark.parametrize(
    "outliers",
    [[19800], [1.98], [1980], [19.8], [0.01], [396], [215], [180], [99, 99], [19800] * 200],
    ids=lambda outliers: f"{len(outliers)}x{outliers[0]}",
)
def test_outliers_that_revert_are_dropped(outliers):
    screening = screen_quotes(build_quotes([198, 198, *outliers, 198]))
    assert (list_prices(screening.accepted), screening.held) == ([198] * 3, [])


@pytest.mark.parametrize(
    ("symbol", "prices"),
    [
        ("AAPL", [200, 120, 118, 121]),
        ("AAPL", [200, 170, 140, 110, 108, 109]),
        ("AAPL", [200, 290, 285, 295]),
        ("AAPL", [200, 200, *[20] * 31]),
        ("EURCHF", [1.2, 0.98, 0.97, 0.98]),
        ("VIX", [17, 20, 17.5]),
    ],
)
def test_real_move_is_accepted(symbol, prices):
    assert list_prices(screen_quotes(build_quotes(prices, symbol)).accepted) == prices


def test_jump_is_held_until_two_quotes_follow():
    screening = screen_quotes(build_quotes([200, 120, 118]))
    assert (list_prices(screening.accepted), list_prices(screening.held)) == ([200], [120, 118])


def test_one_later_quote_confirms_a_jump_at_the_end_of_a_file():
    screening = screen_quotes(build_quotes([200, 120, 118]), is_complete=True)
    assert list_prices(screening.accepted) == [200, 120, 118]


def test_outlier_does_not_hide_the_crash_after_it():
    screening = screen_quotes(build_quotes([200, 200, 20000, 150, 150, 150]))
    assert list_prices(screening.accepted) == [200, 200, 150, 150, 150]


def test_outlier_as_the_first_quote_is_dropped():
    assert list_prices(screen_quotes(build_quotes([19800, 198, 199])).accepted) == [198, 199]


@pytest.mark.parametrize(
    ("policy", "price", "expected_ratios", "expected_count"),
    [
        (SplitPolicy.INFER, 20.2, [10], 41),
        (SplitPolicy.INFER, 51, [4], 41),
        (SplitPolicy.INFER, 1600, [Decimal("0.125")], 41),
        (SplitPolicy.INFER, 100, [1], 41),
        (SplitPolicy.INFER, 120, [], 41),
        (SplitPolicy.IGNORE, 100, [], 41),
        (SplitPolicy.WAIT, 20.2, [], 1),
        (SplitPolicy.IGNORE, 20.2, [], 41),
        (SplitPolicy.IGNORE, 2020, [Decimal("0.1")], 41),
    ],
)
def test_opening_jump_follows_the_split_policy(policy, price, expected_ratios, expected_count):
    quotes = build_quotes([200], start=CLOSE_TIME) + build_quotes([price] * 40, start=OPEN_TIME)
    screening = screen_quotes(quotes, policy)
    assert [split.ratio for split in screening.splits] == expected_ratios
    assert len(screening.accepted) == expected_count


@pytest.mark.parametrize("seed", range(10))
def test_random_walk_loses_exactly_its_outliers(seed):
    random = Random(seed)
    prices = [100.0]
    for _ in range(199):
        prices.append(round(prices[-1] * random.gauss(1, 0.003), 2))
    outlier_indexes = random.sample(range(3, 195, 3), 12)
    factors = {index: random.choice([0.01, 0.1, 0.5, 1.2, 10, 100]) for index in outlier_indexes}
    quotes = build_quotes([price * factors.get(index, 1) for index, price in enumerate(prices)])

    expected = [price for index, price in enumerate(prices) if index not in factors]
    assert list_prices(screen_quotes(quotes).accepted) == expected
