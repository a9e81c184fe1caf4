"""Parses RSS and Atom documents into news items."""

import html
import re
from calendar import timegm
from datetime import MAXYEAR, UTC, datetime
from io import BytesIO
from typing import Any
from urllib.parse import urljoin

import feedparser
from markupsafe import Markup

from app.core.urls import is_web_url
from app.domain.headlines.items import NewsItem, build_news_item, mark_shared_identifiers
from app.services.sources.feeds import FeedSource
from app.workflows.ingest.http import Document, FetchError

# feedparser reads the unescaped ampersand of "S&P 500" as an entity, and returns "S&P; 500".
MISREAD_AMPERSAND_PATTERN = re.compile(r"(?<=[A-Z])(&[A-Z]);")


def parse_feed(document: Document, feed: FeedSource, now: datetime) -> list[NewsItem]:
    """Return the items that have a title and a web link. An undated item is stamped `now`."""
    try:
        parsed = feedparser.parse(
            # Given bytes, feedparser would first try them as a file name.
            BytesIO(document.body or b""),
            response_headers={"content-type": document.headers.get("Content-Type", "")},
            # Both apply only to markup in descriptions, which are not stored.
            sanitize_html=False,
            resolve_relative_uris=False,
        )
    except (ArithmeticError, AssertionError, AttributeError, LookupError, ValueError) as error:
        # feedparser lets these through for misnested tags and invalid character references.
        raise FetchError(f"feed parsing failed with {type(error).__name__}") from None
    if not parsed.get("version"):
        raise FetchError("response is not an RSS or Atom feed")
    items = (_parse_entry(entry, document.url, feed, now) for entry in parsed.entries)
    return mark_shared_identifiers([item for item in items if item and item.title])


def _parse_entry(
    entry: dict[str, Any], feed_url: str, feed: FeedSource, now: datetime
) -> NewsItem | None:
    url = entry.get("link", "").strip()
    if url.startswith("/") and not url.startswith("//"):
        url = urljoin(feed_url, url)
    if not is_web_url(url) or entry.get("metadata_sponsored") == "true":
        return None
    title = MISREAD_AMPERSAND_PATTERN.sub(r"\1", entry.get("title", ""))
    is_markup = "html" in entry.get("title_detail", {}).get("type", "")
    return build_news_item(
        title=Markup(title).striptags() if is_markup else html.unescape(title),
        # An aggregator names the original publisher in <source>.
        source=entry.get("source", {}).get("title") or feed.publisher or feed.name,
        url=url,
        published_at=_parse_time(entry) or now,
        guid=f"{feed.name} {entry['id']}" if entry.get("id") else None,
    )


def _parse_time(entry: dict[str, Any]) -> datetime | None:
    for name in ("published_parsed", "updated_parsed"):
        if name in entry and (fields := entry[name]) and 0 < fields.tm_year <= MAXYEAR:
            # A placeholder date such as year 1 becomes the Unix epoch.
            return datetime.fromtimestamp(max(timegm(fields), 0), UTC)
    return None
