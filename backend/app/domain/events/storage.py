"""Writes the event tables, which are derived from the stored reports."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from app.core.database import encode_json_parameters
from app.domain.events.major import is_major_event
from app.domain.events.profiles import find_event_kind
from app.domain.events.reports import StoredReport, list_counted_reports, load_reports
from app.domain.events.start_time import find_start_time
from app.domain.events.summary import (
    align_effects,
    calculate_effects,
    choose_lead_report,
    find_subject,
)

# Returns the markets of the events that this statement flags as major.
_SAVE_STATEMENT = text("""
    WITH saved_event AS (
        INSERT INTO news_event
        SELECT * FROM json_populate_recordset(NULL::news_event, CAST(:events AS json))
        ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, subject = excluded.subject,
            headline_id = excluded.headline_id, title = excluded.title,
            first_published_at = excluded.first_published_at, report_count = excluded.report_count,
            publishers = excluded.publishers, is_withdrawn = excluded.is_withdrawn,
            major_at = coalesce(news_event.major_at, excluded.major_at)
        RETURNING id, major_at
    ), saved_effect AS (
        INSERT INTO event_market
        SELECT * FROM json_populate_recordset(NULL::event_market, CAST(:effects AS json))
        ON CONFLICT (event_id, market_id) DO UPDATE SET
            first_published_at = excluded.first_published_at, direction = excluded.direction,
            weight = excluded.weight, driver = excluded.driver, relevance = excluded.relevance
        RETURNING event_id, market_id
    ), hidden_effect AS (
        -- A correction may take away the subject for which a market was added.
        UPDATE event_market SET relevance = 0
        WHERE event_id = ANY (ARRAY(SELECT id FROM saved_event))
            AND (event_id, market_id) NOT IN (SELECT event_id, market_id FROM saved_effect)
    )
    SELECT market_id FROM saved_effect JOIN saved_event ON id = event_id WHERE major_at = :now
""")


def refresh_events(session: Session, event_ids: Collection[UUID], now: datetime) -> set[str]:
    """Create or update the rows of `event_ids`, and return the markets of new major events."""
    return save_events(session, load_reports(session, event_ids), now)


def save_events(
    session: Session, reports_by_event: Mapping[UUID, Sequence[StoredReport]], now: datetime
) -> set[str]:
    """As `refresh_events`, for a caller that has all reports of each event, oldest first."""
    if not reports_by_event:
        return set()
    event_rows, effect_rows = [], []
    for event_id, reports in reports_by_event.items():
        effects = calculate_effects(reports)
        lead_report = choose_lead_report(reports, effects)
        is_major = is_major_event(reports)
        if subject := find_subject(reports):
            effects = align_effects(effects, subject, lead_report, is_major=is_major)
        event_row = _build_event_row(reports, subject, lead_report, now if is_major else None)
        event_rows.append({"id": event_id, **event_row})
        effect_rows += [
            effect._asdict()
            | {
                "event_id": event_id,
                "market_id": market_id,
                "first_published_at": event_row["first_published_at"],
                "direction": effect.direction.name,
            }
            for market_id, effect in effects.items()
        ]
    parameters = encode_json_parameters({"events": event_rows, "effects": effect_rows})
    return set(session.connection().scalars(_SAVE_STATEMENT, {**parameters, "now": now}))


def _build_event_row(
    reports: Sequence[StoredReport],
    subject: str | None,
    lead_report: StoredReport,
    major_at: datetime | None,
) -> dict[str, object]:
    sources = [source for report in list_counted_reports(reports) for source in report.sources]
    return {
        "kind": find_event_kind(subject).name,
        "subject": subject,
        "headline_id": lead_report.id,
        "title": lead_report.title,
        "first_published_at": find_start_time(reports),
        "major_at": major_at,
        "report_count": len(sources),
        "publishers": list(dict.fromkeys(sources)),
        "is_withdrawn": all(report.is_corrected for report in reports),
    }
