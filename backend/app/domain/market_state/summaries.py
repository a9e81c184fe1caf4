"""Sums windows in the database, so that an evaluation loads only their new headlines."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import and_, any_, func, select
from sqlmodel import Session, col

from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.weights import Balance, calculate_balance
from app.domain.market_state.window import (
    IS_IN_WINDOW,
    WEIGHED_HEADLINE_COLUMNS,
    WeighedHeadline,
    sort_heaviest_first,
)
from app.scoring.types import Direction

_DIRECTION = col(HeadlineScore.direction)
_IS_NEW = ~col(HeadlineScore.is_evaluated)
_SUMS = (
    select(
        col(HeadlineScore.market_id),
        *(
            func.coalesce(
                func.sum(HeadlineScore.weight).filter(col(HeadlineScore.direction) == direction), 0
            ).label(direction)
            for direction in Direction
        ),
        func.count().label("headline_count"),
        func.bool_or(_DIRECTION != Direction.NEUTRAL).label("has_directional_headline"),
        func.array_agg(col(HeadlineScore.headline_id)).filter(_IS_NEW).label("new_ids"),
    )
    .where(IS_IN_WINDOW)
    .group_by(col(HeadlineScore.market_id))
    .subquery()
)
# One row for each new headline, or one without a headline for a market that has none.
_SUMMARY_QUERY = (
    select(*WEIGHED_HEADLINE_COLUMNS, *(column for column in _SUMS.c if column.name != "new_ids"))
    .select_from(_SUMS)
    .outerjoin(
        HeadlineScore,
        and_(
            col(HeadlineScore.headline_id) == any_(_SUMS.c.new_ids),
            # The concatenation keeps the planner off the market index, which spans the history.
            col(HeadlineScore.market_id) + "" == _SUMS.c.market_id,
        ),
    )
    .outerjoin(Headline, col(Headline.id) == HeadlineScore.headline_id)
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
    summaries: dict[str, WindowSummary] = {}
    for row in session.connection().execute(_SUMMARY_QUERY, parameters).all():
        if (summary := summaries.get(row.market_id)) is None:
            balance = Balance(
                row.bull, row.bear, row.neutral, row.headline_count, row.has_directional_headline
            )
            summary = summaries[row.market_id] = WindowSummary(balance, [])
        if row.headline_id:
            columns = row[: len(WEIGHED_HEADLINE_COLUMNS)]
            summary.new_headlines.append(WeighedHeadline._make(columns))
    for summary in summaries.values():
        sort_heaviest_first(summary.new_headlines)
    return dict.fromkeys(market_ids, WindowSummary(calculate_balance([]), [])) | summaries
