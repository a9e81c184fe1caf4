"""From analyzed items to stored headlines, with each story stored once."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session
from uuid_utils.compat import uuid7

from app.domain.events.assignment import NewReport, assign_events
from app.domain.events.profiles import build_profile
from app.domain.events.reports import build_stored_report, load_reports
from app.domain.events.storage import save_events
from app.domain.headlines.duplicates import Match, Story, StoryIndex
from app.domain.headlines.items import NewsItem
from app.domain.headlines.keys import KeyRow
from app.domain.headlines.models import Headline
from app.domain.headlines.storage import store_scored_headlines
from app.domain.market_state.window import WINDOW_DURATION
from app.scoring.scorer import score_headline
from app.workflows.ingest.analysis import AnalyzedItem
from app.workflows.ingest.forecasts import find_forecast
from app.workflows.ingest.story_updates import update_stories

# Held until commit, so that two workers with the same story cannot both store it as new.
# The commit need not wait for the disk: the evaluation's commit and the poll's last one flush it
# too, and before those a crash only makes the poll repeat.
_LOCK_STATEMENT = text("""
    SELECT pg_advisory_xact_lock(hashtext('headline_intake')),
        set_config('synchronous_commit', 'off', true)
""")


@dataclass
class IntakeResult:
    # The markets whose windows may have changed.
    market_ids: set[str] = field(default_factory=set)
    # The market and publication time of each new score that is inside the window.
    score_times: set[tuple[str, datetime]] = field(default_factory=set)


def lock_intake(session: Session) -> None:
    session.connection().execute(_LOCK_STATEMENT)


def store_news_items(
    session: Session, items: Iterable[AnalyzedItem], now: datetime
) -> IntakeResult:
    """Store the items that no earlier call stored. Concurrent callers must `lock_intake` first."""
    items_by_key = {analyzed.scored.item_key: analyzed.limit_time(now) for analyzed in items}
    batch = sorted(
        items_by_key.values(),
        key=lambda analyzed: (analyzed.item.published_at, analyzed.item.is_correction),
    )
    index = StoryIndex(session, [analyzed.scored for analyzed in batch])
    batch = [analyzed for analyzed in batch if not index.has_item(analyzed.scored)]
    return _store_batch(session, batch, index, now) if batch else IntakeResult()


def _store_batch(
    session: Session, batch: Sequence[AnalyzedItem], index: StoryIndex, now: datetime
) -> IntakeResult:
    new_reports: list[NewReport] = []
    # A retraction reports nothing, so it has no scores and no event.
    retractions: list[Headline] = []
    changed_stories: dict[UUID, Story] = {}
    key_rows: list[KeyRow] = []
    for analyzed in batch:
        scored, item = analyzed.scored, analyzed.item
        match = index.find_match(scored)
        if match and not match.is_correction:
            story = match.story
            _merge_copy(story, item)
        else:
            # pydantic inspects a default factory at each call, which takes 20 µs for each id.
            headline = Headline(
                id=uuid7(),
                event_id=uuid7(),
                title=item.title,
                source=item.source,
                url=item.url,
                published_at=item.published_at,
                fetched_at=now,
            )
            if item.is_retraction:
                retractions.append(headline)
            else:
                new_reports.append(_build_report(session, headline, analyzed, match))
            story = Story(headline.id, item.title, item.published_at, [item.source], url=item.url)
            if match:
                match.story.corrected_by_id = story.id
        if match:
            changed_stories[match.story.id] = match.story
        lookup_keys = [*scored.article_keys, *scored.story_keys, *scored.market_keys]
        if item.is_retraction:
            # No later item is a copy or a correction of a notice.
            lookup_keys = []
        index.add_story(story, lookup_keys)
        key_rows += [
            KeyRow(key, item.published_at, story.id) for key in (scored.item_key, *lookup_keys)
        ]

    joined_event_ids = assign_events(session, new_reports)
    scored_headlines = [(report.headline, report.scores) for report in new_reports]
    scored_headlines += [(notice, []) for notice in retractions]
    store_scored_headlines(session, scored_headlines, key_rows)
    updated = update_stories(session, changed_stories.values(), now)
    # Most reports are their event's only one, which then needs no query.
    reports_by_event = {
        report.headline.event_id: [build_stored_report(report.headline, report.scores)]
        for report in new_reports
    } | load_reports(session, joined_event_ids | updated.event_ids)
    major_market_ids = save_events(session, reports_by_event, now)
    score_times = {
        (score.symbol, headline.published_at)
        for headline, scores in scored_headlines
        if headline.published_at > now - WINDOW_DURATION
        for score in scores
    }
    scored_market_ids = {symbol for symbol, _ in score_times}
    return IntakeResult(updated.market_ids | major_market_ids | scored_market_ids, score_times)


def _build_report(
    session: Session, headline: Headline, analyzed: AnalyzedItem, match: Match | None
) -> NewReport:
    scores, profile = analyzed.scored.scores, analyzed.profile
    if forecast := find_forecast(session, analyzed.item, analyzed.announcement):
        scores = score_headline(headline.title, forecast)
        profile = build_profile(headline.title, scores)
    return NewReport(headline, scores, profile, match.story.id if match else None)


def _merge_copy(story: Story, item: NewsItem) -> None:
    story.published_at = min(story.published_at, item.published_at)
    if not story.has_source(item.source):
        story.sources.append(item.source)
