"""Writes the briefs of a stored history."""

from datetime import datetime

from app.features.analysis.briefs.periods import list_ended_periods
from app.features.analysis.briefs.posting import post_brief
from app.services.container import Services


def backfill_analysis(services: Services, since: datetime) -> None:
    """Write every missing brief since `since` from stored history."""
    now = services.clock.now()
    with services.open_session() as session:
        for period in list_ended_periods(since, now):
            post_brief(session, period, now)
        session.commit()
