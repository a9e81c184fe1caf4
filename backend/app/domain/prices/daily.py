"""A market's trading days, which the day change and the sparkline are measured over."""

from collections.abc import Mapping
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache
from typing import NamedTuple

from sqlmodel import Session

from app.domain.prices.quotes import Quote, find_quotes_at
from app.markets.calendars import CALENDARS, TradingSession, list_day_sessions
from app.markets.catalog import CatalogMarket, get_catalog
from app.markets.hours import SEARCH_RADIUS_DAYS
from app.markets.pause import FX_ROLLOVER_TIME, NEW_YORK
from app.markets.types import Exchange

# A source stamps a day's last bar at its end, which for hourly bars can follow the close.
CLOSING_QUOTE_DELAY = timedelta(minutes=30)


class TradingDays(NamedTuple):
    """Each spans from its day's first open to its last close."""

    previous: TradingSession
    current: TradingSession

    @property
    def previous_close_time(self) -> datetime:
        """The quote in force at this time is the previous close."""
        return min(self.previous.closes_at + CLOSING_QUOTE_DELAY, self.current.opens_at)

    @property
    def duration(self) -> timedelta:
        return self.current.closes_at - self.current.opens_at

    def subtract_trading_time(self, end: datetime, duration: timedelta) -> datetime:
        """Subtract `duration` from `end`, skipping the closed hours after either day."""
        time = min(end, self.current.closes_at) - duration
        if time >= self.current.opens_at:
            return time
        return time - (self.current.opens_at - self.previous.closes_at)


class DayQuotes(NamedTuple):
    latest: Quote | None
    # None unless the previous trading day has a quote and `latest` is a later one.
    previous_close: Quote | None


def load_day_quotes(session: Session, times: Mapping[str, datetime]) -> dict[str, DayQuotes]:
    """Return the quotes behind each market id's day change at its time, in one query."""
    catalog = get_catalog()
    days = {
        market_id: find_trading_days(catalog[market_id], time) for market_id, time in times.items()
    }
    close_lookups = [(market_id, day.previous_close_time) for market_id, day in days.items()]
    quotes = find_quotes_at(session, [*times.items(), *close_lookups])
    day_quotes = {}
    for market_id, latest, close in zip(times, quotes, quotes[len(times) :], strict=False):
        is_close_usable = (
            close is not None
            and close != latest
            and close.quoted_at >= days[market_id].previous.opens_at
        )
        day_quotes[market_id] = DayQuotes(latest, close if is_close_usable else None)
    return day_quotes


def find_trading_days(market: CatalogMarket, time: datetime) -> TradingDays:
    """Return the last trading day that opened before `time`, and the one before it."""
    days = (day for day in _list_days(market.exchange, time.date()) if day.opens_at < time)
    return TradingDays(current=next(days), previous=next(days))


@lru_cache(maxsize=2048)
def _list_days(exchange: Exchange, utc_date: date) -> tuple[TradingSession, ...]:
    """Return the trading days that may have opened by the end of `utc_date`, newest first."""
    dates = (utc_date + timedelta(days=offset) for offset in range(1, -2 * SEARCH_RADIUS_DAYS, -1))
    return tuple(day for closing_date in dates if (day := _find_day(exchange, closing_date)))


def _find_day(exchange: Exchange, closing_date: date) -> TradingSession | None:
    if exchange == Exchange.CRYPTO:
        # Bitcoin never closes, so its day rolls over with the rest of the macro desk.
        closes_at = datetime.combine(closing_date, FX_ROLLOVER_TIME, NEW_YORK)
        opens_at = closes_at - timedelta(days=1)
        return TradingSession(opens_at.astimezone(UTC), closes_at.astimezone(UTC))
    sessions = list_day_sessions(CALENDARS[exchange], closing_date)
    return TradingSession(sessions[0].opens_at, sessions[-1].closes_at) if sessions else None
