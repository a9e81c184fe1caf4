"""Everything that an entry point builds once and passes to routes, tasks and commands."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass

import httpx
from redis import Redis
from sqlalchemy import Engine
from sqlmodel import Session

from app.core.clock import Clock
from app.core.enums import Provider
from app.core.settings import Settings
from app.services.identity_providers import IdentityProvider
from app.services.publisher import EventPublisher
from app.services.purchase_verifier import PurchaseVerifier
from app.services.push import PushService
from app.services.rate_limit import RateLimiter
from app.services.sources.source_list import SourceList
from app.services.task_queue import TaskQueue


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

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Yield a session that commits when the block succeeds, even if it only read.

        A rollback makes psycopg discard the connection's prepared statements.
        """
        with self.open_session() as session:
            yield session
            session.commit()
