"""The local time of day at which each first-tier announcement is customarily published."""

from datetime import datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from app.domain.events.subject_markets import find_tier
from app.scoring.announcements.types import RATE_DECISION

# The wires carry an announcement within this duration.
MAX_WIRE_DELAY = timedelta(minutes=10)


class UsualTimes(NamedTuple):
    zone_name: str
    decision: time
    release: time


# The Bank of Japan has no fixed time, so its entry is the earliest one.
USUAL_TIMES = {
    "us": UsualTimes("America/New_York", time(14, 0), time(8, 30)),
    "canada": UsualTimes("America/Toronto", time(9, 45), time(8, 30)),
    "uk": UsualTimes("Europe/London", time(12, 0), time(7, 0)),
    "euro_area": UsualTimes("Europe/Berlin", time(14, 15), time(11, 0)),
    "switzerland": UsualTimes("Europe/Zurich", time(9, 30), time(8, 30)),
    "japan": UsualTimes("Asia/Tokyo", time(11, 0), time(8, 30)),
    "australia": UsualTimes("Australia/Sydney", time(14, 30), time(11, 30)),
    "new_zealand": UsualTimes("Pacific/Auckland", time(14, 0), time(10, 45)),
}


def find_usual_time(subject: str, now: datetime) -> datetime | None:
    """Return when `subject` would be published on its economy's current date."""
    economy, _, release = subject.partition(":")
    if (times := USUAL_TIMES.get(economy)) is None or find_tier(subject) > 1:
        return None
    zone = ZoneInfo(times.zone_name)
    local_time = times.decision if release == RATE_DECISION else times.release
    return datetime.combine(now.astimezone(zone).date(), local_time, zone)


def is_usual_time(subject: str, reported_at: datetime) -> bool:
    usual_time = find_usual_time(subject, reported_at)
    return usual_time is not None and usual_time <= reported_at <= usual_time + MAX_WIRE_DELAY
