"""Read lookups that take one index probe per market."""

from collections.abc import Collection, Sequence
from datetime import datetime

from sqlalchemy import any_, bindparam
from sqlalchemy.orm import joinedload
from sqlmodel import Session, col, select

from app.domain.reads.models import Read, ReadKind
from app.markets.models import Market

NEWEST_FIRST = (col(Read.posted_at).desc(), col(Read.id).desc())
WITH_HEADLINE = joinedload(Read.headline, innerjoin=True)  # type: ignore[arg-type]

_LATEST_ID_QUERY = (
    select(Read.id)
    .where(
        Read.market_id == Market.id,
        col(Read.kind) == bindparam("kind"),
        col(Read.superseded_at).is_(None),
    )
    .order_by(*NEWEST_FIRST)
    .limit(1)
    .correlate(Market)
)
# No ORM alias: threads that first use a shared alias at once leave it broken in the query cache.
_LATEST_READS_QUERY = select(Read).where(
    col(Read.id).in_(
        select(_LATEST_ID_QUERY.scalar_subquery()).where(
            col(Market.id) == any_(bindparam("market_ids"))
        )
    )
)
_STRONG_READS_QUERY = (
    select(Read)
    .where(
        col(Read.market_id) == any_(bindparam("market_ids")),
        Read.kind == ReadKind.STRONG,
        col(Read.posted_at) >= bindparam("start"),
    )
    .order_by(*NEWEST_FIRST)
)


def load_latest_reads(
    session: Session, market_ids: Collection[str], kind: ReadKind
) -> dict[str, Read]:
    """Return each market's newest read of `kind` that is not superseded, whatever its age."""
    if not market_ids:
        return {}
    reads = session.exec(_LATEST_READS_QUERY, params={"market_ids": list(market_ids), "kind": kind})
    return {read.market_id: read for read in reads}


def load_strong_reads_since(
    session: Session, market_ids: Collection[str], start: datetime
) -> Sequence[Read]:
    parameters = {"market_ids": list(market_ids), "start": start}
    return session.exec(_STRONG_READS_QUERY, params=parameters).all()
