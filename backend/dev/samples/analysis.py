"""Writes the notes and briefs of a stored history."""

from datetime import datetime

from app.features.analysis.briefs.posting import post_briefs_since
from app.features.analysis.notes.service import refresh_notes
from app.markets.catalog import get_catalog
from app.services.container import Services


def backfill_analysis(services: Services, since: datetime) -> None:
    """Write the current desk notes, and every missing brief since `since`, from stored history."""
    with services.open_session() as session:
        refresh_notes(session, get_catalog())
        post_briefs_since(session, since, services.clock.now())
