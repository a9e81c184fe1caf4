"""Loads the stored reports of events."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlmodel import Session, col

from app.domain.events.profiles import TERM_SEPARATOR, Profile, parse_profile
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.headlines.weight import calculate_weight
from app.scoring.types import Direction

_REPORTS_QUERY = (
    select(
        col(Headline.id),
        col(Headline.event_id),
        col(Headline.title),
        col(Headline.source),
        col(Headline.other_sources),
        col(Headline.published_at),
        col(Headline.corrected_by_id),
        func.array_to_string(Headline.event_terms, TERM_SEPARATOR).label("joined_terms"),
        col(HeadlineScore.market_id),
        col(HeadlineScore.direction),
        col(HeadlineScore.strength),
        col(HeadlineScore.relevance),
        col(HeadlineScore.driver),
    )
    .outerjoin_from(Headline, HeadlineScore)
    .where(col(Headline.event_id) == any_(bindparam("event_ids")))
    .order_by(col(Headline.published_at), col(Headline.id))
)


class ReportScore(NamedTuple):
    direction: Direction
    weight: Decimal
    relevance: float
    driver: str | None


@dataclass(frozen=True)
class StoredReport:
    id: UUID
    title: str
    # The first is the report's own publisher; the others carried copies.
    sources: list[str]
    published_at: datetime
    is_corrected: bool
    profile: Profile
    scores: dict[str, ReportScore] = field(default_factory=dict)


def load_reports(session: Session, event_ids: Collection[UUID]) -> dict[UUID, list[StoredReport]]:
    """Return each event's reports, oldest first."""
    reports: dict[UUID, list[StoredReport]] = defaultdict(list)
    if not event_ids:
        return reports
    rows = session.connection().execute(_REPORTS_QUERY, {"event_ids": list(event_ids)}).all()
    for row in rows:
        event_reports = reports[row.event_id]
        if not event_reports or event_reports[-1].id != row.id:
            event_reports.append(
                StoredReport(
                    id=row.id,
                    title=row.title,
                    sources=[row.source, *row.other_sources],
                    published_at=row.published_at,
                    is_corrected=row.corrected_by_id is not None,
                    profile=parse_profile(row.joined_terms),
                )
            )
        if row.market_id:
            weight = calculate_weight(row.strength, row.relevance)
            event_reports[-1].scores[row.market_id] = ReportScore(
                row.direction, weight, row.relevance, row.driver
            )
    return reports
