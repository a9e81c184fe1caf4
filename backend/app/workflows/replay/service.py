"""Replays recorded headlines and prices into a database, and counts the outcome."""

from bisect import bisect_right
from collections.abc import Callable, Sequence
from datetime import datetime, timedelta

from sqlalchemy import Engine, func
from sqlmodel import Session, select

from app.core.schemas import ApiModel
from app.domain.calendar.listings import Listing
from app.domain.calendar.storage import replace_entries
from app.domain.headlines.models import Headline
from app.domain.prices.gaps import INITIAL_HISTORY
from app.domain.prices.quotes import Quote
from app.domain.reads.models import Read, ReadKind
from app.domain.record.models import Grade
from app.domain.record.rules import GradeResult
from app.workflows.ingest.analysis import AnalyzedItem
from app.workflows.replay.alerts import PushRecorder
from app.workflows.replay.simulation import Simulation, open_simulation_session

# Covers the last headline's expiry, a weekend pause, a read's 24 hours and the wait for a quote.
SETTLEMENT_DELAY = timedelta(days=8)


class ReplayResult(ApiModel):
    # Rows read, and the stories that remain once copies are merged.
    headline_count: int
    story_count: int
    story_read_count: int
    strong_read_count: int
    hit_count: int
    miss_count: int
    flat_count: int
    # Strong reads without a usable price at posting or 24 hours later.
    pending_count: int
    # Unusable cells of the input files.
    skipped_cell_count: int = 0


def replay_history(
    engine: Engine,
    items: Sequence[AnalyzedItem],
    quotes: Sequence[Quote],
    report_progress: Callable[[int], None] = lambda _item_count: None,
    *,
    listings: Sequence[Listing] = (),
    push_recorder: PushRecorder | None = None,
) -> ReplayResult:
    """Run `items` through the pipeline in `engine`'s migrated, empty database.

    `report_progress` receives the number of items processed so far.
    """
    times = sorted(analyzed.item.published_at for analyzed in items)
    with open_simulation_session(engine) as session:
        if listings:
            replace_entries(session, None, listings, listings[0].scheduled_at)
        if push_recorder:
            push_recorder.add_user(session)
        simulation = Simulation(session, has_alerts=push_recorder is not None)
        simulation.store_prices(_drop_early_quotes(quotes, times[0]) if times else quotes)
        simulation.schedule_items(items)
        for now in simulation.run_steps():
            # After the last headline the window only empties, which live news never does.
            if push_recorder and now <= times[-1]:
                push_recorder.deliver_alerts(session, now)
            report_progress(bisect_right(times, now))
        if times:
            simulation.settle_reads(times[-1] + SETTLEMENT_DELAY)
        return _count_results(session, len(items))


def _drop_early_quotes(quotes: Sequence[Quote], start: datetime) -> list[Quote]:
    """Keep the quotes in force from INITIAL_HISTORY before `start`; no read depends on others."""
    cutoff = start - INITIAL_HISTORY
    first_times: dict[str, datetime] = {}
    for quote in quotes:
        if first_times.get(quote.market_id, quote.quoted_at) <= quote.quoted_at <= cutoff:
            first_times[quote.market_id] = quote.quoted_at
    return [
        quote for quote in quotes if quote.quoted_at >= first_times.get(quote.market_id, cutoff)
    ]


def _count_results(session: Session, headline_count: int) -> ReplayResult:
    reads = dict(session.exec(select(Read.kind, func.count()).group_by(Read.kind)).all())
    grades = dict(session.exec(select(Grade.result, func.count()).group_by(Grade.result)).all())
    strong_read_count = reads.get(ReadKind.STRONG, 0)
    return ReplayResult(
        headline_count=headline_count,
        story_count=session.exec(select(func.count()).select_from(Headline)).one(),
        story_read_count=reads.get(ReadKind.STORY, 0),
        strong_read_count=strong_read_count,
        hit_count=grades.get(GradeResult.HIT, 0),
        miss_count=grades.get(GradeResult.MISS, 0),
        flat_count=grades.get(GradeResult.FLAT, 0),
        pending_count=strong_read_count - sum(grades.values()),
    )
