"""Decides which of a market's quotes are real. Live and replayed quotes pass the same rules."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from enum import Enum, auto
from itertools import islice
from math import log, sqrt
from typing import NamedTuple

from app.domain.prices.models import StockSplit
from app.domain.prices.moves import DEFAULT_DAILY_MOVE_PCT, calculate_split_ratio
from app.domain.prices.quotes import Quote
from app.domain.prices.splits import (
    find_opening_split_ratio,
    is_split_suspected,
    is_stock_opening,
    list_splits_between,
)
from app.domain.prices.staleness import calculate_max_age
from app.markets.catalog import get_catalog

# A jump exceeds the market's daily move times (BASE + GROWTH × √days since the last quote).
JUMP_BASE_MULTIPLE = 3
JUMP_GROWTH_MULTIPLE = 7
# Markets that move far more than their asset class.
DAILY_MOVE_PCT_OVERRIDES = {"VIX": 6}
LARGE_JUMP_FACTOR = 2.75
MAX_CRASH_FACTOR = 20


class Confirmation(NamedTuple):
    """How many later quotes must stay at a jump's new level, and for how long."""

    quote_count: int
    duration: timedelta


JUMP_CONFIRMATION = Confirmation(2, timedelta(0))
LARGE_FALL_CONFIRMATION = Confirmation(3, timedelta(minutes=30))
# No covered market triples or loses 95% between two quotes; a source that changes its unit does.
UNIT_CHANGE_CONFIRMATION = Confirmation(3, timedelta(hours=24))


class SplitPolicy(Enum):
    """How to read an opening jump that matches a split of 3-for-1 or more, or the reverse."""

    # The source reports no splits, and such a jump is far likelier a split than a crash. Any other
    # opening jump that a split could explain is marked as suspected.
    INFER = auto()
    # The source's history may still report the split.
    WAIT = auto()
    # The source reports splits, and has reported none, so a fall can be a crash.
    IGNORE = auto()


class Verdict(Enum):
    ACCEPT = auto()
    HOLD = auto()
    REJECT = auto()


@dataclass
class Screening:
    """One pass over one market's quotes, which may move or add entries of `splits`."""

    splits: list[StockSplit]
    split_policy: SplitPolicy
    # No later quote will arrive, as at the end of a file.
    is_complete: bool = False
    accepted: list[Quote] = field(default_factory=list)
    # Jumps that too few later quotes follow, and those quotes.
    held: list[Quote] = field(default_factory=list)
    # The quotes before and after each jump that an unreported split could explain.
    suspected_splits: list[tuple[Quote, Quote]] = field(default_factory=list)

    def screen_quotes(
        self, anchor: Quote | None, quotes: Sequence[Quote], stored_times: Collection[datetime]
    ) -> None:
        """`quotes` follow `anchor` in time order; those at `stored_times` were accepted before."""
        is_holding = False
        for index, quote in enumerate(quotes):
            if anchor:
                self._postpone_splits(anchor, quote)
            if quote.quoted_at in stored_times:
                verdict = Verdict.ACCEPT
            elif is_holding:
                verdict = Verdict.HOLD
            elif anchor is None:
                verdict = self._judge_first_quote(quotes[index : index + 3])
            elif is_plausible_move(anchor, quote, self._calculate_log_move(anchor, quote)):
                verdict = Verdict.ACCEPT
            else:
                verdict = self._judge_jump(anchor, quotes[index:], stored_times)
            is_holding = verdict == Verdict.HOLD
            if is_holding:
                self.held.append(quote)
            elif verdict == Verdict.ACCEPT:
                self.accepted.append(quote)
                anchor = quote

    def _calculate_log_move(self, start: Quote, end: Quote) -> float:
        ratio = calculate_split_ratio(self.splits, start.quoted_at, end.quoted_at)
        return log(end.price * ratio / start.price)

    def _postpone_splits(self, anchor: Quote, quote: Quote) -> None:
        """Move a split past `quote` if that still has the old price, as an opening quote can."""
        for split in self.splits:
            if split.contract or not anchor.quoted_at < split.effective_at <= quote.quoted_at:
                continue
            move = log(quote.price / anchor.price)
            is_adjustment_wrong = split.is_suspected or not is_plausible_move(
                anchor, quote, move + log(split.ratio)
            )
            if move == 0 or (is_plausible_move(anchor, quote, move) and is_adjustment_wrong):
                split.effective_at = quote.quoted_at + timedelta.resolution

    def _judge_first_quote(self, quotes: Sequence[Quote]) -> Verdict:
        """Reject a market's first quote if the two that follow at once are far from it."""
        first, *later = quotes
        is_outlier = len(later) == 2 and all(
            quote.quoted_at - first.quoted_at <= calculate_max_age(first)
            and abs(self._calculate_log_move(first, quote)) >= log(LARGE_JUMP_FACTOR)
            and not find_opening_split_ratio(first, quote)
            for quote in later
        )
        return Verdict.REJECT if is_outlier else Verdict.ACCEPT

    def _judge_jump(
        self, anchor: Quote, quotes: Sequence[Quote], stored_times: Collection[datetime]
    ) -> Verdict:
        """Judge `quotes[0]` by the quotes after it."""
        quote = quotes[0]
        jump = self._calculate_log_move(anchor, quote)
        is_large = abs(jump) >= log(LARGE_JUMP_FACTOR)
        split_ratio = find_opening_split_ratio(anchor, quote) if is_large else None
        confirmation = LARGE_FALL_CONFIRMATION if split_ratio else _get_confirmation(jump)

        verdict = Verdict.HOLD
        for count, later in enumerate(islice(quotes, 1, None), start=1):
            if self._calculate_log_move(anchor, later) / jump < 0.5:
                return Verdict.REJECT
            if later.quoted_at in stored_times or (
                count >= confirmation.quote_count
                and later.quoted_at - quote.quoted_at >= confirmation.duration
            ):
                verdict = Verdict.ACCEPT
                break
            if self.is_complete and confirmation != UNIT_CHANGE_CONFIRMATION:
                verdict = Verdict.ACCEPT

        if split_ratio and self.split_policy == SplitPolicy.WAIT:
            verdict = Verdict.HOLD
        if verdict == Verdict.ACCEPT:
            self._add_unreported_split(anchor, quote)
        if is_split_suspected(anchor, quote, self.splits):
            self.suspected_splits.append((anchor, quote))
        return verdict

    def _add_unreported_split(self, anchor: Quote, quote: Quote) -> None:
        """Add the split that explains an accepted jump, or that may explain it."""
        jump = self._calculate_log_move(anchor, quote)
        is_possible = (
            self.split_policy == SplitPolicy.INFER
            or _get_confirmation(jump) == UNIT_CHANGE_CONFIRMATION
        )
        is_known = list_splits_between(self.splits, anchor.quoted_at, quote.quoted_at)
        if is_known or not (is_possible and is_stock_opening(anchor, quote)):
            return
        ratio = find_opening_split_ratio(anchor, quote)
        is_large = abs(jump) >= log(LARGE_JUMP_FACTOR)
        if ratio or is_large:
            inferred_ratio = ratio if is_large else None
            self.splits.append(
                StockSplit(
                    market_id=quote.market_id,
                    effective_at=anchor.quoted_at + timedelta.resolution,
                    ratio=inferred_ratio or Decimal(1),
                    is_suspected=inferred_ratio is None,
                )
            )


def is_plausible_move(start: Quote, end: Quote, log_move: float) -> bool:
    asset_class = get_catalog()[end.market_id].asset_class
    daily_move_pct = DAILY_MOVE_PCT_OVERRIDES.get(
        end.market_id, DEFAULT_DAILY_MOVE_PCT[asset_class]
    )
    day_count = (end.quoted_at - start.quoted_at) / timedelta(days=1)
    multiple = JUMP_BASE_MULTIPLE + JUMP_GROWTH_MULTIPLE * sqrt(day_count)
    return abs(log_move) <= multiple * float(daily_move_pct) / 100


def _get_confirmation(log_move: float) -> Confirmation:
    if abs(log_move) < log(LARGE_JUMP_FACTOR):
        return JUMP_CONFIRMATION
    is_possible_crash = -log(MAX_CRASH_FACTOR) < log_move < 0
    return LARGE_FALL_CONFIRMATION if is_possible_crash else UNIT_CHANGE_CONFIRMATION
