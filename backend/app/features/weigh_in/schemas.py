from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.market_state.schemas import SideShares
from app.domain.market_state.weights import Lean
from app.scoring.types import Direction


class ScaleBlock(ApiModel):
    headline_id: UUID
    title: str
    source: str
    source_count: int
    published_at: datetime
    direction: Direction
    driver_label: str
    weight: float
    # The block's fraction of the scale's height, from 0 to 1.
    weight_share: float
    # The share for display, rounded so that a group's blocks add up to the group.
    share_pct: int


class BlockPage(ApiModel):
    # Heaviest first.
    items: list[ScaleBlock]
    next_cursor: str | None


class ScaleGroup(ApiModel):
    """All headlines of one side and driver."""

    direction: Direction
    driver_label: str
    weight_share: float
    share_pct: int
    headline_count: int
    # The heaviest report of the group's heaviest event.
    lead_title: str
    last_published_at: datetime


class LeanBasis(ApiModel):
    """The headlines that the heavier side rests on most, and the state without them."""

    direction: Direction
    # Null when they are the reports of one event that has no driver.
    driver_label: str | None
    headline_count: int
    share_pct: int
    net_weight_without: int
    lean_without: Lean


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


class Scale(SideShares):
    symbol: str
    name: str
    lean: Lean
    net_weight: int
    strength: int
    total_weight: float
    headline_count: int
    is_thin: bool
    is_news_delayed: bool
    # The lean is quiet and no working source reaches the market, so it is not known to be quiet.
    is_news_unavailable: bool
    is_paused: bool
    resumes_at: datetime | None
    # The 500 heaviest, heaviest first and neutral ones included. `list_blocks` pages through all.
    blocks: list[ScaleBlock]
    # Heaviest first.
    groups: list[ScaleGroup]
    # Null while the market is quiet.
    basis: LeanBasis | None
    # Both are null while the market is quiet or paused.
    tipping_point: TippingPoint | None
    heaviest_expiry: HeaviestExpiry | None
