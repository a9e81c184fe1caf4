from alembic import context
from sqlalchemy import Connection

from app.core.database import create_database_engine
from app.core.settings import DatabaseSettings
from app.wiring.models import metadata


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


if given_connection := context.config.attributes.get("connection"):
    apply_migrations(given_connection)
else:
    with create_database_engine(DatabaseSettings()).begin() as new_connection:
        apply_migrations(new_connection)
