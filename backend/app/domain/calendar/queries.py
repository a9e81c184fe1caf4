"""Reads the calendar. Every query is one range of the time index."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import ARRAY, Row, String, bindparam, exists, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import Session, col

from app.domain.calendar.duplicates import merge_duplicate_items
from app.domain.calendar.labels import build_label
from app.domain.calendar.models import CalendarEntry, Impact
from app.domain.calendar.schemas import CalendarEvent, CalendarItem
from app.domain.events.models import NewsEvent

MAX_ITEM_COUNT = 1000
# A report belongs to an entry when it comes this long before or after the scheduled time. The
# Bank of Japan announces at no fixed time, up to an hour or two from the listed one.
MAX_REPORT_LEAD = timedelta(hours=2)
MAX_REPORT_LAG = timedelta(hours=12)

_SCHEDULED_AT = col(CalendarEntry.scheduled_at)
_EVENT_QUERY = (
    select(
        col(NewsEvent.id).label("event_id"),
        col(NewsEvent.headline_id),
        col(NewsEvent.title).label("event_title"),
    )
    .where(
        col(NewsEvent.subject) == CalendarEntry.subject,
        col(NewsEvent.first_published_at).between(
            _SCHEDULED_AT - MAX_REPORT_LEAD, _SCHEDULED_AT + MAX_REPORT_LAG
        ),
        ~col(NewsEvent.is_withdrawn),
    )
    .order_by(col(NewsEvent.report_count).desc())
    .limit(1)
    .lateral()
)
_ITEMS_QUERY = (
    select(CalendarEntry, _EVENT_QUERY)
    .outerjoin(_EVENT_QUERY, true())
    .where(
        bindparam("start") <= _SCHEDULED_AT,
        bindparam("end") > _SCHEDULED_AT,
        col(CalendarEntry.impact) >= bindparam("min_impact"),
        col(CalendarEntry.market_ids).bool_op("&&")(bindparam("market_ids", type_=ARRAY(String))),
    )
    # Several sources may list one release.
    .ext(distinct_on(_SCHEDULED_AT, col(CalendarEntry.release_key)))
    .order_by(_SCHEDULED_AT, col(CalendarEntry.release_key), col(CalendarEntry.impact).desc())
    .limit(MAX_ITEM_COUNT)
)


class Forecast(NamedTuple):
    """One line of a release, with its figures as the source writes them."""

    currency: str
    title: str
    forecast: str
    previous: str | None


def has_calendar_entries(session: Session) -> bool:
    return bool(session.connection().scalar(select(exists(select(col(CalendarEntry.id))))))


def list_calendar_items(
    session: Session,
    market_ids: Sequence[str],
    period: tuple[datetime, datetime],
    now: datetime,
    min_impact: Impact = Impact.LOW,
) -> list[CalendarItem]:
    """Return the entries in `period` that touch `market_ids`, by time and then by impact."""
    rows = _load_rows(session, market_ids, period, min_impact)
    return merge_duplicate_items(_present_item(row, market_ids, now) for row in rows)


def list_key_releases(
    session: Session, market_ids: Sequence[str], period: tuple[datetime, datetime], now: datetime
) -> list[CalendarItem]:
    """Return the high-impact entries in `period`, with one line for each release, by time."""
    rows = _load_rows(session, market_ids, period, Impact.HIGH)
    lead_rows: dict[tuple[date, str], Row[Any]] = {}
    for row in sorted(rows, key=_rank_release_line):
        # By day, because sources may list one release at slightly different times.
        lead_rows.setdefault((row.scheduled_at.date(), row.subject or row.release_key), row)
    return [_present_item(row, market_ids, now) for row in lead_rows.values()]


def list_forecasts(session: Session, subject: str, reported_at: datetime) -> list[Forecast]:
    """Return the forecasts for the release that a report of `subject` announces, by impact."""
    rows = session.connection().execute(
        select(CalendarEntry)
        .where(
            _SCHEDULED_AT.between(reported_at - MAX_REPORT_LAG, reported_at + MAX_REPORT_LEAD),
            col(CalendarEntry.subject) == subject,
            col(CalendarEntry.forecast).is_not(None),
        )
        .order_by(col(CalendarEntry.impact).desc(), col(CalendarEntry.release_key))
    )
    return [Forecast(row.currency, row.title, row.forecast, row.previous) for row in rows]


def find_next_release_time(session: Session, start: datetime) -> datetime | None:
    """Return the first high-impact time at or after `start`."""
    return session.connection().scalar(
        select(_SCHEDULED_AT)
        .where(start <= _SCHEDULED_AT, col(CalendarEntry.impact) == Impact.HIGH)
        .order_by(_SCHEDULED_AT)
        .limit(1)
    )


def _load_rows(
    session: Session,
    market_ids: Sequence[str],
    period: tuple[datetime, datetime],
    min_impact: Impact,
) -> list[Row[Any]]:
    start, end = period
    parameters = {
        "market_ids": list(market_ids),
        "start": start,
        "end": end,
        "min_impact": min_impact,
    }
    rows = session.connection().execute(_ITEMS_QUERY, parameters)
    return sorted(rows, key=lambda row: (row.scheduled_at, -list(Impact).index(row.impact)))


def _rank_release_line(row: Row[Any]) -> tuple[object, ...]:
    """Order by time, then put first the line that the news quotes: a forecast headline figure."""
    key = row.release_key
    is_rate = "%" in (row.forecast or "")
    is_index_level = "cpi" in key and not is_rate
    is_inflation_rate = "cpi" in key and is_rate and "yy" in key
    return (
        row.scheduled_at,
        row.subject is None,
        row.forecast is None,
        is_index_level,
        "core" in key,
        not is_inflation_rate,
        len(key),
    )


def _present_item(row: Row[Any], market_ids: Sequence[str], now: datetime) -> CalendarItem:
    return CalendarItem(
        id=row.id,
        scheduled_at=row.scheduled_at,
        currency=row.currency,
        title=row.title,
        label=build_label(row.subject, row.currency or row.market_ids[0], row.title),
        impact=row.impact,
        forecast=row.forecast,
        previous=row.previous,
        # A replay's file lists the actual figure in advance.
        actual=row.actual if row.scheduled_at <= now else None,
        symbols=[market_id for market_id in market_ids if market_id in row.market_ids],
        event=CalendarEvent(id=row.event_id, headline_id=row.headline_id, title=row.event_title)
        if row.event_id
        else None,
    )
