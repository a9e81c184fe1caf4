"""The `resolve` command."""

import sys

import typer

from app.markets.resolver import resolve_symbol

commands = typer.Typer()


@commands.command("resolve")
def resolve_queries() -> None:
    """Read one query per line from stdin; print its canonical symbol, or an empty line."""
    for query in sys.stdin:
        market = resolve_symbol(query)
        typer.echo(market.symbol if market else "")
