"""The command line entry point: `python -m app.cli --help`."""

import typer

from app import operations
from app.billing import commands as billing_commands
from app.bot import commands as bot_commands
from app.markets import commands as markets_commands
from app.prices import commands as prices_commands
from app.replay import commands as replay_commands
from app.scoring import commands as scoring_commands

cli = typer.Typer(help="Heft: market news, weighed.", no_args_is_help=True, add_completion=False)
cli.add_typer(scoring_commands.commands)
cli.add_typer(markets_commands.commands)
cli.add_typer(replay_commands.commands)
cli.add_typer(operations.commands)
cli.add_typer(prices_commands.commands)
cli.add_typer(billing_commands.commands)
cli.add_typer(bot_commands.commands)

if __name__ == "__main__":
    cli()
