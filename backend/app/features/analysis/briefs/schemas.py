from datetime import datetime
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.calendar.schemas import CalendarItem
from app.domain.reads.schemas import VisibleRead
from app.domain.record.rules import GradeResult
from app.features.analysis.schemas import EventDigest, ShiftSummary


class BriefHeading(ApiModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    title: str
    summary: str


class BriefMover(ApiModel):
    symbol: str
    net_change: int


class BriefListItem(BriefHeading):
    # The event that titles the brief.
    lead_event: EventDigest | None
    # The reader's largest shifts.
    movers: list[BriefMover]


class BriefPage(ApiModel):
    # Newest first.
    items: list[BriefListItem]
    next_cursor: str | None
    next_brief_at: datetime


class ReadOutcome(ApiModel):
    """A strong read whose 24-hour mark fell in the period."""

    read: VisibleRead
    # Both are null while the grade is pending.
    result: GradeResult | None
    move_pct: float | None


class BriefDetail(BriefHeading):
    # On the reader's markets, most prominent first. Price moves end with the period.
    events: list[EventDigest]
    # The high-impact releases between this brief and the next.
    releases: list[CalendarItem]
    # The reader's markets, largest shift first, then those without a change.
    sections: list[ShiftSummary]
    unchanged_symbols: list[str]
    # Both on the reader's markets, newest first.
    posted_reads: list[VisibleRead]
    matured_reads: list[ReadOutcome]
    # The largest shifts on markets that the reader has not pinned.
    other_sections: list[ShiftSummary]
