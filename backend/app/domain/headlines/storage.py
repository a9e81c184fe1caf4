"""Stores headlines with their scores."""

from collections.abc import Sequence

from sqlalchemy import insert
from sqlmodel import Session

from app.domain.headlines.models import Headline, HeadlineScore
from app.scoring.scorer import SCORER_VERSION
from app.scoring.types import MarketScore

_INSERT_HEADLINES_STATEMENT = insert(Headline)
_INSERT_SCORES_STATEMENT = insert(HeadlineScore)


def store_scored_headlines(
    session: Session, scored_headlines: Sequence[tuple[Headline, Sequence[MarketScore]]]
) -> None:
    if not scored_headlines:
        return
    connection = session.connection()
    connection.execute(
        _INSERT_HEADLINES_STATEMENT, [headline.model_dump() for headline, _ in scored_headlines]
    )
    score_rows = [
        {
            "headline_id": headline.id,
            "market_id": score.symbol,
            "published_at": headline.published_at,
            "scored_at": headline.fetched_at,
            "direction": score.direction,
            "strength": score.strength,
            "relevance": score.relevance,
            "driver": score.driver,
            "explanation": score.explanation,
            "phrases": score.phrases,
            "scorer_version": SCORER_VERSION,
        }
        for headline, scores in scored_headlines
        for score in scores
    ]
    if score_rows:
        connection.execute(_INSERT_SCORES_STATEMENT, score_rows)
