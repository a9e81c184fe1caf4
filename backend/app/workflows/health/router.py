from datetime import datetime
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter, Response
from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, select

from app.core.schemas import ApiModel
from app.domain.source_health.models import SourceHealth
from app.services.dependencies import NowDep, ServicesDep, SessionDep

router = APIRouter(tags=["health"])


class SourceStatus(ApiModel):
    name: str
    seconds_since_success: int | None
    is_delayed: bool
    last_error: str | None


class Health(ApiModel):
    status: Literal["ok", "degraded", "down"]
    is_database_up: bool
    is_redis_up: bool
    sources: list[SourceStatus]


def check_redis(redis: Redis) -> bool:
    try:
        return bool(redis.ping())
    except RedisError:
        return False


def list_source_statuses(session: Session, now: datetime) -> list[SourceStatus]:
    return [
        SourceStatus(
            name=source.name,
            seconds_since_success=(
                int((now - source.last_success_at).total_seconds())
                if source.last_success_at
                else None
            ),
            is_delayed=source.delayed_at <= now,
            last_error=source.last_error,
        )
        for source in session.exec(select(SourceHealth).order_by(SourceHealth.name))
    ]


@router.get("/health", responses={HTTPStatus.SERVICE_UNAVAILABLE.value: {"model": Health}})
def get_health(
    response: Response, services: ServicesDep, session: SessionDep, now: NowDep
) -> Health:
    """Responds with 503 only without the database; the API serves without Redis or a source."""
    is_redis_up = check_redis(services.redis)
    try:
        sources = list_source_statuses(session, now)
    except OperationalError:
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
        return Health(status="down", is_database_up=False, is_redis_up=is_redis_up, sources=[])
    is_degraded = not is_redis_up or any(source.is_delayed for source in sources)
    return Health(
        status="degraded" if is_degraded else "ok",
        is_database_up=True,
        is_redis_up=is_redis_up,
        sources=sources,
    )
