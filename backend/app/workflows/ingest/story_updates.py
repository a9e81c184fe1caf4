"""Applies copies and corrections to stored stories."""

from collections.abc import Collection, Mapping
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, case, func, select, text, update
from sqlmodel import Session, col

from app.core.database import encode_json_parameters
from app.domain.headlines.duplicates import Story
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.service import lock_states
from app.domain.market_state.window import WINDOW_DURATION

# Returns the stories that change, and whether the change reaches their scores.
_UPDATE_STORIES_STATEMENT = text("""
    WITH change AS (
        SELECT new.*, new.source_count <> old.source_count AS has_new_source,
            (new.published_at, new.corrected_by_id)
                IS DISTINCT FROM (old.published_at, old.corrected_by_id) AS affects_scores
        FROM json_populate_recordset(NULL::headline, CAST(:stories AS json)) AS new
        -- LIMIT keeps this a key lookup, where a join could scan the whole table.
        JOIN LATERAL (SELECT * FROM headline WHERE id = new.id LIMIT 1) AS old ON true
    )
    UPDATE headline SET published_at = change.published_at, source_count = change.source_count,
        other_sources = change.other_sources, corrected_by_id = change.corrected_by_id
    FROM change WHERE headline.id = change.id AND (has_new_source OR affects_scores)
    RETURNING headline.id, headline.event_id, headline.corrected_by_id, affects_scores
""")
_IS_STORY_SCORE = col(HeadlineScore.headline_id) == any_(bindparam("story_ids"))
_SCORES_QUERY = select(HeadlineScore).where(_IS_STORY_SCORE)
_UPDATE_SCORES_STATEMENT = (
    update(HeadlineScore)
    .where(_IS_STORY_SCORE, col(HeadlineScore.headline_id) == Headline.id)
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
    story_rows = [
        {
            "id": story.id,
            "published_at": story.published_at,
            "source_count": len(story.sources),
            "other_sources": story.sources[1:],
            "corrected_by_id": story.corrected_by_id,
        }
        for story in stories
    ]
    parameters = encode_json_parameters({"stories": story_rows})
    changes = session.connection().execute(_UPDATE_STORIES_STATEMENT, parameters).all()
    correction_ids = {row.id: row.corrected_by_id for row in changes if row.affects_scores}
    market_ids = _update_scores(session, correction_ids, now) if correction_ids else set()
    return UpdatedStories(market_ids, {row.event_id for row in changes})


def _update_scores(
    session: Session, correction_ids: Mapping[UUID, UUID | None], now: datetime
) -> set[str]:
    """Update the scores of the story ids in `correction_ids`, and return their markets."""
    parameters = {"story_ids": list(correction_ids), "now": now}
    scores = session.connection().execute(_SCORES_QUERY, parameters).all()
    market_ids = {score.market_id for score in scores}
    # An evaluation updates the same score rows; taking its lock first prevents a deadlock.
    states = {state.market_id: state for state in lock_states(session, market_ids)}
    for score in scores:
        is_weighing = score.is_evaluated and score.published_at > now - WINDOW_DURATION
        correction_id = correction_ids[score.headline_id]
        if is_weighing and not score.corrected_at and correction_id:
            state = states[score.market_id]
            state.correction_ids = [*state.correction_ids, correction_id]
    session.flush()
    session.connection().execute(_UPDATE_SCORES_STATEMENT, parameters)
    return market_ids
