"""Polls one feed and hands its items to the pipeline."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from app.domain.headlines.items import NewsItem
from app.domain.headlines.keys import build_item_key, find_known_keys
from app.domain.source_health.models import SourceHealth
from app.services.container import Services
from app.services.sources.feeds import FeedSource
from app.workflows.ingest.analysis import AnalyzedItem, analyze_item, partition_by_urgency
from app.workflows.ingest.feeds import parse_feed
from app.workflows.ingest.http import FetchError, fetch_document
from app.workflows.ingest.intake import lock_intake, store_news_items
from app.workflows.pipeline.tasks import enqueue_by_desk, evaluate_markets

# Items per transaction, so that a burst from one feed holds up other feeds only briefly.
BATCH_SIZE = 200


def ingest_items(services: Services, items: Sequence[NewsItem]) -> None:
    """Score and store the new stories among `items`, and have their markets evaluated."""
    new_items = sorted(_drop_known_items(services, items), key=lambda item: item.published_at)
    # Two items in three link no market, and need not delay the evaluation of the others.
    for analyzed_items in partition_by_urgency([analyze_item(item) for item in new_items]):
        _store_items(services, analyzed_items)


def _store_items(services: Services, items: Sequence[AnalyzedItem]) -> None:
    market_ids: set[str] = set()
    for offset in range(0, len(items), BATCH_SIZE):
        with services.open_transaction() as session:
            lock_intake(session)
            batch = items[offset : offset + BATCH_SIZE]
            market_ids |= store_news_items(session, batch, services.clock.now()).market_ids
    enqueue_by_desk(services, evaluate_markets, market_ids)


def poll_feed(services: Services, feed: FeedSource, health: SourceHealth) -> None:
    """Ingest the feed's items, and note its validators and newest item in `health`."""
    validators = {"If-None-Match": health.etag, "If-Modified-Since": health.last_modified}
    conditions = {name: value for name, value in validators.items() if value and value.isascii()}
    document = fetch_document(services.http_client, feed, feed.url, conditions)
    now = services.clock.now()
    # Set if the feed's URL had `{symbol}` under the same name.
    health.reached_symbols = None
    if document.body is not None:
        items = parse_feed(document, feed, now).list_published_items(now)
        items = _drop_known_undated_items(services, items)
        ingest_items(services, items)
        # Set only after the commit: a validator saved earlier would hide items that a crash lost.
        health.etag = document.headers.get("ETag")
        health.last_modified = document.headers.get("Last-Modified")
        record_newest_item(health, items, now)
    check_silence(health, feed, now)


def _drop_known_undated_items(services: Services, items: list[NewsItem]) -> list[NewsItem]:
    """Every fetch stamps an undated item anew, so a frozen feed would otherwise look current."""
    if not any(item.is_undated for item in items):
        return items
    return _drop_known_items(services, items)


def _drop_known_items(services: Services, items: Sequence[NewsItem]) -> list[NewsItem]:
    items_by_key = {build_item_key(item): item for item in items}
    with services.open_transaction() as session:
        known_keys = find_known_keys(session, items_by_key)
    return [item for key, item in items_by_key.items() if key not in known_keys]


def record_newest_item(health: SourceHealth, items: Sequence[NewsItem], now: datetime) -> None:
    times = [min(item.published_at, now) for item in items]
    health.newest_item_at = max(filter(None, [health.newest_item_at, *times]), default=None)


def check_silence(health: SourceHealth, feed: FeedSource, now: datetime) -> None:
    """Raise FetchError if the feed's newest item is older than its `max_silence_hours`."""
    max_silence = timedelta(hours=feed.max_silence_hours)
    if health.newest_item_at is None or now - health.newest_item_at > max_silence:
        # The server responds, so there is no backoff, and the next item is seen at once.
        raise FetchError(f"no item in the last {feed.max_silence_hours} hours", feed.poll_interval)
