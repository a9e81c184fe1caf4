"""Weighs a pair's words by their use in the day's other reports.

Every report of a running story has its names, which therefore do not tell its stages apart. The
words that mark a stage are those that few reports use, or that first appeared a short time ago.
"""

from collections import Counter
from collections.abc import Iterable, Set
from datetime import timedelta
from itertools import chain
from math import fsum, log1p, sqrt

from app.domain.events.index import Neighbors, Report
from app.domain.events.profiles import Facet
from app.domain.events.word_statistics import WordStatistics

# A shared word is fresh or stale by how long before the earlier report it first appeared.
MAX_FRESH_LEAD = timedelta(minutes=30)
MIN_STALE_LEAD = timedelta(hours=4)
LEAD_UNIT = timedelta(minutes=10)
MAX_LEAD = timedelta(hours=24)


def count_words(reports: Iterable[Report]) -> Counter[str]:
    """Return the number of `reports` that have each word."""
    return Counter(chain.from_iterable(report.profile[Facet.WORD] for report in reports))


class WordContext:
    """How often, and since when, the neighbors of a new report use each word."""

    def __init__(self, report: Report, neighbors: Neighbors, statistics: WordStatistics) -> None:
        self._published_at = report.published_at
        self._words = report.profile[Facet.WORD]
        self._statistics = statistics
        self._counts = count_words(neighbors.candidates)
        self._nearest_counts = count_words(neighbors.nearest)
        self._nearest_report_count = len(neighbors.nearest)
        # The time since the first use of each of the new report's words that is not itself new.
        self._ages = {
            word: abs(report.published_at - other.published_at)
            for other in sorted(neighbors.candidates, key=lambda row: row.published_at)[::-1]
            for word in self._words & other.profile[Facet.WORD]
        }
        self._local_weight = self._sum_local_weights(self._words) or 1
        self._features = [
            log1p(len(neighbors.candidates)),
            len(neighbors.nearest),
            statistics.sum_weights(self._words - self._ages.keys()),
        ]

    def compare_report(self, other: Report) -> list[float]:
        """Return the features of the pair of the new report and `other`, one of its nearest."""
        other_words = other.profile[Facet.WORD]
        shared_words = self._words & other_words
        return [
            *self._features,
            *self._compare_counts(shared_words, other_words),
            *self._compare_nearest_counts(shared_words, other_words),
            *self._compare_ages(shared_words, abs(self._published_at - other.published_at)),
        ]

    def _compare_counts(self, shared_words: Set[str], other_words: Set[str]) -> list[float]:
        shared_weight = self._sum_local_weights(shared_words)
        shared_counts = [self._counts[word] for word in shared_words] or [0]
        return [
            shared_weight,
            shared_weight / self._local_weight,
            shared_weight / (self._sum_local_weights(other_words) or 1),
            log1p(min(shared_counts)),
            log1p(max(shared_counts)),
            self._find_max_salience(self._words - shared_words, self._counts),
        ]

    def _compare_nearest_counts(self, shared_words: Set[str], other_words: Set[str]) -> list[float]:
        counts, report_count = self._nearest_counts, self._nearest_report_count
        return [
            self._find_max_salience(other_words - shared_words, counts),
            *[
                self._statistics.sum_counted_weights(words, counts) / report_count
                for words in (shared_words, self._words - shared_words, other_words - shared_words)
            ],
            fsum([self._statistics.get_rarity(word) ** 2 / counts[word] for word in shared_words]),
        ]

    def _compare_ages(self, shared_words: Set[str], gap: timedelta) -> list[float]:
        sum_weights = self._statistics.sum_weights
        leads = {word: abs(self._ages[word] - gap) for word in shared_words}
        # These first appeared after the earlier report, and so may name a later development.
        later_words = [word for word, age in self._ages.items() if age < gap]
        return [
            sum_weights(word for word, lead in leads.items() if lead <= MAX_FRESH_LEAD),
            sum_weights(word for word, lead in leads.items() if lead > MIN_STALE_LEAD),
            log1p(min(leads.values(), default=MAX_LEAD) / LEAD_UNIT),
            sum_weights(later_words),
            self._find_max_salience(later_words, self._counts),
        ]

    def _sum_local_weights(self, words: Iterable[str]) -> float:
        get_rarity = self._statistics.get_rarity
        return fsum([get_rarity(word) / sqrt(1 + self._counts[word]) for word in words])

    def _find_max_salience(self, words: Iterable[str], counts: Counter[str]) -> float:
        """A word is salient when it is rare in general and frequent in `counts`."""
        get_rarity = self._statistics.get_rarity
        return max([get_rarity(word) * log1p(counts[word]) for word in words], default=0)
