from collections import Counter
from decimal import Decimal
from types import SimpleNamespace
from uuid import uuid4

from hypothesis import given
from hypothesis import strategies as st

from app.domain.market_state.shares import calculate_shares
from app.scoring.types import Direction

headlines = st.builds(
    SimpleNamespace,
    headline_id=st.builds(uuid4),
    direction=st.sampled_from(Direction),
    driver=st.sampled_from([None, "us_rates", "us_jobs", "price_move"]),
    weight=st.integers(1, 10_000).map(lambda hundredths: Decimal(hundredths) / 100),
)
windows = st.lists(headlines, min_size=1, max_size=40)


@given(windows)
def test_percentages_add_up_at_every_level(window):
    shares = calculate_shares(window)
    side_sums = Counter()
    for group in shares.groups:
        side_sums[group.direction] += group.percent
        assert shares.sum_percents(group.headlines) == group.percent
    assert side_sums == Counter(shares.side_percents)
    assert side_sums.total() == 100


@given(windows)
def test_a_percentage_is_within_one_point_of_the_exact_share(window):
    shares = calculate_shares(window)
    for headline in window:
        exact_percent = headline.weight * 100 / shares.balance.total_weight
        assert abs(shares.headline_percents[headline.headline_id] - exact_percent) < 1


def test_an_empty_window_has_no_shares():
    assert set(calculate_shares([]).side_percents.values()) == {0}
