"""Applies copies and corrections to stored stories."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, case, func, select, update
from sqlmodel import Session, col

from app.domain.headlines.duplicates import Story
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.service import lock_states
from app.domain.market_state.window import WINDOW_DURATION

_IS_STORY = col(Headline.id) == any_(bindparam("story_ids"))
_SCORES_QUERY = (
    select(col(Headline.id), col(Headline.event_id), HeadlineScore)
    .outerjoin_from(Headline, HeadlineScore)
    .where(_IS_STORY)
)
_UPDATE_SCORES_STATEMENT = (
    update(HeadlineScore)
    .where(_IS_STORY, col(HeadlineScore.headline_id) == Headline.id)
    .values(
        published_at=Headline.published_at,
        corrected_at=func.coalesce(
            HeadlineScore.corrected_at,
            case((col(Headline.corrected_by_id).is_not(None), bindparam("now"))),
        ),
    )
)


class UpdatedStories(NamedTuple):
    market_ids: set[str]
    event_ids: set[UUID]


def update_stories(session: Session, stories: Collection[Story], now: datetime) -> UpdatedStories:
    """Write the stories' sources, times and corrections, and return what they touch."""
    if not stories:
        return UpdatedStories(set(), set())
    correction_ids = {story.id: story.corrected_by_id for story in stories}
    parameters = {"story_ids": list(correction_ids), "now": now}
    rows = session.connection().execute(_SCORES_QUERY, parameters).all()
    scores = [row for row in rows if row.market_id]
    market_ids = {score.market_id for score in scores}
    # An evaluation updates the same score rows; taking its lock first prevents a deadlock.
    states = {state.market_id: state for state in lock_states(session, market_ids)}
    for score in scores:
        is_weighing = score.is_evaluated and score.published_at > now - WINDOW_DURATION
        if is_weighing and not score.corrected_at and (correction_id := correction_ids[score.id]):
            state = states[score.market_id]
            state.correction_ids = [*state.correction_ids, correction_id]
    headline_rows = [
        {
            "id": story.id,
            "published_at": story.published_at,
            "source_count": len(story.sources),
            "other_sources": story.sources[1:],
            "corrected_by_id": story.corrected_by_id,
        }
        for story in stories
    ]
    session.exec(update(Headline), params=headline_rows)
    session.flush()
    if scores:
        session.connection().execute(_UPDATE_SCORES_STATEMENT, parameters)
    return UpdatedStories(market_ids, {row.event_id for row in rows})
