"""The text of an alert, which push, the socket and the bot share."""

from dataclasses import dataclass

from app.domain.reads.models import TriggerType
from app.domain.reads.schemas import VisibleRead
from app.features.wording import (
    CHASE_LABELS,
    DIRECTION_LABELS,
    format_weekday_time,
    shorten_headline,
)
from app.markets.catalog import get_catalog


@dataclass(frozen=True)
class AlertText:
    title: str
    body: str


def build_alert_text(read: VisibleRead, *, is_late: bool) -> AlertText:
    """`is_late` adds the time at which `read` posted."""
    facts = [f"Strength {read.strength}"]
    if read.is_thin:
        facts.append("rests on little news")
    if read.chase_status:
        facts.append(CHASE_LABELS[read.chase_status])
    if is_late:
        facts.append(f"posted {format_weekday_time(read.posted_at)}")
    if read.superseded_at:
        facts.append("since superseded")
    is_expiry = read.trigger_type == TriggerType.EXPIRY
    cause = "Older news left the 24-hour window." if is_expiry else shorten_headline(read.title)
    market_name = get_catalog()[read.symbol].name
    return AlertText(
        title=f"{market_name}: strong {DIRECTION_LABELS[read.direction]} read",
        body=f"{' · '.join(facts)}\n{cause}",
    )
