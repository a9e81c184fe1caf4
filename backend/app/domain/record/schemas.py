from datetime import date, datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.market_state.schemas import SideShares
from app.domain.reads.models import TriggerType
from app.domain.record.periods import Period
from app.domain.record.rules import GradeResult, Verdict
from app.markets.schemas import MarketSummary
from app.markets.types import Desk
from app.scoring.types import Direction


class ResultCounts(ApiModel):
    hit_count: int
    miss_count: int
    flat_count: int


class RateInterval(ApiModel):
    low: float
    high: float


class RecordStats(ResultCounts):
    """Rates are fractions from 0 to 1, and null without a hit or a miss."""

    hit_rate: float | None
    # The 95% Wilson score interval of `hit_rate`.
    interval: RateInterval | None
    # The hit rate of the same reads, had every one been bullish.
    always_bullish_rate: float | None
    # The mean 24-hour move in the read's direction, flats included.
    average_move_pct: float | None
    verdict: Verdict


class ChartBucket(ResultCounts):
    """The reads posted from `first_day` to `last_day`, New York time."""

    first_day: date
    last_day: date


class DeskSummary(RecordStats):
    desk: Desk
    period: Period
    market_count: int
    pending_count: int
    # The number of hits and misses below which the verdict is `too_few`.
    min_judged_count: int
    # Oldest first, without gaps.
    chart: list[ChartBucket]


class RecordOverview(ApiModel):
    desks: list[DeskSummary]


class MarketStats(RecordStats):
    symbol: str
    name: str


class StrengthStats(RecordStats):
    min_strength: int
    max_strength: int


class RecordBreakdown(ApiModel):
    # The markets with a graded read, most reads first.
    by_market: list[MarketStats]
    by_strength: list[StrengthStats]
    bullish: RecordStats
    bearish: RecordStats
    # Closed means at posting, at 24 hours, or at both.
    market_open: RecordStats
    market_closed: RecordStats
    first_reads: RecordStats
    repeats: RecordStats


class GradedRead(ApiModel):
    id: UUID
    symbol: str
    direction: Direction
    strength: int
    posted_at: datetime
    # In the price's own sign, adjusted for splits.
    move_pct: float
    result: GradeResult
    is_repeat: bool
    was_market_closed: bool


class DeskRecord(DeskSummary):
    # Null on every page but the first.
    breakdown: RecordBreakdown | None
    items: list[GradedRead]
    next_cursor: str | None


class EvidencePrice(ApiModel):
    # The time that was priced, and the time of the quote that priced it.
    time: datetime
    quoted_at: datetime
    price: float
    was_market_closed: bool


class PathPoint(ApiModel):
    time: datetime
    # Adjusted for splits since posting; null during a price outage.
    price: float | None
    is_market_closed: bool


class EvidenceHeadline(ApiModel):
    id: UUID
    title: str
    source: str
    url: str
    published_at: datetime
    direction: Direction
    weight: float
    weight_share: float
    share_pct: int


class GradeEvidence(SideShares):
    id: UUID
    direction: Direction
    strength: int
    move_pct: float
    result: GradeResult
    is_repeat: bool
    market: MarketSummary
    title: str
    trigger_type: TriggerType
    # The headline that titles the read was corrected or retracted afterwards.
    is_lead_withdrawn: bool
    net_weight: int
    is_thin: bool
    target_move_pct: float
    # A move of this size or less, either way, is flat.
    flat_move_pct: float
    start: EvidencePrice
    end: EvidencePrice
    split_ratio: float
    price_path: list[PathPoint]
    graded_at: datetime
    headline_count: int
    # The heaviest headlines of the window at posting, heaviest first.
    headlines: list[EvidenceHeadline]
