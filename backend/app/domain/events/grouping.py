"""Decides which event a report belongs to. It needs no database."""

from collections import defaultdict
from collections.abc import Sequence
from math import sqrt

from app.domain.events.event_features import Option, calculate_event_features
from app.domain.events.grouping_model import GroupingModel
from app.domain.events.grouping_rules import can_join, find_group_by_rule
from app.domain.events.index import Group, Neighbors, Report
from app.domain.events.pair_features import list_pair_features
from app.domain.events.profiles import Facet, Style

# An event is considered only when the pair network gives one of its reports this much.
MIN_PAIR_PROBABILITY = 0.15
MIN_EVENT_SCORE = 0.68


def find_group(report: Report, neighbors: Neighbors, model: GroupingModel) -> Group | None:
    """Return the event that the new `report` belongs to; None if it starts one."""
    group = find_group_by_rule(report, neighbors.candidates)
    if group or not neighbors.nearest:
        return group
    pair_features = list_pair_features(report, neighbors, model.statistics)
    probabilities = model.pair_network.calculate_probabilities(pair_features)
    options = list_options(report, neighbors, probabilities)
    features = [calculate_event_features(report, option, model.statistics) for option in options]
    return choose_group(options, model.event_network.calculate_probabilities(features))


def list_options(
    report: Report, neighbors: Neighbors, probabilities: Sequence[float]
) -> list[Option]:
    """Return the events that `report` may join. `probabilities` follow `neighbors.nearest`."""
    probabilities_by_group: dict[Group, dict[Report, float]] = defaultdict(dict)
    for other, probability in zip(neighbors.nearest, probabilities, strict=True):
        probabilities_by_group[other.group][other] = probability
    peaks = {group: max(values.values()) for group, values in probabilities_by_group.items()}
    return [
        Option(
            group=group,
            members=[other for other in neighbors.candidates if other.group is group],
            probabilities=values,
            rival_probability=max((peaks[rival] for rival in peaks.keys() - {group}), default=0),
        )
        for group, values in probabilities_by_group.items()
        if peaks[group] >= MIN_PAIR_PROBABILITY and can_join(report, group, values)
    ]


def choose_group(options: Sequence[Option], scores: Sequence[float]) -> Group | None:
    """Of two matching events the larger is preferred, so that a story does not grow in both."""
    gains = {
        option.group: (score - MIN_EVENT_SCORE) * sqrt(option.group.report_count)
        for option, score in zip(options, scores, strict=True)
        if score >= MIN_EVENT_SCORE
    }
    return max(gains, key=gains.__getitem__, default=None)


def is_follow_up(report: Report, neighbors: Neighbors) -> bool:
    """Whether a strong or heavy `report` follows other, unscheduled major news of its market."""
    profile = report.profile
    return bool(profile[Facet.STYLE] & {Style.STRONG, Style.HEAVY}) and any(
        other.group is not report.group
        and other.group.is_major
        and other.group.subject is None
        and not profile.directions.keys().isdisjoint(other.profile.directions)
        for other in neighbors.nearest
    )
