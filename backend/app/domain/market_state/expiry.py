"""Forecasts how a window changes as its headlines expire, if no news arrives."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from app.domain.market_state.weights import Balance, calculate_balance
from app.domain.market_state.window import WINDOW_DURATION, WeighedHeadline
from app.markets.catalog import CatalogMarket
from app.markets.pause import find_pause


class Expiry(NamedTuple):
    time: datetime
    # Of the headlines that stay after `time`.
    remaining_balance: Balance


def find_expiry_time(market: CatalogMarket, published_at: datetime) -> datetime:
    """Return when a headline leaves the window. A paused desk keeps it until the pause ends."""
    time = published_at + WINDOW_DURATION
    pause = find_pause(market.desk, time)
    return pause.ends_at if pause else time


def list_expiries(market: CatalogMarket, window: Iterable[WeighedHeadline]) -> list[Expiry]:
    """Return each time at which headlines leave `window`, earliest first."""
    headlines_by_time: dict[datetime, list[WeighedHeadline]] = defaultdict(list)
    for headline in window:
        headlines_by_time[find_expiry_time(market, headline.published_at)].append(headline)
    expiries = []
    remaining_balance = calculate_balance([])
    for time in sorted(headlines_by_time, reverse=True):
        expiries.append(Expiry(time, remaining_balance))
        remaining_balance = _add_balances(
            remaining_balance, calculate_balance(headlines_by_time[time])
        )
    return expiries[::-1]


def _add_balances(first: Balance, second: Balance) -> Balance:
    return Balance(
        bull_weight=first.bull_weight + second.bull_weight,
        bear_weight=first.bear_weight + second.bear_weight,
        neutral_weight=first.neutral_weight + second.neutral_weight,
        headline_count=first.headline_count + second.headline_count,
        has_directional_headline=first.has_directional_headline or second.has_directional_headline,
    )
