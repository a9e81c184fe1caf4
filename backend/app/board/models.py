from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class BoardEntry(SQLModel, table=True):
    __tablename__ = "board_entry"

    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", primary_key=True)
    market_id: str = Field(foreign_key="market.id", primary_key=True, index=True)
    # Dense and zero-based per user, so an entry is active when position < the plan's board limit.
    position: int
    # Order among the user's Weigh-In selections; None when the market is not selected.
    weigh_in_rank: int | None = None
    alerts_on: bool = True
    added_at: datetime
