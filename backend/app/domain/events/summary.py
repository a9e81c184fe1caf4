"""Derives an event's effects, title and subject from its reports, oldest first."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from app.domain.events.major import find_breaking_report
from app.domain.events.profiles import COLUMN_STYLES, SECOND_HAND_STYLES, Facet, Style
from app.domain.events.reports import ReportScore, StoredReport, list_counted_reports
from app.domain.events.start_time import find_start_time
from app.domain.events.subject_markets import find_driven_markets, list_announced_markets
from app.scoring.types import Direction

# Later reports analyse the event more than they state it.
TITLE_DURATION = timedelta(hours=1)
READABLE_TITLE_LENGTHS = range(25, 111)
# The effect of a major announcement on a market to which it gives no direction. The low relevance
# ranks it below that market's own news.
UNDIRECTED_EFFECT = ReportScore(Direction.NEUTRAL, Decimal(0), relevance=0.3, driver=None)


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


def align_effects(
    effects: dict[str, ReportScore], subject: str, lead_report: StoredReport, *, is_major: bool
) -> dict[str, ReportScore]:
    """Return `effects` with relevance on exactly the markets that `subject` is about.

    An ordinary event is also about the markets of its title. Every market keeps its weight.
    """
    driven_markets = find_driven_markets(subject).union(() if is_major else lead_report.scores)
    aligned_effects = {
        market_id: effect if market_id in driven_markets else effect._replace(relevance=0)
        for market_id, effect in effects.items()
    }
    for market_id in list_announced_markets(subject) if is_major else ():
        if market_id not in effects or market_id not in driven_markets:
            weight = effects.get(market_id, UNDIRECTED_EFFECT).weight
            aligned_effects[market_id] = UNDIRECTED_EFFECT._replace(weight=weight)
    return aligned_effects


def _sum_weights(scores: Sequence[ReportScore]) -> Decimal:
    return sum((score.weight for score in scores), Decimal(0))


def _rank_side(side: Sequence[ReportScore]) -> tuple[bool, Decimal]:
    return side[0].direction != Direction.NEUTRAL, _sum_weights(side)


def choose_lead_report(
    reports: Sequence[StoredReport], effects: dict[str, ReportScore]
) -> StoredReport:
    """Return the clearest report: an early, first-hand one that agrees with the others."""
    start_time = find_start_time(reports)
    breaking_report = None if find_subject(reports) else find_breaking_report(reports)

    def rank_report(report: StoredReport) -> tuple[bool, ...]:
        styles = report.profile[Facet.STYLE]
        is_early = abs(report.published_at - start_time) <= TITLE_DURATION
        return (
            not report.is_corrected,
            # A late price recap can name the outcome too, but only as a cause.
            Style.FIRST_TIER in styles and (is_early or report.is_first_hand),
            bool(report.scores),
            all(
                score.direction in (effects[market_id].direction, Direction.NEUTRAL)
                for market_id, score in report.scores.items()
            ),
            not styles & {*SECOND_HAND_STYLES, *COLUMN_STYLES, Style.REACTION},
            is_early,
            len(report.title) in READABLE_TITLE_LENGTHS and "?" not in report.title,
            report is breaking_report,
            any(score.direction != Direction.NEUTRAL for score in report.scores.values()),
        )

    return max(reports, key=rank_report)


def find_subject(reports: Sequence[StoredReport]) -> str | None:
    subjects = (report.profile.subject for report in list_counted_reports(reports))
    return next(filter(None, subjects), None)
