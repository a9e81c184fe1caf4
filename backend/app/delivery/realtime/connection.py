"""One client's socket, from `auth` to close."""

import asyncio
from collections import deque
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import datetime
from typing import NoReturn

from fastapi import WebSocket, WebSocketDisconnect

from app.core.clock import Clock
from app.delivery.realtime.authentication import SocketAuthenticator
from app.delivery.realtime.hub import SocketHub
from app.delivery.realtime.limits import CloseCode, CloseReason, SocketCloseError
from app.delivery.realtime.receiver import MessageReceiver
from app.delivery.realtime.schemas import (
    AuthMessage,
    PingMessage,
    PongEvent,
    ReadyEvent,
    ServerEvent,
    SubscribedEvent,
    SubscribeMessage,
)
from app.delivery.realtime.topics import BROADCAST_TOPIC, get_market_topic
from app.domain.accounts.changes import AccountEvent, get_account_topic, get_user_topic
from app.domain.accounts.sessions import SessionViewer
from app.markets.catalog import get_catalog
from app.services.publisher import Message, build_message


class SocketConnection:
    """Each socket has its own queue, so a slow client delays no other."""

    # Set by `_sign_in`, before the socket joins any topic.
    _viewer: SessionViewer
    _account_topic: str

    def __init__(
        self, websocket: WebSocket, hub: SocketHub, authenticator: SocketAuthenticator, clock: Clock
    ) -> None:
        self._websocket = websocket
        self._hub = hub
        self._authenticator = authenticator
        self._clock = clock
        self._receiver = MessageReceiver(websocket, hub.limits)
        self._token = ""
        # None until the socket is authenticated, and while a renewal is pending.
        self._authenticated_until: datetime | None = None
        self._is_authentication_due = False
        self._market_ids: list[str] = []
        self._topics: frozenset[str] = frozenset()
        self._queue: deque[Message] = deque()
        # Set when a message is queued or an authentication is due.
        self._has_work = asyncio.Event()
        # Done once the socket is closing. None means that the client has disconnected.
        self._close_request: asyncio.Future[CloseReason | None] = asyncio.Future()

    async def serve_client(self) -> None:
        await self._websocket.accept()
        try:
            self._hub.add_subscriber(self)
        except SocketCloseError as error:
            await self._close_socket(error.close_reason)
            return
        try:
            async with asyncio.TaskGroup() as group:
                loops = (self._receive_messages, self._send_messages)
                tasks = [group.create_task(self._run_until_closed(loop)) for loop in loops]
                close_reason = await self._close_request
                for task in tasks:
                    task.cancel()
        finally:
            self._hub.remove_subscriber(self)
        if close_reason:
            await self._close_socket(close_reason)

    def deliver_message(self, message: Message, now: datetime) -> None:
        if message.topic == self._account_topic:
            self._require_authentication()
        self.check_expiry(now)
        self._enqueue_message(message)

    def check_expiry(self, now: datetime) -> None:
        if self._authenticated_until is not None and now >= self._authenticated_until:
            self._require_authentication()

    def request_close(self, close_reason: CloseReason | None) -> None:
        if not self._close_request.done():
            self._close_request.set_result(close_reason)

    async def _run_until_closed(self, loop: Callable[[], Awaitable[None]]) -> None:
        # No exception is stored: its traceback would keep the socket alive in a reference cycle.
        try:
            await loop()
        except SocketCloseError as error:
            self.request_close(error.close_reason)
        except (WebSocketDisconnect, RuntimeError):
            # RuntimeError: the server's own keepalive or frame size limit has closed the socket.
            self.request_close(None)

    async def _close_socket(self, close_reason: CloseReason) -> None:
        # A client that has stopped reading never takes the close frame.
        with suppress(TimeoutError, WebSocketDisconnect, RuntimeError):
            async with asyncio.timeout(self._hub.limits.close_timeout_seconds):
                await self._websocket.close(close_reason.code, close_reason.text)

    async def _receive_messages(self) -> NoReturn:
        limits = self._hub.limits
        message = await self._receiver.receive_message(limits.auth_timeout_seconds)
        if not isinstance(message, AuthMessage):
            raise SocketCloseError(CloseCode.INVALID_MESSAGE, "The first message must be auth.")
        await self._sign_in(message.token)
        while True:
            match await self._receiver.receive_message(limits.idle_timeout_seconds):
                case SubscribeMessage(market_ids=market_ids):
                    self._market_ids = [
                        market_id for market_id in market_ids if market_id in get_catalog()
                    ]
                    self._update_topics()
                    self._enqueue_reply(SubscribedEvent())
                case PingMessage():
                    self._enqueue_reply(PongEvent())
                case AuthMessage():
                    raise SocketCloseError(CloseCode.INVALID_MESSAGE, "auth was already sent.")

    async def _sign_in(self, token: str) -> None:
        self._token = token
        account_event_count = self._hub.account_event_count
        await self._authenticate_viewer()
        self._account_topic = get_account_topic(self._viewer.user_id)
        max_count = self._hub.limits.max_user_socket_count
        if self._hub.count_subscribers(self._account_topic) >= max_count:
            raise SocketCloseError(CloseCode.LIMIT_EXCEEDED, f"The user has {max_count} sockets.")
        self._update_topics()
        if self._hub.account_event_count != account_event_count:
            self._require_authentication()
        self._enqueue_reply(ReadyEvent())

    async def _send_messages(self) -> None:
        while not self._close_request.done():
            if self._is_authentication_due:
                await self._renew_authentication()
            elif not self._queue:
                self._has_work.clear()
                await self._has_work.wait()
            # The plan or the subscription may have changed since the message was queued.
            elif (message := self._queue.popleft()).topic in self._topics:
                await self._websocket.send_text(message.payload)

    def _require_authentication(self) -> None:
        self._authenticated_until = None
        self._is_authentication_due = True
        self._has_work.set()

    async def _authenticate_viewer(self) -> None:
        self._viewer = await self._authenticator.authenticate_token(self._token)
        self._authenticated_until = min(
            self._viewer.valid_until, self._clock.now() + self._hub.limits.max_authentication_age
        )

    async def _renew_authentication(self) -> None:
        self._is_authentication_due = False
        previous_plan = self._viewer.plan
        await self._authenticate_viewer()
        if self._viewer.plan == previous_plan or self._close_request.done():
            return
        self._update_topics()
        if all(message.topic != self._account_topic for message in self._queue):
            self._enqueue_reply(AccountEvent())

    def _update_topics(self) -> None:
        viewer = self._viewer
        market_topics = (get_market_topic(symbol, viewer.plan) for symbol in self._market_ids)
        user_topics = (get_user_topic(viewer.user_id), self._account_topic)
        self._topics = frozenset((BROADCAST_TOPIC, *user_topics, *market_topics))
        self._hub.set_topics(self, self._topics)

    def _enqueue_reply(self, event: ServerEvent) -> None:
        self._enqueue_message(build_message(get_user_topic(self._viewer.user_id), event))

    def _enqueue_message(self, message: Message) -> None:
        max_count = self._hub.limits.max_queued_event_count
        if len(self._queue) >= max_count:
            self.request_close(
                CloseReason(CloseCode.LIMIT_EXCEEDED, f"{max_count} events are unread.")
            )
            return
        self._queue.append(message)
        self._has_work.set()
