"""Commands that run and maintain a deployment."""

import json
from pathlib import Path
from typing import Annotated

import structlog
import typer
from sqlalchemy.exc import OperationalError

from app.core.database import create_database_engine
from app.core.settings import DatabaseSettings, load_settings
from app.main import create_api, create_app, run_api
from app.services.task_queue import ALL_QUEUES
from app.wiring.production import start_production_services
from app.wiring.schema_setup import prepare_database
from app.worker import DEFAULT_CONCURRENCY, run_beat, run_worker_processes

logger = structlog.get_logger()

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

commands = typer.Typer()


@commands.command("migrate")
def migrate_database() -> None:
    """Apply the migrations and the market catalog to DATABASE_URL."""
    try:
        prepare_database(create_database_engine(load_settings(DatabaseSettings)))
    except OperationalError as error:
        raise SystemExit(f"Cannot use DATABASE_URL: {str(error.orig).splitlines()[0]}") from None
    typer.echo("The database is up to date.")


@commands.command("api")
def start_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one API process on Uvicorn."""
    services = start_production_services()
    trusted_proxies = [str(network) for network in services.settings.trusted_proxies]
    run_api(create_app(services), host, port, trusted_proxies)


@commands.command("worker")
def start_worker(
    queues: Annotated[
        list[str], typer.Option("--queue", help="A queue to consume; repeat for several.")
    ] = ALL_QUEUES,
    concurrency: Annotated[
        int, typer.Option(min=1, help="Threads in each process.")
    ] = DEFAULT_CONCURRENCY,
) -> None:
    """Run Celery workers: a process for ingest, one for each desk, and one for the rest."""
    if unknown_queues := sorted(set(queues) - set(ALL_QUEUES)):
        raise typer.BadParameter(f"unknown queues {unknown_queues}; expected some of {ALL_QUEUES}")
    run_worker_processes(start_production_services(), queues, concurrency)


@commands.command("beat")
def start_beat() -> None:
    """Run Celery beat, which enqueues the periodic tasks."""
    run_beat(start_production_services())


@commands.command("openapi")
def write_openapi_file() -> None:
    """Write openapi.json, from which the app's API client is generated."""
    OPENAPI_PATH.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
