"""The rules by which a report always joins an event, or never does."""

from collections.abc import Collection, Iterable
from datetime import timedelta

from app.domain.events.index import Group, Report
from app.domain.events.models import EventKind
from app.domain.events.pair_features import has_opposite_effect
from app.domain.events.profiles import Facet, Profile, Style, find_event_kind

# A lone report of an announcement may be a misread preview, which must not absorb the real one.
MAX_UNCONFIRMED_DURATION = timedelta(hours=6)
# How long the lines of a decision's statement follow it.
STATEMENT_DURATION = timedelta(minutes=30)
# The longest gap between two reports of one speech.
MAX_SPEECH_GAP = timedelta(minutes=90)


def find_group_by_rule(report: Report, candidates: Iterable[Report]) -> Group | None:
    """Return the open event of the announcement that `report` states, or of its speech."""
    matches = [
        other
        for other in candidates
        if (_is_same_announcement(report, other) or _is_same_speech(report, other))
        and other.group.is_open(report.published_at)
    ]
    return max(matches, key=lambda other: other.published_at).group if matches else None


def can_join(report: Report, group: Group, nearest_members: Collection[Report]) -> bool:
    """Two announcements are never one event, nor are two companies' stories or opposite news."""
    profile = report.profile
    if not group.is_open(report.published_at) or _names_other_companies(profile, nearest_members):
        return False
    if all(_is_opposite_news(profile, member.profile) for member in nearest_members):
        return False
    if profile.subject is None:
        return not _is_other_company_news(profile, group)
    if group.subject:
        return False
    # An announcement's first reports may leave out what it is: "Prices rose 3.1% in May".
    return report.published_at - group.first_published_at < MAX_UNCONFIRMED_DURATION and not any(
        Style.PREVIEW in member.profile[Facet.STYLE] for member in nearest_members
    )


def is_about_announcement(report: Report, other: Report) -> bool:
    """Whether `report` mentions the announcement that `other` states, or quotes its statement."""
    profile, subject = report.profile, other.profile.subject
    styles = profile[Facet.STYLE]
    if subject in profile[Facet.MENTION]:
        return other.group.report_count > 1 and Style.ANTICIPATION not in styles
    return (
        subject in profile.bank_decisions
        and abs(report.published_at - other.published_at) < STATEMENT_DURATION
        and not (profile.subject or Style.PREVIEW in styles)
    )


def _is_same_announcement(report: Report, other: Report) -> bool:
    if report.profile.subject is None:
        return False
    if report.profile.subject != other.profile.subject:
        # On the day of the US PCE report, a title on "US inflation" also mentions that report.
        return is_about_announcement(report, other)
    gap = abs(report.published_at - other.published_at)
    return other.group.report_count > 1 or gap < MAX_UNCONFIRMED_DURATION


def _is_same_speech(report: Report, other: Report) -> bool:
    """Whether `other` recently quoted the same speaker, unless `report` states an outcome."""
    return (
        bool(report.profile[Facet.SPEAKER] & other.profile[Facet.SPEAKER])
        and report.profile.subject is None
        and abs(report.published_at - other.published_at) < MAX_SPEECH_GAP
    )


def _is_opposite_news(first: Profile, second: Profile) -> bool:
    """A weak direction may be a misreading, and one speaker's remarks may point both ways."""
    return (
        Style.HEAVY in first[Facet.STYLE] & second[Facet.STYLE]
        and has_opposite_effect(first, second)
        and not first[Facet.SPEAKER] & second[Facet.SPEAKER]
    )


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


def _names_other_companies(profile: Profile, reports: Iterable[Report]) -> bool:
    """Whether `profile` and `reports` both name companies, and none in common."""
    companies = {symbol for report in reports for symbol in report.profile[Facet.COMPANY]}
    return bool(companies and profile[Facet.COMPANY]) and not companies & profile[Facet.COMPANY]
