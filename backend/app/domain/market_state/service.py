"""Locks market states and updates them from their windows."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import any_, bindparam, text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value
from sqlmodel import Session, col, select
from uuid_utils.compat import uuid7

from app.core.database import encode_json_parameters
from app.domain.market_state.models import MarketState
from app.domain.market_state.summaries import load_window_summaries
from app.domain.market_state.weights import Balance, Lean
from app.domain.market_state.window import WeighedHeadline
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
# One statement on one JSON parameter takes a third of the time of the ORM's row-by-row writes.
_SAVE_STATEMENT = text("""
    WITH new_changes AS (
        INSERT INTO state_change
        SELECT * FROM json_populate_recordset(NULL::state_change, CAST(:changes AS json))
    ), evaluated_scores AS (
        UPDATE headline_score SET is_evaluated = true
        FROM json_to_recordset(CAST(:scores AS json)) AS score (headline_id uuid, market_id text)
        WHERE (headline_score.headline_id, headline_score.market_id)
            = (score.headline_id, score.market_id)
    )
    UPDATE market_state SET lean = new.lean, net_weight = new.net_weight, strength = new.strength,
        total_weight = new.total_weight, headline_count = new.headline_count,
        last_nonzero_net = new.last_nonzero_net, updated_at = new.updated_at,
        revision = new.revision, correction_ids = '{}'
    FROM json_populate_recordset(NULL::market_state, CAST(:states AS json)) AS new
    WHERE market_state.market_id = new.market_id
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
    # Those that no earlier evaluation weighed, heaviest first.
    new_headlines: list[WeighedHeadline]
    # The corrections and retractions since the previous evaluation.
    correction_ids: list[UUID]

    def is_caused_by_correction(self, causes: Sequence[WeighedHeadline]) -> bool:
        """Whether a correction took effect, and every new headline in `causes` is one."""
        return bool(self.correction_ids) and all(
            headline.headline_id in self.correction_ids for headline in causes
        )

    @property
    def has_lost_headlines(self) -> bool:
        """Whether a headline left the window, by expiry or by a correction."""
        return self.balance.headline_count - len(self.new_headlines) != self.previous_headline_count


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
    summaries = load_window_summaries(session, [state.market_id for state in locked_states], now)
    evaluations = []
    change_rows = []
    state_rows = []
    for state in locked_states:
        summary = summaries[state.market_id]
        evaluation = Evaluation(
            market_id=state.market_id,
            previous_net=state.net_weight,
            previous_nonzero_net=state.last_nonzero_net,
            previous_headline_count=state.headline_count,
            previous_updated_at=state.updated_at,
            balance=summary.balance,
            new_headlines=summary.new_headlines,
            correction_ids=state.correction_ids,
        )
        if evaluation.new_headlines or evaluation.has_lost_headlines or state.correction_ids:
            evaluations.append(evaluation)
            if _has_visible_change(state, evaluation.balance):
                change_rows.append(_build_change_row(evaluation, now))
            state_rows.append(_apply_balance(state, evaluation.balance, now))
    if evaluations:
        rows = {"states": state_rows, "changes": change_rows, "scores": _list_new_keys(evaluations)}
        session.connection().execute(_SAVE_STATEMENT, encode_json_parameters(rows))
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
    summaries = load_window_summaries(session, resumed_market_ids, now)
    return [
        project_state(state, summaries[state.market_id].balance, now)
        if state.market_id in summaries
        else state
        for state in states
    ]


def project_state(state: MarketState, balance: Balance, now: datetime) -> MarketState:
    """Return an unsaved copy of `state` that holds `balance`."""
    projected_state = MarketState(**state.model_dump())
    _apply_balance(projected_state, balance, now)
    projected_state.revision = state.revision
    return projected_state


def _build_change_row(evaluation: Evaluation, now: datetime) -> dict[str, object]:
    balance, new_headlines = evaluation.balance, evaluation.new_headlines
    return {
        "id": uuid7(),
        "market_id": evaluation.market_id,
        "changed_at": now,
        "lean": balance.lean.name,
        "net_weight": balance.net_weight,
        "strength": balance.strength,
        "headline_id": new_headlines[0].headline_id if new_headlines else None,
        "is_correction": evaluation.is_caused_by_correction(new_headlines),
    }


def _has_visible_change(state: MarketState, balance: Balance) -> bool:
    current_values = (balance.lean, balance.net_weight, balance.strength)
    return current_values != (state.lean, state.net_weight, state.strength)


def _apply_balance(state: MarketState, balance: Balance, now: datetime) -> dict[str, object]:
    """Update `state` without marking it for an ORM flush, and return its row to save."""
    is_net_kept = balance.net_weight == 0 and balance.lean != Lean.QUIET
    values = {
        "lean": balance.lean,
        "net_weight": balance.net_weight,
        "strength": balance.strength,
        "total_weight": float(balance.total_weight),
        "headline_count": balance.headline_count,
        "last_nonzero_net": state.last_nonzero_net if is_net_kept else balance.net_weight,
        "updated_at": now,
        "revision": uuid4(),
        "correction_ids": [],
    }
    for name, value in values.items():
        set_committed_value(state, name, value)
    return values | {"market_id": state.market_id, "lean": balance.lean.name}


def _list_new_keys(evaluations: Sequence[Evaluation]) -> list[dict[str, object]]:
    return [
        {"headline_id": headline.headline_id, "market_id": evaluation.market_id}
        for evaluation in evaluations
        for headline in evaluation.new_headlines
    ]
