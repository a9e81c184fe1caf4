import asyncio
import json

import pytest
from fastapi import WebSocket
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from app.delivery.realtime.topics import BROADCAST_TOPIC
from app.domain.accounts.changes import get_user_topic
from app.services.publisher import Message
from tests.support.processes import wait_until
from tests.support.sockets import open_socket, receive_close_code, receive_events


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c", "\x00", "é" * 100])
def test_invalid_token_closes_with_4401(client, token):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": token})

        assert receive_close_code(socket) == 4401


def test_socket_without_auth_times_out(client, set_limits):
    set_limits(auth_timeout_seconds=0)
    with client.websocket_connect("/ws") as socket:
        assert receive_close_code(socket) == 4408


def test_idle_socket_times_out(client, scenario, set_limits):
    set_limits(idle_timeout_seconds=0)
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": scenario.create_user().token})

        assert receive_close_code(socket) == 4408


def test_subscribe_before_auth_is_refused(client):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "subscribe", "marketIds": ["WTI"]})

        assert receive_close_code(socket) == 4400


def test_ping_gets_pong(client, scenario):
    with open_socket(client, scenario.create_user()) as socket:
        socket.send_json({"type": "ping"})

        assert socket.receive_json() == {"type": "pong"}


@pytest.mark.parametrize(
    "text",
    [
        "[" * 4000,
        '{"type": "auth", "token": "again"}',
        '{"type": "subscribe", "marketIds": ["\\ud800"]}',
        '{"type": "subscribe", "marketIds": [1]}',
        json.dumps({"type": "subscribe", "marketIds": ["WTI"] * 51}),
    ],
    ids=["nesting", "second auth", "lone surrogate", "wrong type", "too many markets"],
)
def test_invalid_message_closes_with_4400(client, scenario, text):
    with open_socket(client, scenario.create_user()) as socket:
        socket.send_text(text)

        assert receive_close_code(socket) == 4400


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.text()
    | st.binary()
    | st.dictionaries(st.sampled_from(["type", "token"]), st.none() | st.integers()).map(json.dumps)
)
def test_arbitrary_frame_closes_with_4400(client, data):
    with client.websocket_connect("/ws") as socket:
        socket.send_bytes(data) if isinstance(data, bytes) else socket.send_text(data)

        assert receive_close_code(socket) == 4400


def test_message_rate_is_limited(client, scenario, set_limits):
    set_limits(max_message_count=3, message_window_seconds=3600)
    with open_socket(client, scenario.create_user()) as socket:
        socket.send_json({"type": "ping"})
        assert socket.receive_json() == {"type": "pong"}
        socket.send_json({"type": "ping"})

        assert receive_close_code(socket) == 4429


def test_sockets_per_user_are_limited(client, scenario, set_limits):
    set_limits(max_user_socket_count=1)
    user = scenario.create_user()
    with open_socket(client, user), client.websocket_connect("/ws") as second_socket:
        second_socket.send_json({"type": "auth", "token": user.token})

        assert receive_close_code(second_socket) == 4429


def test_sockets_per_process_are_limited(client, scenario, set_limits):
    set_limits(max_socket_count=1)
    with open_socket(client, scenario.create_user()), client.websocket_connect("/ws") as socket:
        assert receive_close_code(socket) == 1013


def test_slow_socket_is_closed_and_delays_no_other(
    client, services, scenario, set_limits, monkeypatch
):
    set_limits(max_queued_event_count=3)
    send_text = WebSocket.send_text

    async def send_unless_blocked(websocket, text):
        await (asyncio.Event().wait() if text == "block" else send_text(websocket, text))

    monkeypatch.setattr(WebSocket, "send_text", send_unless_blocked)
    slow_user = scenario.create_user()
    with (
        open_socket(client, slow_user) as slow_socket,
        open_socket(client, scenario.create_user()) as other_socket,
    ):
        services.events.publish([Message(get_user_topic(slow_user.id), "block")])
        for _ in range(2):
            services.events.publish([Message(BROADCAST_TOPIC, '{"type":"board"}')])
            assert receive_events(services, other_socket) == [{"type": "board"}]

        assert receive_close_code(slow_socket) == 4429


def test_disconnected_socket_leaves_its_topics(client, scenario, hub):
    with open_socket(client, scenario.create_user(), ["WTI"]):
        assert hub.count_subscribers("market:WTI:free") == 1

    assert wait_until(lambda: hub.count_subscribers("market:WTI:free") == 0)
