import subprocess
import sys
from importlib import import_module

import pytest

from app.cli import COMMAND_NAMES_BY_MODULE
from tests.support.processes import BACKEND_DIRECTORY


def list_loaded_modules(command_name):
    script = f"import sys, app.cli; app.cli.create_cli({command_name!r}); print(*sys.modules)"
    command = [sys.executable, "-c", script]
    return set(subprocess.check_output(command, cwd=BACKEND_DIRECTORY, text=True).split())


@pytest.mark.parametrize(("module_name", "expected_names"), COMMAND_NAMES_BY_MODULE.items())
def test_each_module_lists_the_commands_that_it_defines(module_name, expected_names):
    commands = import_module(module_name).commands.registered_commands

    assert {command.name for command in commands} == set(expected_names)


@pytest.mark.parametrize("command_name", ["score", "resolve"])
def test_offline_command_loads_no_server_library(command_name):
    assert list_loaded_modules(command_name).isdisjoint({"celery", "fastapi", "sqlalchemy"})


def test_help_loads_every_command_and_no_dev_module():
    modules = list_loaded_modules("--help")

    assert modules.issuperset(COMMAND_NAMES_BY_MODULE)
    assert "dev" not in modules
