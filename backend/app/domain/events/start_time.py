"""Derives an event's time from its reports, oldest first."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from app.domain.events.major import STRONG_NEWS_DURATION, find_breaking_report
from app.domain.events.models import EventKind
from app.domain.events.profiles import find_event_kind
from app.domain.events.reports import StoredReport, count_publishers, list_reports_within
from app.domain.events.usual_times import is_usual_time

MAX_MISDATED_REPORT_COUNT = 2
RELEASE_BURST_DURATION = timedelta(minutes=30)
# Releases are scheduled on a quarter of an hour, and the wires carry them within minutes.
RELEASE_INTERVAL_MINUTES = 15
MAX_WIRE_DELAY_MINUTES = 2
WIRE_BURST_DURATION = timedelta(minutes=10)
# Earnings have no fixed minute, and most of their coverage may follow the first report this late.
MAX_EARNINGS_COVERAGE_DELAY = timedelta(hours=3)


def find_start_time(reports: Sequence[StoredReport]) -> datetime:
    """Return when the event was first reported, leaving out what preceded it.

    That is previews, rumours, and a report or two that a publisher dated hours too early.
    """
    outcome_reports = [report for report in reports if report.profile.subject]
    if not outcome_reports:
        return _find_news_start(reports).published_at
    if find_event_kind(outcome_reports[0].profile.subject) == EventKind.EARNINGS:
        return _find_earnings_start(reports).published_at
    return _find_release_start(reports, outcome_reports).published_at


def _find_earnings_start(reports: Sequence[StoredReport]) -> StoredReport:
    # The results may break in titles that are not read as earnings.
    breaking_report = find_breaking_report(reports)
    outcome_reports = [row for row in reports if row.profile.subject or row is breaking_report]
    first = outcome_reports[0]
    candidates = outcome_reports[: MAX_MISDATED_REPORT_COUNT + 1]
    start = next((report for report in candidates if _starts_burst(outcome_reports, report)), first)
    return (
        start if start.published_at - first.published_at >= MAX_EARNINGS_COVERAGE_DELAY else first
    )


def _find_release_start(
    reports: Sequence[StoredReport], outcome_reports: Sequence[StoredReport]
) -> StoredReport:
    candidates = [report for report in outcome_reports if report.is_first_hand] or outcome_reports
    # Once two publishers have stated the outcome, it is known.
    starts = (
        report
        for index, report in enumerate(candidates[: MAX_MISDATED_REPORT_COUNT + 1])
        if count_publishers(candidates[:index]) <= 1
        and (
            is_usual_time(report.profile.subject or "", report.published_at)
            or _starts_burst(outcome_reports, report)
            or _is_release_time(reports, report)
        )
    )
    return next(starts, candidates[0])


def _find_news_start(reports: Sequence[StoredReport]) -> StoredReport:
    start = find_breaking_report(reports) or reports[0]
    is_after_rumour = start.published_at - reports[0].published_at > STRONG_NEWS_DURATION
    return start if is_after_rumour else reports[0]


def _starts_burst(reports: Sequence[StoredReport], first: StoredReport) -> bool:
    burst = list_reports_within(reports, first, RELEASE_BURST_DURATION)
    return len(burst) > MAX_MISDATED_REPORT_COUNT


def _is_release_time(reports: Sequence[StoredReport], first: StoredReport) -> bool:
    """Whether `first` follows a quarter of an hour, and a second publisher follows it at once."""
    delay_minutes = first.published_at.minute % RELEASE_INTERVAL_MINUTES
    burst = list_reports_within(reports, first, WIRE_BURST_DURATION)
    return delay_minutes <= MAX_WIRE_DELAY_MINUTES and count_publishers(burst) > 1
