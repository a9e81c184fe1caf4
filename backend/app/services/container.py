"""Everything that an entry point builds once and passes to routes, tasks and commands."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass

import httpx
from redis import Redis
from sqlalchemy import Engine
from sqlmodel import Session

from app.accounts.models import Provider
from app.alerts.push import NullPushService, PushService
from app.auth.providers import IdentityProvider, create_identity_providers
from app.billing.verifier import PurchaseVerifier, UnavailablePurchaseVerifier
from app.core.clock import Clock, SystemClock
from app.core.database import create_database_engine
from app.core.events import EventPublisher, RedisEventPublisher
from app.core.rate_limit import RateLimiter
from app.core.task_queue import CeleryTaskQueue, TaskQueue, create_celery
from app.ingest.sources import SourceList, load_source_list
from app.settings import Settings

REDIS_TIMEOUT_SECONDS = 1.0
HTTP_TIMEOUT_SECONDS = 10.0


@dataclass(frozen=True, kw_only=True)
class Services:
    settings: Settings
    engine: Engine
    redis: Redis
    clock: Clock
    http_client: httpx.Client
    events: EventPublisher
    task_queue: TaskQueue
    get_sources: Callable[[], SourceList]
    rate_limiter: RateLimiter
    identity_providers: Mapping[Provider, IdentityProvider]
    purchase_verifier: PurchaseVerifier
    push: PushService

    def open_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)


def create_services(settings: Settings) -> Services:
    """Build the production services. No connection opens until first use."""
    redis = Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
    sources = load_source_list(settings.sources_file) if settings.sources_file else SourceList()
    return Services(
        settings=settings,
        engine=create_database_engine(settings),
        redis=redis,
        clock=SystemClock(),
        http_client=httpx.Client(timeout=HTTP_TIMEOUT_SECONDS),
        events=RedisEventPublisher(redis, settings.redis_namespace),
        get_sources=lambda: sources,
        task_queue=CeleryTaskQueue(create_celery(settings)),
        rate_limiter=RateLimiter(settings),
        identity_providers=create_identity_providers(settings),
        purchase_verifier=UnavailablePurchaseVerifier(),
        push=NullPushService(),
    )
