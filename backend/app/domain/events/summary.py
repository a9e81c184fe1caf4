"""Derives an event's effects, title and major flag from its reports, oldest first."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from app.domain.events.profiles import Facet, Style
from app.domain.events.reports import ReportScore, StoredReport
from app.scoring.types import Direction

# News is major when this many publishers report it, each in its own words, within the duration.
MIN_MAJOR_PUBLISHER_COUNT = 3
# A later burst may be follow-up coverage, or a rumour that came true.
MIN_LATER_PUBLISHER_COUNT = 4
MAJOR_BURST_DURATION = timedelta(minutes=15)
# Strong news may break at night, or as a rumour, and so reach other publishers slowly.
STRONG_NEWS_DURATION = timedelta(minutes=90)
MAX_MISDATED_REPORT_COUNT = 2
RELEASE_BURST_DURATION = timedelta(minutes=30)
# Later reports analyse the event more than they state it.
TITLE_DURATION = timedelta(hours=1)
READABLE_TITLE_LENGTHS = range(25, 111)

SECOND_HAND_STYLES = {Style.COMMENTARY, Style.PREVIEW, Style.ROUNDUP}


def calculate_effects(reports: Sequence[StoredReport]) -> dict[str, ReportScore]:
    """Return each market's heaviest side, with that side's total weight."""
    effects = {}
    for market_id in {market_id for report in reports for market_id in report.scores}:
        linked_reports = [report for report in reports if market_id in report.scores]
        current_reports = [report for report in linked_reports if not report.is_corrected]
        scores = [report.scores[market_id] for report in current_reports or linked_reports]
        sides = [
            [score for score in scores if score.direction == direction] for direction in Direction
        ]
        side = max(filter(None, sides), key=_rank_side)
        effect = max(side, key=lambda score: score.weight)._replace(weight=_sum_weights(side))
        # The corrected event no longer weighs here, though other markets may keep it current.
        effects[market_id] = effect if current_reports else effect._replace(weight=Decimal(0))
    return effects


def _sum_weights(scores: Sequence[ReportScore]) -> Decimal:
    return sum((score.weight for score in scores), Decimal(0))


def _rank_side(side: Sequence[ReportScore]) -> tuple[bool, Decimal]:
    return side[0].direction != Direction.NEUTRAL, _sum_weights(side)


def choose_lead_report(
    reports: Sequence[StoredReport], effects: dict[str, ReportScore]
) -> StoredReport:
    """Return the clearest report: an early, first-hand one that agrees with the others."""
    start_time = find_start_time(reports)

    def rank_report(report: StoredReport) -> tuple[bool, ...]:
        styles = report.profile[Facet.STYLE]
        return (
            not report.is_corrected,
            Style.FIRST_TIER in styles,
            bool(report.scores),
            all(
                score.direction in (effects[market_id].direction, Direction.NEUTRAL)
                for market_id, score in report.scores.items()
            ),
            not styles & {*SECOND_HAND_STYLES, Style.REACTION},
            abs(report.published_at - start_time) <= TITLE_DURATION,
            len(report.title) in READABLE_TITLE_LENGTHS and "?" not in report.title,
            any(score.direction != Direction.NEUTRAL for score in report.scores.values()),
        )

    return max(reports, key=rank_report)


def find_subject(reports: Sequence[StoredReport]) -> str | None:
    return next((report.profile.subject for report in reports if report.profile.subject), None)


def find_start_time(reports: Sequence[StoredReport]) -> datetime:
    """Return when the event was first reported, leaving out what preceded an announcement.

    Besides previews, that is a report or two that a publisher dated hours too early.
    """
    times = [report.published_at for report in reports if report.profile.subject]
    for index, time in enumerate(times[: MAX_MISDATED_REPORT_COUNT + 1]):
        burst_times = [other for other in times[index:] if other - time <= RELEASE_BURST_DURATION]
        if len(burst_times) > MAX_MISDATED_REPORT_COUNT:
            return time
    return times[0] if times else reports[0].published_at


def is_major_event(reports: Sequence[StoredReport]) -> bool:
    current_reports = [report for report in reports if not report.is_corrected]
    if any(Style.FIRST_TIER in report.profile[Facet.STYLE] for report in current_reports):
        return True
    first_hand_reports = [
        report for report in current_reports if not report.profile[Facet.STYLE] & SECOND_HAND_STYLES
    ]
    return _has_burst(first_hand_reports) or _has_confirmed_strong_report(current_reports)


def _has_burst(reports: Sequence[StoredReport]) -> bool:
    if not any(report.scores for report in reports):
        return False
    counts = [
        _count_publishers(_list_reports_within(reports, report, MAJOR_BURST_DURATION))
        for report in reports
    ]
    return counts[0] >= MIN_MAJOR_PUBLISHER_COUNT or max(counts) >= MIN_LATER_PUBLISHER_COUNT


def _has_confirmed_strong_report(reports: Sequence[StoredReport]) -> bool:
    """Whether enough publishers surround a strong report. Hedged and price reports count."""
    if not any(map(_is_strong_report, reports)):
        return False
    reports = [report for report in reports if Style.ROUNDUP not in report.profile[Facet.STYLE]]
    windows = (_list_reports_within(reports, report, STRONG_NEWS_DURATION) for report in reports)
    return any(
        _count_publishers(window) >= MIN_MAJOR_PUBLISHER_COUNT
        and any(map(_is_strong_report, window))
        for window in windows
    )


def _is_strong_report(report: StoredReport) -> bool:
    """Releases and central bankers' remarks are excluded: every publisher carries them."""
    styles = report.profile[Facet.STYLE]
    is_first_hand = not styles & SECOND_HAND_STYLES
    is_routine = report.profile.subject or report.profile[Facet.BANK]
    return Style.STRONG in styles and is_first_hand and not is_routine


def _list_reports_within(
    reports: Sequence[StoredReport], first: StoredReport, duration: timedelta
) -> list[StoredReport]:
    start, end = first.published_at, first.published_at + duration
    return [report for report in reports if start <= report.published_at <= end]


def _count_publishers(reports: Sequence[StoredReport]) -> int:
    return len({report.sources[0].casefold() for report in reports})
