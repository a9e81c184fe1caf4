"""Fixtures on real PostgreSQL and Redis. Each test process has its own temporary database."""

from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from app.core.database import create_database_engine, create_temporary_database
from app.core.settings import DatabaseSettings
from app.wiring.schema_setup import prepare_database
from dev.api import create_dev_app
from dev.database import clear_database
from dev.inline_tasks import use_inline_tasks
from dev.services import create_dev_clock, create_dev_services
from dev.settings import DevSettings, build_isolated_settings
from tests.support.scenario import START_TIME, RecordingPublisher, Scenario
from tests.support.sources import run_source_server

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(
        DatabaseSettings(database_url=database_url, database_pool_size=5)
    )
    prepare_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return build_isolated_settings(database_url, tmp_path)


@pytest.fixture
def services(settings, engine):
    """Dev services on an empty database at START_TIME, with tasks inline and events recorded."""
    clear_database(engine)
    create_dev_clock(settings).fix_time(START_TIME)
    services = create_dev_services(settings)
    yield use_inline_tasks(
        replace(services, engine=engine, events=RecordingPublisher(services.events))
    )
    for key in services.redis.scan_iter(f"{settings.redis_namespace}*"):
        services.redis.delete(key)
    services.redis.close()
    services.http_client.close()


@pytest.fixture
def session(services):
    with services.open_session() as session:
        yield session


@pytest.fixture
def client(services):
    with TestClient(create_dev_app(services)) as client:
        yield client


@pytest.fixture
def scenario(services):
    return Scenario(services)


@pytest.fixture
def source_server():
    with run_source_server() as server:
        yield server
