"""Streams a desk's graded reads as CSV, which PostgreSQL formats."""

import asyncio
from codecs import BOM_UTF8
from collections.abc import AsyncIterator
from typing import Any, NamedTuple

from anyio import to_thread
from sqlalchemy import SQLColumnExpression, Text, case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col

from app.core.pagination import Cursor
from app.domain.reads.models import Read
from app.domain.record.graded_reads import GradeFilter, build_grade_query
from app.domain.record.models import Grade
from app.services.container import Services

BATCH_SIZE = 2000
# A spreadsheet may split cells at semicolons or tabs too, so a formula can start after either.
FORMULA_START_PATTERN = r'(^|[;\t\r\n])(?=[\s"]*[=+@\uff1d\uff0b\uff0d\uff20-])'

Column = SQLColumnExpression[Any]


def escape_formulas(column: Column) -> Column:
    """Insert the apostrophe that makes a spreadsheet show a would-be formula as text."""
    return func.regexp_replace(column, FORMULA_START_PATTERN, r"\1'", "g")


def _quote_text(column: Column) -> Column:
    """Quote the text where RFC 4180 requires it."""
    quoted_text = func.concat('"', func.replace(column, '"', '""'), '"')
    return case((column.regexp_match('[",\r\n]'), quoted_text), else_=column)


def _format_time(column: Column) -> Column:
    # The session's time zone is UTC, whose offset PostgreSQL writes as "+00".
    return cast(column, Text) + ":00"


def _format_enum(column: Column) -> Column:
    return func.lower(cast(column, Text).collate("C"))


def _format_flag(column: Column) -> Column:
    return case((column.is_(True), "True"), else_="False")


COLUMNS: dict[str, Column] = {
    "read_id": col(Read.id),
    "symbol": col(Read.market_id),
    "posted_at": _format_time(col(Read.posted_at)),
    "direction": _format_enum(col(Read.direction)),
    "strength": col(Read.strength),
    "result": _format_enum(col(Grade.result)),
    "move_pct": func.round(Grade.move_pct, 6),
    "price_at_read": col(Read.price_at_read),
    "price_at_read_quoted_at": _format_time(col(Read.price_quoted_at)),
    "price_at_24h": col(Grade.price_at_24h),
    "price_at_24h_quoted_at": _format_time(col(Grade.price_quoted_at)),
    "split_ratio": col(Grade.split_ratio),
    "market_closed_at_read": _format_flag(col(Read.was_market_closed)),
    "market_closed_at_24h": _format_flag(col(Grade.was_market_closed_at_24h)),
    "is_repeat": _format_flag(col(Read.is_repeat)),
    "trigger_type": _format_enum(col(Read.trigger_type)),
    "headline": _quote_text(escape_formulas(col(Read.title))),
}
# `format` writes a null as an empty field.
_RECORD = func.format(",".join(["%s"] * len(COLUMNS)) + "\n", *COLUMNS.values())


class Batch(NamedTuple):
    content: bytes
    # None after the last grade.
    next_cursor: Cursor | None


async def stream_csv(
    services: Services, grade_filter: GradeFilter, batch_lock: asyncio.Lock
) -> AsyncIterator[bytes]:
    """Yield the file in batches. No database connection is held while the client reads."""
    # Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
    yield BOM_UTF8 + ",".join(COLUMNS).encode() + b"\n"
    cursor = None
    while True:
        async with batch_lock:
            batch = await to_thread.run_sync(_load_batch, services, grade_filter, cursor)
        yield batch.content
        if batch.next_cursor is None:
            return
        cursor = batch.next_cursor


def _load_batch(services: Services, grade_filter: GradeFilter, cursor: Cursor | None) -> Batch:
    """Load the records as one value. With COPY, Python would hold the GIL for each of them."""
    columns = [_RECORD.label("record"), col(Grade.posted_at), col(Grade.read_id)]
    rows = build_grade_query(columns, grade_filter, cursor, BATCH_SIZE).subquery().c
    newest_first = (rows.posted_at.desc(), rows.read_id.desc())
    query = select(
        func.string_agg(rows.record, aggregate_order_by(literal(""), *newest_first)).label(
            "content"
        ),
        func.min(rows.posted_at).label("last_time"),
        func.array_agg(aggregate_order_by(rows.read_id, *newest_first))[BATCH_SIZE].label(
            "last_id"
        ),
    )
    with services.engine.begin() as connection:
        row = connection.execute(query).one()
    next_cursor = Cursor(row.last_time, row.last_id) if row.last_id else None
    return Batch((row.content or "").encode(), next_cursor)
