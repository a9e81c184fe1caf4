"""Screens a source's quotes and splits, and stores the outcome. The caller commits."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import delete, insert, text
from sqlmodel import Session, col

from app.domain.prices.gaps import build_split_check, load_split_check_starts, record_gaps
from app.domain.prices.models import HeldQuote, StockSplit
from app.domain.prices.moves import load_splits
from app.domain.prices.quotes import Quote, add_quotes, find_quotes_at
from app.domain.prices.screening import Screening, SplitPolicy
from app.domain.prices.splits import add_splits
from app.domain.prices.updates import add_price_updates

_STORED_QUOTES_QUERY = text("""
    SELECT quote.market_id, quoted_at, price, interval_seconds, confirmed_until
    FROM unnest(CAST(:market_ids AS text[]), CAST(:times AS timestamptz[]))
        AS lookup (market_id, time)
    JOIN price_quote AS quote ON quote.market_id = lookup.market_id AND quoted_at >= lookup.time
""")

QuotesByMarket = dict[str, dict[datetime, Quote]]


class SourceTraits(NamedTuple):
    has_history: bool = False
    reports_splits: bool = False
    # No later quote will arrive, as with a file.
    is_complete: bool = False


def store_source_data(
    session: Session,
    traits: SourceTraits,
    now: datetime,
    quotes: Sequence[Quote] = (),
    splits: Sequence[StockSplit] = (),
) -> set[str]:
    """Screen `quotes` with the markets' held ones, and return the markets that gained a price."""
    changed_splits = add_splits(session, splits)
    market_ids = {quote.market_id for quote in quotes}
    market_ids |= {split.market_id for split in changed_splits}
    if not market_ids:
        return set()
    held = _group_quotes(_take_held_quotes(session, market_ids))
    fetched = _group_quotes(quotes)
    starts = {
        market_id: min(
            [*held[market_id], *fetched[market_id]]
            + [split.effective_at for split in changed_splits if split.market_id == market_id]
        )
        for market_id in market_ids
    }
    anchors = _load_anchors(session, starts)
    stored = _load_stored_quotes(session, starts)
    known_splits = load_splits(session, market_ids)
    checked_market_ids = load_split_check_starts(session, market_ids)

    accepted_quotes, held_quotes, split_checks = [], [], []
    for market_id in sorted(market_ids):
        # A jump that was held before, and has no open check, has had its check.
        is_check_due = market_id in checked_market_ids or not held[market_id]
        policy = _choose_split_policy(traits, is_check_due)
        screening = Screening(known_splits[market_id], policy, traits.is_complete)
        series = held[market_id] | fetched[market_id] | stored[market_id]
        screening.screen_quotes(anchors[market_id], sorted(series.values()), stored[market_id])
        session.add_all(screening.splits)
        accepted_quotes += [
            fetched[market_id].get(quote.quoted_at, quote) for quote in screening.accepted
        ]
        held_quotes += screening.held
        split_checks += [
            build_split_check(earlier, later, now)
            for earlier, later in screening.suspected_splits
            if traits.has_history and later.quoted_at not in held[market_id]
        ]

    add_quotes(session, accepted_quotes)
    if held_quotes:
        session.connection().execute(insert(HeldQuote), [quote._asdict() for quote in held_quotes])
    record_gaps(session, split_checks)
    add_price_updates(
        session, {split.market_id: starts[split.market_id] for split in changed_splits}
    )
    # A held quote keeps later reads unpriced, also when it is then rejected.
    add_price_updates(
        session, {market_id: min(times) for market_id, times in held.items() if times}
    )
    return {
        quote.market_id
        for quote in accepted_quotes
        if quote.quoted_at not in stored[quote.market_id]
    }


def _choose_split_policy(traits: SourceTraits, is_check_due: bool) -> SplitPolicy:
    if not traits.reports_splits:
        return SplitPolicy.INFER
    return SplitPolicy.WAIT if traits.has_history and is_check_due else SplitPolicy.IGNORE


def _group_quotes(quotes: Iterable[Quote]) -> QuotesByMarket:
    groups: QuotesByMarket = defaultdict(dict)
    for quote in quotes:
        groups[quote.market_id][quote.quoted_at] = quote
    return groups


def _take_held_quotes(session: Session, market_ids: Iterable[str]) -> list[Quote]:
    statement = delete(HeldQuote).where(col(HeldQuote.market_id).in_(market_ids))
    rows = session.connection().execute(statement.returning(HeldQuote))
    return [Quote(**row) for row in rows.mappings()]


def _load_anchors(session: Session, starts: Mapping[str, datetime]) -> dict[str, Quote | None]:
    """Return each market's last stored quote before its start."""
    lookups = [(market_id, start - timedelta.resolution) for market_id, start in starts.items()]
    return dict(zip(starts, find_quotes_at(session, lookups), strict=True))


def _load_stored_quotes(session: Session, starts: Mapping[str, datetime]) -> QuotesByMarket:
    parameters = {"market_ids": list(starts), "times": list(starts.values())}
    rows = session.connection().execute(_STORED_QUOTES_QUERY, parameters)
    return _group_quotes(Quote(**row) for row in rows.mappings())
