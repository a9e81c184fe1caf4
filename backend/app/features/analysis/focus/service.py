from datetime import datetime

from sqlmodel import Session

from app.domain.accounts.sessions import Viewer
from app.domain.market_state.service import load_states
from app.domain.market_state.weights import Lean, is_thin_news
from app.domain.source_health.delays import find_delayed_markets
from app.features.analysis.focus.chart_cache import ChartKey, load_charts
from app.features.analysis.focus.rules import (
    FOCUS_THRESHOLD,
    find_nearest_shift,
    find_shared_driver,
    list_focus_shifts,
)
from app.features.analysis.focus.schemas import Focus, FocusItem
from app.features.analysis.schemas import HeadlineLinks
from app.features.analysis.shifts.queries import explain_shifts, load_headline_links, load_shifts
from app.features.analysis.shifts.reasons import describe_reason
from app.features.analysis.shifts.shift import SHIFT_DURATION, ExplainedShift
from app.features.board.service import list_active_symbols
from app.markets.catalog import get_catalog
from app.markets.pause import find_pause


def build_focus(session: Session, viewer: Viewer, now: datetime) -> Focus:
    symbols = list_active_symbols(session, viewer)
    start = now - SHIFT_DURATION
    shifts = load_shifts(session, symbols, start, now)
    focus_shifts = list_focus_shifts(shifts)
    nearest_shift = None if focus_shifts else find_nearest_shift(shifts)
    shown_shifts = [nearest_shift] if nearest_shift else focus_shifts
    explained_shifts = explain_shifts(session, shown_shifts, start, now)
    headlines = load_headline_links(session, (each.lead_headline_id for each in explained_shifts))
    items = _build_items(session, explained_shifts, headlines, now)

    pauses = {symbol: find_pause(get_catalog()[symbol].desk, now) for symbol in symbols}
    delayed_symbols = find_delayed_markets(session, now).intersection(symbols)
    return Focus(
        items=[] if nearest_shift else items,
        shared_driver=find_shared_driver(explained_shifts, headlines),
        nearest=items[0] if nearest_shift else None,
        threshold_points=FOCUS_THRESHOLD,
        market_count=len(symbols),
        resumes_at=next((pause.ends_at for pause in pauses.values() if pause), None),
        is_news_delayed=any(pauses[symbol] is None for symbol in delayed_symbols),
    )


def _build_items(
    session: Session, shifts: list[ExplainedShift], headlines: HeadlineLinks, now: datetime
) -> list[FocusItem]:
    if not shifts:
        return []
    market_ids = [shift.market_id for shift in shifts]
    states = {state.market_id: state for state in load_states(session, market_ids)}
    chart_keys = {
        shift.market_id: ChartKey(states[shift.market_id].revision, shift.after.changed_at or now)
        for shift in shifts
    }
    charts = load_charts(session, chart_keys, now)
    items = []
    for shift in shifts:
        market = get_catalog()[shift.market_id]
        lean = shift.after.lean
        items.append(
            FocusItem(
                symbol=market.symbol,
                name=market.name,
                lean=lean,
                previous_net_weight=shift.before.net_weight,
                net_weight=shift.after.net_weight,
                net_change=shift.net_change,
                reason=describe_reason(shift),
                lead_headline=headlines.get(shift.lead_headline_id),
                price_precision=market.price_precision,
                is_thin=lean != Lean.QUIET and is_thin_news(states[market.symbol].total_weight),
                is_paused=find_pause(market.desk, now) is not None,
                chart=charts[market.symbol],
            )
        )
    return items
