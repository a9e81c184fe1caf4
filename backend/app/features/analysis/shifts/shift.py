"""A market's change over an interval, and the headlines that account for it."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from app.domain.market_state.weights import Lean
from app.scoring.types import Direction

SHIFT_DURATION = timedelta(hours=4)
MIN_NOTABLE_NET_CHANGE = 5
# The net of a window that holds only headlines of one direction.
DIRECTION_NETS = {Direction.BULL: 100, Direction.NEUTRAL: 0, Direction.BEAR: -100}


class StatePoint(NamedTuple):
    lean: Lean = Lean.QUIET
    net_weight: int = 0
    strength: int = 0
    changed_at: datetime | None = None

    @property
    def signed_strength(self) -> int:
        return -self.strength if self.net_weight < 0 else self.strength


class DriverFlow(NamedTuple):
    """The headlines of one direction and driver that entered the window, or that left it."""

    is_arrival: bool
    direction: Direction
    driver: str | None
    weight: Decimal
    headline_count: int
    heaviest_weight: Decimal
    heaviest_headline_id: UUID


@dataclass(frozen=True)
class Flow:
    """The headlines of one direction that entered the window, or that left it."""

    is_arrival: bool
    direction: Direction
    parts: list[DriverFlow]

    @cached_property
    def weight(self) -> Decimal:
        return sum((part.weight for part in self.parts), Decimal(0))

    @property
    def headline_count(self) -> int:
        return sum(part.headline_count for part in self.parts)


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
    def is_slight(self) -> bool:
        return self.before.lean == self.after.lean and abs(self.net_change) < MIN_NOTABLE_NET_CHANGE


@dataclass(frozen=True)
class ExplainedShift(Shift):
    driver_flows: list[DriverFlow]

    def calculate_effect(self, flow: Flow) -> Decimal:
        """Return how far `flow` moved the net in the shift's direction, times the total weight.

        A headline pulls the net toward its direction's own net in proportion to its weight, and
        its departure does the reverse. The effects sum to |net change| times the new total weight.
        """
        pull = flow.weight * (DIRECTION_NETS[flow.direction] - self.before.net_weight)
        return pull if flow.is_arrival == (self.net_change >= 0) else -pull

    @cached_property
    def flows(self) -> list[Flow]:
        """The flows from the largest effect in the shift's direction to the largest against it."""
        parts: dict[tuple[bool, Direction], list[DriverFlow]] = defaultdict(list)
        for part in self.driver_flows:
            parts[part.is_arrival, part.direction].append(part)
        flows = [Flow(*key, parts[key]) for key in sorted(parts, reverse=True)]
        return sorted(flows, key=self.calculate_effect, reverse=True)

    @cached_property
    def arrivals(self) -> list[Flow]:
        """Heaviest first."""
        arrivals = (flow for flow in self.flows if flow.is_arrival)
        return sorted(arrivals, key=lambda flow: flow.weight, reverse=True)

    @cached_property
    def main_flow(self) -> Flow | None:
        """The largest cause of the net's change; for a slight one, the heaviest new headlines."""
        if self.is_slight or self.net_change == 0:
            return next(iter(self.arrivals), None)
        return next((flow for flow in self.flows if self.calculate_effect(flow) > 0), None)

    @cached_property
    def lead_headline_id(self) -> UUID | None:
        """The heaviest headline of the main flow, unless that flow is older news leaving."""
        flow = self.main_flow
        if flow is None or not flow.is_arrival:
            return None
        return max((part.heaviest_weight, part.heaviest_headline_id) for part in flow.parts)[1]
