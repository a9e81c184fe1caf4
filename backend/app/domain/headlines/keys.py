"""Hashed keys that find an item's possible duplicates with a few index probes."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from hashlib import blake2b
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from app.core.urls import normalize_url
from app.domain.headlines.items import NewsItem
from app.domain.headlines.wording import analyze_wording
from app.scoring.types import MarketScore

# Bounds the comparisons per item, however much news a market has.
MAX_HEADLINES_PER_KEY = 64

_KNOWN_KEYS_QUERY = text("SELECT key FROM headline_key WHERE key = ANY(CAST(:keys AS uuid[]))")
_CANDIDATES_QUERY = text("""
    SELECT lookup.key, candidate.headline_id
    FROM json_to_recordset(CAST(:lookups AS json))
        AS lookup (key uuid, start_time timestamptz, end_time timestamptz)
    JOIN LATERAL (
        SELECT headline_id, published_at FROM headline_key
        WHERE key = lookup.key AND published_at BETWEEN lookup.start_time AND lookup.end_time
        ORDER BY published_at DESC LIMIT :limit
    ) AS candidate ON true
    ORDER BY candidate.published_at
""")
_INSERT_STATEMENT = text("""
    INSERT INTO headline_key
    SELECT * FROM json_populate_recordset(NULL::headline_key, CAST(:rows AS json))
    ON CONFLICT DO NOTHING
""")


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


def find_candidate_ids(
    session: Session, ranges: Mapping[UUID, tuple[datetime, datetime]]
) -> dict[UUID, list[UUID]]:
    """Return the newest headline ids under each key within its time range, oldest first."""
    lookups = [
        {"key": key, "start_time": start, "end_time": end} for key, (start, end) in ranges.items()
    ]
    parameters = {"lookups": to_json(lookups).decode(), "limit": MAX_HEADLINES_PER_KEY}
    headline_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for row in session.connection().execute(_CANDIDATES_QUERY, parameters).all():
        headline_ids[row.key].append(row.headline_id)
    return headline_ids


def store_keys(session: Session, rows: Sequence[tuple[UUID, datetime, UUID]]) -> None:
    """Insert (key, published_at, headline_id) rows."""
    records = [
        {"key": key, "published_at": published_at, "headline_id": headline_id}
        for key, published_at, headline_id in rows
    ]
    session.connection().execute(_INSERT_STATEMENT, {"rows": to_json(records).decode()})
