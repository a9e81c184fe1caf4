"""Builds the Celery application that workers and beat run."""

import os
from functools import partial
from threading import Timer
from typing import NamedTuple

from celery import Celery, signals

from app.core.database import prefer_index_scans
from app.core.processes import run_processes
from app.core.runtime import raise_gc_threshold, tune_interpreter
from app.markets.types import Desk
from app.services.container import Services
from app.services.task_queue import (
    DELIVERY_QUEUE,
    INGEST_QUEUE,
    MAINTENANCE_QUEUE,
    TaskArgument,
    create_celery,
)
from app.services.tasks import TaskFunction
from app.wiring.task_registry import SCHEDULES, TASKS_BY_NAME
from app.workflows.ingest.analysis import load_models

# A periodic task that waited this long is dropped, so that a stopped queue builds no backlog.
MIN_SCHEDULE_EXPIRY_SECONDS = 60
SHUTDOWN_TIMEOUT_SECONDS = 5
DEFAULT_CONCURRENCY = 16
# A desk's tasks compute and wait for each other's locks, so more threads only add connections.
MAX_DESK_CONCURRENCY = 3
BACKGROUND_QUEUES = [DELIVERY_QUEUE, MAINTENANCE_QUEUE]
# When every core is busy, these queues get less CPU time than intake and the evaluations.
BACKGROUND_NICENESS = 5


class QueueGroup(NamedTuple):
    queues: list[str]
    max_concurrency: int | None = None


# A process's threads share one core. Separate processes let scoring and the desks' evaluations
# run in parallel, and keep alerts and maintenance off a headline's path to the socket.
QUEUE_GROUPS = [
    QueueGroup([INGEST_QUEUE]),
    *(QueueGroup([desk.value], MAX_DESK_CONCURRENCY) for desk in Desk),
    QueueGroup(BACKGROUND_QUEUES),
]


@signals.setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Without a receiver for this signal, Celery replaces the JSON log handler with its own."""


@signals.worker_shutting_down.connect
def limit_shutdown_duration(**_arguments: object) -> None:
    """Celery would wait for a price poll of minutes, though any task can be cut off safely."""
    timer = Timer(SHUTDOWN_TIMEOUT_SECONDS, os._exit, [0])
    timer.daemon = True
    timer.start()


def register_task(celery: Celery, services: Services, task: TaskFunction) -> None:
    @celery.task(name=task.__name__, shared=False)
    def run_task(*arguments: TaskArgument) -> None:
        task(services, *arguments)


def create_worker(services: Services) -> Celery:
    celery = create_celery(services.settings)
    for task in TASKS_BY_NAME.values():
        register_task(celery, services, task)
    celery.conf.beat_schedule = {
        f"{schedule.task.__name__}:{schedule.queue}": {
            "task": schedule.task.__name__,
            "schedule": schedule.interval,
            "args": schedule.arguments,
            # Due at once, so that the backlog of a downtime does not wait an interval.
            "last_run_at": celery.now() - schedule.interval,
            "options": {
                "queue": schedule.queue,
                "expires": max(schedule.interval.total_seconds(), MIN_SCHEDULE_EXPIRY_SECONDS),
            },
        }
        for schedule in SCHEDULES
    }
    return celery


def run_worker(services: Services, queues: list[str], concurrency: int) -> None:
    """Consume `queues` in this process."""
    if INGEST_QUEUE in queues:
        load_models()
    if set(queues) <= set(BACKGROUND_QUEUES):
        os.nice(BACKGROUND_NICENESS)
    prefer_index_scans(services.engine)
    tune_interpreter()
    raise_gc_threshold()
    # Threads share one scorer and one connection pool, and tasks mostly wait on the network.
    create_worker(services).Worker(
        queues=queues,
        pool="threads",
        concurrency=concurrency,
        prefetch_multiplier=0,
        without_gossip=True,
        without_mingle=True,
        without_heartbeat=True,
        quiet=True,
    ).start()


def run_worker_processes(services: Services, queues: list[str], concurrency: int) -> None:
    """Consume `queues` with one process for each of their groups in `QUEUE_GROUPS`."""
    targets = {}
    for group in QUEUE_GROUPS:
        if group_queues := [queue for queue in group.queues if queue in queues]:
            thread_count = min(concurrency, group.max_concurrency or concurrency)
            name = "+".join(group_queues)
            targets[name] = partial(run_worker, services, group_queues, thread_count)
    # A forked process must not inherit an open connection.
    services.engine.dispose()
    tune_interpreter()
    run_processes(targets)


def run_beat(services: Services) -> None:
    # Every periodic task works out from PostgreSQL what is due, so beat keeps no state on disk.
    create_worker(services).Beat(scheduler="celery.beat:Scheduler", quiet=True).run()
