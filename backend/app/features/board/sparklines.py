"""The prices of a market's last day of trading."""

from collections.abc import Collection
from datetime import datetime

from sqlmodel import Session

from app.domain.market_state.window import get_desk_time
from app.domain.prices.daily import TradingDays, find_trading_days
from app.domain.prices.moves import adjust_price, load_splits
from app.domain.prices.quotes import Quote, find_quotes_at
from app.markets.catalog import get_catalog

SAMPLE_COUNT = 32


def load_sparklines(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, list[float]]:
    """Return up to SAMPLE_COUNT prices by market id, oldest first and ending with the latest."""
    catalog = get_catalog()
    ends = {market_id: get_desk_time(catalog[market_id], now) for market_id in market_ids}
    days = {
        market_id: find_trading_days(catalog[market_id], end) for market_id, end in ends.items()
    }
    lookups = [
        (market_id, time)
        for market_id, end in ends.items()
        for time in _list_sample_times(days[market_id], end)
    ]
    quotes: dict[str, list[Quote]] = {market_id: [] for market_id in market_ids}
    # A source that quotes less often than the samples would otherwise draw steps.
    for quote in dict.fromkeys(find_quotes_at(session, lookups)):
        if quote and quote.quoted_at >= days[quote.market_id].previous.opens_at:
            quotes[quote.market_id].append(quote)
    splits = load_splits(session, market_ids)
    return {
        market_id: [
            round(
                float(adjust_price(quote, splits[market_id], ends[market_id])),
                catalog[market_id].price_precision,
            )
            for quote in market_quotes
        ]
        for market_id, market_quotes in quotes.items()
    }


def _list_sample_times(days: TradingDays, end: datetime) -> list[datetime]:
    """Spread the samples over one day's trading hours, completed from the previous day's end."""
    step_count = SAMPLE_COUNT - 1
    durations = (days.duration * index / step_count for index in range(step_count, 0, -1))
    return [*(days.subtract_trading_time(end, duration) for duration in durations), end]
