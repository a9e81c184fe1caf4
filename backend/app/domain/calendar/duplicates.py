"""Merges the entries that list one release. Differing ones merge only for display."""

import re
from collections.abc import Iterable
from datetime import timedelta

from app.domain.calendar.listings import normalize_title
from app.domain.calendar.models import CalendarEntry, Impact
from app.domain.calendar.schemas import CalendarItem

MAX_TIME_DIFFERENCE = timedelta(minutes=15)
PRELIMINARY_PATTERN = re.compile(r"\b(adv|advance|prel|prelim|preliminary|flash)\b", re.IGNORECASE)
FINAL_PATTERN = re.compile(r"\bfinal\b", re.IGNORECASE)
QUALIFIER_PATTERN = re.compile(
    rf"{PRELIMINARY_PATTERN.pattern}|{FINAL_PATTERN.pattern}|\b(indicator|growth rate)\b",
    re.IGNORECASE,
)


def merge_duplicate_items(items: Iterable[CalendarItem]) -> list[CalendarItem]:
    """`items` and the result are ordered by time and then by impact."""
    groups: list[list[CalendarItem]] = []
    latest_groups: dict[tuple[str, str], list[CalendarItem]] = {}
    for item in items:
        scope = item.currency or item.symbols[0]
        key = (scope, normalize_title(QUALIFIER_PATTERN.sub("", item.title)))
        group = latest_groups.get(key)
        if group and _is_same_release(group[0], item):
            group.append(item)
        else:
            latest_groups[key] = [item]
            groups.append(latest_groups[key])
    return sorted(
        map(_merge_group, groups), key=lambda item: (item.scheduled_at, rank_impact(item))
    )


def _is_same_release(first: CalendarItem, later: CalendarItem) -> bool:
    """One month's figure can come with the next month's preliminary one, which differs."""
    if first.actual and later.actual and first.actual != later.actual:
        return False
    titles = f"{first.title} {later.title}"
    if PRELIMINARY_PATTERN.search(titles) and FINAL_PATTERN.search(titles):
        return False
    return later.scheduled_at - first.scheduled_at <= MAX_TIME_DIFFERENCE


def _merge_group(group: list[CalendarItem]) -> CalendarItem:
    """Keep the item with the highest impact, and fill its missing fields from the others."""
    primary, *others = sorted(group, key=rank_impact)
    for other in others:
        fill_missing_figures(primary, other)
        primary.event = primary.event or other.event
    return primary


def fill_missing_figures(
    primary: CalendarEntry | CalendarItem, other: CalendarEntry | CalendarItem
) -> None:
    primary.forecast = primary.forecast or other.forecast
    primary.previous = primary.previous or other.previous
    primary.actual = primary.actual or other.actual


def rank_impact(item: CalendarEntry | CalendarItem) -> int:
    """The highest impact sorts first."""
    return -list(Impact).index(item.impact)
