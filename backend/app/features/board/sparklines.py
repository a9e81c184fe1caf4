"""The prices of a market's last day of trading."""

from collections.abc import Collection
from datetime import UTC, datetime
from functools import lru_cache

from sqlalchemy import text
from sqlmodel import Session

from app.core.database import encode_json_parameters
from app.domain.market_state.window import get_desk_time
from app.domain.prices.daily import TradingDays, find_trading_days
from app.domain.prices.models import StockSplit
from app.domain.prices.moves import calculate_split_ratio, load_splits
from app.markets.catalog import get_catalog

SAMPLE_COUNT = 32

# One row for each market: a board's thousand samples would cost far more as rows of their own.
# Each sample is the last quote since the previous sample. That keeps the index range short, and a
# source that quotes less often than the samples draws no steps.
_SAMPLES_QUERY = text("""
    SELECT market_id, json_agg(price ORDER BY quoted_at) AS prices,
        json_agg(date_part('epoch', quoted_at) ORDER BY quoted_at) AS timestamps
    FROM json_to_recordset(CAST(:lookups AS json))
        AS lookup (market_id text, starts_at timestamptz, times timestamptz[]),
    unnest(times, CAST('-infinity' AS timestamptz) || trim_array(times, 1))
        AS sample (time, previous_time),
    LATERAL (
        SELECT quoted_at, price FROM price_quote
        WHERE market_id = lookup.market_id AND quoted_at BETWEEN starts_at AND time
            AND quoted_at > previous_time
        ORDER BY quoted_at DESC LIMIT 1
    ) AS quote
    GROUP BY market_id
""")


def load_sparklines(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, list[float]]:
    """Return up to SAMPLE_COUNT prices by market id, oldest first and ending with the latest."""
    catalog = get_catalog()
    ends = {market_id: get_desk_time(catalog[market_id], now) for market_id in market_ids}
    lookups = []
    for market_id, end in ends.items():
        days = find_trading_days(catalog[market_id], end)
        times = _list_sample_times(days, end)
        lookups.append(
            {"market_id": market_id, "starts_at": days.previous.opens_at, "times": times}
        )
    splits = load_splits(session, market_ids)
    sparklines: dict[str, list[float]] = {market_id: [] for market_id in market_ids}
    parameters = encode_json_parameters({"lookups": lookups})
    for row in session.connection().execute(_SAMPLES_QUERY, parameters):
        prices = _adjust_prices(
            row.prices, row.timestamps, splits[row.market_id], ends[row.market_id]
        )
        precision = catalog[row.market_id].price_precision
        sparklines[row.market_id] = [round(price, precision) for price in prices]
    return sparklines


def _adjust_prices(
    prices: list[float], timestamps: list[float], splits: list[StockSplit], end: datetime
) -> list[float]:
    if not splits:
        return prices
    times = (datetime.fromtimestamp(timestamp, UTC) for timestamp in timestamps)
    return [
        price / float(calculate_split_ratio(splits, time, end))
        for price, time in zip(prices, times, strict=True)
    ]


# The markets of one exchange share their times.
@lru_cache(maxsize=32)
def _list_sample_times(days: TradingDays, end: datetime) -> list[datetime]:
    """Spread the samples over one day's trading hours, completed from the previous day's end."""
    step_count = SAMPLE_COUNT - 1
    durations = (days.duration * index / step_count for index in range(step_count, 0, -1))
    return [*(days.subtract_trading_time(end, duration) for duration in durations), end]
