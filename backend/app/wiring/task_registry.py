"""Every background task, and a queue that runs them without Celery."""

from dataclasses import replace

from app.alerts import tasks as alerts_tasks
from app.analysis import tasks as analysis_tasks
from app.auth import tasks as auth_tasks
from app.billing import tasks as billing_tasks
from app.bot import tasks as bot_tasks
from app.core.task_queue import TaskArgument
from app.core.tasks import Schedule, TaskFunction
from app.ingest import tasks as ingest_tasks
from app.mail import tasks as mail_tasks
from app.pipeline import tasks as pipeline_tasks
from app.record import tasks as record_tasks
from app.retention import tasks as retention_tasks
from app.services import Services

# In dependency order, which `run_scheduled_tasks` follows.
SCHEDULES: list[Schedule] = [
    *auth_tasks.SCHEDULES,
    *billing_tasks.SCHEDULES,
    *mail_tasks.SCHEDULES,
    *ingest_tasks.SCHEDULES,
    *pipeline_tasks.SCHEDULES,
    *alerts_tasks.SCHEDULES,
    *bot_tasks.SCHEDULES,
    *record_tasks.SCHEDULES,
    *analysis_tasks.SCHEDULES,
    *retention_tasks.SCHEDULES,
]

# Tasks that only `TaskQueue.enqueue` starts.
QUEUED_TASKS: list[TaskFunction] = [
    *ingest_tasks.QUEUED_TASKS,
    *pipeline_tasks.QUEUED_TASKS,
    *alerts_tasks.QUEUED_TASKS,
]

TASKS_BY_NAME = {
    task.__name__: task for task in [*QUEUED_TASKS, *(schedule.task for schedule in SCHEDULES)]
}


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
