from datetime import datetime
from decimal import Decimal

from sqlmodel import Field, SQLModel


class PriceQuote(SQLModel, table=True):
    __tablename__ = "price_quote"

    market_id: str = Field(foreign_key="market.id", primary_key=True)
    quoted_at: datetime = Field(primary_key=True)
    price: Decimal
    # How often the source quotes this market, which decides when the price is stale.
    interval_seconds: int
    # The source showed no later price up to this time. None for a quote that has no source.
    confirmed_until: datetime | None = None


class PriceGap(SQLModel, table=True):
    """A market whose quotes from `starts_at` on are still to be fetched from history."""

    __tablename__ = "price_gap"

    market_id: str = Field(foreign_key="market.id", primary_key=True)
    starts_at: datetime
    retry_at: datetime


class StockSplit(SQLModel, table=True):
    __tablename__ = "stock_split"

    market_id: str = Field(foreign_key="market.id", primary_key=True)
    effective_at: datetime = Field(primary_key=True)
    # New shares for each old share: 10 for a 10-for-1 split.
    ratio: Decimal
