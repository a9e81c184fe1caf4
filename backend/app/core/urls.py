"""Validates article links and reduces them to what identifies the article."""

import re
from functools import lru_cache
from urllib.parse import parse_qsl, urlencode, urlsplit

MAX_URL_LENGTH = 2048
MIN_SLUG_HYPHEN_COUNT = 2
TRACKING_PARAMETER_PATTERN = re.compile(
    r"utm_.*|at_.*|mc_.*|ns_.*|guce_.*|.*clid|.*cmpid|cmp|mod|oc|ocid|ncid|ref|referrer|rss|feed"
    r"|feedtype|feedname|siteid|source|src|\.?tsrc|__source|yptr|guccounter|taid|smid|partner|amp",
    re.IGNORECASE,
)


def is_web_url(url: str) -> bool:
    try:
        parts = urlsplit(url)
    except ValueError:
        return False
    has_host = parts.scheme in ("http", "https") and bool(parts.hostname)
    return has_host and url.isprintable() and len(url) <= MAX_URL_LENGTH


def are_different_articles(first_url: str, second_url: str) -> bool:
    """Whether both links are of one site, and differ in more than the way to one article."""
    first, second = urlsplit(first_url), urlsplit(second_url)
    if not first.hostname or first.hostname != second.hostname:
        return False
    paths = {parts.path.rstrip("/").removesuffix("/amp") for parts in (first, second)}
    # Without a slug in the path, the query identifies the article.
    return len(paths) > 1 or paths.pop().count("-") < MIN_SLUG_HYPHEN_COUNT


# Each poll lists mostly the links of the previous one, and each link makes several keys.
@lru_cache(maxsize=4096)
def normalize_url(url: str) -> str:
    """Drop the scheme, `www.`, redundant slashes and tracking parameters."""
    parts = urlsplit(url)
    host = parts.netloc.lower().removeprefix("www.")
    path = re.sub("/+", "/", parts.path).rstrip("/")
    parameters = sorted(
        (name, value)
        for name, value in parse_qsl(parts.query, keep_blank_values=True)
        if not TRACKING_PARAMETER_PATTERN.fullmatch(name)
    )
    # A live blog's posts differ only in the fragment; a fragment with `=` is a campaign tag.
    fragment = "" if "=" in parts.fragment else parts.fragment
    return f"{host}{path}?{urlencode(parameters)}#{fragment}"
