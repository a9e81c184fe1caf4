"""A headline's weight on a market."""

from decimal import Decimal
from functools import lru_cache


# Covers every pair of a whole strength and a relevance with two decimals.
@lru_cache(maxsize=101 * 101)
def calculate_weight(strength: int, relevance: float) -> Decimal:
    return strength * Decimal(str(relevance))
