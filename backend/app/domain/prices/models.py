from datetime import datetime
from decimal import Decimal

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class QuoteColumns(SQLModel):
    market_id: str = Field(foreign_key="market.id", primary_key=True)
    quoted_at: datetime = Field(primary_key=True)
    price: Decimal
    # How often the source quotes this market, which decides when the price is stale.
    interval_seconds: int
    # The source showed no later price up to this time. None for a quote that has no source.
    confirmed_until: datetime | None = None


class PriceQuote(QuoteColumns, table=True):
    __tablename__ = "price_quote"


class HeldQuote(QuoteColumns, table=True):
    """A jump that later quotes have yet to confirm, or one of those quotes. It prices nothing."""

    __tablename__ = "held_quote"


class PriceUpdate(SQLModel, table=True):
    """A market's prices changed from `starts_at` on, and its reads have yet to see that."""

    __tablename__ = "price_update"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    market_id: str
    starts_at: datetime


class PriceGap(SQLModel, table=True):
    """A market whose quotes from `starts_at` on are still to be fetched from history."""

    __tablename__ = "price_gap"

    market_id: str = Field(foreign_key="market.id", primary_key=True)
    starts_at: datetime
    retry_at: datetime
    # Set when a jump may be a split: history is asked until then, and grades wait for the result.
    split_check_until: datetime | None = None


class StockSplit(SQLModel, table=True):
    """A step in the price that is no move: a stock's split, or a roll to the next future."""

    __tablename__ = "stock_split"

    market_id: str = Field(foreign_key="market.id", primary_key=True)
    effective_at: datetime = Field(primary_key=True)
    # New shares for each old share: 10 for a 10-for-1 split. For a roll, old price / new price.
    ratio: Decimal
    # The source's spelling of the contract that a roll starts; None for a split.
    contract: str | None = None
    # A jump that may be a split or a real move. Its ratio is 1, and no read across it is graded.
    is_suspected: bool = False
