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
        stored = next(
            (
                stored
                for stored in stored_splits[split.market_id]
                if abs(stored.effective_at - split.effective_at) < SAME_SPLIT_DURATION
            ),
            None,
        )
        if stored is None:
            stored_splits[split.market_id].append(split)
            changed_splits.append(split)
        elif stored.ratio != split.ratio:
            stored.ratio = split.ratio
            changed_splits.append(stored)
    session.add_all(changed_splits)
    return changed_splits


def is_split_suspected(earlier: Quote, later: Quote, splits: Sequence[StockSplit]) -> bool:
    """Whether a stock's two prices differ by as much as an unrecorded split would make them."""
    if get_catalog()[earlier.market_id].asset_class != AssetClass.STOCKS:
        return False
    ratio = calculate_split_ratio(splits, earlier.quoted_at, later.quoted_at)
    return abs(calculate_move_pct(earlier.price, later.price, ratio)) > SUSPECTED_SPLIT_MOVE_PCT


def find_opening_split_ratio(earlier: Quote, later: Quote) -> Decimal | None:
    """Return the usual split ratio that explains a stock's jump at the open, if one does."""
    market = get_catalog()[later.market_id]
    opened_at = find_session_start(market, later.quoted_at) or later.quoted_at
    if market.asset_class != AssetClass.STOCKS or earlier.quoted_at > opened_at + OPENING_DURATION:
        return None
    residuals = {ratio: abs(log(later.price * ratio / earlier.price)) for ratio in USUAL_RATIOS}
    ratio = min(residuals, key=residuals.__getitem__)
    return ratio if residuals[ratio] <= MAX_RESIDUAL_MOVE else None
