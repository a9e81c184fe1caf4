import json

from alembic import command

from app.commands.operations import OPENAPI_PATH
from app.core.database import create_alembic_config
from app.main import create_api


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == create_api().openapi()


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        # `check` raises when autogeneration finds a difference.
        assert command.check(create_alembic_config(connection)) is None
