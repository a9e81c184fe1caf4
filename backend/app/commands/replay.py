"""The `replay` command."""

import os
from collections.abc import Iterator
from concurrent.futures import ProcessPoolExecutor
from contextlib import contextmanager, nullcontext
from pathlib import Path
from typing import Annotated, NoReturn
from zoneinfo import ZoneInfo, available_timezones

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress
from sqlalchemy import Engine, inspect
from sqlalchemy.exc import ArgumentError, DBAPIError

from app.core.database import create_database_engine, create_temporary_database
from app.core.runtime import raise_gc_threshold, tune_interpreter
from app.core.settings import DatabaseSettings
from app.wiring.schema_setup import prepare_database
from app.workflows.ingest.analysis import analyze_item, load_models
from app.workflows.replay.alerts import open_push_recorder
from app.workflows.replay.events_file import write_events_file
from app.workflows.replay.inputs import InputReader
from app.workflows.replay.service import replay_history
from app.workflows.replay.tables import InputError, TimeFormat

MAX_REPORTED_CELL_COUNT = 10
# With the main process, which reads the prices meanwhile, these fill four cores.
MAX_PROCESS_COUNT = 3
ANALYSIS_CHUNK_SIZE = 100

commands = typer.Typer()


class ReplaySettings(DatabaseSettings):
    database_url: str = "postgresql://localhost/postgres"


@commands.command("replay")
def replay_files(
    headlines: Annotated[
        list[Path],
        typer.Option(
            exists=True, dir_okay=False, help="CSV: published_at,title,source,url. Repeatable."
        ),
    ],
    prices: Annotated[
        Path, typer.Option(exists=True, dir_okay=False, help="CSV: quoted_at,symbol,price")
    ],
    calendar: Annotated[
        Path | None,
        typer.Option(
            exists=True,
            dir_okay=False,
            help="CSV: scheduled_at,currency,title,impact,actual,forecast,previous",
        ),
    ] = None,
    board: Annotated[
        str | None, typer.Option(help="Comma-separated markets of the user of --alerts-file.")
    ] = None,
    alerts_file: Annotated[
        Path | None,
        typer.Option(dir_okay=False, help="Write each push to a Pro user as a JSON line."),
    ] = None,
    time_format: Annotated[
        str | None, typer.Option(help="strptime layout of times that do not start with the year.")
    ] = None,
    time_zone: Annotated[str, typer.Option(help="Zone of times that state no offset.")] = "UTC",
    keep: Annotated[
        bool, typer.Option(help="Write to DATABASE_URL's empty database, not a temporary one.")
    ] = False,
    events_file: Annotated[
        Path | None, typer.Option(dir_okay=False, help="Write one JSON line per event.")
    ] = None,
) -> None:
    """Run recorded headlines and prices through the pipeline, and print the graded result."""
    if time_zone not in available_timezones():
        raise typer.BadParameter(f"unknown time zone {time_zone!r}; expected an IANA name")
    if (board is None) != (alerts_file is None):
        raise typer.BadParameter("--board and --alerts-file are used together")
    load_models()
    tune_interpreter()
    raise_gc_threshold()
    reader = InputReader(TimeFormat(time_format, ZoneInfo(time_zone)))
    try:
        items = reader.read_headlines(headlines)
        with _create_process_pool() as pool:
            analysis_results = pool.map(analyze_item, items, chunksize=ANALYSIS_CHUNK_SIZE)
            quotes = reader.read_prices(prices)
            listings = reader.read_calendar(calendar) if calendar else []
            analyzed_items = list(analysis_results)
        _report_skipped_cells(reader.skipped_cells)
        with (
            open_push_recorder(board, alerts_file) as push_recorder,
            _open_database(keep) as engine,
            _create_progress_bar() as progress,
        ):
            task_id = progress.add_task("Replaying headlines", total=len(items))
            result = replay_history(
                engine,
                analyzed_items,
                quotes,
                lambda count: progress.update(task_id, completed=count),
                listings=listings,
                push_recorder=push_recorder,
            )
            if events_file:
                write_events_file(engine, items, events_file)
    except InputError as error:
        _exit_with_error(str(error))
    except (ArgumentError, DBAPIError) as error:
        reason = str(error).splitlines()[0]
        _exit_with_error(f"Cannot use PostgreSQL: {reason}. Start it, or set DATABASE_URL.")
    result.skipped_cell_count = len(reader.skipped_cells)
    typer.echo(result.model_dump_json())


@contextmanager
def _create_process_pool() -> Iterator[ProcessPoolExecutor]:
    """Yield a pool whose pending work is cancelled, not awaited, when the block raises."""
    pool = ProcessPoolExecutor(min(os.cpu_count() or 1, MAX_PROCESS_COUNT))
    try:
        yield pool
    finally:
        pool.shutdown(cancel_futures=True)


@contextmanager
def _open_database(keep: bool) -> Iterator[Engine]:
    server_url = ReplaySettings().database_url
    with nullcontext(server_url) if keep else create_temporary_database(server_url) as url:
        engine = create_database_engine(ReplaySettings(database_url=url))
        # Grades are permanent, so replayed ones must never enter a deployment's record.
        if inspect(engine).get_table_names():
            raise InputError("--keep needs an empty database, but DATABASE_URL's has tables.")
        prepare_database(engine)
        yield engine
        engine.dispose()


def _report_skipped_cells(messages: list[str]) -> None:
    for message in messages[:MAX_REPORTED_CELL_COUNT]:
        typer.echo(f"Skipped {message}", err=True)
    if len(messages) > MAX_REPORTED_CELL_COUNT:
        typer.echo(f"Skipped {len(messages) - MAX_REPORTED_CELL_COUNT} more cells.", err=True)


def _create_progress_bar() -> Progress:
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    return Progress(*columns, console=Console(stderr=True), refresh_per_second=4)


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
