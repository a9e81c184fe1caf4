"""One bounded GET request to a source."""

import time
from collections.abc import Mapping
from datetime import timedelta
from email.utils import mktime_tz, parsedate_tz
from typing import NamedTuple

import httpx

from app.core.http_client import ResponseTooLargeError
from app.services.sources.base import Source

MAX_REDIRECT_COUNT = 5
MAX_RETRY_AFTER_SECONDS = 3600
USER_AGENT = "Heft/1.0"
# Any other header may hold a secret, and is not sent to the server that a redirect names.
PUBLIC_HEADER_NAMES = ("user-agent", "accept", "if-none-match", "if-modified-since")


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
    # None when the status is 304 Not Modified.
    body: bytes | None


def fetch_document(
    client: httpx.Client, source: Source, url: str, conditions: Mapping[str, str] | None = None
) -> Document:
    """GET `url` within the source's timeout. `conditions` holds conditional request headers."""
    headers = httpx.Headers({"User-Agent": USER_AGENT, **(conditions or {})})
    headers.update(source.headers)
    try:
        response = _follow_redirects(client, url, headers, source.timeout_seconds)
    except ResponseTooLargeError as error:
        raise FetchError(str(error)) from None
    except httpx.TimeoutException:
        raise SourceUnavailableError("response not complete within timeout_seconds") from None
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError) as error:
        raise SourceUnavailableError(f"request failed with {type(error).__name__}") from None
    if response.status_code == httpx.codes.NOT_MODIFIED:
        return Document(str(response.url), response.headers, None)
    if response.status_code in (httpx.codes.TOO_MANY_REQUESTS, httpx.codes.SERVICE_UNAVAILABLE):
        raise SourceUnavailableError(f"HTTP {response.status_code}", _parse_retry_after(response))
    if not response.is_success:
        raise FetchError(f"HTTP {response.status_code}")
    return Document(str(response.url), response.headers, response.content)


def _follow_redirects(
    client: httpx.Client, url: str, headers: httpx.Headers, timeout_seconds: float
) -> httpx.Response:
    """httpx's own redirect handling forwards API keys, and restarts the timeout at each hop."""
    deadline = time.monotonic() + timeout_seconds
    for _ in range(MAX_REDIRECT_COUNT + 1):
        remaining_seconds = deadline - time.monotonic()
        if remaining_seconds <= 0:
            raise httpx.ReadTimeout("deadline passed between redirects")
        response = client.get(url, headers=headers, timeout=remaining_seconds)
        if response.next_request is None:
            return response
        if not _is_same_server(response.url, response.next_request.url):
            headers = httpx.Headers(
                {name: value for name, value in headers.items() if name in PUBLIC_HEADER_NAMES}
            )
        url = str(response.next_request.url)
    raise FetchError(f"more than {MAX_REDIRECT_COUNT} redirects")


def _is_same_server(url: httpx.URL, next_url: httpx.URL) -> bool:
    """Whether the origin is unchanged, apart from an upgrade to HTTPS on the default ports."""
    is_upgrade = next_url.scheme == "https" and url.port is None
    has_same_address = (url.host, url.port) == (next_url.host, next_url.port)
    return has_same_address and (url.scheme == next_url.scheme or is_upgrade)


def _parse_retry_after(response: httpx.Response) -> timedelta | None:
    value = response.headers.get("Retry-After", "")
    if value.isdecimal():
        seconds = float(value)
    elif retry_time := _parse_http_date(value):
        # The server's own Date header makes the delay independent of clock skew.
        seconds = retry_time - (_parse_http_date(response.headers.get("Date", "")) or time.time())
    else:
        return None
    return timedelta(seconds=min(seconds, MAX_RETRY_AFTER_SECONDS)) if seconds > 0 else None


def _parse_http_date(text: str) -> float | None:
    """Return the Unix time."""
    try:
        fields = parsedate_tz(text)
        return float(mktime_tz(fields)) if fields else None
    except (OverflowError, ValueError):
        return None
