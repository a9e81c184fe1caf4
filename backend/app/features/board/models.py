from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class BoardEntry(SQLModel, table=True):
    __tablename__ = "board_entry"
    # Alert delivery pages through a market's entries in user order.
    __table_args__ = (Index("ix_board_entry_market", "market_id", "user_id"),)

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    market_id: str = Field(foreign_key="market.id", primary_key=True)
    # Dense and zero-based per user, so an entry is active when position < the plan's board limit.
    position: int
    # Order among the user's Weigh-In selections; None when the market is not selected.
    weigh_in_rank: int | None = None
    alerts_on: bool = True
    added_at: datetime
