import pytest
from sqlmodel import select

from app.domain.record.models import Grade


@pytest.fixture
def list_grades(services):
    def load_grades():
        with services.open_session() as session:
            return session.exec(select(Grade).order_by(Grade.posted_at, Grade.read_id)).all()

    return load_grades
