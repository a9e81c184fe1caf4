"""From news items to stored, scored headlines, with each story stored once."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import text, update
from sqlmodel import Session, col, select

from app.domain.events.storage import refresh_events
from app.domain.headlines.duplicates import ScoredItem, Story, StoryIndex, score_item
from app.domain.headlines.items import NewsItem
from app.domain.headlines.keys import build_item_key, find_known_keys, store_keys
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.headlines.storage import store_scored_headlines
from app.domain.market_state.service import lock_states
from app.domain.market_state.window import WINDOW_DURATION
from app.scoring.types import MarketScore

# Held until commit, so that two workers with the same story cannot both store it as new.
_LOCK_STATEMENT = text("SELECT pg_advisory_xact_lock(hashtext('headline_intake'))")


@dataclass
class IntakeResult:
    # The markets whose windows may have changed.
    market_ids: set[str] = field(default_factory=set)
    # The market and publication time of each new score that is inside the window.
    score_times: set[tuple[str, datetime]] = field(default_factory=set)


def store_news_items(session: Session, items: Sequence[NewsItem], now: datetime) -> IntakeResult:
    """Score and store the items that no earlier call stored, and commit."""
    items_by_key = {
        build_item_key(item): replace(item, published_at=min(item.published_at, now))
        for item in items
    }
    session.connection().execute(_LOCK_STATEMENT)
    known_keys = find_known_keys(session, items_by_key)
    batch = [score_item(item, key) for key, item in items_by_key.items() if key not in known_keys]
    batch.sort(key=lambda scored: (scored.item.published_at, scored.item.is_correction))
    result = _store_batch(session, batch, now) if batch else IntakeResult()
    session.commit()
    return result


def _store_batch(session: Session, batch: Sequence[ScoredItem], now: datetime) -> IntakeResult:
    index = StoryIndex(session, batch)
    new_headlines: list[tuple[Headline, list[MarketScore]]] = []
    changed_stories: dict[UUID, Story] = {}
    key_rows = []
    for scored in batch:
        item = scored.item
        match = index.find_match(scored)
        if match and not match.is_correction:
            story = match.story
            _merge_copy(story, item)
        else:
            headline = Headline(
                title=item.title,
                source=item.source,
                url=item.url,
                published_at=item.published_at,
                fetched_at=now,
            )
            new_headlines.append((headline, [] if item.is_retraction else scored.scores))
            story = Story(headline.id, item.title, item.published_at, [item.source])
            if match:
                match.story.corrected_by_id = story.id
        if match:
            changed_stories[match.story.id] = match.story
        lookup_keys = [*scored.article_keys, *scored.story_keys, *scored.market_keys]
        index.add_story(story, lookup_keys)
        key_rows += [(key, item.published_at, story.id) for key in (scored.item_key, *lookup_keys)]

    store_scored_headlines(session, new_headlines)
    store_keys(session, key_rows)
    score_times = {
        (score.symbol, headline.published_at)
        for headline, scores in new_headlines
        if headline.published_at > now - WINDOW_DURATION
        for score in scores
    }
    changed_market_ids = _update_stories(session, changed_stories.values(), now)
    headline_ids = [*changed_stories, *(headline.id for headline, _ in new_headlines)]
    event_ids = session.exec(select(Headline.event_id).where(col(Headline.id).in_(headline_ids)))
    refresh_events(session, set(event_ids))
    return IntakeResult(changed_market_ids | {symbol for symbol, _ in score_times}, score_times)


def _merge_copy(story: Story, item: NewsItem) -> None:
    story.published_at = min(story.published_at, item.published_at)
    if not story.has_source(item.source):
        story.sources.append(item.source)


def _update_stories(session: Session, stories: Collection[Story], now: datetime) -> set[str]:
    """Write the stories' sources, times and corrections, and return their markets."""
    if not stories:
        return set()
    is_story_score = col(HeadlineScore.headline_id).in_([story.id for story in stories])
    market_ids = set(session.exec(select(HeadlineScore.market_id).where(is_story_score)))
    # An evaluation updates the same score rows; taking its lock first prevents a deadlock.
    lock_states(session, market_ids)
    headline_rows = [
        {
            "id": story.id,
            "published_at": story.published_at,
            "source_count": len(story.sources),
            "other_sources": story.sources[1:],
            "corrected_by_id": story.corrected_by_id,
        }
        for story in stories
    ]
    session.exec(update(Headline), params=headline_rows)
    score_update = update(HeadlineScore).where(
        is_story_score, col(HeadlineScore.headline_id) == Headline.id
    )
    connection = session.connection()
    connection.execute(score_update.values(published_at=Headline.published_at))
    connection.execute(
        score_update.where(
            col(Headline.corrected_by_id).is_not(None), col(HeadlineScore.corrected_at).is_(None)
        ).values(corrected_at=now)
    )
    return market_ids
