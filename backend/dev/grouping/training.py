"""Trains the pair network, and then the event network on the choices that grouping meets."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from itertools import groupby
from math import sqrt
from statistics import fmean
from typing import NamedTuple
from uuid import uuid4

from app.domain.events.event_features import calculate_event_features
from app.domain.events.grouping import choose_group, list_options
from app.domain.events.grouping_model import GroupingModel, Network
from app.domain.events.grouping_rules import find_group_by_rule
from app.domain.events.index import MAX_EVENT_DURATION, Group, Neighbors, Report, ReportIndex
from app.domain.events.pair_features import list_pair_features
from app.domain.events.word_statistics import WordStatistics
from dev.grouping.corpus import RecordedHeadline
from dev.grouping.fitting import Example, Hyperparameters, fit_network
from dev.grouping.labels import EventLabels
from dev.grouping.statistics import count_words

PAIR_SETTINGS = Hyperparameters(epoch_count=16, l2_penalty=0.3)
EVENT_SETTINGS = Hyperparameters(epoch_count=40, l2_penalty=1.5)


class Arrival(NamedTuple):
    """A headline, and what is known of it however the earlier ones are grouped."""

    headline: RecordedHeadline
    report: Report
    neighbors: Neighbors
    pair_features: list[list[float]]


def train_model(headlines: Sequence[RecordedHeadline], labels: EventLabels) -> GroupingModel:
    """`headlines` are oldest first."""
    statistics = count_words([headline.stored_title for headline in headlines])
    arrivals = list(list_arrivals(headlines, statistics))
    pair_network = fit_network(list_pair_examples(arrivals, labels), PAIR_SETTINGS)
    event_examples = list_event_examples(arrivals, labels, statistics, pair_network)
    return GroupingModel(statistics, pair_network, fit_network(event_examples, EVENT_SETTINGS))


def list_arrivals(
    headlines: Sequence[RecordedHeadline], statistics: WordStatistics
) -> Iterator[Arrival]:
    reports: list[Report] = []
    for _, day_headlines in groupby(headlines, key=lambda headline: headline.day):
        # A new index each day keeps its lists short.
        index = ReportIndex(statistics)
        for report in reports:
            if reports[-1].published_at - report.published_at < MAX_EVENT_DURATION:
                index.add_report(report)
        for headline in day_headlines:
            time = headline.published_at
            report = Report(time, headline.source, headline.profile, Group(uuid4(), time))
            neighbors = index.find_neighbors(headline.profile, time)
            features = list_pair_features(report, neighbors, statistics)
            yield Arrival(headline, report, neighbors, features)
            index.add_report(report)
            reports.append(report)


def list_pair_examples(arrivals: Sequence[Arrival], labels: EventLabels) -> list[Example]:
    headlines = {arrival.report: arrival.headline for arrival in arrivals}
    return [
        Example(features, target, weight=1)
        for arrival in arrivals
        for other, features in zip(arrival.neighbors.nearest, arrival.pair_features, strict=True)
        if (target := labels.get_probability(arrival.headline, headlines[other])) is not None
    ]


def list_event_examples(
    arrivals: Sequence[Arrival],
    labels: EventLabels,
    statistics: WordStatistics,
    pair_network: Network,
) -> list[Example]:
    """Group `arrivals` by their mean pair probabilities, and label each option on the way.

    The events then hold the kinds of wrong report that the event network meets in use.
    """
    examples = []
    headlines_by_group: dict[Group, list[RecordedHeadline]] = defaultdict(list)
    for headline, report, neighbors, pair_features in arrivals:
        probabilities = pair_network.calculate_probabilities(pair_features)
        options = list_options(report, neighbors, probabilities)
        for option in options:
            members = headlines_by_group[option.group]
            pair_labels = (labels.get_probability(headline, member) for member in members)
            if targets := [target for target in pair_labels if target is not None]:
                features = calculate_event_features(report, option, statistics)
                examples.append(Example(features, fmean(targets), sqrt(len(targets))))
        scores = [fmean(option.probabilities.values()) for option in options]
        group = find_group_by_rule(report, neighbors.candidates) or choose_group(options, scores)
        report.group = group or report.group
        report.group.add_report(report.profile)
        headlines_by_group[report.group].append(headline)
    return examples
