"""Builds the services of a production process."""

import structlog
from redis import Redis
from sqlalchemy.exc import OperationalError

from app.core.clock import SystemClock
from app.core.database import create_database_engine, has_pending_migrations
from app.core.http_client import create_http_client
from app.core.logging import configure_logging
from app.core.settings import Settings, load_settings
from app.services.container import Services
from app.services.identity_providers import create_identity_providers
from app.services.publisher import REDIS_TIMEOUT_SECONDS, RedisEventPublisher
from app.services.purchase_verifier import UnavailablePurchaseVerifier
from app.services.push import NullPushService
from app.services.rate_limit import RateLimiter
from app.services.sources.source_list import SourceList, SourceListError, load_source_list
from app.services.task_queue import CeleryTaskQueue, create_celery

logger = structlog.get_logger()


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
        engine=create_database_engine(settings, is_bounded=True),
        redis=redis,
        clock=SystemClock(),
        http_client=create_http_client(),
        events=RedisEventPublisher(redis, settings.redis_namespace),
        get_sources=lambda: sources,
        task_queue=CeleryTaskQueue(create_celery(settings)),
        rate_limiter=RateLimiter(settings),
        identity_providers=create_identity_providers(settings),
        purchase_verifier=UnavailablePurchaseVerifier(),
        push=NullPushService(),
    )


def start_production_services() -> Services:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    try:
        services = create_services(settings)
    except SourceListError as error:
        raise SystemExit(f"SOURCES_FILE: {error}") from None
    try:
        if has_pending_migrations(services.engine):
            raise SystemExit("The database schema is out of date. Run `python -m app.cli migrate`.")
    except OperationalError as error:
        # Every process outlives a database outage, so one at startup is no reason to exit.
        logger.error("database_unavailable", error=str(error.orig))
    return services
