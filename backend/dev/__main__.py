"""The dev entry point: `python -m dev --help`."""

import signal
import sys
from contextlib import nullcontext
from datetime import UTC, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from dateutil.parser import isoparse
from structlog.dev import ConsoleRenderer

from app.core.database import create_temporary_database
from app.core.logging import configure_logging
from app.main import run_api
from app.services.container import Services
from app.services.task_queue import ALL_QUEUES
from app.wiring.schema_setup import prepare_database
from app.worker import DEFAULT_CONCURRENCY, run_beat, run_worker
from app.workflows.replay.inputs import InputReader
from app.workflows.replay.tables import InputError, TimeFormat
from dev.api import create_dev_app
from dev.inline_tasks import use_inline_tasks
from dev.processes import require_prerequisites, run_dev_command
from dev.replay import has_headlines, seed_replay
from dev.samples.history import require_matching_data, seed_history
from dev.services import create_dev_clock, create_dev_services
from dev.settings import DevSettings, build_isolated_settings
from dev.task_lock import connect_task_lock

cli = typer.Typer(help="Heft's server with stand-ins.", no_args_is_help=True, add_completion=False)


def start_services(settings: DevSettings) -> Services:
    configure_logging(settings.log_level, ConsoleRenderer(colors=False))
    # Exiting through SystemExit lets `with` blocks stop child processes and drop databases.
    signal.signal(signal.SIGTERM, lambda _signal, _frame: sys.exit())
    return create_dev_services(settings)


@cli.command("serve")
def serve_all() -> None:
    """Migrate, then run the API, a worker and beat until interrupted."""
    settings = DevSettings()
    services = start_services(settings)
    require_prerequisites(services)
    prepare_database(services.engine)
    create_dev_clock(settings).release_time()
    require_matching_data(services, settings.is_sample_data)
    if settings.is_sample_data:
        typer.echo("Preparing the sample history...")
        seed_history(services)
    with run_dev_command("worker"), run_dev_command("beat"):
        # All interfaces, so that a phone on the same network can connect.
        run_api(create_dev_app(services), "0.0.0.0", settings.port)


@cli.command("replay")
def serve_replay(
    at: Annotated[str, typer.Option(help="Where the clock stops: ISO 8601, UTC by default.")],
    headlines: Annotated[list[Path], typer.Option(exists=True, dir_okay=False)],
    prices: Annotated[Path, typer.Option(exists=True, dir_okay=False)],
    calendar: Annotated[Path | None, typer.Option(exists=True, dir_okay=False)] = None,
    days: Annotated[int, typer.Option(min=1, help="Days of news to replay before --at.")] = 3,
    port: int = 8000,
    database: Annotated[
        str | None,
        typer.Option(help="URL of a database to keep. One with headlines is served unchanged."),
    ] = None,
) -> None:
    """Replay files in the formats of `cli replay`, then run the API with tasks inline."""
    try:
        now = isoparse(at)
    except ValueError as error:
        raise typer.BadParameter("expected a time such as 2026-10-28T18:30Z for --at") from error
    now = now.replace(tzinfo=now.tzinfo or UTC)
    server_url = DevSettings().database_url
    with (
        nullcontext(database) if database else create_temporary_database(server_url) as url,
        TemporaryDirectory() as directory,
    ):
        settings = build_isolated_settings(url, Path(directory), port)
        services = start_services(settings.model_copy(update={"is_replay": True}))
        require_prerequisites(services)
        prepare_database(services.engine)
        create_dev_clock(settings).fix_time(now)
        if not has_headlines(services):
            typer.echo(f"Replaying the {days} days up to {now}...")
            try:
                reader = InputReader(TimeFormat())
                items, quotes = reader.read_headlines(headlines), reader.read_prices(prices)
                listings = reader.read_calendar(calendar) if calendar else []
                seed_replay(services, items, quotes, listings, now - timedelta(days=days))
            except InputError as error:
                sys.exit(str(error))
        typer.echo(f"Serving {now} on port {port}.")
        run_api(create_dev_app(use_inline_tasks(services)), "0.0.0.0", port)


@cli.command("api")
def start_api() -> None:
    """Run the API alone, on the loopback interface."""
    settings = DevSettings()
    run_api(create_dev_app(start_services(settings)), "127.0.0.1", settings.port)


@cli.command("worker")
def start_worker(queue: list[str] = ALL_QUEUES, concurrency: int = DEFAULT_CONCURRENCY) -> None:
    """Run a Celery worker in one process."""
    settings = DevSettings()
    connect_task_lock(settings)
    run_worker(start_services(settings), queue, concurrency)


@cli.command("beat")
def start_beat() -> None:
    """Run Celery beat."""
    run_beat(start_services(DevSettings()))


@cli.command("test-server")
def serve_for_tests(port: int = 8000) -> None:
    """Run the API on a temporary database, with tasks inline and no beat."""
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory() as directory,
    ):
        services = start_services(build_isolated_settings(database_url, Path(directory), port))
        prepare_database(services.engine)
        run_api(create_dev_app(use_inline_tasks(services)), "127.0.0.1", port)


cli()
