from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, Index, String, Uuid
from sqlmodel import Field, SQLModel
from uuid_utils.compat import uuid7

from app.domain.market_state.weights import Lean


class MarketState(SQLModel, table=True):
    """One row per market. Locking it serialises that market's evaluations."""

    __tablename__ = "market_state"

    market_id: str = Field(foreign_key="market.id", primary_key=True)
    lean: Lean = Lean.QUIET
    net_weight: int = 0
    strength: int = 0
    total_weight: float = 0
    headline_count: int = 0
    # The last non-zero net since the market was last quiet; a sign change compares with it.
    last_nonzero_net: int = 0
    # When the weights last changed; None until the market's first headline.
    updated_at: datetime | None = None
    # Replaced whenever the state, a read or the price changes; caches compare it.
    revision: UUID = Field(default_factory=uuid4)
    # The parts of the market's row that change with time alone, such as "paused" and "stale".
    status_flags: list[str] = Field(default=[], sa_column=Column(ARRAY(String), nullable=False))
    # The corrections and retractions that removed a headline since the last evaluation.
    correction_ids: list[UUID] = Field(
        default=[], sa_column=Column(ARRAY(Uuid), nullable=False, server_default="{}")
    )


class StateChange(SQLModel, table=True):
    """The state after each change, for the day chart and the four-hour comparison."""

    __tablename__ = "state_change"
    __table_args__ = (Index("ix_state_change_history", "market_id", "changed_at", "id"),)

    id: UUID = Field(default_factory=uuid7, primary_key=True)
    market_id: str = Field(foreign_key="market.id")
    changed_at: datetime
    lean: Lean
    net_weight: int
    strength: int
    # The heaviest new headline behind the change; None when older news left the window.
    headline_id: UUID | None = None
    # A corrected or withdrawn report caused the change.
    is_correction: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
