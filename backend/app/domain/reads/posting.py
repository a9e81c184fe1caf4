"""Posts and supersedes reads. The caller holds the markets' locks and commits."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

from sqlalchemy import any_, bindparam
from sqlmodel import Session, col, select

from app.domain.headlines.models import Headline
from app.domain.market_state.service import Evaluation
from app.domain.market_state.window import WINDOW_DURATION
from app.domain.prices.brackets import find_start_quotes
from app.domain.prices.moves import DEFAULT_DAILY_MOVE_PCT, calculate_mean_daily_moves
from app.domain.reads.drafts import ReadDraft, draft_reads
from app.domain.reads.models import Read, ReadEvidence, ReadKind
from app.domain.reads.queries import load_latest_reads
from app.domain.reads.rules import READ_LIFETIME, calculate_target_move_pct
from app.markets.catalog import get_catalog
from app.markets.hours import is_market_open

_CORRECTED_STORIES_QUERY = (
    select(Read, Headline.corrected_by_id)
    .join(Headline)
    .where(
        col(Read.market_id) == any_(bindparam("market_ids")),
        Read.kind == ReadKind.STORY,
        col(Read.posted_at) > bindparam("start"),
        col(Read.superseded_at).is_(None),
        col(Headline.corrected_by_id).is_not(None),
    )
)


def post_reads(session: Session, evaluations: Sequence[Evaluation], now: datetime) -> list[Read]:
    """Post the story reads and strong reads that `evaluations` call for, oldest first."""
    drafts = draft_reads(session, evaluations, now)
    if not drafts:
        return []
    market_ids = sorted({draft.evaluation.market_id for draft in drafts})
    start_quotes = find_start_quotes(session, [(market_id, now) for market_id in market_ids])
    quotes = dict(zip(market_ids, start_quotes, strict=True))
    daily_moves = calculate_mean_daily_moves(session, market_ids, now)

    reads = []
    strong_reads = []
    for draft in drafts:
        read = _build_read(draft, daily_moves, now)
        if quote := quotes[read.market_id]:
            read.price_at_read, read.price_quoted_at = quote.price, quote.quoted_at
        reads.append(read)
        if read.kind == ReadKind.STRONG:
            strong_reads.append((read, draft.evidence))

    _supersede_strong_reads(session, [read for read, _ in strong_reads])
    session.add_all(reads)
    session.flush()
    session.add_all(
        ReadEvidence(read_id=read.id, headline_ids=[headline.headline_id for headline in window])
        for read, window in strong_reads
    )
    return reads


def _build_read(draft: ReadDraft, daily_moves: dict[str, Decimal], now: datetime) -> Read:
    market = get_catalog()[draft.evaluation.market_id]
    daily_move_pct = daily_moves.get(market.symbol, DEFAULT_DAILY_MOVE_PCT[market.asset_class])
    return Read(
        market_id=market.symbol,
        desk=market.desk,
        kind=draft.kind,
        direction=draft.headline.direction,
        strength=draft.strength,
        net_weight=draft.evaluation.balance.net_weight,
        total_weight=float(draft.evaluation.balance.total_weight),
        trigger_type=draft.trigger_type,
        headline_id=draft.headline.headline_id,
        title=draft.headline.title,
        target_move_pct=calculate_target_move_pct(daily_move_pct, draft.strength),
        posted_at=now,
        was_market_closed=not is_market_open(market, now),
    )


def _supersede_strong_reads(session: Session, new_reads: list[Read]) -> None:
    if not new_reads:
        return
    market_ids = [read.market_id for read in new_reads]
    previous_reads = load_latest_reads(session, market_ids, ReadKind.STRONG)
    for read in new_reads:
        if previous := previous_reads.get(read.market_id):
            previous.superseded_at = read.posted_at
            previous.superseded_by_id = read.id
            read.is_repeat = (
                previous.direction == read.direction
                and read.posted_at - previous.posted_at <= READ_LIFETIME
            )


def supersede_corrected_stories(
    session: Session, evaluations: Sequence[Evaluation], now: datetime
) -> list[Read]:
    """Supersede the stories that a correction removed from a window, and return them."""
    # After a pause or an outage, the previous window ended long before `now`.
    previous_ends = {
        evaluation.market_id: evaluation.previous_updated_at or now
        for evaluation in evaluations
        if evaluation.has_lost_headlines
    }
    if not previous_ends:
        return []
    start = min(previous_ends.values()) - WINDOW_DURATION
    parameters = {"market_ids": list(previous_ends), "start": start}
    corrected_stories = session.exec(_CORRECTED_STORIES_QUERY, params=parameters).all()
    for story, correction_id in corrected_stories:
        story.superseded_at = now
        story.superseded_by_id = session.exec(
            select(Read.id).where(
                Read.headline_id == correction_id,
                Read.market_id == story.market_id,
                Read.kind == ReadKind.STORY,
            )
        ).first()
    return [story for story, _ in corrected_stories]
