"""Decides from its reports, oldest first, whether an event is major."""

from collections.abc import Sequence
from datetime import timedelta

from app.domain.events.profiles import Facet, Style
from app.domain.events.reports import StoredReport, count_publishers, list_reports_within
from app.domain.events.summary import is_first_hand

# News is major when this many publishers report it, each in its own words, within the duration.
MIN_MAJOR_PUBLISHER_COUNT = 3
# A later burst may be follow-up coverage, or a rumour that came true.
MIN_LATER_PUBLISHER_COUNT = 4
MAJOR_BURST_DURATION = timedelta(minutes=15)
# Strong news may break at night, or as a rumour, and so reach other publishers slowly.
STRONG_NEWS_DURATION = timedelta(minutes=90)
# Heavy news needs only a second publisher, within this duration of its first report.
HEAVY_NEWS_DURATION = timedelta(minutes=45)


def is_major_event(reports: Sequence[StoredReport]) -> bool:
    current_reports = [report for report in reports if not report.is_corrected]
    if any(Style.FIRST_TIER in report.profile[Facet.STYLE] for report in current_reports):
        return True
    first_hand_reports = list(filter(is_first_hand, current_reports))
    if not any(report.scores for report in first_hand_reports):
        return False
    return (
        _has_burst(first_hand_reports)
        or _has_confirmed_heavy_report(first_hand_reports)
        or _has_confirmed_strong_report(current_reports)
    )


def _has_burst(reports: Sequence[StoredReport]) -> bool:
    counts = [
        count_publishers(list_reports_within(reports, report, MAJOR_BURST_DURATION))
        for report in reports
    ]
    return counts[0] >= MIN_MAJOR_PUBLISHER_COUNT or max(counts) >= MIN_LATER_PUBLISHER_COUNT


def _has_confirmed_heavy_report(reports: Sequence[StoredReport]) -> bool:
    window = list_reports_within(reports, reports[0], HEAVY_NEWS_DURATION)
    return count_publishers(window) > 1 and any(
        Style.HEAVY in report.profile[Facet.STYLE] for report in window
    )


def _has_confirmed_strong_report(reports: Sequence[StoredReport]) -> bool:
    """Whether enough publishers surround a strong report. Hedged and price reports count."""
    if not any(map(_is_strong_report, reports)):
        return False
    reports = [report for report in reports if Style.ROUNDUP not in report.profile[Facet.STYLE]]
    windows = (list_reports_within(reports, report, STRONG_NEWS_DURATION) for report in reports)
    return any(
        count_publishers(window) >= MIN_MAJOR_PUBLISHER_COUNT
        and any(map(_is_strong_report, window))
        for window in windows
    )


def _is_strong_report(report: StoredReport) -> bool:
    """Releases and central bankers' remarks are excluded: every publisher carries them."""
    is_routine = report.profile.subject or report.profile[Facet.BANK]
    return Style.STRONG in report.profile[Facet.STYLE] and is_first_hand(report) and not is_routine
