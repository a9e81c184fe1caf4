"""Turns a window's headlines into blocks, and pages through them."""

from collections.abc import Collection, Iterable
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import Session

from app.domain.market_state.shares import WindowShares, calculate_shares, find_driver_label
from app.domain.market_state.window import WeighedHeadline, load_current_window
from app.features.weigh_in.schemas import BlockPage, ScaleBlock
from app.markets.catalog import CatalogMarket
from app.scoring.types import Direction

PAGE_SIZE = 100
# The weight and the id of the previous page's last block.
CURSOR_PATTERN = r"^[0-9]{1,3}(\.[0-9]{1,30})?_[0-9a-f]{32}$"


def build_blocks(headlines: Iterable[WeighedHeadline], shares: WindowShares) -> list[ScaleBlock]:
    return [
        ScaleBlock(
            headline_id=headline.headline_id,
            title=headline.title,
            source=headline.source,
            source_count=headline.source_count,
            published_at=headline.published_at,
            direction=headline.direction,
            driver_label=find_driver_label(headline),
            weight=float(headline.weight),
            weight_share=shares.balance.calculate_share(headline.weight),
            share_pct=shares.headline_percents[headline.headline_id],
        )
        for headline in headlines
    ]


def load_block_page(
    session: Session,
    market: CatalogMarket,
    now: datetime,
    *,
    direction: Direction | None,
    driver_labels: Collection[str],
    cursor: str | None,
) -> BlockPage:
    """An empty `driver_labels` matches every driver."""
    window = load_current_window(session, market, now)
    cursor_key = _decode_cursor(cursor) if cursor else None
    headlines = [
        headline
        for headline in window
        if direction in (None, headline.direction)
        and (not driver_labels or find_driver_label(headline) in driver_labels)
        and (cursor_key is None or (headline.weight, headline.headline_id) < cursor_key)
    ]
    page = headlines[:PAGE_SIZE]
    return BlockPage(
        items=build_blocks(page, calculate_shares(window)),
        next_cursor=_encode_cursor(page[-1]) if len(headlines) > PAGE_SIZE else None,
    )


def _encode_cursor(headline: WeighedHeadline) -> str:
    return f"{headline.weight:f}_{headline.headline_id.hex}"


def _decode_cursor(cursor: str) -> tuple[Decimal, UUID]:
    weight, headline_id = cursor.split("_")
    return Decimal(weight), UUID(headline_id)
