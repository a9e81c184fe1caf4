"""Builds a market's chart of price, net weight and events."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise

from sqlalchemy import text
from sqlmodel import Session

from app.domain.events.prominence import Period, rank_events
from app.domain.events.schemas import MarketEvent
from app.domain.market_state.window import get_desk_time
from app.domain.prices.moves import adjust_price, load_splits
from app.domain.prices.quotes import find_quotes_at
from app.features.chart.sampling import SampleTime, list_sample_times
from app.features.chart.schemas import ChartRange, MarketChart, MarketChartPoint, PricedEvent
from app.features.price_moves import load_price_moves
from app.markets.catalog import CatalogMarket

# Events are ranked within equal parts of the chart's width, so that markers spread over it.
PERIOD_COUNT = 12
EVENTS_PER_PERIOD = 3

_NET_WEIGHTS_QUERY = text("""
    SELECT coalesce((
        SELECT net_weight FROM state_change
        WHERE market_id = :market_id AND changed_at <= sample.time
        ORDER BY changed_at DESC, id DESC LIMIT 1
    ), 0)
    FROM unnest(CAST(:times AS timestamptz[])) WITH ORDINALITY AS sample (time, number)
    ORDER BY sample.number
""")


def build_market_chart(
    session: Session, market: CatalogMarket, chart_range: ChartRange, now: datetime
) -> MarketChart:
    """A paused market's chart ends where the pause began."""
    end = get_desk_time(market, now)
    samples = list_sample_times(market, chart_range, end)
    ranked_events = rank_events(
        session, _split_into_periods(market.symbol, samples), EVENTS_PER_PERIOD, timedelta.max
    )
    return MarketChart(
        symbol=market.symbol,
        range=chart_range,
        points=_load_points(session, market.symbol, samples),
        events=price_events(session, market.symbol, [event for _, event in ranked_events], end),
    )


def price_events(
    session: Session, market_id: str, events: Sequence[MarketEvent], end: datetime
) -> list[PricedEvent]:
    """Add the move from each event's first report to `end`."""
    starts = [(market_id, event.first_published_at) for event in events]
    return [
        PricedEvent(**dict(event), change_pct=change_pct)
        for event, change_pct in zip(events, load_price_moves(session, starts, end), strict=True)
    ]


def _split_into_periods(market_id: str, samples: Sequence[SampleTime]) -> list[Period]:
    last_index = len(samples) - 1
    bounds = (samples[last_index * index // PERIOD_COUNT].time for index in range(PERIOD_COUNT + 1))
    return [Period(market_id, start, end) for start, end in pairwise(bounds)]


def _load_points(
    session: Session, market_id: str, samples: Sequence[SampleTime]
) -> list[MarketChartPoint]:
    times = [sample.time for sample in samples]
    quotes = find_quotes_at(session, [(market_id, time) for time in times])
    splits = load_splits(session, [market_id])[market_id]
    parameters = {"market_id": market_id, "times": times}
    net_weights = session.connection().scalars(_NET_WEIGHTS_QUERY, parameters).all()
    points = []
    previous_quote = None
    for sample, quote, net_weight in zip(samples, quotes, net_weights, strict=True):
        is_priced = quote != previous_quote or sample.is_market_closed or sample is samples[-1]
        points.append(
            MarketChartPoint(
                time=sample.time,
                price=float(adjust_price(quote, splits, times[-1]))
                if quote and is_priced
                else None,
                net_weight=net_weight,
                is_market_closed=sample.is_market_closed,
            )
        )
        previous_quote = quote
    return points
