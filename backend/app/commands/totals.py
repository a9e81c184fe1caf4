"""The `rebuild-totals` command."""

import typer
from sqlmodel import Session

from app.core.database import create_database_engine
from app.core.settings import DatabaseSettings, load_settings
from app.domain.record.totals import rebuild_totals
from app.markets.types import Desk

commands = typer.Typer()


@commands.command("rebuild-totals")
def rebuild_record_totals() -> None:
    """Recompute the record's totals in DATABASE_URL from its grades, which stay unchanged."""
    with Session(create_database_engine(load_settings(DatabaseSettings))) as session:
        for desk in Desk:
            grade_count = rebuild_totals(session, desk)
            session.commit()
            typer.echo(f"{desk}: counted {grade_count} grades.")
