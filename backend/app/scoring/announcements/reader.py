"""Finds the data release or rate decision that a title is about."""

from functools import lru_cache

from app.scoring.announcements.decisions import list_decisions
from app.scoring.announcements.releases import list_releases
from app.scoring.announcements.types import Announcement, Forecast, Stage

_STAGE_RANKS = {Stage.REPORT: 0, Stage.REACTION: 1, Stage.PREVIEW: 2, Stage.MENTION: 2}


def read_announcement(title: str, forecast: Forecast | None = None) -> Announcement | None:
    """Return the title's main announcement. A forecast in the title outranks `forecast`."""
    return _select_announcement(title, forecast)


# The scorer and the event grouping both read each title, with and without the second argument.
@lru_cache(maxsize=2048)
def _select_announcement(title: str, forecast: Forecast | None) -> Announcement | None:
    return min(
        [*list_decisions(title, forecast), *list_releases(title, forecast)],
        key=lambda found: (_STAGE_RANKS[found.stage], found.economy is None, found.name_span),
        default=None,
    )
