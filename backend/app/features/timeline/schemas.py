from enum import StrEnum
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.reads.schemas import AnyRead, VisibleRead
from app.domain.record.rules import GradeResult
from app.features.analysis.schemas import EventDigest


class TimelineKind(StrEnum):
    STRONG = "strong"
    STORY = "story"
    SUPERSEDED = "superseded"


class TimelinePage(ApiModel):
    # The markets that the page covers, by their canonical symbols.
    symbols: list[str]
    items: list[AnyRead]
    # The result of each item that has been graded, by read id.
    results: dict[UUID, GradeResult]
    # The events of the visible items, and the page's major events, which may have no read.
    events: list[EventDigest]
    # A locked item posted this long before it unlocks.
    strong_read_delay_seconds: int
    next_cursor: str | None


class ReadDetail(VisibleRead):
    # Null until the read is graded.
    result: GradeResult | None
