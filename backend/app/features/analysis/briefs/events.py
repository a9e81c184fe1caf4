"""Selects a stored brief's events for the markets of one reader."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from app.domain.events.queries import load_event_summaries
from app.features.analysis.events import build_digest
from app.features.analysis.schemas import EventDigest, MarketReaction

# An ordinary event is listed only among this many leading ones.
ORDINARY_EVENT_LIMIT = 4

_EVENTS_QUERY = text("""
    SELECT brief.id AS brief_id, event.event_id, event.effects
    FROM unnest(CAST(:brief_ids AS uuid[])) AS brief (id)
    CROSS JOIN LATERAL (
        SELECT event_id, min(position) AS position,
            (SELECT is_withdrawn FROM news_event WHERE id = event_id) AS is_withdrawn,
            json_agg(
                json_build_object(
                    'symbol', market_id,
                    'direction', lower(CAST(direction AS text)),
                    'change_pct', change_pct
                )
                ORDER BY position
            ) AS effects
        FROM brief_event
        -- The subquery is hashed, where a generic plan searches an array for each row.
        WHERE brief_id = brief.id AND market_id IN (SELECT unnest(CAST(:symbols AS text[])))
        GROUP BY event_id
        ORDER BY is_withdrawn, position LIMIT :limit
    ) AS event
    ORDER BY event.is_withdrawn, event.position
""")


def load_brief_events(
    session: Session, brief_ids: Collection[UUID], symbols: Collection[str], event_count: int
) -> dict[UUID, list[EventDigest]]:
    """Return up to `event_count` events of each brief, most prominent first.

    An event that was withdrawn later comes last, so that it does not title the brief.
    """
    parameters = {"brief_ids": list(brief_ids), "symbols": list(symbols), "limit": event_count}
    rows = session.connection().execute(_EVENTS_QUERY, parameters).all()
    summaries = load_event_summaries(session, {row.event_id for row in rows}, symbols)
    digests: dict[UUID, list[EventDigest]] = defaultdict(list)
    for row in rows:
        reactions = [MarketReaction.model_validate(effect) for effect in row.effects]
        digests[row.brief_id].append(build_digest(summaries[row.event_id], reactions))
    return digests


def choose_listed_events(events: Sequence[EventDigest]) -> list[EventDigest]:
    """Drop minor events. Price commentary stays only where it is the most prominent news."""
    news = [*events[:1], *(event for event in events[1:] if not event.is_commentary)]
    return [
        event for index, event in enumerate(news) if event.is_major or index < ORDINARY_EVENT_LIMIT
    ]
