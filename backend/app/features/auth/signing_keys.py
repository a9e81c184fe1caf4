"""A provider's public keys, in PyJWT's cache."""

from functools import lru_cache
from typing import Any

import httpx
from jwt import PyJWKClient, PyJWKClientConnectionError, PyJWKSet, PyJWKSetError

# A key that the provider withdraws stops working within this time.
MAX_KEY_AGE_SECONDS = 3600
# Tokens with unknown key ids cause at most one successful fetch in this interval.
MIN_FETCH_INTERVAL_SECONDS = 10


class SigningKeyClient(PyJWKClient):
    """Fetches through `http_client`, which has the server's deadline and size limit."""

    def __init__(self, http_client: httpx.Client, jwks_url: str) -> None:
        super().__init__(
            jwks_url, lifespan=MAX_KEY_AGE_SECONDS, cooldown_duration=MIN_FETCH_INTERVAL_SECONDS
        )
        self._http_client = http_client

    def fetch_data(self) -> Any:
        try:
            response = self._http_client.get(self.uri).raise_for_status()
            PyJWKSet.from_json(response.text)
        except (httpx.HTTPError, PyJWKSetError, ValueError) as error:
            raise PyJWKClientConnectionError(f"GET {self.uri} failed: {error}") from error
        return response.json()


@lru_cache
def get_signing_key_client(http_client: httpx.Client, jwks_url: str) -> SigningKeyClient:
    return SigningKeyClient(http_client, jwks_url)
