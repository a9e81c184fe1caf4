"""Loads and selects the stored reports of events."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from app.domain.events.profiles import (
    SECOND_HAND_STYLES,
    TERM_SEPARATOR,
    Facet,
    Profile,
    parse_profile,
)
from app.domain.headlines.models import Headline
from app.domain.headlines.weight import calculate_weight
from app.scoring.types import Direction, MarketScore

# One row for each report: a join would repeat its title and terms for each of its markets.
_REPORTS_QUERY = text("""
    SELECT id, event_id, title, array_prepend(source, other_sources) AS sources, published_at,
        corrected_by_id IS NOT NULL AS is_corrected,
        array_to_string(event_terms, :separator) AS joined_terms,
        (
            SELECT coalesce(json_agg(score), '[]') FROM (
                SELECT market_id, direction, CAST(weight AS text), relevance, driver
                FROM headline_score WHERE headline_id = headline.id
            ) AS score
        ) AS scores
    FROM headline WHERE event_id = ANY(CAST(:event_ids AS uuid[]))
    ORDER BY published_at, id
""")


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

    @property
    def is_first_hand(self) -> bool:
        return not self.profile[Facet.STYLE] & SECOND_HAND_STYLES


def load_reports(session: Session, event_ids: Collection[UUID]) -> dict[UUID, list[StoredReport]]:
    """Return each event's reports, oldest first."""
    reports: dict[UUID, list[StoredReport]] = defaultdict(list)
    if not event_ids:
        return reports
    parameters = {"event_ids": list(event_ids), "separator": TERM_SEPARATOR}
    for row in session.connection().execute(_REPORTS_QUERY, parameters).all():
        reports[row.event_id].append(
            StoredReport(
                id=row.id,
                title=row.title,
                sources=row.sources,
                published_at=row.published_at,
                is_corrected=row.is_corrected,
                profile=parse_profile(row.joined_terms),
                scores={score["market_id"]: _build_score(score) for score in row.scores},
            )
        )
    return reports


def build_stored_report(headline: Headline, scores: Sequence[MarketScore]) -> StoredReport:
    """Return what `load_reports` would for a headline that was just stored."""
    return StoredReport(
        id=headline.id,
        title=headline.title,
        sources=[headline.source],
        published_at=headline.published_at,
        is_corrected=False,
        profile=parse_profile(TERM_SEPARATOR.join(headline.event_terms)),
        scores={
            score.symbol: ReportScore(
                score.direction,
                calculate_weight(score.strength, score.relevance),
                score.relevance,
                score.driver,
            )
            for score in scores
        },
    )


def _build_score(row: dict[str, Any]) -> ReportScore:
    # JSON writes a relevance of 1.0 as an integer.
    weight, relevance = Decimal(row["weight"]), float(row["relevance"])
    return ReportScore(Direction[row["direction"]], weight, relevance, row["driver"])


def list_counted_reports(reports: Sequence[StoredReport]) -> Sequence[StoredReport]:
    """A corrected report counts only when every report is corrected."""
    return [report for report in reports if not report.is_corrected] or reports


def list_reports_within(
    reports: Sequence[StoredReport], first: StoredReport, duration: timedelta
) -> list[StoredReport]:
    start, end = first.published_at, first.published_at + duration
    return [report for report in reports if start <= report.published_at <= end]


def count_publishers(reports: Sequence[StoredReport]) -> int:
    """Count the publishers that wrote `reports`, and not those that carried copies."""
    return len({report.sources[0].casefold() for report in reports})
