"""One client's socket, from `auth` to close."""

import asyncio
from collections import deque
from contextlib import suppress
from datetime import datetime
from typing import NoReturn

from fastapi import WebSocket, WebSocketDisconnect

from app.core.clock import Clock
from app.delivery.realtime.authentication import SocketAuthenticator
from app.delivery.realtime.hub import ACCOUNT_PAYLOAD, SocketHub
from app.delivery.realtime.limits import CloseCode, SocketCloseError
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
from app.domain.accounts.changes import AccountEvent, get_user_topic
from app.domain.accounts.sessions import SessionViewer
from app.markets.catalog import get_catalog
from app.services.publisher import Message, build_message


class SocketConnection:
    """Each socket has its own queue, so a slow client delays no other."""

    # Set by `_authenticate`, before the socket joins any topic.
    _viewer: SessionViewer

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
        self._is_flushing = False
        # Done once the socket is closing.
        self._close_request: asyncio.Future[Exception] = asyncio.Future()

    async def serve(self) -> None:
        await self._websocket.accept()
        with suppress(WebSocketDisconnect):
            try:
                await self._run_until_closed()
            except SocketCloseError as error:
                await self._close(error)

    def deliver(self, message: Message, now: datetime) -> None:
        if message.payload == ACCOUNT_PAYLOAD:
            self._require_authentication()
        self.check_expiry(now)
        self._enqueue_message(message)

    def check_expiry(self, now: datetime) -> None:
        if self._authenticated_until is not None and now >= self._authenticated_until:
            self._require_authentication()

    def request_close(self, error: Exception) -> None:
        if not self._close_request.done():
            self._close_request.set_result(error)

    async def _run_until_closed(self) -> NoReturn:
        """Raise whatever ended the connection."""
        self._hub.add_subscriber(self)
        receive_task: asyncio.Task[Exception] = asyncio.create_task(self._receive_messages())
        try:
            await asyncio.wait(
                [receive_task, self._close_request], return_when=asyncio.FIRST_COMPLETED
            )
            raise (receive_task if receive_task.done() else self._close_request).result()
        finally:
            self._hub.remove_subscriber(self)
            self._close_request.cancel()
            receive_task.cancel()

    async def _close(self, error: SocketCloseError) -> None:
        # A client that has stopped reading never takes the close frame. RuntimeError is the
        # server's report that its own keepalive has closed the socket already.
        with suppress(TimeoutError, RuntimeError):
            async with asyncio.timeout(self._hub.limits.close_timeout_seconds):
                await self._websocket.close(error.code, error.reason)

    async def _receive_messages(self) -> NoReturn:
        limits = self._hub.limits
        message = await self._receiver.receive_message(limits.auth_timeout_seconds)
        if not isinstance(message, AuthMessage):
            raise SocketCloseError(CloseCode.INVALID_MESSAGE, "The first message must be auth.")
        await self._sign_in(message.token)
        while True:
            match await self._receiver.receive_message(limits.idle_timeout_seconds):
                case SubscribeMessage(market_ids=market_ids):
                    self._market_ids = [each for each in market_ids if each in get_catalog()]
                    self._update_topics()
                    self._enqueue_reply(SubscribedEvent())
                case PingMessage():
                    self._enqueue_reply(PongEvent())
                case AuthMessage():
                    raise SocketCloseError(CloseCode.INVALID_MESSAGE, "auth was already sent.")

    async def _sign_in(self, token: str) -> None:
        self._token = token
        account_event_count = self._hub.account_event_count
        await self._authenticate()
        max_count = self._hub.limits.max_user_socket_count
        if self._hub.count_subscribers(get_user_topic(self._viewer.user_id)) >= max_count:
            raise SocketCloseError(CloseCode.LIMIT_EXCEEDED, f"The user has {max_count} sockets.")
        self._update_topics()
        if self._hub.account_event_count != account_event_count:
            self._require_authentication()
        self._enqueue_reply(ReadyEvent())

    def _schedule_flush(self) -> None:
        if not self._is_flushing:
            self._is_flushing = True
            self._hub.flush_scheduler.schedule_flush(self._flush_queue)

    async def _flush_queue(self) -> None:
        try:
            while not self._close_request.done():
                if self._is_authentication_due:
                    await self._renew_authentication()
                elif not self._queue:
                    break
                # The plan or the subscription may have changed since the message was queued.
                elif (message := self._queue.popleft()).topic in self._topics:
                    await self._websocket.send_text(message.payload)
        except RuntimeError:
            # The server's own keepalive or frame size limit has closed the socket.
            self.request_close(WebSocketDisconnect())
        except (SocketCloseError, WebSocketDisconnect) as error:
            self.request_close(error)
        finally:
            self._is_flushing = False

    def _require_authentication(self) -> None:
        self._authenticated_until = None
        self._is_authentication_due = True
        self._schedule_flush()

    async def _authenticate(self) -> None:
        self._viewer = await self._authenticator.authenticate(self._token)
        self._authenticated_until = min(
            self._viewer.valid_until, self._clock.now() + self._hub.limits.max_authentication_age
        )

    async def _renew_authentication(self) -> None:
        self._is_authentication_due = False
        previous_plan = self._viewer.plan
        await self._authenticate()
        if self._viewer.plan == previous_plan or self._close_request.done():
            return
        self._update_topics()
        if all(message.payload != ACCOUNT_PAYLOAD for message in self._queue):
            self._enqueue_reply(AccountEvent())

    def _update_topics(self) -> None:
        viewer = self._viewer
        market_topics = (get_market_topic(each, viewer.plan) for each in self._market_ids)
        self._topics = frozenset((BROADCAST_TOPIC, get_user_topic(viewer.user_id), *market_topics))
        self._hub.set_topics(self, self._topics)

    def _enqueue_reply(self, event: ServerEvent) -> None:
        self._enqueue_message(build_message(get_user_topic(self._viewer.user_id), event))

    def _enqueue_message(self, message: Message) -> None:
        max_count = self._hub.limits.max_queued_event_count
        if len(self._queue) >= max_count:
            self.request_close(
                SocketCloseError(CloseCode.LIMIT_EXCEEDED, f"{max_count} events are unread.")
            )
            return
        self._queue.append(message)
        self._schedule_flush()
