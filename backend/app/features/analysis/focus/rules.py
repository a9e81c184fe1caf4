"""Which markets are in focus, in what order, and what they have in common."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from app.domain.events.schemas import MarketEvent
from app.domain.reads.models import TriggerType
from app.features.analysis.events import MarketEvents
from app.features.analysis.focus.schemas import SharedDriver
from app.features.analysis.schemas import EventDigest
from app.features.analysis.shifts.shift import ExplainedShift, Shift
from app.scoring.drivers import Driver, get_drivers
from app.scoring.types import Direction

FOCUS_THRESHOLD = 15


def is_in_focus(shift: Shift) -> bool:
    return abs(shift.net_change) >= FOCUS_THRESHOLD


def choose_events(shift: ExplainedShift, ranked_events: MarketEvents) -> list[MarketEvent]:
    """Return the most prominent event behind `shift`, then its market's leading major one."""
    events = [event for market_id, event in ranked_events if market_id == shift.market_id]
    causing_ids = shift.causing_event_ids
    cause = next((event for event in events if event.id in causing_ids), None)
    major = next((event for event in events if event.is_major), None)
    return [event for event in (cause, None if major is cause else major) if event]


def sort_shifts(
    shifts: Iterable[ExplainedShift], events: Mapping[str, Sequence[EventDigest]]
) -> list[ExplainedShift]:
    """Order by cause: major events, other news and corrections, price commentary, then expiry.

    Within each, the change in signed strength decides, so a large swing on thin news ranks last.
    """

    def build_sort_key(shift: ExplainedShift) -> tuple[int, ...]:
        causes = [event for event in events[shift.market_id] if event.id in shift.causing_event_ids]
        return (
            shift.cause != TriggerType.EXPIRY,
            any(event.is_major for event in causes),
            not any(event.is_commentary for event in causes),
            abs(shift.strength_change),
            abs(shift.net_change),
        )

    return sorted(shifts, key=build_sort_key, reverse=True)


def find_nearest_shift(shifts: Iterable[Shift]) -> Shift | None:
    changed_shifts = (shift for shift in shifts if shift.net_change)
    return max(changed_shifts, key=lambda shift: abs(shift.net_change), default=None)


def find_shared_driver(
    shifts: Sequence[ExplainedShift], events: Mapping[str, Sequence[EventDigest]]
) -> SharedDriver | None:
    """Return the event or the market-wide driver that leads the most shifts, from two up."""
    symbols_by_story: dict[tuple[str | UUID, str], list[str]] = defaultdict(list)
    for shift in shifts:
        for event in events[shift.market_id]:
            if event.id in shift.causing_event_ids:
                phrase = f"the same event: “{event.title}”"
                symbols_by_story[event.id, phrase].append(shift.market_id)
        if driver := _find_market_wide_driver(shift):
            phrase = f"the same {driver.label.removeprefix('the ')} story"
            symbols_by_story[driver.key, phrase].append(shift.market_id)
    stories = [
        SharedDriver(text=f"{len(symbols)} of your markets are moving on {phrase}", symbols=symbols)
        for (_, phrase), symbols in symbols_by_story.items()
        if len(symbols) > 1
    ]
    return max(stories, key=lambda story: len(story.symbols), default=None)


def _find_market_wide_driver(shift: ExplainedShift) -> Driver | None:
    flow = shift.main_flow
    if flow is None or not flow.is_arrival or flow.direction == Direction.NEUTRAL:
        return None
    driver = get_drivers().get(max(flow.changes, key=lambda change: change.weight).driver or "")
    # A driver without effects is a kind of news: two companies' earnings are two stories.
    return driver if driver and driver.effects else None
