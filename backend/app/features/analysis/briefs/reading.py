"""Arranges stored briefs around the markets that are on the reader's board now."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import DateTime, any_, bindparam, func, or_
from sqlmodel import Session, col, select

from app.core.errors import NotFoundError
from app.core.pagination import Cursor, split_page
from app.domain.accounts.sessions import Viewer
from app.domain.calendar.queries import list_key_releases
from app.domain.reads.models import Read, ReadKind, TriggerType
from app.domain.reads.queries import NEWEST_FIRST, WITH_HEADLINE
from app.domain.reads.rules import READ_LIFETIME
from app.domain.reads.schemas import VisibleRead
from app.domain.reads.snapshot import load_read_contexts
from app.domain.reads.visibility import present_read
from app.domain.record.models import Grade
from app.domain.record.rules import GradeResult
from app.features.analysis.briefs.events import choose_listed_events, load_brief_events
from app.features.analysis.briefs.periods import Period, find_next_boundary
from app.features.analysis.briefs.schemas import (
    BriefDetail,
    BriefListItem,
    BriefMover,
    BriefPage,
    ReadOutcome,
)
from app.features.analysis.briefs.text import (
    describe_coverage,
    describe_grades,
    describe_pause,
    describe_reaction,
    describe_reads,
)
from app.features.analysis.models import Brief, Note
from app.features.analysis.schemas import EventDigest, HeadlineLink, ShiftSummary
from app.features.analysis.shifts.queries import load_headline_links
from app.features.analysis.shifts.shift import calculate_signed_strength
from app.features.analysis.wording import join_sentences
from app.features.board.service import list_active_symbols
from app.markets.catalog import get_catalog
from app.markets.types import Desk

BRIEF_PAGE_SIZE = 18
MOVER_COUNT = 3
OTHER_SECTION_COUNT = 3
MAX_EVENT_COUNT = 6
UNCHANGED_TITLE = "No change on your markets"
EMPTY_BOARD_TITLE = "Around the markets"

_NET_CHANGE = col(Note.net_weight) - col(Note.previous_net_weight)
# Shifts caused by expiry come last; within each group, the largest change in signed strength first.
_SECTION_ORDER = (
    col(Note.cause) == TriggerType.EXPIRY,
    func.abs(Note.strength_change).desc(),
    func.abs(_NET_CHANGE).desc(),
    col(Note.market_id),
)
_START = bindparam("start", type_=DateTime(timezone=True))
_END = bindparam("end", type_=DateTime(timezone=True))
_POSTED_AT = col(Read.posted_at)
_READS_QUERY = (
    select(Read, col(Grade.result), col(Grade.move_pct))
    .outerjoin(Grade)
    .where(
        col(Read.market_id) == any_(bindparam("symbols")),
        Read.kind == ReadKind.STRONG,
        _POSTED_AT > _START - READ_LIFETIME,
        _POSTED_AT <= _END,
        or_(_POSTED_AT > _START, _POSTED_AT <= _END - READ_LIFETIME),
    )
    .order_by(*NEWEST_FIRST)
    .options(WITH_HEADLINE)
)


class PeriodRead(NamedTuple):
    read: Read
    # Both are None until the read is graded.
    result: GradeResult | None
    move_pct: Decimal | None


def list_briefs(
    session: Session, viewer: Viewer, cursor: Cursor | None, now: datetime
) -> BriefPage:
    symbols = list_active_symbols(session, viewer)
    briefs = session.exec(
        select(Brief)
        .where(Brief.ends_at < cursor.time if cursor else Brief.ends_at <= now)
        .order_by(col(Brief.ends_at).desc())
        .limit(BRIEF_PAGE_SIZE + 1)
    ).all()
    page, next_cursor = split_page(
        briefs, BRIEF_PAGE_SIZE, lambda brief: Cursor(brief.ends_at, brief.id)
    )
    titles: dict[UUID | None, list[str]] = defaultdict(list)
    movers: dict[UUID | None, list[BriefMover]] = defaultdict(list)
    for row in session.connection().execute(
        select(Note.brief_id, Note.market_id, Note.preview, _NET_CHANGE.label("net_change"))
        .where(col(Note.brief_id).in_(brief.id for brief in page), col(Note.market_id).in_(symbols))
        .order_by(*_SECTION_ORDER)
    ):
        titles[row.brief_id].append(row.preview)
        if row.net_change and len(movers[row.brief_id]) < MOVER_COUNT:
            movers[row.brief_id].append(BriefMover(symbol=row.market_id, net_change=row.net_change))
    events = load_brief_events(session, [brief.id for brief in page], symbols, event_count=1)
    items = []
    for brief in page:
        lead_event = _find_lead_event(events[brief.id])
        reaction = describe_reaction(lead_event) if lead_event else None
        items.append(
            BriefListItem(
                **brief.model_dump(),
                title=_choose_title(lead_event, titles[brief.id], symbols),
                summary=reaction or describe_coverage(len(titles[brief.id]), len(symbols)),
                lead_event=lead_event,
                movers=movers[brief.id],
            )
        )
    return BriefPage(items=items, next_cursor=next_cursor, next_brief_at=find_next_boundary(now))


def build_brief_detail(
    session: Session, viewer: Viewer, brief_id: UUID, now: datetime
) -> BriefDetail:
    brief = session.get(Brief, brief_id)
    if brief is None:
        raise NotFoundError("brief_not_found", "brief_id matches no stored brief.")
    symbols = list_active_symbols(session, viewer)
    sections = select(Note).where(Note.brief_id == brief.id).order_by(*_SECTION_ORDER)
    is_own = col(Note.market_id).in_(symbols)
    own_notes = list(session.exec(sections.where(is_own)))
    other_notes = list(
        session.exec(sections.where(~is_own, _NET_CHANGE != 0).limit(OTHER_SECTION_COUNT))
    )
    headlines = load_headline_links(session, (note.headline_id for note in own_notes + other_notes))
    posted_reads, outcomes = _load_period_reads(session, viewer, symbols, brief, now)
    events = load_brief_events(session, [brief.id], symbols, MAX_EVENT_COUNT)[brief.id]
    next_period = (brief.ends_at, find_next_boundary(brief.ends_at))

    changed_symbols = {note.market_id for note in own_notes}
    return BriefDetail(
        **brief.model_dump(),
        title=_choose_title(
            _find_lead_event(events), [note.preview for note in own_notes], symbols
        ),
        summary=join_sentences(
            _describe_period(brief, len(own_notes), symbols),
            describe_reads(len(posted_reads)) if own_notes or posted_reads else None,
            describe_grades([outcome.result for outcome in outcomes]),
        ),
        events=choose_listed_events(events),
        releases=list_key_releases(session, symbols, next_period, now),
        sections=[_present_section(note, headlines.get(note.headline_id)) for note in own_notes],
        unchanged_symbols=[symbol for symbol in symbols if symbol not in changed_symbols],
        posted_reads=posted_reads,
        matured_reads=outcomes,
        other_sections=[
            _present_section(note, headlines.get(note.headline_id)) for note in other_notes
        ],
    )


def _find_lead_event(events: Sequence[EventDigest]) -> EventDigest | None:
    return next((event for event in events if not event.is_withdrawn), None)


def _choose_title(
    lead_event: EventDigest | None, section_titles: Sequence[str], symbols: Collection[str]
) -> str:
    if lead_event:
        return lead_event.title
    return next(iter(section_titles), UNCHANGED_TITLE if symbols else EMPTY_BOARD_TITLE)


def _describe_period(brief: Brief, changed_count: int, symbols: Collection[str]) -> str:
    has_macro_market = any(get_catalog()[symbol].desk == Desk.MACRO for symbol in symbols)
    return join_sentences(
        describe_coverage(changed_count, len(symbols)),
        describe_pause(Period(brief.starts_at, brief.ends_at)) if has_macro_market else None,
    )


def _present_section(note: Note, lead_headline: HeadlineLink | None) -> ShiftSummary:
    signed_strength = calculate_signed_strength(note.strength, note.net_weight)
    return ShiftSummary(
        symbol=note.market_id,
        name=get_catalog()[note.market_id].name,
        previous_lean=note.previous_lean,
        lean=note.lean,
        previous_strength=abs(signed_strength - note.strength_change),
        strength=note.strength,
        previous_net_weight=note.previous_net_weight,
        net_weight=note.net_weight,
        net_change=note.net_weight - note.previous_net_weight,
        cause=note.cause,
        reason=note.body,
        lead_headline=lead_headline,
    )


def _load_period_reads(
    session: Session, viewer: Viewer, symbols: Collection[str], brief: Brief, now: datetime
) -> tuple[list[VisibleRead], list[ReadOutcome]]:
    """Return the strong reads that posted in the period, and those that reached 24 hours in it."""
    parameters = {"symbols": list(symbols), "start": brief.starts_at, "end": brief.ends_at}
    rows = list(map(PeriodRead._make, session.exec(_READS_QUERY, params=parameters)))
    contexts = load_read_contexts(session, {row.read.market_id for row in rows}, now)
    posted_reads, outcomes = [], []
    for row in rows:
        read = row.read
        presented_read = present_read(read, contexts[read.market_id], viewer.plan)
        if not isinstance(presented_read, VisibleRead):
            continue
        if read.posted_at > brief.starts_at:
            posted_reads.append(presented_read)
        else:
            move = None if row.move_pct is None else float(row.move_pct)
            outcomes.append(ReadOutcome(read=presented_read, result=row.result, move_pct=move))
    return posted_reads, outcomes
