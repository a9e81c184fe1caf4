"""Derives a second training example from a headline by swapping its words for their antonyms."""

import re
import tomllib
from dataclasses import replace
from functools import cache

from app.scoring.lexicon.categories import Kind, Role
from app.scoring.lexicon.word_lists import get_word_polarities
from app.scoring.model.prediction import Mark
from app.scoring.parsing.terms import Term, match_terms
from app.scoring.training.datasets import DATA_DIRECTORY
from app.scoring.training.examples import Example, FactorExample
from app.scoring.types import Direction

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
    title = WORD_PATTERN.sub(_replace_word, example.title)
    if isinstance(example, FactorExample):
        labels = {
            factor: replace(label, mark=Mark(-label.mark))
            for factor, label in example.labels.items()
        }
        return replace(example, title=title, labels=labels)
    direction = OPPOSITES.get(example.direction, example.direction)
    return replace(example, title=title, direction=direction)


def _is_directional(term: Term) -> bool:
    entry = term.entry
    has_sign = term.kind in (Kind.CUE, Kind.NUMBER) and entry.sign != 0
    is_modifier = entry.role in (Role.REVERSER, Role.FADE) and not entry.is_policy
    return (
        (has_sign and not is_modifier)
        or entry.is_event
        or entry.role is Role.VERSUS
        or term.text in get_word_polarities()
    )


def _replace_word(match: re.Match[str]) -> str:
    word = match[0]
    antonym = _get_antonyms().get(word.lower())
    if antonym is None:
        return word
    return antonym.title() if word[0].isupper() else antonym


@cache
def _get_antonyms() -> dict[str, str]:
    text = (DATA_DIRECTORY / "antonyms.toml").read_text(encoding="utf-8")
    antonyms: dict[str, str] = tomllib.loads(text)
    return antonyms | {second: first for first, second in antonyms.items()}
