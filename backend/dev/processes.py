"""Checks the prerequisites, and runs the dev server's processes together."""

import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import OperationalError

from app.core.database import parse_database_url
from app.services.container import Services
from app.workflows.health.router import check_redis
from dev.database import create_missing_database

SHUTDOWN_TIMEOUT_SECONDS = 5


def require_prerequisites(services: Services) -> None:
    """Create the dev database if it is missing, or exit with a one-line message."""
    database_url = services.settings.database_url
    try:
        create_missing_database(database_url)
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {parse_database_url(database_url)} ({reason}). "
            "Start it, or set DATABASE_URL."
        )
    if not check_redis(services.redis):
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL.")


@contextmanager
def run_dev_command(name: str) -> Iterator[None]:
    """Run `python -m dev <name>` for the duration of the block."""
    process = subprocess.Popen([sys.executable, "-m", "dev", name])
    try:
        yield
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
