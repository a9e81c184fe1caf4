from enum import StrEnum

from app.core.schemas import ApiModel
from app.domain.events.schemas import MarketEvent
from app.domain.market_state.weights import Lean
from app.domain.reads.schemas import AnyRead, MarketRow, VisibleRead
from app.features.analysis.notes.schemas import DeskNote
from app.features.chart.schemas import PricedEvent
from app.features.weigh_in.schemas import ScaleBlock


class FrameName(StrEnum):
    FIFTEEN_MINUTES = "15m"
    ONE_HOUR = "1h"
    FOUR_HOURS = "4h"
    ONE_DAY = "1d"


class Frame(ApiModel):
    name: FrameName
    lean: Lean
    net_weight: int
    headline_count: int


class DriverShare(ApiModel):
    label: str
    # A fraction of the market's total weight, from 0 to 1.
    share: float
    # Rounded as on the scale.
    share_pct: int


class ConflictSide(ApiModel):
    share: float
    share_pct: int
    headline_count: int
    # Both heaviest first.
    drivers: list[DriverShare]
    headlines: list[ScaleBlock]


class Conflict(ApiModel):
    bull: ConflictSide
    bear: ConflictSide
    neutral_share: float
    neutral_pct: int


class LeadEventDetail(PricedEvent):
    # The share of the scale that the event's reports hold on its side; null if there is none.
    share_pct: int | None


class MarketDetail(ApiModel):
    market: MarketRow
    lead_event: LeadEventDetail | None
    # The major events of the last 24 hours except `lead_event`, newest first.
    other_major_events: list[MarketEvent]
    # The latest strong read, whatever its age.
    strong_read: AnyRead | None
    # While `strong_read` is locked, the latest one of the last 24 hours that the plan may see.
    earlier_strong_read: VisibleRead | None
    # The latest story reads of the last 24 hours, newest first.
    stories: list[VisibleRead]
    # One frame on the free plan, all four on Pro.
    frames: list[Frame]
    # Null on the free plan.
    conflict: Conflict | None
    note: DeskNote | None
