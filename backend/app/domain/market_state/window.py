"""Loads the headlines that weigh on a market at a given time."""

from collections.abc import Collection
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, and_, any_, bindparam, or_, select
from sqlmodel import Session, col

from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.models import MarketState
from app.markets.catalog import CatalogMarket
from app.markets.pause import find_pause
from app.scoring.types import Direction

WINDOW_DURATION = timedelta(hours=24)


class WeighedHeadline(NamedTuple):
    weight: Decimal
    strength: int
    relevance: float
    headline_id: UUID
    title: str
    source: str
    source_count: int
    published_at: datetime
    direction: Direction
    driver: str | None
    event_id: UUID


def build_window_condition(end: ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return the condition under which a score is in the window that ends at `end`."""
    return and_(
        col(HeadlineScore.published_at) > end - WINDOW_DURATION,
        col(HeadlineScore.published_at) <= end,
        col(HeadlineScore.scored_at) <= end,
        or_(col(HeadlineScore.corrected_at).is_(None), col(HeadlineScore.corrected_at) > end),
    )


# Takes the parameters `market_ids` and `end`.
IS_IN_WINDOW = and_(
    col(HeadlineScore.market_id) == any_(bindparam("market_ids")),
    build_window_condition(bindparam("end", type_=DateTime(timezone=True))),
)
# In the order of the fields of `WeighedHeadline`.
WEIGHED_HEADLINE_COLUMNS = (
    col(HeadlineScore.weight),
    col(HeadlineScore.strength),
    col(HeadlineScore.relevance),
    col(HeadlineScore.headline_id),
    col(Headline.title),
    col(Headline.source),
    col(Headline.source_count),
    col(HeadlineScore.published_at),
    col(HeadlineScore.direction),
    col(HeadlineScore.driver),
    col(Headline.event_id),
)
_WINDOW_QUERY = (
    select(col(HeadlineScore.market_id), *WEIGHED_HEADLINE_COLUMNS)
    .join_from(HeadlineScore, Headline)
    .where(IS_IN_WINDOW)
)
_EVALUATED_WINDOW_QUERY = _WINDOW_QUERY.where(col(HeadlineScore.is_evaluated))


def sort_heaviest_first(headlines: list[WeighedHeadline]) -> None:
    headlines.sort(key=lambda headline: (headline.weight, headline.headline_id.int), reverse=True)


def load_windows(
    session: Session, market_ids: Collection[str], end: datetime, *, is_evaluated: bool = False
) -> dict[str, list[WeighedHeadline]]:
    """Return each market's headlines of the 24 hours up to `end`, heaviest first.

    `is_evaluated` keeps only those that an evaluation has weighed.
    """
    windows: dict[str, list[WeighedHeadline]] = {market_id: [] for market_id in market_ids}
    if not windows:
        return windows
    query = _EVALUATED_WINDOW_QUERY if is_evaluated else _WINDOW_QUERY
    parameters = {"market_ids": list(market_ids), "end": end}
    for market_id, *columns in session.connection().execute(query, parameters).all():
        windows[market_id].append(WeighedHeadline._make(columns))
    for window in windows.values():
        sort_heaviest_first(window)
    return windows


def get_desk_time(market: CatalogMarket, now: datetime) -> datetime:
    """Return `now`, or the pause's start while the market's desk is paused."""
    pause = find_pause(market.desk, now)
    return pause.starts_at if pause else now


def load_current_window(
    session: Session, market: CatalogMarket, now: datetime
) -> list[WeighedHeadline]:
    """Return the window at `now`; during a pause, the one behind the state that the Board keeps."""
    end = now
    if pause := find_pause(market.desk, now):
        end = session.get_one(MarketState, market.symbol).updated_at or pause.starts_at
    return load_windows(session, [market.symbol], end)[market.symbol]
