"""Assigns new headlines to events, before they are stored."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import exists, func, select, text
from sqlmodel import Session, col

from app.core.database import encode_json_parameters
from app.domain.events.grouping import find_group, is_follow_up
from app.domain.events.grouping_model import load_grouping_model
from app.domain.events.index import MAX_EVENT_DURATION, Group, Report, ReportIndex
from app.domain.events.models import EventKind, NewsEvent
from app.domain.events.profiles import (
    TERM_SEPARATOR,
    Facet,
    Profile,
    Style,
    find_event_kind,
    parse_profile,
)
from app.domain.events.relevance import diminish_relevance
from app.domain.events.reports import load_reports
from app.domain.headlines.models import Headline
from app.domain.headlines.weight import calculate_weight
from app.scoring.types import MarketScore

# These bound the work for one batch, however much news there is.
MAX_SCANNED_REPORT_COUNT = 3000
MAX_CANDIDATE_COUNT = 1000
# An announcement cannot recur this soon after several publishers reported it, so a report of it
# is a recap. One that compares figures is new after the shorter time, since releases get delayed.
RECAP_DURATIONS = {
    EventKind.RATE_DECISION: timedelta(days=21),
    EventKind.DATA_RELEASE: timedelta(days=20),
    EventKind.EARNINGS: timedelta(days=10),
}
FIGURES_RECAP_DURATION = timedelta(days=4)
# The days of the month on which a release's final figures appear. Their titles omit "final".
REVISION_DAYS = {"euro_area:inflation": range(12, 25)}

# `terms` is a JSON object, whose keys `?|` finds by binary search. `&&` compares every pair.
# The columns from `event_id` on are the fields of `Group`.
_CANDIDATES_QUERY = text("""
    SELECT recent.published_at, source, recent.title,
        array_to_string(event_terms, :separator) AS joined_terms,
        event_id, first_published_at, subject, report_count, major_at IS NOT NULL AS is_major
    FROM (
        SELECT published_at, source, title, event_terms, event_id FROM headline
        WHERE published_at BETWEEN :start AND :end AND corrected_by_id IS NULL
        ORDER BY published_at DESC LIMIT :scan_limit
    ) AS recent
    JOIN LATERAL (SELECT * FROM news_event WHERE id = event_id LIMIT 1) AS event ON true
    WHERE CAST(:terms AS jsonb) ?| event_terms
    ORDER BY recent.published_at DESC LIMIT :limit
""")


@dataclass
class NewReport:
    headline: Headline
    scores: list[MarketScore]
    profile: Profile
    # The headline that this one corrects, whose event it joins.
    corrected_headline_id: UUID | None = None


def assign_events(session: Session, new_reports: Sequence[NewReport]) -> set[UUID]:
    """Set each headline's event and terms, and its scores' relevance. The order is by time.

    Return the ids of the events that a report joined, as opposed to started.
    """
    if not new_reports:
        return set()
    model = load_grouping_model()
    index = ReportIndex(model.statistics)
    _load_candidates(session, index, new_reports)
    groups_by_headline_id: dict[UUID, Group] = {}
    joined_event_ids = set()
    for new_report in new_reports:
        headline, profile = new_report.headline, new_report.profile
        own_group = Group(headline.event_id, headline.published_at)
        report = Report(headline.published_at, headline.source, headline.title, profile, own_group)
        neighbors = index.find_neighbors(profile, headline.published_at)
        group = None
        if original_id := new_report.corrected_headline_id:
            group = groups_by_headline_id.get(original_id) or _load_group(session, original_id)
        # A publisher may replace a preview with the outcome, which is another event.
        if group is None or profile.subject not in (None, group.subject):
            group = find_group(report, neighbors, model)
        if group:
            joined_event_ids.add(group.id)
            report.group = group
        if _is_recap(session, profile, report.group, headline.published_at):
            report.profile = profile.remove_styles(Style.FIRST_TIER, Style.HEAVY)
        elif is_follow_up(report, neighbors):
            report.profile = profile.remove_styles(Style.STRONG, Style.HEAVY)
        report.group.add_report(profile)
        groups_by_headline_id[headline.id] = report.group
        index.add_report(report)
        headline.event_id, headline.event_terms = report.group.id, report.profile.list_terms()
    _diminish_scores(session, new_reports, joined_event_ids)
    return joined_event_ids


def _load_candidates(
    session: Session, index: ReportIndex, new_reports: Sequence[NewReport]
) -> None:
    """Add the stored reports that have a lookup term of `new_reports` to `index`."""
    terms = dict.fromkeys(
        term for report in new_reports for term in index.list_lookup_terms(report.profile)
    )
    parameters = {
        "start": new_reports[0].headline.published_at - MAX_EVENT_DURATION,
        "end": new_reports[-1].headline.published_at + MAX_EVENT_DURATION,
        **encode_json_parameters({"terms": terms}),
        "separator": TERM_SEPARATOR,
        "scan_limit": MAX_SCANNED_REPORT_COUNT,
        "limit": MAX_CANDIDATE_COUNT,
    }
    groups: dict[UUID, Group] = {}
    # Unpacking takes a fraction of the time of reading up to 1,000 rows by attribute.
    rows = session.connection().execute(_CANDIDATES_QUERY, parameters).all()
    for published_at, source, title, joined_terms, event_id, *group_fields in rows:
        if (group := groups.get(event_id)) is None:
            group = groups[event_id] = Group(event_id, *group_fields)
        index.add_report(Report(published_at, source, title, parse_profile(joined_terms), group))


def _load_group(session: Session, headline_id: UUID) -> Group | None:
    event = session.get(NewsEvent, session.get_one(Headline, headline_id).event_id)
    if event is None:
        return None
    is_major = event.major_at is not None
    return Group(event.id, event.first_published_at, event.subject, event.report_count, is_major)


def _is_recap(session: Session, profile: Profile, group: Group, published_at: datetime) -> bool:
    if Style.FIRST_TIER not in profile[Facet.STYLE] or Style.UNSCHEDULED in profile[Facet.STYLE]:
        return False
    if published_at.day in REVISION_DAYS.get(profile.subject or "", ()):
        return True
    has_comparison = Style.FIGURES in profile[Facet.STYLE]
    kind = find_event_kind(profile.subject)
    duration = FIGURES_RECAP_DURATION if has_comparison else RECAP_DURATIONS[kind]
    earlier_event = exists().where(
        col(NewsEvent.subject) == profile.subject,
        col(NewsEvent.first_published_at).between(published_at - duration, published_at),
        col(NewsEvent.id) != group.id,
        col(NewsEvent.major_at).is_not(None),
        ~col(NewsEvent.is_withdrawn),
        func.cardinality(col(NewsEvent.publishers)) > 1,
    )
    return bool(session.connection().scalar(select(earlier_event)))


def _diminish_scores(
    session: Session, new_reports: Sequence[NewReport], event_ids: set[UUID]
) -> None:
    corrected_ids = {report.corrected_headline_id for report in new_reports}
    linked_event_ids = {report.headline.event_id for report in new_reports if report.scores}
    weights: dict[tuple[UUID, str], list[Decimal]] = defaultdict(list)
    replaced_weights: dict[tuple[UUID | None, str], Decimal] = {}
    for event_id, stored_reports in load_reports(session, event_ids & linked_event_ids).items():
        for stored in stored_reports:
            for market_id, stored_score in stored.scores.items():
                if stored.id in corrected_ids:
                    replaced_weights[stored.id, market_id] = stored_score.weight
                elif not stored.is_corrected:
                    weights[event_id, market_id].append(stored_score.weight)
    for report in new_reports:
        if report.headline.id in corrected_ids:
            continue
        scores = []
        for score in report.scores:
            earlier_weights = weights[report.headline.event_id, score.symbol]
            relevance = diminish_relevance(
                score.strength,
                score.relevance,
                earlier_weights,
                replaced_weights.get((report.corrected_headline_id, score.symbol), Decimal(0)),
            )
            earlier_weights.append(calculate_weight(score.strength, relevance))
            scores.append(replace(score, relevance=relevance))
        report.scores = scores
