"""Parses RSS and Atom documents into news items."""

import re
from collections import Counter
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from urllib.parse import urljoin, urlsplit

from lxml import etree

from app.core.urls import is_web_url
from app.domain.headlines.items import NewsItem, build_news_item, mark_shared_identifiers
from app.services.sources.feeds import FeedSource
from app.workflows.ingest.feed_dates import parse_feed_date
from app.workflows.ingest.feed_markup import (
    DATE_NAMES,
    decode_entities,
    read_entries,
    read_text,
    strip_html,
)
from app.workflows.ingest.http import Document

# Element names without their prefix, in order of preference.
TITLE_NAMES = ("title", "description", "summary", "content", "encoded")
XML_BASE_ATTRIBUTE = "{http://www.w3.org/XML/1998/namespace}base"
RDF_ABOUT_ATTRIBUTE = "{http://www.w3.org/1999/02/22-rdf-syntax-ns#}about"
# A garbled apostrophe or minus sign reverses a title's meaning: "won?t rally", "?20K". The last two
# alternatives are UTF-8 punctuation in a feed that declares Windows-1252.
GARBLED_WORD_PATTERN = re.compile(r"\w\ufffd+\w|\ufffd\d|\wâ€™\w|(?:â€“|âˆ’)\d")
# A wrong time zone explains a date this far ahead. A later one says nothing of the item's age.
MAX_FUTURE_OFFSET = timedelta(hours=26)


@dataclass(frozen=True)
class ParsedFeed:
    items: list[NewsItem]
    # The number of entries left out, by reason.
    skip_counts: Counter[str]

    def list_published_items(self, now: datetime) -> list[NewsItem]:
        return [item for item in self.items if item.published_at <= now + MAX_FUTURE_OFFSET]


class _SkippedEntryError(Exception):
    """The message is the reason."""


class _Entry:
    """The children of an item or entry by name, those of its own namespace first."""

    def __init__(self, element: etree._Element) -> None:
        self.element = element
        self._children: dict[str, list[etree._Element]] = {}
        for child in sorted(element, key=lambda child: child.prefix != element.prefix):
            name = str(child.tag).rpartition("}")[2].rpartition(":")[2].lower()
            self._children.setdefault(name, []).append(child)

    def list_children(self, *names: str) -> list[etree._Element]:
        return [child for name in names for child in self._children.get(name, ())]

    def find_text(self, *names: str) -> str:
        return next(filter(None, map(read_text, self.list_children(*names))), "")


def parse_feed(document: Document, feed: FeedSource, now: datetime) -> ParsedFeed:
    """Return the usable items. In a feed that dates none of them, they are stamped `now`."""
    entries = [_Entry(element) for element in read_entries(document)]
    is_dated = any(entry.list_children(*DATE_NAMES) for entry in entries)
    # The feed's credentials and query may hold an API key, which no article link may inherit.
    parts = urlsplit(document.url)
    base_url = f"{parts.scheme}://{parts.netloc.rpartition('@')[2]}{parts.path}"
    items = []
    skip_counts: Counter[str] = Counter()
    for entry in entries:
        try:
            published_at = _read_date(entry, feed) if is_dated else now
            item = _build_item(entry, feed, base_url, published_at)
        except _SkippedEntryError as error:
            skip_counts[str(error)] += 1
        else:
            items.append(item if is_dated else replace(item, is_undated=True))
    return ParsedFeed(mark_shared_identifiers(items), skip_counts)


def _build_item(entry: _Entry, feed: FeedSource, base_url: str, published_at: datetime) -> NewsItem:
    if entry.find_text("sponsored") == "true":
        raise _SkippedEntryError("sponsored")
    guid = entry.find_text("guid", "id") or entry.element.get(RDF_ABOUT_ATTRIBUTE)
    titles = (strip_html(read_text(child)).strip() for child in entry.list_children(*TITLE_NAMES))
    item = build_news_item(
        title=next(filter(None, titles), ""),
        source=_read_publisher(entry) or feed.publisher or feed.name,
        url=_read_link(entry, base_url),
        published_at=published_at,
        guid=f"{feed.name} {guid}" if guid else None,
    )
    if not item.title:
        raise _SkippedEntryError("no title")
    if GARBLED_WORD_PATTERN.search(item.title):
        raise _SkippedEntryError("title not in the declared encoding")
    return item


def _read_date(entry: _Entry, feed: FeedSource) -> datetime:
    published_at = parse_feed_date(entry.find_text(*DATE_NAMES), feed.time_zone)
    if published_at is None:
        raise _SkippedEntryError("no readable date")
    return published_at


def _read_publisher(entry: _Entry) -> str:
    """An aggregator names the original publisher: as text in RSS, as a title in Atom."""
    for source in entry.list_children("source"):
        if source.prefix == entry.element.prefix:
            return _Entry(source).find_text("title") if len(source) else read_text(source)
    return ""


def _read_link(entry: _Entry, base_url: str) -> str:
    urls = [
        _resolve_link(link, base_url)
        for link in entry.list_children("link")
        if link.get("rel", "alternate") == "alternate"
    ]
    permalinks = [
        read_text(guid)
        for guid in entry.list_children("guid", "id")
        if guid.get("isPermaLink") != "false"
    ]
    if url := next(filter(is_web_url, [*urls, *permalinks]), None):
        return url
    raise _SkippedEntryError("no web link")


def _resolve_link(link: etree._Element, base_url: str) -> str:
    """Return the link's absolute URL, or an empty string if it has none."""
    reference = decode_entities(link.get("href", "")).strip() or read_text(link)
    if not reference or is_web_url(reference):
        return reference
    if reference.startswith("www."):
        reference = f"//{reference}"
    try:
        for element in reversed([link, *link.iterancestors()]):
            base_url = urljoin(base_url, element.get(XML_BASE_ATTRIBUTE, ""))
        return urljoin(base_url, reference)
    except ValueError:
        return ""
