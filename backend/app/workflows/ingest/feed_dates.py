"""Reads the dates of feed items."""

import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo
from functools import cache, lru_cache, partial
from zoneinfo import ZoneInfo, available_timezones

from dateutil import parser

MAX_DATE_LENGTH = 100
UNIX_TIME_PATTERN = re.compile(r"(?P<seconds>[1-9]\d{8,9})(?:\.\d+)?|(?P<milliseconds>\d{13})")
WEEKDAY_NAMES = ("MON", "TUE", "WED", "THU", "FRI", "SAT", "SUN")
WEEKDAY_PATTERN = re.compile(rf"^({'|'.join(WEEKDAY_NAMES)})[A-Z]*\.?,? ", re.IGNORECASE)
# "08:00 Asia/Tokyo"
ZONE_KEY_PATTERN = re.compile(r"(.+:\d\d(?: ?[AP]M)?) \(?([A-Z]\w+/[\w/]+)\)?")
# dateutil ignores a name in parentheses unless an offset precedes it.
ENCLOSED_NAME_PATTERN = re.compile(r"\(([A-Z]{2,4})\)$")
DOTTED_DATE_PATTERN = re.compile(r"\d\d?\.\d\d?\.\d{4}")
# dateutil reads "GMT+7" as POSIX does, as seven hours behind UTC; publishers mean ahead.
NAMED_OFFSET_PATTERN = re.compile(r"\(?(?:GMT|UTC?|\b[A-Z]{1,2}[DES]T) ?([-+])(\d\d?):?(\d\d)?\)?")
# A name after the offset: "+0800 CST", "+0700 (Indochina Time)", "+01:00[Europe/Paris]"
OFFSET_COMMENT_PATTERN = re.compile(r"(:[\d.]+ ?(?:[AP]M )?[-+]\d\d:?\d\d) ?[(\[A-Z].*")
# Fill the fields that a text leaves out. A complete date gives one result with both.
DEFAULT_TIMES = (datetime(2001, 1, 1), datetime(2002, 3, 3))  # noqa: DTZ001

# The zones whose abbreviations are understood. CST is Chicago's, and IST is India's.
ABBREVIATED_ZONE_NAMES = (
    "America/New_York America/Chicago America/Denver America/Los_Angeles America/Anchorage "
    "America/Halifax Pacific/Honolulu Europe/London Europe/Lisbon Europe/Berlin Europe/Athens "
    "Europe/Moscow Africa/Johannesburg Africa/Lagos Africa/Nairobi Asia/Karachi Asia/Kolkata "
    "Asia/Jakarta Asia/Hong_Kong Asia/Tokyo Asia/Seoul Australia/Perth Australia/Adelaide "
    "Australia/Sydney Pacific/Auckland"
)
# Abbreviations that the time zone database does not define.
ZONE_NAMES_BY_ABBREVIATION = {
    "UT": "UTC",
    "ET": "America/New_York",
    "CT": "America/Chicago",
    "MT": "America/Denver",
    "PT": "America/Los_Angeles",
    "BRT": "America/Sao_Paulo",
    "TRT": "Europe/Istanbul",
    "GST": "Asia/Dubai",
    "ICT": "Asia/Bangkok",
    "MYT": "Asia/Kuala_Lumpur",
    "PHT": "Asia/Manila",
    "SGT": "Asia/Singapore",
}


def parse_feed_date(text: str, default_zone: ZoneInfo) -> datetime | None:
    """Return the instant in UTC, or None if `text` is not one complete, unambiguous date."""
    return _parse_date(text, default_zone) if len(text) <= MAX_DATE_LENGTH else None


# Each poll repeats most of the previous poll's dates.
@lru_cache(maxsize=10_000)
def _parse_date(text: str, default_zone: ZoneInfo) -> datetime | None:
    if match := UNIX_TIME_PATTERN.fullmatch(text):
        seconds = int(match["seconds"] or match["milliseconds"][:-3])
        return datetime.fromtimestamp(seconds, UTC)
    if (match := ZONE_KEY_PATTERN.fullmatch(text)) and match[2] in _list_zone_keys():
        return _parse_date(match[1], ZoneInfo(match[2]))
    try:
        readings = _list_readings(_normalize_date(text), default_zone)
        if len(readings) > 1 and (match := WEEKDAY_PATTERN.match(text)):
            weekday = WEEKDAY_NAMES.index(match[1].upper())
            readings = {reading for reading in readings if reading.weekday() == weekday}
        return readings.pop().astimezone(UTC) if len(readings) == 1 else None
    except (ArithmeticError, LookupError, ValueError):
        return None


def _list_readings(text: str, default_zone: ZoneInfo) -> set[datetime]:
    """Return two readings for 01/02/2027, and none for a date that lacks a field."""
    parse = partial(parser.parse, text, tzinfos=partial(_find_zone, default_zone))
    readings = {
        parse(default=default, dayfirst=bool(DOTTED_DATE_PATTERN.match(text)))
        for default in DEFAULT_TIMES
    }
    if len(readings) > 1:
        return set()
    is_year_first = text[:4].isdigit()
    return readings | {parse(default=DEFAULT_TIMES[0], dayfirst=not is_year_first)}


def _normalize_date(text: str) -> str:
    text = WEEKDAY_PATTERN.sub("", " ".join(text.upper().replace("−", "-").split()))
    text = NAMED_OFFSET_PATTERN.sub(
        lambda match: f"{match[1]}{match[2]:0>2}{match[3] or '00'}", text
    )
    text = ENCLOSED_NAME_PATTERN.sub(r"\1", OFFSET_COMMENT_PATTERN.sub(r"\1", text))
    return text.replace("A.M.", "AM").replace("P.M.", "PM")


def _find_zone(default_zone: ZoneInfo, name: str | None, offset_seconds: int | None) -> tzinfo:
    """Raise KeyError for an unknown `name`, which dateutil would otherwise ignore."""
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name is None:
        return default_zone
    return (_index_known_zones() | _index_abbreviations(default_zone))[name]


_list_zone_keys = cache(available_timezones)


@cache
def _index_known_zones() -> dict[str, tzinfo]:
    zones: dict[str, tzinfo] = {
        abbreviation: ZoneInfo(name) for abbreviation, name in ZONE_NAMES_BY_ABBREVIATION.items()
    }
    for name in ABBREVIATED_ZONE_NAMES.split():
        zones |= _index_abbreviations(ZoneInfo(name))
    return zones


@cache
def _index_abbreviations(zone: ZoneInfo) -> dict[str, tzinfo]:
    """Return the fixed offsets of the zone's winter and summer time, by abbreviation."""
    times = (datetime(2026, month, 15, tzinfo=zone) for month in (1, 7))
    return {str(time.tzname()): timezone(time.utcoffset() or timedelta()) for time in times}
