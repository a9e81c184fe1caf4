"""Keeps the worker's tasks from overlapping a reset or a clock change.

An overlapping task could deadlock with the reset, or write results of the old data after it.
"""

import fcntl
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

from celery import signals

from dev.services import create_dev_clock
from dev.settings import DevSettings

# flock does not queue, so a task passes START_LOCK first: a pause holds it to admit no new task.
START_LOCK = "task-start.lock"
RUN_LOCK = "task-run.lock"


@contextmanager
def _lock_file(path: Path, mode: int) -> Iterator[None]:
    with path.open("a") as file:
        fcntl.flock(file, mode)
        yield


@contextmanager
def hold_task_lock(settings: DevSettings) -> Iterator[None]:
    """Wait for any pause to end, and delay the next one until the block exits."""
    with ExitStack() as stack:
        with _lock_file(settings.state_directory / START_LOCK, fcntl.LOCK_EX):
            stack.enter_context(_lock_file(settings.state_directory / RUN_LOCK, fcntl.LOCK_SH))
        yield


@contextmanager
def pause_tasks(settings: DevSettings) -> Iterator[None]:
    """Fix the clock, wait for the running tasks, and start no other until the block exits."""
    with _lock_file(settings.state_directory / START_LOCK, fcntl.LOCK_EX):
        # On a fixed clock the sample sources refuse requests, which ends a running poll.
        clock = create_dev_clock(settings)
        clock.fix_time(clock.now())
        with _lock_file(settings.state_directory / RUN_LOCK, fcntl.LOCK_EX):
            yield


def connect_task_lock(settings: DevSettings) -> None:
    """Run each Celery task of this process inside `hold_task_lock`."""
    locks_by_task_id: dict[str, ExitStack] = {}

    def acquire_lock(task_id: str, **_arguments: object) -> None:
        locks_by_task_id[task_id] = ExitStack()
        locks_by_task_id[task_id].enter_context(hold_task_lock(settings))

    def release_lock(task_id: str, **_arguments: object) -> None:
        locks_by_task_id.pop(task_id).close()

    signals.task_prerun.connect(acquire_lock, weak=False)
    signals.task_postrun.connect(release_lock, weak=False)
