"""Turns a provider's authorization code or ID token into a verified account."""

from collections.abc import Mapping
from dataclasses import dataclass
from hashlib import sha256
from http import HTTPStatus

import httpx
import structlog
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from pydantic import BaseModel, Field, ValidationError

from app.core.enums import Provider
from app.core.errors import AppError
from app.core.schemas import StorableText
from app.features.auth.schemas import ProviderCredential
from app.services.container import Services
from app.services.identity_providers import IdentityProvider
from app.services.key_cache import build_provider_unavailable_error

logger = structlog.get_logger()

ID_TOKEN_ALGORITHMS = ["RS256"]
CLOCK_SKEW_SECONDS = 60


@dataclass(frozen=True)
class ProviderAccount:
    provider: Provider
    subject: str
    email: str | None = None
    telegram_user_id: int | None = None
    refresh_token: str | None = None


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str | None = None


class AccountClaims(BaseModel):
    sub: StorableText = Field(min_length=1, max_length=255)
    email: StorableText | None = None
    # Apple may send this as a string, which pydantic converts.
    email_verified: bool = False
    # Telegram's Bot API user id.
    id: int | None = Field(default=None, gt=0, lt=2**63)


def verify_credential(
    services: Services,
    provider: IdentityProvider,
    credential: ProviderCredential,
    redirect_uri: str,
) -> ProviderAccount:
    if credential.id_token:
        tokens = TokenResponse(id_token=credential.id_token)
    else:
        tokens = _exchange_code(services, provider, credential, redirect_uri)
    claims = _verify_id_token(services, provider, tokens.id_token, credential)
    return ProviderAccount(
        provider=provider.name,
        subject=claims.sub,
        email=claims.email if claims.email_verified else None,
        telegram_user_id=claims.id if provider.name == Provider.TELEGRAM else None,
        refresh_token=tokens.refresh_token if provider.revoke_url else None,
    )


def post_as_client(
    services: Services, provider: IdentityProvider, url: str, form: Mapping[str, str | None]
) -> httpx.Response:
    """Send `form`, without its None values, under Heft's client credentials for `provider`."""
    secret = provider.build_client_secret(services.clock.now())
    fields = {name: value for name, value in form.items() if value is not None}
    fields["client_id"] = provider.client_id
    if provider.uses_basic_auth:
        return services.http_client.post(url, data=fields, auth=(provider.client_id, secret))
    return services.http_client.post(url, data=fields | {"client_secret": secret})


def _build_credential_error(reason: str) -> AppError:
    # Not 401, which would tell a user who is linking a provider that their session has ended.
    return AppError("invalid_credential", reason)


def _exchange_code(
    services: Services,
    provider: IdentityProvider,
    credential: ProviderCredential,
    redirect_uri: str,
) -> TokenResponse:
    if provider.uses_pkce and not credential.code_verifier:
        raise _build_credential_error(f"codeVerifier is required for {provider.name}.")
    form = {
        "grant_type": "authorization_code",
        "code": credential.code,
        "redirect_uri": redirect_uri,
        "code_verifier": credential.code_verifier if provider.uses_pkce else None,
    }
    try:
        response = post_as_client(services, provider, provider.token_url, form)
        if response.status_code == HTTPStatus.BAD_REQUEST:
            logger.info("code_refused", provider=provider.name, response=response.text[:200])
            raise _build_credential_error(f"{provider.name} refused the authorization code.")
        return TokenResponse.model_validate_json(response.raise_for_status().content)
    except (httpx.HTTPError, ValidationError) as error:
        # A validation error's text quotes the response, which may hold tokens.
        logger.warning("code_exchange_failed", provider=provider.name, error=type(error).__name__)
        raise build_provider_unavailable_error() from error


def _verify_id_token(
    services: Services, provider: IdentityProvider, id_token: str, credential: ProviderCredential
) -> AccountClaims:
    now = services.clock.now()
    is_nonce_required = provider.always_returns_nonce or credential.code is None
    expected_nonce = sha256(credential.nonce.encode()).hexdigest()
    try:
        token = jwt.decode(
            id_token,
            lambda jws: provider.keys.get_key(services.http_client, jws.headers().get("kid"), now),
            ID_TOKEN_ALGORITHMS,
        )
        CodeIDToken(
            token.claims,
            token.header,
            options={
                "iss": {"values": provider.issuers},
                "aud": {"value": provider.client_id},
                "nonce": {"essential": is_nonce_required, "value": expected_nonce},
            },
        ).validate(now=int(now.timestamp()), leeway=CLOCK_SKEW_SECONDS)
        return AccountClaims.model_validate(token.claims)
    # joserfc raises TypeError for a header of the wrong JSON shape.
    except (JoseError, TypeError, ValueError) as error:
        raise _build_credential_error(f"The ID token is invalid: {error}") from error
