"""How the price has moved since an event."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import Session

from app.domain.market_state.window import get_desk_time
from app.domain.prices.moves import (
    calculate_move_pct,
    calculate_split_ratio,
    load_splits,
)
from app.domain.prices.staleness import find_usable_quotes
from app.domain.reads.visibility import round_change_pct
from app.markets.catalog import get_catalog


def load_price_moves(
    session: Session, starts: Sequence[tuple[str, datetime]], end: datetime
) -> list[float | None]:
    """Return the move in percent from each (market id, time) to `end`, in the order of `starts`.

    It is None when the price is missing or stale at either time, or the market has not traded. A
    paused market's move ends at the pause.
    """
    if not starts:
        return []
    market_ids = list({market_id for market_id, _ in starts})
    ends = [(market_id, get_desk_time(get_catalog()[market_id], end)) for market_id in market_ids]
    end_quotes = dict(zip(market_ids, find_usable_quotes(session, ends), strict=True))
    splits = load_splits(session, market_ids)
    moves: list[float | None] = []
    for first in find_usable_quotes(session, starts):
        last = end_quotes[first.market_id] if first else None
        if first and last and first.quoted_at < last.quoted_at:
            ratio = calculate_split_ratio(splits[last.market_id], first.quoted_at, last.quoted_at)
            move_pct = calculate_move_pct(first.price, last.price, ratio)
            moves.append(round_change_pct(move_pct))
        else:
            moves.append(None)
    return moves
