"""Feeds the hub from the process's one Redis subscription."""

import asyncio

import structlog
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from app.core.settings import Settings
from app.delivery.realtime.hub import SocketHub
from app.services.publisher import REDIS_TIMEOUT_SECONDS, decode_messages, get_event_channel

logger = structlog.get_logger()

PING_INTERVAL_SECONDS = 5.0
REPLY_TIMEOUT_SECONDS = 5.0
RECONNECT_DELAY_SECONDS = 1.0


class EventSubscription:
    def __init__(self, settings: Settings, hub: SocketHub) -> None:
        # Set once the first attempt to subscribe has succeeded or failed.
        self.first_attempt = asyncio.Event()
        self._settings = settings
        self._hub = hub

    async def run_forever(self) -> None:
        while True:
            try:
                await self._consume_channel()
            except RedisError as error:
                if self._hub.is_receiving or not self.first_attempt.is_set():
                    logger.warning("event_subscription_lost", error=str(error))
            except Exception:
                logger.exception("event_subscription_failed")
            self._hub.interrupt_stream()
            self.first_attempt.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _consume_channel(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            # A transparent reconnect would hide the loss of the events published meanwhile.
            retry=Retry(NoBackoff(), retries=0),
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_event_channel(self._settings.redis_namespace))
            await self._forward_messages(pubsub)

    async def _forward_messages(self, pubsub: PubSub) -> None:
        is_reply_pending = True
        while True:
            timeout = REPLY_TIMEOUT_SECONDS if is_reply_pending else PING_INTERVAL_SECONDS
            message = await pubsub.get_message(timeout=timeout)
            if message is None:
                if is_reply_pending:
                    raise RedisError(f"Redis sent no reply within {timeout} s.")
                await pubsub.ping()
            elif message["type"] == "subscribe":
                self._hub.is_receiving = True
                self.first_attempt.set()
            elif message["type"] == "message":
                await self._hub.dispatch_messages(decode_messages(message["data"]))
            is_reply_pending = message is None
