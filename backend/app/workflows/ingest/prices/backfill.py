"""Fills a gap in a market's quotes from the source's history."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import delete
from sqlmodel import Session, col

from app.domain.prices.models import PriceGap, StockSplit
from app.domain.prices.moves import calculate_split_ratio, load_splits
from app.domain.prices.quotes import Quote, find_quotes_at
from app.domain.prices.splits import is_split_suspected
from app.domain.prices.storage import SourceTraits, store_source_data
from app.services.sources.prices import HistoryEndpoint, PriceSource
from app.workflows.ingest.http import FetchError
from app.workflows.ingest.prices.client import PriceClient
from app.workflows.ingest.prices.parsing import parse_daily_closes, parse_quotes, parse_splits

# History is requested from this long before a gap, to compare it with a stored quote.
OVERLAP = timedelta(hours=1)


class History(NamedTuple):
    series: list[tuple[HistoryEndpoint, list[Quote]]]
    splits: list[StockSplit]


def get_source_traits(source: PriceSource) -> SourceTraits:
    return SourceTraits(source.history is not None, source.reports_splits)


def fetch_history(client: PriceClient, gap: PriceGap, now: datetime) -> History:
    """Fetch intraday history as far back as the source has it, and daily closes before that."""
    source = client.source
    start = gap.starts_at - OVERLAP
    intraday_start = now
    history = History([], [])
    if source.history:
        intraday_start = max(start, now - timedelta(hours=source.history.max_age_hours))
        [document] = client.fetch_documents(source.history, [gap.market_id], intraday_start)
        history.series.append((source.history, parse_quotes(document, source.interval_seconds)))
        history.splits.extend(parse_splits(document))
    if source.daily and start < intraday_start:
        daily_start = start - timedelta(days=1)
        [document] = client.fetch_documents(source.daily, [gap.market_id], daily_start)
        closes = parse_daily_closes(document, source.interval_seconds)
        earlier_closes = [close for close in closes if close.quoted_at < intraday_start]
        history.series.append((source.daily, earlier_closes))
        history.splits.extend(parse_splits(document))
    return history


def store_history(
    session: Session, source: PriceSource, gap: PriceGap, history: History, now: datetime
) -> None:
    """Store `history`, and close `gap` unless its source may still report a split."""
    traits = get_source_traits(source)
    store_source_data(session, traits, now, splits=history.splits)
    splits = load_splits(session, [gap.market_id])[gap.market_id]
    quotes = [
        _restore_traded_price(quote, splits, endpoint, now)
        for endpoint, series in history.series
        for quote in series
    ]
    _verify_overlap(session, gap, quotes, splits)
    has_split = any(split.effective_at > gap.starts_at for split in splits)
    if has_split or gap.split_check_until is None or gap.split_check_until <= now:
        session.exec(delete(PriceGap).where(col(PriceGap.market_id) == gap.market_id))
    store_source_data(
        session, traits, now, [quote for quote in quotes if quote.quoted_at >= gap.starts_at]
    )


def _restore_traded_price(
    quote: Quote, splits: Sequence[StockSplit], endpoint: HistoryEndpoint, now: datetime
) -> Quote:
    """Undo the source's back-adjustment, and scale a contract to the one it replaced."""
    applied_splits = [split for split in splits if endpoint.is_split_adjusted or split.contract]
    ratio = calculate_split_ratio(applied_splits, quote.quoted_at, now)
    return quote._replace(price=quote.price * ratio)


def _verify_overlap(
    session: Session, gap: PriceGap, quotes: Sequence[Quote], splits: Sequence[StockSplit]
) -> None:
    overlap = [
        quote for quote in quotes if gap.starts_at - OVERLAP <= quote.quoted_at <= gap.starts_at
    ]
    [stored] = find_quotes_at(session, [(gap.market_id, gap.starts_at)])
    if stored and overlap and all(is_split_suspected(quote, stored, splits) for quote in overlap):
        raise FetchError("history contradicts the stored prices; record the split with `split`")
