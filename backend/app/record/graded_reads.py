"""Lists graded reads. Each is at least 24 hours old, so none is withheld from anyone."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session, col, select, tuple_

from app.core.pagination import Cursor
from app.markets.types import Desk
from app.reads.models import Read
from app.record.models import Grade
from app.record.rules import GradeResult
from app.record.schemas import GradedRead


@dataclass(frozen=True)
class GradeFilter:
    desk: Desk
    start_time: datetime | None = None
    result: GradeResult | None = None
    market_id: str | None = None


def load_grades(
    session: Session, grade_filter: GradeFilter, cursor: Cursor | None, limit: int
) -> Sequence[tuple[Grade, Read]]:
    """Return up to `limit` grades after `cursor`, newest first."""
    query = (
        select(Grade, Read)
        .join(Read)
        .where(Grade.desk == grade_filter.desk)
        .order_by(col(Grade.posted_at).desc(), col(Grade.read_id).desc())
        .limit(limit)
    )
    if grade_filter.start_time:
        query = query.where(Grade.posted_at >= grade_filter.start_time)
    if grade_filter.result:
        query = query.where(Grade.result == grade_filter.result)
    if grade_filter.market_id:
        query = query.where(Grade.market_id == grade_filter.market_id)
    if cursor:
        query = query.where(tuple_(col(Grade.posted_at), col(Grade.read_id)) < tuple(cursor))
    return session.exec(query).all()


def present_graded_read(grade: Grade, read: Read) -> GradedRead:
    return GradedRead(
        id=read.id,
        symbol=read.market_id,
        direction=read.direction,
        strength=read.strength,
        posted_at=read.posted_at,
        move_pct=float(grade.move_pct),
        result=grade.result,
        is_repeat=read.is_repeat,
        was_market_closed=read.was_market_closed or grade.was_market_closed_at_24h,
    )
