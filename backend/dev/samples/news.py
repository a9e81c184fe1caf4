"""Invented headlines: a function of the date alone, so history and the live feeds agree."""

import tomllib
from datetime import UTC, date, datetime, time, timedelta
from functools import cache, lru_cache
from pathlib import Path
from random import Random

from pydantic import BaseModel

from app.domain.headlines.items import NewsItem
from app.markets.calendars import TRADING_WEEKDAYS
from app.markets.catalog import get_catalog, list_desk_symbols
from app.markets.types import Desk
from dev.samples.noise import calculate_noise
from dev.samples.publishing import fill_pattern, publish_reports
from dev.samples.releases import build_release_items
from dev.samples.stories import build_story_items

WEEKEND_VOLUME = 0.45
NEUTRAL_PROBABILITY = 0.1
COPY_PROBABILITY = 0.15
MAX_COPY_DELAY = timedelta(minutes=25)
# A topic's mood drifts over this period, and tilts its news by at most MOOD_BIAS either way.
MOOD_PERIOD = timedelta(hours=20)
MOOD_BIAS = 0.55
HOUR_SPREAD = 5.5


class Frames(BaseModel):
    """Sentence patterns around {subject} and {event}. Each [a|b] is a random choice."""

    bullish: list[str]
    bearish: list[str]
    neutral: list[str]


class Topic(BaseModel):
    subject: str
    style: str
    daily_count: float
    # The UTC hour around which the topic's news clusters.
    peak_hour: float = 14
    bullish: list[str]
    bearish: list[str]
    # A stock's symbol, which takes it out of the generic company topic.
    symbol: str | None = None


class Templates(BaseModel):
    # By style; "<style>_weekend" applies on Saturday and Sunday, and without it there is no news.
    frames: dict[str, Frames]
    topics: list[Topic]
    any_company: Topic


@cache
def _load_templates() -> Templates:
    text = (Path(__file__).parent / "news.toml").read_text(encoding="utf-8")
    templates = Templates.model_validate(tomllib.loads(text))
    featured_symbols = {topic.symbol for topic in templates.topics}
    templates.topics += [
        templates.any_company.model_copy(update={"subject": get_catalog()[symbol].name})
        for symbol in list_desk_symbols(Desk.STOCKS)
        if symbol not in featured_symbols
    ]
    return templates


def list_sample_items(start: datetime, end: datetime) -> list[NewsItem]:
    """Return the items published in (start, end], oldest first."""
    # A day's reports can fall on the next day, and its previews on the one before.
    first_day = start.astimezone(UTC).date() - timedelta(days=1)
    day_count = (end.astimezone(UTC).date() - first_day).days + 2
    items = (
        item
        for offset in range(day_count)
        for item in _build_day(first_day + timedelta(days=offset))
        if start < item.published_at <= end
    )
    return sorted(items, key=lambda item: item.published_at)


@lru_cache(maxsize=32)
def _build_day(day: date) -> list[NewsItem]:
    stories = build_story_items(day) if day.weekday() in TRADING_WEEKDAYS else []
    return [*build_release_items(day), *stories, *_build_routine_items(day)]


def _build_routine_items(day: date) -> list[NewsItem]:
    """Return the day's price recaps, officials' remarks and company news."""
    templates = _load_templates()
    is_weekend = day.weekday() not in TRADING_WEEKDAYS
    midnight = datetime.combine(day, time.min, UTC)
    items = []
    for topic in templates.topics:
        frames = templates.frames.get(f"{topic.style}_weekend" if is_weekend else topic.style)
        if frames is None:
            continue
        random = Random(f"{topic.subject}:{day}")
        mean_count = topic.daily_count * (WEEKEND_VOLUME if is_weekend else 1)
        # Drawn without replacement, so that one event is not reported twice in a day.
        bullish_events = random.sample(topic.bullish, len(topic.bullish))
        bearish_events = random.sample(topic.bearish, len(topic.bearish))
        for _ in range(int(mean_count * random.uniform(0.8, 1.2) + random.random())):
            hour = random.gauss(topic.peak_hour, HOUR_SPREAD) % 24
            published_at = midnight + timedelta(seconds=int(hour * 3600))
            is_bullish = random.random() < _calculate_bullish_probability(topic, published_at)
            events = bullish_events if is_bullish else bearish_events
            if not events or random.random() < NEUTRAL_PROBABILITY:
                pattern = random.choice(frames.neutral)
            else:
                frame = random.choice(frames.bullish if is_bullish else frames.bearish)
                pattern = frame.replace("{event}", events.pop())
            title = fill_pattern(pattern, random, subject=topic.subject)
            copy_count = 2 if random.random() < COPY_PROBABILITY else 1
            items += publish_reports([title] * copy_count, published_at, MAX_COPY_DELAY, random)
    return items


def _calculate_bullish_probability(topic: Topic, published_at: datetime) -> float:
    position = published_at.timestamp() / MOOD_PERIOD.total_seconds()
    return 0.5 + MOOD_BIAS * calculate_noise(f"mood:{topic.subject}", position)
