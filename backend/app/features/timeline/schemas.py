from enum import StrEnum
from uuid import UUID

from app.core.schemas import ApiModel
from app.domain.reads.schemas import AnyRead
from app.domain.record.rules import GradeResult


class TimelineKind(StrEnum):
    STRONG = "strong"
    STORY = "story"
    SUPERSEDED = "superseded"


class TimelinePage(ApiModel):
    items: list[AnyRead]
    # The result of each item that has been graded, by read id.
    results: dict[UUID, GradeResult]
    next_cursor: str | None
