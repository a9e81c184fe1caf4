"""Drives the socket at /ws through a TestClient."""

from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from app.delivery.realtime.schemas import PongEvent
from app.delivery.realtime.topics import BROADCAST_TOPIC
from app.services.publisher import build_message


@contextmanager
def open_socket(client, user, market_ids=()):
    """Yield a socket that is authenticated and subscribed."""
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"type": "auth", "token": user.token})
        assert socket.receive_json() == {"type": "ready"}
        socket.send_json({"type": "subscribe", "marketIds": list(market_ids)})
        assert socket.receive_json() == {"type": "subscribed"}
        yield socket


def receive_events(services, socket, event_type=None):
    """Return the events published so far: a sentinel follows them through Redis."""
    services.events.publish([build_message(BROADCAST_TOPIC, PongEvent())])
    events = iter(socket.receive_json, {"type": "pong"})
    return [event for event in events if event_type in (None, event["type"])]


def receive_close_code(socket):
    """Discard events until the server closes the socket."""
    with pytest.raises(WebSocketDisconnect) as disconnect:
        list(iter(socket.receive_json, None))
    return disconnect.value.code
