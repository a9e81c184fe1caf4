from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.events.models import EventKind
from app.scoring.types import Direction


class EventEffect(ApiModel):
    symbol: str
    direction: Direction
    weight: float
    driver: str | None


class EventSummary(ApiModel):
    """An event as every screen shows it. It holds nothing of a read, so no plan withholds it."""

    id: UUID
    kind: EventKind
    # The clearest report, which the Headline screen opens.
    headline_id: UUID
    title: str
    first_published_at: datetime
    is_major: bool
    is_withdrawn: bool
    report_count: int
    publishers: list[str]
    # Heaviest first.
    markets: list[EventEffect]


class MarketEvent(ApiModel):
    """An event as it bears on one market."""

    id: UUID
    headline_id: UUID
    title: str
    first_published_at: datetime
    is_major: bool
    report_count: int
    direction: Direction
    driver_label: str | None
