"""Runs background tasks without Celery."""

from dataclasses import replace

from app.services.container import Services
from app.services.task_queue import TaskArgument
from app.wiring.task_registry import SCHEDULES, TASKS_BY_NAME


class InlineTaskQueue:
    """Runs each task at once in the calling thread, with `self.services`."""

    def __init__(self, services: Services) -> None:
        self.services = replace(services, task_queue=self)

    def enqueue(self, task_name: str, *arguments: TaskArgument, queue: str) -> None:
        TASKS_BY_NAME[task_name](self.services, *arguments)


def use_inline_tasks(services: Services) -> Services:
    return InlineTaskQueue(services).services


def run_scheduled_tasks(services: Services) -> None:
    for schedule in SCHEDULES:
        schedule.task(services, *schedule.arguments)
