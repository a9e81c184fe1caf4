"""Decides from its reports, oldest first, whether an event is major."""

from collections.abc import Iterator, Sequence
from datetime import timedelta

from app.domain.events.profiles import COLUMN_STYLES, Facet, Style
from app.domain.events.reports import StoredReport, count_publishers, list_reports_within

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
    is_first_tier = any(
        Style.FIRST_TIER in report.profile[Facet.STYLE] and not report.is_corrected
        for report in reports
    )
    return is_first_tier or find_breaking_report(reports) is not None


def find_breaking_report(reports: Sequence[StoredReport]) -> StoredReport | None:
    """Return the earliest report that enough publishers confirm to make its event major."""
    current_reports = [report for report in reports if not report.is_corrected]
    first_hand_reports = [report for report in current_reports if report.is_first_hand]
    if len(current_reports) <= 1 or not any(report.scores for report in first_hand_reports):
        return None
    if _has_confirmed_heavy_report(first_hand_reports):
        return first_hand_reports[0]
    return min(
        [*_find_burst_starts(first_hand_reports), *_find_confirmed_strong_reports(current_reports)],
        key=lambda report: report.published_at,
        default=None,
    )


def _has_confirmed_heavy_report(reports: Sequence[StoredReport]) -> bool:
    window = list_reports_within(reports, reports[0], HEAVY_NEWS_DURATION)
    return count_publishers(window) > 1 and any(
        _is_news_report(report, Style.HEAVY) for report in window
    )


def _find_burst_starts(reports: Sequence[StoredReport]) -> Iterator[StoredReport]:
    for index, report in enumerate(reports):
        min_count = MIN_LATER_PUBLISHER_COUNT if index else MIN_MAJOR_PUBLISHER_COUNT
        if (
            count_publishers(list_reports_within(reports, report, MAJOR_BURST_DURATION))
            >= min_count
        ):
            yield report


def _find_confirmed_strong_reports(reports: Sequence[StoredReport]) -> Iterator[StoredReport]:
    """Yield the strong reports that enough publishers surround. Hedged and price reports count."""
    if not any(map(_is_strong_report, reports)):
        return
    reports = [report for report in reports if Style.ROUNDUP not in report.profile[Facet.STYLE]]
    for report in reports:
        window = list_reports_within(reports, report, STRONG_NEWS_DURATION)
        if count_publishers(window) >= MIN_MAJOR_PUBLISHER_COUNT:
            yield from filter(_is_strong_report, window)


def _is_strong_report(report: StoredReport) -> bool:
    """Releases and central bankers' remarks are excluded: every publisher carries them."""
    is_routine = report.profile.subject or report.profile[Facet.BANK]
    return _is_news_report(report, Style.STRONG) and not is_routine


def _is_news_report(report: StoredReport, required_style: Style) -> bool:
    styles = report.profile[Facet.STYLE]
    return required_style in styles and report.is_first_hand and not styles & COLUMN_STYLES
