"""The invented calendar, and the reports of its releases: a function of the date alone."""

import tomllib
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from functools import cache
from pathlib import Path
from random import Random

from pydantic import BaseModel

from app.domain.calendar.listings import Listing
from app.domain.calendar.models import Impact
from app.domain.headlines.items import NewsItem
from dev.samples.publishing import fill_pattern, publish_reports

CYCLE_DAY_COUNT = 14
# A Monday, and day 0 of the cycle.
CYCLE_START = date(2027, 1, 11)
REPORT_COUNTS = {Impact.HIGH: 6, Impact.MEDIUM: 2, Impact.LOW: 1}
PREVIEW_LEAD = timedelta(hours=3)
FIRST_REPORT_DELAY = timedelta(seconds=20)
MAX_REPORT_GAP = timedelta(minutes=4)


class Wordings(BaseModel):
    preview: str
    # The forecast's distance from the previous figure, in steps.
    forecast_steps: list[int]
    above: list[str]
    below: list[str]


class Series(BaseModel):
    style: str
    days: list[int]
    utc_time: time
    currency: str
    title: str
    impact: Impact
    # How headlines name the series or the bank.
    name: str
    previous: Decimal
    step: Decimal
    unit: str = "%"


class Schedule(BaseModel):
    wordings: dict[str, Wordings]
    series: list[Series]
    currency_names: dict[str, str]


@dataclass(frozen=True)
class Release:
    series: Series
    scheduled_at: datetime
    forecast: Decimal
    actual: Decimal

    def format_figures(self) -> dict[str, str]:
        figures = {
            "previous": self.series.previous,
            "forecast": self.forecast,
            "actual": self.actual,
        }
        return {name: f"{figure}{self.series.unit}" for name, figure in figures.items()}


@cache
def _load_schedule() -> Schedule:
    text = (Path(__file__).parent / "releases.toml").read_text(encoding="utf-8")
    return Schedule.model_validate(tomllib.loads(text))


def _list_releases(day: date) -> list[Release]:
    schedule = _load_schedule()
    releases = []
    for series in schedule.series:
        if (day - CYCLE_START).days % CYCLE_DAY_COUNT not in series.days:
            continue
        random = Random(f"{series.name}:{day}")
        forecast_steps = schedule.wordings[series.style].forecast_steps
        forecast = series.previous + series.step * random.choice(forecast_steps)
        actual = forecast + series.step * random.choice([-1, 1])
        releases.append(
            Release(series, datetime.combine(day, series.utc_time, UTC), forecast, actual)
        )
    return releases


def list_sample_listings(now: datetime) -> list[Listing]:
    """Return the calendar around `now`. The API shows an actual figure only from its time on."""
    return [
        Listing(
            scheduled_at=release.scheduled_at,
            currency=release.series.currency,
            title=release.series.title,
            impact=release.series.impact,
            **release.format_figures(),
        )
        for offset in range(-CYCLE_DAY_COUNT, CYCLE_DAY_COUNT)
        for release in _list_releases(now.date() + timedelta(days=offset))
    ]


def build_release_items(day: date) -> list[NewsItem]:
    return [item for release in _list_releases(day) for item in _report_release(release)]


def _report_release(release: Release) -> list[NewsItem]:
    schedule, series = _load_schedule(), release.series
    wordings = schedule.wordings[series.style]
    random = Random(f"reports:{series.name}:{release.scheduled_at}")
    values = release.format_figures() | {
        "name": series.name,
        "currency": schedule.currency_names[series.currency],
    }
    patterns = wordings.above if release.actual > release.forecast else wordings.below
    titles = [
        fill_pattern(pattern, random, **values)
        for pattern in patterns[: REPORT_COUNTS[series.impact]]
    ]
    items = publish_reports(
        titles, release.scheduled_at + FIRST_REPORT_DELAY, MAX_REPORT_GAP, random
    )
    if series.impact == Impact.HIGH:
        preview = fill_pattern(wordings.preview, random, **values)
        items += publish_reports(
            [preview], release.scheduled_at - PREVIEW_LEAD, MAX_REPORT_GAP, random
        )
    return items
