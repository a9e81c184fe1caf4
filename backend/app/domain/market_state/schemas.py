from app.core.schemas import ApiModel
from app.domain.market_state.shares import WindowShares
from app.scoring.types import Direction


class SideShares(ApiModel):
    bull_share: float
    bear_share: float
    neutral_share: float
    # The shares for display. They add up to 100 unless the window is empty.
    bull_pct: int
    bear_pct: int
    neutral_pct: int


def build_side_shares(shares: WindowShares) -> SideShares:
    balance = shares.balance
    return SideShares(
        bull_share=balance.calculate_share(balance.bull_weight),
        bear_share=balance.calculate_share(balance.bear_weight),
        neutral_share=balance.calculate_share(balance.neutral_weight),
        bull_pct=shares.side_percents[Direction.BULL],
        bear_pct=shares.side_percents[Direction.BEAR],
        neutral_pct=shares.side_percents[Direction.NEUTRAL],
    )
