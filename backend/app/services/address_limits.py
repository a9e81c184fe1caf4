"""Per-address limits for the routes that take no token."""

from functools import cache
from ipaddress import ip_address

import structlog
from fastapi import Request

from app.core.settings import Settings
from app.services.container import Services
from app.services.dependencies import ServicesDep
from app.services.rate_limit import RateLimitScope

logger = structlog.get_logger()


@cache
def log_proxy_problem_once(problem: str) -> None:
    logger.error("proxy_misconfigured", problem=problem)


def is_trusted_proxy(settings: Settings, address: str) -> bool:
    try:
        return any(ip_address(address) in network for network in settings.trusted_proxies)
    except ValueError:
        return False


def count_by_address(request: Request, services: Services, scope: RateLimitScope) -> None:
    # Behind a proxy in TRUSTED_PROXIES, Uvicorn reports the forwarded address.
    address = request.client.host if request.client else "unknown"
    settings = services.settings
    if settings.public_url and is_trusted_proxy(settings, address):
        log_proxy_problem_once("X-Forwarded-For names no client, so all clients share one limit.")
    elif address not in request.headers.get("X-Forwarded-For", address):
        log_proxy_problem_once("X-Forwarded-For came from a peer outside TRUSTED_PROXIES.")
    services.rate_limiter.count_request(scope, address)


def limit_public_requests(request: Request, services: ServicesDep) -> None:
    count_by_address(request, services, RateLimitScope.PUBLIC)


def limit_sign_in_requests(request: Request, services: ServicesDep) -> None:
    count_by_address(request, services, RateLimitScope.SIGN_IN)


def limit_export_requests(request: Request, services: ServicesDep) -> None:
    count_by_address(request, services, RateLimitScope.EXPORT)
