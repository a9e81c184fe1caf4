"""Writes a desk's graded reads as CSV."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from io import StringIO

from app.core.pagination import Cursor
from app.reads.models import Read
from app.record.graded_reads import GradeFilter, load_grades
from app.record.models import Grade
from app.services import Services

BATCH_SIZE = 1000
# Excel reads a CSV file as UTF-8 only when it starts with this character.
BYTE_ORDER_MARK = "\ufeff"
COLUMN_NAMES = [
    "read_id",
    "symbol",
    "posted_at",
    "direction",
    "strength",
    "result",
    "move_pct",
    "price_at_read",
    "price_at_read_quoted_at",
    "price_at_24h",
    "price_at_24h_quoted_at",
    "split_ratio",
    "market_closed_at_read",
    "market_closed_at_24h",
    "is_repeat",
    "trigger_type",
    "headline",
]
# A spreadsheet may split cells at semicolons or tabs too, so a formula can start after either.
FORMULA_START_PATTERN = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])")


def stream_csv(services: Services, grade_filter: GradeFilter) -> Iterator[str]:
    """Yield the file in batches. No database connection is held while the client reads."""
    yield BYTE_ORDER_MARK + _format_rows([COLUMN_NAMES])
    cursor = None
    while True:
        with services.open_session() as session:
            grades = load_grades(session, grade_filter, cursor, BATCH_SIZE)
        if not grades:
            return
        yield _format_rows(_build_row(grade, read) for grade, read in grades)
        last_grade, _ = grades[-1]
        cursor = Cursor(last_grade.posted_at, last_grade.read_id)


def escape_formulas(text: str) -> str:
    """Insert the apostrophe that makes a spreadsheet show a would-be formula as text."""
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def _build_row(grade: Grade, read: Read) -> list[object]:
    return [
        read.id,
        read.market_id,
        read.posted_at,
        read.direction,
        read.strength,
        grade.result,
        f"{grade.move_pct:.6f}",
        read.price_at_read,
        read.price_quoted_at,
        grade.price_at_24h,
        grade.price_quoted_at,
        grade.split_ratio,
        read.was_market_closed,
        grade.was_market_closed_at_24h,
        read.is_repeat,
        read.trigger_type,
        escape_formulas(read.title),
    ]


def _format_rows(rows: Iterable[Sequence[object]]) -> str:
    buffer = StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()
