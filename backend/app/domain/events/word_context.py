"""Weighs a pair's words by their use in the day's other reports.

Every report of a running story has its names, which therefore do not tell its stages apart.
"""

from collections import Counter
from collections.abc import Iterable
from itertools import chain
from math import fsum, log1p, sqrt

from app.domain.events.index import Neighbors, Report
from app.domain.events.profiles import Facet
from app.domain.events.word_statistics import WordStatistics


class WordContext:
    """How many of a new report's candidates have each word."""

    def __init__(self, report: Report, neighbors: Neighbors, statistics: WordStatistics) -> None:
        self.counts = Counter(
            chain.from_iterable(other.profile[Facet.WORD] for other in neighbors.candidates)
        )
        self._words = report.profile[Facet.WORD]
        self._get_rarity = statistics.get_rarity
        self._local_weight = self._sum_local_weights(self._words) or 1
        self._features = [
            log1p(len(neighbors.candidates)),
            len(neighbors.nearest),
            statistics.sum_weights(word for word in self._words if word not in self.counts),
        ]

    def compare_report(self, other: Report) -> list[float]:
        """Return the features of the pair of the new report and `other`, one of its candidates."""
        other_words = other.profile[Facet.WORD]
        shared_words = self._words & other_words
        shared_weight = self._sum_local_weights(shared_words)
        shared_counts = [self.counts[word] for word in shared_words] or [0]
        # A word that is rare in general and frequent today may name another event.
        saliences = [
            self._get_rarity(word) * log1p(self.counts[word]) for word in self._words - shared_words
        ]
        return [
            *self._features,
            shared_weight,
            shared_weight / self._local_weight,
            shared_weight / (self._sum_local_weights(other_words) or 1),
            log1p(min(shared_counts)),
            log1p(max(shared_counts)),
            max(saliences, default=0),
        ]

    def _sum_local_weights(self, words: Iterable[str]) -> float:
        return fsum([self._get_rarity(word) / sqrt(1 + self.counts[word]) for word in words])
