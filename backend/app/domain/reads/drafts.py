"""Decides which reads an evaluation posts, and which headline leads each."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlmodel import Session, col

from app.domain.events.models import NewsEvent
from app.domain.headlines.models import Headline
from app.domain.market_state.service import Evaluation
from app.domain.market_state.window import WeighedHeadline, load_windows
from app.domain.reads.models import Read, ReadKind, TriggerType
from app.domain.reads.rules import STORY_MIN_WEIGHT, find_strong_read_direction
from app.scoring.types import Direction

_POSTED_STORIES_QUERY = (
    select(col(Headline.event_id), col(Read.market_id))
    .join_from(Headline, Read)
    .where(
        col(Headline.event_id) == any_(bindparam("event_ids")),
        col(Headline.corrected_by_id).is_(None),
        col(Read.kind) == bindparam("kind", ReadKind.STORY, literal_execute=True),
    )
)
_CLEAREST_REPORTS_QUERY = select(col(NewsEvent.headline_id)).where(
    col(NewsEvent.id) == any_(bindparam("event_ids"))
)


@dataclass(frozen=True)
class ReadDraft:
    evaluation: Evaluation
    kind: ReadKind
    headline: WeighedHeadline
    strength: int
    trigger_type: TriggerType = TriggerType.HEADLINE
    # The window behind a strong read, heaviest first.
    evidence: Sequence[WeighedHeadline] = ()


def draft_reads(
    session: Session, evaluations: Sequence[Evaluation], now: datetime
) -> list[ReadDraft]:
    """Return the story reads and then the strong reads that `evaluations` call for."""
    return [*_draft_stories(session, evaluations), *_draft_strong_reads(session, evaluations, now)]


def _draft_stories(session: Session, evaluations: Sequence[Evaluation]) -> list[ReadDraft]:
    """An event posts one story per market, and another only after that one is corrected."""
    drafts: dict[tuple[UUID, str], ReadDraft] = {}
    for evaluation in evaluations:
        for headline in sorted(evaluation.new_headlines, key=lambda new: new.published_at):
            if headline.direction != Direction.NEUTRAL and headline.weight >= STORY_MIN_WEIGHT:
                draft = ReadDraft(evaluation, ReadKind.STORY, headline, headline.strength)
                drafts.setdefault((headline.event_id, evaluation.market_id), draft)
    if drafts:
        parameters = {"event_ids": [event_id for event_id, _ in drafts]}
        for posted in session.connection().execute(_POSTED_STORIES_QUERY, parameters):
            drafts.pop((posted.event_id, posted.market_id), None)
    return list(drafts.values())


def _draft_strong_reads(
    session: Session, evaluations: Sequence[Evaluation], now: datetime
) -> list[ReadDraft]:
    directions = {
        evaluation.market_id: direction
        for evaluation in evaluations
        if (
            direction := find_strong_read_direction(
                evaluation.previous_net,
                evaluation.previous_nonzero_net,
                evaluation.balance.net_weight,
            )
        )
    }
    if not directions:
        return []
    windows = load_windows(session, directions, now, is_evaluated=True)
    lead_reports = {
        market_id: _list_heaviest_event(windows[market_id], direction)
        for market_id, direction in directions.items()
    }
    event_ids = [reports[0].event_id for reports in lead_reports.values() if len(reports) > 1]
    clearest_ids = (
        set(session.connection().scalars(_CLEAREST_REPORTS_QUERY, {"event_ids": event_ids}))
        if event_ids
        else set()
    )
    return [
        ReadDraft(
            evaluation,
            ReadKind.STRONG,
            max(lead_reports[market_id], key=lambda report: report.headline_id in clearest_ids),
            evaluation.balance.strength,
            _find_trigger_type(evaluation, directions[market_id]),
            windows[market_id],
        )
        for evaluation in evaluations
        if (market_id := evaluation.market_id) in directions
    ]


def _list_heaviest_event(
    window: Sequence[WeighedHeadline], direction: Direction
) -> list[WeighedHeadline]:
    """Return the reports of the event with the most weight on one side, heaviest first."""
    reports: dict[UUID, list[WeighedHeadline]] = defaultdict(list)
    for headline in window:
        if headline.direction == direction:
            reports[headline.event_id].append(headline)
    return max(reports.values(), key=lambda event: sum((row.weight for row in event), Decimal(0)))


def _find_trigger_type(evaluation: Evaluation, direction: Direction) -> TriggerType:
    new_supporting = [new for new in evaluation.new_headlines if new.direction == direction]
    if evaluation.is_caused_by_correction(new_supporting):
        return TriggerType.CORRECTION
    return TriggerType.HEADLINE if new_supporting else TriggerType.EXPIRY
