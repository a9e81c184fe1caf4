from threading import Thread

import pytest

from app.core.task_queue import CeleryTaskQueue, create_celery
from tests.faults.deployment import Deployment
from tests.faults.redis_server import RedisServer
from tests.faults.source_server import WORKING_FEED, SourceServer


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start()
    yield server
    server.kill()


@pytest.fixture
def source_server():
    with SourceServer() as server:
        Thread(target=server.serve_forever).start()
        yield server
        server.hang_released.set()
        server.shutdown()


@pytest.fixture
def settings(settings, redis_server, source_server, tmp_path):
    sources_file = tmp_path / "sources.toml"
    sources_file.write_text(WORKING_FEED.format(url=source_server.url))
    return settings.model_copy(update={"redis_url": redis_server.url, "sources_file": sources_file})


@pytest.fixture
def deployment(scenario, settings, source_server):
    with (
        create_celery(settings) as celery,
        Deployment(scenario, source_server, CeleryTaskQueue(celery)) as deployment,
    ):
        yield deployment
