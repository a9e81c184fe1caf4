"""Gives an event's further reports less relevance."""

from collections.abc import Sequence
from decimal import ROUND_DOWN, Decimal

from app.domain.headlines.weight import calculate_weight

# An event's total weight on a market is at most this multiple of its heaviest report's.
MAX_WEIGHT_MULTIPLE = 2
# A report this much heavier than all earlier ones together keeps its relevance.
NEW_LEAD_MULTIPLE = Decimal("1.25")
RELEVANCE_STEP = Decimal("0.000001")


def diminish_relevance(
    strength: int,
    relevance: float,
    earlier_weights: Sequence[Decimal],
    replaced_weight: Decimal = Decimal(0),
) -> float:
    """Return a report's relevance, given the weights of its event's reports on the market.

    Equal reports get 1/2, 1/6, 1/12, ... of the first one's weight, which sums to 1. A
    correction may also take over `replaced_weight`, that of the report which it corrects.
    """
    weight, total_weight = calculate_weight(strength, relevance), sum(earlier_weights)
    if weight >= NEW_LEAD_MULTIPLE * total_weight or not strength:
        return relevance
    remaining_weight = max(MAX_WEIGHT_MULTIPLE * max(earlier_weights) - total_weight, Decimal(0))
    allowed_weight = min(weight, remaining_weight) / (len(earlier_weights) + 1)
    allowed_weight = max(allowed_weight, min(weight, replaced_weight))
    return float((allowed_weight / strength).quantize(RELEVANCE_STEP, ROUND_DOWN))
