"""Reads the model-written stories. Their events need not have happened.

Each file has the columns story, event, minute and title. A title without an event stands alone.
"""

from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from itertools import groupby
from typing import NamedTuple

from dev.grouping.corpus import DATA_DIRECTORY, RecordedHeadline, read_rows

STORY_START = datetime(2000, 1, 1, tzinfo=UTC)


class Story(NamedTuple):
    # Oldest first.
    headlines: list[RecordedHeadline]
    # By headline id.
    events: dict[str, str]

    def get_probability(self, first: RecordedHeadline, second: RecordedHeadline) -> float:
        return self.events[first.id] == self.events[second.id] != ""


def read_stories() -> Iterator[Story]:
    for path in sorted((DATA_DIRECTORY / "stories").glob("*.csv")):
        for _, story_rows in groupby(read_rows(path), key=lambda row: row["story"]):
            rows = {str(index): row for index, row in enumerate(story_rows)}
            headlines = [
                RecordedHeadline(
                    id=row_id,
                    published_at=STORY_START + timedelta(minutes=int(row["minute"])),
                    source=row_id,
                    title=row["title"],
                )
                for row_id, row in rows.items()
            ]
            yield Story(headlines, {row_id: row["event"] for row_id, row in rows.items()})
