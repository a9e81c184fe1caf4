"""Sample prices: a function of market and time alone, so they owe nothing to the sample news."""

import tomllib
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from functools import cache
from math import exp, prod, sqrt
from pathlib import Path

from app.domain.prices.moves import DEFAULT_DAILY_MOVE_PCT
from app.markets.catalog import CatalogMarket
from app.markets.hours import find_last_close
from dev.samples.noise import calculate_noise

SECONDS_PER_DAY = 86_400
# Each curve's amplitude grows with the root of its period, as a random walk's does.
PERIODS_SECONDS = (170, 1_100, 6_700, 31_000, 140_000, 900_000)
# Derived from the dollar pairs, so that the crosses agree with them: (numerators, denominators).
CROSS_RATES = {
    "EURGBP": (["EURUSD"], ["GBPUSD"]),
    "EURJPY": (["EURUSD", "USDJPY"], []),
    "GBPJPY": (["GBPUSD", "USDJPY"], []),
    "EURCHF": (["EURUSD", "USDCHF"], []),
    "AUDJPY": (["AUDUSD", "USDJPY"], []),
}
# Markets that follow another market's curve.
SHARED_CURVES = {"BRENT": "WTI"}


@cache
def _load_levels() -> dict[str, float]:
    return tomllib.loads((Path(__file__).parent / "levels.toml").read_text())


def calculate_price(market: CatalogMarket, time: datetime) -> Decimal:
    numerators, denominators = CROSS_RATES.get(market.symbol, ([market.symbol], []))
    daily_move = float(DEFAULT_DAILY_MOVE_PCT[market.asset_class]) / 100
    price = prod(_calculate_curve(symbol, daily_move, time) for symbol in numerators) / prod(
        _calculate_curve(symbol, daily_move, time) for symbol in denominators
    )
    return Decimal(f"{price:.{market.price_precision}f}")


def _calculate_curve(symbol: str, daily_move: float, time: datetime) -> float:
    seed, seconds = SHARED_CURVES.get(symbol, symbol), time.timestamp()
    deviation = sum(
        sqrt(period / SECONDS_PER_DAY) * calculate_noise(f"{seed}:{period}", seconds / period)
        for period in PERIODS_SECONDS
    )
    return _load_levels()[symbol] * exp(daily_move * deviation)


def build_prices(market: CatalogMarket, times: Iterable[datetime]) -> dict[datetime, Decimal]:
    """Return the last trade at each of `times`, which is the close while the market is closed."""
    trade_times = {find_last_close(market, time) or time for time in times}
    return {time: calculate_price(market, time) for time in sorted(trade_times)}


def list_grid_times(start: datetime, end: datetime, step: timedelta) -> list[datetime]:
    """Return the multiples of `step` since the Unix epoch that lie in (start, end]."""
    epoch = datetime.fromtimestamp(0, UTC)
    indexes = range((start - epoch) // step + 1, (end - epoch) // step + 1)
    return [epoch + index * step for index in indexes]
