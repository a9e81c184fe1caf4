"""Composes a desk note. It takes no read as input, so no plan's note can reveal a locked one."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from itertools import groupby

from app.analysis.drivers import rank_drivers
from app.analysis.price_moves import PriceMove, describe_price_move
from app.analysis.shifts.shift import Shift
from app.analysis.wording import (
    DIRECTION_WORDS,
    build_sentence,
    format_count,
    format_eastern_time,
    format_net,
    format_share,
    get_market_label,
    join_sentences,
)
from app.market_state.weights import Balance, Lean, calculate_balance, is_thin_news
from app.market_state.window import WINDOW_DURATION, WeighedHeadline
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause
from app.scoring.types import Direction

PARAGRAPH_SEPARATOR = "\n\n"
LEAN_SIDES = {
    Lean.BULLISH: (Direction.BULL, Direction.BEAR),
    Lean.BEARISH: (Direction.BEAR, Direction.BULL),
}


@dataclass(frozen=True)
class LeanTurn:
    turned_at: datetime
    previous_lean: Lean


@dataclass(frozen=True)
class NoteFacts:
    time: datetime
    # Heaviest first.
    window: list[WeighedHeadline]
    # Both cover the 4 hours up to `time`.
    shift: Shift
    price_move: PriceMove | None
    turn: LeanTurn | None

    @cached_property
    def balance(self) -> Balance:
        return calculate_balance(self.window)

    def list_side(self, direction: Direction) -> list[WeighedHeadline]:
        return [headline for headline in self.window if headline.direction == direction]

    def format_share(self, headlines: Sequence[WeighedHeadline]) -> str:
        return format_share(self.balance.calculate_share(calculate_balance(headlines).total_weight))


def compose_preview(facts: NoteFacts) -> str:
    """Return the note's first sentence, which is the free plan's excerpt."""
    label = get_market_label(facts.shift.market_id)
    lean = facts.balance.lean
    if lean == Lean.QUIET:
        return f"News on {label} is quiet: {_describe_quiet_window(len(facts.window))}."
    count = format_count(len(facts.window), "headline")
    if lean == Lean.MIXED:
        return f"News on {label} is mixed across {count}."
    side = facts.list_side(LEAN_SIDES[lean][0])
    driver = _find_leading_driver(side)
    if len(facts.window) == 1:
        topic = f" about {driver}" if driver else ""
        return f"News on {label} leans {lean} on a single headline{topic}."
    return f"News on {label} leans {lean} across {count}{f', led by {driver}' if driver else ''}."


def compose_body(facts: NoteFacts) -> str:
    paragraphs = [
        join_sentences(compose_preview(facts), _describe_turn(facts), _describe_thin_news(facts)),
        _describe_evidence(facts),
        join_sentences(_describe_recent_hours(facts), _describe_next_expiry(facts)),
    ]
    return PARAGRAPH_SEPARATOR.join(filter(None, paragraphs))


def _describe_quiet_window(headline_count: int) -> str:
    if headline_count == 0:
        return "no headlines in the last 24 hours"
    if headline_count == 1:
        return "its one headline in 24 hours points neither way"
    return f"its {format_count(headline_count, 'headline')} in 24 hours point neither way"


def _find_leading_driver(side: list[WeighedHeadline]) -> str | None:
    """Return the heaviest driver's label, unless headlines without a driver outweigh it."""
    drivers = rank_drivers(side)
    unnamed_weight = sum(headline.weight for headline in side if not headline.driver)
    return drivers[0].label if drivers and drivers[0].weight >= unnamed_weight else None


def _describe_turn(facts: NoteFacts) -> str | None:
    if facts.turn is None:
        return None
    time = format_eastern_time(facts.turn.turned_at, facts.time)
    return f"It was {facts.turn.previous_lean} until {time}."


def _describe_thin_news(facts: NoteFacts) -> str | None:
    if facts.balance.lean == Lean.QUIET or not is_thin_news(facts.balance.total_weight):
        return None
    return "That is little to go on, and one more headline could change it."


def _quote_headline(headline: WeighedHeadline) -> str:
    return f"“{headline.title}” ({headline.source})"


def _describe_evidence(facts: NoteFacts) -> str | None:
    lean = facts.balance.lean
    if lean == Lean.QUIET:
        return None
    if len(facts.window) == 1:
        return f"The headline is {_quote_headline(facts.window[0])}."
    if lean == Lean.MIXED:
        return _describe_mixed_evidence(facts)
    side, opposition = (facts.list_side(direction) for direction in LEAN_SIDES[lean])
    qualifier = "only" if len(side) == 1 else "heaviest"
    return join_sentences(
        f"The {qualifier} {lean} headline is {_quote_headline(side[0])}, "
        f"with {facts.format_share(side[:1])} of the weight.",
        _describe_opposition(facts, opposition, _find_leading_driver(side)),
    )


def _describe_opposition(
    facts: NoteFacts, opposition: list[WeighedHeadline], leading_driver: str | None
) -> str:
    if not opposition:
        return "Nothing points the other way."
    count = format_count(len(opposition), f"{DIRECTION_WORDS[opposition[0].direction]} headline")
    driver = _find_leading_driver(opposition)
    topic = ""
    if driver and len(opposition) == 1:
        topic = f", {'also ' if driver == leading_driver else ''}on {driver},"
    elif driver:
        topic = f", {'also ' if driver == leading_driver else ''}led by {driver},"
    verb = "holds" if len(opposition) == 1 else "hold"
    return f"Against that, {count}{topic} {verb} {facts.format_share(opposition)}."


def _describe_mixed_evidence(facts: NoteFacts) -> str:
    sides = [side for each in (Direction.BULL, Direction.BEAR) if (side := facts.list_side(each))]
    sides.sort(key=lambda side: calculate_balance(side).total_weight, reverse=True)
    sentences = [
        f"The {DIRECTION_WORDS[side[0].direction]} side holds {facts.format_share(side)}"
        f"{' of the weight' if side is sides[0] else ''}, "
        f"{'all from' if len(side) == 1 else 'led by'} {_quote_headline(side[0])}."
        for side in sides
    ]
    return join_sentences(*sentences, "The rest is neutral." if len(sides) == 1 else None)


def _describe_recent_hours(facts: NoteFacts) -> str | None:
    shift = facts.shift
    net = format_net(shift.after.net_weight)
    if shift.net_change:
        verb = "rose" if shift.net_change > 0 else "fell"
        clause = f"the net {verb} from {format_net(shift.before.net_weight)} to {net}"
    elif shift.after.lean == Lean.QUIET:
        return None
    else:
        clause = f"the net was unchanged at {net}"
    if move := facts.price_move:
        is_diverging = move.move_pct * shift.net_change < 0
        clause += f"{', while' if is_diverging else ', and'} {describe_price_move(move)}"
    return build_sentence(f"over the last four hours {clause}")


def _describe_next_expiry(facts: NoteFacts) -> str | None:
    expiry = find_next_lean_change(facts.window)
    if expiry is None:
        return None
    changes_at, lean = expiry
    verb = "goes" if lean == Lean.QUIET else "turns"
    if pause := find_pause(get_catalog()[facts.shift.market_id].desk, changes_at):
        time = format_eastern_time(pause.starts_at, facts.time)
        return f"Without fresh news, that lean holds until the weekend pause at {time}."
    time = format_eastern_time(changes_at, facts.time)
    return f"Without fresh news, the lean {verb} {lean} at {time}."


def find_next_lean_change(window: list[WeighedHeadline]) -> tuple[datetime, Lean] | None:
    """Return when expiry alone would first change the lean, and the lean that follows."""
    lean = calculate_balance(window).lean
    remaining = sorted(window, key=lambda headline: headline.published_at)
    for published_at, group in groupby(list(remaining), lambda headline: headline.published_at):
        del remaining[: len(list(group))]
        next_lean = calculate_balance(remaining).lean
        if next_lean != lean:
            return published_at + WINDOW_DURATION, next_lean
    return None
