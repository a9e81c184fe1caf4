import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError


@pytest.fixture(autouse=True)
def graded_read(scenario, list_grades):
    scenario.add_price("AAPL", 100)
    scenario.add_headline("AAPL")
    scenario.advance_time(hours=24, run_tasks=False)
    scenario.add_price("AAPL", 99)
    scenario.advance_time(minutes=1)
    assert len(list_grades()) == 1


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE grade SET result = 'HIT'",
        "DELETE FROM grade",
        "TRUNCATE grade",
        "TRUNCATE read CASCADE",
        "UPDATE read SET direction = 'BEAR' WHERE kind = 'STRONG'",
        "UPDATE read SET price_at_read = 98 WHERE kind = 'STRONG'",
        "UPDATE read_evidence SET headline_ids = '{}'",
        "DELETE FROM read_evidence",
        "TRUNCATE read_evidence",
    ],
)
def test_database_refuses_to_change_the_record(session, statement):
    with pytest.raises(IntegrityError, match="would change the public record"):
        session.connection().execute(text(statement))


def test_database_refuses_to_delete_a_graded_read(session):
    with pytest.raises(IntegrityError):
        session.connection().execute(text("DELETE FROM read WHERE kind = 'STRONG'"))


def test_graded_read_can_still_be_superseded(scenario):
    scenario.add_headline("AAPL", "bear")

    graded_read, new_read = scenario.list_reads("AAPL")
    assert graded_read.superseded_by_id == new_read.id
