"""Request rate limits, counted in Redis so that all API processes share them."""

import math
import time
from enum import StrEnum

import limits
import structlog
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from app.core.errors import RateLimitedError
from app.core.settings import Settings

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 0.25
REDIS_RETRY_INTERVAL_SECONDS = 10


class RateLimitScope(StrEnum):
    SIGN_IN = "sign_in"
    PUBLIC = "public"
    WRITE = "write"
    BOT = "bot"
    UPLOAD = "upload"
    EXPORT = "export"


class RateLimiter:
    """While Redis is down, each process counts in its own memory."""

    def __init__(self, settings: Settings) -> None:
        self._limits = {
            RateLimitScope.SIGN_IN: limits.parse(settings.sign_in_rate_limit),
            RateLimitScope.PUBLIC: limits.parse(settings.public_rate_limit),
            RateLimitScope.WRITE: limits.parse(settings.write_rate_limit),
            RateLimitScope.BOT: limits.parse(settings.bot_rate_limit),
            RateLimitScope.UPLOAD: limits.parse(settings.upload_rate_limit),
            RateLimitScope.EXPORT: limits.parse(settings.export_rate_limit),
        }
        self._shared_limiter = FixedWindowRateLimiter(
            RedisStorage(
                settings.redis_url,
                key_prefix=f"{settings.redis_namespace}:rate-limit",
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            )
        )
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._redis_retry_time = 0.0

    def count_request(self, scope: RateLimitScope, key: str) -> None:
        """Raise `RateLimitedError` once `key` has passed the limit of `scope`."""
        if time.monotonic() >= self._redis_retry_time:
            try:
                self._count_with(self._shared_limiter, scope, key)
                return
            except RedisError as error:
                logger.warning("rate_limit_storage_unavailable", error=str(error))
                self._redis_retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_SECONDS
        self._count_with(self._local_limiter, scope, key)

    def _count_with(self, limiter: FixedWindowRateLimiter, scope: RateLimitScope, key: str) -> None:
        limit = self._limits[scope]
        if limiter.hit(limit, scope, key):
            return
        # The storage expires its windows in real time, whatever the injected clock says.
        reset_time = limiter.get_window_stats(limit, scope, key).reset_time
        retry_seconds = max(math.ceil(reset_time - time.time()), 1)
        raise RateLimitedError(
            "rate_limited",
            f"The {scope} rate limit is {limit}.",
            {"Retry-After": str(retry_seconds)},
        )
