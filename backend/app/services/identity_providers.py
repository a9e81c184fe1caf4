"""What differs between Apple, Google and Telegram."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Literal

from joserfc import jwt
from joserfc.jwk import ECKey

from app.core.enums import Provider
from app.core.settings import Settings
from app.core.sign_in_settings import AppleClientSettings, OAuthClientSettings

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class IdentityProvider:
    name: Provider
    client_id: str
    build_client_secret: Callable[[datetime], str]
    issuers: list[str]
    authorize_url: str
    token_url: str
    # Set for a provider whose refresh token is stored, and revoked when the identity is deleted.
    revoke_url: str | None = None
    jwks_url: str
    scopes: list[str]
    authorize_parameters: dict[str, str] = field(default_factory=dict)
    uses_pkce: bool = True
    auth_method: Literal["client_secret_post", "client_secret_basic"] = "client_secret_post"
    # When false, an ID token from a code exchange may lack the nonce; PKCE binds it instead.
    always_returns_nonce: bool = True


def create_apple_provider(client: AppleClientSettings) -> IdentityProvider:
    private_key = ECKey.import_key(client.private_key.get_secret_value())

    def build_client_secret(now: datetime) -> str:
        claims = {
            "iss": client.team_id,
            "sub": client.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + APPLE_SECRET_LIFETIME,
        }
        return jwt.encode({"alg": "ES256", "kid": client.key_id}, claims, private_key)

    return IdentityProvider(
        name=Provider.APPLE,
        client_id=client.client_id,
        build_client_secret=build_client_secret,
        issuers=[APPLE_ISSUER],
        authorize_url=f"{APPLE_ISSUER}/auth/authorize",
        token_url=f"{APPLE_ISSUER}/auth/token",
        revoke_url=f"{APPLE_ISSUER}/auth/revoke",
        jwks_url=f"{APPLE_ISSUER}/auth/keys",
        scopes=["email"],
        # Apple requires this mode with the email scope.
        authorize_parameters={"response_mode": "form_post"},
        uses_pkce=False,
    )


def create_google_provider(client: OAuthClientSettings) -> IdentityProvider:
    return IdentityProvider(
        name=Provider.GOOGLE,
        client_id=client.client_id,
        build_client_secret=lambda _now: client.client_secret.get_secret_value(),
        issuers=["https://accounts.google.com", "accounts.google.com"],
        authorize_url="https://accounts.google.com/o/oauth2/v2/auth",
        token_url="https://oauth2.googleapis.com/token",
        jwks_url="https://www.googleapis.com/oauth2/v3/certs",
        scopes=["openid", "email"],
        authorize_parameters={"prompt": "select_account"},
    )


def create_telegram_provider(client: OAuthClientSettings) -> IdentityProvider:
    issuer = "https://oauth.telegram.org"
    return IdentityProvider(
        name=Provider.TELEGRAM,
        client_id=client.client_id,
        build_client_secret=lambda _now: client.client_secret.get_secret_value(),
        issuers=[issuer],
        authorize_url=f"{issuer}/auth",
        token_url=f"{issuer}/token",
        jwks_url=f"{issuer}/.well-known/jwks.json",
        scopes=["openid", "profile", "telegram:bot_access"],
        auth_method="client_secret_basic",
        always_returns_nonce=False,
    )


def create_identity_providers(settings: Settings) -> dict[Provider, IdentityProvider]:
    """Return the providers that `settings` has credentials for."""
    providers = []
    if settings.apple_sign_in:
        providers.append(create_apple_provider(settings.apple_sign_in))
    if settings.google_sign_in:
        providers.append(create_google_provider(settings.google_sign_in))
    if settings.telegram_sign_in:
        providers.append(create_telegram_provider(settings.telegram_sign_in))
    return {provider.name: provider for provider in providers}
