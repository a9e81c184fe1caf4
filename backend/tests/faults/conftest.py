import pytest

from app.services.task_queue import CeleryTaskQueue, create_celery
from tests.faults.deployment import Deployment
from tests.faults.redis_server import RedisServer

FEED_SOURCE = """
[[feeds]]
name = "Wire"
url = "{url}/feed"
interval_seconds = 1
"""


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.kill()


@pytest.fixture
def settings(settings, redis_server, source_server, tmp_path):
    sources_file = tmp_path / "sources.toml"
    sources_file.write_text(FEED_SOURCE.format(url=source_server.url))
    return settings.model_copy(update={"redis_url": redis_server.url, "sources_file": sources_file})


@pytest.fixture
def deployment(scenario, settings, source_server):
    with (
        create_celery(settings) as celery,
        Deployment(scenario, source_server, CeleryTaskQueue(celery)) as deployment,
    ):
        yield deployment
