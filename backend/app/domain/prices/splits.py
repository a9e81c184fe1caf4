"""Recognises and records stock splits."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from math import log

from sqlmodel import Session

from app.domain.prices.models import StockSplit
from app.domain.prices.moves import calculate_move_pct, calculate_split_ratio, load_splits
from app.domain.prices.quotes import Quote
from app.markets.catalog import get_catalog
from app.markets.hours import find_session_start
from app.markets.pause import NEW_YORK
from app.markets.types import AssetClass

# The smallest usual split, 5-for-4, moves the price by 20%.
SUSPECTED_SPLIT_MOVE_PCT = 15
_FORWARD_RATIOS = [Decimal("1.5"), *map(Decimal, [2, 3, 4, 5, 6, 7, 8, 10, 15, 20, 25, 30, 40, 50])]
USUAL_RATIOS = [*_FORWARD_RATIOS, *(1 / ratio for ratio in _FORWARD_RATIOS)]
# The stock's own overnight move, on top of the split's.
MAX_RESIDUAL_MOVE = 0.06
# A real gap of about a third is as common as a 3-for-2 split, so that ratio needs a closer match.
MAX_SMALL_SPLIT_RESIDUAL_MOVE = 0.025
MAX_SMALL_SPLIT_FACTOR = 1.75
# A source can repeat the previous close this long into the session.
OPENING_DURATION = timedelta(hours=1)
# Two reports of a stock's split within this time describe the same split.
SAME_SPLIT_DURATION = timedelta(days=30)


def build_split(market_id: str, first_trading_day: date, ratio: Decimal) -> StockSplit:
    """Stamp the split at midnight in New York. Screening moves it to the first new price."""
    effective_at = datetime.combine(first_trading_day, time.min, NEW_YORK).astimezone(UTC)
    return StockSplit(market_id=market_id, effective_at=effective_at, ratio=ratio)


def add_splits(session: Session, splits: Sequence[StockSplit]) -> list[StockSplit]:
    """Store `splits` and return the new or changed ones. A repeated report replaces the ratio."""
    if not splits:
        return []
    stored_splits = load_splits(session, {split.market_id for split in splits})
    changed_splits = []
    for split in splits:
        stored = _find_same_split(stored_splits[split.market_id], split.effective_at)
        if stored is None:
            stored_splits[split.market_id].append(split)
            changed_splits.append(split)
        elif stored.is_suspected or stored.ratio != split.ratio:
            stored.ratio, stored.is_suspected = split.ratio, False
            changed_splits.append(stored)
    session.add_all(changed_splits)
    return changed_splits


def _find_same_split(splits: Sequence[StockSplit], time: datetime) -> StockSplit | None:
    nearest = min(splits, key=lambda split: abs(split.effective_at - time), default=None)
    return nearest if nearest and abs(nearest.effective_at - time) < SAME_SPLIT_DURATION else None


def list_splits_between(
    splits: Sequence[StockSplit], start: datetime, end: datetime
) -> list[StockSplit]:
    return [split for split in splits if start < split.effective_at <= end]


def is_split_suspected(earlier: Quote, later: Quote, splits: Sequence[StockSplit]) -> bool:
    """Whether a stock's two prices differ by as much as an unrecorded split would make them."""
    if get_catalog()[earlier.market_id].asset_class != AssetClass.STOCKS:
        return False
    ratio = calculate_split_ratio(splits, earlier.quoted_at, later.quoted_at)
    return abs(calculate_move_pct(earlier.price, later.price, ratio)) > SUSPECTED_SPLIT_MOVE_PCT


def is_stock_opening(earlier: Quote, later: Quote) -> bool:
    """Whether `later` may be a stock's first price of a session, where a split takes effect."""
    market = get_catalog()[later.market_id]
    opened_at = find_session_start(market, later.quoted_at) or later.quoted_at
    is_stock = market.asset_class == AssetClass.STOCKS
    return is_stock and earlier.quoted_at <= opened_at + OPENING_DURATION


def find_opening_split_ratio(earlier: Quote, later: Quote) -> Decimal | None:
    """Return the usual split ratio that explains a stock's jump at the open, if one does."""
    if not is_stock_opening(earlier, later):
        return None
    residuals = {ratio: abs(log(later.price * ratio / earlier.price)) for ratio in USUAL_RATIOS}
    ratio = min(residuals, key=residuals.__getitem__)
    is_small = max(ratio, 1 / ratio) < MAX_SMALL_SPLIT_FACTOR
    max_residual = MAX_SMALL_SPLIT_RESIDUAL_MOVE if is_small else MAX_RESIDUAL_MOVE
    return ratio if residuals[ratio] <= max_residual else None
