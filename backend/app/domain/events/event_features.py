"""Describes an event that a report may join as numbers, for the model that chooses one."""

from collections.abc import Sequence
from datetime import timedelta
from math import fsum, log1p
from statistics import fmean
from typing import NamedTuple

from app.domain.events.grouping_rules import is_about_announcement
from app.domain.events.index import Group, Report
from app.domain.events.pair_features import DESCRIBED_STYLES, has_opposite_effect, scale_duration
from app.domain.events.profiles import Facet
from app.domain.events.word_context import count_words
from app.domain.events.word_statistics import WordStatistics

RECENT_DURATION = timedelta(hours=1)


class Option(NamedTuple):
    """An event that a new report may join."""

    group: Group
    # Its reports among the new one's candidates.
    members: list[Report]
    # The pair network's output for those that are among the nearest.
    probabilities: dict[Report, float]
    # The highest output for a report of any other event.
    rival_probability: float


def calculate_event_features(
    report: Report, option: Option, statistics: WordStatistics
) -> list[float]:
    """Return the event network's inputs. A change to them requires training again."""
    return [
        *_summarize_probabilities(option),
        *_compare_times(report, option),
        *_compare_words(report, option.members, statistics),
        *_compare_subjects(report, option),
        *[style in report.profile[Facet.STYLE] for style in DESCRIBED_STYLES],
        *[
            fmean([style in member.profile[Facet.STYLE] for member in option.members])
            for style in DESCRIBED_STYLES
        ],
    ]


def _summarize_probabilities(option: Option) -> list[float]:
    values = sorted(option.probabilities.values())
    earliest_report = min(option.probabilities, key=lambda report: report.published_at)
    return [
        values[0],
        values[-1],
        values[-2:][0],
        fmean(values),
        option.probabilities[earliest_report],
        option.rival_probability,
        log1p(len(values)),
        log1p(len(option.members)),
        log1p(option.group.report_count),
        len(values) / option.group.report_count,
    ]


def _compare_times(report: Report, option: Option) -> list[float]:
    gaps = [abs(report.published_at - member.published_at) for member in option.members]
    nearest_report = max(option.probabilities, key=option.probabilities.__getitem__)
    return [
        scale_duration(report.published_at - option.group.first_published_at),
        scale_duration(report.published_at - nearest_report.published_at),
        scale_duration(nearest_report.published_at - option.group.first_published_at),
        scale_duration(min(gaps)),
        log1p(sum(gap < RECENT_DURATION for gap in gaps)),
    ]


def _compare_words(
    report: Report, members: Sequence[Report], statistics: WordStatistics
) -> list[float]:
    """Return how much of the report the event's words cover, and how much of its core it has."""
    words, counts = report.profile[Facet.WORD], count_words(members)
    word_weight = statistics.sum_weights(words) or 1
    core_weights = {word: (statistics.get_rarity(word) * counts[word]) ** 2 for word in counts}
    return [
        statistics.sum_counted_weights(words, counts) / len(members) / word_weight,
        statistics.sum_weights(words & counts.keys()) / word_weight,
        fsum([core_weights.get(word, 0) for word in words]) / (fsum(core_weights.values()) or 1),
    ]


def _compare_subjects(report: Report, option: Option) -> list[float]:
    profile, members = report.profile, option.members
    speakers = profile[Facet.SPEAKER]
    return [
        bool(profile.subject),
        bool(option.group.subject),
        option.group.subject in profile.topics,
        any(is_about_announcement(report, member) for member in members),
        bool(speakers),
        fmean([bool(speakers & member.profile[Facet.SPEAKER]) for member in members]),
        fmean([member.source == report.source for member in members]),
        fmean([has_opposite_effect(profile, other.profile) for other in option.probabilities]),
    ]
