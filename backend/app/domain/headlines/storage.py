"""Stores headlines with their scores."""

from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from app.domain.headlines.models import Headline
from app.scoring.scorer import SCORER_VERSION
from app.scoring.types import MarketScore

_INSERT_STATEMENT = text("""
    WITH new_headlines AS (
        INSERT INTO headline
        SELECT * FROM json_populate_recordset(NULL::headline, CAST(:headlines AS json))
    )
    INSERT INTO headline_score
    SELECT * FROM json_populate_recordset(NULL::headline_score, CAST(:scores AS json))
""")


def store_scored_headlines(
    session: Session, scored_headlines: Sequence[tuple[Headline, Sequence[MarketScore]]]
) -> None:
    if not scored_headlines:
        return
    headline_rows = [headline.model_dump() for headline, _ in scored_headlines]
    score_rows = [
        {
            "headline_id": headline.id,
            "market_id": score.symbol,
            "published_at": headline.published_at,
            "scored_at": headline.fetched_at,
            "direction": score.direction.name,
            "strength": score.strength,
            "relevance": score.relevance,
            "driver": score.driver,
            "explanation": score.explanation,
            "phrases": score.phrases,
            "scorer_version": SCORER_VERSION,
            "is_evaluated": False,
        }
        for headline, scores in scored_headlines
        for score in scores
    ]
    session.connection().execute(
        _INSERT_STATEMENT,
        {"headlines": to_json(headline_rows).decode(), "scores": to_json(score_rows).decode()},
    )
