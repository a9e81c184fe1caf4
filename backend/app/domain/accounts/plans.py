"""The plans and what each allows."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


@dataclass(frozen=True)
class PlanLimits:
    board_limit: int
    weigh_in_limit: int
    strong_read_delay: timedelta


PLAN_LIMITS = {
    Plan.FREE: PlanLimits(board_limit=5, weigh_in_limit=1, strong_read_delay=timedelta(minutes=60)),
    Plan.PRO: PlanLimits(board_limit=30, weigh_in_limit=8, strong_read_delay=timedelta(0)),
}


def get_current_plan(stored_plan: Plan, plan_expires_at: datetime | None, now: datetime) -> Plan:
    """An expired entitlement is free at once, whether or not a job has updated the account."""
    if plan_expires_at is not None and plan_expires_at <= now:
        return Plan.FREE
    return stored_plan
