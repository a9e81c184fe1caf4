"""One bounded GET request to a source."""

import time
from collections.abc import Mapping
from datetime import timedelta
from typing import NamedTuple

import httpx

from app.services.sources.base import Source

MAX_RESPONSE_BYTES = 10 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
MAX_RETRY_AFTER_SECONDS = 3600
USER_AGENT = "Heft/1.0"


class FetchError(Exception):
    """A source failed. The message holds no URL or response text, which may contain API keys."""

    def __init__(self, message: str, retry_after: timedelta | None = None) -> None:
        super().__init__(message)
        self.retry_after = retry_after


class SourceUnavailableError(FetchError):
    """The host is unreachable or rate limiting, so further requests to it would fail too."""


class Document(NamedTuple):
    url: str
    headers: httpx.Headers
    # None when the source answered 304 Not Modified.
    body: bytes | None


def fetch_document(
    client: httpx.Client, source: Source, url: str, conditions: Mapping[str, str] | None = None
) -> Document:
    """GET `url` within the source's timeout. `conditions` holds conditional request headers."""
    deadline = time.monotonic() + source.timeout_seconds
    headers = httpx.Headers({"User-Agent": USER_AGENT, **(conditions or {})})
    headers.update(source.headers)
    try:
        # httpx's own redirect handling reads each body without a limit and forwards API keys.
        for _ in range(MAX_REDIRECT_COUNT + 1):
            timeout = _get_remaining_seconds(deadline)
            with client.stream("GET", url, headers=headers, timeout=timeout) as response:
                if response.next_request is None:
                    return _read_document(response, deadline)
                if response.next_request.url.host != response.url.host:
                    headers = httpx.Headers({"User-Agent": headers["User-Agent"]})
                    headers.update(conditions)
                url = str(response.next_request.url)
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError) as error:
        raise SourceUnavailableError(f"request failed with {type(error).__name__}") from None
    raise FetchError(f"more than {MAX_REDIRECT_COUNT} redirects")


def _get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise SourceUnavailableError("response not complete within timeout_seconds")
    return remaining_seconds


def _read_document(response: httpx.Response, deadline: float) -> Document:
    if response.status_code == httpx.codes.NOT_MODIFIED:
        return Document(str(response.url), response.headers, None)
    if response.status_code in (httpx.codes.TOO_MANY_REQUESTS, httpx.codes.SERVICE_UNAVAILABLE):
        raise SourceUnavailableError(f"HTTP {response.status_code}", _parse_retry_after(response))
    if not response.is_success:
        raise FetchError(f"HTTP {response.status_code}")
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise FetchError(f"decoded response exceeds {MAX_RESPONSE_BYTES} bytes")
        _get_remaining_seconds(deadline)
    return Document(str(response.url), response.headers, bytes(body))


def _parse_retry_after(response: httpx.Response) -> timedelta | None:
    value = response.headers.get("Retry-After", "")
    if not value.isdecimal():
        return None
    return timedelta(seconds=min(float(value), MAX_RETRY_AFTER_SECONDS))
