from datetime import timedelta
from random import Random

import pytest
from sqlmodel import select, update
from typer.testing import CliRunner

from app.cli import create_cli
from app.domain.record.models import DailyGradeTotal, GradeTotal
from app.domain.record.rules import find_strength_band
from app.scoring.types import Direction
from tests.support.reads import store_graded_read
from tests.support.scenario import START_TIME


def list_totals(session):
    session.expire_all()
    return [
        sorted(tuple(sorted(row.model_dump().items())) for row in session.exec(select(table)))
        for table in (GradeTotal, DailyGradeTotal)
    ]


@pytest.mark.parametrize(
    ("strength", "expected"), [(0, 0), (24, 0), (25, 25), (74, 50), (75, 75), (100, 75)]
)
def test_a_band_includes_both_of_its_bounds(strength, expected):
    assert find_strength_band(strength).min_strength == expected


def test_rebuild_restores_the_totals_that_grading_stored(session, database_url):
    random = Random(1)
    for _ in range(20):
        store_graded_read(
            session,
            # Quarters, which add up exactly as floats.
            random.randint(-4, 4) / 4,
            symbol=random.choice(["AAPL", "MSFT", "SPX"]),
            posted_at=START_TIME - timedelta(hours=random.randint(25, 100)),
            direction=random.choice([Direction.BULL, Direction.BEAR]),
            strength=random.randint(0, 100),
            is_repeat=random.random() < 0.3,
        )
    expected = list_totals(session)
    session.exec(update(GradeTotal).values(hit_count=999))
    session.exec(update(DailyGradeTotal).values(key=DailyGradeTotal.key + "x"))
    session.commit()

    result = CliRunner().invoke(
        create_cli("rebuild-totals"), ["rebuild-totals"], env={"DATABASE_URL": database_url}
    )

    assert result.exit_code == 0, result.output
    assert list_totals(session) == expected
