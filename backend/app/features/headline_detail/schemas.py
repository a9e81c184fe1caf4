from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.scoring.types import Direction


class Phrase(ApiModel):
    text: str
    is_highlighted: bool


class MarketWeighing(ApiModel):
    symbol: str
    name: str
    direction: Direction
    strength: int
    relevance: float
    weight: float
    explanation: str
    # The whole title, split where the phrases that decided this score begin and end.
    phrases: list[Phrase]


class EventReport(ApiModel):
    headline_id: UUID
    title: str
    source: str
    published_at: datetime
    is_corrected: bool


class HeadlineDetail(ApiModel):
    id: UUID
    title: str
    source: str
    source_count: int
    url: str
    published_at: datetime
    corrected_by_id: UUID | None
    # The update in `corrected_by_id` puts no weight in the headline's place.
    is_withdrawn: bool
    # A notice has neither scores nor an event. An event's report can also lack scores.
    is_withdrawal_notice: bool
    # The requested market first, then the others, heaviest first.
    scores: list[MarketWeighing]
    # The headline's share of the first market's window; null when it is not in that window.
    weight_share: float | None
    # That share as the scale rounds it.
    share_pct: int | None
    is_major_event: bool
    # The event's other reports, oldest first, up to a limit.
    other_reports: list[EventReport]
    other_report_count: int
    # The publishers whose copies were merged into this headline.
    other_sources: list[str]
