"""Generated socket messages, before and after `auth`."""

import json

import pytest
from fastapi import WebSocketDisconnect
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from app.delivery.realtime.limits import CloseCode
from tests.support.sockets import open_socket, receive_close_code

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=5,
)
near_valid_messages = st.fixed_dictionaries(
    {"type": st.sampled_from(["auth", "subscribe", "ping"])},
    optional={"token": json_values, "marketIds": json_values | st.lists(st.text(), max_size=60)},
)
frames = (near_valid_messages | json_values).map(json.dumps) | st.text() | st.binary()

share_fixtures = settings(suppress_health_check=list(HealthCheck))


@pytest.fixture
def user(scenario):
    return scenario.create_user()


def send_frame(socket, frame):
    if isinstance(frame, bytes):
        socket.send_bytes(frame)
    else:
        socket.send_text(frame)


@share_fixtures
@given(frame=frames)
@example(frame='{"type": "auth", "token": "\\u0000"}')
@example(frame='{"type": "auth", "token": "e30.e30.\\u00e9"}')
@example(frame="[" * 8000)
def test_first_frame_without_a_valid_token_closes_the_socket(client, frame):
    with client.websocket_connect("/ws") as socket:
        send_frame(socket, frame)

        assert receive_close_code(socket) in (CloseCode.INVALID_MESSAGE, CloseCode.UNAUTHORIZED)


@share_fixtures
@given(frame=frames)
def test_later_frame_gets_a_reply_or_closes_with_4400(client, user, frame):
    with open_socket(client, user) as socket:
        send_frame(socket, frame)
        try:
            outcome = socket.receive_json()["type"]
        except WebSocketDisconnect as disconnect:
            outcome = disconnect.code

    assert outcome in ("pong", "subscribed", CloseCode.INVALID_MESSAGE)
