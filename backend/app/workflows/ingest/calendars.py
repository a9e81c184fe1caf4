"""Polls one calendar source, and brings other fetches forward around its releases."""

import json
from datetime import datetime, timedelta

import jmespath
from jmespath.exceptions import JMESPathError
from pydantic import ValidationError
from sqlmodel import Session

from app.domain.calendar.listings import Listing
from app.domain.calendar.queries import find_next_release_time
from app.domain.calendar.storage import replace_entries
from app.domain.source_health.models import SourceHealth
from app.services.container import Services
from app.services.sources.base import Source
from app.services.sources.calendars import CalendarSource
from app.workflows.ingest.http import FetchError, fetch_document

MAX_ENTRY_COUNT = 10_000
# How long after a high-impact time `release_interval_seconds` applies.
RELEASE_POLLING_DURATION = timedelta(minutes=5)


def poll_calendar(services: Services, source: CalendarSource) -> None:
    document = fetch_document(services.http_client, source, source.url)
    listings = parse_calendar(document.body or b"", source)
    with services.open_session() as session:
        replace_entries(session, source.name, listings, services.clock.now())
        session.commit()


def parse_calendar(body: bytes, source: CalendarSource) -> list[Listing]:
    """Skip an entry without a time or a title, and fail if that leaves none of them."""
    try:
        entries = jmespath.search(source.entries, json.loads(body))
        if not isinstance(entries, list) or len(entries) > MAX_ENTRY_COUNT:
            raise FetchError(f"`entries` is not a list of at most {MAX_ENTRY_COUNT} items")
        listings = [listing for entry in entries if (listing := _parse_entry(entry, source))]
    except JMESPathError as error:
        raise FetchError(f"expression failed with {type(error).__name__}") from None
    except (ValueError, RecursionError):
        raise FetchError("response is not JSON") from None
    if entries and not listings:
        raise FetchError("no entry has a valid time and title")
    return listings


def _parse_entry(entry: object, source: CalendarSource) -> Listing | None:
    values = {
        name: jmespath.search(expression, entry)
        for name in Listing.model_fields.keys() - {"scheduled_at"}
        if (expression := getattr(source, name))
    }
    values["scheduled_at"] = jmespath.search(source.time, entry)
    try:
        return Listing.model_validate(values, context={"time_zone": source.time_zone})
    except ValidationError:
        return None


def schedule_release_fetch(
    session: Session, source: Source, health: SourceHealth, started_at: datetime
) -> None:
    """Bring the next fetch forward to a high-impact time, and keep it frequent just after one."""
    if source.release_interval_seconds is None or health.next_fetch_at is None:
        return
    if health.failure_count:
        return
    release_time = find_next_release_time(session, started_at - RELEASE_POLLING_DURATION)
    if release_time is not None:
        earliest_time = started_at + timedelta(seconds=source.release_interval_seconds)
        health.next_fetch_at = min(health.next_fetch_at, max(release_time, earliest_time))
