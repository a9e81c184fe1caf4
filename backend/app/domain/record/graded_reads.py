"""Lists graded reads. Each is at least 24 hours old, so none is withheld from anyone."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select, tuple_
from sqlmodel import Session, col

from app.core.pagination import PAGE_SIZE, Cursor, split_page
from app.domain.reads.models import Read
from app.domain.record.models import Grade
from app.domain.record.rules import GradeResult
from app.domain.record.schemas import GradedRead
from app.markets.types import Desk


@dataclass(frozen=True)
class GradeFilter:
    desk: Desk
    start_time: datetime | None = None
    result: GradeResult | None = None
    market_id: str | None = None


GRADED_READ_COLUMNS: list[SQLColumnExpression[Any]] = [
    col(Read.id),
    col(Read.market_id).label("symbol"),
    col(Read.direction),
    col(Read.strength),
    col(Read.posted_at),
    col(Grade.move_pct),
    col(Grade.result),
    col(Read.is_repeat),
    (col(Read.was_market_closed) | col(Grade.was_market_closed_at_24h)).label("was_market_closed"),
]


def build_grade_query(
    columns: Sequence[SQLColumnExpression[Any]],
    grade_filter: GradeFilter,
    cursor: Cursor | None,
    limit: int,
) -> Select[*tuple[Any, ...]]:
    """Select `columns` of up to `limit` grades and their reads after `cursor`, newest first."""
    query = (
        select(*columns)
        .join_from(Grade, Read)
        .where(col(Grade.desk) == grade_filter.desk)
        .order_by(col(Grade.posted_at).desc(), col(Grade.read_id).desc())
        .limit(limit)
    )
    if grade_filter.start_time:
        query = query.where(col(Grade.posted_at) >= grade_filter.start_time)
    if grade_filter.result:
        query = query.where(col(Grade.result) == grade_filter.result)
    if grade_filter.market_id:
        query = query.where(col(Grade.market_id) == grade_filter.market_id)
    if cursor:
        query = query.where(tuple_(col(Grade.posted_at), col(Grade.read_id)) < tuple(cursor))
    return query


def load_graded_page(
    session: Session, grade_filter: GradeFilter, cursor: Cursor | None
) -> tuple[list[GradedRead], str | None]:
    """Return the page after `cursor`, and the next page's cursor if there is one."""
    query = build_grade_query(GRADED_READ_COLUMNS, grade_filter, cursor, PAGE_SIZE + 1)
    rows = session.connection().execute(query).mappings().all()
    page, next_cursor = split_page(rows, PAGE_SIZE, lambda row: Cursor(row["posted_at"], row["id"]))
    return [GradedRead.model_validate(row) for row in page], next_cursor
