"""When a read posts, what move it implies, and when that move is used up."""

from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from app.scoring.types import Direction

STRONG_READ_THRESHOLD = 40
SIGN_CHANGE_THRESHOLD = 25
STORY_MIN_WEIGHT = 30
# How long a read drives "since read" and No-Chase, and when it is graded.
READ_LIFETIME = timedelta(hours=24)

MIN_TARGET_MOVE_PCT = Decimal("0.2")

STRETCHED_PCT = 75
NO_CHASE_PCT = 100


class ChaseStatus(StrEnum):
    STRETCHED = "stretched"
    NO_CHASE = "no_chase"


def find_strong_read_direction(
    previous_net: int, previous_nonzero_net: int, net: int
) -> Direction | None:
    """Return the direction of the strong read that a change of the net posts, if it posts one."""
    sign = 1 if net > 0 else -1
    has_crossed = sign * previous_net < STRONG_READ_THRESHOLD <= abs(net)
    has_changed_sign = sign * previous_nonzero_net < 0 and abs(net) >= SIGN_CHANGE_THRESHOLD
    if not (has_crossed or has_changed_sign):
        return None
    return Direction.BULL if net > 0 else Direction.BEAR


def calculate_target_move_pct(mean_daily_move_pct: Decimal, strength: int) -> Decimal:
    target = mean_daily_move_pct * (Decimal("0.5") + Decimal(strength) / 200)
    return max(target, MIN_TARGET_MOVE_PCT).quantize(Decimal("0.01"), ROUND_HALF_UP)


def calculate_directional_move(direction: Direction, move_pct: Decimal) -> Decimal:
    """Return `move_pct` signed so that a move in the read's direction is positive."""
    return move_pct if direction == Direction.BULL else -move_pct


def calculate_used_pct(
    direction: Direction, move_pct: Decimal, target_move_pct: Decimal
) -> Decimal:
    """Return the percentage of the implied move that the price has made; negative if against."""
    return calculate_directional_move(direction, move_pct) * 100 / target_move_pct


def find_chase_status(used_pct: Decimal) -> ChaseStatus | None:
    if used_pct >= NO_CHASE_PCT:
        return ChaseStatus.NO_CHASE
    if used_pct >= STRETCHED_PCT:
        return ChaseStatus.STRETCHED
    return None
