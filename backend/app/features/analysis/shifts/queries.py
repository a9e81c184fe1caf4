"""Loads shifts for any number of markets in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, select

from app.domain.headlines.models import Headline
from app.domain.market_state.weights import Lean
from app.domain.market_state.window import WINDOW_DURATION, get_desk_time
from app.features.analysis.schemas import HeadlineLink, HeadlineLinks
from app.features.analysis.shifts.shift import DriverFlow, ExplainedShift, Shift, StatePoint
from app.markets.catalog import get_catalog
from app.scoring.types import Direction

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

# Sums the scores that are in only one of a market's two windows, as `load_windows` defines them.
_FLOWS_QUERY = text("""
    SELECT lookup.market_id, flow.*
    FROM unnest(
        CAST(:market_ids AS text[]), CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])
    ) AS lookup (market_id, starts_at, ends_at)
    JOIN LATERAL (
        SELECT is_in_last AS is_arrival, direction, driver, sum(weight) AS weight,
            count(*) AS headline_count, max(weight) AS heaviest_weight,
            (array_agg(headline_id ORDER BY weight DESC, headline_id DESC))[1] AS headline_id
        FROM (
            SELECT headline_id, direction, driver, strength * CAST(relevance AS numeric) AS weight,
                greatest(published_at, scored_at) <= starts_at
                    AND coalesce(corrected_at > starts_at, true) AS is_in_first,
                published_at > ends_at - :window AND scored_at <= ends_at
                    AND coalesce(corrected_at > ends_at, true) AS is_in_last
            FROM headline_score
            WHERE market_id = lookup.market_id
                AND published_at > starts_at - :window AND published_at <= ends_at
        ) AS score
        WHERE is_in_first <> is_in_last
        GROUP BY is_in_last, direction, driver
    ) AS flow ON true
""")


def load_states_at(
    session: Session, market_ids: Collection[str], time: datetime
) -> dict[str, StatePoint]:
    """Return each market's state at `time`; one without history is quiet, at a net of 0."""
    states = dict.fromkeys(market_ids, StatePoint())
    parameters = {"market_ids": list(market_ids), "time": time}
    for row in session.connection().execute(_STATES_AT_QUERY, parameters):
        states[row.market_id] = StatePoint(Lean[row.lean], *row[2:])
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
    """Add the headlines that entered or left each window. A paused desk's window stands still."""
    markets = [get_catalog()[shift.market_id] for shift in shifts]
    parameters = {
        "market_ids": [market.symbol for market in markets],
        "starts": [get_desk_time(market, start) for market in markets],
        "ends": [get_desk_time(market, end) for market in markets],
        "window": WINDOW_DURATION,
    }
    flows: dict[str, list[DriverFlow]] = defaultdict(list)
    for market_id, is_arrival, direction, *sums in session.connection().execute(
        _FLOWS_QUERY, parameters
    ):
        flows[market_id].append(DriverFlow(is_arrival, Direction[direction], *sums))
    return [
        ExplainedShift(shift.market_id, shift.before, shift.after, flows[shift.market_id])
        for shift in shifts
    ]


def load_headline_links(session: Session, headline_ids: Iterable[UUID | None]) -> HeadlineLinks:
    rows = session.exec(
        select(Headline.id, Headline.title, Headline.source, Headline.published_at).where(
            col(Headline.id).in_(set(filter(None, headline_ids)))
        )
    )
    return {
        headline_id: HeadlineLink(
            headline_id=headline_id, title=title, source=source, published_at=published_at
        )
        for headline_id, title, source, published_at in rows
    }
