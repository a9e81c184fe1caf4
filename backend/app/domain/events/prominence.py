"""Ranks a market's events by how well each tells a trader what happened."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import Row, text
from sqlmodel import Session

from app.domain.events.schemas import MarketEvent
from app.scoring.drivers import COMMENTARY_DRIVERS, MARKET_NEWS, get_driver_label
from app.scoring.types import Direction

# Bounds the work: only this many of a period's newest events are ranked.
MAX_CANDIDATE_COUNT = 400
LEAD_HALF_LIFE = timedelta(hours=12)


class Period(NamedTuple):
    """The events of a market that began after `start`, up to and including `end`."""

    market_id: str
    start: datetime
    end: datetime
    # Events on this side count half. None counts both sides alike.
    opposing_direction: Direction | None = None


# A major event counts up to three times, by its relevance, and at least as a report of strength 60.
# A rate decision leads the markets that it bears on directly, even as an expected hold.
# Other events count a fifth when they only describe the price, and a tenth when neutral.
_RANKING_QUERY = text("""
    SELECT period.number, ranked.*
    FROM unnest(
        CAST(:market_id AS text[]), CAST(:start AS timestamptz[]), CAST(:end AS timestamptz[]),
        CAST(:opposing_direction AS text[])
    ) WITH ORDINALITY AS period (market_id, starts_at, ends_at, opposing_direction, number)
    CROSS JOIN LATERAL (
        SELECT event.id, event.headline_id, event.title, event.first_published_at,
            event.report_count, event.major_at IS NOT NULL AS is_major,
            effect.direction, effect.driver,
            CASE
                WHEN event.major_at IS NOT NULL THEN greatest(
                    greatest(3 * relevance, 1) * greatest(weight, 60 * relevance),
                    CASE WHEN event.kind = 'RATE_DECISION' AND relevance >= 0.4
                        AND driver IS DISTINCT FROM :generic_driver THEN 400 END
                )
                WHEN direction = 'NEUTRAL' THEN weight / 10
                WHEN driver = ANY(:commentary_drivers) THEN weight / 5
                ELSE weight
            END
            * CASE WHEN CAST(direction AS text) = opposing_direction THEN 0.5 ELSE 1 END
            * power(
                0.5, date_part('epoch', ends_at - effect.first_published_at) / :half_life_seconds
            ) AS prominence
        FROM (
            SELECT * FROM event_market
            WHERE market_id = period.market_id AND relevance > 0
                AND first_published_at > starts_at AND first_published_at <= ends_at
            ORDER BY first_published_at DESC LIMIT :candidate_count
        ) AS effect
        -- LIMIT keeps this a key lookup, where a join could scan the whole table.
        CROSS JOIN LATERAL (SELECT * FROM news_event WHERE id = effect.event_id LIMIT 1) AS event
        WHERE NOT event.is_withdrawn AND (event.major_at IS NOT NULL OR NOT :is_major_only)
        ORDER BY prominence DESC, event.id DESC LIMIT :event_count
    ) AS ranked
    ORDER BY ranked.prominence DESC, ranked.id DESC
""")


def rank_events(
    session: Session,
    periods: Sequence[Period],
    event_count: int,
    half_life: timedelta,
    *,
    is_major_only: bool = False,
) -> list[tuple[Period, MarketEvent]]:
    """Return up to `event_count` events of each period, most prominent first across periods.

    An event's prominence halves for each `half_life` from its start to its period's end.
    """
    parameters = {
        "market_id": [period.market_id for period in periods],
        "start": [period.start for period in periods],
        "end": [period.end for period in periods],
        "opposing_direction": [
            period.opposing_direction and period.opposing_direction.name for period in periods
        ],
        "commentary_drivers": list(COMMENTARY_DRIVERS),
        "generic_driver": MARKET_NEWS,
        "half_life_seconds": half_life.total_seconds(),
        "candidate_count": MAX_CANDIDATE_COUNT,
        "event_count": event_count,
        "is_major_only": is_major_only,
    }
    rows = session.connection().execute(_RANKING_QUERY, parameters)
    return [(periods[row.number - 1], _build_event(row)) for row in rows]


def find_lead_events(session: Session, periods: Sequence[Period]) -> dict[str, MarketEvent]:
    """Return the most prominent event by market id. `periods` holds one period per market."""
    ranked_events = rank_events(session, periods, 1, LEAD_HALF_LIFE)
    return {period.market_id: event for period, event in ranked_events}


def list_major_events(session: Session, period: Period) -> list[MarketEvent]:
    """Return the major events of `period`, newest first."""
    ranked_events = rank_events(
        session, [period], MAX_CANDIDATE_COUNT, LEAD_HALF_LIFE, is_major_only=True
    )
    events = (event for _, event in ranked_events)
    return sorted(events, key=lambda event: (event.first_published_at, event.id), reverse=True)


def _build_event(row: Row[Any]) -> MarketEvent:
    return MarketEvent(
        id=row.id,
        headline_id=row.headline_id,
        title=row.title,
        first_published_at=row.first_published_at,
        is_major=row.is_major,
        report_count=row.report_count,
        direction=Direction[row.direction],
        driver_label=row.driver and get_driver_label(row.driver),
    )
