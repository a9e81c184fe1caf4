"""Per-address limits for the routes that take no token."""

from fastapi import Request

from app.core.dependencies import ServicesDep
from app.core.rate_limit import RateLimitScope


def get_client_address(request: Request) -> str:
    """Behind a proxy listed in FORWARDED_ALLOW_IPS, Uvicorn reports the forwarded address."""
    return request.client.host if request.client else "unknown"


def limit_public_requests(request: Request, services: ServicesDep) -> None:
    services.rate_limiter.count_request(RateLimitScope.PUBLIC, get_client_address(request))


def limit_sign_in_requests(request: Request, services: ServicesDep) -> None:
    services.rate_limiter.count_request(RateLimitScope.SIGN_IN, get_client_address(request))
