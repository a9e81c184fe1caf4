"""Streams a desk's graded reads as CSV, which PostgreSQL formats with COPY."""

import asyncio
import csv
from codecs import BOM_UTF8
from collections.abc import AsyncIterator
from datetime import datetime
from typing import Any
from uuid import UUID

from anyio import to_thread
from sqlalchemy import SQLColumnExpression, Text, case, cast, func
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
    "headline": escape_formulas(col(Read.title)),
}


async def stream_csv(
    services: Services, grade_filter: GradeFilter, batch_lock: asyncio.Lock
) -> AsyncIterator[bytes]:
    """Yield the file in batches. No database connection is held while the client reads."""
    # Excel reads a CSV file as UTF-8 only when it starts with a byte-order mark.
    yield BOM_UTF8 + ",".join(COLUMNS).encode() + b"\n"
    cursor = None
    while True:
        async with batch_lock:
            lines = await to_thread.run_sync(_copy_batch, services, grade_filter, cursor)
        yield b"".join(lines)
        if len(lines) < BATCH_SIZE:
            return
        cursor = _parse_cursor(lines[-1])


def _copy_batch(
    services: Services, grade_filter: GradeFilter, cursor: Cursor | None
) -> list[bytes]:
    """Return one CSV record for each of the batch's grades."""
    query = build_grade_query(list(COLUMNS.values()), grade_filter, cursor, BATCH_SIZE)
    with services.engine.connect() as connection:
        # COPY takes no parameters. The values are enums, times, ids and a symbol of the catalog.
        sql = query.compile(connection, compile_kwargs={"literal_binds": True})
        with connection.connection.cursor().copy(f"COPY ({sql}) TO STDOUT (FORMAT csv)") as copy:
            return [bytes(line) for line in copy]


def _parse_cursor(line: bytes) -> Cursor:
    [row] = csv.DictReader([line.decode()], fieldnames=list(COLUMNS))
    return Cursor(datetime.fromisoformat(row["posted_at"]), UUID(row["read_id"]))
