"""The text of an alert, which push, the socket and the bot share."""

from datetime import datetime
from typing import NamedTuple

from app.delivery.alerts.content import AlertContent
from app.delivery.alerts.rules import Variant
from app.domain.events.models import EventKind, NewsEvent
from app.domain.events.subject_markets import is_subject_market
from app.domain.reads.models import TriggerType
from app.domain.reads.schemas import VisibleRead
from app.features.wording import (
    CHASE_LABELS,
    DIRECTION_LABELS,
    format_weekday_time,
    shorten_headline,
)
from app.markets.catalog import get_catalog
from app.scoring.announcements.subjects import describe_subject
from app.scoring.types import Direction

CAUSE_PREFIXES = {
    TriggerType.HEADLINE: "",
    TriggerType.EXPIRY: "Older news left the 24-hour window. Now leading: ",
    TriggerType.CORRECTION: "A report was corrected or withdrawn. Now leading: ",
}
# The headline that causes a retraction is minor, and need not be the one that leads the read.
RETRACTION_PREFIXES = CAUSE_PREFIXES | {
    TriggerType.HEADLINE: "Smaller stories shifted the balance. Now leading: "
}


class AlertText(NamedTuple):
    title: str
    body: str


def build_alert_text(
    content: AlertContent, variant: Variant, raised_at: datetime | None
) -> AlertText:
    """Name the user's markets and the cause. A late alert passes `raised_at`, to state it."""
    reads = [content.reads[symbol] for symbol in variant.read_symbols]
    other_symbols = ", ".join(
        symbol for symbol in variant.symbols if symbol not in variant.read_symbols
    )
    lines = [[_name_read(read, read.symbol), *_list_facts(read, variant)] for read in reads]
    if variant.retracted_id:
        title, cause = _name_retraction(reads), _describe_cause(reads[0], RETRACTION_PREFIXES)
        lines = [[_describe_successor(read)] for read in reads]
    elif event := _find_announced_event(content, variant.symbols):
        title = _name_event(event, variant.symbols)
        cause = shorten_headline(event.title)
    elif len(reads) == 1:
        title = _name_read(reads[0], get_catalog()[reads[0].symbol].name)
        cause = _describe_cause(reads[0], CAUSE_PREFIXES)
        lines = [_list_facts(reads[0], variant)]
    else:
        title = f"Strong reads on {', '.join(read.symbol for read in reads)}"
        cause = _describe_cause(reads[0], CAUSE_PREFIXES)
    if other_symbols:
        lines.append([f"{'Also touches' if reads else 'Touches'} {other_symbols}"])
    if raised_at:
        lines[-1].append(f"posted {format_weekday_time(raised_at)}")
    return AlertText(title, "\n".join([cause, *map(" · ".join, lines)]))


def _find_announced_event(content: AlertContent, symbols: tuple[str, ...]) -> NewsEvent | None:
    """An important read replaces the alert of a decision or release, and keeps its title.

    A read on a market that the announcement is not about alerts under its own title.
    """
    event = content.major_event
    subject = event.subject if event else None
    if subject and not any(is_subject_market(subject, symbol) for symbol in symbols):
        return None
    is_replacement = subject and content.important_read_ids
    return event if content.major_market_ids or is_replacement else None


def _name_event(event: NewsEvent, symbols: tuple[str, ...]) -> str:
    if event.subject is None:
        return (
            f"{get_catalog()[symbols[0]].name}: major news" if len(symbols) == 1 else "Major news"
        )
    if event.kind == EventKind.EARNINGS:
        return f"{get_catalog()[event.subject.partition(':')[0]].name} earnings"
    return describe_subject(event.subject)


def _name_read(read: VisibleRead, market_name: str) -> str:
    return f"{market_name}: strong {DIRECTION_LABELS[read.direction]} read"


def _name_retraction(reads: list[VisibleRead]) -> str:
    if len(reads) > 1:
        return f"Earlier reads on {', '.join(read.symbol for read in reads)} no longer hold"
    side = Direction.BEAR if reads[0].direction == Direction.BULL else Direction.BULL
    return f"{get_catalog()[reads[0].symbol].name}: no longer {DIRECTION_LABELS[side]}"


def _describe_successor(read: VisibleRead) -> str:
    return f"{read.symbol}: a {DIRECTION_LABELS[read.direction]} read replaced your last alert"


def _list_facts(read: VisibleRead, variant: Variant) -> list[str]:
    facts = [f"Strength {read.strength}"]
    if read.symbol in variant.reversed_symbols:
        facts.append("reverses your last alert")
    if read.is_thin:
        facts.append("rests on little news")
    if read.chase_status:
        facts.append(CHASE_LABELS[read.chase_status])
    if read.superseded_at:
        facts.append("since superseded")
    return facts


def _describe_cause(read: VisibleRead, prefixes: dict[TriggerType, str]) -> str:
    suffix = " (since corrected or withdrawn)" if read.is_lead_withdrawn else ""
    return f"{prefixes[read.trigger_type]}{shorten_headline(read.title)}{suffix}"
