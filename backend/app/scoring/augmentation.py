"""Derives a second training example from a headline by swapping its words for their antonyms."""

import re
from dataclasses import replace
from functools import cache

from app.scoring.datasets import Example
from app.scoring.resources import read_table
from app.scoring.terms import Term, match_terms
from app.scoring.types import Direction
from app.scoring.vocabulary import get_word_polarities

WORD_PATTERN = re.compile(r"[A-Za-z]+")
OPPOSITES: dict[Direction | None, Direction] = {
    Direction.BULL: Direction.BEAR,
    Direction.BEAR: Direction.BULL,
}


def invert_example(example: Example) -> Example | None:
    """Return the opposite of `example`, or None unless each directional term has an antonym."""
    antonyms = _get_antonyms()
    terms = [term for term in match_terms(example.title) if _is_directional(term)]
    if not terms or any(antonyms.keys().isdisjoint(term.text.split()) for term in terms):
        return None
    return replace(
        example,
        title=WORD_PATTERN.sub(_replace_word, example.title),
        direction=OPPOSITES.get(example.direction, example.direction),
    )


def _is_directional(term: Term) -> bool:
    entry = term.entry
    is_signed_cue = (
        term.kind == "cue" and entry.sign != 0 and entry.role not in ("reverser", "fade")
    )
    return is_signed_cue or entry.is_event or term.text in get_word_polarities()


def _replace_word(match: re.Match[str]) -> str:
    word = match[0]
    antonym = _get_antonyms().get(word.lower())
    if antonym is None:
        return word
    return antonym.title() if word[0].isupper() else antonym


@cache
def _get_antonyms() -> dict[str, str]:
    antonyms: dict[str, str] = read_table("antonyms.toml")
    return antonyms | {second: first for first, second in antonyms.items()}
