from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.calendar.models import Impact


class CalendarEvent(ApiModel):
    id: UUID
    # The clearest report, which the Headline screen opens.
    headline_id: UUID
    title: str


class CalendarItem(ApiModel):
    """A calendar entry as every screen shows it. It holds nothing of a read."""

    id: UUID
    scheduled_at: datetime
    currency: str | None
    # The source's title, such as "CPI y/y".
    title: str
    # A name that needs no currency beside it, such as "US inflation".
    label: str
    impact: Impact
    forecast: str | None
    previous: str | None
    actual: str | None
    # The requested markets that the entry touches.
    symbols: list[str]
    # What was reported, once it has happened.
    event: CalendarEvent | None
