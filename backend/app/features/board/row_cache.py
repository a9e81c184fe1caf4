"""Shares active rows between all users of a plan.

An entry is reused only while its market's revision is unchanged, so it never hides a commit.
"""

from collections.abc import Mapping
from dataclasses import replace
from datetime import datetime, timedelta
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session

from app.domain.accounts.plans import Plan
from app.domain.reads.snapshot import MarketSnapshot, load_snapshots
from app.domain.reads.visibility import present_market_row
from app.features.board.schemas import ActiveBoardRow
from app.features.board.sparklines import load_sparklines

# The most that a row trails a change without a revision, such as a feed that stalls.
MAX_ROW_AGE = timedelta(seconds=5)


class Version(NamedTuple):
    revision: UUID
    minute: datetime


class CachedRow(NamedTuple):
    revision: UUID
    valid_from: datetime
    valid_until: datetime
    row: ActiveBoardRow


class CachedSparkline(NamedTuple):
    version: Version
    prices: list[float]


_rows: dict[tuple[str, Plan], CachedRow] = {}
_sparklines: dict[str, CachedSparkline] = {}
# Without the lock, every request that finds a row expired would rebuild it.
_rebuild_lock = Lock()


def load_rows(
    session: Session, revisions: Mapping[str, UUID], plan: Plan, now: datetime
) -> dict[str, ActiveBoardRow]:
    """Return the row, with alerts on, of each market id in `revisions`."""
    rows = _find_current_rows(revisions, plan, now)
    if len(rows) == len(revisions):
        return rows
    with _rebuild_lock:
        rows |= _find_current_rows(revisions, plan, now)
        snapshots = load_snapshots(session, revisions.keys() - rows.keys(), now)
        _refresh_sparklines(session, snapshots, now)
        for market_id, snapshot in snapshots.items():
            cached = _rows[market_id, plan] = _build_cached_row(snapshot, plan)
            rows[market_id] = cached.row
    return rows


def _find_current_rows(
    revisions: Mapping[str, UUID], plan: Plan, now: datetime
) -> dict[str, ActiveBoardRow]:
    return {
        market_id: cached.row
        for market_id, revision in revisions.items()
        if (cached := _rows.get((market_id, plan)))
        and cached.revision == revision
        and cached.valid_from <= now < cached.valid_until
    }


def _build_cached_row(snapshot: MarketSnapshot, plan: Plan) -> CachedRow:
    """A row that time alone is about to change, as at an unlock, lasts only the clock's second."""
    row = present_market_row(snapshot, plan)
    later_snapshot = replace(
        snapshot, now=snapshot.now + MAX_ROW_AGE, read_cutoff=snapshot.read_cutoff + MAX_ROW_AGE
    )
    is_stable = present_market_row(later_snapshot, plan) == row
    second = snapshot.now.replace(microsecond=0)
    sparkline = _sparklines[row.symbol].prices
    return CachedRow(
        revision=snapshot.state.revision,
        valid_from=second,
        valid_until=second + (MAX_ROW_AGE if is_stable else timedelta(seconds=1)),
        row=ActiveBoardRow(**dict(row), alerts_on=True, sparkline=sparkline),
    )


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
