"""The `check-sources` command."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import partial
from pathlib import Path
from typing import Annotated

import typer

from app.core.clock import SystemClock
from app.core.http_client import create_http_client
from app.core.schemas import ApiModel
from app.services.sources.source_list import SourceListError, load_source_list
from app.workflows.ingest.source_checks import SourceCheck, check_source

THREAD_COUNT = 8

commands = typer.Typer()


class FeedItem(ApiModel):
    source_name: str
    title: str
    url: str
    published_at: datetime


@commands.command("check-sources")
def check_sources(
    file: Annotated[Path, typer.Argument(help="A source list in TOML.")],
    is_json: Annotated[
        bool, typer.Option("--json", help="Print one line per feed item, and the rest to stderr.")
    ] = False,
) -> None:
    """Fetch each source once, without a database. Exits with 1 if any source fails."""
    try:
        sources = load_source_list(file).list_sources()
    except SourceListError as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from None
    failure_count = 0
    with create_http_client() as http_client, ThreadPoolExecutor(THREAD_COUNT) as executor:
        for check in executor.map(partial(check_source, http_client, SystemClock()), sources):
            _print_check(check, is_json)
            failure_count += bool(check.errors)
    typer.echo(f"{len(sources) - failure_count} of {len(sources)} sources work.", err=is_json)
    if failure_count:
        raise typer.Exit(1)


def _print_check(check: SourceCheck, is_json: bool) -> None:
    status = "FAILED" if check.errors else "ok"
    lines = [
        f"{check.name}: {status}, {len(check.lines)} read",
        *(f"  error: {error}" for error in check.errors),
        *(f"  warning: {warning}" for warning in check.warnings),
    ]
    if not is_json:
        lines += [f"  {line}" for line in check.lines]
    typer.echo("\n".join(lines), err=is_json)
    for item in check.items if is_json else ():
        feed_item = FeedItem(
            source_name=item.source, title=item.title, url=item.url, published_at=item.published_at
        )
        typer.echo(feed_item.model_dump_json())
