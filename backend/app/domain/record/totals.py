"""Stores grades and maintains their totals. The caller commits."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Row, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from app.domain.reads.models import Read
from app.domain.reads.rules import calculate_directional_move
from app.domain.record.graded_reads import GRADED_READ_COLUMNS
from app.domain.record.models import (
    DailyGradeTotal,
    Dimension,
    Grade,
    GradeCounts,
    GradeTotal,
    PendingGrade,
)
from app.domain.record.periods import get_record_day
from app.domain.record.rules import GradeResult, find_strength_band
from app.markets.types import Desk


class Group(NamedTuple):
    dimension: Dimension
    key: str
    # None in the totals over all time.
    day: date | None = None


def store_grades(session: Session, grades: Sequence[Grade]) -> None:
    """Insert `grades`, remove their reads from the pending list, and add them to the totals."""
    if not grades:
        return
    session.add_all(grades)
    session.flush()
    read_ids = [grade.read_id for grade in grades]
    session.exec(delete(PendingGrade).where(col(PendingGrade.read_id).in_(read_ids)))
    for desk in sorted({grade.desk for grade in grades}):
        _lock_totals(session, desk)
        _count_grades(session, desk, col(Grade.read_id).in_(read_ids))


def rebuild_totals(session: Session, desk: Desk) -> int:
    """Replace the desk's totals with those of its stored grades, and return the grade count."""
    _lock_totals(session, desk)
    for table in (GradeTotal, DailyGradeTotal):
        session.exec(delete(table).where(col(table.desk) == desk))
    return _count_grades(session, desk)


def _lock_totals(session: Session, desk: Desk) -> None:
    """Concurrent writers of one desk's totals would otherwise deadlock or count a grade twice."""
    lock_key = func.hashtext(f"grade_total:{desk.name}")
    session.connection().execute(select(func.pg_advisory_xact_lock(lock_key)))


def _count_grades(session: Session, desk: Desk, *conditions: ColumnElement[bool]) -> int:
    query = (
        select(*GRADED_READ_COLUMNS)
        .join_from(Grade, Read)
        .where(col(Grade.desk) == desk, *conditions)
    )
    graded_reads = session.connection().execute(query).all()
    reads_by_group: dict[Group, list[Row[Any]]] = defaultdict(list)
    for read in graded_reads:
        day = get_record_day(read.posted_at)
        for dimension, key in _find_group_keys(read).items():
            reads_by_group[Group(dimension, key)].append(read)
            reads_by_group[Group(dimension, key, day)].append(read)
    rows = [
        {"desk": desk, **group._asdict(), **_calculate_counts(reads).model_dump()}
        for group, reads in reads_by_group.items()
    ]
    _add_to_totals(session, GradeTotal, [row for row in rows if row["day"] is None])
    _add_to_totals(session, DailyGradeTotal, [row for row in rows if row["day"]])
    return len(graded_reads)


def _find_group_keys(read: Row[Any]) -> dict[Dimension, str]:
    return {
        Dimension.OVERALL: "",
        Dimension.MARKET: read.symbol,
        Dimension.STRENGTH: str(find_strength_band(read.strength).min_strength),
        Dimension.DIRECTION: read.direction.name,
        Dimension.MARKET_CLOSED: str(read.was_market_closed).lower(),
        Dimension.REPEAT: str(read.is_repeat).lower(),
    }


def _calculate_counts(reads: Sequence[Row[Any]]) -> GradeCounts:
    result_counts = Counter(read.result for read in reads)
    return GradeCounts(
        hit_count=result_counts[GradeResult.HIT],
        miss_count=result_counts[GradeResult.MISS],
        flat_count=result_counts[GradeResult.FLAT],
        rise_count=sum(read.result != GradeResult.FLAT and read.move_pct > 0 for read in reads),
        directional_move_pct_sum=float(
            sum(calculate_directional_move(read.direction, read.move_pct) for read in reads)
        ),
    )


def _add_to_totals(
    session: Session, table: type[GradeTotal | DailyGradeTotal], rows: list[dict[str, Any]]
) -> None:
    if not rows:
        return
    statement = insert(table)
    sums = {
        name: getattr(table, name) + statement.excluded[name] for name in GradeCounts.model_fields
    }
    upsert = statement.on_conflict_do_update(constraint=f"{table.__tablename__}_pkey", set_=sums)
    session.connection().execute(upsert, rows)
