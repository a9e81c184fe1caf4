"""A provider's public keys, in PyJWT's cache."""

from functools import lru_cache
from typing import Any

import httpx
from jwt import PyJWKClient, PyJWKClientConnectionError
from pydantic import BaseModel, Field, ValidationError

# A key that the provider withdraws stops working within this time.
MAX_KEY_AGE_SECONDS = 3600
# Tokens with unknown key ids cause at most one successful fetch in this interval.
MIN_FETCH_INTERVAL_SECONDS = 10


class KeySetResponse(BaseModel):
    keys: list[dict[str, Any]] = Field(min_length=1)


class SigningKeyClient(PyJWKClient):
    """Fetches through `http_client`, which has the server's deadline and size limit."""

    def __init__(self, http_client: httpx.Client, jwks_url: str) -> None:
        super().__init__(
            jwks_url, lifespan=MAX_KEY_AGE_SECONDS, cooldown_duration=MIN_FETCH_INTERVAL_SECONDS
        )
        self._http_client = http_client

    def fetch_data(self) -> dict[str, Any]:
        try:
            response = self._http_client.get(self.uri).raise_for_status()
            return KeySetResponse.model_validate_json(response.content).model_dump()
        except (httpx.HTTPError, ValidationError) as error:
            raise PyJWKClientConnectionError(f"GET {self.uri} failed: {error}") from error


@lru_cache
def get_signing_key_client(http_client: httpx.Client, jwks_url: str) -> SigningKeyClient:
    return SigningKeyClient(http_client, jwks_url)
