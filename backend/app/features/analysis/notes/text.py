"""Composes a desk note. It takes no read as input, so no plan's note can reveal a locked one."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from functools import cached_property
from itertools import groupby

from app.domain.market_state.weights import Balance, Lean, calculate_balance, is_thin_news
from app.domain.market_state.window import WINDOW_DURATION, WeighedHeadline
from app.features.analysis.drivers import rank_causes
from app.features.analysis.price_moves import PriceMove, describe_price_move
from app.features.analysis.shifts.shift import Shift
from app.features.analysis.wording import (
    build_sentence,
    format_count,
    format_eastern_time,
    format_number,
    format_share,
    get_market_label,
    join_sentences,
)
from app.features.wording import DIRECTION_LABELS, format_signed
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause
from app.scoring.drivers import COMMENTARY_DRIVERS
from app.scoring.types import Direction

PARAGRAPH_SEPARATOR = "\n\n"
# A cause leads its side when it has at least this fraction of the side's weight.
MIN_LEADING_CAUSE_SHARE = 0.3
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
        return format_share(self.balance.calculate_share(_sum_weights(headlines)))


def compose_preview(facts: NoteFacts) -> str:
    """Return the note's first sentence: the free plan's excerpt, which gives no side's weight."""
    subject = f"News on {get_market_label(facts.shift.market_id)}"
    lean = facts.balance.lean
    if lean == Lean.QUIET:
        return f"{subject} is quiet: {_describe_quiet_window(len(facts.window))}."
    if lean == Lean.MIXED:
        return f"{subject} is mixed across {format_count(len(facts.window), 'headline')}."
    side = facts.list_side(LEAN_SIDES[lean][0])
    cause = _find_leading_cause(side)
    if len(facts.window) == 1:
        return f"{subject} leans {lean} on a single headline{f' about {cause}' if cause else ''}."
    if cause:
        return f"{subject} leans {lean}, led by {cause}."
    commentary = [headline for headline in side if headline.driver in COMMENTARY_DRIVERS]
    if 2 * _sum_weights(commentary) > _sum_weights(side):
        return f"{subject} leans {lean}, mostly on price and chart commentary."
    return f"{subject} leans {lean}."


def compose_body(facts: NoteFacts) -> str:
    paragraphs = [join_sentences(compose_preview(facts), _describe_turn(facts))]
    if facts.balance.lean != Lean.QUIET:
        paragraphs += [
            join_sentences(_describe_evidence(facts), _describe_thin_news(facts)),
            join_sentences(_describe_recent_hours(facts), _describe_next_expiry(facts)),
        ]
    return PARAGRAPH_SEPARATOR.join(paragraphs)


def _sum_weights(headlines: Sequence[WeighedHeadline]) -> Decimal:
    return calculate_balance(headlines).total_weight


def _describe_quiet_window(headline_count: int) -> str:
    if headline_count == 0:
        return "no headlines in the last 24 hours"
    if headline_count == 1:
        return "its one headline in 24 hours points neither way"
    return f"its {format_count(headline_count, 'headline')} in 24 hours point neither way"


def _find_leading_cause(side: list[WeighedHeadline]) -> str | None:
    cause = next(iter(rank_causes(side)), None)
    if cause and calculate_balance(side).calculate_share(cause.weight) >= MIN_LEADING_CAUSE_SHARE:
        return cause.label
    return None


def _describe_turn(facts: NoteFacts) -> str | None:
    turn = facts.turn
    if turn is None:
        return None
    if turn.turned_at == facts.time:
        return f"Until now it had been {turn.previous_lean}."
    time = format_eastern_time(turn.turned_at, facts.time)
    if turn.previous_lean == Lean.QUIET:
        return f"It has been {facts.balance.lean} since {time}, after a quiet spell."
    return f"It turned from {turn.previous_lean} to {facts.balance.lean} at {time}."


def _describe_thin_news(facts: NoteFacts) -> str | None:
    return "That is little news to go on." if is_thin_news(facts.balance.total_weight) else None


def _quote_headline(headline: WeighedHeadline) -> str:
    return f"“{headline.title}” ({headline.source})"


def _describe_evidence(facts: NoteFacts) -> str:
    lean = facts.balance.lean
    if len(facts.window) == 1:
        return f"The headline is {_quote_headline(facts.window[0])}."
    if lean == Lean.MIXED:
        return _describe_mixed_evidence(facts)
    side, opposition = (facts.list_side(direction) for direction in LEAN_SIDES[lean])
    lead = _quote_headline(side[0])
    lead_sentence = f"The {'heavier' if len(side) == 2 else 'heaviest'} is {lead}."
    if len(side) == len(facts.window):
        count = "Both" if len(side) == 2 else f"All {format_number(len(side))}"
        return f"{count} headlines are {lean}. {lead_sentence}"
    count = f"Of {format_count(len(facts.window), 'headline')}, {format_number(len(side))}"
    share = facts.format_share(side)
    if len(side) == 1:
        support = f"{count} is {lean} and carries {share} of the weight: {lead}."
    else:
        support = f"{count} are {lean} and carry {share} of the weight. {lead_sentence}"
    return f"{support} {_describe_opposition(facts, opposition, _find_leading_cause(side))}"


def _describe_opposition(
    facts: NoteFacts, opposition: list[WeighedHeadline], leading_cause: str | None
) -> str:
    if not opposition:
        return "The rest of the news is neutral."
    count = format_count(len(opposition), f"{DIRECTION_LABELS[opposition[0].direction]} headline")
    share = facts.format_share(opposition)
    cause = _find_leading_cause(opposition)
    if cause is None:
        return f"Against that, {count} {'holds' if len(opposition) == 1 else 'hold'} {share}."
    if cause == leading_cause:
        return f"The other side cites {cause} too: {count}, with {share}."
    link = " on" if len(opposition) == 1 else ", led by"
    return f"The pushback is {count}{link} {cause}, with {share}."


def _describe_mixed_evidence(facts: NoteFacts) -> str:
    sides = [side for each in (Direction.BULL, Direction.BEAR) if (side := facts.list_side(each))]
    sides.sort(key=_sum_weights, reverse=True)
    sentences = [
        f"The {DIRECTION_LABELS[side[0].direction]} side holds {facts.format_share(side)}"
        f"{' of the weight' if side is sides[0] else ''}, "
        f"{'all from' if len(side) == 1 else 'led by'} {_quote_headline(side[0])}."
        for side in sides
    ]
    return join_sentences(*sentences, "The rest is neutral." if len(sides) == 1 else None)


def _describe_recent_hours(facts: NoteFacts) -> str:
    shift, move = facts.shift, facts.price_move
    net = format_signed(shift.after.net_weight)
    if shift.net_change == 0:
        price_sentence = move and f"Since then {describe_price_move(move)}."
        return join_sentences(f"The net is {net}, as it was four hours ago.", price_sentence)
    verb = "rose" if shift.net_change > 0 else "fell"
    clause = f"the net {verb} from {format_signed(shift.before.net_weight)} to {net}"
    if move:
        are_both_notable = not (move.is_negligible or shift.is_slight)
        is_diverging = are_both_notable and move.move_pct * shift.net_change < 0
        clause += f"{', but' if is_diverging else ', and'} {describe_price_move(move)}"
    return build_sentence(f"over the last four hours {clause}")


def _describe_next_expiry(facts: NoteFacts) -> str | None:
    expiry = find_next_lean_change(facts.window)
    if expiry is None:
        return None
    changes_at, lean = expiry
    opening = "Without fresh headlines, the news"
    if pause := find_pause(get_catalog()[facts.shift.market_id].desk, changes_at):
        time = format_eastern_time(pause.starts_at, facts.time)
        return f"{opening} stays {facts.balance.lean} into the weekend pause at {time}."
    time = format_eastern_time(changes_at, facts.time)
    if lean == Lean.QUIET:
        return f"{opening} stays {facts.balance.lean} until {time}."
    return f"{opening} turns {lean} at {time} as older ones drop out."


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
