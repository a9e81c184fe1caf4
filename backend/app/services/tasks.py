"""How a package declares its background work. `wiring.task_registry` collects the declarations."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate

from app.markets.types import Desk
from app.services.container import Services
from app.services.task_queue import TaskArgument

# A task is an idempotent function of the services and JSON arguments, named by its `__name__`.
TaskFunction = Callable[Concatenate[Services, ...], None]


@dataclass(frozen=True)
class Schedule:
    task: TaskFunction
    interval: timedelta
    queue: str
    arguments: tuple[TaskArgument, ...] = ()


def schedule_per_desk(task: TaskFunction, interval: timedelta) -> list[Schedule]:
    """Run `task(services, desk_name)` for each desk, on that desk's queue."""
    return [Schedule(task, interval, desk.value, (desk.value,)) for desk in Desk]
