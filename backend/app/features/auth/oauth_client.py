"""Heft's OAuth client for a provider, and the classification of a provider's errors."""

from collections.abc import Generator

import httpx
import structlog
from authlib.oauth2 import ClientAuth, OAuth2Client

from app.core.errors import AppError, UnavailableError
from app.services.container import Services
from app.services.identity_providers import IdentityProvider

logger = structlog.get_logger()

# The only token endpoint error that a user's request can cause (RFC 6749, section 5.2).
INVALID_GRANT = "invalid_grant"
TEMPORARY_ERRORS = ("server_error", "temporarily_unavailable", "internal_failure")


class HttpxClientAuth(httpx.Auth, ClientAuth):
    """Authlib's own httpx client opens its own connections; this uses `Services.http_client`."""

    requires_request_body = True

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response]:
        url, headers, body = ClientAuth.prepare(
            self, request.method, str(request.url), request.headers, request.content
        )
        yield httpx.Request(
            request.method, url, headers=headers, content=body, extensions=request.extensions
        )


class ProviderClient(OAuth2Client):
    client_auth_class = HttpxClientAuth


def create_provider_client(services: Services, provider: IdentityProvider) -> OAuth2Client:
    return ProviderClient(
        services.http_client,
        client_id=provider.client_id,
        client_secret=provider.build_client_secret(services.clock.now()),
        token_endpoint_auth_method=provider.auth_method,
        revocation_endpoint_auth_method=provider.auth_method,
        encode_client_credentials=False,
    )


def build_credential_error(reason: str) -> AppError:
    # Not 401, which would tell a user who is linking a provider that their session has ended.
    return AppError("invalid_credential", reason)


def report_outage(provider: IdentityProvider, cause: str) -> AppError:
    """Log that `provider` gave no usable response, and return the error for the client."""
    logger.warning("provider_unavailable", provider=provider.name, cause=cause)
    return UnavailableError("provider_unavailable", f"{provider.name} gave no usable response.")


def report_oauth_error(provider: IdentityProvider, error: str, description: str) -> AppError:
    """Log an OAuth error at the level that its cause needs, and return the error for the client.

    The HTTP status does not tell the cause: Apple sends `invalid_client` with 400.
    """
    if error == INVALID_GRANT:
        logger.info("code_refused", provider=provider.name, description=description)
        return build_credential_error(f"{provider.name} refused the authorization code.")
    if error in TEMPORARY_ERRORS:
        return report_outage(provider, error)
    settings_name = f"{provider.name.upper()}_SIGN_IN"
    logger.error(
        "provider_misconfigured",
        provider=provider.name,
        error=error,
        description=description,
        settings=settings_name,
    )
    return UnavailableError(
        "provider_unavailable",
        f"{provider.name} refused this server's client with {error}. Check {settings_name}.",
    )
