"""How the price moved over an interval, as a figure and as a sentence."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from sqlmodel import Session

from app.domain.prices.moves import calculate_move_pct, calculate_split_ratio, load_splits
from app.domain.prices.quotes import Quote
from app.domain.prices.staleness import find_usable_quotes
from app.features.analysis.wording import format_price
from app.markets.catalog import get_catalog

MIN_REPORTED_MOVE_PCT = Decimal("0.05")


class PriceMove(NamedTuple):
    move_pct: Decimal
    end_quote: Quote

    @property
    def is_negligible(self) -> bool:
        return abs(self.move_pct) < MIN_REPORTED_MOVE_PCT


def load_price_moves(
    session: Session, market_ids: Sequence[str], start: datetime, end: datetime
) -> dict[str, PriceMove]:
    """Omit a market whose price is missing or stale at either time, or that did not trade."""
    start_quotes = find_usable_quotes(session, [(market_id, start) for market_id in market_ids])
    end_quotes = find_usable_quotes(session, [(market_id, end) for market_id in market_ids])
    splits = load_splits(session, market_ids)
    moves = {}
    for first, last in zip(start_quotes, end_quotes, strict=True):
        if first and last and first != last:
            ratio = calculate_split_ratio(splits[last.market_id], first.quoted_at, last.quoted_at)
            moves[last.market_id] = PriceMove(
                calculate_move_pct(first.price, last.price, ratio), last
            )
    return moves


def describe_price_move(move: PriceMove) -> str:
    """Return a clause such as "the price rose 0.42% to 2,684.10"."""
    quote = move.end_quote
    price = format_price(quote.price, get_catalog()[quote.market_id].price_precision)
    if move.is_negligible:
        return f"the price was little changed at {price}"
    verb = "rose" if move.move_pct > 0 else "fell"
    return f"the price {verb} {abs(move.move_pct):.2f}% to {price}"
