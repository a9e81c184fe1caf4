"""Stores headlines with their scores and keys."""

from collections.abc import Sequence

from sqlalchemy import text
from sqlmodel import Session

from app.core.database import encode_json_parameters
from app.domain.headlines.keys import KeyRow
from app.domain.headlines.models import Headline
from app.domain.headlines.weight import calculate_weight
from app.scoring.scorer import SCORER_VERSION
from app.scoring.types import MarketScore

_INSERT_STATEMENT = text("""
    WITH new_headlines AS (
        INSERT INTO headline
        SELECT * FROM json_populate_recordset(NULL::headline, CAST(:headlines AS json))
    ), new_keys AS (
        INSERT INTO headline_key
        SELECT * FROM json_populate_recordset(NULL::headline_key, CAST(:keys AS json))
        ON CONFLICT DO NOTHING
    )
    INSERT INTO headline_score
    SELECT * FROM json_populate_recordset(NULL::headline_score, CAST(:scores AS json))
""")


def store_scored_headlines(
    session: Session,
    scored_headlines: Sequence[tuple[Headline, Sequence[MarketScore]]],
    key_rows: Sequence[KeyRow] = (),
) -> None:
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
            "weight": calculate_weight(score.strength, score.relevance),
            "driver": score.driver,
            "explanation": score.explanation,
            "phrases": score.phrases,
            "scorer_version": SCORER_VERSION,
            "is_evaluated": False,
        }
        for headline, scores in scored_headlines
        for score in scores
    ]
    rows = {
        "headlines": headline_rows,
        "scores": score_rows,
        "keys": [row._asdict() for row in key_rows],
    }
    session.connection().execute(_INSERT_STATEMENT, encode_json_parameters(rows))
