from datetime import datetime

from app.core.schemas import ApiModel


class DeskNote(ApiModel):
    # The time that the note describes: now, or the start of the desk's pause.
    posted_at: datetime
    # On the free plan, only the first paragraph.
    paragraphs: list[str]
    is_excerpt: bool
