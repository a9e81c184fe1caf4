from collections import defaultdict
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlmodel import Session

from app.domain.market_state.expiry import find_expiry_time
from app.domain.market_state.schemas import build_side_shares
from app.domain.market_state.shares import (
    NO_DRIVER_LABEL,
    DriverGroup,
    WindowShares,
    calculate_shares,
    sum_weights,
)
from app.domain.market_state.weights import (
    Balance,
    Lean,
    calculate_balance,
    calculate_tipping_weight,
    is_thin_news,
)
from app.domain.market_state.window import WINDOW_DURATION, WeighedHeadline, load_current_window
from app.domain.source_health.delays import load_news_coverage
from app.features.weigh_in.blocks import build_blocks
from app.features.weigh_in.schemas import (
    HeaviestExpiry,
    LeanBasis,
    Scale,
    ScaleGroup,
    TippingPoint,
)
from app.markets.catalog import CatalogMarket
from app.markets.pause import find_pause
from app.scoring.types import Direction

# Lighter blocks are under a point tall; their groups still hold their weight.
MAX_BLOCK_COUNT = 500


class BasisCandidate(NamedTuple):
    # None for one event of the news without a driver.
    driver_label: str | None
    headlines: list[WeighedHeadline]


def build_scale(session: Session, market: CatalogMarket, now: datetime) -> Scale:
    window = load_current_window(session, market, now)
    shares = calculate_shares(window)
    balance = shares.balance
    pause = find_pause(market.desk, now)
    coverage = load_news_coverage(session, now)
    return Scale(
        symbol=market.symbol,
        name=market.name,
        lean=balance.lean,
        net_weight=balance.net_weight,
        strength=balance.strength,
        total_weight=float(balance.total_weight),
        headline_count=balance.headline_count,
        is_thin=balance.lean != Lean.QUIET and is_thin_news(balance.total_weight),
        is_news_delayed=pause is None and market.symbol in coverage.delayed_symbols,
        is_news_unavailable=pause is None
        and coverage.is_news_unavailable(market.symbol, balance.lean),
        is_paused=pause is not None,
        resumes_at=pause.ends_at if pause else None,
        **dict(build_side_shares(shares)),
        blocks=build_blocks(window[:MAX_BLOCK_COUNT], shares),
        groups=[_build_group(group, balance) for group in shares.groups],
        basis=_find_basis(window, shares),
        tipping_point=None if pause else _find_tipping_point(balance),
        heaviest_expiry=None if pause else _find_heaviest_expiry(market, window),
    )


def _build_group(group: DriverGroup, balance: Balance) -> ScaleGroup:
    return ScaleGroup(
        direction=group.direction,
        driver_label=group.label,
        weight_share=balance.calculate_share(group.weight),
        share_pct=group.percent,
        headline_count=len(group.headlines),
        lead_title=max(_split_by_event(group.headlines), key=sum_weights)[0].title,
        last_published_at=max(headline.published_at for headline in group.headlines),
    )


def _split_by_event(headlines: list[WeighedHeadline]) -> list[list[WeighedHeadline]]:
    reports: dict[UUID, list[WeighedHeadline]] = defaultdict(list)
    for headline in headlines:
        reports[headline.event_id].append(headline)
    return list(reports.values())


def _find_basis(window: list[WeighedHeadline], shares: WindowShares) -> LeanBasis | None:
    """Return the heaviest driver of the heavier side. News without a driver competes by event."""
    balance = shares.balance
    direction = Direction.BULL if balance.bull_weight >= balance.bear_weight else Direction.BEAR
    candidates: list[BasisCandidate] = []
    for group in shares.groups:
        if group.direction != direction:
            continue
        if group.label == NO_DRIVER_LABEL:
            candidates += [
                BasisCandidate(None, reports) for reports in _split_by_event(group.headlines)
            ]
        else:
            candidates.append(BasisCandidate(group.label, group.headlines))
    if not candidates:
        return None
    basis = max(candidates, key=lambda candidate: sum_weights(candidate.headlines))
    headlines = basis.headlines
    headline_ids = {headline.headline_id for headline in headlines}
    remaining_balance = calculate_balance(
        headline for headline in window if headline.headline_id not in headline_ids
    )
    return LeanBasis(
        direction=direction,
        driver_label=basis.driver_label,
        headline_count=len(headlines),
        share_pct=shares.sum_percents(headlines),
        net_weight_without=remaining_balance.net_weight,
        lean_without=remaining_balance.lean,
    )


def _find_tipping_point(balance: Balance) -> TippingPoint | None:
    tipping_weight = calculate_tipping_weight(balance)
    if tipping_weight is None:
        return None
    direction, weight = tipping_weight
    resulting_lean = balance.add_weight(direction, weight).lean
    return TippingPoint(direction=direction, weight=weight, resulting_lean=resulting_lean)


def _find_heaviest_expiry(
    market: CatalogMarket, window: list[WeighedHeadline]
) -> HeaviestExpiry | None:
    directional = (headline for headline in window if headline.direction != Direction.NEUTRAL)
    heaviest = next(directional, None)
    if heaviest is None:
        return None
    leaves_at = find_expiry_time(market, heaviest.published_at)
    remaining_balance = calculate_balance(
        headline for headline in window if headline.published_at + WINDOW_DURATION > leaves_at
    )
    return HeaviestExpiry(
        leaves_at=leaves_at,
        resulting_net_weight=remaining_balance.net_weight,
        resulting_lean=remaining_balance.lean,
    )
