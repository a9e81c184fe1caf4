"""Grades each strong read once, against its market's price 24 hours after posting."""

from collections.abc import Sequence
from datetime import UTC, datetime

from sqlmodel import Session, col, select, tuple_

from app.domain.prices.models import StockSplit
from app.domain.prices.moves import calculate_move_pct, calculate_split_ratio, load_splits
from app.domain.prices.opening import is_previous_close
from app.domain.prices.quotes import Quote, find_quotes_at, load_latest_quotes
from app.domain.prices.staleness import find_usable_quotes, is_quote_final, is_quote_usable
from app.domain.reads.models import Read
from app.domain.reads.rules import READ_LIFETIME
from app.domain.record.models import Grade, PendingGrade
from app.domain.record.rules import PRICE_PATH_STEP, find_grade_result
from app.domain.record.totals import store_grades
from app.markets.catalog import get_catalog
from app.markets.hours import find_session_start
from app.markets.types import Desk

BATCH_SIZE = 200
PRICE_PATH_STEP_COUNT = READ_LIFETIME // PRICE_PATH_STEP


def grade_due_reads(session: Session, desk: Desk, now: datetime) -> int:
    """Grade the desk's due reads that have both prices, commit, and return how many."""
    graded_count = 0
    last_read = None
    while reads := _lock_due_reads(session, desk, now, last_read):
        grades = _build_grades(session, reads, now)
        store_grades(session, grades)
        session.commit()
        graded_count += len(grades)
        last_read = reads[-1]
    session.commit()
    return graded_count


def _lock_due_reads(
    session: Session, desk: Desk, now: datetime, last_read: Read | None
) -> Sequence[Read]:
    """Return the batch after `last_read`. A concurrent grader waits, then skips graded rows."""
    sort_key = (col(PendingGrade.posted_at), col(PendingGrade.read_id))
    query = (
        select(Read)
        .join(PendingGrade)
        .where(
            PendingGrade.desk == desk,
            PendingGrade.posted_at <= now - READ_LIFETIME,
            col(Read.price_at_read).is_not(None),
        )
        .order_by(*sort_key)
        .limit(BATCH_SIZE)
        .with_for_update(of=PendingGrade)
    )
    if last_read:
        query = query.where(tuple_(*sort_key) > (last_read.posted_at, last_read.id))
    return session.exec(query).all()


def _build_grades(session: Session, reads: Sequence[Read], now: datetime) -> list[Grade]:
    marks = [(read.market_id, read.posted_at + READ_LIFETIME) for read in reads]
    quotes = find_quotes_at(session, marks)
    market_ids = {read.market_id for read in reads}
    splits = load_splits(session, market_ids)
    newest_quotes = load_latest_quotes(session, market_ids, datetime.max.replace(tzinfo=UTC))
    return [
        _build_grade(session, read, quote, splits[read.market_id], now)
        for read, (_, mark), quote in zip(reads, marks, quotes, strict=True)
        if quote
        and (is_quote_usable(quote, mark) or is_previous_close(session, quote, mark))
        and is_quote_final(quote, newest_quotes[read.market_id], mark, now)
    ]


def _build_grade(
    session: Session, read: Read, final_quote: Quote, splits: list[StockSplit], now: datetime
) -> Grade:
    start_price, start_time = read.price_at_read, read.price_quoted_at
    assert start_price is not None
    assert start_time is not None
    split_ratio = calculate_split_ratio(splits, start_time, final_quote.quoted_at)
    move_pct = calculate_move_pct(start_price, final_quote.price, split_ratio)

    inner_times = [
        read.posted_at + step * PRICE_PATH_STEP for step in range(1, PRICE_PATH_STEP_COUNT)
    ]
    inner_quotes = find_usable_quotes(session, [(read.market_id, time) for time in inner_times])
    later_prices = [
        float(quote.price * calculate_split_ratio(splits, start_time, quote.quoted_at))
        if quote
        else None
        for quote in [*inner_quotes, final_quote]
    ]
    session_start = find_session_start(
        get_catalog()[read.market_id], read.posted_at + READ_LIFETIME
    )
    return Grade(
        read_id=read.id,
        desk=read.desk,
        market_id=read.market_id,
        posted_at=read.posted_at,
        price_at_24h=final_quote.price,
        price_quoted_at=final_quote.quoted_at,
        split_ratio=split_ratio,
        move_pct=move_pct,
        result=find_grade_result(read.direction, move_pct),
        was_market_closed_at_24h=session_start is None or final_quote.quoted_at < session_start,
        price_path=[float(start_price), *later_prices],
        graded_at=now,
    )
