from datetime import timedelta

from app.domain.record.grading import grade_in_batches
from app.markets.types import Desk
from app.services.container import Services
from app.services.tasks import schedule_per_desk


def grade_desk(services: Services, desk_name: str) -> None:
    with services.open_session() as session:
        for _ in grade_in_batches(session, Desk(desk_name), services.clock.now()):
            session.commit()


SCHEDULES = schedule_per_desk(grade_desk, timedelta(minutes=1))
