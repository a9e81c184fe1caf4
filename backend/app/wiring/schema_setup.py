"""Brings a database up to date: migrations, then the market catalog."""

from sqlalchemy import Engine
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.core.database import run_migrations
from app.domain.market_state.service import create_missing_states
from app.markets.catalog import get_catalog
from app.markets.models import Market


def store_catalog(session: Session) -> None:
    rows = [
        {
            "id": market.symbol,
            "name": market.name,
            "asset_class": market.asset_class,
            "desk": market.desk,
            "aliases": list(market.aliases),
        }
        for market in get_catalog().values()
    ]
    statement = insert(Market).values(rows)
    updated_columns = {name: statement.excluded[name] for name in rows[0]}
    session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=updated_columns))


def prepare_database(engine: Engine) -> None:
    run_migrations(engine)
    with Session(engine) as session:
        store_catalog(session)
        create_missing_states(session)
        session.commit()
