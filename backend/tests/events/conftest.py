from uuid import uuid4

import pytest
from sqlmodel import select

from app.domain.events.models import NewsEvent
from app.domain.headlines.items import build_news_item
from app.workflows.ingest.news import ingest_items


@pytest.fixture
def report(scenario):
    """Ingest one title from `source`, `minutes` after the previous one."""

    def ingest_title(title, source="Northlight Wire", minutes=1, url=None):
        scenario.advance_time(run_tasks=False, minutes=minutes)
        url = url or f"https://news.example/{uuid4()}"
        ingest_items(scenario.services, [build_news_item(title, source, url, scenario.now)])

    return ingest_title


@pytest.fixture
def list_events(services):
    def load_events():
        with services.open_session() as session:
            return session.exec(select(NewsEvent).order_by(NewsEvent.first_published_at)).all()

    return load_events
