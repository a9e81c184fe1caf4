from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.market_state.weights import Lean
from app.domain.reads.models import TriggerType
from app.scoring.types import Direction


class HeadlineLink(ApiModel):
    headline_id: UUID
    title: str
    source: str
    published_at: datetime


# By headline id. None is never a key, but may be looked up.
HeadlineLinks = dict[UUID | None, HeadlineLink]


class MarketReaction(ApiModel):
    symbol: str
    direction: Direction
    # The price's move since the event's first report; null without usable prices.
    change_pct: float | None


class EventDigest(ApiModel):
    """An event on the reader's markets. It holds nothing of a read."""

    id: UUID
    # The clearest report, which the Headline screen opens.
    headline_id: UUID
    title: str
    first_published_at: datetime
    is_major: bool
    is_withdrawn: bool
    # It describes or forecasts the price, and names no cause.
    is_commentary: bool
    publishers: list[str]
    # Heaviest first.
    markets: list[MarketReaction]


class ShiftSummary(ApiModel):
    """What In Focus and a brief say of one market."""

    symbol: str
    name: str
    previous_lean: Lean
    lean: Lean
    previous_strength: int
    strength: int
    previous_net_weight: int
    net_weight: int
    net_change: int
    cause: TriggerType
    reason: str
    # The heaviest new headline behind the change; null after an expiry or a correction.
    lead_headline: HeadlineLink | None
