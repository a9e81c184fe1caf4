"""Finds the major events that are due an alert."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, text
from sqlmodel import Session

from app.delivery.alerts.importance import list_major_markets
from app.domain.events.models import EventKind
from app.domain.events.profiles import Facet, Style
from app.domain.market_state.window import WINDOW_DURATION
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause

# An event without a report this recent is no longer news, such as one in a feed's backlog.
MAX_REPORT_AGE = timedelta(hours=3)
# For this long after an event's alert, further markets alert only users who have not had it.
FOLLOW_UP_DURATION = timedelta(minutes=30)
# This many first-tier reports within the duration mark the real time of a release.
RELEASE_REPORT_COUNT = 3
RELEASE_BURST_DURATION = timedelta(minutes=10)

# A price recap is left out, because it may name a release long before or after it.
_MAJOR_EVENTS_QUERY = text("""
    SELECT id, kind, subject, major_at, reports.first_tier_times,
        EXISTS (
            SELECT FROM headline WHERE event_id = event.id AND :first_tier = ANY (event_terms)
        ) AS is_first_tier,
        (
            SELECT json_object_agg(market_id, relevance) FROM event_market
            WHERE event_id = event.id
        ) AS relevances,
        announced.market_ids AS announced_market_ids, announced.raised_at AS announced_at
    FROM news_event AS event, LATERAL (
        SELECT max(published_at) AS latest_time,
            array_agg(published_at) FILTER (WHERE :first_tier = ANY (event_terms))
                AS first_tier_times
        FROM headline WHERE event_id = event.id AND :commentary <> ALL (event_terms)
    ) AS reports, LATERAL (
        SELECT array_agg(market_id) AS market_ids, max(raised_at) AS raised_at
        FROM alert, unnest(major_market_ids) AS market_id WHERE event_id = event.id
    ) AS announced
    WHERE major_at > :window_start AND NOT is_withdrawn AND reports.latest_time > :report_start
    ORDER BY major_at
""")


def list_unannounced_markets(session: Session, now: datetime) -> list[tuple[UUID, str]]:
    """Return the event id and market of each major effect to announce, except on a paused desk."""
    parameters = {
        "window_start": now - WINDOW_DURATION,
        "report_start": now - MAX_REPORT_AGE,
        "first_tier": f"{Facet.STYLE}{Style.FIRST_TIER}",
        "commentary": f"{Facet.STYLE}{Style.COMMENTARY}",
    }
    return [
        (event.id, symbol)
        for event in session.connection().execute(_MAJOR_EVENTS_QUERY, parameters)
        for symbol in _list_due_markets(event, now)
        if not find_pause(get_catalog()[symbol].desk, now)
    ]


def _list_due_markets(event: Row[Any], now: datetime) -> list[str]:
    first_tier_times = event.first_tier_times or []
    skipped_symbols = []
    if event.announced_at is None:
        cause_times = first_tier_times if event.is_first_tier else [event.major_at]
        is_due = any(time > now - MAX_REPORT_AGE for time in cause_times)
    elif now - event.announced_at <= FOLLOW_UP_DURATION:
        is_due, skipped_symbols = True, event.announced_market_ids
    else:
        is_due = _is_first_burst(first_tier_times, now)
    if not is_due:
        return []
    symbols = list_major_markets(EventKind[event.kind], event.subject, event.relevances or {})
    return [symbol for symbol in symbols if symbol not in skipped_symbols]


def _is_first_burst(report_times: list[datetime], now: datetime) -> bool:
    """Whether the release is happening now, after a misread or misdated report raised its alert."""
    recent_count = sum(time > now - RELEASE_BURST_DURATION for time in report_times)
    return recent_count >= RELEASE_REPORT_COUNT > len(report_times) - recent_count
