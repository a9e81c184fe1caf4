"""Compares the wording of two titles."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from difflib import SequenceMatcher
from functools import lru_cache

# Shared words as a fraction of all words, when one title only adds words to the other.
MIN_EXTENSION_OVERLAP = 0.6
MIN_SHARED_WORD_COUNT = 3
# From this many shared words on, the titles may also differ in one word that is not a name.
LONG_TITLE_WORD_COUNT = 7
MIN_MISSPELLING_LENGTH = 5
MIN_MISSPELLING_RATIO = 0.82

UP, DOWN, NEGATION = "<up>", "<down>", "<not>"
TOKEN_PATTERN = re.compile(
    r"(?P<figure>(?:(?<![\w%])[-−])?\d+(?:,\d{3})*(?:\.\d+)?)|[^\W\d_]+(?:[.&'’][^\W\d_]+)*"
)
STOP_WORD_PATTERN = re.compile(
    r"a|an|the|and|as|at|after|amid|on|in|of|for|to|by|with|from|its|is|are|has|have|that|s"
    r"|says?|said|sources?|reports?|reportedly|prices?|shares|stock|percent|pct"
)
# Each pattern's words compare as equal.
SYNONYM_PATTERNS = {
    UP: r"up|higher|ris(e|es|ing)|rose|(gain|climb|jump|soar)(s|ed|ing)?|(surg|advanc)(e|es|ed|ing)"
    r"|rall(y|ies|ied)|strengthens?|strong(er)?|firm(s|er)",
    DOWN: r"down|lower|fall(s|ing)?|fell|(drop|slip|dip)(s|ped|ping)?|slid(e|es|ing)?|sinks?|sank"
    r"|(declin|tumbl|plung)(e|es|ed|ing)|(slump|retreat)(s|ed)?|weak(er|ens?)?|soft(er|ens?)?",
    NEGATION: r"no|not|never|cannot|\w+n't|without|unlikely|den(y|ies|ied)|fail(s|ed)?",
    "beat": r"beats?|tops?|topped|exceeds?",
    "estimate": r"estimates?|expectations?|consensus",
    "oil": r"oil|crude",
    "million": r"m|mn|mln|million",
    "billion": r"b|bn|bln|billion",
}
_SYNONYM_PATTERNS = {word: re.compile(pattern) for word, pattern in SYNONYM_PATTERNS.items()}
SUFFIX_PATTERN = re.compile(r"(?<=\w{3})(?:ing|ed|es|e|s)$")


@dataclass(frozen=True)
class Wording:
    # Stems and figures in order, without stop words.
    sequence: tuple[str, ...]
    words: frozenset[str]
    figures: tuple[str, ...]
    # UP, DOWN and NEGATION in order.
    polarity: tuple[str, ...]
    # The words that are capitalised, and so may be names.
    names: frozenset[str]


@lru_cache(maxsize=50_000)
def _normalize_word(token: str) -> str | None:
    word = token.casefold().replace("’", "'").removesuffix("'s").replace(".", "")
    if STOP_WORD_PATTERN.fullmatch(word):
        return None
    for synonym, pattern in _SYNONYM_PATTERNS.items():
        if pattern.fullmatch(word):
            return synonym
    return SUFFIX_PATTERN.sub("", word)


@lru_cache(maxsize=5_000)
def analyze_wording(title: str) -> Wording:
    sequence, figures, names = [], [], set()
    for match in TOKEN_PATTERN.finditer(unicodedata.normalize("NFKC", title)):
        if figure := match["figure"]:
            figures.append(f"{Decimal(figure.replace(',', '').replace('−', '-')).normalize():f}")
            sequence.append(figures[-1])
        elif word := _normalize_word(match[0]):
            sequence.append(word)
            if not match[0].islower():
                names.add(word)
    return Wording(
        sequence=tuple(sequence),
        words=frozenset(sequence),
        figures=tuple(figures),
        polarity=tuple(word for word in sequence if word in (UP, DOWN, NEGATION)),
        names=frozenset(names),
    )


def calculate_overlap(first: Wording, second: Wording) -> float:
    """Return the Jaccard index of the two word sets."""
    return len(first.words & second.words) / max(len(first.words | second.words), 1)


def is_consistent(first: Wording, second: Wording) -> bool:
    """Whether the titles state the same figures, moves and negations; one may add moves."""
    return (
        first.figures == second.figures
        and first.polarity.count(NEGATION) == second.polarity.count(NEGATION)
        and all(one == other for one, other in zip(first.polarity, second.polarity, strict=False))
    )


def is_rewording(first: Wording, second: Wording) -> bool:
    """Whether the titles differ only by synonyms, added words, a misspelling or one plain word."""
    if first.sequence == second.sequence:
        return bool(first.sequence)
    shared = first.words & second.words
    if len(shared) < MIN_SHARED_WORD_COUNT or not is_consistent(first, second):
        return False
    # "Apple sues Intel" and "Intel sues Apple" have the same words and different subjects.
    if _find_first_word(first, shared) != _find_first_word(second, shared):
        return False
    removed, added = first.words - shared, second.words - shared
    if not removed or not added:
        return calculate_overlap(first, second) >= MIN_EXTENSION_OVERLAP
    if len(removed) > 1 or len(added) > 1:
        return False
    is_name = bool(removed & first.names or added & second.names)
    is_minor_edit = len(shared) >= LONG_TITLE_WORD_COUNT and not is_name
    return is_minor_edit or _is_misspelling(min(removed), min(added))


def _find_first_word(wording: Wording, words: frozenset[str]) -> str:
    return next(word for word in wording.sequence if word in words)


def _is_misspelling(first_word: str, second_word: str) -> bool:
    # A different start is a prefix that changes the meaning: "inflation" and "deflation".
    return (
        first_word[:2] == second_word[:2]
        and min(len(first_word), len(second_word)) >= MIN_MISSPELLING_LENGTH
        and SequenceMatcher(None, first_word, second_word).ratio() >= MIN_MISSPELLING_RATIO
    )
