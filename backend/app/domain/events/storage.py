"""Derives the event tables from the stored reports."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.domain.events.models import EventMarket, NewsEvent
from app.domain.headlines.models import Headline, HeadlineScore
from app.scoring.types import Direction

_IS_REPORT = col(Headline.event_id) == any_(bindparam("event_ids"))
_REPORTS_QUERY = select(Headline).where(_IS_REPORT).order_by(col(Headline.published_at))
_SCORES_QUERY = select(HeadlineScore, Headline.event_id).join(Headline).where(_IS_REPORT)
_EVENT_COLUMNS = "headline_id title first_published_at report_count publishers is_withdrawn"
_EFFECT_COLUMNS = "first_published_at direction weight driver relevance"


def refresh_events(session: Session, event_ids: Collection[UUID]) -> None:
    """Create or update the rows of `event_ids` from their reports."""
    connection = session.connection()
    parameters = {"event_ids": list(event_ids)}
    reports: dict[UUID, list[Row[Any]]] = defaultdict(list)
    for report in connection.execute(_REPORTS_QUERY, parameters):
        reports[report.event_id].append(report)
    scores: dict[tuple[UUID, str], list[Row[Any]]] = defaultdict(list)
    for score in connection.execute(_SCORES_QUERY, parameters):
        scores[score.event_id, score.market_id].append(score)
    event_rows = [_build_event_row(event_reports) for event_reports in reports.values()]
    effect_rows = [
        _build_effect_row(market_scores) | {"first_published_at": reports[event_id][0].published_at}
        for (event_id, _), market_scores in scores.items()
    ]
    for table, rows, names, keys in (
        (NewsEvent, event_rows, _EVENT_COLUMNS, ["id"]),
        (EventMarket, effect_rows, _EFFECT_COLUMNS, ["event_id", "market_id"]),
    ):
        if rows:
            statement = insert(table)
            updates = {name: statement.excluded[name] for name in names.split()}
            connection.execute(
                statement.on_conflict_do_update(index_elements=keys, set_=updates), rows
            )


def _build_event_row(reports: Sequence[Row[Any]]) -> dict[str, object]:
    current = [report for report in reports if report.corrected_by_id is None]
    lead = (current or reports)[0]
    sources = (name for report in reports for name in (report.source, *report.other_sources))
    return {
        "id": lead.event_id,
        "headline_id": lead.id,
        "title": lead.title,
        "first_published_at": reports[0].published_at,
        "report_count": sum(report.source_count for report in current or reports),
        "publishers": list(dict.fromkeys(sources)),
        "is_withdrawn": not current,
    }


def _build_effect_row(scores: Sequence[Row[Any]]) -> dict[str, object]:
    current = [score for score in scores if score.corrected_at is None] or scores
    lead = max(
        current,
        key=lambda score: (score.direction != Direction.NEUTRAL, score.strength * score.relevance),
    )
    return {
        "event_id": lead.event_id,
        "market_id": lead.market_id,
        "direction": lead.direction,
        "weight": sum(
            score.strength * score.relevance
            for score in current
            if score.direction == lead.direction
        ),
        "driver": lead.driver,
        "relevance": lead.relevance,
    }
