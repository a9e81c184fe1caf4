"""Polls one price source: the latest quotes first, then history for any gap."""

import time
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlmodel import Session

from app.domain.prices.gaps import find_gap_start, list_due_gaps, postpone_gap, record_gaps
from app.domain.prices.models import PriceGap, StockSplit
from app.domain.prices.moves import load_splits
from app.domain.prices.quotes import STALE_INTERVAL_COUNT, Quote, load_latest_quotes
from app.domain.prices.staleness import limit_confirmation
from app.domain.prices.storage import store_source_data
from app.markets.hours import is_market_open
from app.services.container import Services
from app.services.sources.prices import PriceSource
from app.workflows.ingest.http import FetchError, SourceUnavailableError
from app.workflows.ingest.prices.backfill import fetch_history, get_source_traits, store_history
from app.workflows.ingest.prices.client import PriceClient
from app.workflows.ingest.prices.parsing import PriceDocument, parse_quotes, parse_splits
from app.workflows.ingest.prices.rolls import build_roll
from app.workflows.ingest.prices.stalls import list_stalled_markets
from app.workflows.pipeline.tasks import apply_prices, enqueue_by_desk

# The range that {start} and {end} span in the `latest` endpoint's URL.
LATEST_RANGE = timedelta(hours=1)
# Backfill stops after this long and continues in the next poll.
BACKFILL_SECONDS = 20
BACKFILL_RETRY_DELAY = timedelta(minutes=5)
MAX_REPORTED_FAILURE_COUNT = 3


class PollResult(NamedTuple):
    # Describes the markets that failed or stalled.
    error: str | None
    is_stalled: bool


def calculate_max_poll_duration(source: PriceSource) -> timedelta:
    """Estimate generously: a second for each request, and one timeout, which ends the poll."""
    request_seconds = len(list_batches(source)) * (source.request_delay_seconds + 1)
    return timedelta(seconds=request_seconds + BACKFILL_SECONDS + source.timeout_seconds)


def poll_prices(services: Services, source: PriceSource) -> PollResult:
    """Raise FetchError if every market failed."""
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
    served_market_ids = source.spellings.keys() - errors.keys()
    errors |= _fill_gaps(services, client)
    with services.open_transaction() as session:
        stalled_ids = list_stalled_markets(session, source, served_market_ids, services.clock.now())
        problems = _describe_suspected_splits(session, source)
    problems |= dict.fromkeys(sorted(stalled_ids), "stalled: the quote no longer changes")
    problems |= {market_id: str(error) for market_id, error in errors.items()}
    return PollResult(_describe_problems(problems), is_stalled=bool(stalled_ids))


def _describe_suspected_splits(session: Session, source: PriceSource) -> dict[str, str]:
    return {
        market_id: f"possible split after {split.effective_at:%Y-%m-%d}; record it with `split`"
        for market_id, splits in load_splits(session, source.spellings).items()
        for split in splits
        if split.is_suspected
    }


def _describe_problems(problems: dict[str, str]) -> str | None:
    if not problems:
        return None
    examples = [f"{market_id}: {problem}" for market_id, problem in problems.items()]
    return f"{len(problems)} markets failed; {'; '.join(examples[:MAX_REPORTED_FAILURE_COUNT])}"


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
    splits: list[StockSplit] = []
    with services.open_session() as session:
        for document in documents:
            market_id = document.market.symbol
            try:
                quotes = _parse_latest(document, source)
                splits += parse_splits(document)
                is_future = quotes and market_id in source.futures
                if is_future and (roll := build_roll(session, client, document, quotes[-1])):
                    session.add(roll)
                series[market_id] = quotes
            except FetchError as error:
                errors[market_id] = error
        changed_market_ids = _store_latest(session, source, series, splits, services.clock.now())
        session.commit()
    return changed_market_ids


def _parse_latest(document: PriceDocument, source: PriceSource) -> list[Quote]:
    # The longer interval adds the lag to the age at which a quote is stale.
    interval_seconds = source.interval_seconds + source.lag_seconds // STALE_INTERVAL_COUNT
    quotes = parse_quotes(document, interval_seconds)
    if source.latest.times is None:
        quoted_at = document.fetched_at - timedelta(seconds=source.lag_seconds)
        quotes = [quote._replace(quoted_at=quoted_at) for quote in quotes]
    if not quotes and is_market_open(document.market, document.fetched_at):
        raise FetchError("response holds no valid quote")
    return [limit_confirmation(quote) for quote in quotes]


def _store_latest(
    session: Session,
    source: PriceSource,
    series: dict[str, list[Quote]],
    splits: list[StockSplit],
    now: datetime,
) -> set[str]:
    previous_quotes = load_latest_quotes(session, series, now)
    latest_quotes: list[Quote] = []
    gaps = []
    for market_id, quotes in series.items():
        previous = previous_quotes.get(market_id)
        new_quotes = [
            quote for quote in quotes if previous is None or quote.quoted_at >= previous.quoted_at
        ]
        latest_quotes += new_quotes
        gap_start = find_gap_start(previous, new_quotes[0]) if new_quotes else None
        if gap_start and (source.history or (source.daily and previous is None)):
            gaps.append(PriceGap(market_id=market_id, starts_at=gap_start, retry_at=now))
    record_gaps(session, gaps)
    return store_source_data(session, get_source_traits(source), now, latest_quotes, splits)


def _fill_gaps(services: Services, client: PriceClient) -> dict[str, FetchError]:
    """Fill the due gaps for at most BACKFILL_SECONDS, and return the errors by market."""
    deadline = time.monotonic() + BACKFILL_SECONDS
    with services.open_transaction() as session:
        gaps = list_due_gaps(session, client.source.spellings, services.clock.now())
    errors: dict[str, FetchError] = {}
    filled_market_ids = []
    for gap in gaps:
        try:
            history = fetch_history(client, gap, services.clock.now())
            with services.open_session() as session:
                store_history(session, client.source, gap, history, services.clock.now())
                session.commit()
            filled_market_ids.append(gap.market_id)
        except FetchError as error:
            errors[gap.market_id] = error
            with services.open_session() as session:
                postpone_gap(session, gap.market_id, services.clock.now() + BACKFILL_RETRY_DELAY)
                session.commit()
            if isinstance(error, SourceUnavailableError):
                break
        if time.monotonic() > deadline:
            break
    enqueue_by_desk(services, apply_prices, filled_market_ids)
    return errors
