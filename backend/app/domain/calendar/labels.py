"""Names a calendar entry so that it needs no currency beside it."""

from app.scoring.announcements.subjects import describe_subject
from app.scoring.announcements.vocabulary import ECONOMIES, compile_pattern

_NAMES = (name for economy in ECONOMIES.values() for name in (economy.names, economy.bank) if name)
_ECONOMY_PATTERN = compile_pattern(rf"\b(?:{'|'.join(_NAMES)})\b")


def build_label(subject: str | None, scope: str, title: str) -> str:
    """`scope` is the entry's currency or symbol."""
    if subject:
        return describe_subject(subject)
    return title if _ECONOMY_PATTERN.search(title) else f"{scope} {title}"
