"""Routes published messages to the sockets of one API process."""

import asyncio
from collections.abc import Iterable
from datetime import datetime
from typing import Protocol

from app.core.clock import Clock
from app.delivery.realtime.limits import CloseCode, CloseReason, SocketCloseError, SocketLimits
from app.domain.accounts.changes import ACCOUNT_TOPIC_PREFIX
from app.services.publisher import Message

# Waking thousands of senders at once delays requests, and its allocations trigger full collections.
DISPATCH_BATCH_SIZE = 100


class Subscriber(Protocol):
    def deliver_message(self, message: Message, now: datetime) -> None:
        """Queue `message` without blocking."""

    def check_expiry(self, now: datetime) -> None:
        """Authenticate again if the session or the plan may have expired by `now`."""

    def request_close(self, close_reason: CloseReason) -> None: ...


class SocketHub:
    """Every method runs on the event loop, so no lock is needed."""

    def __init__(self, clock: Clock, limits: SocketLimits) -> None:
        self.limits = limits
        self.is_receiving = False
        # Lets a socket detect an `account` event that arrived before it had joined its topics.
        self.account_event_count = 0
        self._clock = clock
        self._topics_by_subscriber: dict[Subscriber, frozenset[str]] = {}
        self._subscribers_by_topic: dict[str, set[Subscriber]] = {}

    def add_subscriber(self, subscriber: Subscriber) -> None:
        if not self.is_receiving:
            raise SocketCloseError(CloseCode.TRY_AGAIN_LATER, "The event stream is unavailable.")
        if len(self._topics_by_subscriber) >= self.limits.max_socket_count:
            raise SocketCloseError(CloseCode.TRY_AGAIN_LATER, "The server is at its socket limit.")
        self._topics_by_subscriber[subscriber] = frozenset()

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        if subscriber in self._topics_by_subscriber:
            self.set_topics(subscriber, frozenset())
            del self._topics_by_subscriber[subscriber]

    def set_topics(self, subscriber: Subscriber, topics: frozenset[str]) -> None:
        previous_topics = self._topics_by_subscriber[subscriber]
        for topic in previous_topics - topics:
            self._subscribers_by_topic[topic].remove(subscriber)
            if not self._subscribers_by_topic[topic]:
                del self._subscribers_by_topic[topic]
        for topic in topics - previous_topics:
            self._subscribers_by_topic.setdefault(topic, set()).add(subscriber)
        self._topics_by_subscriber[subscriber] = topics

    def count_subscribers(self, topic: str) -> int:
        return len(self._subscribers_by_topic.get(topic, ()))

    async def dispatch_messages(self, messages: Iterable[Message]) -> None:
        """Queue `messages` on their topics' sockets, and let the sockets send between batches."""
        now = self._clock.now()
        delivery_count = 0
        for message in messages:
            if message.topic.startswith(ACCOUNT_TOPIC_PREFIX):
                self.account_event_count += 1
            for subscriber in list(self._subscribers_by_topic.get(message.topic, ())):
                subscriber.deliver_message(message, now)
                delivery_count += 1
                if delivery_count % DISPATCH_BATCH_SIZE == 0:
                    await asyncio.sleep(0)
                    now = self._clock.now()
        # Buffered messages arrive without a suspension, which would starve the senders.
        await asyncio.sleep(0)

    def check_expiries(self) -> None:
        now = self._clock.now()
        for subscriber in self._topics_by_subscriber:
            subscriber.check_expiry(now)

    def interrupt_stream(self) -> None:
        """Close every socket: events may be lost, and a client refetches when it reconnects."""
        self.is_receiving = False
        for subscriber in self._topics_by_subscriber:
            subscriber.request_close(
                CloseReason(CloseCode.TRY_AGAIN_LATER, "The event stream was interrupted.")
            )
