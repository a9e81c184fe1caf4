"""Price moves in percent, adjusted for stock splits."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import date, datetime
from decimal import Decimal
from itertools import pairwise
from math import prod

from sqlalchemy import any_, bindparam, text
from sqlmodel import Session, col, select

from app.domain.prices.models import StockSplit
from app.domain.prices.quotes import Quote
from app.markets.pause import FX_ROLLOVER_TIME, NEW_YORK
from app.markets.types import AssetClass

DEFAULT_DAILY_MOVE_PCT = {
    AssetClass.FX: Decimal("0.4"),
    AssetClass.METALS: Decimal("1.0"),
    AssetClass.ENERGY: Decimal("1.7"),
    AssetClass.CRYPTO: Decimal("2.2"),
    AssetClass.INDICES: Decimal("0.8"),
    AssetClass.STOCKS: Decimal("1.4"),
}
DAILY_MOVE_COUNT = 20
MIN_DAILY_MOVE_COUNT = 5
# Calendar days that hold DAILY_MOVE_COUNT trading days, holidays included.
LOOKBACK_DAY_COUNT = 33

_SPLITS_QUERY = select(StockSplit).where(col(StockSplit.market_id) == any_(bindparam("market_ids")))
# `today` is a New York wall time. A day without trading repeats a close, which DISTINCT drops.
_DAILY_CLOSES_QUERY = text("""
    SELECT DISTINCT lookup.market_id, quote.quoted_at, quote.price
    FROM unnest(CAST(:market_ids AS text[])) AS lookup (market_id),
        generate_series(1, CAST(:day_count AS integer)) AS day_offset,
        LATERAL (
            SELECT quoted_at, price FROM price_quote
            WHERE market_id = lookup.market_id AND quoted_at <=
                (CAST(:today AS timestamp) - day_offset * interval '1 day')
                    AT TIME ZONE 'America/New_York'
            ORDER BY quoted_at DESC LIMIT 1
        ) AS quote
    ORDER BY lookup.market_id, quote.quoted_at
""")


def load_splits(session: Session, market_ids: Collection[str]) -> dict[str, list[StockSplit]]:
    """Return the splits by market id; a market without any maps to an empty list."""
    splits: dict[str, list[StockSplit]] = defaultdict(list)
    for split in session.exec(_SPLITS_QUERY, params={"market_ids": list(market_ids)}):
        splits[split.market_id].append(split)
    return splits


def calculate_split_ratio(splits: Iterable[StockSplit], start: datetime, end: datetime) -> Decimal:
    """Return the number of shares at `end` for each share at `start`."""
    return Decimal(prod(split.ratio for split in splits if start < split.effective_at <= end))


def adjust_price(quote: Quote, splits: Iterable[StockSplit], time: datetime) -> Decimal:
    """Return the price of `quote` for one share as of `time`."""
    return quote.price / calculate_split_ratio(splits, quote.quoted_at, time)


def calculate_move_pct(
    start_price: Decimal, end_price: Decimal, split_ratio: Decimal = Decimal(1)
) -> Decimal:
    return (end_price * split_ratio - start_price) * 100 / start_price


def calculate_mean_daily_moves(
    session: Session, market_ids: Collection[str], now: datetime
) -> dict[str, Decimal]:
    """Return the mean absolute move between daily closes; omit markets with too little history.

    The closes end the day before `now`, so the result is cached per day for the life of `session`.
    """
    day = now.astimezone(NEW_YORK).date()
    cache: dict[str, Decimal | None] = session.info.setdefault(("mean_daily_moves", day), {})
    if missing_ids := [market_id for market_id in market_ids if market_id not in cache]:
        cache |= dict.fromkeys(missing_ids) | _load_mean_daily_moves(session, missing_ids, day)
    return {market_id: move for market_id in market_ids if (move := cache[market_id]) is not None}


def _load_mean_daily_moves(
    session: Session, market_ids: Collection[str], day: date
) -> dict[str, Decimal]:
    today = datetime.combine(day, FX_ROLLOVER_TIME)
    parameters = {"market_ids": list(market_ids), "today": today, "day_count": LOOKBACK_DAY_COUNT}
    closes = session.connection().execute(_DAILY_CLOSES_QUERY, parameters).all()
    if not closes:
        return {}
    splits = load_splits(session, market_ids)
    moves: dict[str, list[Decimal]] = defaultdict(list)
    for start, end in pairwise(closes):
        if start.market_id == end.market_id:
            ratio = calculate_split_ratio(splits[end.market_id], start.quoted_at, end.quoted_at)
            moves[end.market_id].append(abs(calculate_move_pct(start.price, end.price, ratio)))
    latest_moves = {market_id: values[-DAILY_MOVE_COUNT:] for market_id, values in moves.items()}
    return {
        market_id: sum(values, Decimal(0)) / len(values)
        for market_id, values in latest_moves.items()
        if len(values) >= MIN_DAILY_MOVE_COUNT
    }
