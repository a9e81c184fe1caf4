"""The `split` command."""

from datetime import datetime
from decimal import Decimal
from typing import Annotated

import typer
from sqlmodel import Session

from app.core.clock import SystemClock
from app.core.database import create_database_engine
from app.core.settings import DatabaseSettings, load_settings
from app.domain.prices.splits import build_split
from app.domain.prices.storage import SourceTraits, store_source_data
from app.markets.catalog import list_desk_symbols
from app.markets.types import Desk
from app.workflows.pipeline.evaluation import apply_stored_prices

commands = typer.Typer()


@commands.command("split")
def record_split(
    symbol: Annotated[str, typer.Argument(help="The stock's canonical symbol.")],
    day: Annotated[
        datetime, typer.Argument(formats=["%Y-%m-%d"], help="The first day at the new price.")
    ],
    new_shares: Annotated[int, typer.Argument(min=1, help="10 for a 10-for-1 split.")],
    old_shares: Annotated[int, typer.Argument(min=1, help="1 for a 10-for-1 split.")] = 1,
) -> None:
    """Record a stock split in DATABASE_URL, so that it does not count as a price move.

    A ratio of 1 to 1 rules out a suspected split, so that its jump is graded as a move.
    """
    if symbol not in list_desk_symbols(Desk.STOCKS):
        raise typer.BadParameter(f"{symbol!r} is not a market of the stocks desk")
    with Session(create_database_engine(load_settings(DatabaseSettings))) as session:
        split = build_split(symbol, day.date(), Decimal(new_shares) / old_shares)
        traits = SourceTraits(has_history=True, reports_splits=True)
        store_source_data(session, traits, SystemClock().now(), splits=[split])
        apply_stored_prices(session, [symbol])
        session.commit()
    typer.echo(f"Recorded a {new_shares}-for-{old_shares} split of {symbol} on {day.date()}.")
