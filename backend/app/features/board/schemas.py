from typing import Literal

from pydantic import Field

from app.core.schemas import ApiModel
from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.domain.reads.schemas import MarketIdentity, MarketRow


class ActiveBoardRow(MarketRow):
    is_frozen: Literal[False] = False
    alerts_on: bool
    # Prices over the last day of trading, oldest first. Socket rows carry only the latest price.
    sparkline: list[float]


class FrozenBoardRow(MarketIdentity):
    """An entry beyond the plan's limit, which carries no live data."""

    is_frozen: Literal[True] = True
    alerts_on: bool
    lean: None = None
    chase_status: None = None


class Board(ApiModel):
    board_limit: int
    weigh_in_limit: int
    # The markets that the user may open in Weigh-In, in the picker's order.
    weigh_in_symbols: list[str]
    # In position order.
    entries: list[ActiveBoardRow | FrozenBoardRow]


class BoardEntryUpdate(ApiModel):
    alerts_on: bool


class WeighInSelection(ApiModel):
    symbols: list[str] = Field(min_length=1, max_length=PLAN_LIMITS[Plan.PRO].board_limit)
