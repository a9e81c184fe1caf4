from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.market_state.weights import Lean
from app.scoring.types import Direction


class ScaleBlock(ApiModel):
    headline_id: UUID
    title: str
    source: str
    source_count: int
    published_at: datetime
    direction: Direction
    weight: float
    # The block's fraction of the scale's height, from 0 to 1.
    weight_share: float


class TippingPoint(ApiModel):
    """The least new weight on one side that would change the lean."""

    direction: Direction
    weight: int
    resulting_lean: Lean


class HeaviestExpiry(ApiModel):
    """When the heaviest headline leaves the window, and the net then if no news arrives."""

    leaves_at: datetime
    resulting_net_weight: int
    resulting_lean: Lean


class Scale(ApiModel):
    symbol: str
    name: str
    lean: Lean
    net_weight: int
    strength: int
    total_weight: float
    is_thin: bool
    is_news_delayed: bool
    # The lean is quiet and no working source reaches the market, so it is not known to be quiet.
    is_news_unavailable: bool
    is_paused: bool
    resumes_at: datetime | None
    bull_share: float
    bear_share: float
    neutral_share: float
    # Heaviest first, neutral headlines included.
    blocks: list[ScaleBlock]
    # Both are null while the market is quiet or paused.
    tipping_point: TippingPoint | None
    heaviest_expiry: HeaviestExpiry | None
