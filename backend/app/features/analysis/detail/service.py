from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from app.domain.accounts.plans import Plan
from app.domain.events.prominence import Period, list_major_events
from app.domain.events.schemas import MarketEvent
from app.domain.market_state.models import MarketState
from app.domain.market_state.service import project_state
from app.domain.market_state.shares import WindowShares, calculate_shares
from app.domain.market_state.window import (
    WINDOW_DURATION,
    WeighedHeadline,
    get_desk_time,
    load_current_window,
)
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.queries import NEWEST_FIRST, WITH_HEADLINE, load_latest_reads
from app.domain.reads.schemas import LockedRead, VisibleRead
from app.domain.reads.snapshot import MarketSnapshot, build_snapshots
from app.domain.reads.visibility import present_market_row, present_read
from app.features.analysis.detail.breakdown import build_conflict, build_frame
from app.features.analysis.detail.schemas import FrameName, LeadEventDetail, MarketDetail
from app.features.analysis.notes.service import build_desk_note
from app.features.chart.service import price_events
from app.markets.catalog import CatalogMarket

STORY_COUNT = 3

_STORIES_QUERY = (
    select(Read)
    .options(WITH_HEADLINE)
    .where(
        col(Read.market_id) == bindparam("market_id"),
        Read.kind == ReadKind.STORY,
        col(Read.posted_at) >= bindparam("start"),
        col(Read.superseded_at).is_(None),
    )
    .order_by(*NEWEST_FIRST)
    .limit(STORY_COUNT)
)


def build_market_detail(
    session: Session, market: CatalogMarket, plan: Plan, frame_name: FrameName, now: datetime
) -> MarketDetail:
    symbol = market.symbol
    is_pro = plan == Plan.PRO
    window = load_current_window(session, market, now)
    shares = calculate_shares(window)
    # The stored state can trail an expiry by a minute, and the screen's figures must agree.
    state = project_state(session.get_one(MarketState, symbol), shares.balance, now)
    snapshot = build_snapshots(session, [state], now)[symbol]

    latest_read = load_latest_reads(session, [symbol], ReadKind.STRONG).get(symbol)
    strong_read = present_read(latest_read, snapshot, plan) if latest_read else None
    earlier_reads = snapshot.strong_reads if isinstance(strong_read, LockedRead) else []
    frame_names = list(FrameName) if is_pro else [frame_name]
    return MarketDetail(
        market=present_market_row(snapshot, plan),
        lead_event=_build_lead_event(session, snapshot, window, shares),
        other_major_events=_list_other_major_events(session, snapshot),
        strong_read=strong_read,
        earlier_strong_read=next(iter(_list_visible_reads(earlier_reads, snapshot, plan)), None),
        stories=_list_visible_reads(_load_stories(session, snapshot), snapshot, plan),
        frames=[build_frame(name, window, get_desk_time(market, now)) for name in frame_names],
        conflict=build_conflict(window, shares) if is_pro else None,
        note=build_desk_note(session, snapshot, window, shares, plan),
    )


def _build_lead_event(
    session: Session, snapshot: MarketSnapshot, window: list[WeighedHeadline], shares: WindowShares
) -> LeadEventDetail | None:
    event, market = snapshot.lead_event, snapshot.market
    if event is None:
        return None
    [priced_event] = price_events(
        session, market.symbol, [event], get_desk_time(market, snapshot.now)
    )
    reports = [
        headline
        for headline in window
        if (headline.event_id, headline.direction) == (event.id, event.direction)
    ]
    share_pct = shares.sum_percents(reports) if reports else None
    return LeadEventDetail(**dict(priced_event), share_pct=share_pct)


def _list_other_major_events(session: Session, snapshot: MarketSnapshot) -> list[MarketEvent]:
    """An alert opens the market's detail, where its event need not be the leading one."""
    end = get_desk_time(snapshot.market, snapshot.now)
    events = list_major_events(session, Period(snapshot.market.symbol, end - WINDOW_DURATION, end))
    return [event for event in events if event != snapshot.lead_event]


def _load_stories(session: Session, snapshot: MarketSnapshot) -> Sequence[Read]:
    parameters = {"market_id": snapshot.market.symbol, "start": snapshot.read_cutoff}
    return session.exec(_STORIES_QUERY, params=parameters).all()


def _list_visible_reads(
    reads: Iterable[Read], snapshot: MarketSnapshot, plan: Plan
) -> list[VisibleRead]:
    presented_reads = (present_read(read, snapshot, plan) for read in reads)
    return [read for read in presented_reads if isinstance(read, VisibleRead)]
