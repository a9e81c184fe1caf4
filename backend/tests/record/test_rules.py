from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.record.rules import Z_95, calculate_wilson_interval, find_grade_result, find_verdict
from app.scoring.types import Direction

samples = st.integers(1, 1_000_000).flatmap(
    lambda judged_count: st.tuples(st.integers(0, judged_count), st.just(judged_count))
)


@pytest.mark.parametrize(
    ("move_pct", "bull_result", "bear_result"),
    [
        ("0.1000001", "hit", "miss"),
        ("0.1", "flat", "flat"),
        ("0", "flat", "flat"),
        ("-0.1", "flat", "flat"),
        ("-0.1000001", "miss", "hit"),
    ],
)
def test_result_depends_on_direction_and_the_flat_band(move_pct, bull_result, bear_result):
    assert find_grade_result(Direction.BULL, Decimal(move_pct)) == bull_result
    assert find_grade_result(Direction.BEAR, Decimal(move_pct)) == bear_result


@pytest.mark.parametrize(
    ("hit_count", "judged_count", "expected"),
    [(50, 100, (0.4038, 0.5962)), (0, 10, (0, 0.2775)), (1, 1, (0.2065, 1))],
)
def test_wilson_interval_matches_reference_values(hit_count, judged_count, expected):
    assert calculate_wilson_interval(hit_count, judged_count) == pytest.approx(expected, abs=1e-4)


@given(samples)
def test_wilson_interval_contains_the_rate_and_stays_in_the_unit_range(sample):
    hit_count, judged_count = sample
    low, high = calculate_wilson_interval(hit_count, judged_count)
    assert 0 <= low <= hit_count / judged_count <= high <= 1


@given(samples)
def test_wilson_bounds_solve_the_score_equation(sample):
    hit_count, judged_count = sample
    for bound in calculate_wilson_interval(hit_count, judged_count):
        squared_distance = (hit_count / judged_count - bound) ** 2
        assert squared_distance == pytest.approx(Z_95**2 * bound * (1 - bound) / judged_count)


@given(samples)
def test_wilson_interval_narrows_with_more_reads_at_the_same_rate(sample):
    hit_count, judged_count = sample
    low, high = calculate_wilson_interval(hit_count, judged_count)
    larger_low, larger_high = calculate_wilson_interval(2 * hit_count, 2 * judged_count)
    assert larger_high - larger_low < high - low


@pytest.mark.parametrize(
    ("hit_count", "judged_count", "expected"),
    [
        (0, 0, "too_few"),
        (29, 29, "too_few"),
        (30, 30, "above_chance"),
        (60, 100, "above_chance"),
        (59, 100, "within_chance"),
        (41, 100, "within_chance"),
        (40, 100, "below_chance"),
    ],
)
def test_verdict_compares_the_interval_with_chance(hit_count, judged_count, expected):
    assert find_verdict(hit_count, judged_count) == expected
