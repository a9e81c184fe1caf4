"""Ranks the drivers behind a set of headlines."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import NamedTuple, Protocol

from app.scoring.drivers import COMMENTARY_DRIVERS, get_driver_label


class Driven(Protocol):
    @property
    def driver(self) -> str | None: ...

    @property
    def weight(self) -> Decimal: ...


class DriverWeight(NamedTuple):
    label: str
    weight: Decimal


def rank_drivers(items: Iterable[Driven]) -> list[DriverWeight]:
    """Sum the weights by driver label, heaviest first. Items without a driver are left out."""
    weights: dict[str, Decimal] = defaultdict(Decimal)
    for item in items:
        if item.driver:
            weights[get_driver_label(item.driver)] += item.weight
    drivers = [DriverWeight(label, weight) for label, weight in weights.items()]
    return sorted(drivers, key=lambda driver: (-driver.weight, driver.label))


def rank_causes(items: Iterable[Driven]) -> list[DriverWeight]:
    return rank_drivers(item for item in items if item.driver not in COMMENTARY_DRIVERS)
