"""Upgrades a database that release 1.0 filled."""

from datetime import UTC, datetime
from pathlib import Path
from types import SimpleNamespace
from uuid import UUID

import pytest
from alembic import command
from sqlalchemy import MetaData, select, text
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session

from app.core.database import (
    create_alembic_config,
    create_database_engine,
    create_temporary_database,
)
from app.core.settings import DatabaseSettings
from app.domain.accounts.plans import Plan
from app.domain.accounts.sessions import Viewer
from app.domain.headlines.models import HeadlineScore
from app.domain.headlines.weight import calculate_weight
from app.features.analysis.briefs.reading import build_brief_detail
from app.wiring.schema_setup import prepare_database

RELEASED_REVISION = "0002"
RELEASED_DATA_PATH = Path(__file__).with_name("released_data.sql")
PRESERVED_TABLE_NAMES = [
    "account",
    "board_entry",
    "brief",
    "daily_grade_total",
    "device_token",
    "grade",
    "grade_total",
    "headline",
    "headline_key",
    "headline_score",
    "identity",
    "note",
    "pending_grade",
    "price_quote",
    "pro_grant",
    "read",
    "read_evidence",
    "state_change",
    "stock_split",
    "subscription",
    "telegram_chat",
    "user_session",
]
# Its value moves to the outbox.
REPLACED_COLUMN_NAME = "is_unlock_pending"


def load_rows(engine, table):
    """Return the rows of `table`, in the columns that it had when it was reflected."""
    columns = [column for column in table.columns if column.name != REPLACED_COLUMN_NAME]
    with engine.connect() as connection:
        return connection.execute(select(*columns).order_by(*table.primary_key)).mappings().all()


@pytest.fixture(scope="module")
def upgrade(database_url):
    with create_temporary_database(database_url) as url:
        engine = create_database_engine(DatabaseSettings(database_url=url))
        metadata = MetaData()
        with engine.begin() as connection:
            command.upgrade(create_alembic_config(connection), RELEASED_REVISION)
            connection.exec_driver_sql(RELEASED_DATA_PATH.read_text(encoding="utf-8"))
            metadata.reflect(connection)
        rows = {name: load_rows(engine, metadata.tables[name]) for name in PRESERVED_TABLE_NAMES}
        prepare_database(engine)
        yield SimpleNamespace(engine=engine, released_tables=metadata.tables, released_rows=rows)
        engine.dispose()


@pytest.mark.parametrize("table_name", PRESERVED_TABLE_NAMES)
def test_upgrade_leaves_every_row_unchanged(upgrade, table_name):
    expected = upgrade.released_rows[table_name]

    assert expected
    assert load_rows(upgrade.engine, upgrade.released_tables[table_name]) == expected


def test_a_released_score_gets_its_weight(upgrade):
    with Session(upgrade.engine) as session:
        scores = session.scalars(select(HeadlineScore)).all()

    assert [score.weight for score in scores] == [
        calculate_weight(score.strength, score.relevance) for score in scores
    ]


def test_a_locked_read_still_awaits_its_unlock_event(upgrade):
    with upgrade.engine.connect() as connection:
        rows = connection.execute(text("SELECT topic, locked_read_id FROM outbox_message")).all()

    assert rows == [("market:XAUUSD:free", UUID(int=0x33))]


def test_a_read_graded_before_the_upgrade_stays_protected(upgrade):
    with upgrade.engine.connect() as connection, pytest.raises(IntegrityError):
        connection.execute(text("UPDATE read SET strength = 1 WHERE market_id = 'AAPL'"))


def test_a_released_brief_opens(upgrade):
    viewer, now = Viewer(UUID(int=0x10), Plan.PRO), datetime(2027, 1, 12, 18, tzinfo=UTC)

    with Session(upgrade.engine) as session:
        brief = build_brief_detail(session, viewer, UUID(int=0x26), now)

    (section,) = brief.sections
    assert (brief.title, brief.events) == ("News on gold turns bearish", [])
    assert (section.previous_lean, section.previous_strength, section.strength) == ("quiet", 0, 70)
