from contextlib import contextmanager

import pytest
from sqlalchemy import event

from tests.support.calendar import store_calendar_entry


@pytest.fixture
def add_release(scenario, session):
    """Return a function that lists a high-impact US release."""

    def store_listing(scheduled_at):
        store_calendar_entry(
            session,
            scenario.now,
            scheduled_at=scheduled_at,
            currency="USD",
            title="CPI y/y",
            forecast="3.1%",
        )

    return store_listing


@pytest.fixture
def record_queries(engine):
    """Return a context manager that yields the list of SQL statements run inside it."""

    @contextmanager
    def capture_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return capture_statements
