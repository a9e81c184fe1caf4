"""Everything that a visitor needs to check one grade."""

from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import Session, col

from app.core.errors import NotFoundError
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.schemas import build_side_shares
from app.domain.market_state.shares import calculate_shares
from app.domain.market_state.weights import is_thin_news
from app.domain.market_state.window import (
    WEIGHED_HEADLINE_COLUMNS,
    WeighedHeadline,
    sort_heaviest_first,
)
from app.domain.reads.models import Read, ReadEvidence
from app.domain.reads.rules import READ_LIFETIME
from app.domain.record.models import Grade
from app.domain.record.rules import FLAT_MOVE_PCT, PRICE_PATH_STEP
from app.domain.record.schemas import EvidenceHeadline, EvidencePrice, GradeEvidence, PathPoint
from app.markets.catalog import CatalogMarket, get_catalog
from app.markets.hours import is_market_open
from app.markets.schemas import MarketSummary

MAX_HEADLINE_COUNT = 100


def load_evidence(session: Session, read_id: UUID) -> GradeEvidence:
    """An ungraded read gets the 404 of an unknown one, since it may still be withheld."""
    grade = session.get(Grade, read_id)
    if grade is None:
        raise NotFoundError("grade_not_found", "No graded read has this read_id.")
    read = session.get_one(Read, read_id)
    market = get_catalog()[read.market_id]
    window, urls = _load_posting_window(session, read)
    shares = calculate_shares(window)
    balance = shares.balance
    return GradeEvidence(
        id=read.id,
        direction=read.direction,
        strength=read.strength,
        move_pct=float(grade.move_pct),
        result=grade.result,
        is_repeat=read.is_repeat,
        market=MarketSummary.from_catalog(market),
        title=read.title,
        trigger_type=read.trigger_type,
        is_lead_withdrawn=read.headline.corrected_by_id is not None,
        net_weight=read.net_weight,
        is_thin=is_thin_news(read.total_weight),
        target_move_pct=float(read.target_move_pct),
        flat_move_pct=float(FLAT_MOVE_PCT),
        start=EvidencePrice(
            time=read.posted_at,
            quoted_at=read.price_quoted_at,
            price=read.price_at_read,
            was_market_closed=read.was_market_closed,
        ),
        end=EvidencePrice(
            time=read.posted_at + READ_LIFETIME,
            quoted_at=grade.price_quoted_at,
            price=float(grade.price_at_24h),
            was_market_closed=grade.was_market_closed_at_24h,
        ),
        split_ratio=float(grade.split_ratio),
        price_path=_build_price_path(grade, market),
        graded_at=grade.graded_at,
        **dict(build_side_shares(shares)),
        headline_count=len(window),
        headlines=[
            EvidenceHeadline(
                id=headline.headline_id,
                title=headline.title,
                source=headline.source,
                url=urls[headline.headline_id],
                published_at=headline.published_at,
                direction=headline.direction,
                weight=float(headline.weight),
                weight_share=balance.calculate_share(headline.weight),
                share_pct=shares.headline_percents[headline.headline_id],
            )
            for headline in window[:MAX_HEADLINE_COUNT]
        ],
    )


def _load_posting_window(
    session: Session, read: Read
) -> tuple[list[WeighedHeadline], dict[UUID, str]]:
    """Return the headlines that weighed when `read` posted, heaviest first, and their URLs."""
    headline_ids = select(func.unnest(ReadEvidence.headline_ids)).where(
        col(ReadEvidence.read_id) == read.id
    )
    query = (
        select(col(Headline.url), *WEIGHED_HEADLINE_COLUMNS)
        .join_from(HeadlineScore, Headline)
        .where(
            col(HeadlineScore.market_id) == read.market_id,
            col(HeadlineScore.headline_id).in_(headline_ids),
        )
    )
    rows = session.connection().execute(query).all()
    window = [WeighedHeadline._make(columns) for _url, *columns in rows]
    sort_heaviest_first(window)
    return window, {row.headline_id: row.url for row in rows}


def _build_price_path(grade: Grade, market: CatalogMarket) -> list[PathPoint]:
    times = (grade.posted_at + step * PRICE_PATH_STEP for step in range(len(grade.price_path)))
    return [
        PathPoint(time=time, price=price, is_market_closed=not is_market_open(market, time))
        for time, price in zip(times, grade.price_path, strict=True)
    ]
