"""Price moves in percent, adjusted for stock splits."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from math import prod

from sqlmodel import Session, col, select

from app.markets.pause import FX_ROLLOVER_TIME, NEW_YORK
from app.prices.models import StockSplit
from app.prices.quotes import find_quotes_at

DAILY_MOVE_COUNT = 20
MIN_DAILY_MOVE_COUNT = 5
# Calendar days that hold DAILY_MOVE_COUNT trading days, holidays included.
LOOKBACK_DAY_COUNT = 33


def load_splits(session: Session, market_ids: Collection[str]) -> dict[str, list[StockSplit]]:
    """Return the splits by market id; a market without any maps to an empty list."""
    splits: dict[str, list[StockSplit]] = defaultdict(list)
    for split in session.exec(select(StockSplit).where(col(StockSplit.market_id).in_(market_ids))):
        splits[split.market_id].append(split)
    return splits


def calculate_split_ratio(splits: Iterable[StockSplit], start: datetime, end: datetime) -> Decimal:
    """Return the number of shares at `end` for each share at `start`."""
    return Decimal(prod(split.ratio for split in splits if start < split.effective_at <= end))


def calculate_move_pct(
    start_price: Decimal, end_price: Decimal, split_ratio: Decimal = Decimal(1)
) -> Decimal:
    return (end_price * split_ratio - start_price) * 100 / start_price


def calculate_mean_daily_moves(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, Decimal]:
    """Return the mean absolute move between daily closes; omit markets with too little history."""
    today = now.astimezone(NEW_YORK).date()
    days = [today - timedelta(days=offset) for offset in range(LOOKBACK_DAY_COUNT, 0, -1)]
    close_times = [datetime.combine(day, FX_ROLLOVER_TIME, NEW_YORK) for day in days]
    quotes = find_quotes_at(
        session, [(market_id, time) for market_id in market_ids for time in close_times]
    )
    splits = load_splits(session, market_ids)
    moves: dict[str, list[Decimal]] = defaultdict(list)
    # A day without trading repeats the previous close, which `fromkeys` drops.
    for start, end in pairwise(dict.fromkeys(quote for quote in quotes if quote)):
        if start.market_id == end.market_id:
            ratio = calculate_split_ratio(splits[end.market_id], start.quoted_at, end.quoted_at)
            moves[end.market_id].append(abs(calculate_move_pct(start.price, end.price, ratio)))
    latest_moves = {market_id: values[-DAILY_MOVE_COUNT:] for market_id, values in moves.items()}
    return {
        market_id: sum(values, Decimal(0)) / len(values)
        for market_id, values in latest_moves.items()
        if len(values) >= MIN_DAILY_MOVE_COUNT
    }
