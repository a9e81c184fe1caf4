"""Which markets are in focus, in what order, and what they have in common."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from app.features.analysis.focus.schemas import SharedDriver
from app.features.analysis.schemas import HeadlineLinks
from app.features.analysis.shifts.shift import ExplainedShift, Shift
from app.scoring.drivers import Driver, get_drivers
from app.scoring.types import Direction

FOCUS_THRESHOLD = 15


def list_focus_shifts(shifts: Iterable[Shift]) -> list[Shift]:
    """Order by the change in signed strength, so that a large swing on thin news ranks last."""
    return sorted(
        (shift for shift in shifts if abs(shift.net_change) >= FOCUS_THRESHOLD),
        key=lambda shift: (abs(shift.strength_change), abs(shift.net_change)),
        reverse=True,
    )


def find_nearest_shift(shifts: Iterable[Shift]) -> Shift | None:
    changed_shifts = (shift for shift in shifts if shift.net_change)
    return max(changed_shifts, key=lambda shift: abs(shift.net_change), default=None)


def find_shared_driver(
    shifts: Sequence[ExplainedShift], headlines: HeadlineLinks
) -> SharedDriver | None:
    """Return the market-wide driver or the one headline that leads the most shifts, from two up."""
    symbols_by_story: dict[tuple[str | UUID, str], list[str]] = defaultdict(list)
    for shift in shifts:
        if driver := _find_market_wide_driver(shift):
            phrase = f"the same {driver.label.removeprefix('the ')} story"
            symbols_by_story[driver.key, phrase].append(shift.market_id)
        if headline := headlines.get(shift.lead_headline_id):
            phrase = f"the same headline: “{headline.title}”"
            symbols_by_story[headline.headline_id, phrase].append(shift.market_id)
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
    driver = get_drivers().get(max(flow.parts, key=lambda part: part.weight).driver or "")
    # A driver without effects is a kind of news: two companies' earnings are two stories.
    return driver if driver and driver.effects else None
