"""Polls a feed whose URL holds `{symbol}`, one stock per request."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta

from sqlmodel import col, exists, select

from app.domain.source_health.models import SourceHealth
from app.features.board.models import BoardEntry
from app.markets.catalog import list_desk_symbols
from app.markets.models import Market
from app.markets.types import Desk
from app.services.container import Services
from app.services.sources.feeds import FeedSource
from app.workflows.ingest.feeds import parse_feed
from app.workflows.ingest.http import FetchError, SourceUnavailableError, fetch_document
from app.workflows.ingest.news import check_silence, ingest_items, record_newest_item

# A pinned stock is requested this many times as often as another.
PINNED_PRIORITY = 10
# The age that a stock starts with, so that it competes with the stocks already requested.
INITIAL_AGE = timedelta(hours=1)

_PINNED_SYMBOLS_QUERY = select(Market.id).where(
    exists().where(col(BoardEntry.market_id) == Market.id)
)


def poll_symbol_feed(services: Services, feed: FeedSource, health: SourceHealth) -> None:
    """Ingest the items of the most overdue stock, and note in `health` whether it has any."""
    symbol = _claim_symbol(services, feed, health)
    health.reached_symbols = health.reached_symbols or []
    other_symbols = set(health.reached_symbols) - {symbol}
    try:
        document = fetch_document(services.http_client, feed, feed.format_url(symbol))
        now = services.clock.now()
        items = parse_feed(document, feed, now).list_published_items(now)
        if not items:
            raise FetchError("no item")
    except SourceUnavailableError:
        raise
    except FetchError as error:
        health.reached_symbols = sorted(other_symbols)
        # No backoff, since the other stocks' requests may succeed.
        raise FetchError(f"{symbol}: {error}", feed.poll_interval) from None
    ingest_items(services, items)
    health.reached_symbols = sorted(other_symbols | {symbol})
    record_newest_item(health, items, now)
    check_silence(health, feed, now)


def choose_symbol(
    ages: Mapping[str, timedelta], pinned_symbols: Collection[str], interval: timedelta
) -> str:
    """Return the stock with the greatest weighted age, of those at least `interval` old if any."""

    def rank_symbol(symbol: str) -> tuple[bool, timedelta]:
        priority = PINNED_PRIORITY if symbol in pinned_symbols else 1
        return ages[symbol] >= interval, ages[symbol] * priority

    return max(ages, key=rank_symbol)


def _claim_symbol(services: Services, feed: FeedSource, health: SourceHealth) -> str:
    """Choose the next stock, and record its request time in `health`."""
    with services.open_transaction() as session:
        pinned_symbols = set(session.exec(_PINNED_SYMBOLS_QUERY))
    now = services.clock.now()
    initial_time = (now - max(INITIAL_AGE, feed.interval)).isoformat()
    request_times = {
        symbol: health.symbol_request_times.get(symbol, initial_time)
        for symbol in list_desk_symbols(Desk.STOCKS)
    }
    ages = {symbol: now - datetime.fromisoformat(time) for symbol, time in request_times.items()}
    symbol = choose_symbol(ages, pinned_symbols, feed.interval)
    health.symbol_request_times = request_times | {symbol: now.isoformat()}
    return symbol
