"""Chooses the two quotes of a read: at its posting, and at its 24-hour mark."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import text
from sqlmodel import Session

from app.domain.prices.quotes import Quote
from app.domain.prices.staleness import calculate_max_age, is_quote_usable
from app.markets.catalog import get_catalog
from app.markets.hours import find_last_close, find_session_start

# An older price could precede the move that the read's headline reports.
MAX_START_AGE = timedelta(minutes=2)

# Up to two rows for each lookup: its last quote and its next one.
_BRACKETS_QUERY = text("""
    SELECT lookup.number, quote.*, EXISTS (
        SELECT FROM held_quote WHERE market_id = lookup.market_id AND quoted_at <= lookup.time
    ) AS has_held_quote
    FROM unnest(CAST(:market_ids AS text[]), CAST(:times AS timestamptz[]))
        WITH ORDINALITY AS lookup (market_id, time, number)
    JOIN LATERAL (
        (
            SELECT * FROM price_quote WHERE market_id = lookup.market_id
                AND quoted_at <= lookup.time ORDER BY quoted_at DESC LIMIT 1
        ) UNION ALL (
            SELECT * FROM price_quote WHERE market_id = lookup.market_id
                AND quoted_at > lookup.time ORDER BY quoted_at LIMIT 1
        )
    ) AS quote ON true
""")


@dataclass
class Bracket:
    """A market's quotes on either side of `time`."""

    time: datetime
    last: Quote | None = None
    next: Quote | None = None
    # A jump at or before `time` awaits confirmation, so the price at `time` is unknown.
    has_held_quote: bool = False


def load_brackets(session: Session, lookups: Sequence[tuple[str, datetime]]) -> list[Bracket]:
    """Return the bracket of each (market id, time), in the order of `lookups`."""
    if not lookups:
        return []
    brackets = [Bracket(time) for _, time in lookups]
    parameters = {
        "market_ids": [market_id for market_id, _ in lookups],
        "times": [time for _, time in lookups],
    }
    for row in session.connection().execute(_BRACKETS_QUERY, parameters):
        bracket = brackets[row.number - 1]
        bracket.has_held_quote = row.has_held_quote
        quote = Quote(
            row.market_id, row.quoted_at, row.price, row.interval_seconds, row.confirmed_until
        )
        if quote.quoted_at <= bracket.time:
            bracket.last = quote
        else:
            bracket.next = quote
    return brackets


def find_start_quotes(
    session: Session, lookups: Sequence[tuple[str, datetime]]
) -> list[Quote | None]:
    """Return the quote that a read posted at each (market id, time) starts at, or None."""
    return [_choose_start_quote(bracket) for bracket in load_brackets(session, lookups)]


def _choose_start_quote(bracket: Bracket) -> Quote | None:
    if bracket.has_held_quote:
        return None
    if bracket.last and _is_current(bracket.last, bracket.time):
        return bracket.last
    if bracket.next and bracket.next.quoted_at - bracket.time <= calculate_max_age(bracket.next):
        return bracket.next
    return None


def _is_current(quote: Quote, time: datetime) -> bool:
    """Whether `quote` is from just before `time`, or is the close of a market that is closed."""
    closed_at = find_last_close(get_catalog()[quote.market_id], time)
    if closed_at is None:
        return time - quote.quoted_at <= MAX_START_AGE
    return (
        quote.confirmed_until is None
        or closed_at - quote.quoted_at <= MAX_START_AGE
        or quote.confirmed_until >= closed_at + calculate_max_age(quote)
    )


def choose_end_quote(bracket: Bracket) -> Quote | None:
    """Return the last quote if it stands for the price at the bracket's time."""
    last = bracket.last
    if last is None or bracket.has_held_quote:
        return None
    is_usable = is_quote_usable(last, bracket.time) or _is_previous_close(last, bracket)
    return last if is_usable else None


def is_poll_awaited(bracket: Bracket, now: datetime) -> bool:
    """Whether a later poll of the source may still replace the bracket's last quote."""
    last = bracket.last
    if last is None or last.confirmed_until is None or bracket.next:
        return False
    return last.quoted_at < bracket.time and now < bracket.time + calculate_max_age(last)


def _is_previous_close(last: Quote, bracket: Bracket) -> bool:
    """Whether the time lies between the open and its first quote, and `last` is the close."""
    market, max_age = get_catalog()[last.market_id], calculate_max_age(last)
    opened_at = find_session_start(market, bracket.time)
    if opened_at is None or bracket.next is None or bracket.next.quoted_at > opened_at + max_age:
        return False
    closed_at = find_last_close(market, opened_at - timedelta(seconds=1))
    return closed_at is not None and last.quoted_at >= closed_at - max_age
