from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from app.core.enums import Provider
from app.core.schemas import ApiModel
from app.domain.accounts.schemas import Me

# OAuth restricts codes, tokens and state to printable ASCII.
OAuthText = Annotated[str, StringConstraints(pattern=r"^[\x20-\x7e]+$", max_length=8192)]


class ProviderOption(ApiModel):
    """What the app needs to start a provider's authorization-code flow."""

    provider: Provider
    authorize_url: str
    client_id: str
    redirect_uri: str
    scopes: list[str]
    uses_pkce: bool
    extra_parameters: dict[str, str]


class ProviderOptions(ApiModel):
    items: list[ProviderOption]


class CallbackParameters(ApiModel):
    # A random value, a full stop, then the app's return URI.
    state: OAuthText
    code: OAuthText | None = None
    error: OAuthText | None = None


class ProviderCredential(ApiModel):
    """Either `code`, with `codeVerifier` where the provider uses PKCE, or `idToken`."""

    # The random value whose SHA-256 hex digest was the authorization request's nonce.
    nonce: OAuthText
    code: OAuthText | None = None
    code_verifier: OAuthText | None = None
    id_token: OAuthText | None = None

    @model_validator(mode="after")
    def require_one_grant(self) -> Self:
        if (self.code is None) == (self.id_token is None):
            raise ValueError("exactly one of code and idToken is required")
        return self


class SignInResult(ApiModel):
    token: str
    user: Me


class LinkedIdentity(ApiModel):
    provider: Provider
    email: str | None


class LinkedIdentities(ApiModel):
    items: list[LinkedIdentity]
