from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import exists, func
from sqlmodel import Session, col, select

from app.core.errors import NotFoundError
from app.domain.events.models import NewsEvent
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.shares import calculate_shares
from app.domain.market_state.window import load_current_window
from app.features.headline_detail.schemas import EventReport, HeadlineDetail, MarketWeighing, Phrase
from app.markets.catalog import get_catalog

MAX_REPORT_COUNT = 30

_IS_SCORED = exists().where(col(HeadlineScore.headline_id) == Headline.id)


class ScaleShare(NamedTuple):
    """Both are None for a headline that is not on the scale."""

    weight_share: float | None = None
    # The percentage that the headline's block shows.
    share_pct: int | None = None


def build_headline_detail(
    session: Session, headline_id: UUID, first_symbol: str | None, now: datetime
) -> HeadlineDetail:
    headline = session.get(Headline, headline_id)
    if headline is None:
        raise NotFoundError("headline_not_found", f"No headline has the id {headline_id}.")
    scores = session.exec(select(HeadlineScore).where(HeadlineScore.headline_id == headline_id))
    weighings = sorted(
        (_build_weighing(headline.title, score) for score in scores),
        key=lambda weighing: (weighing.symbol != first_symbol, -weighing.weight, weighing.symbol),
    )
    share = (
        _find_share(session, headline_id, weighings[0].symbol, now) if weighings else ScaleShare()
    )
    event = session.get(NewsEvent, headline.event_id)
    other_reports, other_report_count = _load_other_reports(session, headline)
    return HeadlineDetail(
        id=headline.id,
        title=headline.title,
        source=headline.source,
        source_count=headline.source_count,
        url=headline.url,
        published_at=headline.published_at,
        corrected_by_id=headline.corrected_by_id,
        is_withdrawn=_is_withdrawn(session, headline),
        is_withdrawal_notice=not weighings and event is None,
        scores=weighings,
        weight_share=share.weight_share,
        share_pct=share.share_pct,
        is_major_event=event is not None and event.major_at is not None,
        other_reports=other_reports,
        other_report_count=other_report_count,
        other_sources=headline.other_sources,
    )


def _is_withdrawn(session: Session, headline: Headline) -> bool:
    if headline.corrected_by_id is None:
        return False
    scored_update = select(Headline.id).where(Headline.id == headline.corrected_by_id, _IS_SCORED)
    return session.exec(scored_update).first() is None


def _find_share(session: Session, headline_id: UUID, symbol: str, now: datetime) -> ScaleShare:
    window = load_current_window(session, get_catalog()[symbol], now)
    weight = next((entry.weight for entry in window if entry.headline_id == headline_id), None)
    if weight is None:
        return ScaleShare()
    shares = calculate_shares(window)
    return ScaleShare(shares.balance.calculate_share(weight), shares.headline_percents[headline_id])


def _load_other_reports(session: Session, headline: Headline) -> tuple[list[EventReport], int]:
    """Return the event's first MAX_REPORT_COUNT other reports, and their total count."""
    rows = session.exec(
        select(Headline, func.count().over())
        .where(Headline.event_id == headline.event_id, Headline.id != headline.id)
        .order_by(col(Headline.published_at), col(Headline.id))
        .limit(MAX_REPORT_COUNT)
    ).all()
    reports = [
        EventReport(
            headline_id=report.id,
            title=report.title,
            source=report.source,
            published_at=report.published_at,
            is_corrected=report.corrected_by_id is not None,
        )
        for report, _ in rows
    ]
    return reports, max((total_count for _, total_count in rows), default=0)


def split_title(title: str, spans: list[list[int]]) -> list[Phrase]:
    """Split on the server, because JavaScript offsets count UTF-16 units, not characters."""
    phrases: list[Phrase] = []
    offset = 0
    for start, end in sorted(spans):
        if phrases and title[offset:start].isspace():
            # Neighboring words make one highlight.
            phrases[-1].text += title[offset:end]
        else:
            phrases.append(Phrase(text=title[offset:start], is_highlighted=False))
            phrases.append(Phrase(text=title[start:end], is_highlighted=True))
        offset = end
    phrases.append(Phrase(text=title[offset:], is_highlighted=False))
    return [phrase for phrase in phrases if phrase.text]


def _build_weighing(title: str, score: HeadlineScore) -> MarketWeighing:
    return MarketWeighing(
        symbol=score.market_id,
        name=get_catalog()[score.market_id].name,
        direction=score.direction,
        strength=score.strength,
        relevance=score.relevance,
        weight=float(score.weight),
        explanation=score.explanation,
        phrases=split_title(title, score.phrases),
    )
