from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from app.core.errors import NotFoundError
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.market_state.weights import calculate_balance, calculate_weight
from app.domain.market_state.window import load_current_window
from app.features.weigh_in.schemas import HeadlineDetail, MarketWeighing, Phrase
from app.markets.catalog import get_catalog


def build_headline_detail(
    session: Session, headline_id: UUID, first_symbol: str | None, now: datetime
) -> HeadlineDetail:
    headline = session.get(Headline, headline_id)
    scores = session.exec(
        select(HeadlineScore).where(HeadlineScore.headline_id == headline_id)
    ).all()
    if headline is None or not scores:
        raise NotFoundError("headline_not_found", f"No scored headline has the id {headline_id}.")
    weighings = sorted(
        (_build_weighing(headline.title, score) for score in scores),
        key=lambda weighing: (weighing.symbol != first_symbol, -weighing.weight, weighing.symbol),
    )
    window = load_current_window(session, get_catalog()[weighings[0].symbol], now)
    weight = next((each.weight for each in window if each.headline_id == headline_id), None)
    return HeadlineDetail(
        id=headline.id,
        title=headline.title,
        source=headline.source,
        source_count=headline.source_count,
        url=headline.url,
        published_at=headline.published_at,
        corrected_by_id=headline.corrected_by_id,
        scores=weighings,
        weight_share=None if weight is None else calculate_balance(window).calculate_share(weight),
    )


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
        weight=float(calculate_weight(score.strength, score.relevance)),
        explanation=score.explanation,
        phrases=split_title(title, score.phrases),
    )
