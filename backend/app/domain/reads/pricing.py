"""Prices the reads that posted before their price was known."""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import Session, col, select

from app.domain.prices.brackets import find_start_quotes
from app.domain.reads.models import Read


def build_posted_since_condition(starts: Mapping[str, datetime]) -> ColumnElement[bool]:
    """Match the reads of each market id in `starts` that posted at or after its time."""
    return or_(
        *(
            and_(col(Read.market_id) == market_id, col(Read.posted_at) >= start)
            for market_id, start in starts.items()
        )
    )


def fill_missing_prices(session: Session, starts: Mapping[str, datetime]) -> None:
    """Price the reads since each market's start. The caller holds the markets' locks."""
    reads = session.exec(
        select(Read).where(col(Read.price_at_read).is_(None), build_posted_since_condition(starts))
    ).all()
    quotes = find_start_quotes(session, [(read.market_id, read.posted_at) for read in reads])
    for read, quote in zip(reads, quotes, strict=True):
        if quote:
            read.price_at_read, read.price_quoted_at = quote.price, quote.quoted_at
