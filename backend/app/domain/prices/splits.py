"""Records stock splits."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time
from decimal import Decimal

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.domain.prices.models import StockSplit
from app.markets.pause import NEW_YORK


def build_split(market_id: str, first_trading_day: date, ratio: Decimal) -> StockSplit:
    """Stamp the split at midnight in New York, so that each report of it has the same key."""
    effective_at = datetime.combine(first_trading_day, time.min, NEW_YORK).astimezone(UTC)
    return StockSplit(market_id=market_id, effective_at=effective_at, ratio=ratio)


def store_splits(session: Session, splits: Sequence[StockSplit]) -> None:
    """Insert `splits`; one on the day of a stored split replaces its ratio."""
    if not splits:
        return
    statement = insert(StockSplit)
    session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=["market_id", "effective_at"], set_={"ratio": statement.excluded.ratio}
        ),
        [split.model_dump() for split in splits],
    )
