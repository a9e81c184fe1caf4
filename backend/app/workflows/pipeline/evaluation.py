"""From scores to states and reads. The caller commits, which releases the markets' locks."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlmodel import Session

from app.core.clock import Clock
from app.delivery.alerts.outbox import add_alerts
from app.domain.market_state.models import MarketState
from app.domain.market_state.service import lock_states, update_states
from app.domain.prices.updates import take_price_updates
from app.domain.reads.models import Read
from app.domain.reads.posting import post_reads, supersede_corrected_stories
from app.domain.reads.pricing import fill_missing_prices
from app.domain.record.grading import resume_grading
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause


@dataclass(frozen=True)
class EvaluationResult:
    changed_states: list[MarketState]
    reads: list[Read]
    corrected_stories: list[Read]


def run_evaluation(session: Session, market_ids: Collection[str], clock: Clock) -> EvaluationResult:
    """Update the states of the markets that are not paused, and post their reads and alerts."""
    locked_states = lock_states(session, market_ids)
    # Read after the lock is held, so that no read is stamped earlier than the one before it.
    now = clock.now()
    result = evaluate_states(session, locked_states, now)
    add_alerts(session, result.reads, now)
    return result


def evaluate_states(
    session: Session, locked_states: Sequence[MarketState], now: datetime
) -> EvaluationResult:
    catalog = get_catalog()
    running_states = [
        state for state in locked_states if not find_pause(catalog[state.market_id].desk, now)
    ]
    evaluations = update_states(session, running_states, now)
    changed_market_ids = {evaluation.market_id for evaluation in evaluations}
    changed_states = [state for state in running_states if state.market_id in changed_market_ids]
    reads = post_reads(session, evaluations, now)
    corrected_stories = supersede_corrected_stories(session, evaluations, now)
    return EvaluationResult(changed_states, reads, corrected_stories)


def apply_stored_prices(session: Session, market_ids: Collection[str]) -> None:
    """Give new prices to the reads that wait for them, and invalidate cached rows."""
    for state in lock_states(session, market_ids):
        state.revision = uuid4()
    if starts := take_price_updates(session, market_ids):
        fill_missing_prices(session, starts)
        resume_grading(session, starts)
