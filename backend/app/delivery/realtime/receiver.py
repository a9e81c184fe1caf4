import asyncio
import time

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError

from app.delivery.realtime.limits import CloseCode, SocketCloseError, SocketLimits
from app.delivery.realtime.schemas import ClientMessage

_MESSAGE_ADAPTER: TypeAdapter[ClientMessage] = TypeAdapter(ClientMessage)


class MessageReceiver:
    """Reads one socket's messages. A late, excess or malformed one raises `SocketCloseError`."""

    def __init__(self, websocket: WebSocket, limits: SocketLimits) -> None:
        self._websocket = websocket
        self._limits = limits
        self._window_end = 0.0
        self._message_count = 0

    async def receive_message(self, timeout_seconds: float) -> ClientMessage:
        try:
            async with asyncio.timeout(timeout_seconds):
                event = await self._websocket.receive()
        except TimeoutError as error:
            raise SocketCloseError(
                CloseCode.TIMEOUT, f"No message arrived within {timeout_seconds} s."
            ) from error
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        self._count_message()
        try:
            return _MESSAGE_ADAPTER.validate_json(event.get("text") or "")
        except ValidationError as error:
            raise SocketCloseError(
                CloseCode.INVALID_MESSAGE, "Expected auth, subscribe or ping as JSON text."
            ) from error

    def _count_message(self) -> None:
        limits, now = self._limits, time.monotonic()
        if now >= self._window_end:
            self._window_end = now + limits.message_window_seconds
            self._message_count = 0
        self._message_count += 1
        if self._message_count > limits.max_message_count:
            raise SocketCloseError(
                CloseCode.LIMIT_EXCEEDED,
                f"More than {limits.max_message_count} messages "
                f"in {limits.message_window_seconds} s.",
            )
