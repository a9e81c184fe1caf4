"""Runs functions in forked processes that start and stop together."""

import multiprocessing
import os
import signal
from collections.abc import Callable, Mapping
from multiprocessing.connection import wait
from threading import Thread

import structlog

logger = structlog.get_logger()


def run_processes(targets: Mapping[str, Callable[[], None]]) -> None:
    """Run each target, by name, until SIGTERM or SIGINT. Exit with status 1 if one ends first."""
    # Forking shares the memory of the loaded modules, and needs no picklable arguments.
    context = multiprocessing.get_context("fork")
    processes = [
        context.Process(target=_run_child, args=(target,), name=name)
        for name, target in targets.items()
    ]
    for process in processes:
        process.start()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        sentinels = wait([process.sentinel for process in processes])
    except KeyboardInterrupt:
        return
    finally:
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        for process in processes:
            process.terminate()
        for process in processes:
            process.join()
    for process in processes:
        if process.sentinel in sentinels:
            logger.error("process_exited", name=process.name, exit_code=process.exitcode)
    raise SystemExit(1)


def _run_child(target: Callable[[], None]) -> None:
    Thread(target=_exit_with_parent, daemon=True).start()
    target()


def _exit_with_parent() -> None:
    """SIGKILL gives the parent no chance to stop its children."""
    parent = multiprocessing.parent_process()
    assert parent is not None
    parent.join()
    os._exit(1)
