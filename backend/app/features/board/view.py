"""Builds a user's board from rows that all users of a plan share."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import Session, col

from app.domain.accounts.plans import Plan
from app.domain.accounts.sessions import Viewer
from app.domain.market_state.models import MarketState
from app.features.board.models import BoardEntry
from app.features.board.row_cache import load_rows
from app.features.board.rules import list_weigh_in_symbols
from app.features.board.schemas import ActiveBoardRow, Board, FrozenBoardRow
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause


class EntryRow(NamedTuple):
    market_id: str
    weigh_in_rank: int | None
    alerts_on: bool
    revision: UUID


_ENTRIES_QUERY = (
    select(
        col(BoardEntry.market_id),
        col(BoardEntry.weigh_in_rank),
        col(BoardEntry.alerts_on),
        col(MarketState.revision),
    )
    .join_from(BoardEntry, MarketState, col(MarketState.market_id) == BoardEntry.market_id)
    .where(col(BoardEntry.user_id) == bindparam("user_id"))
    .order_by(col(BoardEntry.position))
)


def build_board(session: Session, viewer: Viewer, now: datetime) -> Board:
    rows = session.connection().execute(_ENTRIES_QUERY, {"user_id": viewer.user_id})
    entries = list(map(EntryRow._make, rows.all()))
    limits = viewer.limits
    return Board(
        board_limit=limits.board_limit,
        weigh_in_limit=limits.weigh_in_limit,
        weigh_in_symbols=list_weigh_in_symbols(entries, limits),
        entries=[
            *_build_active_rows(session, entries[: limits.board_limit], viewer.plan, now),
            *(_build_frozen_row(entry, now) for entry in entries[limits.board_limit :]),
        ],
    )


def _build_active_rows(
    session: Session, entries: list[EntryRow], plan: Plan, now: datetime
) -> list[ActiveBoardRow]:
    rows = load_rows(session, {entry.market_id: entry.revision for entry in entries}, plan, now)
    return [
        rows[entry.market_id]
        if entry.alerts_on
        else rows[entry.market_id].model_copy(update={"alerts_on": False})
        for entry in entries
    ]


def _build_frozen_row(entry: EntryRow, now: datetime) -> FrozenBoardRow:
    market = get_catalog()[entry.market_id]
    return FrozenBoardRow(
        symbol=market.symbol,
        name=market.name,
        asset_class=market.asset_class,
        desk=market.desk,
        is_paused=find_pause(market.desk, now) is not None,
        alerts_on=entry.alerts_on,
    )
