from datetime import timedelta

from app.features.analysis.briefs.posting import post_due_briefs
from app.features.analysis.notes.service import refresh_notes
from app.markets.catalog import get_catalog
from app.services.container import Services
from app.services.task_queue import MAINTENANCE_QUEUE
from app.services.tasks import Schedule


def refresh_desk_notes(services: Services) -> None:
    with services.open_session() as session:
        refresh_notes(session, get_catalog())


def post_briefs(services: Services) -> None:
    with services.open_session() as session:
        post_due_briefs(session, services.clock.now())


SCHEDULES = [
    Schedule(refresh_desk_notes, timedelta(seconds=15), MAINTENANCE_QUEUE),
    Schedule(post_briefs, timedelta(seconds=15), MAINTENANCE_QUEUE),
]
