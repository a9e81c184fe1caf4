"""Finds the earlier reports with which a new one is compared."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import log1p
from typing import NamedTuple
from uuid import UUID

from app.domain.events.profiles import Facet, Profile
from app.domain.events.word_statistics import WordStatistics

# A report later than this after an event's first one starts another event.
MAX_EVENT_DURATION = timedelta(hours=24)
MAX_COMPARISON_COUNT = 8
# A candidate's rank is the weight of the shared words, with these additions.
SHARED_FACET_WEIGHTS = {Facet.SPEAKER: 1.0, Facet.COMPANY: 0.5}
MENTIONED_SUBJECT_WEIGHT = 1.0
BANK_DECISION_WEIGHT = 0.5
LOG_GAP_WEIGHT = -0.15
GAP_UNIT = timedelta(minutes=30)


class SearchLimits(NamedTuple):
    # A report is compared with earlier ones that share one of this many of its rarest words.
    lookup_word_count: int
    min_rank: float


DEFAULT_LIMITS = SearchLimits(lookup_word_count=6, min_rank=0)


@dataclass(eq=False, slots=True)
class Group:
    """The fields of an event that grouping reads and changes."""

    id: UUID
    first_published_at: datetime
    subject: str | None = None
    report_count: int = 0
    is_major: bool = False

    def add_report(self, profile: Profile) -> None:
        self.subject = self.subject or profile.subject
        self.report_count += 1

    def is_open(self, published_at: datetime) -> bool:
        return abs(published_at - self.first_published_at) < MAX_EVENT_DURATION


@dataclass(eq=False, slots=True)
class Report:
    published_at: datetime
    source: str
    title: str
    profile: Profile
    group: Group


class Neighbors(NamedTuple):
    """The reports within MAX_EVENT_DURATION of a new one that have one of its lookup terms."""

    candidates: list[Report]
    # The up to MAX_COMPARISON_COUNT candidates that rank highest, by a measure that is cheap.
    nearest: list[Report]


class ReportIndex:
    def __init__(self, statistics: WordStatistics, limits: SearchLimits = DEFAULT_LIMITS) -> None:
        self._limits = limits
        self._statistics = statistics
        self._reports_by_term: dict[str, list[Report]] = defaultdict(list)

    def list_lookup_terms(self, profile: Profile) -> list[str]:
        """Return the terms of which an earlier report of the same event probably has one."""
        get_rarity = self._statistics.get_rarity
        words = sorted(profile[Facet.WORD], key=lambda word: (-get_rarity(word), word))
        subjects = [*sorted(profile.topics), *profile.bank_decisions]
        return [
            *(f"{Facet.WORD}{word}" for word in words[: self._limits.lookup_word_count]),
            *(f"{Facet.SUBJECT}{subject}" for subject in subjects),
            *profile.list_terms([Facet.COMPANY, Facet.SPEAKER, Facet.FIGURE]),
        ]

    def add_report(self, report: Report) -> None:
        for term in report.profile.indexed_terms:
            self._reports_by_term[term].append(report)

    def find_neighbors(self, profile: Profile, published_at: datetime) -> Neighbors:
        start, end = published_at - MAX_EVENT_DURATION, published_at + MAX_EVENT_DURATION
        reports = dict.fromkeys(
            report
            for term in self.list_lookup_terms(profile)
            for report in self._reports_by_term.get(term, [])
        )
        candidates = [report for report in reports if start < report.published_at < end]
        return Neighbors(candidates, self._select_nearest(profile, published_at, candidates))

    def _select_nearest(
        self, profile: Profile, published_at: datetime, candidates: Iterable[Report]
    ) -> list[Report]:
        words, sum_weights = profile[Facet.WORD], self._statistics.sum_weights
        facets = [facet for facet in SHARED_FACET_WEIGHTS if profile[facet]]

        def rank_report(report: Report) -> float:
            other = report.profile
            rank = sum_weights(words & other[Facet.WORD])
            rank += LOG_GAP_WEIGHT * log1p(abs(published_at - report.published_at) / GAP_UNIT)
            if other.subject in profile.topics:
                rank += MENTIONED_SUBJECT_WEIGHT
            if other.subject in profile.bank_decisions:
                rank += BANK_DECISION_WEIGHT
            for facet in facets:
                if profile[facet] & other[facet]:
                    rank += SHARED_FACET_WEIGHTS[facet]
            return rank

        ranks = {
            report: rank
            for report in candidates
            if (rank := rank_report(report)) >= self._limits.min_rank
        }
        return sorted(ranks, key=ranks.__getitem__, reverse=True)[:MAX_COMPARISON_COUNT]
