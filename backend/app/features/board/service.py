"""Changes to a board. The app, the import and the bot all call these, and then commit."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from app.core.errors import ForbiddenError, NotFoundError
from app.domain.accounts.changes import add_board_event
from app.domain.accounts.service import load_user
from app.domain.accounts.sessions import Viewer
from app.features.board.models import BoardEntry
from app.features.board.rules import list_selected_symbols, list_weigh_in_symbols

_SYMBOLS_QUERY = (
    select(BoardEntry.market_id)
    .where(col(BoardEntry.user_id) == bindparam("user_id"))
    .order_by(col(BoardEntry.position))
)


def load_entries(session: Session, user_id: UUID) -> list[BoardEntry]:
    """Return all of the user's entries in position order, frozen ones included."""
    statement = (
        select(BoardEntry)
        .where(BoardEntry.user_id == user_id)
        .order_by(col(BoardEntry.position))
        .execution_options(populate_existing=True)
    )
    return list(session.exec(statement))


def list_active_symbols(session: Session, viewer: Viewer) -> list[str]:
    symbols = session.exec(_SYMBOLS_QUERY, params={"user_id": viewer.user_id}).all()
    return list(symbols[: viewer.limits.board_limit])


def pin_markets(
    session: Session, viewer: Viewer, symbols: Sequence[str], now: datetime
) -> list[str]:
    """Pin `symbols` in order until the board is full, and return those left unpinned.

    A new pin joins Weigh-In while the plan has room there.
    """
    entries = _lock_entries(session, viewer)
    pinned_symbols = {entry.market_id for entry in entries}
    new_symbols = [symbol for symbol in dict.fromkeys(symbols) if symbol not in pinned_symbols]
    free_slot_count = max(viewer.limits.board_limit - len(entries), 0)
    added_symbols = new_symbols[:free_slot_count]
    if not added_symbols:
        return new_symbols

    selected_symbols = list_selected_symbols(entries) or list_weigh_in_symbols(
        entries, viewer.limits
    )
    weigh_in_slot_count = max(viewer.limits.weigh_in_limit - len(selected_symbols), 0)
    new_entries = [
        BoardEntry(user_id=viewer.user_id, market_id=symbol, position=position, added_at=now)
        for position, symbol in enumerate(added_symbols, start=len(entries))
    ]
    _rank_selections(entries + new_entries, selected_symbols + added_symbols[:weigh_in_slot_count])
    session.add_all(new_entries)
    add_board_event(session, viewer.user_id)
    return new_symbols[free_slot_count:]


def pin_market(session: Session, viewer: Viewer, symbol: str, now: datetime) -> None:
    if pin_markets(session, viewer, [symbol], now):
        raise ForbiddenError(
            "board_limit_reached",
            f"The {viewer.plan} plan holds {viewer.limits.board_limit} markets.",
        )


def unpin_market(session: Session, viewer: Viewer, symbol: str) -> None:
    """Remove the entry, if there is one. Later entries move up, which unfreezes the next one."""
    position = 0
    for entry in _lock_entries(session, viewer):
        if entry.market_id == symbol:
            session.delete(entry)
        else:
            entry.position = position
            position += 1
    add_board_event(session, viewer.user_id)


def set_alerts(session: Session, viewer: Viewer, symbol: str, *, alerts_on: bool) -> None:
    _find_entry(_lock_entries(session, viewer), symbol).alerts_on = alerts_on
    add_board_event(session, viewer.user_id)


def select_weigh_in_markets(session: Session, viewer: Viewer, symbols: Sequence[str]) -> None:
    """Replace the active selections. Frozen selections stay, and return on upgrade."""
    selected_symbols = list(dict.fromkeys(symbols))
    if len(selected_symbols) > viewer.limits.weigh_in_limit:
        raise ForbiddenError(
            "weigh_in_limit_reached",
            f"The {viewer.plan} plan's Weigh-In limit is {viewer.limits.weigh_in_limit}.",
        )
    entries = _lock_entries(session, viewer)
    for symbol in selected_symbols:
        if _find_entry(entries, symbol).position >= viewer.limits.board_limit:
            raise ForbiddenError("market_frozen", f"{symbol} is beyond the plan's board limit.")
    replaced_symbols = {*list_weigh_in_symbols(entries, viewer.limits), *selected_symbols}
    frozen_symbols = [
        symbol for symbol in list_selected_symbols(entries) if symbol not in replaced_symbols
    ]
    _rank_selections(entries, selected_symbols + frozen_symbols)
    add_board_event(session, viewer.user_id)


def require_weigh_in_access(session: Session, viewer: Viewer, symbol: str) -> None:
    if symbol not in list_weigh_in_symbols(load_entries(session, viewer.user_id), viewer.limits):
        raise ForbiddenError(
            "weigh_in_not_selected", f"{symbol} is not among the user's Weigh-In markets."
        )


def _lock_entries(session: Session, viewer: Viewer) -> list[BoardEntry]:
    # The account's lock makes parallel changes see each other, so none can pass a limit.
    load_user(session, viewer.user_id, for_update=True)
    return load_entries(session, viewer.user_id)


def _find_entry(entries: list[BoardEntry], symbol: str) -> BoardEntry:
    for entry in entries:
        if entry.market_id == symbol:
            return entry
    raise NotFoundError("market_not_pinned", f"{symbol} is not on the user's board.")


def _rank_selections(entries: list[BoardEntry], selected_symbols: list[str]) -> None:
    ranks = {symbol: rank for rank, symbol in enumerate(selected_symbols)}
    for entry in entries:
        entry.weigh_in_rank = ranks.get(entry.market_id)
