"""A market's change over an interval, and the headlines that account for it."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from app.domain.market_state.weights import Lean
from app.domain.reads.models import TriggerType
from app.scoring.types import Direction

SHIFT_DURATION = timedelta(hours=4)
MIN_NOTABLE_NET_CHANGE = 5
MIN_NOTABLE_STRENGTH_CHANGE = 10
# The net of a window that holds only headlines of one direction.
DIRECTION_NETS = {Direction.BULL: 100, Direction.NEUTRAL: 0, Direction.BEAR: -100}


def calculate_signed_strength(strength: int, net_weight: int) -> int:
    return -strength if net_weight < 0 else strength


class StatePoint(NamedTuple):
    lean: Lean = Lean.QUIET
    net_weight: int = 0
    strength: int = 0
    changed_at: datetime | None = None

    @property
    def signed_strength(self) -> int:
        return calculate_signed_strength(self.strength, self.net_weight)


class ScoreChange(NamedTuple):
    """A score that entered the window (HEADLINE) or left it (EXPIRY or CORRECTION)."""

    cause: TriggerType
    headline_id: UUID
    event_id: UUID
    direction: Direction
    driver: str | None
    weight: Decimal


@dataclass(frozen=True)
class Flow:
    """The changes that share a cause and a direction."""

    cause: TriggerType
    direction: Direction
    changes: list[ScoreChange]

    @cached_property
    def weight(self) -> Decimal:
        return sum((change.weight for change in self.changes), Decimal(0))

    @property
    def is_arrival(self) -> bool:
        return self.cause == TriggerType.HEADLINE


@dataclass(frozen=True)
class Shift:
    market_id: str
    before: StatePoint
    after: StatePoint

    @property
    def net_change(self) -> int:
        return self.after.net_weight - self.before.net_weight

    @property
    def strength_change(self) -> int:
        return self.after.signed_strength - self.before.signed_strength

    @property
    def is_net_steady(self) -> bool:
        return self.before.lean == self.after.lean and abs(self.net_change) < MIN_NOTABLE_NET_CHANGE

    @property
    def is_slight(self) -> bool:
        return self.is_net_steady and abs(self.strength_change) < MIN_NOTABLE_STRENGTH_CHANGE

    @property
    def has_changed(self) -> bool:
        before, after = self.before, self.after
        return bool(self.net_change) or (before.lean, before.strength) != (
            after.lean,
            after.strength,
        )


@dataclass(frozen=True)
class ExplainedShift(Shift):
    changes: list[ScoreChange]

    def calculate_effect(self, flow: Flow) -> Decimal:
        """Return how far `flow` moved the net in the shift's direction, times the total weight.

        An arrival moves the net toward its direction's own net in proportion to its weight, and a
        departure does the reverse. The effects sum to |net change| times the new total weight.
        With a steady net, the effect is measured on the signed strength instead.
        """
        origin, change = (
            (0, self.strength_change)
            if self.is_net_steady
            else (self.before.net_weight, self.net_change)
        )
        effect = flow.weight * (DIRECTION_NETS[flow.direction] - origin)
        return effect if flow.is_arrival == (change >= 0) else -effect

    @cached_property
    def flows(self) -> list[Flow]:
        """The flows from the largest effect in the shift's direction to the largest against it."""
        groups: dict[tuple[TriggerType, Direction], list[ScoreChange]] = defaultdict(list)
        for change in self.changes:
            groups[change.cause, change.direction].append(change)
        flows = [
            Flow(cause, direction, groups[cause, direction])
            for cause, direction in sorted(groups, reverse=True)
        ]
        return sorted(flows, key=self.calculate_effect, reverse=True)

    def list_flows(self, cause: TriggerType) -> list[Flow]:
        """Heaviest first."""
        flows = (flow for flow in self.flows if flow.cause == cause)
        return sorted(flows, key=lambda flow: flow.weight, reverse=True)

    @property
    def arrived_event_ids(self) -> set[UUID]:
        return {change.event_id for change in self.changes if change.cause == TriggerType.HEADLINE}

    @property
    def has_new_information(self) -> bool:
        return any(change.cause != TriggerType.EXPIRY for change in self.changes)

    @cached_property
    def main_flow(self) -> Flow | None:
        """The largest cause of the change; without a clear one, the heaviest new information."""
        if not self.is_slight and (self.net_change or self.is_net_steady):
            return next((flow for flow in self.flows if self.calculate_effect(flow) > 0), None)
        causes = (TriggerType.HEADLINE, TriggerType.CORRECTION, TriggerType.EXPIRY)
        return next((flow for cause in causes for flow in self.list_flows(cause)), None)

    @property
    def cause(self) -> TriggerType:
        return self.main_flow.cause if self.main_flow else TriggerType.EXPIRY

    @cached_property
    def causing_event_ids(self) -> set[UUID]:
        """The events of the main flow, when that flow is an arrival."""
        flow = self.main_flow
        return {change.event_id for change in flow.changes} if flow and flow.is_arrival else set()

    @cached_property
    def lead_headline_id(self) -> UUID | None:
        """The heaviest headline of the main flow, when that flow is an arrival."""
        flow = self.main_flow
        if flow is None or not flow.is_arrival:
            return None
        return max(flow.changes, key=lambda change: (change.weight, change.headline_id)).headline_id
