"""Heft's registrations with the stand-in provider, and the real providers pointed at it."""

from dataclasses import replace

from cryptography.hazmat.primitives.asymmetric import ec
from joserfc.jwk import ECKey
from pydantic import SecretStr

from app.core.enums import Provider
from app.core.sign_in_settings import AppleClientSettings, OAuthClientSettings
from app.services.identity_providers import (
    IdentityProvider,
    create_apple_provider,
    create_google_provider,
    create_telegram_provider,
)
from dev.settings import DevSettings

CLIENT_SECRET = "development-only-client-secret"
# Derived from a constant, so that the API and the worker hold the same key.
APPLE_CLIENT_KEY = ECKey.import_key(ec.derive_private_key(20_270_112, ec.SECP256R1()))


def create_dev_identity_providers(settings: DevSettings) -> dict[Provider, IdentityProvider]:
    secret = SecretStr(CLIENT_SECRET)
    providers = [
        create_apple_provider(
            AppleClientSettings(
                client_id="app.heft.dev",
                team_id="DEVTEAM",
                key_id="DEVKEY",
                private_key=SecretStr(APPLE_CLIENT_KEY.as_pem(private=True).decode()),
            )
        ),
        create_google_provider(OAuthClientSettings(client_id="heft-dev", client_secret=secret)),
        create_telegram_provider(OAuthClientSettings(client_id="1000001", client_secret=secret)),
    ]
    return {provider.name: _point_at_stand_in(provider, settings) for provider in providers}


def _point_at_stand_in(provider: IdentityProvider, settings: DevSettings) -> IdentityProvider:
    path = f"/dev/oidc/{provider.name}"
    server_url = f"{settings.local_url}{path}"
    return replace(
        provider,
        # Relative, so that a browser or a phone gets the host through which it reached the API.
        authorize_url=f"{path}/authorize",
        token_url=f"{server_url}/token",
        revoke_url=f"{server_url}/revoke" if provider.revoke_url else None,
        jwks_url=f"{server_url}/keys",
    )
