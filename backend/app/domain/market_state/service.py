"""Locks market states and updates them from their windows."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import any_, bindparam, text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select
from uuid_utils.compat import uuid7

from app.domain.market_state.models import MarketState, StateChange
from app.domain.market_state.weights import Balance, Lean, calculate_balance
from app.domain.market_state.window import WeighedHeadline, load_windows
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause
from app.markets.types import Desk

# By this long after a pause, the minute sweep has evaluated the desk.
RESUMPTION_DURATION = timedelta(minutes=5)

_STATES_QUERY = select(MarketState).where(
    col(MarketState.market_id) == any_(bindparam("market_ids"))
)
_LOCK_QUERY = (
    _STATES_QUERY.order_by(MarketState.market_id)
    .with_for_update()
    .execution_options(populate_existing=True)
)
_INSERT_CHANGE_STATEMENT = insert(StateChange)
_MARK_EVALUATED_STATEMENT = text("""
    UPDATE headline_score SET is_evaluated = true
    FROM unnest(CAST(:headline_ids AS uuid[]), CAST(:market_ids AS text[]))
        AS key (headline, market)
    WHERE headline_id = key.headline AND market_id = key.market
""")


@dataclass(frozen=True)
class Evaluation:
    """A market whose weights changed, with what the strong read rule needs from before."""

    market_id: str
    previous_net: int
    previous_nonzero_net: int
    previous_headline_count: int
    previous_updated_at: datetime | None
    balance: Balance
    # Both heaviest first. `new_headlines` are those that no earlier evaluation weighed.
    window: list[WeighedHeadline]
    new_headlines: list[WeighedHeadline]

    @property
    def has_lost_headlines(self) -> bool:
        """Whether a headline left the window, by expiry or by a correction."""
        return len(self.window) - len(self.new_headlines) != self.previous_headline_count


def create_missing_states(session: Session) -> None:
    rows = [MarketState(market_id=symbol).model_dump() for symbol in get_catalog()]
    session.connection().execute(insert(MarketState).on_conflict_do_nothing(), rows)


def load_states(session: Session, market_ids: Collection[str]) -> Sequence[MarketState]:
    if not market_ids:
        return []
    return session.exec(_STATES_QUERY, params={"market_ids": list(market_ids)}).all()


def lock_states(session: Session, market_ids: Collection[str]) -> Sequence[MarketState]:
    """Lock the markets until commit. The fixed order prevents deadlocks."""
    return session.exec(_LOCK_QUERY, params={"market_ids": list(market_ids)}).all()


def update_states(
    session: Session, locked_states: Sequence[MarketState], now: datetime
) -> list[Evaluation]:
    """Weigh each market's window at `now`, and return the markets whose weights changed."""
    windows = load_windows(session, [state.market_id for state in locked_states], now)
    evaluations = []
    change_rows = []
    for state in locked_states:
        window = windows[state.market_id]
        evaluation = Evaluation(
            market_id=state.market_id,
            previous_net=state.net_weight,
            previous_nonzero_net=state.last_nonzero_net,
            previous_headline_count=state.headline_count,
            previous_updated_at=state.updated_at,
            balance=calculate_balance(window),
            window=window,
            new_headlines=[headline for headline in window if not headline.is_evaluated],
        )
        if evaluation.new_headlines or evaluation.has_lost_headlines:
            evaluations.append(evaluation)
            if _has_visible_change(state, evaluation.balance):
                change_rows.append(_build_change_row(evaluation, now))
            _apply_balance(state, evaluation.balance, now)
    if change_rows:
        session.connection().execute(_INSERT_CHANGE_STATEMENT, change_rows)
    _mark_scores_evaluated(session, evaluations)
    return evaluations


def project_resumed_states(
    session: Session, states: Sequence[MarketState], now: datetime
) -> list[MarketState]:
    """Replace each state from before a pause that just ended with an unsaved copy weighed at `now`.

    The pause ends by the clock, some seconds before a task evaluates the desk.
    """
    catalog = get_catalog()
    pauses = {desk: find_pause(desk, now - RESUMPTION_DURATION) for desk in Desk}
    resumed_market_ids = [
        state.market_id
        for state in states
        if (pause := pauses[catalog[state.market_id].desk])
        and (state.updated_at or pause.starts_at) < pause.ends_at <= now
    ]
    if not resumed_market_ids:
        return list(states)
    windows = load_windows(session, resumed_market_ids, now)
    return [
        _project_state(state, windows[state.market_id], now)
        if state.market_id in windows
        else state
        for state in states
    ]


def _project_state(state: MarketState, window: list[WeighedHeadline], now: datetime) -> MarketState:
    projected_state = MarketState(**state.model_dump())
    _apply_balance(projected_state, calculate_balance(window), now)
    projected_state.revision = state.revision
    return projected_state


def _build_change_row(evaluation: Evaluation, now: datetime) -> dict[str, object]:
    balance, new_headlines = evaluation.balance, evaluation.new_headlines
    return {
        "id": uuid7(),
        "market_id": evaluation.market_id,
        "changed_at": now,
        "lean": balance.lean,
        "net_weight": balance.net_weight,
        "strength": balance.strength,
        "headline_id": new_headlines[0].headline_id if new_headlines else None,
    }


def _has_visible_change(state: MarketState, balance: Balance) -> bool:
    current_values = (balance.lean, balance.net_weight, balance.strength)
    return current_values != (state.lean, state.net_weight, state.strength)


def _apply_balance(state: MarketState, balance: Balance, now: datetime) -> None:
    state.lean = balance.lean
    state.net_weight = balance.net_weight
    state.strength = balance.strength
    state.total_weight = float(balance.total_weight)
    state.headline_count = balance.headline_count
    if balance.net_weight or balance.lean == Lean.QUIET:
        state.last_nonzero_net = balance.net_weight
    state.updated_at = now
    state.revision = uuid4()


def _mark_scores_evaluated(session: Session, evaluations: list[Evaluation]) -> None:
    keys = [
        (headline.headline_id, evaluation.market_id)
        for evaluation in evaluations
        for headline in evaluation.new_headlines
    ]
    if keys:
        headline_ids, market_ids = map(list, zip(*keys, strict=True))
        parameters = {"headline_ids": headline_ids, "market_ids": market_ids}
        session.connection().execute(_MARK_EVALUATED_STATEMENT, parameters)
