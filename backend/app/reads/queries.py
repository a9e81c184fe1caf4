"""Read lookups that take one index probe per market."""

from collections.abc import Collection, Sequence
from datetime import datetime
from functools import cache

from sqlalchemy import bindparam, true
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.markets.models import Market
from app.reads.models import Read, ReadKind

NEWEST_FIRST = (col(Read.posted_at).desc(), col(Read.id).desc())


@cache
def _build_latest_reads_query(kind: ReadKind) -> SelectOfScalar[Read]:
    latest = (
        select(Read)
        .where(Read.market_id == Market.id, Read.kind == kind, col(Read.superseded_at).is_(None))
        .order_by(*NEWEST_FIRST)
        .limit(1)
        .lateral()
    )
    return (
        select(aliased(Read, latest))
        .select_from(Market)
        .join(latest, true())
        .where(col(Market.id).in_(bindparam("market_ids", expanding=True)))
    )


def load_latest_reads(
    session: Session, market_ids: Collection[str], kind: ReadKind
) -> dict[str, Read]:
    """Return each market's newest read of `kind` that is not superseded, whatever its age."""
    reads = session.exec(_build_latest_reads_query(kind), params={"market_ids": list(market_ids)})
    return {read.market_id: read for read in reads}


def load_strong_reads_since(
    session: Session, market_ids: Collection[str], start: datetime
) -> Sequence[Read]:
    return session.exec(
        select(Read)
        .where(
            col(Read.market_id).in_(market_ids),
            Read.kind == ReadKind.STRONG,
            Read.posted_at >= start,
        )
        .order_by(*NEWEST_FIRST)
    ).all()
