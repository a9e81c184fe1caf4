"""Builds day charts from state changes and quotes, in one query for any number of markets."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import text
from sqlmodel import Session

from app.features.analysis.focus.schemas import ChartPoint, DayChart
from app.features.analysis.focus.trading_day import TradingDay

# A busier day keeps its largest steps, so a response has a bounded size.
MAX_STEP_COUNT = 24

_POINTS_ADAPTER = TypeAdapter(list[ChartPoint])
# For each market: the day's largest steps, and a sample at each hour and at the end. The last
# change before the day gives the first step its size. JSON parses several times faster than rows.
_POINTS_QUERY = text("""
    SELECT day.market_id, CAST(json_agg(detail ORDER BY point.time, point.id) AS text) AS points
    FROM unnest(
        CAST(:market_ids AS text[]), CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])
    ) AS day (market_id, starts_at, ends_at)
    CROSS JOIN LATERAL (
        WITH change AS (
            (
                SELECT * FROM state_change
                WHERE market_id = day.market_id AND changed_at < starts_at
                ORDER BY changed_at DESC, id DESC LIMIT 1
            )
            UNION ALL
            SELECT * FROM state_change
            WHERE market_id = day.market_id AND changed_at BETWEEN starts_at AND ends_at
        ),
        step AS (
            SELECT * FROM (
                SELECT changed_at AS time, id, net_weight,
                    net_weight - lag(net_weight, 1, 0) OVER (ORDER BY changed_at, id) AS net_change,
                    is_correction, headline_id
                FROM change
            ) AS sized_change
            WHERE time >= starts_at AND net_change <> 0
            ORDER BY abs(net_change) DESC, time DESC LIMIT :max_step_count
        ),
        sample (time) AS (
            SELECT generate_series(starts_at, ends_at, interval '1 hour')
            UNION SELECT ends_at
        )
        SELECT * FROM step
        UNION ALL
        SELECT time, NULL, coalesce(state.net_weight, 0), 0, false, NULL
        FROM sample
        LEFT JOIN LATERAL (
            SELECT net_weight FROM state_change
            WHERE market_id = day.market_id AND changed_at <= sample.time
            ORDER BY changed_at DESC, id DESC LIMIT 1
        ) AS state ON true
        WHERE (time, state.net_weight) NOT IN (SELECT time, net_weight FROM step)
            OR state.net_weight IS NULL
    ) AS point
    CROSS JOIN LATERAL (
        SELECT point.time, point.net_weight, point.net_change, point.is_correction,
            point.headline_id,
            (SELECT title FROM headline WHERE id = point.headline_id) AS headline_title,
            -- Without a lower bound an index scan reads its whole page, so that comes second.
            CAST(coalesce(
                (
                    SELECT price FROM price_quote
                    WHERE market_id = day.market_id
                        AND quoted_at BETWEEN point.time - interval '5 minutes' AND point.time
                    ORDER BY quoted_at DESC LIMIT 1
                ),
                (
                    SELECT price FROM price_quote
                    WHERE market_id = day.market_id AND quoted_at <= point.time
                    ORDER BY quoted_at DESC LIMIT 1
                )
            ) AS float) AS price
    ) AS detail
    GROUP BY day.market_id
""")


def build_charts(
    session: Session, days: Mapping[str, TradingDay], now: datetime
) -> dict[str, DayChart]:
    """Return the chart of each market id's day, up to `now`."""
    parameters = {
        "market_ids": list(days),
        "starts": [day.starts_at for day in days.values()],
        "ends": [min(day.ends_at, now) for day in days.values()],
        "max_step_count": MAX_STEP_COUNT,
    }
    points: dict[str, list[ChartPoint]] = defaultdict(list)
    for row in session.connection().execute(_POINTS_QUERY, parameters):
        points[row.market_id] = _POINTS_ADAPTER.validate_json(row.points)
    return {
        market_id: DayChart(**day._asdict(), points=points[market_id])
        for market_id, day in days.items()
    }
