"""Invented unscheduled events, each reported by several publishers in their own words."""

import tomllib
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from pathlib import Path
from random import Random

from pydantic import BaseModel, TypeAdapter

from app.domain.headlines.items import NewsItem
from dev.samples.publishing import publish_reports

# A pair's turn comes every this many days, and its two stories alternate.
BREAKING_PERIOD_DAYS = 3
ORDINARY_PERIOD_DAYS = 2
MAX_BREAKING_GAP = timedelta(minutes=4)
MAX_ORDINARY_GAP = timedelta(minutes=70)


class StoryPair(BaseModel):
    is_breaking: bool = False
    utc_hour: int
    stories: tuple[list[str], list[str]]


@cache
def _load_pairs() -> list[StoryPair]:
    text = (Path(__file__).parent / "stories.toml").read_text(encoding="utf-8")
    return TypeAdapter(list[StoryPair]).validate_python(tomllib.loads(text)["pairs"])


def build_story_items(day: date) -> list[NewsItem]:
    random = Random(f"stories:{day}")
    items = []
    for index, pair in enumerate(_load_pairs()):
        period = BREAKING_PERIOD_DAYS if pair.is_breaking else ORDINARY_PERIOD_DAYS
        turn, remainder = divmod(day.toordinal() + index, period)
        if remainder == 0:
            first_time = datetime.combine(day, time(pair.utc_hour, random.randrange(60)), UTC)
            max_gap = MAX_BREAKING_GAP if pair.is_breaking else MAX_ORDINARY_GAP
            items += publish_reports(pair.stories[turn % 2], first_time, max_gap, random)
    return items
