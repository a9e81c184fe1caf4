"""Reads recorded headlines, and the labelled pairs that refer to them by id."""

import csv
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cached_property
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel

from app.domain.events.profiles import Profile, build_profile
from app.domain.headlines.items import build_news_item
from app.scoring.scorer import score_headline
from app.scoring.types import MarketScore

DATA_DIRECTORY = Path(__file__).parent / "data"
# A labelled day starts at this time in UTC, when there is least news.
DAY_START = timedelta(hours=4)


class RecordedHeadline(BaseModel):
    id: str
    published_at: datetime
    source: str
    title: str

    @cached_property
    def stored_title(self) -> str:
        return build_news_item(self.title, self.source, "", self.published_at).title

    @cached_property
    def day(self) -> str:
        return (self.published_at - DAY_START).date().isoformat()

    @cached_property
    def scores(self) -> list[MarketScore]:
        return score_headline(self.stored_title)

    @cached_property
    def profile(self) -> Profile:
        return build_profile(self.stored_title, self.scores)


class LabelledPair(NamedTuple):
    first: RecordedHeadline
    second: RecordedHeadline
    is_same_event: bool


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_corpus(paths: Sequence[Path]) -> dict[str, RecordedHeadline]:
    """Return the first occurrence of each title by its id, oldest first."""
    rows = [RecordedHeadline.model_validate(row) for path in paths for row in read_rows(path)]
    corpus: dict[str, RecordedHeadline] = {}
    for headline in sorted(rows, key=lambda row: row.published_at):
        corpus.setdefault(headline.id, headline)
    return corpus


def read_sampled_pairs(corpus: dict[str, RecordedHeadline]) -> list[LabelledPair]:
    return [
        LabelledPair(corpus[row["first_id"]], corpus[row["second_id"]], row["is_same_event"] == "1")
        for row in read_rows(DATA_DIRECTORY / "test_pairs.csv")
    ]
