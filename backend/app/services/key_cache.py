"""Caches a provider's public signing keys."""

from datetime import datetime, timedelta
from threading import Lock

import httpx
import structlog
from joserfc.errors import JoseError
from joserfc.jwk import Key, KeySet

from app.core.errors import UnavailableError

logger = structlog.get_logger()

# A key that the provider withdraws stops working within this time.
MAX_KEY_AGE = timedelta(hours=1)
# Tokens with made-up key ids cause at most one fetch in this interval.
MIN_FETCH_INTERVAL = timedelta(seconds=10)


def build_provider_unavailable_error() -> UnavailableError:
    return UnavailableError("provider_unavailable", "The identity provider did not answer.")


class KeyCache:
    def __init__(self, jwks_url: str) -> None:
        self._jwks_url = jwks_url
        self._lock = Lock()
        self._key_set: KeySet | None = None
        self._last_fetch_time: datetime | None = None

    def get_key(self, http_client: httpx.Client, key_id: str | None, now: datetime) -> Key:
        """Raise joserfc's `InvalidKeyIdError` when the provider has no key `key_id`."""
        with self._lock:
            if self._is_fetch_due(key_id, now):
                self._last_fetch_time = now
                self._fetch_keys(http_client)
        if self._key_set is None:
            raise build_provider_unavailable_error()
        return self._key_set.get_by_kid(key_id)

    def _is_fetch_due(self, key_id: str | None, now: datetime) -> bool:
        if self._last_fetch_time is None:
            return True
        is_known = any(key.kid == key_id for key in self._key_set or ())
        return now - self._last_fetch_time >= (MAX_KEY_AGE if is_known else MIN_FETCH_INTERVAL)

    def _fetch_keys(self, http_client: httpx.Client) -> None:
        """A failed fetch keeps the keys of the last successful one."""
        try:
            response = http_client.get(self._jwks_url).raise_for_status()
            self._key_set = KeySet.import_key_set(response.json())
        except (httpx.HTTPError, JoseError, KeyError, ValueError) as error:
            logger.warning("key_fetch_failed", url=self._jwks_url, error=str(error))
