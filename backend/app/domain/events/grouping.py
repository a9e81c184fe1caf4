"""Decides which event a report belongs to. It needs no database."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from math import log1p
from statistics import fmean

from app.domain.events.features import (
    calculate_features,
    describe_report,
    has_opposite_effect,
    list_bank_decisions,
)
from app.domain.events.index import Group, Report, ReportIndex
from app.domain.events.models import EventKind
from app.domain.events.pair_model import load_pair_model
from app.domain.events.profiles import Facet, Profile, Style, find_event_kind

# A lone report of an announcement may be a misread preview, which must not absorb the real one.
MAX_UNCONFIRMED_DURATION = timedelta(hours=6)
# How long the lines of a decision's statement follow it.
STATEMENT_DURATION = timedelta(minutes=30)
# The longest gap between two reports of one speech.
MAX_SPEECH_GAP = timedelta(minutes=90)
# An event's score is its nearest report's probability, and by this share the mean of its reports'.
MEAN_PROBABILITY_SHARE = 0.2
MIN_EVENT_SCORE = 0.62
# Of two matching events the larger is preferred, so that a story does not grow in both.
LOG_SIZE_WEIGHT = 0.05


def find_group(index: ReportIndex, profile: Profile, published_at: datetime) -> Group | None:
    """Return the event that a new report belongs to; None if it starts one."""
    candidates = index.list_candidates(profile, published_at)
    matches = _list_speech_reports(profile, published_at, candidates) or [
        report
        for report in candidates
        if report.profile.subject and _is_same_announcement(profile, published_at, report)
    ]
    if matches:
        return max(matches, key=lambda report: report.published_at).group
    nearest_reports = index.select_nearest(profile, published_at, candidates)
    other_groups = _find_other_company_groups(profile, nearest_reports)
    joinable_reports = [
        report
        for report in nearest_reports
        if report.group not in other_groups and _can_join(profile, published_at, report)
    ]
    return _match_wording(profile, published_at, joinable_reports) if joinable_reports else None


def is_follow_up(
    index: ReportIndex, profile: Profile, group: Group, published_at: datetime
) -> bool:
    """Whether a strong or heavy report in `group` follows unscheduled major news of a market."""
    if not profile[Facet.STYLE] & {Style.STRONG, Style.HEAVY}:
        return False
    candidates = index.list_candidates(profile, published_at)
    return any(
        report.group is not group
        and report.group.is_major
        and report.group.subject is None
        and not profile.directions.keys().isdisjoint(report.profile.directions)
        for report in index.select_nearest(profile, published_at, candidates)
    )


def _list_speech_reports(
    profile: Profile, published_at: datetime, reports: Iterable[Report]
) -> list[Report]:
    """Return the recent reports that quote the same speaker, unless `profile` states an outcome."""
    if profile.subject or not profile[Facet.SPEAKER]:
        return []
    return [
        report
        for report in reports
        if profile[Facet.SPEAKER] & report.profile[Facet.SPEAKER]
        and abs(published_at - report.published_at) < MAX_SPEECH_GAP
    ]


def _is_same_announcement(profile: Profile, published_at: datetime, report: Report) -> bool:
    subject, group = report.profile.subject, report.group
    gap = abs(published_at - report.published_at)
    is_confirmed = group.report_count > 1
    if subject == profile.subject:
        return is_confirmed or gap < MAX_UNCONFIRMED_DURATION
    styles = profile[Facet.STYLE]
    is_mention = (
        is_confirmed and subject in profile[Facet.MENTION] and Style.ANTICIPATION not in styles
    )
    is_statement_line = (
        gap < STATEMENT_DURATION
        and subject in list_bank_decisions(profile)
        and not (profile.subject or Style.PREVIEW in styles)
    )
    return (is_mention or is_statement_line) and not _is_other_company_news(profile, group)


def _is_other_company_news(profile: Profile, group: Group) -> bool:
    """Whether `group` is an announcement, and only it or only `profile` is about a company.

    In that event the report would add markets that the announcement does not touch.
    """
    if group.subject is None:
        return False
    is_about_company = (
        profile[Facet.COMPANY] or find_event_kind(group.subject) == EventKind.EARNINGS
    )
    owner = group.subject.partition(":")[0]
    return bool(is_about_company) and owner not in profile[Facet.COMPANY]


def _can_join(profile: Profile, published_at: datetime, report: Report) -> bool:
    """Two announcements are never one event, nor is opposite news, except from one speaker."""
    is_one_speaker = profile[Facet.SPEAKER] & report.profile[Facet.SPEAKER]
    if has_opposite_effect(profile, report.profile) and not is_one_speaker:
        return False
    if _is_weakly_linked(profile, report.profile):
        return False
    group = report.group
    if profile.subject is None:
        return not _is_other_company_news(profile, group)
    # An announcement's first reports may leave out what it is: "Prices rose 3.1% in May".
    return (
        group.subject is None
        and Style.PREVIEW not in report.profile[Facet.STYLE]
        and published_at - group.first_published_at < MAX_UNCONFIRMED_DURATION
    )


def _is_weakly_linked(first: Profile, second: Profile) -> bool:
    """Whether at most one word, such as a company's name, links two reports of unscheduled news."""
    return len(first[Facet.WORD] & second[Facet.WORD]) <= 1 and not (
        first.topics
        or second.topics
        or first[Facet.FIGURE] & second[Facet.FIGURE]
        or first[Facet.SPEAKER] & second[Facet.SPEAKER]
        or Style.EARNINGS_TOPIC in first[Facet.STYLE] & second[Facet.STYLE]
    )


def _find_other_company_groups(profile: Profile, reports: Iterable[Report]) -> set[Group]:
    """Return the events whose reports name companies, but none of those in `profile`."""
    companies: dict[Group, set[str]] = defaultdict(set)
    for report in reports if profile[Facet.COMPANY] else ():
        companies[report.group] |= report.profile[Facet.COMPANY]
    return {
        group for group, names in companies.items() if names and not names & profile[Facet.COMPANY]
    }


def _match_wording(
    profile: Profile, published_at: datetime, reports: Sequence[Report]
) -> Group | None:
    model = load_pair_model()
    new = describe_report(profile, model.statistics)
    feature_rows = [
        calculate_features(
            new,
            describe_report(report.profile, model.statistics),
            published_at - report.published_at,
            model.statistics,
        )
        for report in reports
    ]
    probabilities: dict[Group, list[float]] = defaultdict(list)
    for report, value in zip(reports, model.calculate_probabilities(feature_rows), strict=True):
        probabilities[report.group].append(value)
    scores = {
        group: (1 - MEAN_PROBABILITY_SHARE) * max(values) + MEAN_PROBABILITY_SHARE * fmean(values)
        for group, values in probabilities.items()
    }
    return max(
        (group for group, score in scores.items() if score >= MIN_EVENT_SCORE),
        key=lambda group: scores[group] + LOG_SIZE_WEIGHT * log1p(group.report_count),
        default=None,
    )
