"""A news item as a source delivered it, before scoring and duplicate detection."""

import re
import unicodedata
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from app.core.urls import normalize_url

MAX_TITLE_LENGTH = 500
MAX_SOURCE_LENGTH = 100
# An original and its correction may share a link; more titles mean a section or home page.
MAX_TITLES_PER_ARTICLE = 2
# A guid that ends in a number of up to three digits may be the item's position in its feed.
POSITION_PATTERN = re.compile(r"(?<!\d)\d{1,3}$")

# Control characters, bidirectional overrides, zero-width spaces and lone surrogates.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u200b\u202a-\u202e\ufeff\ud800-\udfff]")
_CORRECTION_LABELS = r"corrected|correction|correct"
_RETRACTION_LABELS = r"retracted|retraction|withdrawn|withdrawal"
_NEUTRAL_LABELS = r"updated?(?: ?\d+)?|wrapup ?\d*|refile|rpt|breaking(?: news)?|exclusive|just in"
_LABELS = f"{_CORRECTION_LABELS}|{_RETRACTION_LABELS}|{_NEUTRAL_LABELS}"
# "CORRECTED-UPDATE 2-Gold ...", "Correction: Gold ...", "[Updated] Gold ..."
LABEL_PREFIX_PATTERN = re.compile(
    rf"(?:(?:{_LABELS})(?: ?[:–—] ?| - |-(?!(?-i:[a-z])))|[(\[](?:{_LABELS})[)\]]:? ?)+(?=\S)",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class NewsItem:
    title: str
    source: str
    url: str
    published_at: datetime
    # The feed's own identifier, made unique across feeds.
    guid: str | None = None
    is_correction: bool = False
    is_retraction: bool = False
    # Other articles use the same link, so it does not identify this one.
    is_url_shared: bool = False
    # The source states no time, and `published_at` is the fetch time.
    is_undated: bool = False


def clean_text(text: str, max_length: int) -> str:
    text = unicodedata.normalize("NFC", text)
    return " ".join(UNPRINTABLE_PATTERN.sub(" ", text).split())[:max_length].rstrip()


def build_news_item(
    title: str, source: str, url: str, published_at: datetime, guid: str | None = None
) -> NewsItem:
    """Clean the texts, and remove the wire label and the publisher's name from the title."""
    source = clean_text(source, MAX_SOURCE_LENGTH)
    title = clean_text(title, MAX_TITLE_LENGTH)
    title = re.sub(rf"(?i) (?:[-–—|]|by) {re.escape(source)}$", "", title)
    prefix_match = LABEL_PREFIX_PATTERN.match(title)
    prefix = prefix_match[0] if prefix_match else ""
    is_retraction = bool(re.search(_RETRACTION_LABELS, prefix, re.IGNORECASE))
    return NewsItem(
        title=title.removeprefix(prefix),
        source=source,
        url=url,
        published_at=published_at,
        guid=guid,
        is_correction=is_retraction or bool(re.search(_CORRECTION_LABELS, prefix, re.IGNORECASE)),
        is_retraction=is_retraction,
    )


def mark_shared_identifiers(items: Sequence[NewsItem]) -> list[NewsItem]:
    """Disregard the links and guids that one document uses for several articles, or reuses."""
    urls = [normalize_url(item.url) for item in items]
    titles_by_url: dict[str, set[str]] = defaultdict(set)
    for url, item in zip(urls, items, strict=True):
        titles_by_url[url].add(item.title)
    guid_counts = Counter(item.guid for item in items)
    is_positional = _has_positional_guids(items)
    return [
        replace(
            item,
            guid=item.guid if guid_counts[item.guid] == 1 and not is_positional else None,
            is_url_shared=len(titles_by_url[url]) > MAX_TITLES_PER_ARTICLE,
        )
        for url, item in zip(urls, items, strict=True)
    ]


def _has_positional_guids(items: Sequence[NewsItem]) -> bool:
    """Whether the guids differ only in a small number, the lowest of which is 0 or 1."""
    matches = [POSITION_PATTERN.search(item.guid or "") for item in items]
    positions = [int(match[0]) for match in matches if match]
    prefixes = {match.string[: match.start()] for match in matches if match}
    return len(positions) == len(items) and len(prefixes) == 1 and min(positions) <= 1
