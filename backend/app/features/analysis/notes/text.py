"""Composes a desk note. It takes no read as input, so no plan's note can reveal a locked one."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from app.domain.calendar.schemas import CalendarItem
from app.domain.market_state.expiry import list_expiries
from app.domain.market_state.weights import OPPOSING_DIRECTIONS, Balance, Lean, is_thin_news
from app.domain.market_state.window import WeighedHeadline
from app.features.analysis.schemas import EventDigest
from app.features.analysis.shifts.shift import StatePoint
from app.features.analysis.wording import (
    MIN_REPORTED_MOVE_PCT,
    build_sentence,
    format_count,
    format_eastern_time,
    format_number,
    get_market_label,
    join_phrases,
    join_sentences,
)
from app.features.wording import DIRECTION_LABELS, format_signed
from app.markets.catalog import CatalogMarket
from app.markets.pause import find_pause
from app.scoring.types import Direction


@dataclass(frozen=True)
class LeanTurn:
    turned_at: datetime
    previous_lean: Lean


@dataclass(frozen=True, kw_only=True)
class NoteFacts:
    market: CatalogMarket
    now: datetime
    # Heaviest first.
    window: list[WeighedHeadline]
    balance: Balance
    side_percents: dict[Direction, int]
    # The lead event first. Each has one reaction, on `market`.
    events: list[EventDigest]
    releases: list[CalendarItem]
    # Both cover the last 4 hours of the desk's time.
    earlier_state: StatePoint
    corrected_count: int
    turn: LeanTurn | None


def compose_paragraphs(facts: NoteFacts) -> list[str]:
    """Return the events and the price's reaction, what is due, the scale, and its forecast."""
    paragraphs = [
        compose_lead(facts.market.symbol, facts.balance, facts.events, facts.now),
        _describe_other_events(facts.events, facts.now),
        _describe_releases(facts.releases, facts.now),
        join_sentences(_describe_scale(facts), _describe_corrections(facts.corrected_count)),
        _describe_next_expiry(facts),
    ]
    return [paragraph for paragraph in paragraphs if paragraph]


def compose_lead(
    symbol: str, balance: Balance, events: Sequence[EventDigest], now: datetime
) -> str:
    """Return the first paragraph: the free plan's excerpt, which gives no side's weight."""
    subject = f"News on {get_market_label(symbol)}"
    lean = balance.lean
    if lean == Lean.QUIET:
        opening = f"{subject} is quiet: {_describe_quiet_window(balance.headline_count)}"
    else:
        opening = f"{subject} {'is' if lean == Lean.MIXED else 'leans'} {lean}"
    if not events:
        return f"{opening}."
    event = events[0]
    direction = event.markets[0].direction
    if direction == Direction.NEUTRAL:
        link = ". The main event has no clear direction:"
    elif lean not in OPPOSING_DIRECTIONS:
        link = f". The main story is {DIRECTION_LABELS[direction]}:"
    elif direction == OPPOSING_DIRECTIONS[lean]:
        link = f", although the main story is {DIRECTION_LABELS[direction]}:"
    else:
        # The most prominent event can hold a small share of the weight, as an expected hold does.
        link = ", led by price commentary:" if event.is_commentary else ", as does the main story:"
    return join_sentences(f"{opening}{link} {_quote_event(event, now)}.", _describe_reaction(event))


def _describe_quiet_window(headline_count: int) -> str:
    if headline_count == 0:
        return "no headlines in the last 24 hours"
    if headline_count == 1:
        return "its one headline in 24 hours points neither way"
    return f"its {format_count(headline_count, 'headline')} in 24 hours point neither way"


def _quote_event(event: EventDigest, now: datetime) -> str:
    publisher, *others = event.publishers
    byline = f"{publisher} and {format_number(len(others))} more" if others else publisher
    return f"“{event.title}” ({byline}, {format_eastern_time(event.first_published_at, now)})"


def _describe_reaction(event: EventDigest) -> str | None:
    change_pct = event.markets[0].change_pct
    if change_pct is None:
        return None
    if abs(change_pct) < MIN_REPORTED_MOVE_PCT:
        return "The price is little changed since."
    return f"The price is {'up' if change_pct > 0 else 'down'} {abs(change_pct):.2f}% since."


def _describe_other_events(events: Sequence[EventDigest], now: datetime) -> str:
    """Name the events after the lead, in one sentence for each direction."""
    quotes: dict[Direction, list[str]] = defaultdict(list)
    for event in events[1:]:
        quotes[event.markets[0].direction].append(_quote_event(event, now))
    sentences = []
    for direction, side_quotes in quotes.items():
        if direction == Direction.NEUTRAL:
            label = "With no clear direction"
        elif direction == events[0].markets[0].direction:
            label = f"Also {DIRECTION_LABELS[direction]}"
        else:
            label = f"On the {DIRECTION_LABELS[direction]} side"
        sentences.append(f"{label}: {join_phrases(side_quotes)}.")
    return join_sentences(*sentences)


def _describe_releases(releases: Sequence[CalendarItem], now: datetime) -> str | None:
    phrases = [
        f"{release.label} at {format_eastern_time(release.scheduled_at, now)}"
        f"{f' (forecast {release.forecast})' if release.forecast else ''}"
        for release in releases
    ]
    return f"Due next: {', then '.join(phrases)}." if phrases else None


def _describe_scale(facts: NoteFacts) -> str | None:
    balance = facts.balance
    if balance.lean == Lean.QUIET:
        return None
    count = format_count(balance.headline_count, "headline")
    shares = [
        f"{percent}% {DIRECTION_LABELS[direction]}"
        for direction, percent in facts.side_percents.items()
        if 0 < percent < 100
    ]
    split = f": {join_phrases(shares)}" if shares else ""
    return join_sentences(
        f"The net is {format_signed(balance.net_weight)} on {count}{split}.",
        "That is little news to go on." if is_thin_news(balance.total_weight) else None,
        _describe_earlier_net(facts),
        _describe_turn(facts),
    )


def _describe_earlier_net(facts: NoteFacts) -> str:
    is_paused = find_pause(facts.market.desk, facts.now) is not None
    time = "Four hours before the weekend pause" if is_paused else "Four hours ago"
    earlier = facts.earlier_state
    if earlier.lean == Lean.QUIET:
        return f"{time} the news was quiet."
    if earlier.net_weight == facts.balance.net_weight:
        return f"{time} the net was the same."
    return f"{time} the net was {format_signed(earlier.net_weight)}."


def _describe_turn(facts: NoteFacts) -> str | None:
    turn = facts.turn
    if turn is None:
        return None
    time = format_eastern_time(turn.turned_at, facts.now)
    if turn.previous_lean == Lean.QUIET:
        return f"It has been {facts.balance.lean} since {time}."
    return f"It turned from {turn.previous_lean} to {facts.balance.lean} at {time}."


def _describe_corrections(count: int) -> str | None:
    if count == 0:
        return None
    predicate = (
        "was corrected or withdrawn and no longer counts"
        if count == 1
        else "were corrected or withdrawn and no longer count"
    )
    return build_sentence(f"{format_count(count, 'earlier report')} {predicate}")


def _describe_next_expiry(facts: NoteFacts) -> str | None:
    lean = facts.balance.lean
    changes = (
        expiry
        for expiry in list_expiries(facts.market, facts.window)
        if expiry.remaining_balance.lean != lean
    )
    expiry = None if lean == Lean.QUIET else next(changes, None)
    if expiry is None:
        return None
    next_lean = expiry.remaining_balance.lean
    time = format_eastern_time(expiry.time, facts.now)
    opening = "Without fresh headlines, the news"
    if find_pause(facts.market.desk, expiry.time - timedelta.resolution):
        outcome = "goes quiet" if next_lean == Lean.QUIET else f"turns {next_lean}"
        return f"{opening} stays {lean} through the weekend pause and {outcome} at {time}."
    if next_lean == Lean.QUIET:
        return f"{opening} stays {lean} until {time}."
    return f"{opening} turns {next_lean} at {time} as older ones drop out."
