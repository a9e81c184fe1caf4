"""Says in one or two sentences why a market's net changed."""

from decimal import Decimal

from app.analysis.drivers import rank_drivers
from app.analysis.shifts.shift import ExplainedShift, Flow, Shift
from app.analysis.wording import (
    DIRECTION_WORDS,
    build_sentence,
    format_count,
    join_phrases,
    join_sentences,
)
from app.market_state.weights import Lean
from app.scoring.types import Direction

MAX_NAMED_DRIVER_COUNT = 2
# A second flow is mentioned when its effect is at least this fraction of the main flow's.
MIN_SECONDARY_EFFECT_RATIO = Decimal("0.25")


def describe_reason(shift: ExplainedShift) -> str:
    flow = shift.main_flow
    if shift.after.lean == Lean.QUIET and shift.before.lean != Lean.QUIET:
        return "No bullish or bearish headline is left in the 24-hour window."
    if flow is None:
        return build_sentence(f"older news dropping out {_describe_outcome(shift)}")
    if shift.net_change == 0:
        return _describe_steady_net(shift)
    subject = _describe_flow(flow)
    if not flow.is_arrival:
        subject += " dropped out of the 24-hour window, which"
    return join_sentences(
        build_sentence(f"{subject} {_describe_outcome(shift)}"),
        _describe_secondary_flow(shift, flow),
    )


def _describe_steady_net(shift: ExplainedShift) -> str:
    subject = join_phrases([_describe_flow(flow, has_topics=False) for flow in shift.arrivals])
    if len(shift.arrivals) == 1:
        subject = _describe_flow(shift.arrivals[0])
    return build_sentence(f"{subject} left the net unchanged")


def _describe_flow(flow: Flow, *, has_topics: bool = True) -> str:
    """Return a noun phrase such as "two bullish headlines on US inflation"."""
    noun = f"{DIRECTION_WORDS[flow.direction]} headline"
    if not flow.is_arrival:
        noun = f"older {noun}"
    if flow.headline_count == 1:
        phrase = f"{'a' if flow.is_arrival else 'an'} {noun}"
    else:
        phrase = format_count(flow.headline_count, noun)
    if not has_topics or flow.direction == Direction.NEUTRAL:
        return phrase

    drivers = rank_drivers(flow.parts)[:MAX_NAMED_DRIVER_COUNT]
    named_weight = sum(driver.weight for driver in drivers)
    topics = join_phrases([driver.label for driver in drivers])
    if drivers and named_weight == flow.weight:
        return f"{phrase} on {topics}"
    return f"{phrase}, mostly on {topics}," if 2 * named_weight > flow.weight else phrase


def _describe_outcome(shift: Shift) -> str:
    before, after = shift.before.lean, shift.after.lean
    if before == after == Lean.MIXED:
        side = "bullish" if shift.net_change > 0 else "bearish"
        return f"moved still-mixed news toward the {side} side"
    if before == after:
        is_outward = abs(shift.after.net_weight) > abs(shift.before.net_weight)
        return f"{'strengthened' if is_outward else 'weakened'} the {after} lean"
    if after == Lean.MIXED:
        return "left the news mixed"
    if before == Lean.QUIET:
        return f"gave a quiet market a {after} lean"
    return f"{'turned' if before == Lean.MIXED else 'flipped'} the lean {after}"


def _describe_secondary_flow(shift: ExplainedShift, main_flow: Flow) -> str | None:
    min_effect = shift.calculate_effect(main_flow) * MIN_SECONDARY_EFFECT_RATIO
    flows = [
        flow
        for flow in shift.flows
        if flow is not main_flow and abs(shift.calculate_effect(flow)) >= min_effect
    ]
    if not flows:
        return None
    flow = max(flows, key=lambda each: abs(shift.calculate_effect(each)))
    is_supporting = shift.calculate_effect(flow) > 0
    if flow.is_arrival:
        predicate = "added to the move" if is_supporting else "pulled the other way"
    elif is_supporting:
        predicate = "also dropped out" if not main_flow.is_arrival else "dropped out meanwhile"
    else:
        predicate = "dropped out, which limited the move"
    return build_sentence(f"{_describe_flow(flow, has_topics=flow.is_arrival)} {predicate}")
