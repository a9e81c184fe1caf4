"""Loads shifts for any number of markets in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import DateTime, Row, any_, bindparam, select, text
from sqlmodel import Session, col

from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.weights import Lean
from app.domain.market_state.window import WINDOW_DURATION, build_window_condition, get_desk_time
from app.domain.reads.models import TriggerType
from app.features.analysis.schemas import HeadlineLink, HeadlineLinks
from app.features.analysis.shifts.shift import ExplainedShift, ScoreChange, Shift, StatePoint
from app.markets.catalog import get_catalog

# One index probe for each market, however long the history is.
_STATES_AT_QUERY = text("""
    SELECT state.market_id, state.lean, state.net_weight, state.strength, state.changed_at
    FROM unnest(CAST(:market_ids AS text[])) AS lookup (market_id)
    JOIN LATERAL (
        SELECT * FROM state_change
        WHERE market_id = lookup.market_id AND changed_at <= :time
        ORDER BY changed_at DESC, id DESC LIMIT 1
    ) AS state ON true
""")

_START = bindparam("start", type_=DateTime(timezone=True))
_END = bindparam("end", type_=DateTime(timezone=True))
_IS_ARRIVAL = build_window_condition(_END).self_group()
# The scores that are in exactly one of the two windows.
_CHANGES_QUERY = select(
    _IS_ARRIVAL.label("is_arrival"),
    col(HeadlineScore.market_id),
    col(HeadlineScore.headline_id),
    col(HeadlineScore.published_at),
    col(HeadlineScore.corrected_at),
    col(HeadlineScore.direction),
    col(HeadlineScore.driver),
    col(HeadlineScore.weight),
    select(col(Headline.event_id))
    .where(col(Headline.id) == HeadlineScore.headline_id)
    .label("event_id"),
).where(
    col(HeadlineScore.market_id) == any_(bindparam("market_ids")),
    # Bounds the index range.
    col(HeadlineScore.published_at).between(_START - WINDOW_DURATION, _END),
    build_window_condition(_START).self_group() != _IS_ARRIVAL,
)


def load_states_at(
    session: Session, market_ids: Collection[str], time: datetime
) -> dict[str, StatePoint]:
    """Return each market's state at `time`; one without history is quiet, at a net of 0."""
    states = dict.fromkeys(market_ids, StatePoint())
    parameters = {"market_ids": list(market_ids), "time": time}
    for row in session.connection().execute(_STATES_AT_QUERY, parameters):
        states[row.market_id] = StatePoint(
            Lean[row.lean], row.net_weight, row.strength, row.changed_at
        )
    return states


def load_shifts(
    session: Session, market_ids: Collection[str], start: datetime, end: datetime
) -> list[Shift]:
    before = load_states_at(session, market_ids, start)
    after = load_states_at(session, market_ids, end)
    return [Shift(market_id, before[market_id], after[market_id]) for market_id in market_ids]


def explain_shifts(
    session: Session, shifts: Sequence[Shift], start: datetime, end: datetime
) -> list[ExplainedShift]:
    """Add the scores that entered or left each window. A paused desk's window does not move."""
    market_ids_by_interval: dict[tuple[datetime, datetime], list[str]] = defaultdict(list)
    for shift in shifts:
        market = get_catalog()[shift.market_id]
        interval = (get_desk_time(market, start), get_desk_time(market, end))
        market_ids_by_interval[interval].append(shift.market_id)
    changes: dict[str, list[ScoreChange]] = defaultdict(list)
    for (desk_start, desk_end), market_ids in market_ids_by_interval.items():
        parameters = {"market_ids": market_ids, "start": desk_start, "end": desk_end}
        for row in session.connection().execute(_CHANGES_QUERY, parameters).all():
            changes[row.market_id].append(_build_change(row, desk_end))
    return [
        ExplainedShift(shift.market_id, shift.before, shift.after, changes[shift.market_id])
        for shift in shifts
    ]


def _build_change(row: Row[*tuple[Any, ...]], end: datetime) -> ScoreChange:
    if row.is_arrival:
        cause = TriggerType.HEADLINE
    elif row.corrected_at and row.corrected_at <= min(end, row.published_at + WINDOW_DURATION):
        cause = TriggerType.CORRECTION
    else:
        cause = TriggerType.EXPIRY
    return ScoreChange(
        cause=cause,
        headline_id=row.headline_id,
        event_id=row.event_id,
        direction=row.direction,
        driver=row.driver,
        weight=row.weight,
    )


def load_headline_links(session: Session, headline_ids: Iterable[UUID | None]) -> HeadlineLinks:
    rows = session.connection().execute(
        select(
            col(Headline.id), col(Headline.title), col(Headline.source), col(Headline.published_at)
        ).where(col(Headline.id).in_(set(filter(None, headline_ids))))
    )
    return {
        row.id: HeadlineLink(
            headline_id=row.id, title=row.title, source=row.source, published_at=row.published_at
        )
        for row in rows
    }
