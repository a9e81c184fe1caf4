"""Whether a user gets an alert, and how."""

from typing import NamedTuple

from app.delivery.alerts.content import AlertContent
from app.delivery.alerts.models import AlertLevel
from app.delivery.alerts.recipients import Recipient
from app.domain.accounts.plans import Plan
from app.domain.reads.schemas import VisibleRead
from app.scoring.types import Direction


class Variant(NamedTuple):
    """The form in which a user gets an alert. Users with equal variants get equal messages."""

    plan: Plan
    # Most affected first.
    symbols: tuple[str, ...]
    # Those of `symbols` whose read reverses the user's last alert.
    reversed_symbols: frozenset[str]
    is_silent: bool


def choose_variant(content: AlertContent, recipient: Recipient) -> Variant | None:
    """Return None when `recipient` does not get the alert."""
    last_directions = recipient.last_directions
    reads = [read for symbol, read in content.reads.items() if symbol in last_directions]
    reversed_symbols = frozenset(
        read.symbol for read in reads if _is_reversal(read, last_directions[read.symbol])
    )
    if reversed_symbols:
        is_silent = recipient.is_quiet
    elif recipient.is_quiet:
        return None
    elif _has_news(content, recipient, reads):
        is_silent = recipient.has_event_alert
    else:
        return None
    symbols = tuple(symbol for symbol in content.market_ids if symbol in last_directions)
    return Variant(recipient.plan, symbols, reversed_symbols, is_silent)


def _is_reversal(read: VisibleRead, last_direction: Direction) -> bool:
    return last_direction not in (Direction.NEUTRAL, read.direction)


def _has_news(content: AlertContent, recipient: Recipient, reads: list[VisibleRead]) -> bool:
    if recipient.level == AlertLevel.EVERY_STRONG_READ and reads:
        return True
    important_reads = [read for read in reads if read.id in content.important_read_ids]
    if recipient.has_event_alert:
        # Only the first strong read replaces the event's push.
        has_direction = any(
            side != Direction.NEUTRAL for side in recipient.last_directions.values()
        )
        return bool(important_reads) and not has_direction
    return bool(important_reads or content.major_market_ids & recipient.last_directions.keys())
