"""The sentences of a brief."""

from collections import Counter
from collections.abc import Sequence

from app.domain.market_state.weights import Lean
from app.domain.reads.models import TriggerType
from app.domain.record.rules import GradeResult
from app.features.analysis.briefs.periods import Period
from app.features.analysis.schemas import EventDigest
from app.features.analysis.shifts.shift import ExplainedShift, Shift
from app.features.analysis.wording import (
    MIN_REPORTED_MOVE_PCT,
    build_sentence,
    format_count,
    format_eastern_time,
    format_number,
    get_market_label,
    join_phrases,
)
from app.markets.pause import find_pause
from app.markets.types import Desk

MAX_REACTION_COUNT = 2
RESULT_NOUNS: dict[GradeResult | None, tuple[str, str]] = {
    GradeResult.HIT: ("hit", "hits"),
    GradeResult.MISS: ("miss", "misses"),
    GradeResult.FLAT: ("flat", "flat"),
    None: ("not yet graded", "not yet graded"),
}


def compose_section_title(shift: ExplainedShift) -> str:
    is_corrected = shift.cause == TriggerType.CORRECTION
    return f"{_describe_change(shift)}{' after a correction' if is_corrected else ''}"


def _describe_change(shift: Shift) -> str:
    subject = f"News on {get_market_label(shift.market_id)}"
    before, after = shift.before.lean, shift.after.lean
    if after == Lean.QUIET:
        return f"{subject} {'stays' if before == after else 'goes'} quiet"
    if before != after:
        is_reversal = {before, after} == {Lean.BULLISH, Lean.BEARISH}
        return f"{subject} {'flips' if is_reversal else 'turns'} {after}"
    if shift.is_slight:
        return f"{subject} stays {after}"
    if shift.is_net_steady:
        has_gained = shift.after.strength > shift.before.strength
        return f"{subject} stays {after} {'and gains' if has_gained else 'but loses'} strength"
    if after == Lean.MIXED:
        return f"{subject} {'improves' if shift.net_change > 0 else 'weakens'} but stays mixed"
    is_outward = abs(shift.after.net_weight) > abs(shift.before.net_weight)
    return f"{subject} leans {'more' if is_outward else 'less'} {after}"


def describe_reaction(event: EventDigest) -> str | None:
    """Return "Gold rose 0.42% and EUR/USD fell 0.20% after the news.", for up to two markets."""
    clauses = [
        f"{get_market_label(market.symbol)} {_describe_move(market.change_pct)}"
        for market in event.markets
        if market.change_pct is not None
    ][:MAX_REACTION_COUNT]
    return build_sentence(f"{join_phrases(clauses)} after the news") if clauses else None


def _describe_move(change_pct: float) -> str:
    if abs(change_pct) < MIN_REPORTED_MOVE_PCT:
        return "barely moved"
    return f"{'rose' if change_pct > 0 else 'fell'} {abs(change_pct):.2f}%"


def describe_coverage(changed_count: int, market_count: int) -> str:
    if market_count == 0:
        return "Pin markets to your Board and each brief will lead with them."
    if changed_count == 0:
        return "No new headlines were weighed and no lean changed."
    if market_count == 1:
        return "The news changed on your one market."
    total = format_number(market_count)
    if changed_count < market_count:
        return f"The news changed on {format_number(changed_count)} of your {total} markets."
    return f"The news changed on {'both' if market_count == 2 else f'all {total}'} of your markets."


def describe_reads(read_count: int) -> str:
    return build_sentence(f"{format_count(read_count, 'strong read')} posted")


def describe_grades(results: Sequence[GradeResult | None]) -> str | None:
    """`results` has one entry per read that reached 24 hours; None stands for a pending grade."""
    if not results:
        return None
    if len(results) == 1:
        (result,) = results
        outcome = f"was graded {'flat' if result == GradeResult.FLAT else f'a {result}'}"
        return f"One earlier read {outcome if result else 'is waiting for its grade'}."
    counts = Counter(results)
    outcomes = [
        format_count(counts[result], *nouns)
        for result, nouns in RESULT_NOUNS.items()
        if counts[result]
    ]
    subject = format_count(len(results), "earlier read")
    return build_sentence(f"{subject} reached 24 hours: {join_phrases(outcomes)}")


def describe_pause(period: Period) -> str | None:
    opening_pause = find_pause(Desk.MACRO, period.starts_at)
    closing_pause = find_pause(Desk.MACRO, period.ends_at)
    if opening_pause and closing_pause:
        return "The macro desk was paused for the weekend."
    if closing_pause:
        time = format_eastern_time(closing_pause.starts_at, period.ends_at)
        return f"The macro desk paused for the weekend at {time}."
    if opening_pause:
        time = format_eastern_time(opening_pause.ends_at, period.ends_at)
        return f"The macro desk resumed at {time}."
    return None
