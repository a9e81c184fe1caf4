"""The events of a Timeline page."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import tuple_
from sqlmodel import Session, col, select

from app.core.pagination import PAGE_SIZE, Cursor
from app.domain.events.models import EventMarket, NewsEvent
from app.domain.events.queries import load_event_summaries
from app.domain.events.schemas import EventEffect, EventSummary
from app.domain.market_state.window import get_desk_time
from app.domain.reads.rules import READ_LIFETIME
from app.features.analysis.events import build_digest
from app.features.analysis.schemas import EventDigest, MarketReaction
from app.features.price_moves import load_price_moves
from app.markets.catalog import get_catalog
from app.scoring.types import Direction


def list_major_event_keys(
    session: Session, market_ids: Collection[str], newest: Cursor | None, oldest: Cursor | None
) -> list[Cursor]:
    """Return the keys of the major events before `newest` and since `oldest`, newest first."""
    time, event_id = col(EventMarket.first_published_at), col(EventMarket.event_id)
    # A subquery keeps this a key lookup, where a join could scan every event.
    major_at = select(NewsEvent.major_at).where(NewsEvent.id == event_id).scalar_subquery()
    query = select(time, event_id).where(
        col(EventMarket.market_id).in_(market_ids),
        col(EventMarket.relevance) > 0,
        major_at.is_not(None),
    )
    if newest:
        query = query.where(tuple_(time, event_id) < tuple(newest))
    if oldest:
        query = query.where(time >= oldest.time)
    query = query.distinct().order_by(time.desc(), event_id.desc()).limit(PAGE_SIZE + 1)
    rows = session.connection().execute(query)
    return [Cursor(row.first_published_at, row.event_id) for row in rows]


def _is_shown(effect: EventEffect, event: EventSummary) -> bool:
    """An effect has no weight once every report on its market is corrected."""
    return event.is_major if effect.direction == Direction.NEUTRAL else effect.weight > 0


def _is_move_tracked(digest: EventDigest, now: datetime) -> bool:
    if not digest.markets:
        return False
    market = get_catalog()[digest.markets[0].symbol]
    return digest.first_published_at > get_desk_time(market, now) - READ_LIFETIME


def load_timeline_events(
    session: Session, event_ids: Collection[UUID], market_ids: Collection[str], now: datetime
) -> list[EventDigest]:
    """Return the events that are about any of `market_ids`, newest first.

    A recent one has its heaviest market's price move.
    """
    digests = [
        build_digest(
            summary,
            [
                MarketReaction(symbol=effect.symbol, direction=effect.direction, change_pct=None)
                for effect in summary.markets
                if _is_shown(effect, summary)
            ],
        )
        for summary in load_event_summaries(session, event_ids, market_ids).values()
        if summary.markets
    ]
    tracked_digests = [digest for digest in digests if _is_move_tracked(digest, now)]
    starts = [(digest.markets[0].symbol, digest.first_published_at) for digest in tracked_digests]
    moves = load_price_moves(session, starts, now)
    for digest, change_pct in zip(tracked_digests, moves, strict=True):
        digest.markets[0].change_pct = change_pct
    return sorted(digests, key=lambda digest: (digest.first_published_at, digest.id), reverse=True)
