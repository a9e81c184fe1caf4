"""Publishes socket events to every API process through one Redis channel."""

from collections.abc import Sequence
from typing import NamedTuple, Protocol

import structlog
from redis import Redis, RedisError

from app.core.schemas import ApiModel

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 1.0


class Message(NamedTuple):
    """`payload` is the single line of JSON that each socket subscribed to `topic` receives."""

    topic: str
    payload: str


class EventPublisher(Protocol):
    def publish(self, messages: Sequence[Message]) -> bool:
        """Send the outbox's `messages`; return False if that failed."""


def get_event_channel(namespace: str) -> str:
    return f"{namespace}:events"


def encode_messages(messages: Sequence[Message]) -> str:
    """Write one `topic payload` line per message."""
    return "\n".join(f"{message.topic} {message.payload}" for message in messages)


def decode_messages(text: str) -> list[Message]:
    return [Message(*line.split(" ", 1)) for line in text.split("\n")]


class RedisEventPublisher:
    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._channel = get_event_channel(namespace)

    def publish(self, messages: Sequence[Message]) -> bool:
        if not messages:
            return True
        try:
            self._redis.publish(self._channel, encode_messages(messages))
        except RedisError as error:
            logger.warning("publish_failed", message_count=len(messages), error=str(error))
            return False
        return True


def build_message(topic: str, event: ApiModel) -> Message:
    return Message(topic, event.model_dump_json())
