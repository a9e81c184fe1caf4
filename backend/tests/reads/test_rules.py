from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.domain.reads.rules import (
    calculate_target_move_pct,
    calculate_used_pct,
    find_chase_status,
    find_strong_read_direction,
)
from app.scoring.types import Direction

nets = st.integers(-100, 100)


@pytest.mark.parametrize(
    ("previous_net", "net", "expected"),
    [
        (39, 40, "bull"),
        (38, 39, None),
        (40, 90, None),
        (60, 40, None),
        (-39, -40, "bear"),
        (-38, -39, None),
        (-40, -90, None),
    ],
)
def test_crossing_40_outward_posts(previous_net, net, expected):
    assert find_strong_read_direction(previous_net, previous_net, net) == expected


@pytest.mark.parametrize(
    ("previous_net", "net", "expected"),
    [(-1, 25, "bull"), (-1, 24, None), (1, -25, "bear"), (1, -24, None), (80, -80, "bear")],
)
def test_a_sign_change_posts_from_25(previous_net, net, expected):
    assert find_strong_read_direction(previous_net, previous_net, net) == expected


@given(nets, nets)
def test_the_rule_treats_both_directions_alike(previous_net, net):
    mirror = {"bull": "bear", "bear": "bull", None: None}
    direction = find_strong_read_direction(previous_net, previous_net, net)
    assert find_strong_read_direction(-previous_net, -previous_net, -net) == mirror[direction]


@given(nets)
def test_an_unchanged_net_never_posts(net):
    assert find_strong_read_direction(net, net, net) is None


@pytest.mark.parametrize(
    ("daily_move", "strength", "expected"),
    [("1.2", 100, "1.2"), ("1.2", 50, "0.9"), ("0.1", 50, "0.2")],
)
def test_target_scales_with_strength_down_to_a_minimum(daily_move, strength, expected):
    assert calculate_target_move_pct(Decimal(daily_move), strength) == Decimal(expected)


@pytest.mark.parametrize(
    ("direction", "move_pct", "expected"),
    [
        ("bull", "0.7499", None),
        ("bull", "0.75", "stretched"),
        ("bull", "0.9999", "stretched"),
        ("bull", "1", "no_chase"),
        ("bull", "-2", None),
        ("bear", "-0.75", "stretched"),
        ("bear", "-1", "no_chase"),
        ("bear", "2", None),
    ],
)
def test_chase_status_changes_at_exactly_75_and_100_percent(direction, move_pct, expected):
    used_pct = calculate_used_pct(Direction(direction), Decimal(move_pct), Decimal(1))
    assert find_chase_status(used_pct) == expected
