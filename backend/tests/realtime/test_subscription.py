from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from app.delivery.realtime import subscription
from app.main import create_app
from tests.support.processes import find_free_port, wait_until
from tests.support.sockets import open_socket, receive_close_code, receive_events


def create_client(services, redis_url):
    settings = services.settings.model_copy(update={"redis_url": redis_url})
    return TestClient(create_app(replace(services, settings=settings)))


@pytest.fixture
def named_client(services, settings, monkeypatch):
    """A client whose Redis subscription has the test's namespace as its connection name."""
    monkeypatch.setattr(subscription, "RECONNECT_DELAY_SECONDS", 0)
    redis_url = f"{settings.redis_url}?client_name={settings.redis_namespace}"
    with create_client(services, redis_url) as client:
        yield client


def drop_subscription(services):
    connections = services.redis.client_list("pubsub")
    [connection] = [
        connection
        for connection in connections
        if connection["name"] == services.settings.redis_namespace
    ]
    services.redis.client_kill_filter(_id=connection["id"])


def test_dropped_subscription_closes_sockets_then_recovers(named_client, services, scenario):
    user = scenario.create_user()
    with open_socket(named_client, user) as socket:
        drop_subscription(services)
        assert receive_close_code(socket) == 1013

    wait_until(lambda: named_client.app.state.socket_hub.is_receiving)
    with open_socket(named_client, user, ["WTI"]) as socket:
        scenario.add_price("WTI", 70)
        assert len(receive_events(services, socket, "price")) == 1


def test_api_serves_without_redis(services, scenario):
    user = scenario.create_user(pins=["WTI"])
    with create_client(services, f"redis://127.0.0.1:{find_free_port()}") as client:
        assert client.get("/board", headers=user.headers).status_code == 200
        with client.websocket_connect("/ws") as socket:
            assert receive_close_code(socket) == 1013


def test_quiet_subscription_stays_open_across_pings(services, settings, scenario, monkeypatch):
    ping_counts = []
    ping = subscription.PubSub.ping

    async def count_ping(pubsub):
        ping_counts.append(1)
        await ping(pubsub)

    monkeypatch.setattr(subscription.PubSub, "ping", count_ping)
    monkeypatch.setattr(subscription, "PING_INTERVAL_SECONDS", 0.01)
    with (
        create_client(services, settings.redis_url) as client,
        open_socket(client, scenario.create_user()) as socket,
    ):
        wait_until(lambda: len(ping_counts) >= 3)

        assert receive_events(services, socket) == []
