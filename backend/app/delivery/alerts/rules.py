"""Whether a user gets an alert, and how."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from app.delivery.alerts.content import AlertContent
from app.delivery.alerts.models import AlertLevel
from app.delivery.alerts.recipients import Recipient, StandingAlert
from app.domain.accounts.plans import Plan
from app.domain.reads.rules import READ_LIFETIME
from app.domain.reads.schemas import VisibleRead

# A read's alert can be reversed for the read's lifetime, and by the expiry of its news after that.
READ_STANDING_DURATION = READ_LIFETIME + timedelta(hours=6)
# A reversal this soon after an alert is a full alert, whatever its cause.
QUICK_REVERSAL_DURATION = timedelta(hours=1)


class Variant(NamedTuple):
    """The form in which a user gets an alert. Users with equal variants get equal messages."""

    plan: Plan
    # Most affected first.
    symbols: tuple[str, ...]
    # Those of `symbols` whose read the alert states.
    read_symbols: tuple[str, ...]
    # Those of `symbols` whose read reverses the user's last alert.
    reversed_symbols: frozenset[str]
    is_silent: bool
    # Set for a retraction: the collapse id of the alert that it replaces. A retraction announces
    # no new lean, so no later read reverses it.
    retracted_id: UUID | None = None


def choose_variant(content: AlertContent, recipient: Recipient) -> Variant | None:
    """Return None when `recipient` does not get the alert."""
    standing_alerts = recipient.standing_alerts
    reads = [read for symbol, read in content.reads.items() if symbol in standing_alerts]
    reversed_alerts = {
        read.symbol: alert
        for read in reads
        if (alert := standing_alerts[read.symbol]) and alert.direction != read.direction
    }
    reversed_symbols = frozenset(reversed_alerts)
    has_news = _has_news(content, recipient, reads)
    if reversed_alerts:
        if not (has_news or _has_urgent_reversal(content, reversed_alerts)):
            retracted_id = next(iter(reversed_alerts.values())).collapse_id
            symbols = tuple(reversed_alerts)
            return Variant(recipient.plan, symbols, symbols, reversed_symbols, True, retracted_id)
        is_silent = recipient.is_quiet
    elif has_news and not recipient.is_quiet:
        is_silent = recipient.has_event_alert
    else:
        return None
    read_symbols = tuple(
        read.symbol
        for read in reads
        if not read.is_thin
        or read.symbol in reversed_symbols
        or recipient.level == AlertLevel.EVERY_STRONG_READ
    )
    event_symbols = (symbol for symbol in content.event_market_ids if symbol in standing_alerts)
    symbols = tuple(dict.fromkeys([*read_symbols, *event_symbols]))
    return Variant(recipient.plan, symbols, read_symbols, reversed_symbols, is_silent)


def get_standing_duration(content: AlertContent) -> timedelta:
    """Return how long a read can reverse the alert.

    A major event's alert reports the event, which stays true after its read has expired.
    """
    return READ_LIFETIME if content.major_event else READ_STANDING_DURATION


def _has_urgent_reversal(content: AlertContent, reversed_alerts: dict[str, StandingAlert]) -> bool:
    return any(
        read.id in content.news_read_ids
        or read.posted_at - reversed_alerts[symbol].raised_at <= QUICK_REVERSAL_DURATION
        for symbol, read in content.reads.items()
        if symbol in reversed_alerts
    )


def _has_news(content: AlertContent, recipient: Recipient, reads: list[VisibleRead]) -> bool:
    if recipient.level == AlertLevel.EVERY_STRONG_READ and reads:
        return True
    important_reads = [read for read in reads if read.id in content.important_read_ids]
    if recipient.has_event_alert:
        # Only the first strong read replaces the event's push.
        return bool(important_reads) and not any(recipient.standing_alerts.values())
    return bool(important_reads or content.major_market_ids & recipient.standing_alerts.keys())
