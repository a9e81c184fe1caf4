"""Describes a pair of reports as numbers, for the model that tells whether they are one event."""

from collections.abc import Iterable, Set
from dataclasses import dataclass
from datetime import timedelta
from math import log1p, sqrt

from app.domain.events.index import Report
from app.domain.events.profiles import Facet, Profile, Style
from app.domain.events.word_context import WordContext
from app.domain.events.word_statistics import WordStatistics

COMPARED_FACETS = (
    Facet.FIGURE,
    Facet.SUBJECT,
    Facet.COMPANY,
    Facet.ASSET,
    Facet.LEAD_ASSET,
    Facet.BANK,
    Facet.SPEAKER,
    Facet.EFFECT,
)
DESCRIBED_FACETS = (*COMPARED_FACETS, Facet.MENTION)
DESCRIBED_STYLES = (
    Style.COMMENTARY,
    Style.PRICE_MOVE,
    Style.OPINION,
    Style.ANALYSIS,
    Style.QUOTATION,
    Style.EARNINGS_TOPIC,
    Style.PREVIEW,
    Style.ANTICIPATION,
    Style.ROUNDUP,
    Style.REACTION,
)
GAP_UNIT = timedelta(minutes=10)
# A wire sends the lines of one statement this close together.
SIMULTANEOUS_GAP = timedelta(minutes=2)
SESSION_DURATION = timedelta(hours=6)


@dataclass(frozen=True)
class Description:
    """What the features need of one report. It is calculated once for all the report's pairs."""

    profile: Profile
    word_weight: float
    names: frozenset[str]
    name_weight: float
    # Each holds at most one word.
    first_word: frozenset[str]
    first_name: frozenset[str]
    features: list[float]


def list_pair_features(
    report: Report, others: Iterable[Report], context: WordContext, statistics: WordStatistics
) -> list[list[float]]:
    """Return one row for each of `others`. A change to the rows requires training again."""
    new = _describe_report(report.profile, statistics)
    return [
        [
            *_compare_descriptions(new, _describe_report(other.profile, statistics), statistics),
            *_compare_publication(report, other),
            *context.compare_report(other),
        ]
        for other in others
    ]


def _describe_report(profile: Profile, statistics: WordStatistics) -> Description:
    words = profile[Facet.WORD]
    names = frozenset(statistics.list_names(words))
    word_weight, name_weight = statistics.sum_weights(words) or 1, statistics.sum_weights(names)
    return Description(
        profile=profile,
        word_weight=word_weight,
        names=names,
        name_weight=name_weight,
        first_word=frozenset(profile.lead_words[:1]),
        first_name=frozenset(statistics.list_names(profile.lead_words)[:1]),
        features=[
            word_weight,
            name_weight,
            len(words),
            *[bool(profile[facet]) for facet in DESCRIBED_FACETS],
            *[style in profile[Facet.STYLE] for style in DESCRIBED_STYLES],
        ],
    )


def has_opposite_effect(first: Profile, second: Profile) -> bool:
    shared_symbols = first.directions.keys() & second.directions.keys()
    return any(first.directions[symbol] != second.directions[symbol] for symbol in shared_symbols)


def _compare_publication(first: Report, second: Report) -> list[float]:
    gap = abs(first.published_at - second.published_at)
    log_gap = log1p(gap / GAP_UNIT)
    return [
        first.source == second.source,
        log_gap,
        log_gap if first.profile[Facet.SPEAKER] & second.profile[Facet.SPEAKER] else 0,
        gap / SESSION_DURATION,
        gap < SIMULTANEOUS_GAP,
        gap > SESSION_DURATION,
    ]


def _compare_descriptions(
    new: Description, earlier: Description, statistics: WordStatistics
) -> list[float]:
    first, second = new.profile, earlier.profile
    shared_figures = first[Facet.FIGURE] & second[Facet.FIGURE]
    return [
        *new.features,
        *earlier.features,
        *_compare_words(new, earlier, statistics),
        *[_compare_sets(first[facet], second[facet]) for facet in COMPARED_FACETS],
        _compare_sets(first.topics, second.topics),
        len(first[Facet.ASSET] ^ second[Facet.ASSET]),
        any(len(figure.strip("0.")) > 1 for figure in shared_figures),
        second.subject in first.bank_decisions,
        has_opposite_effect(first, second),
    ]


def _compare_words(
    first: Description, second: Description, statistics: WordStatistics
) -> list[float]:
    first_words, second_words = first.profile[Facet.WORD], second.profile[Facet.WORD]
    shared_words = first_words & second_words
    shared_weight = statistics.sum_weights(shared_words)
    shared_name_weight = statistics.sum_weights(first.names & shared_words)
    name_weights = sorted([first.name_weight, second.name_weight])
    missing_name_weights = sorted(
        statistics.sum_weights(side.first_name - shared_words) for side in (first, second)
    )
    return [
        sqrt(shared_weight / sqrt(first.word_weight * second.word_weight)),
        shared_weight / min(first.word_weight, second.word_weight),
        len(shared_words) / (len(first_words | second_words) or 1),
        log1p(len(shared_words)),
        log1p(shared_weight),
        log1p(shared_name_weight),
        log1p(shared_weight - shared_name_weight),
        max(map(statistics.get_rarity, shared_words), default=0),
        *[log1p(weight - shared_name_weight) for weight in name_weights],
        *missing_name_weights,
        len(first.first_word & shared_words) + len(second.first_word & shared_words),
        len(first.first_name & shared_words) + len(second.first_name & shared_words),
        _compare_sets(first.first_word, second.first_word),
        _compare_sets(first.first_name, second.first_name),
        _compare_sets(first.names, second.names),
    ]


def _compare_sets(first: Set[str], second: Set[str]) -> int:
    """Return 1 if the sets overlap, 0 if either is empty, and otherwise -1."""
    if not first or not second:
        return 0
    return -1 if first.isdisjoint(second) else 1
