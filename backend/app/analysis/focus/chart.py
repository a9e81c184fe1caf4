"""Builds day charts from state changes and quotes."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from heapq import nlargest
from math import ceil
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from app.analysis.focus.schemas import ChartPoint, DayChart
from app.analysis.focus.trading_day import TradingDay
from app.prices.quotes import find_quotes_at

# A busier day keeps its largest steps, so a response has a bounded size.
MAX_STEP_COUNT = 48
SAMPLE_INTERVAL = timedelta(hours=1)

# Each market's last change before its day, then the day's changes, with the step of each.
_STEPS_QUERY = text("""
    SELECT step.*, headline.title
    FROM unnest(
        CAST(:market_ids AS text[]), CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])
    ) AS lookup (market_id, starts_at, ends_at)
    JOIN LATERAL (
        SELECT market_id, id, changed_at, net_weight,
            net_weight - lag(net_weight, 1, 0) OVER (ORDER BY changed_at, id) AS net_change,
            headline_id
        FROM (
            (
                SELECT * FROM state_change
                WHERE market_id = lookup.market_id AND changed_at < starts_at
                ORDER BY changed_at DESC, id DESC LIMIT 1
            )
            UNION ALL
            SELECT * FROM state_change
            WHERE market_id = lookup.market_id AND changed_at BETWEEN starts_at AND ends_at
        ) AS change
    ) AS step ON step.net_change <> 0
    LEFT JOIN headline ON headline.id = step.headline_id
    ORDER BY step.changed_at, step.id
""")


class Step(NamedTuple):
    time: datetime
    net_weight: int
    net_change: int = 0
    headline_id: UUID | None = None
    headline_title: str | None = None


def build_charts(
    session: Session, days: Mapping[str, TradingDay], now: datetime
) -> dict[str, DayChart]:
    """Return the chart of each market id's day, up to `now`."""
    steps = _load_steps(session, days, now)
    series = {
        market_id: select_points(steps[market_id], day.starts_at, min(day.ends_at, now))
        for market_id, day in days.items()
    }
    lookups = [(market_id, step.time) for market_id, points in series.items() for step in points]
    quotes = dict(zip(lookups, find_quotes_at(session, lookups), strict=True))
    return {
        market_id: DayChart(
            **day._asdict(),
            points=[
                ChartPoint(
                    **step._asdict(),
                    price=float(quote.price) if (quote := quotes[market_id, step.time]) else None,
                )
                for step in series[market_id]
            ],
        )
        for market_id, day in days.items()
    }


def _load_steps(
    session: Session, days: Mapping[str, TradingDay], now: datetime
) -> dict[str, list[Step]]:
    parameters = {
        "market_ids": list(days),
        "starts": [day.starts_at for day in days.values()],
        "ends": [min(day.ends_at, now) for day in days.values()],
    }
    steps: dict[str, list[Step]] = defaultdict(list)
    for market_id, _, *columns in session.connection().execute(_STEPS_QUERY, parameters).all():
        steps[market_id].append(Step(*columns))
    return steps


def select_points(steps: Sequence[Step], start: datetime, end: datetime) -> list[Step]:
    """Return the largest steps since `start`, and the net at `start`, each hour and `end`.

    `steps` is in time order, and may begin with one step before `start`.
    """
    times = [step.time for step in steps]
    opening_net = steps[0].net_weight if steps and steps[0].time < start else 0
    day_indices = [index for index, time in enumerate(times) if time >= start]
    kept_indices = nlargest(MAX_STEP_COUNT, day_indices, lambda each: abs(steps[each].net_change))
    points = [Step(start, opening_net), *(steps[index] for index in sorted(kept_indices))]

    hour_count = ceil((end - start) / SAMPLE_INTERVAL)
    for time in [*(start + hour * SAMPLE_INTERVAL for hour in range(1, hour_count)), end]:
        step_count = bisect_right(times, time)
        is_on_kept_step = step_count - 1 in kept_indices and times[step_count - 1] == time
        if not is_on_kept_step:
            points.append(Step(time, steps[step_count - 1].net_weight if step_count else 0))
    return sorted(points, key=lambda point: point.time)
