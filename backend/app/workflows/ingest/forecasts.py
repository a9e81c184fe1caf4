"""Scores an announcement against the calendar's forecast, where its title states none."""

from decimal import Decimal

from sqlmodel import Session

from app.domain.calendar.queries import list_forecasts
from app.domain.headlines.items import NewsItem
from app.scoring.announcements.figures import parse_figure
from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.subjects import read_calendar_title
from app.scoring.announcements.types import RATE_DECISION, Announcement, Forecast, Period

# A larger gap means that the title and the calendar quote different measures.
MAX_PLAUSIBLE_SURPRISE = 6


def find_forecast(
    session: Session, item: NewsItem, announcement: Announcement | None
) -> Forecast | None:
    """`announcement` is what the title of `item` announces."""
    if not (announcement and announcement.subject and announcement.is_outcome_stated):
        return None
    forecasts = [
        Forecast(value, _parse_value(entry.previous))
        for entry in list_forecasts(session, announcement.subject, item.published_at)
        if (value := _parse_value(entry.forecast)) is not None
        and _is_same_measure(announcement, entry.title)
    ]
    if announcement.series == RATE_DECISION:
        return next((forecast for forecast in forecasts if forecast.previous is not None), None)
    surprises = {
        forecast: compared.outcome.surprise
        for forecast in forecasts
        if (compared := read_announcement(item.title, forecast))
    }
    # "Inflation rises to 3.1%" names no period; the nearest forecast is the one that it is about.
    nearest = min(surprises, key=surprises.__getitem__, default=None)
    return nearest if nearest and surprises[nearest] <= MAX_PLAUSIBLE_SURPRISE else None


def _parse_value(text: str | None) -> Decimal | None:
    return parse_figure(text) if text else None


def _is_same_measure(announcement: Announcement, calendar_title: str) -> bool:
    listed = read_calendar_title(announcement.currency or "", calendar_title)
    if listed is None:
        return False
    periods: set[Period | None] = {listed.period, announcement.period} - {None}
    is_same_series = (listed.series, listed.is_core) == (announcement.series, announcement.is_core)
    return is_same_series and len(periods) <= 1
