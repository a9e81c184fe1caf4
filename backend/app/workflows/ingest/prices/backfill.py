"""Finds gaps in a market's quotes and fills them from the source's history."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from app.domain.prices.models import PriceGap, StockSplit
from app.domain.prices.moves import (
    LOOKBACK_DAY_COUNT,
    calculate_move_pct,
    calculate_split_ratio,
    load_splits,
)
from app.domain.prices.quotes import Quote, add_quotes, find_quotes_at
from app.domain.prices.splits import store_splits
from app.domain.prices.staleness import calculate_max_age
from app.markets.catalog import get_catalog
from app.markets.types import AssetClass
from app.services.container import Services
from app.services.sources.prices import HistoryEndpoint
from app.workflows.ingest.http import FetchError
from app.workflows.ingest.prices.client import PriceClient
from app.workflows.ingest.prices.parsing import parse_daily_closes, parse_quotes, parse_splits

INITIAL_HISTORY = timedelta(days=LOOKBACK_DAY_COUNT + 2)
# History is requested from this long before a gap, to compare it with a stored quote.
OVERLAP = timedelta(hours=1)
RETRY_DELAY = timedelta(minutes=5)
# The smallest usual split, 5-for-4, moves the price by 20%.
SUSPECTED_SPLIT_MOVE_PCT = 15


def find_gap_start(previous: Quote | None, first_new: Quote) -> datetime | None:
    """Return the time from which quotes are missing before `first_new`, if any are."""
    if previous is None:
        return first_new.quoted_at - INITIAL_HISTORY
    has_gap = first_new.quoted_at - previous.quoted_at > calculate_max_age(first_new)
    return previous.quoted_at if has_gap else None


def is_split_suspected(earlier: Quote, later: Quote, splits: Sequence[StockSplit]) -> bool:
    """Whether a stock's two prices differ by as much as an unrecorded split would make them."""
    if get_catalog()[earlier.market_id].asset_class != AssetClass.STOCKS:
        return False
    ratio = calculate_split_ratio(splits, earlier.quoted_at, later.quoted_at)
    return abs(calculate_move_pct(earlier.price, later.price, ratio)) > SUSPECTED_SPLIT_MOVE_PCT


def record_gaps(session: Session, gaps: Sequence[PriceGap]) -> None:
    """Insert `gaps`. A market's open gap stays, because its backfill runs up to the present."""
    if gaps:
        statement = insert(PriceGap).on_conflict_do_nothing()
        session.connection().execute(statement, [gap.model_dump() for gap in gaps])


def list_due_gaps(
    session: Session, market_ids: Collection[str], now: datetime
) -> Sequence[PriceGap]:
    return session.exec(
        select(PriceGap)
        .where(col(PriceGap.market_id).in_(market_ids), PriceGap.retry_at <= now)
        .order_by(col(PriceGap.retry_at), col(PriceGap.market_id))
    ).all()


def postpone_gap(session: Session, market_id: str, now: datetime) -> None:
    is_gap = col(PriceGap.market_id) == market_id
    session.exec(update(PriceGap).where(is_gap).values(retry_at=now + RETRY_DELAY))
    session.commit()


def fill_gap(services: Services, client: PriceClient, gap: PriceGap) -> None:
    """Store intraday history as far back as the source has it and daily closes before that."""
    source, now = client.source, services.clock.now()
    start = gap.starts_at - OVERLAP
    intraday_start = now
    fetched: list[tuple[HistoryEndpoint, list[Quote]]] = []
    splits: list[StockSplit] = []
    if source.history:
        intraday_start = max(start, now - timedelta(hours=source.history.max_age_hours))
        [document] = client.fetch_documents(source.history, [gap.market_id], intraday_start)
        fetched.append((source.history, parse_quotes(document, source.interval_seconds)))
        splits += parse_splits(document)
    if source.daily and start < intraday_start:
        daily_start = start - timedelta(days=1)
        [document] = client.fetch_documents(source.daily, [gap.market_id], daily_start)
        closes = parse_daily_closes(document, source.interval_seconds)
        fetched.append((source.daily, [each for each in closes if each.quoted_at < intraday_start]))
        splits += parse_splits(document)

    with services.open_session() as session:
        store_splits(session, splits)
        known_splits = load_splits(session, [gap.market_id])[gap.market_id]
        quotes = [
            _restore_traded_price(quote, known_splits if endpoint.is_split_adjusted else [], now)
            for endpoint, series in fetched
            for quote in series
        ]
        _verify_overlap(session, gap, quotes, known_splits)
        add_quotes(session, [quote for quote in quotes if quote.quoted_at >= gap.starts_at])
        session.exec(delete(PriceGap).where(col(PriceGap.market_id) == gap.market_id))
        session.commit()


def _restore_traded_price(quote: Quote, splits: Sequence[StockSplit], now: datetime) -> Quote:
    """Undo the source's back-adjustment: stored prices are always the ones that traded."""
    return quote._replace(price=quote.price * calculate_split_ratio(splits, quote.quoted_at, now))


def _verify_overlap(
    session: Session, gap: PriceGap, quotes: Sequence[Quote], splits: Sequence[StockSplit]
) -> None:
    overlap = [quote for quote in quotes if abs(quote.quoted_at - gap.starts_at) <= OVERLAP]
    [stored] = find_quotes_at(session, [(gap.market_id, gap.starts_at)])
    if stored and overlap and all(is_split_suspected(stored, each, splits) for each in overlap):
        raise FetchError("history contradicts the stored prices; record the split with `split`")
