"""The commands of a linked chat. They call the API's own services, so its limits hold here."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from sqlmodel import Session

from app.delivery.bot import replies
from app.domain.accounts.sessions import Viewer
from app.domain.reads.snapshot import load_snapshots
from app.domain.reads.visibility import present_read
from app.features.board import service as board_service
from app.features.board.rules import list_weigh_in_symbols
from app.features.board.view import build_board
from app.features.weigh_in.scale import build_scale
from app.markets.catalog import CatalogMarket
from app.markets.resolver import resolve_symbol
from app.markets.search import search_markets

MAX_QUERY_LENGTH = 100
MAX_SUGGESTION_COUNT = 5


@dataclass(frozen=True)
class CommandContext:
    session: Session
    viewer: Viewer
    now: datetime


class UnresolvedMarketError(Exception):
    def __init__(self, reply: str) -> None:
        super().__init__(reply)
        self.reply = reply


def show_board(context: CommandContext, _query: str) -> str:
    board = build_board(context.session, context.viewer, context.now)
    return replies.format_board(board) if board.entries else replies.EMPTY_BOARD


def add_market(context: CommandContext, query: str) -> str:
    market = _resolve_market("add", query)
    if board_service.pin_markets(context.session, context.viewer, [market.symbol], context.now):
        entries = board_service.load_entries(context.session, context.viewer.user_id)
        return replies.format_board_full(context.viewer, len(entries))
    return f"{replies.format_market(market)} is on your board."


def remove_market(context: CommandContext, query: str) -> str:
    market = _resolve_market("remove", query)
    entries = board_service.load_entries(context.session, context.viewer.user_id)
    if all(entry.market_id != market.symbol for entry in entries):
        return f"{replies.format_market(market)} isn’t on your board."
    board_service.unpin_market(context.session, context.viewer, market.symbol)
    return f"Removed {replies.format_market(market)}."


def weigh_market(context: CommandContext, query: str) -> str:
    """Without `query`, weigh the first of the user's Weigh-In markets."""
    session, viewer, now = context.session, context.viewer, context.now
    entries = board_service.load_entries(session, viewer.user_id)
    symbols = list_weigh_in_symbols(entries, viewer.limits)
    if not symbols:
        return replies.EMPTY_BOARD
    market = _resolve_market("weigh", query or symbols[0])
    if market.symbol not in symbols:
        return replies.format_weigh_in_refusal(market, symbols)
    snapshot = load_snapshots(session, [market.symbol], now)[market.symbol]
    latest_read = next(iter(snapshot.strong_reads), None)
    strong_read = present_read(latest_read, snapshot, viewer.plan) if latest_read else None
    return replies.format_scale(build_scale(session, market, now), strong_read)


BOARD_COMMANDS: dict[str, Callable[[CommandContext, str], str]] = {
    "board": show_board,
    "add": add_market,
    "remove": remove_market,
    "weigh": weigh_market,
}


def run_board_command(context: CommandContext, name: str, query: str) -> str:
    try:
        return BOARD_COMMANDS[name](context, query[:MAX_QUERY_LENGTH])
    except UnresolvedMarketError as error:
        return error.reply


def _resolve_market(command_name: str, query: str) -> CatalogMarket:
    if not query:
        raise UnresolvedMarketError(replies.format_usage(command_name))
    if market := resolve_symbol(query):
        return market
    suggestions = search_markets(query)[:MAX_SUGGESTION_COUNT]
    raise UnresolvedMarketError(replies.format_unknown_market(query, suggestions))
