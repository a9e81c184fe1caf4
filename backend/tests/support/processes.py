"""Runs real server processes on the loopback interface."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx

BACKEND_DIRECTORY = Path(__file__).parents[2]


def wait_until(predicate, timeout_seconds=90):
    """Poll `predicate` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        assert time.monotonic() < deadline, f"{predicate} stayed false for {timeout_seconds} s"
        time.sleep(0.05)
    return result


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def is_api_ready(url):
    try:
        return httpx.get(f"{url}/health").is_success
    except httpx.TransportError:
        return False


@contextmanager
def run_dev_process(settings, *arguments, **environment):
    """Run `python -m dev <arguments>` on the database, namespace and clock of `settings`."""
    variables = {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": settings.database_pool_size,
        "REDIS_URL": settings.redis_url,
        "REDIS_NAMESPACE": settings.redis_namespace,
        "STATE_DIRECTORY": settings.state_directory,
        "UPLOAD_DIRECTORY": settings.upload_directory,
        "PORT": settings.port,
        "LOG_LEVEL": settings.log_level,
        **environment,
    }
    process = subprocess.Popen(
        [sys.executable, "-m", "dev", *arguments],
        cwd=BACKEND_DIRECTORY,
        env=os.environ | {name: str(value) for name, value in variables.items()},
    )
    try:
        yield process
    finally:
        process.kill()
        process.wait()
