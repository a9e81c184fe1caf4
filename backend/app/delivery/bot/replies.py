"""The bot's replies, in Telegram's HTML. Text from outside this module is escaped."""

from collections.abc import Sequence
from html import escape

from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.domain.accounts.sessions import Viewer
from app.domain.market_state.weights import Lean
from app.domain.reads.schemas import AnyRead, LockedRead
from app.features.board.schemas import ActiveBoardRow, Board, FrozenBoardRow
from app.features.weigh_in.schemas import Scale
from app.features.wording import (
    CHASE_LABELS,
    DIRECTION_LABELS,
    format_signed,
    format_weekday_time,
    shorten_headline,
)
from app.markets.catalog import CatalogMarket
from app.scoring.types import Direction

MAX_BLOCKS_PER_SIDE = 3
MAX_QUOTED_LENGTH = 40

COMMAND_DESCRIPTIONS = {
    "board": "Your markets and how the news leans",
    "add": "Pin a market, such as /add gold",
    "remove": "Remove a market, such as /remove gold",
    "weigh": "The headlines on a market’s scale",
    "stop": "Stop alerts in this chat",
    "start": "Link this chat, or resume alerts",
}
LEAN_LABELS = {
    Lean.BULLISH: "▲ Bullish",
    Lean.BEARISH: "▼ Bearish",
    Lean.MIXED: "◆ Mixed",
    Lean.QUIET: "– Quiet",
}

DISCLAIMER = "<i>Information only, not trading advice.</i>"
HELP = "\n".join(f"/{name} – {description}" for name, description in COMMAND_DESCRIPTIONS.items())
LINKED = (
    "This chat is linked to your Heft account. Strong reads on your markets will arrive here."
    f"\n\n{HELP}\n\n{DISCLAIMER}"
)
NOT_LINKED = (
    "This chat isn’t linked to a Heft account. In the Heft app, open Settings and choose "
    "Connect the bot, or sign in with Telegram and then send /start."
)
INVALID_CODE = "That link has expired or was already used. Get a new one in the app’s Settings."
STOPPED = "Alerts are off in this chat. Send /start to turn them back on."
EMPTY_BOARD = "Your board is empty. Pin your first market with /add gold."
UNKNOWN_COMMAND = f"Here is what I can do:\n\n{HELP}"


def format_market(market: CatalogMarket | Scale) -> str:
    return f"<b>{escape(market.symbol)}</b> ({escape(market.name)})"


def format_usage(command_name: str) -> str:
    return f"Name a market, such as /{command_name} gold or /{command_name} EURUSD."


def format_unknown_market(query: str, suggestions: Sequence[CatalogMarket]) -> str:
    quoted_query = f"“{escape(query[:MAX_QUOTED_LENGTH])}”"
    if not suggestions:
        return f"{quoted_query}: Not covered yet."
    return "\n".join([f"No exact match for {quoted_query}. Try:", *map(format_market, suggestions)])


def format_board_full(viewer: Viewer, entry_count: int) -> str:
    removal_count = entry_count - viewer.limits.board_limit + 1
    removals = f"{removal_count} markets" if removal_count > 1 else "a market"
    text = (
        f"Your board is full: your plan holds {viewer.limits.board_limit} markets. "
        f"Remove {removals} with /remove"
    )
    if viewer.plan == Plan.PRO:
        return f"{text}."
    return f"{text}, or upgrade to Pro in the app for {PLAN_LIMITS[Plan.PRO].board_limit}."


def format_weigh_in_refusal(market: CatalogMarket, weigh_in_symbols: Sequence[str]) -> str:
    return (
        f"{format_market(market)} isn’t in your Weigh-In. "
        f"You can weigh {escape(', '.join(weigh_in_symbols))}. Change that in the app."
    )


def format_board(board: Board) -> str:
    heading = f"<b>Your board</b> {len(board.entries)}/{board.board_limit}"
    return "\n".join([heading, "", *map(_format_row, board.entries), "", DISCLAIMER])


def format_scale(scale: Scale, strong_read: AnyRead | None) -> str:
    summary = [_format_lean(scale), f"net {format_signed(scale.net_weight)}"]
    if scale.is_thin:
        summary.append("rests on little news")
    if scale.is_news_delayed:
        summary.append("news delayed")
    if scale.resumes_at:
        summary.append(f"paused until {format_weekday_time(scale.resumes_at)}")
    lines = [format_market(scale), " · ".join(summary)]
    if strong_read:
        lines.append(_format_strong_read(strong_read))
    if not scale.blocks and not scale.is_news_unavailable:
        lines.append("No headlines in the last 24 hours.")
    lines += _format_side(scale, Direction.BULL, scale.bull_pct)
    lines += _format_side(scale, Direction.BEAR, scale.bear_pct)
    return "\n".join([*lines, "", DISCLAIMER])


def _format_lean(market: ActiveBoardRow | Scale) -> str:
    return "No news source" if market.is_news_unavailable else LEAN_LABELS[market.lean]


def _format_row(row: ActiveBoardRow | FrozenBoardRow) -> str:
    symbol = f"<b>{escape(row.symbol)}</b>"
    if isinstance(row, FrozenBoardRow):
        return f"{symbol} Frozen"
    lean = _format_lean(row)
    facts = [lean if row.lean == Lean.QUIET else f"{lean} {row.strength}"]
    if row.change_pct is not None:
        facts.append(f"{format_signed(row.change_pct, 2)}% since read")
    if row.chase_status:
        facts.append(CHASE_LABELS[row.chase_status])
    if row.is_paused:
        facts.append("Paused")
    elif row.is_market_closed:
        facts.append("Market closed")
    if row.is_news_delayed:
        facts.append("News delayed")
    return f"{symbol} {' · '.join(facts)}"


def _format_strong_read(read: AnyRead) -> str:
    if isinstance(read, LockedRead):
        return f"A strong read unlocks at {format_weekday_time(read.unlocks_at)}."
    facts = [
        f"Strong {DIRECTION_LABELS[read.direction]} read at {format_weekday_time(read.posted_at)}",
        f"strength {read.strength}",
    ]
    if read.chase_status:
        facts.append(CHASE_LABELS[read.chase_status])
    return " · ".join(facts)


def _format_side(scale: Scale, direction: Direction, share_pct: int) -> list[str]:
    blocks = [block for block in scale.blocks if block.direction == direction]
    if not blocks:
        return []
    lines = ["", f"<b>{DIRECTION_LABELS[direction].capitalize()} {share_pct}%</b>"]
    lines += (
        f"{block.share_pct}% {escape(shorten_headline(block.title))}"
        for block in blocks[:MAX_BLOCKS_PER_SIDE]
    )
    headline_count = sum(
        group.headline_count for group in scale.groups if group.direction == direction
    )
    if headline_count > MAX_BLOCKS_PER_SIDE:
        lines.append(f"and {headline_count - MAX_BLOCKS_PER_SIDE} more")
    return lines
