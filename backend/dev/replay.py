"""Fills the dev database with recorded news, up to a chosen time."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import select

from app.domain.calendar.listings import Listing
from app.domain.calendar.storage import replace_entries
from app.domain.headlines.items import NewsItem
from app.domain.headlines.models import Headline
from app.domain.prices.gaps import INITIAL_HISTORY
from app.domain.prices.quotes import Quote
from app.services.container import Services
from app.workflows.ingest.analysis import analyze_item
from app.workflows.replay.simulation import Simulation, open_simulation_session
from app.workflows.replay.tables import InputError
from dev.samples.analysis import backfill_analysis

BRIEF_HISTORY_DURATION = timedelta(days=1)


def has_headlines(services: Services) -> bool:
    with services.open_session() as session:
        return session.exec(select(Headline.id).limit(1)).first() is not None


def seed_replay(
    services: Services,
    items: Sequence[NewsItem],
    quotes: Sequence[Quote],
    listings: Sequence[Listing],
    start: datetime,
) -> None:
    """Replay the news from `start` to the clock's time, with INITIAL_HISTORY of earlier prices."""
    now = services.clock.now()
    period_items = [item for item in items if start <= item.published_at <= now]
    if not period_items:
        raise InputError(f"No headline was published from {start} to {now}.")
    period_quotes = [quote for quote in quotes if start - INITIAL_HISTORY <= quote.quoted_at <= now]
    with open_simulation_session(services.engine) as session:
        replace_entries(session, None, listings, now)
        simulation = Simulation(session)
        simulation.store_prices(period_quotes)
        simulation.schedule_items(map(analyze_item, period_items))
        for _ in simulation.run_steps(end=now):
            pass
        simulation.settle_reads(now)
    backfill_analysis(services, now - BRIEF_HISTORY_DURATION)
