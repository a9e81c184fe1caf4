"""Derives an event's effects, title and time from its reports, oldest first."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal

from app.domain.events.models import EventKind
from app.domain.events.profiles import Facet, Style, find_event_kind
from app.domain.events.reports import (
    ReportScore,
    StoredReport,
    count_publishers,
    list_reports_within,
)
from app.scoring.types import Direction

MAX_MISDATED_REPORT_COUNT = 2
RELEASE_BURST_DURATION = timedelta(minutes=30)
# Releases are scheduled on a quarter of an hour, and the wires carry them within minutes.
RELEASE_INTERVAL_MINUTES = 15
MAX_WIRE_DELAY_MINUTES = 2
WIRE_BURST_DURATION = timedelta(minutes=10)
# Earnings have no fixed minute, and most of their coverage may follow the first report this late.
MAX_EARNINGS_COVERAGE_DELAY = timedelta(hours=3)
# Later reports analyse the event more than they state it.
TITLE_DURATION = timedelta(hours=1)
READABLE_TITLE_LENGTHS = range(25, 111)

SECOND_HAND_STYLES = {Style.COMMENTARY, Style.PREVIEW, Style.ROUNDUP}


def is_first_hand(report: StoredReport) -> bool:
    return not report.profile[Facet.STYLE] & SECOND_HAND_STYLES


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
    outcome_reports = [report for report in reports if report.profile.subject]
    if not outcome_reports:
        return reports[0].published_at
    if find_event_kind(find_subject(outcome_reports)) == EventKind.EARNINGS:
        return _find_earnings_start(outcome_reports).published_at
    return _find_release_start(reports, outcome_reports).published_at


def _find_earnings_start(reports: Sequence[StoredReport]) -> StoredReport:
    candidates = reports[: MAX_MISDATED_REPORT_COUNT + 1]
    start = next((report for report in candidates if _starts_burst(reports, report)), reports[0])
    is_misdated = start.published_at - reports[0].published_at >= MAX_EARNINGS_COVERAGE_DELAY
    return start if is_misdated else reports[0]


def _find_release_start(
    reports: Sequence[StoredReport], outcome_reports: Sequence[StoredReport]
) -> StoredReport:
    candidates = list(filter(is_first_hand, outcome_reports)) or outcome_reports
    starts = (
        report
        for report in candidates[: MAX_MISDATED_REPORT_COUNT + 1]
        if _starts_burst(outcome_reports, report) or _is_release_time(reports, report)
    )
    return next(starts, candidates[0])


def _starts_burst(reports: Sequence[StoredReport], first: StoredReport) -> bool:
    burst = list_reports_within(reports, first, RELEASE_BURST_DURATION)
    return len(burst) > MAX_MISDATED_REPORT_COUNT


def _is_release_time(reports: Sequence[StoredReport], first: StoredReport) -> bool:
    """Whether `first` follows a quarter of an hour, and a second publisher follows it at once."""
    delay_minutes = first.published_at.minute % RELEASE_INTERVAL_MINUTES
    burst = list_reports_within(reports, first, WIRE_BURST_DURATION)
    return delay_minutes <= MAX_WIRE_DELAY_MINUTES and count_publishers(burst) > 1
