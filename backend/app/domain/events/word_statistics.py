"""How rare each word is, and which words are names."""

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

    def is_name(self, word: str) -> bool:
        """An unseen word counts as a name."""
        return word in self.names or word not in self.rarities

    def list_names(self, words: Iterable[str]) -> list[str]:
        return list(filter(self.is_name, words))
