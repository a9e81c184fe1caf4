"""Says in one or two sentences why a market's net changed."""

from decimal import Decimal

from app.domain.market_state.weights import Lean
from app.features.analysis.drivers import rank_causes
from app.features.analysis.shifts.shift import ExplainedShift, Flow, Shift
from app.features.analysis.wording import (
    build_sentence,
    format_count,
    join_phrases,
    join_sentences,
)
from app.features.wording import DIRECTION_LABELS
from app.scoring.types import Direction

MAX_NAMED_DRIVER_COUNT = 2
MIN_NAMED_WEIGHT_RATIO = Decimal("0.25")
# A second flow is mentioned when its effect is at least this fraction of the main flow's.
MIN_SECONDARY_EFFECT_RATIO = Decimal("0.33")


def describe_reason(shift: ExplainedShift) -> str:
    if shift.after.lean == Lean.QUIET and shift.before.lean != Lean.QUIET:
        return "No bullish or bearish headline is left in the 24-hour window."
    flow = shift.main_flow
    outcome = _describe_outcome(shift)
    if flow is None:
        return build_sentence(f"older news dropping out {outcome}")
    if shift.is_slight and len(shift.arrivals) > 1:
        subject = join_phrases([_count_headlines(arrival) for arrival in shift.arrivals])
        return build_sentence(f"{subject} {outcome}")
    subject = _describe_flow(flow)
    if not flow.is_arrival:
        subject += " left the 24-hour window, which"
    return join_sentences(
        build_sentence(f"{subject} {outcome}"),
        None if shift.is_slight else _describe_secondary_flow(shift, flow),
    )


def _count_headlines(flow: Flow) -> str:
    noun = f"{'' if flow.is_arrival else 'older '}{DIRECTION_LABELS[flow.direction]} headline"
    if flow.headline_count == 1:
        return f"{'a' if flow.is_arrival else 'an'} {noun}"
    return format_count(flow.headline_count, noun)


def _describe_flow(flow: Flow) -> str:
    """Return a noun phrase such as "two bullish headlines on US inflation"."""
    phrase = _count_headlines(flow)
    if not flow.is_arrival or flow.direction == Direction.NEUTRAL:
        return phrase

    drivers = rank_causes(flow.parts)[:MAX_NAMED_DRIVER_COUNT]
    # A label such as "dividends and buybacks" does not read well in a list.
    if any(" and " in driver.label for driver in drivers):
        drivers = drivers[:1]
    named_weight = sum(driver.weight for driver in drivers)
    topics = join_phrases([driver.label for driver in drivers])
    if named_weight <= flow.weight * MIN_NAMED_WEIGHT_RATIO:
        return phrase
    if named_weight == flow.weight:
        return f"{phrase} on {topics}"
    return f"{phrase}, {'mostly' if 2 * named_weight > flow.weight else 'partly'} on {topics},"


def _describe_outcome(shift: Shift) -> str:
    before, after = shift.before.lean, shift.after.lean
    if shift.is_slight:
        return "barely moved the net" if shift.net_change else "left the net unchanged"
    if before == after == Lean.MIXED:
        return f"{'lifted' if shift.net_change > 0 else 'lowered'} the net without forming a lean"
    if before == after:
        is_outward = abs(shift.after.net_weight) > abs(shift.before.net_weight)
        return f"{'strengthened' if is_outward else 'weakened'} the {after} lean"
    if after == Lean.MIXED:
        return "left the news mixed" if before == Lean.QUIET else f"ended the {before} lean"
    if before == Lean.QUIET:
        return f"gave a quiet market a {after} lean"
    return f"{'turned' if before == Lean.MIXED else 'flipped'} the lean {after}"


def _describe_secondary_flow(shift: ExplainedShift, main_flow: Flow) -> str | None:
    """Mention the other new headlines that mattered most, or older ones that helped the move."""
    min_effect = shift.calculate_effect(main_flow) * MIN_SECONDARY_EFFECT_RATIO
    flows = [
        flow
        for flow in shift.flows
        if flow is not main_flow
        and abs(effect := shift.calculate_effect(flow)) >= min_effect
        and (flow.is_arrival or (main_flow.is_arrival and effect > 0))
    ]
    if not flows:
        return None
    flow = max(flows, key=lambda each: abs(shift.calculate_effect(each)))
    if not flow.is_arrival:
        predicate = "left the 24-hour window, adding to the move"
    else:
        is_supporting = shift.calculate_effect(flow) > 0
        predicate = "added to the move" if is_supporting else "pulled the other way"
    return build_sentence(f"{_describe_flow(flow)} {predicate}")
