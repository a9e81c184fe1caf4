"""Which desks a stalled feed delays."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import Session, select

from app.domain.market_state.window import WINDOW_DURATION
from app.domain.source_health.models import SourceHealth
from app.markets.catalog import list_desk_symbols
from app.markets.types import Desk

_STALL_TIMES_QUERY = select(SourceHealth.desks, SourceHealth.delayed_at)


def find_delayed_markets(session: Session, now: datetime) -> set[str]:
    """Return the markets of each desk whose feeds are stalled; see `is_desk_delayed`."""
    rows = session.connection().execute(_STALL_TIMES_QUERY).all()
    return {
        symbol
        for desk in Desk
        if is_desk_delayed([delayed_at for desks, delayed_at in rows if desk in desks], now)
        for symbol in list_desk_symbols(desk)
    }


def is_desk_delayed(stall_times: Sequence[datetime], now: datetime) -> bool:
    """Whether no feed of a desk works, or at least as many stalled in the last day as work.

    `stall_times` holds each feed's `delayed_at`. A feed that stalled more than a day ago no longer
    counts against the working ones, because the whole window has been built without it.
    """
    working_count = sum(time > now for time in stall_times)
    recently_stalled_count = sum(now - WINDOW_DURATION < time <= now for time in stall_times)
    return bool(stall_times) and recently_stalled_count >= working_count
