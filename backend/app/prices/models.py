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


class StockSplit(SQLModel, table=True):
    __tablename__ = "stock_split"

    market_id: str = Field(foreign_key="market.id", primary_key=True)
    effective_at: datetime = Field(primary_key=True)
    # New shares for each old share: 10 for a 10-for-1 split.
    ratio: Decimal
