"""The stand-in provider's codes and tokens."""

import secrets
import shutil
from datetime import datetime, timedelta
from functools import cache
from hashlib import sha256
from pathlib import Path

from joserfc import jwt
from joserfc.jwk import RSAKey
from pydantic import BaseModel

from app.features.auth.oidc import ProviderAccount
from app.services.identity_providers import IdentityProvider
from dev.settings import DevSettings

CODE_LIFETIME = timedelta(minutes=5)
ID_TOKEN_LIFETIME = timedelta(minutes=10)


class Grant(BaseModel):
    """What an authorization code stands for."""

    account: ProviderAccount
    redirect_uri: str
    nonce: str
    code_challenge: str | None
    expires_at: datetime


@cache
def get_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


def build_claims(
    provider: IdentityProvider, account: ProviderAccount, nonce: str | None, now: datetime
) -> jwt.Claims:
    claims = {
        "iss": provider.issuers[0],
        "aud": provider.client_id,
        "sub": account.subject,
        "iat": now,
        "exp": now + ID_TOKEN_LIFETIME,
        "nonce": nonce,
        "email": account.email,
        "email_verified": True if account.email else None,
        "id": account.telegram_user_id,
    }
    return {name: value for name, value in claims.items() if value is not None}


def sign_id_token(claims: jwt.Claims) -> str:
    key = get_signing_key()
    return jwt.encode({"alg": "RS256", "kid": key.kid}, claims, key)


class ProviderState:
    """Unused codes and revoked tokens, as files that the dev processes share."""

    def __init__(self, settings: DevSettings) -> None:
        self._directory = settings.state_directory / "oidc"

    def issue_code(self, grant: Grant) -> str:
        code = secrets.token_urlsafe()
        self._prepare_path("code", code).write_text(grant.model_dump_json())
        return code

    def redeem_code(self, code: str) -> Grant | None:
        """A code works once."""
        path = self._prepare_path("code", code)
        if not path.exists():
            return None
        grant = Grant.model_validate_json(path.read_bytes())
        path.unlink()
        return grant

    def revoke_token(self, token: str) -> None:
        self._prepare_path("revoked", token).touch()

    def is_token_revoked(self, token: str) -> bool:
        return self._prepare_path("revoked", token).exists()

    def clear(self) -> None:
        shutil.rmtree(self._directory, ignore_errors=True)

    def _prepare_path(self, kind: str, secret: str) -> Path:
        self._directory.mkdir(exist_ok=True)
        return self._directory / f"{kind}-{sha256(secret.encode()).hexdigest()}"
