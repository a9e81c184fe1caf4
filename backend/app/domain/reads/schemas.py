from datetime import datetime
from typing import Literal
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.events.schemas import MarketEvent
from app.domain.market_state.weights import Lean
from app.domain.reads.models import ReadKind, TriggerType
from app.domain.reads.rules import ChaseStatus
from app.markets.types import AssetClass, Desk
from app.scoring.types import Direction


class LockedRead(ApiModel):
    """All that a free user gets of a strong read in its first hour."""

    is_locked: Literal[True] = True
    id: UUID
    symbol: str
    unlocks_at: datetime


class VisibleRead(ApiModel):
    is_locked: Literal[False] = False
    id: UUID
    symbol: str
    kind: ReadKind
    direction: Direction
    strength: int
    net_weight: int
    # The read rests on little news.
    is_thin: bool
    is_repeat: bool
    trigger_type: TriggerType
    headline_id: UUID
    event_id: UUID
    # The headline that titles the read was corrected or retracted afterwards.
    is_lead_withdrawn: bool
    title: str
    posted_at: datetime
    price_at_read: float | None
    target_move_pct: float
    # The next three are null without prices and once the read is 24 hours old.
    change_pct: float | None
    implied_move_used_pct: int | None
    chase_status: ChaseStatus | None
    superseded_at: datetime | None
    superseded_by_id: UUID | None


AnyRead = LockedRead | VisibleRead


class ReadReference(ApiModel):
    id: UUID
    kind: ReadKind
    direction: Direction
    posted_at: datetime


class MarketIdentity(ApiModel):
    symbol: str
    name: str
    asset_class: AssetClass
    desk: Desk
    is_paused: bool


class MarketRow(MarketIdentity):
    """A market's live summary as one plan may see it."""

    lean: Lean
    net_weight: int
    strength: int
    headline_count: int
    # The state rests on little news.
    is_thin: bool
    is_news_delayed: bool
    # The lean is quiet and no working source reaches the market, so it is not known to be quiet.
    is_news_unavailable: bool
    is_market_closed: bool
    opens_at: datetime | None
    resumes_at: datetime | None
    price: float | None
    price_precision: int
    price_quoted_at: datetime | None
    is_price_stale: bool
    # Both are null until the previous trading day and the current one have a price.
    previous_close: float | None
    day_change_pct: float | None
    # The event of the last 24 hours that best says what happened.
    lead_event: MarketEvent | None
    # The read that the next two are measured from; always one that the plan may see.
    since_read: ReadReference | None
    change_pct: float | None
    chase_status: ChaseStatus | None
