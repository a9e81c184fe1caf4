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
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import load_latest_reads
from app.domain.reads.rules import READ_LIFETIME, calculate_target_move_pct
from app.domain.reads.storage import NewRead, store_reads
from app.markets.catalog import get_catalog
from app.markets.hours import is_market_open

_CORRECTED_STORIES_QUERY = (
    select(Read.id, Headline.corrected_by_id)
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
    strong_market_ids = [
        draft.evaluation.market_id for draft in drafts if draft.kind == ReadKind.STRONG
    ]
    previous_reads = load_latest_reads(session, strong_market_ids, ReadKind.STRONG)

    new_reads = []
    for draft in drafts:
        read = _build_read(draft, daily_moves, now)
        if quote := quotes[read.market_id]:
            read.price_at_read, read.price_quoted_at = quote.price, quote.quoted_at
        previous = previous_reads.get(read.market_id) if read.kind == ReadKind.STRONG else None
        if previous:
            read.is_repeat = (
                previous.direction == read.direction and now - previous.posted_at <= READ_LIFETIME
            )
        evidence_ids = [headline.headline_id for headline in draft.evidence]
        new_reads.append(NewRead(read, evidence_ids, previous))
    store_reads(session, new_reads)
    return [new.read for new in new_reads]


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
    stories = []
    for read_id, correction_id in session.connection().execute(
        _CORRECTED_STORIES_QUERY, parameters
    ):
        story = session.get_one(Read, read_id)
        story.superseded_at = now
        story.superseded_by_id = session.exec(
            select(Read.id).where(
                Read.headline_id == correction_id,
                Read.market_id == story.market_id,
                Read.kind == ReadKind.STORY,
            )
        ).first()
        stories.append(story)
    session.flush()
    return stories
