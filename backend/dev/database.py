"""Creates and empties the dev database."""

from psycopg import sql
from sqlalchemy import Engine, text
from sqlmodel import Session

from app.core.database import connect_to_server, parse_database_url
from app.domain.market_state.service import create_missing_states
from app.wiring.models import metadata


def create_missing_database(database_url: str) -> None:
    name = parse_database_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            statement = sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name))
            connection.exec_driver_sql(statement.as_string())


def clear_database(engine: Engine) -> None:
    """Delete everything except the catalog, grades included."""
    table_names = [table.name for table in reversed(metadata.sorted_tables)]
    table_names.remove("market")
    # Triggers protect the public record, so they are off for this transaction.
    statements = [
        *(f"ALTER TABLE {name} DISABLE TRIGGER USER" for name in table_names),
        *(f"DELETE FROM {name}" for name in table_names),
        *(f"ALTER TABLE {name} ENABLE TRIGGER USER" for name in table_names),
    ]
    with Session(engine) as session:
        session.connection().exec_driver_sql(";".join(statements))
        create_missing_states(session)
        session.commit()
