"""Links calendar entries to announcements, and names their subjects."""

from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.types import RATE_DECISION, Announcement
from app.scoring.announcements.vocabulary import ECONOMIES, SERIES

_ECONOMY_LABELS = {
    economy.currency: economy.label for economy in ECONOMIES.values() if economy.is_principal
}
_REGIONAL_RELEASES = {series.release for series in SERIES.values() if series.is_regional}


def read_calendar_title(currency: str, title: str) -> Announcement | None:
    """Return what a calendar entry announces. Its `title` often leaves the economy out."""
    if currency not in _ECONOMY_LABELS:
        return None
    candidates = map(read_announcement, (title, f"{_ECONOMY_LABELS[currency]} {title}"))
    return next((found for found in candidates if found and found.currency == currency), None)


def describe_subject(subject: str) -> str:
    """Return "US inflation" or "ECB rate decision" for an `Announcement.subject`."""
    economy_key, release = subject.split(":")
    if release in _REGIONAL_RELEASES:
        return release
    economy = ECONOMIES[economy_key]
    return f"{economy.bank_label if release == RATE_DECISION else economy.label} {release}"
