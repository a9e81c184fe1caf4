"""Sums windows in the database, so that an evaluation loads only their new headlines."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Numeric, Text, cast, func, select
from sqlmodel import Session, col

from app.domain.headlines.models import HeadlineScore
from app.domain.market_state.weights import Balance, calculate_balance
from app.domain.market_state.window import IS_IN_WINDOW, WeighedHeadline, load_windows
from app.scoring.types import Direction

_DIRECTION = col(HeadlineScore.direction)
_IS_NEW = ~col(HeadlineScore.is_evaluated)
# The cast through text reads the relevance exactly as `calculate_weight` does.
_WEIGHT = col(HeadlineScore.strength) * cast(cast(HeadlineScore.relevance, Text), Numeric)
_SUMMARY_QUERY = (
    select(
        col(HeadlineScore.market_id),
        *(
            func.coalesce(
                func.sum(_WEIGHT).filter(col(HeadlineScore.direction) == direction), 0
            ).label(direction)
            for direction in Direction
        ),
        func.count().label("headline_count"),
        func.bool_or(_DIRECTION != Direction.NEUTRAL).label("has_directional_headline"),
        func.array_agg(col(HeadlineScore.headline_id)).filter(_IS_NEW).label("new_ids"),
    )
    .where(IS_IN_WINDOW)
    .group_by(col(HeadlineScore.market_id))
)


class WindowSummary(NamedTuple):
    balance: Balance
    # Those that no evaluation has weighed, heaviest first.
    new_headlines: list[WeighedHeadline]


def load_window_summaries(
    session: Session, market_ids: Collection[str], end: datetime
) -> dict[str, WindowSummary]:
    if not market_ids:
        return {}
    parameters = {"market_ids": list(market_ids), "end": end}
    rows = session.connection().execute(_SUMMARY_QUERY, parameters).all()
    updated_market_ids = [row.market_id for row in rows if row.new_ids]
    new_headlines = load_windows(session, updated_market_ids, end, is_evaluated=False)
    summaries = dict.fromkeys(market_ids, WindowSummary(calculate_balance([]), []))
    for row in rows:
        balance = Balance(
            row.bull, row.bear, row.neutral, row.headline_count, row.has_directional_headline
        )
        # A score that was committed between the two queries belongs to the next evaluation.
        summed_ids = set(row.new_ids or ())
        candidates = new_headlines.get(row.market_id, [])
        summaries[row.market_id] = WindowSummary(
            balance, [headline for headline in candidates if headline.headline_id in summed_ids]
        )
    return summaries
