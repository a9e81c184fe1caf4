from datetime import datetime

from sqlmodel import Session

from app.domain.market_state.weights import (
    Balance,
    Lean,
    calculate_balance,
    calculate_tipping_weight,
    is_thin_news,
)
from app.domain.market_state.window import WINDOW_DURATION, WeighedHeadline, load_current_window
from app.domain.source_health.delays import load_news_coverage
from app.features.weigh_in.schemas import HeaviestExpiry, Scale, ScaleBlock, TippingPoint
from app.markets.catalog import CatalogMarket
from app.markets.pause import find_pause
from app.scoring.types import Direction


def build_scale(session: Session, market: CatalogMarket, now: datetime) -> Scale:
    window = load_current_window(session, market, now)
    balance = calculate_balance(window)
    pause = find_pause(market.desk, now)
    coverage = load_news_coverage(session, now)
    return Scale(
        symbol=market.symbol,
        name=market.name,
        lean=balance.lean,
        net_weight=balance.net_weight,
        strength=balance.strength,
        total_weight=float(balance.total_weight),
        is_thin=balance.lean != Lean.QUIET and is_thin_news(balance.total_weight),
        is_news_delayed=pause is None and market.symbol in coverage.delayed_symbols,
        is_news_unavailable=pause is None
        and coverage.is_news_unavailable(market.symbol, balance.lean),
        is_paused=pause is not None,
        resumes_at=pause.ends_at if pause else None,
        bull_share=balance.calculate_share(balance.bull_weight),
        bear_share=balance.calculate_share(balance.bear_weight),
        neutral_share=balance.calculate_share(balance.neutral_weight),
        blocks=[build_block(headline, balance) for headline in window],
        tipping_point=None if pause else _find_tipping_point(balance),
        heaviest_expiry=None if pause else _find_heaviest_expiry(window),
    )


def build_block(headline: WeighedHeadline, balance: Balance) -> ScaleBlock:
    return ScaleBlock(
        headline_id=headline.headline_id,
        title=headline.title,
        source=headline.source,
        source_count=headline.source_count,
        published_at=headline.published_at,
        direction=headline.direction,
        weight=float(headline.weight),
        weight_share=balance.calculate_share(headline.weight),
    )


def _find_tipping_point(balance: Balance) -> TippingPoint | None:
    tipping_weight = calculate_tipping_weight(balance)
    if tipping_weight is None:
        return None
    direction, weight = tipping_weight
    resulting_lean = balance.add_weight(direction, weight).lean
    return TippingPoint(direction=direction, weight=weight, resulting_lean=resulting_lean)


def _find_heaviest_expiry(window: list[WeighedHeadline]) -> HeaviestExpiry | None:
    heaviest = next((each for each in window if each.direction != Direction.NEUTRAL), None)
    if heaviest is None:
        return None
    remaining = calculate_balance(
        headline for headline in window if headline.published_at > heaviest.published_at
    )
    return HeaviestExpiry(
        leaves_at=heaviest.published_at + WINDOW_DURATION,
        resulting_net_weight=remaining.net_weight,
        resulting_lean=remaining.lean,
    )
