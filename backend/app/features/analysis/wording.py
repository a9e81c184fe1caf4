"""English building blocks for reasons, notes and briefs."""

from collections.abc import Sequence
from datetime import datetime

from app.markets.pause import NEW_YORK
from app.scoring.assets import get_assets

MIN_REPORTED_MOVE_PCT = 0.05
NUMBER_WORDS = ("no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine")


def get_market_label(market_id: str) -> str:
    """Return the market's name as it reads mid-sentence: "gold", "EUR/USD", "the DAX"."""
    return get_assets()[market_id].label


def format_number(number: int) -> str:
    return NUMBER_WORDS[number] if number < len(NUMBER_WORDS) else f"{number:,}"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    """Return "one headline", "three headlines" or "12 headlines"."""
    return f"{format_number(count)} {singular if count == 1 else plural or f'{singular}s'}"


def format_eastern_time(time: datetime, reference_time: datetime) -> str:
    """Return "08:31 ET", with the weekday or date when it is not `reference_time`'s day."""
    local_time = time.astimezone(NEW_YORK)
    day_count = abs((reference_time.astimezone(NEW_YORK).date() - local_time.date()).days)
    clock = f"{local_time:%H:%M} ET"
    if day_count == 0:
        return clock
    day = f"{local_time:%A}" if day_count < 7 else f"{local_time.day} {local_time:%B}"
    return f"{clock} on {day}"


def join_phrases(phrases: Sequence[str]) -> str:
    """Return "a", "a and b" or "a, b and c"."""
    if len(phrases) < 2:
        return "".join(phrases)
    return f"{', '.join(phrases[:-1])} and {phrases[-1]}"


def build_sentence(clause: str) -> str:
    return f"{clause[0].upper()}{clause[1:]}."


def join_sentences(*sentences: str | None) -> str:
    return " ".join(filter(None, sentences))
