"""Chooses a chart's times, whose count does not depend on the stored data."""

from datetime import UTC, datetime, timedelta
from math import ceil
from typing import NamedTuple

from app.domain.prices.daily import find_trading_days
from app.features.chart.schemas import ChartRange
from app.markets.catalog import CatalogMarket
from app.markets.hours import is_market_open

EPOCH = datetime.fromtimestamp(0, UTC)
# Closed hours take about one point for this many in trading hours.
OPEN_POINTS_PER_CLOSED_POINT = 3


class Resolution(NamedTuple):
    duration: timedelta
    step: timedelta


class SampleTime(NamedTuple):
    time: datetime
    # The market did not trade at either end of the step up to `time`.
    is_market_closed: bool


RESOLUTIONS = {
    ChartRange.DAY: Resolution(timedelta(days=1), timedelta(minutes=5)),
    ChartRange.WEEK: Resolution(timedelta(weeks=1), timedelta(minutes=30)),
    ChartRange.MONTH: Resolution(timedelta(days=30), timedelta(hours=2)),
}


def list_sample_times(
    market: CatalogMarket, chart_range: ChartRange, end: datetime
) -> list[SampleTime]:
    """Return the times up to `end`. They always cover a whole day's trading hours."""
    duration, step = RESOLUTIONS[chart_range]
    days = find_trading_days(market, end)
    start = min(end - duration, days.subtract_trading_time(end, days.duration))
    start -= (start - EPOCH) % step
    times = [*(start + index * step for index in range(ceil((end - start) / step))), end]
    open_flags = [is_market_open(market, time) for time in times]
    samples = [
        SampleTime(time, not (is_open or was_open))
        for time, is_open, was_open in zip(times, open_flags, [False, *open_flags], strict=False)
    ]
    return _thin_closed_samples(samples)


def _thin_closed_samples(samples: list[SampleTime]) -> list[SampleTime]:
    closed_count = sum(sample.is_market_closed for sample in samples)
    open_count = len(samples) - closed_count
    stride = max(ceil(closed_count * OPEN_POINTS_PER_CLOSED_POINT / max(open_count, 1)), 1)
    *earlier_samples, last_sample = samples
    return [
        *(
            sample
            for index, sample in enumerate(earlier_samples)
            if not sample.is_market_closed or index % stride == 0
        ),
        last_sample,
    ]
