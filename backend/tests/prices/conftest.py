import pytest
from sqlmodel import select

from app.domain.record.models import Grade
from app.domain.record.tasks import grade_desk
from app.markets.types import Desk
from tests.prices.exchange import Exchange


@pytest.fixture
def exchange(scenario, source_server):
    return Exchange(scenario, source_server)


@pytest.fixture
def grade_reads(services, session):
    """Run the graders, and return each grade's result and its move rounded to 0.01%."""

    def run_graders():
        for desk in Desk:
            grade_desk(services, desk)
        grades = session.exec(select(Grade).order_by(Grade.posted_at))
        return [(grade.result, round(float(grade.move_pct), 2)) for grade in grades]

    return run_graders
