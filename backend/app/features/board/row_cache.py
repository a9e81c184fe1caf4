"""Shares active rows between all users of a plan.

An entry is reused only while its market's revision is unchanged, so it never hides a commit.
"""

from collections.abc import Mapping
from datetime import datetime
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session

from app.domain.accounts.plans import Plan
from app.domain.reads.snapshot import MarketSnapshot, load_snapshots
from app.domain.reads.visibility import present_market_row
from app.features.board.schemas import ActiveBoardRow
from app.features.board.sparklines import load_sparklines


class Version(NamedTuple):
    revision: UUID
    # The clock's second for a row, and its minute for a sparkline.
    time: datetime


class CachedRow(NamedTuple):
    version: Version
    row: ActiveBoardRow


class CachedSparkline(NamedTuple):
    version: Version
    prices: list[float]


_rows: dict[tuple[str, Plan], CachedRow] = {}
_sparklines: dict[str, CachedSparkline] = {}
# All rows expire on the same second; without the lock every waiting request would rebuild them.
_rebuild_lock = Lock()


def load_rows(
    session: Session, revisions: Mapping[str, UUID], plan: Plan, now: datetime
) -> dict[str, ActiveBoardRow]:
    """Return the row, with alerts on, of each market id in `revisions`."""
    second = now.replace(microsecond=0)
    rows = _find_current_rows(revisions, plan, second)
    if len(rows) == len(revisions):
        return rows
    with _rebuild_lock:
        rows |= _find_current_rows(revisions, plan, second)
        snapshots = load_snapshots(session, revisions.keys() - rows.keys(), now)
        _refresh_sparklines(session, snapshots, now)
        for market_id, snapshot in snapshots.items():
            rows[market_id] = ActiveBoardRow(
                **dict(present_market_row(snapshot, plan)),
                alerts_on=True,
                sparkline=_sparklines[market_id].prices,
            )
            version = Version(snapshot.state.revision, second)
            _rows[market_id, plan] = CachedRow(version, rows[market_id])
    return rows


def _find_current_rows(
    revisions: Mapping[str, UUID], plan: Plan, second: datetime
) -> dict[str, ActiveBoardRow]:
    return {
        market_id: cached.row
        for market_id, revision in revisions.items()
        if (cached := _rows.get((market_id, plan))) and cached.version == (revision, second)
    }


def _refresh_sparklines(
    session: Session, snapshots: Mapping[str, MarketSnapshot], now: datetime
) -> None:
    minute = now.replace(second=0, microsecond=0)
    versions = {
        market_id: Version(snapshot.state.revision, minute)
        for market_id, snapshot in snapshots.items()
    }
    outdated_market_ids = [
        market_id
        for market_id, version in versions.items()
        if market_id not in _sparklines or _sparklines[market_id].version != version
    ]
    if outdated_market_ids:
        for market_id, prices in load_sparklines(session, outdated_market_ids, now).items():
            _sparklines[market_id] = CachedSparkline(versions[market_id], prices)
