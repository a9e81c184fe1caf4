"""Splits a window by side and driver, in whole percentages that add up at every level."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from app.domain.market_state.weights import Balance, calculate_balance
from app.domain.market_state.window import WeighedHeadline
from app.scoring.drivers import MARKET_NEWS, get_driver_label
from app.scoring.types import Direction

NO_DRIVER_LABEL = "other news"


@dataclass(frozen=True)
class DriverGroup:
    """The headlines of one side that share a driver label."""

    direction: Direction
    label: str
    weight: Decimal
    percent: int
    # Heaviest first.
    headlines: list[WeighedHeadline]


@dataclass(frozen=True)
class WindowShares:
    """The sides add up to 100, a side's groups to the side, and a group's headlines to it."""

    balance: Balance
    side_percents: dict[Direction, int]
    # Heaviest first.
    groups: list[DriverGroup]
    headline_percents: dict[UUID, int]

    def sum_percents(self, headlines: Iterable[WeighedHeadline]) -> int:
        return sum(self.headline_percents[headline.headline_id] for headline in headlines)


def round_percents(
    weights: Sequence[Decimal], total_weight: Decimal, percent_sum: int
) -> list[int]:
    """Round each weight's percentage of `total_weight` so that the results sum to `percent_sum`.

    The largest remainders round up; among equal ones, the heavier weight, then the earlier.
    """
    if not total_weight:
        return [0] * len(weights)
    percents = [int(weight * 100 // total_weight) for weight in weights]
    indexes = sorted(
        range(len(weights)),
        key=lambda index: (weights[index] * 100 % total_weight, weights[index]),
        reverse=True,
    )
    for index in indexes[: percent_sum - sum(percents)]:
        percents[index] += 1
    return percents


def find_driver_label(headline: WeighedHeadline) -> str:
    if headline.driver is None or headline.driver == MARKET_NEWS:
        return NO_DRIVER_LABEL
    return get_driver_label(headline.driver)


def calculate_shares(window: Sequence[WeighedHeadline]) -> WindowShares:
    """`window` is heaviest first."""
    sides: dict[Direction, dict[str, list[WeighedHeadline]]] = {
        direction: defaultdict(list) for direction in Direction
    }
    for headline in window:
        sides[headline.direction][find_driver_label(headline)].append(headline)
    group_weights = {
        direction: [sum_weights(headlines) for headlines in side.values()]
        for direction, side in sides.items()
    }
    side_weights = [sum(weights, Decimal(0)) for weights in group_weights.values()]
    total_weight = sum(side_weights, Decimal(0))
    side_percents = dict(zip(sides, round_percents(side_weights, total_weight, 100), strict=True))

    groups = []
    headline_percents: dict[UUID, int] = {}
    for direction, side in sides.items():
        weights = group_weights[direction]
        percents = round_percents(weights, total_weight, side_percents[direction])
        for (label, headlines), weight, percent in zip(
            side.items(), weights, percents, strict=True
        ):
            groups.append(DriverGroup(direction, label, weight, percent, headlines))
            headline_percents.update(_round_headline_percents(headlines, total_weight, percent))
    groups.sort(key=lambda group: group.weight, reverse=True)
    return WindowShares(calculate_balance(window), side_percents, groups, headline_percents)


def sum_weights(headlines: Sequence[WeighedHeadline]) -> Decimal:
    return sum((headline.weight for headline in headlines), Decimal(0))


def _round_headline_percents(
    headlines: Sequence[WeighedHeadline], total_weight: Decimal, percent_sum: int
) -> dict[UUID, int]:
    weights = [headline.weight for headline in headlines]
    percents = round_percents(weights, total_weight, percent_sum)
    return {
        headline.headline_id: percent for headline, percent in zip(headlines, percents, strict=True)
    }
