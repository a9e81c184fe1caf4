"""Finds the major events that are due an alert."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import Session

from app.delivery.alerts.major_markets import Effect, list_major_markets
from app.delivery.alerts.schedule import is_off_schedule
from app.domain.events.models import EventKind
from app.domain.events.profiles import Facet, Style
from app.domain.events.usual_times import is_usual_time
from app.domain.market_state.window import WINDOW_DURATION
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause

# An event without a report this recent is no longer news, such as one in a feed's backlog.
MAX_REPORT_AGE = timedelta(hours=3)
# A second-tier release is news only for this long.
MAX_RELEASE_AGE = timedelta(minutes=30)
# For this long after an event's alert, further markets alert only users who have not had it.
FOLLOW_UP_DURATION = timedelta(minutes=30)
# An alert raised longer before its announcement's start came from a misdated or misread report.
# It does not count, so the real release alerts again.
MAX_ALERT_LEAD = timedelta(minutes=10)
# Two publishers this close together overrule the calendar, as for an early decision.
CONFIRMATION_DURATION = timedelta(minutes=10)
# A title with both reports a price move, and names the announcement only as its cause.
RECAP_STYLES = (Style.COMMENTARY, Style.REACTION)
# A title with any of these discusses news, and does not report it.
OPINION_STYLES = (Style.OPINION, Style.ANALYSIS, Style.ROUNDUP)

# Skips an event without a report since its last alert. A price recap does not count as a report of
# the outcome, because it may name a release long before or after it.
_MAJOR_EVENTS_QUERY = text("""
    WITH candidate AS MATERIALIZED (
        SELECT id, kind, subject, headline_id, first_published_at, announced.*
        FROM news_event AS event, LATERAL (
            SELECT array_agg(market_id) AS announced_market_ids, max(raised_at) AS announced_at
            FROM alert, unnest(major_market_ids) AS market_id
            WHERE event_id = event.id
                AND (subject IS NULL OR raised_at >= first_published_at - :max_alert_lead)
        ) AS announced
        WHERE major_at > :window_start AND NOT is_withdrawn AND EXISTS (
            SELECT FROM headline WHERE event_id = event.id AND published_at > :report_start
                AND fetched_at >= coalesce(announced_at, '-infinity')
        )
        ORDER BY major_at
    )
    SELECT candidate.*, outcome.*, (
        SELECT json_agg(json_build_array(market_id, weight, driver)) FROM event_market
        WHERE event_id = candidate.id AND direction <> 'NEUTRAL'
    ) AS effects, (
        SELECT event_terms && CAST(:opinion_terms AS varchar[]) FROM headline WHERE id = headline_id
    ) AS has_opinion_title
    FROM candidate, LATERAL (
        SELECT count(*) > 0 AS is_first_tier,
            max(fetched_at) FILTER (WHERE is_current) AS outcome_fetched_at,
            count(DISTINCT source) FILTER (WHERE is_current AND published_at > :confirmation_start)
                AS recent_publisher_count,
            bool_or(:unscheduled_term = ANY (event_terms)) AS is_unscheduled,
            bool_and(
                event_terms && CAST(:opinion_terms AS varchar[])
                AND :figures_term <> ALL (event_terms)
            ) FILTER (WHERE is_current) AS has_only_columns
        FROM (
            SELECT published_at, fetched_at, source, published_at > :report_start
                AND NOT event_terms @> CAST(:recap_terms AS varchar[]) AS is_current,
                event_terms
            FROM headline WHERE event_id = candidate.id AND :first_tier_term = ANY (event_terms)
        ) AS report
    ) AS outcome
""")


def list_unannounced_markets(session: Session, now: datetime) -> list[tuple[UUID, str]]:
    """Return the event id and market of each major effect to announce, except on a paused desk."""
    parameters = {
        "window_start": now - WINDOW_DURATION,
        "report_start": now - MAX_REPORT_AGE,
        "max_alert_lead": MAX_ALERT_LEAD,
        "confirmation_start": now - CONFIRMATION_DURATION,
        "first_tier_term": f"{Facet.STYLE}{Style.FIRST_TIER}",
        "unscheduled_term": f"{Facet.STYLE}{Style.UNSCHEDULED}",
        "figures_term": f"{Facet.STYLE}{Style.FIGURES}",
        "recap_terms": [f"{Facet.STYLE}{style}" for style in RECAP_STYLES],
        "opinion_terms": [f"{Facet.STYLE}{style}" for style in OPINION_STYLES],
    }
    return [
        (event.id, symbol)
        for event in session.connection().execute(_MAJOR_EVENTS_QUERY, parameters).all()
        for symbol in _list_due_markets(session, event, now)
        if not find_pause(get_catalog()[symbol].desk, now)
    ]


def _list_due_markets(session: Session, event: Row[Any], now: datetime) -> list[str]:
    if event.announced_at is None:
        is_due = _is_current(session, event, now)
    else:
        is_due = now - event.announced_at <= FOLLOW_UP_DURATION
    if not is_due:
        return []
    effects = [Effect(*effect) for effect in event.effects or []]
    symbols = list_major_markets(EventKind[event.kind], event.subject, effects)
    return [symbol for symbol in symbols if symbol not in (event.announced_market_ids or ())]


def _is_current(session: Session, event: Row[Any], now: datetime) -> bool:
    """Whether the event is recent, and its outcome is on schedule or confirmed."""
    if not event.is_first_tier:
        is_release = EventKind[event.kind] == EventKind.DATA_RELEASE
        max_age = MAX_RELEASE_AGE if is_release else MAX_REPORT_AGE
        return now - event.first_published_at < max_age and not event.has_opinion_title
    if event.outcome_fetched_at is None:
        return False
    # A column may look back on an outcome for days.
    if event.has_only_columns and not is_usual_time(event.subject, event.outcome_fetched_at):
        return False
    return (
        event.recent_publisher_count > 1
        or event.is_unscheduled
        or not is_off_schedule(session, event.subject, event.outcome_fetched_at)
    )
