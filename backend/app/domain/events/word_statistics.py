"""How rare each word is, and which words are names."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from math import fsum

# Rarity is a word's inverse document frequency divided by that of an unseen word.
UNSEEN_RARITY = 1.0


@dataclass(frozen=True)
class WordStatistics:
    rarities: dict[str, float]
    # The common words that are names of people, places and companies.
    names: frozenset[str]

    def get_rarity(self, word: str) -> float:
        return self.rarities.get(word, UNSEEN_RARITY)

    def sum_weights(self, words: Iterable[str]) -> float:
        return fsum([self.rarities.get(word, UNSEEN_RARITY) ** 2 for word in words])

    def sum_counted_weights(self, words: Iterable[str], counts: Counter[str]) -> float:
        return fsum([self.rarities.get(word, UNSEEN_RARITY) ** 2 * counts[word] for word in words])

    def list_names(self, words: Iterable[str]) -> list[str]:
        """Return the `words` that are names. An unseen word counts as one."""
        return [word for word in words if word in self.names or word not in self.rarities]
