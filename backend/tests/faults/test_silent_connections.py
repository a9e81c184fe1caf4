"""Redis and PostgreSQL behind proxies that stop forwarding."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from app.core import bounded_connection, database
from app.main import create_app
from app.wiring.production import create_services
from tests.support.processes import wait_until
from tests.support.tcp_proxy import HOST, TcpProxy

# Far above every timeout under test; it turns a hang into a failure.
HANG_TIMEOUT_SECONDS = 60


def call_with_timeout(function, *arguments, **options):
    executor = ThreadPoolExecutor(1)
    future = executor.submit(function, *arguments, **options)
    executor.shutdown(wait=False)
    return future.result(HANG_TIMEOUT_SECONDS)


@pytest.fixture
def redis_proxy(redis_server):
    with TcpProxy((HOST, redis_server.port)) as proxy:
        yield proxy


@pytest.fixture
def database_proxy(database_url):
    url = make_url(database_url)
    with TcpProxy((url.host, url.port or 5432)) as proxy:
        yield proxy


@pytest.fixture
def proxied_urls(database_url, database_proxy, redis_proxy):
    url = make_url(database_url).set(host=HOST, port=database_proxy.port)
    return {
        "database_url": url.render_as_string(hide_password=False),
        "redis_url": f"redis://{HOST}:{redis_proxy.port}",
    }


@pytest.fixture
def proxied_services(services, proxied_urls, monkeypatch):
    monkeypatch.setattr(database, "CONNECT_TIMEOUT_SECONDS", 2)
    proxied = create_services(services.settings.model_copy(update=proxied_urls))
    yield replace(proxied, clock=services.clock)
    proxied.engine.dispose()


@pytest.fixture
def get_health(proxied_services):
    """Return a function that requests /health, whose connections are already open."""
    with TestClient(create_app(proxied_services)) as client:
        assert client.get("/health").json()["status"] == "ok"
        yield lambda: call_with_timeout(client.get, "/health").json()


def test_health_reports_a_silent_redis(get_health, redis_proxy):
    redis_proxy.silence_all_connections()

    assert get_health()["isRedisUp"] is False


def test_health_reports_a_silent_database(get_health, database_proxy):
    database_proxy.silence_all_connections()

    assert get_health()["status"] == "down"


def test_a_request_replaces_a_silent_pooled_connection(get_health, database_proxy):
    database_proxy.silence_open_connections()

    assert get_health()["status"] == "ok"


def test_a_statement_without_a_reply_fails_and_discards_its_connection(
    proxied_services, database_proxy, monkeypatch
):
    with proxied_services.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
        monkeypatch.setattr(bounded_connection, "REPLY_TIMEOUT_SECONDS", 0.2)
        database_proxy.silence_open_connections()

        with pytest.raises(OperationalError) as failure:
            call_with_timeout(connection.execute, text("SELECT 1"))

    assert failure.value.connection_invalidated


def test_enqueue_returns_while_redis_is_silent_and_works_afterwards(
    proxied_services, services, redis_proxy
):
    queue_key = f"{services.settings.redis_namespace}:macro"
    enqueue = proxied_services.task_queue.enqueue
    enqueue("sweep_desk", "macro", queue="macro")

    redis_proxy.silence_all_connections()
    call_with_timeout(enqueue, "sweep_desk", "macro", queue="macro")
    redis_proxy.is_silent = False
    enqueue("sweep_desk", "macro", queue="macro")

    assert services.redis.llen(queue_key) == 2


def test_worker_and_beat_recover_from_silent_connections(
    deployment, proxied_urls, redis_proxy, database_proxy
):
    environment = {name.upper(): url for name, url in proxied_urls.items()}
    deployment.start_process("worker", **environment)
    deployment.start_process("beat", **environment)

    def is_read_posted(symbol):
        deployment.scenario.advance_time(seconds=1, run_tasks=False)
        return deployment.scenario.list_reads(symbol)

    deployment.publish_headline("XAUUSD")
    wait_until(lambda: is_read_posted("XAUUSD"))
    redis_proxy.silence_open_connections()
    database_proxy.silence_open_connections()
    deployment.publish_headline("WTI")

    # A transaction that the silence interrupts keeps its locks until its 30 s timeout.
    assert wait_until(lambda: is_read_posted("WTI"), timeout_seconds=150)
