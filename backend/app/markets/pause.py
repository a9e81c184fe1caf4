"""The macro desk's weekend pause: Friday 17:00 to Sunday 17:00 in New York."""

from calendar import FRIDAY
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from app.markets.types import Desk

NEW_YORK = ZoneInfo("America/New_York")
FX_ROLLOVER_TIME = time(17, 0)


@dataclass(frozen=True)
class Pause:
    """A UTC interval; `starts_at` is inclusive and `ends_at` is exclusive."""

    starts_at: datetime
    ends_at: datetime


def find_pause(desk: Desk, now: datetime) -> Pause | None:
    """Return the weekend pause of `desk` that contains `now`, or None while the desk runs."""
    if desk != Desk.MACRO:
        return None
    pause = _find_latest_pause(now.astimezone(NEW_YORK).date())
    return pause if pause.starts_at <= now < pause.ends_at else None


@lru_cache(maxsize=64)
def _find_latest_pause(today: date) -> Pause:
    """Return the pause that starts on the last Friday up to the New York date `today`."""
    friday = today - timedelta(days=(today.weekday() - FRIDAY) % 7)
    # Date arithmetic, not 48 hours: a daylight-saving weekend lasts 47 or 49 hours.
    sunday = friday + timedelta(days=2)
    return Pause(
        starts_at=datetime.combine(friday, FX_ROLLOVER_TIME, NEW_YORK).astimezone(UTC),
        ends_at=datetime.combine(sunday, FX_ROLLOVER_TIME, NEW_YORK).astimezone(UTC),
    )
