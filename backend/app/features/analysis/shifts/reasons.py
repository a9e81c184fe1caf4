"""Says in up to three sentences why a market's net or strength changed."""

from decimal import Decimal

from app.domain.market_state.weights import Lean
from app.domain.reads.models import TriggerType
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
    """A correction is always mentioned, whatever its effect."""
    corrections = shift.list_flows(TriggerType.CORRECTION)
    if shift.after.lean == Lean.QUIET and shift.before.lean != Lean.QUIET:
        return join_sentences(
            *(build_sentence(_describe_departure(flow)) for flow in corrections),
            "No bullish or bearish headline is left in the 24-hour window.",
        )
    return join_sentences(
        _describe_main_flow(shift),
        _describe_secondary_flow(shift),
        *(
            build_sentence(_describe_departure(flow))
            for flow in corrections
            if flow is not shift.main_flow
        ),
    )


def _describe_main_flow(shift: ExplainedShift) -> str:
    flow = shift.main_flow
    arrivals = shift.list_flows(TriggerType.HEADLINE)
    if flow is None:
        subject = "older news dropping out"
    elif shift.is_slight and len(arrivals) > 1:
        subject = join_phrases([_count_headlines(arrival) for arrival in arrivals])
    elif flow.is_arrival:
        subject = _describe_arrival(flow)
    else:
        subject = f"{_describe_departure(flow)}, which"
    return build_sentence(f"{subject} {_describe_outcome(shift)}")


def _count_headlines(flow: Flow) -> str:
    is_expiry = flow.cause == TriggerType.EXPIRY
    noun = f"{'older ' if is_expiry else ''}{DIRECTION_LABELS[flow.direction]} headline"
    if len(flow.changes) == 1:
        return f"{'an' if is_expiry else 'a'} {noun}"
    return format_count(len(flow.changes), noun)


def _describe_departure(flow: Flow) -> str:
    """Return a clause such as "a bullish headline was corrected or withdrawn"."""
    if flow.cause == TriggerType.EXPIRY:
        return f"{_count_headlines(flow)} left the 24-hour window"
    verb = "was" if len(flow.changes) == 1 else "were"
    return f"{_count_headlines(flow)} {verb} corrected or withdrawn"


def _describe_arrival(flow: Flow) -> str:
    """Return a noun phrase such as "two bullish headlines on US inflation"."""
    phrase = _count_headlines(flow)
    if flow.direction == Direction.NEUTRAL:
        return phrase

    drivers = rank_causes(flow.changes)[:MAX_NAMED_DRIVER_COUNT]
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
    if shift.is_net_steady:
        verb = "raised" if shift.after.strength > shift.before.strength else "cut"
        return f"{verb} the strength from {shift.before.strength} to {shift.after.strength}"
    if before == after == Lean.MIXED:
        return f"{'lifted' if shift.net_change > 0 else 'lowered'} the net without forming a lean"
    if before == after:
        is_outward = abs(shift.after.net_weight) > abs(shift.before.net_weight)
        if is_outward and shift.after.strength < shift.before.strength:
            return f"left the news more {after}, on less weight"
        if not is_outward and shift.after.strength > shift.before.strength:
            return f"left the news less {after}, on more weight"
        return f"{'strengthened' if is_outward else 'weakened'} the {after} lean"
    if after == Lean.MIXED:
        return "left the news mixed" if before == Lean.QUIET else f"ended the {before} lean"
    if before == Lean.QUIET:
        return f"gave a quiet market a {after} lean"
    return f"{'turned' if before == Lean.MIXED else 'flipped'} the lean {after}"


def _describe_secondary_flow(shift: ExplainedShift) -> str | None:
    """Mention the other new headlines that mattered most, or older ones that helped the move."""
    main_flow = shift.main_flow
    if main_flow is None or shift.is_slight:
        return None
    min_effect = shift.calculate_effect(main_flow) * MIN_SECONDARY_EFFECT_RATIO
    flows = [
        flow
        for flow in shift.flows
        if flow is not main_flow
        and flow.cause != TriggerType.CORRECTION
        and abs(effect := shift.calculate_effect(flow)) >= min_effect
        and (flow.is_arrival or (main_flow.cause != TriggerType.EXPIRY and effect > 0))
    ]
    if not flows:
        return None
    flow = max(flows, key=lambda candidate: abs(shift.calculate_effect(candidate)))
    if not flow.is_arrival:
        return build_sentence(f"{_describe_departure(flow)}, adding to the move")
    predicate = "added to the move" if shift.calculate_effect(flow) > 0 else "pulled the other way"
    return build_sentence(f"{_describe_arrival(flow)} {predicate}")
