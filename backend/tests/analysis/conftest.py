from contextlib import contextmanager

import pytest
from sqlalchemy import event

from app.domain.headlines.models import Headline
from app.domain.headlines.storage import store_scored_headlines
from app.scoring.types import Direction, MarketScore
from app.workflows.pipeline.tasks import evaluate_markets


@pytest.fixture
def add_story(services):
    """Return a function that stores one headline with a given driver, bypassing the scorer."""

    def add(symbols, direction, strength, driver, title="A title"):
        now = services.clock.now()
        headline = Headline(
            title=title, source="Wire", url="https://news.example", published_at=now, fetched_at=now
        )
        scores = [
            MarketScore(symbol, Direction(direction), strength, 1, driver, "", ())
            for symbol in symbols
        ]
        with services.open_session() as session:
            store_scored_headlines(session, [(headline, scores)])
            session.commit()
        evaluate_markets(services, symbols)

    return add


@pytest.fixture
def record_queries(engine):
    """Return a context manager that yields the list of SQL statements run inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record
