"""The rules by which a report always joins an event, or never does."""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from app.domain.events.index import Group, Report
from app.domain.events.models import EventKind
from app.domain.events.pair_features import has_opposite_effect
from app.domain.events.profiles import Facet, Profile, Style, find_event_kind

# A lone report of an announcement may be a misread preview, which must not absorb the real one.
MAX_UNCONFIRMED_DURATION = timedelta(hours=6)
# How long the lines of a decision's statement, or the details of earnings, follow it.
STATEMENT_DURATION = timedelta(minutes=30)
# The longest gap between two reports of one speech.
MAX_SPEECH_GAP = timedelta(minutes=90)


def find_group_by_rule(report: Report, candidates: Iterable[Report]) -> Group | None:
    """Return the open event of the announcement that `report` states or details, or its speech."""
    matches = [
        other
        for other in candidates
        if other.group.is_open(report.published_at)
        and (
            _is_same_announcement(report, other)
            if report.profile.subject
            else _is_same_speech(report, other) or _is_statement_line(report, other)
        )
    ]
    return max(matches, key=lambda other: other.published_at).group if matches else None


def can_join(report: Report, members: Sequence[Report]) -> bool:
    """Whether `report` may join the event of `members`, its reports that are nearest.

    Two announcements are never one event, nor are two companies' stories or opposite news.
    """
    profile, group = report.profile, members[0].group
    if not group.is_open(report.published_at) or _names_other_companies(profile, members):
        return False
    if all(_is_opposite_news(profile, member.profile) for member in members):
        return False
    if all(_is_linked_by_company_only(profile, member.profile) for member in members):
        return False
    if profile.subject is None:
        return not _is_other_company_news(profile, group)
    if group.subject:
        return False
    # An announcement's first reports may leave out what it is: "Prices rose 3.1% in May".
    return report.published_at - group.first_published_at < MAX_UNCONFIRMED_DURATION and not any(
        Style.PREVIEW in member.profile[Facet.STYLE] for member in members
    )


def _is_same_announcement(report: Report, other: Report) -> bool:
    is_confirmed = other.group.report_count > 1
    if report.profile.subject != other.profile.subject:
        # On the day of the US PCE report, a title on "US inflation" also mentions that report.
        return is_confirmed and other.profile.subject in report.profile[Facet.MENTION]
    return is_confirmed or abs(report.published_at - other.published_at) < MAX_UNCONFIRMED_DURATION


def _is_same_speech(report: Report, other: Report) -> bool:
    is_one_speaker = bool(report.profile[Facet.SPEAKER] & other.profile[Facet.SPEAKER])
    return is_one_speaker and abs(report.published_at - other.published_at) < MAX_SPEECH_GAP


def _is_statement_line(report: Report, other: Report) -> bool:
    """Whether `report` names the bank or the company whose announcement has just begun."""
    profile, subject = report.profile, other.profile.subject
    if subject is None or Style.PREVIEW in profile[Facet.STYLE]:
        return False
    if abs(report.published_at - other.group.first_published_at) >= STATEMENT_DURATION:
        return False
    if profile[Facet.COMPANY]:
        return profile[Facet.COMPANY] == {subject.partition(":")[0]}
    return subject in profile.bank_decisions


def _is_opposite_news(first: Profile, second: Profile) -> bool:
    """A weak direction may be a misreading, and one speaker's remarks may point both ways."""
    return (
        Style.HEAVY in first[Facet.STYLE] & second[Facet.STYLE]
        and has_opposite_effect(first, second)
        and not first[Facet.SPEAKER] & second[Facet.SPEAKER]
    )


def _is_linked_by_company_only(first: Profile, second: Profile) -> bool:
    """A large company has several stories at once, so its name alone links only its earnings."""
    return (
        bool(first[Facet.COMPANY] & second[Facet.COMPANY])
        and len(first[Facet.WORD] & second[Facet.WORD]) <= 1
        and not (first.topics or second.topics or first[Facet.FIGURE] & second[Facet.FIGURE])
        and Style.EARNINGS_TOPIC not in first[Facet.STYLE] & second[Facet.STYLE]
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
