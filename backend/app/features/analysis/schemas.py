from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.market_state.weights import Lean


class HeadlineLink(ApiModel):
    headline_id: UUID
    title: str
    source: str
    published_at: datetime


# By headline id. None is never a key, but may be looked up.
HeadlineLinks = dict[UUID | None, HeadlineLink]


class ShiftSummary(ApiModel):
    """What In Focus and a brief say of one market."""

    symbol: str
    name: str
    lean: Lean
    previous_net_weight: int
    net_weight: int
    net_change: int
    reason: str
    # The heaviest new headline behind the change; null when older news leaving caused it.
    lead_headline: HeadlineLink | None
