"""The worker keeps its prepared statements, and their plans suit tables that grow."""

import pytest
from sqlalchemy import event, text

from app.core.database import create_database_engine, prefer_index_scans
from app.domain.headlines.items import build_news_item
from app.workflows.ingest.news import ingest_items
from dev.inline_tasks import run_scheduled_tasks


@pytest.fixture
def rollbacks(services):
    """Collects the connection of each rollback, at which psycopg drops its prepared statements."""
    connections = []
    listener = connections.append

    event.listen(services.engine, "rollback", listener)
    yield connections
    event.remove(services.engine, "rollback", listener)


def test_new_and_known_items_cause_no_rollback(services, scenario, rollbacks):
    item = build_news_item("Gold surges to a record", "Wire", "", scenario.now)

    ingest_items(services, [item])
    ingest_items(services, [item])

    assert rollbacks == []


def test_periodic_tasks_cause_no_rollback(services, rollbacks):
    run_scheduled_tasks(services)

    assert rollbacks == []


def test_lookup_in_an_empty_table_is_planned_on_its_index(services):
    engine = create_database_engine(services.settings)
    prefer_index_scans(engine)

    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("VACUUM ANALYZE outbox_message"))
        plan = connection.scalar(text("EXPLAIN SELECT * FROM outbox_message WHERE id = 1"))
    engine.dispose()

    assert "Seq Scan" not in plan
