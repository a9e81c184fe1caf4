from datetime import datetime

from sqlmodel import Session

from app.domain.accounts.sessions import Viewer
from app.domain.market_state.service import load_states
from app.domain.market_state.weights import Lean, is_thin_news
from app.domain.source_health.delays import find_delayed_markets
from app.features.analysis.events import (
    list_upcoming_releases,
    load_market_digests,
    rank_new_events,
)
from app.features.analysis.focus.chart_cache import ChartKey, load_charts
from app.features.analysis.focus.rules import (
    FOCUS_THRESHOLD,
    choose_events,
    find_nearest_shift,
    find_shared_driver,
    is_in_focus,
    sort_shifts,
)
from app.features.analysis.focus.schemas import Focus, FocusItem, NearestShift
from app.features.analysis.focus.trading_day import find_chart_day
from app.features.analysis.schemas import EventDigest
from app.features.analysis.shifts.queries import explain_shifts, load_headline_links, load_shifts
from app.features.analysis.shifts.reasons import describe_reason
from app.features.analysis.shifts.shift import SHIFT_DURATION, ExplainedShift, Shift
from app.features.board.service import list_active_symbols
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause


def build_focus(session: Session, viewer: Viewer, now: datetime) -> Focus:
    symbols = list_active_symbols(session, viewer)
    start = now - SHIFT_DURATION
    shifts = load_shifts(session, symbols, start, now)
    focus_shifts = explain_shifts(session, list(filter(is_in_focus, shifts)), start, now)
    ranked_events = rank_new_events(session, focus_shifts, start, now)
    chosen_events = [
        (shift.market_id, event)
        for shift in focus_shifts
        for event in choose_events(shift, ranked_events)
    ]
    events = load_market_digests(session, chosen_events, now)
    focus_shifts = sort_shifts(focus_shifts, events)
    nearest_shift = None if focus_shifts else find_nearest_shift(shifts)

    pauses = {symbol: find_pause(get_catalog()[symbol].desk, now) for symbol in symbols}
    delayed_symbols = find_delayed_markets(session, now).intersection(symbols)
    return Focus(
        items=_build_items(session, focus_shifts, events, now),
        shared_driver=find_shared_driver(focus_shifts, events),
        nearest=_present_nearest_shift(nearest_shift) if nearest_shift else None,
        threshold_points=FOCUS_THRESHOLD,
        market_count=len(symbols),
        resumes_at=next((pause.ends_at for pause in pauses.values() if pause), None),
        is_news_delayed=any(pauses[symbol] is None for symbol in delayed_symbols),
    )


def _present_nearest_shift(shift: Shift) -> NearestShift:
    name = get_catalog()[shift.market_id].name
    return NearestShift(symbol=shift.market_id, name=name, net_change=shift.net_change)


def _build_items(
    session: Session,
    shifts: list[ExplainedShift],
    events: dict[str, list[EventDigest]],
    now: datetime,
) -> list[FocusItem]:
    if not shifts:
        return []
    market_ids = [shift.market_id for shift in shifts]
    states = {state.market_id: state for state in load_states(session, market_ids)}
    chart_keys = {
        shift.market_id: ChartKey(
            states[shift.market_id].revision,
            find_chart_day(now - SHIFT_DURATION, shift.after.changed_at or now),
        )
        for shift in shifts
    }
    charts = load_charts(session, chart_keys, now)
    headlines = load_headline_links(session, (shift.lead_headline_id for shift in shifts))
    releases = list_upcoming_releases(session, market_ids, now)
    items = []
    for shift in shifts:
        market = get_catalog()[shift.market_id]
        lean = shift.after.lean
        items.append(
            FocusItem(
                symbol=market.symbol,
                name=market.name,
                previous_lean=shift.before.lean,
                lean=lean,
                previous_strength=shift.before.strength,
                strength=shift.after.strength,
                previous_net_weight=shift.before.net_weight,
                net_weight=shift.after.net_weight,
                net_change=shift.net_change,
                cause=shift.cause,
                reason=describe_reason(shift),
                lead_headline=headlines.get(shift.lead_headline_id),
                events=events[market.symbol],
                next_release=next(
                    (item for item in releases if market.symbol in item.symbols), None
                ),
                price_precision=market.price_precision,
                is_thin=lean != Lean.QUIET and is_thin_news(states[market.symbol].total_weight),
                is_paused=find_pause(market.desk, now) is not None,
                chart=charts[market.symbol],
            )
        )
    return items
