"""Grades each strong read once, against its market's price 24 hours after posting."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlmodel import Session, col, select, tuple_

from app.domain.market_state.service import lock_states
from app.domain.prices.brackets import Bracket, choose_end_quote, is_poll_awaited, load_brackets
from app.domain.prices.gaps import load_split_check_starts
from app.domain.prices.models import StockSplit
from app.domain.prices.moves import calculate_move_pct, calculate_split_ratio, load_splits
from app.domain.prices.quotes import Quote
from app.domain.prices.splits import list_splits_between
from app.domain.prices.staleness import find_usable_quotes
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.pricing import build_posted_since_condition
from app.domain.reads.rules import READ_LIFETIME
from app.domain.record.models import Grade, PendingGrade
from app.domain.record.rules import PRICE_PATH_STEP, find_grade_result
from app.domain.record.totals import store_grades
from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.hours import find_session_start, is_market_open
from app.markets.types import Desk

BATCH_SIZE = 200
PRICE_PATH_STEP_COUNT = READ_LIFETIME // PRICE_PATH_STEP


def grade_in_batches(session: Session, desk: Desk, now: datetime) -> Iterator[int]:
    """Grade the desk's due reads, and yield each batch's grade count for the caller to commit."""
    last_read = None
    while True:
        # Excludes other graders, and `resume_grading` between a price lookup and its outcome.
        lock_states(session, list_desk_symbols(desk))
        reads = _list_due_reads(session, desk, now, last_read)
        yield _grade_reads(session, reads, now) if reads else 0
        if len(reads) < BATCH_SIZE:
            return
        last_read = reads[-1]


def resume_grading(session: Session, price_starts: Mapping[str, datetime]) -> None:
    """Retry the reads whose 24 hours reach a market's new prices. The caller holds its lock."""
    starts = {market_id: start - READ_LIFETIME for market_id, start in price_starts.items()}
    read_ids = select(Read.id).where(
        Read.kind == ReadKind.STRONG,
        col(Read.price_at_read).is_not(None),
        build_posted_since_condition(starts),
    )
    session.flush()
    session.connection().execute(
        update(PendingGrade)
        .where(col(PendingGrade.is_price_missing), col(PendingGrade.read_id).in_(read_ids))
        .values(is_price_missing=False)
    )


def _list_due_reads(
    session: Session, desk: Desk, now: datetime, last_read: Read | None
) -> Sequence[Read]:
    sort_key = (col(PendingGrade.posted_at), col(PendingGrade.read_id))
    query = (
        select(Read)
        .join(PendingGrade)
        .where(
            PendingGrade.desk == desk,
            PendingGrade.posted_at <= now - READ_LIFETIME,
            ~col(PendingGrade.is_price_missing),
        )
        .order_by(*sort_key)
        .limit(BATCH_SIZE)
        .execution_options(populate_existing=True)
    )
    if last_read:
        query = query.where(tuple_(*sort_key) > (last_read.posted_at, last_read.id))
    return session.exec(query).all()


def _grade_reads(session: Session, reads: Sequence[Read], now: datetime) -> int:
    marks = [(read.market_id, read.posted_at + READ_LIFETIME) for read in reads]
    brackets = load_brackets(session, marks)
    market_ids = {read.market_id for read in reads}
    # Loaded before the splits, because a check ends in the transaction that stores its split.
    split_check_starts = load_split_check_starts(session, market_ids)
    splits = load_splits(session, market_ids)
    grades = []
    unpriced_ids: list[UUID] = []
    for read, bracket in zip(reads, brackets, strict=True):
        quote = _find_final_quote(read, bracket, splits[read.market_id])
        if quote is None:
            unpriced_ids.append(read.id)
            continue
        is_split_awaited = split_check_starts.get(read.market_id, quote.quoted_at) < quote.quoted_at
        if not (is_split_awaited or is_poll_awaited(bracket, now)):
            grades.append(_build_grade(session, read, quote, splits[read.market_id], now))
    store_grades(session, grades)
    if unpriced_ids:
        is_unpriced = col(PendingGrade.read_id).in_(unpriced_ids)
        session.connection().execute(
            update(PendingGrade).where(is_unpriced).values(is_price_missing=True)
        )
    return len(grades)


def _find_final_quote(read: Read, bracket: Bracket, splits: list[StockSplit]) -> Quote | None:
    """Return None unless the read has both of its prices, and they can be compared."""
    quote = choose_end_quote(bracket)
    if quote is None or read.price_quoted_at is None or quote.quoted_at < read.price_quoted_at:
        return None
    spanned_splits = list_splits_between(splits, read.price_quoted_at, quote.quoted_at)
    if any(split.is_suspected for split in spanned_splits):
        return None
    # With sparse prices, one quote can be both the first after posting and the last by the mark.
    is_start_quote = quote.quoted_at == read.price_quoted_at
    is_open = is_market_open(get_catalog()[read.market_id], bracket.time)
    return None if is_start_quote and is_open and read.posted_at < quote.quoted_at else quote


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
        if quote and quote.quoted_at >= start_time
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
