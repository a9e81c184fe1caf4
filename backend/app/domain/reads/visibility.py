"""Builds every outgoing read and everything derived from one, so withholding is decided here."""

from datetime import UTC, datetime
from decimal import Decimal
from itertools import takewhile
from math import floor

from app.domain.accounts.plans import PLAN_LIMITS, Plan
from app.domain.market_state.weights import OPPOSING_DIRECTIONS, Lean, is_thin_news
from app.domain.market_state.window import get_desk_time
from app.domain.prices.moves import adjust_price, calculate_move_pct, calculate_split_ratio
from app.domain.prices.staleness import is_quote_stale
from app.domain.reads.models import Read, ReadKind
from app.domain.reads.rules import ChaseStatus, calculate_used_pct, find_chase_status
from app.domain.reads.schemas import AnyRead, LockedRead, MarketRow, ReadReference, VisibleRead
from app.domain.reads.snapshot import MarketSnapshot, ReadContext
from app.markets.hours import find_next_open
from app.markets.pause import find_pause

CHANGE_PCT_DIGITS = 4


def get_visibility_cutoff(plan: Plan, now: datetime) -> datetime:
    """Return the latest posting time of a strong read that `plan` may see at `now`."""
    delay = PLAN_LIMITS[plan].strong_read_delay
    # A read can be stamped after `now`: it posted during the request, or on a host that runs ahead.
    return now - delay if delay else datetime.max.replace(tzinfo=UTC)


def is_read_visible(read: Read, plan: Plan, now: datetime) -> bool:
    return read.kind == ReadKind.STORY or read.posted_at <= get_visibility_cutoff(plan, now)


def is_visibly_superseded(read: Read, plan: Plan, now: datetime) -> bool:
    """A strong read stays unstruck while the read that superseded it is locked."""
    if read.superseded_at is None:
        return False
    return read.kind == ReadKind.STORY or read.superseded_at <= get_visibility_cutoff(plan, now)


def present_read(read: Read, context: ReadContext, plan: Plan) -> AnyRead:
    if not is_read_visible(read, plan, context.now):
        unlocks_at = read.posted_at + PLAN_LIMITS[plan].strong_read_delay
        return LockedRead(id=read.id, symbol=read.market_id, unlocks_at=unlocks_at)
    is_superseded = is_visibly_superseded(read, plan, context.now)
    used_pct = _calculate_used_pct(read, context)
    return VisibleRead(
        id=read.id,
        symbol=read.market_id,
        kind=read.kind,
        direction=read.direction,
        strength=read.strength,
        net_weight=read.net_weight,
        is_thin=is_thin_news(read.total_weight),
        is_repeat=read.is_repeat,
        trigger_type=read.trigger_type,
        headline_id=read.headline_id,
        event_id=read.headline.event_id,
        is_lead_withdrawn=read.headline.corrected_by_id is not None,
        title=read.title,
        posted_at=read.posted_at,
        price_at_read=None if read.price_at_read is None else float(read.price_at_read),
        target_move_pct=float(read.target_move_pct),
        change_pct=_present_change_pct(read, context),
        # Rounded down, so that the figure reaches 75 and 100 together with the badge.
        implied_move_used_pct=None if used_pct is None else floor(used_pct),
        chase_status=_find_chase_status(read, context),
        superseded_at=read.superseded_at if is_superseded else None,
        superseded_by_id=read.superseded_by_id if is_superseded else None,
    )


def present_market_row(snapshot: MarketSnapshot, plan: Plan) -> MarketRow:
    market, state, quote, now = snapshot.market, snapshot.state, snapshot.quote, snapshot.now
    read = _find_row_read(snapshot, plan)
    has_badge = read is not None and not _opposes_lean(read, snapshot)
    previous_close, day_change_pct = _calculate_day_change(snapshot)
    pause = find_pause(market.desk, now)
    opens_at = find_next_open(market, now)
    return MarketRow(
        symbol=market.symbol,
        name=market.name,
        asset_class=market.asset_class,
        desk=market.desk,
        is_paused=pause is not None,
        lean=state.lean,
        net_weight=state.net_weight,
        strength=state.strength,
        headline_count=state.headline_count,
        is_thin=state.lean != Lean.QUIET and is_thin_news(state.total_weight),
        is_news_delayed=snapshot.is_news_delayed and pause is None,
        is_news_unavailable=snapshot.is_news_unavailable and pause is None,
        is_market_closed=opens_at is not None,
        opens_at=opens_at,
        resumes_at=pause.ends_at if pause else None,
        price=float(quote.price) if quote else None,
        price_precision=market.price_precision,
        price_quoted_at=quote.quoted_at if quote else None,
        is_price_stale=_is_price_stale(snapshot),
        previous_close=previous_close,
        day_change_pct=day_change_pct,
        lead_event=snapshot.lead_event,
        since_read=ReadReference.model_validate(read, from_attributes=True) if read else None,
        change_pct=_present_change_pct(read, snapshot) if read else None,
        chase_status=_find_chase_status(read, snapshot) if read and has_badge else None,
    )


def _find_row_read(snapshot: MarketSnapshot, plan: Plan) -> Read | None:
    """Return the latest visible strong read or else story, preferring one that fits the lean."""
    strong_read = next(
        (read for read in snapshot.strong_reads if is_read_visible(read, plan, snapshot.now)), None
    )
    reads = [read for read in (strong_read, snapshot.latest_story) if read]
    return min(reads, key=lambda read: _opposes_lean(read, snapshot), default=None)


def _opposes_lean(read: Read, snapshot: MarketSnapshot) -> bool:
    # The lean is live on every plan, so this reveals nothing of a locked read.
    return read.direction == OPPOSING_DIRECTIONS.get(snapshot.state.lean)


def _is_price_stale(context: ReadContext) -> bool:
    desk_time = get_desk_time(context.market, context.now)
    return context.quote is not None and is_quote_stale(context.quote, desk_time)


def _calculate_day_change(snapshot: MarketSnapshot) -> tuple[float, float] | tuple[None, None]:
    """Return the split-adjusted previous close, and the move from it in percent."""
    if snapshot.quote is None or snapshot.previous_close is None:
        return None, None
    close = adjust_price(snapshot.previous_close, snapshot.splits, snapshot.quote.quoted_at)
    return float(close), round_change_pct(calculate_move_pct(close, snapshot.quote.price))


def round_change_pct(change_pct: Decimal) -> float:
    return round(float(change_pct), CHANGE_PCT_DIGITS)


def _calculate_change_pct(read: Read, context: ReadContext) -> Decimal | None:
    quote = context.quote
    if read.posted_at < context.read_cutoff or quote is None:
        return None
    if read.price_at_read is None or read.price_quoted_at is None:
        return None
    split_ratio = calculate_split_ratio(context.splits, read.price_quoted_at, quote.quoted_at)
    return calculate_move_pct(read.price_at_read, quote.price, split_ratio)


def _present_change_pct(read: Read, context: ReadContext) -> float | None:
    change_pct = _calculate_change_pct(read, context)
    return None if change_pct is None else round_change_pct(change_pct)


def _calculate_used_pct(read: Read, context: ReadContext) -> Decimal | None:
    change_pct = _calculate_change_pct(read, context)
    if change_pct is None:
        return None
    return calculate_used_pct(read.direction, change_pct, read.target_move_pct)


def _find_chase_status(read: Read, context: ReadContext) -> ChaseStatus | None:
    """Return the strongest status among `read` and the earlier strong reads that it repeats."""
    if _is_price_stale(context):
        return None
    reads = [read]
    if read.is_repeat:
        earlier_reads = (
            other
            for other in context.strong_reads
            if (other.posted_at, other.id) < (read.posted_at, read.id)
        )
        reads += takewhile(lambda other: other.direction == read.direction, earlier_reads)
    used_pcts = [
        used_pct
        for related_read in reads
        if (used_pct := _calculate_used_pct(related_read, context)) is not None
    ]
    return find_chase_status(max(used_pcts)) if used_pcts else None
