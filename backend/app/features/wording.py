"""Words and figures that analysis, alerts and the bot write in the same way."""

from datetime import datetime
from textwrap import shorten

from app.domain.reads.rules import ChaseStatus
from app.markets.pause import NEW_YORK
from app.scoring.types import Direction

# Keeps a push payload well under the 4 KB that APNs and FCM allow.
MAX_HEADLINE_LENGTH = 200
DIRECTION_LABELS = {
    Direction.BULL: "bullish",
    Direction.BEAR: "bearish",
    Direction.NEUTRAL: "neutral",
}
CHASE_LABELS = {ChaseStatus.STRETCHED: "STRETCHED", ChaseStatus.NO_CHASE: "NO-CHASE"}


def format_signed(value: float, digit_count: int = 0) -> str:
    """Return "+60" or "−0.42". A value that rounds to zero has no sign."""
    text = f"{abs(value):.{digit_count}f}"
    if float(text) == 0:
        return text
    return f"+{text}" if value > 0 else f"−{text}"


def format_weekday_time(time: datetime) -> str:
    """The server does not know a phone's time zone, so times are Eastern: "Tue 10:14 ET"."""
    return f"{time.astimezone(NEW_YORK):%a %H:%M} ET"


def shorten_headline(title: str) -> str:
    return shorten(title, MAX_HEADLINE_LENGTH, placeholder="…")
