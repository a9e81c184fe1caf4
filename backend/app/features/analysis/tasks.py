from datetime import timedelta

from app.features.analysis.briefs.posting import list_due_periods, post_brief
from app.services.container import Services
from app.services.task_queue import MAINTENANCE_QUEUE
from app.services.tasks import Schedule


def post_briefs(services: Services) -> None:
    """Commit each brief on its own, so that an interrupted catch-up keeps its progress."""
    now = services.clock.now()
    with services.open_transaction() as session:
        for period in list_due_periods(session, now):
            post_brief(session, period, now)
            session.commit()


SCHEDULES = [Schedule(post_briefs, timedelta(seconds=15), MAINTENANCE_QUEUE)]
