"""The text of an alert, which push, the socket and the bot share."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from app.delivery.alerts.content import AlertContent
from app.delivery.alerts.rules import list_stated_directions
from app.domain.events.models import EventKind, NewsEvent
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
EFFECT_LABELS = {
    Direction.BULL: "Bullish for",
    Direction.BEAR: "Bearish for",
    Direction.NEUTRAL: "No clear lean for",
}


class AlertText(NamedTuple):
    title: str
    body: str


def build_alert_text(
    content: AlertContent, symbols: tuple[str, ...], raised_at: datetime | None
) -> AlertText:
    """Name `symbols` and the cause. A late alert passes `raised_at`, which the text then states."""
    reads = [content.reads[symbol] for symbol in symbols if symbol in content.reads]
    directions = list_stated_directions(content, symbols)
    time_facts = [f"posted {format_weekday_time(raised_at)}"] if raised_at else []
    event = content.event
    if event and event.major_at and not event.is_withdrawn:
        title = _name_event(event, content)
        lines = [
            shorten_headline(event.title),
            " · ".join([*_list_effects(directions), *time_facts]),
            *(f"{_name_read(read)} · {_describe_read(read)}" for read in reads),
        ]
    elif len(reads) == 1:
        title = f"{get_catalog()[reads[0].symbol].name}: strong {_name_side(reads[0])} read"
        lines = [" · ".join([_describe_read(reads[0]), *time_facts]), _describe_cause(reads[0])]
    else:
        title = f"Strong reads on {', '.join(read.symbol for read in reads)}"
        lines = [
            _describe_cause(reads[0]),
            *(f"{_name_read(read)} · {_describe_read(read)}" for read in reads),
            *(fact[0].upper() + fact[1:] for fact in time_facts),
        ]
    if other_symbols := [symbol for symbol in symbols if symbol not in directions]:
        lines.append(f"Also touches {', '.join(other_symbols)}")
    return AlertText(title, "\n".join(lines))


def _name_event(event: NewsEvent, content: AlertContent) -> str:
    if event.kind == EventKind.EARNINGS:
        return f"{get_catalog()[next(iter(content.event_directions))].name} earnings"
    if event.subject and event.kind != EventKind.OTHER:
        return describe_subject(event.subject)
    return "Major event"


def _list_effects(directions: dict[str, Direction]) -> Sequence[str]:
    return [
        f"{label} {', '.join(symbols)}"
        for direction, label in EFFECT_LABELS.items()
        if (symbols := [symbol for symbol in directions if directions[symbol] == direction])
    ]


def _name_side(read: VisibleRead) -> str:
    return DIRECTION_LABELS[read.direction]


def _name_read(read: VisibleRead) -> str:
    return f"{read.symbol}: strong {_name_side(read)} read"


def _describe_read(read: VisibleRead) -> str:
    facts = [f"Strength {read.strength}"]
    if read.is_thin:
        facts.append("rests on little news")
    if read.chase_status:
        facts.append(CHASE_LABELS[read.chase_status])
    if read.superseded_at:
        facts.append("since superseded")
    return " · ".join(facts)


def _describe_cause(read: VisibleRead) -> str:
    suffix = " (since corrected or withdrawn)" if read.is_lead_withdrawn else ""
    return f"{CAUSE_PREFIXES[read.trigger_type]}{shorten_headline(read.title)}{suffix}"
