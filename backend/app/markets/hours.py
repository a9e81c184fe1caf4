"""Whether a market trades at a given time, and when it last closed and next opens."""

from bisect import bisect_right
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache
from operator import attrgetter

from app.markets.calendars import CALENDARS, TradingSession, list_day_sessions
from app.markets.catalog import CatalogMarket
from app.markets.types import Exchange

# Longer than any exchange's longest closure (Tokyo's ten days in 2019).
SEARCH_RADIUS_DAYS = 14
CONTINUOUS_SESSION = TradingSession(
    opens_at=datetime.fromtimestamp(0, UTC), closes_at=datetime.max.replace(tzinfo=UTC)
)


def is_market_open(market: CatalogMarket, now: datetime) -> bool:
    return find_session_start(market, now) is not None


def find_session_start(market: CatalogMarket, now: datetime) -> datetime | None:
    """Return when the current uninterrupted session opened, or None while `market` is closed.

    An FX session spans the whole week. Bitcoin's single session starts at the Unix epoch.
    """
    latest, _ = _find_adjacent_sessions(market.exchange, now)
    return latest.opens_at if now < latest.closes_at else None


def find_last_close(market: CatalogMarket, now: datetime) -> datetime | None:
    """Return when `market` last closed, or None while it is open."""
    latest, _ = _find_adjacent_sessions(market.exchange, now)
    return None if now < latest.closes_at else latest.closes_at


def find_next_open(market: CatalogMarket, now: datetime) -> datetime | None:
    """Return when `market` next opens, or None while it is open."""
    latest, following = _find_adjacent_sessions(market.exchange, now)
    return None if now < latest.closes_at else following.opens_at


def _find_adjacent_sessions(
    exchange: Exchange, now: datetime
) -> tuple[TradingSession, TradingSession]:
    """Return the last session that opened at or before `now`, and the one that follows it."""
    if exchange == Exchange.CRYPTO:
        return CONTINUOUS_SESSION, CONTINUOUS_SESSION
    sessions = _list_nearby_sessions(exchange, now.date())
    index = bisect_right(sessions, now, key=attrgetter("opens_at"))
    return sessions[index - 1], sessions[index]


@lru_cache(maxsize=2048)
def _list_nearby_sessions(exchange: Exchange, day: date) -> tuple[TradingSession, ...]:
    """Return the sessions within SEARCH_RADIUS_DAYS of `day`, with contiguous ones merged."""
    sessions: list[TradingSession] = []
    for offset in range(-SEARCH_RADIUS_DAYS, SEARCH_RADIUS_DAYS + 1):
        for session in list_day_sessions(CALENDARS[exchange], day + timedelta(days=offset)):
            if sessions and sessions[-1].closes_at == session.opens_at:
                sessions[-1] = TradingSession(sessions[-1].opens_at, session.closes_at)
            else:
                sessions.append(session)
    return tuple(sessions)
