"""Stores what a calendar source lists. The caller commits."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, insert
from sqlmodel import Session, col

from app.domain.calendar.duplicates import fill_missing_figures, rank_impact
from app.domain.calendar.listings import Listing, build_entry
from app.domain.calendar.models import CalendarEntry

RETENTION_DURATION = timedelta(days=45)


def replace_entries(
    session: Session, source_name: str | None, listings: Sequence[Listing], now: datetime
) -> None:
    """Replace the source's entries from its first listing on, and all of its future ones.

    A cancelled entry, and the old time of a rescheduled one, are therefore deleted. Past entries
    that the source no longer lists stay for `RETENTION_DURATION`.
    """
    start = min([now, *(listing.scheduled_at for listing in listings)])
    scheduled_at = col(CalendarEntry.scheduled_at)
    session.exec(
        delete(CalendarEntry).where(
            col(CalendarEntry.source_name) == source_name,
            (scheduled_at >= start) | (scheduled_at < now - RETENTION_DURATION),
        )
    )
    entries = [entry for listing in listings if (entry := build_entry(listing, source_name))]
    if rows := [entry.model_dump() for entry in _merge_duplicates(entries)]:
        session.connection().execute(insert(CalendarEntry), rows)


def _merge_duplicates(entries: Iterable[CalendarEntry]) -> list[CalendarEntry]:
    """Keep the duplicate with the highest impact, and fill its missing figures from the others."""
    merged: dict[UUID, CalendarEntry] = {}
    for entry in sorted(entries, key=rank_impact):
        fill_missing_figures(merged.setdefault(entry.id, entry), entry)
    return list(merged.values())
