"""Decides which event a report belongs to. It needs no database."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import islice
from statistics import fmean
from uuid import UUID

from app.domain.events.features import has_opposite_effect
from app.domain.events.models import EventKind
from app.domain.events.pair_model import load_pair_model
from app.domain.events.profiles import Facet, Profile, Style, find_event_kind
from app.scoring.announcements.types import RATE_DECISION

# A report later than this after an event's first one starts another event.
MAX_EVENT_DURATION = timedelta(hours=24)
# A lone report of an announcement may be a misread preview, which must not absorb the real one.
MAX_UNCONFIRMED_DURATION = timedelta(hours=6)
# How long the lines of a decision's statement follow it.
STATEMENT_DURATION = timedelta(minutes=30)
# How long an announcement's first reports may leave out what it is: "Prices rose 3.1% in May".
MAX_UNNAMED_DURATION = timedelta(minutes=75)
MIN_SAME_EVENT_PROBABILITY = 0.55
# A report is compared with earlier ones that share one of this many of its rarest words.
LOOKUP_WORD_COUNT = 6
MAX_COMPARISON_COUNT = 10


@dataclass(eq=False)
class Group:
    """The fields of an event that grouping reads and changes."""

    id: UUID
    first_published_at: datetime
    subject: str | None = None
    report_count: int = 0


@dataclass(frozen=True, eq=False)
class Report:
    published_at: datetime
    profile: Profile
    group: Group


def list_lookup_terms(profile: Profile) -> list[str]:
    """Return the terms of which an earlier report of the same event probably has one."""
    get_rarity = load_pair_model().statistics.get_rarity
    words = sorted(profile[Facet.WORD], key=lambda word: (-get_rarity(word), word))
    subjects = sorted(profile[Facet.SUBJECT] | profile[Facet.MENTION])
    decisions = [f"{economy}:{RATE_DECISION}" for economy in profile[Facet.BANK]]
    return [
        *(f"{Facet.WORD}{word}" for word in words[:LOOKUP_WORD_COUNT]),
        *(f"{Facet.SUBJECT}{subject}" for subject in (*subjects, *decisions)),
        *profile.list_terms([Facet.COMPANY, Facet.SPEAKER, Facet.FIGURE]),
    ]


@dataclass
class ReportIndex:
    _reports_by_term: dict[str, list[Report]] = field(default_factory=lambda: defaultdict(list))

    def add_report(self, report: Report) -> None:
        for term in report.profile.indexed_terms:
            self._reports_by_term[term].append(report)

    def find_group(self, profile: Profile, published_at: datetime) -> Group | None:
        """Return the event that a new report belongs to; None if it starts one."""
        reports = dict.fromkeys(
            report
            for term in list_lookup_terms(profile)
            for report in self._reports_by_term.get(term, [])
            if abs(published_at - report.group.first_published_at) < MAX_EVENT_DURATION
        )
        return _match_announcement(profile, published_at, reports) or _match_wording(
            profile, published_at, reports
        )


def _match_announcement(
    profile: Profile, published_at: datetime, reports: Iterable[Report]
) -> Group | None:
    if not (profile.subject or profile[Facet.MENTION] or profile[Facet.BANK]):
        return None
    is_statement_line = not (profile.subject or Style.PREVIEW in profile[Facet.STYLE])
    decisions = {f"{economy}:{RATE_DECISION}" for economy in profile[Facet.BANK]}
    matches = []
    for report in reports:
        subject, gap = report.profile.subject, abs(published_at - report.published_at)
        if subject and subject == profile.subject:
            is_match = report.group.report_count > 1 or gap < MAX_UNCONFIRMED_DURATION
        else:
            is_mentioned = subject in profile[Facet.MENTION] and report.group.report_count > 1
            is_stated = is_statement_line and subject in decisions and gap < STATEMENT_DURATION
            is_match = (is_mentioned or is_stated) and not _is_separate_news(profile, report.group)
        if is_match:
            matches.append(report)
    return max(matches, key=lambda report: report.published_at).group if matches else None


def _is_separate_news(profile: Profile, group: Group) -> bool:
    """Whether a report that states no outcome has news of its own, next to an announcement's.

    In the announcement's event it would lose its weight, and add markets that are not touched.
    """
    if group.subject is None:
        return False
    owner = group.subject.partition(":")[0]
    if profile[Facet.COMPANY] or find_event_kind(group.subject) == EventKind.EARNINGS:
        return owner not in profile[Facet.COMPANY]
    is_about_prices = Style.COMMENTARY in profile[Facet.STYLE]
    return is_about_prices or Style.ROUNDUP in profile[Facet.STYLE] or bool(profile[Facet.SPEAKER])


def _can_join(profile: Profile, published_at: datetime, report: Report) -> bool:
    """Two announcements are never one event, nor is opposite news, except within one speech."""
    is_one_speech = profile[Facet.SPEAKER] & report.profile[Facet.SPEAKER]
    if has_opposite_effect(profile, report.profile) and not is_one_speech:
        return False
    group = report.group
    if Style.ROUNDUP in report.profile[Facet.STYLE] and group.report_count > 1:
        return False
    if profile.subject is None:
        return not _is_separate_news(profile, group)
    return (
        group.subject is None
        and Style.PREVIEW not in report.profile[Facet.STYLE]
        and published_at - group.first_published_at < MAX_UNNAMED_DURATION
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
    profile: Profile, published_at: datetime, reports: Collection[Report]
) -> Group | None:
    model = load_pair_model()
    other_groups = _find_other_company_groups(profile, reports)
    words, sum_weights = profile[Facet.WORD], model.statistics.sum_weights
    ranked_reports = sorted(
        (report for report in reports if report.group not in other_groups),
        key=lambda report: (sum_weights(words & report.profile[Facet.WORD]), report.published_at),
    )
    # `_can_join` costs more than the ranking, so it runs only until enough reports have passed.
    joinable_reports = (
        report for report in reversed(ranked_reports) if _can_join(profile, published_at, report)
    )
    probabilities: dict[Group, list[float]] = defaultdict(list)
    for report in reversed(list(islice(joinable_reports, MAX_COMPARISON_COUNT))):
        gap = published_at - report.published_at
        probabilities[report.group].append(
            model.calculate_probability(profile, report.profile, gap)
        )
    # The mean keeps one close pair from chaining two events together.
    scores = {group: (max(values) + fmean(values)) / 2 for group, values in probabilities.items()}
    best_group = max(scores, key=scores.__getitem__, default=None)
    return best_group if best_group and scores[best_group] >= MIN_SAME_EVENT_PROBABILITY else None
