"""Writes a desk's graded reads as CSV."""

import csv
import re
from collections.abc import Iterable, Iterator
from io import StringIO
from typing import Any

from sqlalchemy import SQLColumnExpression, func
from sqlmodel import col

from app.core.pagination import Cursor
from app.domain.reads.models import Read
from app.domain.record.graded_reads import GradeFilter, load_grade_rows
from app.domain.record.models import Grade
from app.services.container import Services

BATCH_SIZE = 1000
# Excel reads a CSV file as UTF-8 only when it starts with this character.
BYTE_ORDER_MARK = "\ufeff"
COLUMNS: dict[str, SQLColumnExpression[Any]] = {
    "read_id": col(Read.id),
    "symbol": col(Read.market_id),
    "posted_at": col(Read.posted_at),
    "direction": col(Read.direction),
    "strength": col(Read.strength),
    "result": col(Grade.result),
    "move_pct": func.round(Grade.move_pct, 6),
    "price_at_read": col(Read.price_at_read),
    "price_at_read_quoted_at": col(Read.price_quoted_at),
    "price_at_24h": col(Grade.price_at_24h),
    "price_at_24h_quoted_at": col(Grade.price_quoted_at),
    "split_ratio": col(Grade.split_ratio),
    "market_closed_at_read": col(Read.was_market_closed),
    "market_closed_at_24h": col(Grade.was_market_closed_at_24h),
    "is_repeat": col(Read.is_repeat),
    "trigger_type": col(Read.trigger_type),
    "headline": col(Read.title),
}
# A spreadsheet may split cells at semicolons or tabs too, so a formula can start after either.
FORMULA_START_PATTERN = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])")


def stream_csv(services: Services, grade_filter: GradeFilter) -> Iterator[str]:
    """Yield the file in batches. No database connection is held while the client reads."""
    yield BYTE_ORDER_MARK + _format_rows([COLUMNS.keys()])
    columns: list[SQLColumnExpression[Any]] = [
        column.label(name) for name, column in COLUMNS.items()
    ]
    cursor = None
    while True:
        with services.open_session() as session:
            rows = load_grade_rows(session, columns, grade_filter, cursor, BATCH_SIZE)
        if not rows:
            return
        yield _format_rows(
            {**row, "headline": escape_formulas(row["headline"])}.values() for row in rows
        )
        cursor = Cursor(rows[-1]["posted_at"], rows[-1]["read_id"])


def escape_formulas(text: str) -> str:
    """Insert the apostrophe that makes a spreadsheet show a would-be formula as text."""
    return FORMULA_START_PATTERN.sub(r"\1'", text)


def _format_rows(rows: Iterable[Iterable[object]]) -> str:
    buffer = StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()
