from datetime import timedelta

from app.domain.record.grading import grade_due_reads
from app.markets.types import Desk
from app.services.container import Services
from app.services.tasks import schedule_per_desk


def grade_desk(services: Services, desk_name: str) -> None:
    with services.open_session() as session:
        grade_due_reads(session, Desk(desk_name), services.clock.now())


SCHEDULES = schedule_per_desk(grade_desk, timedelta(minutes=1))
