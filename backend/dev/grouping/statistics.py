"""Counts how rare each word is, and which words are names."""

import re
from collections import Counter
from collections.abc import Sequence
from math import log

from app.domain.events.profiles import list_stems
from app.domain.events.word_statistics import WordStatistics

MIN_TITLE_COUNT = 3
# A name is capitalised in at least this share of its uses inside a sentence.
MIN_NAME_SHARE = 0.7
MAX_SENTENCE_CAPITAL_SHARE = 0.5

_WORD_PATTERN = re.compile(r"[^\W\d_]+")


def count_words(titles: Sequence[str]) -> WordStatistics:
    title_counts = Counter(stem for title in titles for stem in set(list_stems(title)))
    use_counts: Counter[str] = Counter()
    capital_counts: Counter[str] = Counter()
    for title in titles:
        words = _WORD_PATTERN.findall(title)[1:]
        capitalised = [word for word in words if not word.islower()]
        # Title case says nothing about names.
        if len(capitalised) <= MAX_SENTENCE_CAPITAL_SHARE * len(words):
            use_counts.update(stem for word in words for stem in list_stems(word))
            capital_counts.update(stem for word in capitalised for stem in list_stems(word))
    rarities = {
        stem: round(log(len(titles) / count) / log(len(titles)), 2)
        for stem, count in sorted(title_counts.items())
        if count >= MIN_TITLE_COUNT
    }
    names = (stem for stem in rarities if capital_counts[stem] >= MIN_NAME_SHARE * use_counts[stem])
    return WordStatistics(rarities, frozenset(names))
