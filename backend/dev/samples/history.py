"""Seeds the sample history by running the sample news through the real pipeline."""

import sys
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, update
from sqlmodel import Session, col, select

from app.delivery.alerts.models import Alert
from app.domain.calendar.storage import replace_entries
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.models import MarketState
from app.domain.market_state.window import WINDOW_DURATION
from app.domain.prices.gaps import INITIAL_HISTORY
from app.domain.prices.quotes import add_quotes, build_quote_series
from app.domain.reads.rules import READ_LIFETIME
from app.markets.catalog import get_catalog
from app.markets.hours import find_next_open
from app.services.container import Services
from app.workflows.ingest.analysis import analyze_item
from app.workflows.pipeline.evaluation import run_evaluation
from app.workflows.replay.simulation import Simulation, open_simulation_session
from dev.samples.analysis import backfill_analysis
from dev.samples.news import list_sample_items
from dev.samples.noise import calculate_noise
from dev.samples.prices import build_prices, list_grid_times
from dev.samples.releases import list_sample_listings

HISTORY_DURATION = timedelta(days=14)
BRIEF_HISTORY_DURATION = timedelta(hours=20)
# Seeding time grows with the number of steps, so only the last day has short ones.
RECENT_DURATION = timedelta(hours=26)
RECENT_STEP = timedelta(minutes=20)
OLDER_STEP = timedelta(hours=3)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def seed_history(services: Services) -> None:
    """Fill the time from the database's last activity to now, at most HISTORY_DURATION."""
    now = services.clock.now()
    with open_simulation_session(services.engine) as session:
        last_activity = _find_last_activity(session)
        start = max(now - HISTORY_DURATION, last_activity or now - HISTORY_DURATION)
        if start >= now:
            return
        _store_prices(session, last_activity, start, now)
        replace_entries(session, None, list_sample_listings(now), now)
        simulation = Simulation(session, lambda time: _find_step_time(time, now))
        simulation.schedule_expiries(_list_weighing_scores(session, start))
        simulation.schedule_items(map(analyze_item, list_sample_items(start, now)))
        for _ in simulation.run_steps(end=now):
            pass
        run_evaluation(session, get_catalog(), services.clock)
        simulation.settle_reads(now)
        # Nobody is alerted of the seeded past.
        session.exec(update(Alert).where(col(Alert.raised_at) > start).values(due_at=None))
        session.commit()
    backfill_analysis(services, now - BRIEF_HISTORY_DURATION)


def require_matching_data(services: Services, is_sample_data: bool) -> None:
    """Exit with a one-line message if this mode would mix sample and real news."""
    is_sample = col(Headline.url).regexp_match(r"^https://[^/]+\.example/")
    with services.open_session() as session:
        query = select(Headline.id).where(~is_sample if is_sample_data else is_sample).limit(1)
        if session.exec(query).first():
            kind = "real" if is_sample_data else "sample"
            sys.exit(f"DATABASE_URL holds {kind} news. Use another database for this mode.")


def _find_last_activity(session: Session) -> datetime | None:
    times = (
        session.exec(select(func.max(column))).one()
        for column in (col(Headline.fetched_at), col(MarketState.updated_at))
    )
    return max(filter(None, times), default=None)


def _find_step_time(time: datetime, now: datetime) -> datetime:
    """Return the next step at or after `time`. Steps are uneven, so that reads look unscheduled."""
    step = RECENT_STEP if time > now - RECENT_DURATION else OLDER_STEP
    step_seconds = step.total_seconds()
    index = time.timestamp() // step_seconds
    step_times = (
        datetime.fromtimestamp(
            int((number + abs(calculate_noise("step", number))) * step_seconds), UTC
        )
        for number in (index, index + 1)
    )
    step_time = next(candidate for candidate in step_times if candidate >= time)
    return min(step_time, now) if time <= now else step_time


def _store_prices(
    session: Session, last_activity: datetime | None, start: datetime, now: datetime
) -> None:
    recent_start = max(start, now - RECENT_DURATION)
    spans = [(start - HOUR, recent_start, HOUR), (recent_start - RECENT_STEP, now, RECENT_STEP)]
    if last_activity is None:
        spans.append((now - INITIAL_HISTORY, start - DAY, DAY))
    elif last_activity < start:
        # Reads from before a long absence are still waiting for their 24-hour price.
        spans.append((last_activity - HOUR, last_activity + READ_LIFETIME, HOUR))
    for span_start, span_end, step in spans:
        times = [*list_grid_times(span_start, span_end, step), span_end]
        interval_seconds = int(min(step, HOUR).total_seconds())
        quotes = []
        for market in get_catalog().values():
            # An opening price keeps the reads from before a session's first grid time priced.
            opens = filter(None, (find_next_open(market, time) for time in times))
            prices = build_prices(
                market, [*times, *(opening for opening in opens if opening <= span_end)]
            )
            quotes += build_quote_series(market.symbol, prices, interval_seconds, span_end)
        add_quotes(session, quotes)
    session.commit()


def _list_weighing_scores(session: Session, time: datetime) -> Sequence[tuple[str, datetime]]:
    """Return the market and publication time of each score that has not expired at `time`."""
    return session.exec(
        select(HeadlineScore.market_id, HeadlineScore.published_at).where(
            HeadlineScore.published_at > time - WINDOW_DURATION
        )
    ).all()
