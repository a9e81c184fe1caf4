from datetime import datetime, timedelta

from app.analysis.briefs.posting import post_briefs_since, post_due_briefs
from app.analysis.notes.service import refresh_notes
from app.core.task_queue import MAINTENANCE_QUEUE
from app.core.tasks import Schedule
from app.markets.catalog import get_catalog
from app.services import Services


def refresh_desk_notes(services: Services) -> None:
    with services.open_session() as session:
        refresh_notes(session, get_catalog())


def post_briefs(services: Services) -> None:
    with services.open_session() as session:
        post_due_briefs(session, services.clock.now())


def backfill_analysis(services: Services, since: datetime) -> None:
    """Write the current desk notes, and every missing brief since `since`, from stored history."""
    with services.open_session() as session:
        refresh_notes(session, get_catalog())
        post_briefs_since(session, since, services.clock.now())


SCHEDULES = [
    Schedule(refresh_desk_notes, timedelta(seconds=15), MAINTENANCE_QUEUE),
    Schedule(post_briefs, timedelta(seconds=15), MAINTENANCE_QUEUE),
]
