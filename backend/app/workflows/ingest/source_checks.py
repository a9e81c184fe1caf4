"""Fetches and parses a source as a poll does, and stores nothing."""

from dataclasses import dataclass, field
from datetime import timedelta
from typing import NamedTuple

import httpx

from app.core.clock import Clock
from app.domain.headlines.items import NewsItem
from app.markets.catalog import list_desk_symbols
from app.markets.types import Desk
from app.services.sources.calendars import CalendarSource
from app.services.sources.feeds import FeedSource
from app.services.sources.prices import PriceEndpoint, PriceSource
from app.workflows.ingest.calendars import parse_calendar
from app.workflows.ingest.feeds import parse_feed
from app.workflows.ingest.http import FetchError, SourceUnavailableError, fetch_document
from app.workflows.ingest.prices.client import PriceClient
from app.workflows.ingest.prices.parsing import PriceDocument, parse_quotes
from app.workflows.ingest.prices.polling import LATEST_RANGE, list_batches

# Spans a long weekend, so that a closed market has bars too.
HISTORY_RANGE = timedelta(days=5)
TIME_FORMAT = "%Y-%m-%d %H:%M UTC"


@dataclass
class SourceCheck:
    name: str
    # What was read, one line each.
    lines: list[str] = field(default_factory=list)
    # The source works, but not all that it sent is usable.
    warnings: list[str] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)
    items: list[NewsItem] = field(default_factory=list)


def check_source(
    http_client: httpx.Client, clock: Clock, source: CalendarSource | FeedSource | PriceSource
) -> SourceCheck:
    check = SourceCheck(source.name)
    try:
        if isinstance(source, FeedSource):
            _check_feed(check, http_client, clock, source)
        elif isinstance(source, CalendarSource):
            _check_calendar(check, http_client, source)
        else:
            _check_prices(check, PriceClient(http_client, clock, source), clock)
    except FetchError as error:
        check.errors.append(str(error))
    return check


def _check_feed(
    check: SourceCheck, http_client: httpx.Client, clock: Clock, feed: FeedSource
) -> None:
    """A `{symbol}` feed is requested for the first stock."""
    url = feed.format_url(list_desk_symbols(Desk.STOCKS)[0])
    parsed = parse_feed(fetch_document(http_client, feed, url), feed, clock.now())
    check.items = parsed.items
    check.lines = [f"{item.published_at:{TIME_FORMAT}}  {item.title}" for item in parsed.items]
    check.warnings = [f"{count} skipped: {reason}" for reason, count in parsed.skip_counts.items()]
    if not parsed.items:
        raise FetchError("no usable item")
    if parsed.items[0].is_undated:
        check.warnings.append("the items have no dates, so each gets the time of its first fetch")
    if future_count := len(parsed.items) - len(parsed.list_published_items(clock.now())):
        check.warnings.append(f"{future_count} dated over a day ahead: a poll would skip them")
    newest_time = max(item.published_at for item in parsed.items)
    if clock.now() - newest_time > timedelta(hours=feed.max_silence_hours):
        check.warnings.append("the newest item is older than max_silence_hours: a poll would fail")


def _check_calendar(check: SourceCheck, http_client: httpx.Client, source: CalendarSource) -> None:
    document = fetch_document(http_client, source, source.url)
    check.lines = [
        f"{listing.scheduled_at:{TIME_FORMAT}}  {listing.symbol or listing.currency}  "
        f"{listing.title} ({listing.impact})"
        for listing in parse_calendar(document.body or b"", source)
    ]


class _PriceRequest(NamedTuple):
    label: str
    endpoint: PriceEndpoint
    symbols: list[str]
    time_range: timedelta


def _check_prices(check: SourceCheck, client: PriceClient, clock: Clock) -> None:
    """Request every market's latest price, and the first market's history."""
    source = client.source
    requests = [
        _PriceRequest("latest", source.latest, symbols, LATEST_RANGE)
        for symbols in list_batches(source)
    ]
    requests += [
        _PriceRequest(label, endpoint, list(source.spellings)[:1], HISTORY_RANGE)
        for label, endpoint in (("history", source.history), ("daily", source.daily))
        if endpoint
    ]
    for label, endpoint, symbols, time_range in requests:
        try:
            documents = client.fetch_documents(endpoint, symbols, clock.now() - time_range)
        except SourceUnavailableError:
            raise
        except FetchError as error:
            check.errors.append(f"{label} {','.join(symbols)}: {error}")
            continue
        for document in documents:
            subject = f"{label} {document.market.symbol}"
            try:
                check.lines.append(f"{subject}: {_describe_last_quote(document)}")
            except FetchError as error:
                check.errors.append(f"{subject}: {error}")


def _describe_last_quote(document: PriceDocument) -> str:
    quotes = parse_quotes(document, interval_seconds=1)
    if not quotes:
        raise FetchError("no valid price")
    return f"{quotes[-1].price.normalize():f} at {quotes[-1].quoted_at:{TIME_FORMAT}}"
