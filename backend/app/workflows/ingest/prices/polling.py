"""Polls one price source: the latest quotes first, then history for any gap."""

import time
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlmodel import Session

from app.domain.prices.models import PriceGap
from app.domain.prices.moves import load_splits
from app.domain.prices.quotes import Quote, add_quotes, load_latest_quotes
from app.domain.prices.splits import store_splits
from app.markets.hours import is_market_open
from app.services.container import Services
from app.services.sources.prices import PriceSource
from app.workflows.ingest.http import FetchError, SourceUnavailableError
from app.workflows.ingest.prices import backfill
from app.workflows.ingest.prices.client import PriceClient
from app.workflows.ingest.prices.parsing import PriceDocument, parse_quotes, parse_splits
from app.workflows.pipeline.tasks import apply_prices, enqueue_by_desk

# The range that {start} and {end} span in the `latest` endpoint's URL.
LATEST_RANGE = timedelta(hours=1)
# Backfill stops after this long and continues in the next poll.
BACKFILL_SECONDS = 20
MAX_REPORTED_FAILURE_COUNT = 3


def calculate_max_poll_duration(source: PriceSource) -> timedelta:
    """Estimate generously: a second for each request, and one timeout, which ends the poll."""
    request_seconds = len(list_batches(source)) * (source.request_delay_seconds + 1)
    return timedelta(seconds=request_seconds + BACKFILL_SECONDS + source.timeout_seconds)


def poll_prices(services: Services, source: PriceSource) -> str | None:
    """Return a description of the markets that failed, or raise FetchError if all of them did."""
    client = PriceClient(services.http_client, services.clock, source)
    errors: dict[str, FetchError] = {}
    changed_market_ids: set[str] = set()
    try:
        for market_ids in list_batches(source):
            changed_market_ids |= _poll_batch(services, client, market_ids, errors)
    finally:
        enqueue_by_desk(services, apply_prices, changed_market_ids)
    if len(errors) == len(source.spellings):
        raise next(iter(errors.values()))
    errors |= _fill_gaps(services, client)
    if not errors:
        return None
    examples = [f"{market_id}: {error}" for market_id, error in errors.items()]
    return f"{len(errors)} markets failed; {'; '.join(examples[:MAX_REPORTED_FAILURE_COUNT])}"


def list_batches(source: PriceSource) -> list[list[str]]:
    market_ids, size = list(source.spellings), source.latest.batch_size
    return [market_ids[offset : offset + size] for offset in range(0, len(market_ids), size)]


def _poll_batch(
    services: Services, client: PriceClient, market_ids: list[str], errors: dict[str, FetchError]
) -> set[str]:
    """Store the latest quotes, add each failed market to `errors`, and return the changed ones."""
    source = client.source
    try:
        start = services.clock.now() - LATEST_RANGE
        documents = client.fetch_documents(source.latest, market_ids, start)
    except SourceUnavailableError:
        raise
    except FetchError as error:
        errors.update(dict.fromkeys(market_ids, error))
        return set()
    series: dict[str, list[Quote]] = {}
    with services.open_session() as session:
        for document in documents:
            try:
                series[document.market.symbol] = _parse_latest(document, source)
                store_splits(session, parse_splits(document))
            except FetchError as error:
                errors[document.market.symbol] = error
        changed_market_ids = _store_latest(session, source, series, services.clock.now())
        session.commit()
    return changed_market_ids


def _parse_latest(document: PriceDocument, source: PriceSource) -> list[Quote]:
    quotes = parse_quotes(document, source.interval_seconds)
    if not quotes and is_market_open(document.market, document.fetched_at):
        raise FetchError("response holds no valid quote")
    return quotes


def _store_latest(
    session: Session, source: PriceSource, series: dict[str, list[Quote]], now: datetime
) -> set[str]:
    previous_quotes = load_latest_quotes(session, series, now)
    splits = load_splits(session, series)
    accepted_quotes: list[Quote] = []
    gaps = []
    changed_market_ids = set()
    for market_id, quotes in series.items():
        previous = previous_quotes.get(market_id)
        new_quotes = _list_quotes_since(quotes, previous)
        if not new_quotes:
            continue
        gap_start = backfill.find_gap_start(previous, new_quotes[0])
        if gap_start and (source.history or (source.daily and previous is None)):
            gaps.append(PriceGap(market_id=market_id, starts_at=gap_start, retry_at=now))
            # An unrecorded split would be graded as a crash, so history must confirm the move.
            if previous and backfill.is_split_suspected(previous, quotes[-1], splits[market_id]):
                continue
        accepted_quotes += new_quotes
        if previous is None or new_quotes[-1].quoted_at > previous.quoted_at:
            changed_market_ids.add(market_id)
    backfill.record_gaps(session, gaps)
    add_quotes(session, accepted_quotes)
    return changed_market_ids


def _list_quotes_since(quotes: Sequence[Quote], previous: Quote | None) -> list[Quote]:
    return [quote for quote in quotes if previous is None or quote.quoted_at >= previous.quoted_at]


def _fill_gaps(services: Services, client: PriceClient) -> dict[str, FetchError]:
    """Fill the due gaps for at most BACKFILL_SECONDS, and return the errors by market."""
    deadline = time.monotonic() + BACKFILL_SECONDS
    with services.open_session() as session:
        gaps = backfill.list_due_gaps(session, client.source.spellings, services.clock.now())
    errors: dict[str, FetchError] = {}
    filled_market_ids = []
    for gap in gaps:
        try:
            backfill.fill_gap(services, client, gap)
            filled_market_ids.append(gap.market_id)
        except FetchError as error:
            errors[gap.market_id] = error
            with services.open_session() as session:
                backfill.postpone_gap(session, gap.market_id, services.clock.now())
            if isinstance(error, SourceUnavailableError):
                break
        if time.monotonic() > deadline:
            break
    enqueue_by_desk(services, apply_prices, filled_market_ids)
    return errors
