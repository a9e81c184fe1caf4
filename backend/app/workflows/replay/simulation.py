"""Runs recorded news through the pipeline on a clock that jumps from event to event."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from heapq import heappop, heappush

from sqlalchemy import text
from sqlmodel import Session

from app.core.clock import SimulatedClock
from app.domain.headlines.items import NewsItem
from app.domain.market_state.window import WINDOW_DURATION
from app.domain.reads.models import ReadKind
from app.domain.reads.rules import READ_LIFETIME
from app.domain.record.grading import grade_due_reads
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause
from app.markets.types import Desk
from app.workflows.ingest.intake import store_news_items
from app.workflows.pipeline.evaluation import apply_stored_prices, run_evaluation

# The tables grow faster than autovacuum refreshes the statistics that the query plans rest on.
STEPS_PER_ANALYZE = 500


@dataclass
class Step:
    """The work that is due at one time."""

    items: list[NewsItem] = field(default_factory=list)
    evaluated_market_ids: set[str] = field(default_factory=set)
    graded_desks: set[Desk] = field(default_factory=set)


class Simulation:
    """The caller stores the prices first; no lookup sees a quote before its time."""

    def __init__(
        self, session: Session, find_step_time: Callable[[datetime], datetime] = lambda time: time
    ) -> None:
        """`find_step_time` maps an event's time to a time at or after it, to batch events."""
        self._session = session
        self._find_step_time = find_step_time
        self._steps: dict[datetime, Step] = defaultdict(Step)
        self._step_times: list[datetime] = []

    def schedule_items(self, items: Sequence[NewsItem]) -> None:
        for item in items:
            self._schedule_step(item.published_at).items.append(item)

    def run_steps(self, end: datetime | None = None) -> Iterator[datetime]:
        """Run the steps up to `end`, or until none is left, and yield the time of each."""
        step_count = 0
        while self._step_times and (end is None or self._step_times[0] <= end):
            now = heappop(self._step_times)
            self._run_step(self._steps.pop(now), now)
            step_count += 1
            if step_count % STEPS_PER_ANALYZE == 0:
                self._session.connection().execute(text("ANALYZE"))
            yield now

    def _run_step(self, step: Step, now: datetime) -> None:
        if step.items:
            result = store_news_items(self._session, step.items, now)
            step.evaluated_market_ids |= result.market_ids
            self.schedule_expiries(result.score_times)
        running_market_ids = []
        for market_id in step.evaluated_market_ids:
            if pause := find_pause(get_catalog()[market_id].desk, now):
                self._schedule_step(pause.ends_at).evaluated_market_ids.add(market_id)
            else:
                running_market_ids.append(market_id)
        if running_market_ids:
            evaluation = run_evaluation(self._session, running_market_ids, SimulatedClock(now))
            unpriced_market_ids = {
                read.market_id
                for read in evaluation.reads
                if read.kind == ReadKind.STRONG and read.price_at_read is None
            }
            if unpriced_market_ids:
                apply_stored_prices(self._session, unpriced_market_ids)
            self._session.commit()
            for read in evaluation.reads:
                if read.kind == ReadKind.STRONG and read.price_at_read is not None:
                    self._schedule_step(now + READ_LIFETIME).graded_desks.add(read.desk)
        for desk in sorted(step.graded_desks):
            grade_due_reads(self._session, desk, now)

    def schedule_expiries(self, score_times: Iterable[tuple[str, datetime]]) -> None:
        for market_id, published_at in score_times:
            self._schedule_step(published_at + WINDOW_DURATION).evaluated_market_ids.add(market_id)

    def _schedule_step(self, time: datetime) -> Step:
        step_time = self._find_step_time(time)
        if step_time not in self._steps:
            heappush(self._step_times, step_time)
        return self._steps[step_time]
