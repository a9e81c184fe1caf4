"""Turns a provider's authorization code or ID token into a verified account."""

from dataclasses import dataclass
from hashlib import sha256

import httpx
from authlib.oauth2 import OAuth2Error
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import RSAKey
from jwt import PyJWKClientConnectionError, PyJWTError
from pydantic import BaseModel, Field

from app.core.enums import Provider
from app.core.schemas import StorableText
from app.features.auth.oauth_client import (
    build_credential_error,
    create_provider_client,
    report_oauth_error,
    report_outage,
)
from app.features.auth.schemas import ProviderCredential
from app.features.auth.signing_keys import get_signing_key_client
from app.services.container import Services
from app.services.identity_providers import IdentityProvider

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


def _exchange_code(
    services: Services,
    provider: IdentityProvider,
    credential: ProviderCredential,
    redirect_uri: str,
) -> TokenResponse:
    if provider.uses_pkce and not credential.code_verifier:
        raise build_credential_error(f"codeVerifier is required for {provider.name}.")
    try:
        tokens = create_provider_client(services, provider).fetch_token(
            provider.token_url,
            code=credential.code,
            redirect_uri=redirect_uri,
            code_verifier=credential.code_verifier if provider.uses_pkce else None,
            # Telegram expects it in the body beside Basic authentication.
            client_id=provider.client_id if provider.auth_method == "client_secret_basic" else None,
        )
        return TokenResponse.model_validate(dict(tokens))
    except OAuth2Error as error:
        raise report_oauth_error(provider, str(error.error), str(error.description)) from error
    except (httpx.HTTPError, ValueError) as error:
        # A validation error's text quotes the response, which may hold tokens.
        raise report_outage(provider, type(error).__name__) from error


def _verify_id_token(
    services: Services, provider: IdentityProvider, id_token: str, credential: ProviderCredential
) -> AccountClaims:
    now = services.clock.now()
    is_nonce_required = provider.always_returns_nonce or credential.code is None
    expected_nonce = sha256(credential.nonce.encode()).hexdigest()
    try:
        key_client = get_signing_key_client(services.http_client, provider.jwks_url)
        public_key = key_client.get_signing_key_from_jwt(id_token).key
        token = jwt.decode(id_token, RSAKey.import_key(public_key), ID_TOKEN_ALGORITHMS)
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
    except PyJWKClientConnectionError as error:
        raise report_outage(provider, str(error)) from error
    # joserfc raises TypeError for a header of the wrong JSON shape.
    except (JoseError, PyJWTError, TypeError, ValueError) as error:
        raise build_credential_error(f"The ID token is invalid: {error}") from error
