"""Decides which event a report belongs to. It needs no database."""

from collections import defaultdict
from math import log1p
from statistics import fmean

from app.domain.events.grouping_model import GroupingModel
from app.domain.events.grouping_rules import can_join, find_group_by_rule
from app.domain.events.index import Group, Neighbors, Report
from app.domain.events.profiles import Facet, Style

# An event's score is halfway between the highest and the mean probability of its nearest reports.
MIN_EVENT_SCORE = 0.66
# Of two matching events the larger is preferred, so that a story does not grow in both.
LOG_SIZE_WEIGHT = 0.05


def find_group(report: Report, neighbors: Neighbors, model: GroupingModel) -> Group | None:
    """Return the event that the new `report` belongs to; None if it starts one."""
    if group := find_group_by_rule(report, neighbors.candidates):
        return group
    members_by_group: dict[Group, list[Report]] = defaultdict(list)
    for other in neighbors.nearest:
        members_by_group[other.group].append(other)
    groups = [group for group, members in members_by_group.items() if can_join(report, members)]
    if not groups:
        return None
    probabilities = model.compare_reports(report, neighbors)
    scores = {}
    for group in groups:
        values = [probabilities[member] for member in members_by_group[group]]
        scores[group] = (max(values) + fmean(values)) / 2
    return max(
        (group for group in groups if scores[group] >= MIN_EVENT_SCORE),
        key=lambda group: scores[group] + LOG_SIZE_WEIGHT * log1p(group.report_count),
        default=None,
    )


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
