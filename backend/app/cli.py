"""The command line entry point: `python -m app.cli --help`."""

import gc
import sys
from importlib import import_module

import typer

# Each module has a Typer named `commands`. Importing all of them loads the whole server.
COMMAND_NAMES_BY_MODULE = {
    "app.scoring.commands": ("score",),
    "app.scoring.training.commands": ("train", "evaluate"),
    "app.markets.commands": ("resolve",),
    "app.commands.replay": ("replay",),
    "app.commands.operations": ("migrate", "api", "worker", "beat", "openapi"),
    "app.commands.check_sources": ("check-sources",),
    "app.commands.split": ("split",),
    "app.commands.totals": ("rebuild-totals",),
    "app.commands.plans": ("grant-pro", "revoke-pro"),
    "app.commands.webhook": ("set-webhook",),
}


def create_cli(command_name: str | None = None) -> typer.Typer:
    """Load the module that defines `command_name`, or every module if none does."""
    module_names = [
        module_name
        for module_name, command_names in COMMAND_NAMES_BY_MODULE.items()
        if command_name in command_names
    ]
    cli = typer.Typer(
        help="Heft: market news, weighed.", no_args_is_help=True, add_completion=False
    )
    for module_name in module_names or COMMAND_NAMES_BY_MODULE:
        cli.add_typer(import_module(module_name).commands)
    return cli


def main() -> None:
    # Collections would take a fifth of the imports' time, and free almost nothing.
    gc.disable()
    cli = create_cli(sys.argv[1] if len(sys.argv) > 1 else None)
    gc.freeze()
    gc.enable()
    cli()


if __name__ == "__main__":
    main()
