from datetime import timedelta

import pytest

from app.domain.headlines.items import build_news_item
from app.workflows.ingest.news import ingest_items


@pytest.fixture
def list_pushes(services):
    return lambda user: services.push.list_pushes(user.id)


@pytest.fixture
def save_settings(client):
    def put_settings(user, level="important", quiet_hours=None):
        body = {"level": level, "quietHours": quiet_hours}
        return client.put("/me/alert-settings", json=body, headers=user.headers)

    return put_settings


@pytest.fixture
def publish_title(services):
    def ingest_title(title, source="Wire", age=timedelta(0)):
        ingest_items(services, [build_news_item(title, source, "", services.clock.now() - age)])

    return ingest_title
