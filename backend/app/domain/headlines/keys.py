"""Hashed keys that find an item's possible duplicates with a few index probes."""

from collections.abc import Collection, Sequence
from datetime import datetime
from hashlib import blake2b
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from app.core.urls import normalize_url
from app.domain.headlines.items import NewsItem
from app.domain.headlines.wording import analyze_wording
from app.scoring.types import MarketScore

_KNOWN_KEYS_QUERY = text("SELECT key FROM headline_key WHERE key = ANY(CAST(:keys AS uuid[]))")


class KeyRow(NamedTuple):
    """The columns of `HeadlineKey`."""

    key: UUID
    published_at: datetime
    headline_id: UUID


def _hash_parts(*parts: object) -> UUID:
    return UUID(bytes=blake2b(repr(parts).encode(), digest_size=16).digest())


def build_item_key(item: NewsItem) -> UUID:
    """Identify one version of one article, so that fetching it again changes nothing."""
    # Where the link identifies no article, a title that recurs on another day is new.
    is_daily = item.is_url_shared and not item.is_undated
    day = item.published_at.date().isoformat() if is_daily else None
    return _hash_parts("item", normalize_url(item.url), item.title, item.is_retraction, day)


def build_article_keys(item: NewsItem) -> list[UUID]:
    """Identify the article across edits of its title."""
    return [*build_url_keys(item), *build_guid_keys(item)]


def build_url_keys(item: NewsItem) -> list[UUID]:
    is_identifier = item.url and not item.is_url_shared
    return [_hash_parts("url", normalize_url(item.url))] if is_identifier else []


def build_guid_keys(item: NewsItem) -> list[UUID]:
    return [_hash_parts("guid", item.guid)] if item.guid else []


def list_subjects(scores: Sequence[MarketScore]) -> list[tuple[str, str]]:
    """Return the symbol and direction of the most relevant markets."""
    top_relevance = max((score.relevance for score in scores), default=0)
    return sorted(
        (score.symbol, score.direction.value)
        for score in scores
        if score.relevance == top_relevance
    )


def build_wording_key(item: NewsItem) -> UUID:
    return _hash_parts("wording", analyze_wording(item.title).sequence)


def build_story_keys(item: NewsItem, scores: Sequence[MarketScore]) -> list[UUID]:
    """Group titles with the same words, and titles with the same subjects and figures."""
    wording = analyze_wording(item.title)
    keys = [build_wording_key(item)]
    if scores:
        keys.append(_hash_parts("subjects", list_subjects(scores), wording.figures))
    return keys


def build_market_keys(scores: Sequence[MarketScore]) -> list[UUID]:
    """Group titles by their main market, where a labelled correction looks for its original."""
    return [_hash_parts("market", symbol) for symbol, _ in list_subjects(scores)[:1]]


def find_known_keys(session: Session, keys: Collection[UUID]) -> set[UUID]:
    return set(session.connection().scalars(_KNOWN_KEYS_QUERY, {"keys": list(keys)}))
