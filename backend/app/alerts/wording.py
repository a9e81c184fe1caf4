"""The text of an alert, which push, the socket and the bot share."""

from dataclasses import dataclass
from datetime import datetime
from textwrap import shorten

from app.markets.catalog import get_catalog
from app.markets.pause import NEW_YORK
from app.reads.models import TriggerType
from app.reads.rules import ChaseStatus
from app.reads.schemas import VisibleRead
from app.scoring.types import Direction

# Keeps a payload well under the 4 KB that APNs and FCM allow.
MAX_HEADLINE_LENGTH = 200

DIRECTION_LABELS = {Direction.BULL: "bullish", Direction.BEAR: "bearish"}
CHASE_LABELS = {ChaseStatus.STRETCHED: "STRETCHED", ChaseStatus.NO_CHASE: "NO-CHASE"}


@dataclass(frozen=True)
class AlertText:
    title: str
    body: str


def format_time(time: datetime) -> str:
    """The server does not know a phone's time zone, so times are Eastern: "Tue 10:14 ET"."""
    return f"{time.astimezone(NEW_YORK):%a %H:%M} ET"


def shorten_headline(title: str) -> str:
    return shorten(title, MAX_HEADLINE_LENGTH, placeholder="…")


def build_alert_text(read: VisibleRead, *, is_late: bool) -> AlertText:
    """`is_late` adds the time at which `read` posted."""
    facts = [f"Strength {read.strength}"]
    if read.is_thin:
        facts.append("rests on little news")
    if read.chase_status:
        facts.append(CHASE_LABELS[read.chase_status])
    if is_late:
        facts.append(f"posted {format_time(read.posted_at)}")
    if read.superseded_at:
        facts.append("since superseded")
    is_expiry = read.trigger_type == TriggerType.EXPIRY
    cause = "Older news left the 24-hour window." if is_expiry else shorten_headline(read.title)
    market_name = get_catalog()[read.symbol].name
    return AlertText(
        title=f"{market_name}: strong {DIRECTION_LABELS[read.direction]} read",
        body=f"{' · '.join(facts)}\n{cause}",
    )
