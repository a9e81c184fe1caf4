from datetime import datetime

from sqlmodel import Session, select

from app.ingest.models import SourceHealth
from app.markets.catalog import list_desk_symbols


def find_delayed_markets(session: Session, now: datetime) -> set[str]:
    """Return the markets that a stalled news source covers."""
    desk_lists = session.exec(select(SourceHealth.desks).where(SourceHealth.delayed_at <= now))
    delayed_desks = {desk for desks in desk_lists for desk in desks}
    return {symbol for desk in delayed_desks for symbol in list_desk_symbols(desk)}
