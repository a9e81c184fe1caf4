"""Decides whether an item is a copy of a stored story, a correction of one, or a new story."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from app.core.database import encode_json_parameters
from app.core.urls import are_different_articles
from app.domain.headlines import keys
from app.domain.headlines.items import NewsItem
from app.domain.headlines.wording import (
    analyze_wording,
    calculate_overlap,
    is_consistent,
    is_rewording,
)
from app.scoring.announcements.reader import read_announcement
from app.scoring.scorer import score_headline
from app.scoring.types import Direction, MarketScore

MATCH_WINDOW = timedelta(hours=24)
# Bounds the comparisons per item, however much news a market has.
MAX_HEADLINES_PER_KEY = 64
# An article is recognised at any age, since feeds give old items new dates.
EARLIEST_TIME = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(9999, 1, 1, tzinfo=UTC)
# A publisher that repeats its own title under a new link after this long runs a daily column.
REPUBLISH_WINDOW = timedelta(hours=12)
# A title this long is unlikely to recur by chance, except in the next quarter's earnings.
MIN_DISTINCTIVE_WORD_COUNT = 6
REPOST_WINDOW = timedelta(days=60)
# Word overlap that makes two titles versions of one article: at one link within MATCH_WINDOW,
# and otherwise.
MIN_EDIT_OVERLAP = 0.2
MIN_CORRECTION_OVERLAP = 0.4

# The newest stories under each key within its time range, oldest first.
_CANDIDATES_QUERY = text("""
    SELECT lookup.key, story.*
    FROM json_to_recordset(CAST(:lookups AS json))
        AS lookup (key uuid, start_time timestamptz, end_time timestamptz)
    JOIN LATERAL (
        SELECT headline_id, published_at FROM headline_key
        WHERE key = lookup.key AND published_at BETWEEN lookup.start_time AND lookup.end_time
        ORDER BY published_at DESC LIMIT :limit
    ) AS candidate ON true
    -- LIMIT keeps this a key lookup, where a join could scan the whole table.
    JOIN LATERAL (
        SELECT id, title, published_at, array_prepend(source, other_sources) AS sources,
            corrected_by_id, url
        FROM headline WHERE id = candidate.headline_id LIMIT 1
    ) AS story ON true
    ORDER BY candidate.published_at
""")


@dataclass(eq=False)
class Story:
    """The fields of a headline that matching reads and changes."""

    id: UUID
    title: str
    published_at: datetime
    sources: list[str]
    corrected_by_id: UUID | None = None
    url: str = ""

    def has_source(self, source: str) -> bool:
        return source.casefold() in map(str.casefold, self.sources)


class ScoredItem(NamedTuple):
    item: NewsItem
    scores: list[MarketScore]
    item_key: UUID
    wording_key: UUID
    article_keys: list[UUID]
    story_keys: list[UUID]
    market_keys: list[UUID]


class Match(NamedTuple):
    story: Story
    is_correction: bool


def score_item(item: NewsItem) -> ScoredItem:
    scores = score_headline(item.title)
    return ScoredItem(
        item=item,
        scores=scores,
        item_key=keys.build_item_key(item),
        wording_key=keys.build_wording_key(item),
        article_keys=keys.build_article_keys(item),
        story_keys=keys.build_story_keys(item, scores),
        market_keys=keys.build_market_keys(scores),
    )


class StoryIndex:
    """The stored stories that a batch may match, and the batch's own stories as they are added."""

    def __init__(self, session: Session, batch: Sequence[ScoredItem]) -> None:
        """`batch` is ordered by time."""
        ranges: dict[UUID, tuple[datetime, datetime]] = {}
        for scored in batch:
            time = scored.item.published_at
            market_keys = scored.market_keys if scored.item.is_correction else []
            for key in (*scored.article_keys, *scored.story_keys, *market_keys):
                start = ranges[key][0] if key in ranges else time - MATCH_WINDOW
                ranges[key] = (start, time + MATCH_WINDOW)
            for key in (*scored.article_keys, scored.wording_key):
                ranges[key] = (EARLIEST_TIME, time + MATCH_WINDOW)
            ranges[scored.item_key] = (EARLIEST_TIME, LATEST_TIME)
        self._stories_by_key = _load_stories(session, ranges)

    def has_item(self, scored: ScoredItem) -> bool:
        return bool(self._stories_by_key[scored.item_key])

    def add_story(self, story: Story, story_keys: Iterable[UUID]) -> None:
        for key in story_keys:
            self._stories_by_key[key].append(story)

    def find_match(self, scored: ScoredItem) -> Match | None:
        return (
            self._match_article(scored)
            or self._match_copy(scored)
            or self._match_labelled_correction(scored)
            or self._match_relisted_item(scored)
            or self._match_reposted_title(scored)
        )

    def _match_article(self, scored: ScoredItem) -> Match | None:
        """Match another version of the same article, found by its link or guid."""
        item = scored.item
        versions = [
            story
            for story in self._list_stories(keys.build_url_keys(item), item)
            if _calculate_title_overlap(story, item) >= MIN_EDIT_OVERLAP
        ]
        # A feed may give a guid to another article, so a guid alone needs the same markets.
        versions += [
            story
            for story in self._list_stories(keys.build_guid_keys(item), item)
            if _calculate_title_overlap(story, item) >= MIN_EDIT_OVERLAP
            and _has_same_markets(story, scored)
        ]
        for story in versions:
            if _states_same_facts(story, scored):
                return Match(story, is_correction=False)
        current_version = next((story for story in versions if not story.corrected_by_id), None)
        return Match(current_version, is_correction=True) if current_version else None

    def _match_copy(self, scored: ScoredItem) -> Match | None:
        item = scored.item
        for story in self._list_stories(scored.story_keys, item):
            if not is_rewording(analyze_wording(story.title), analyze_wording(item.title)):
                continue
            is_recurring = (
                story.has_source(item.source)
                and abs(item.published_at - story.published_at) > REPUBLISH_WINDOW
            )
            if not is_recurring and _states_same_facts(story, scored):
                return Match(story, is_correction=False)
        return None

    def _match_labelled_correction(self, scored: ScoredItem) -> Match | None:
        item = scored.item
        if not item.is_correction:
            return None
        # A publisher corrects only the stories that it carried.
        overlaps = {
            story: _calculate_title_overlap(story, item)
            for story in self._list_stories(scored.market_keys, item)
            if story.has_source(item.source) and not story.corrected_by_id
        }
        original = max(overlaps, key=overlaps.__getitem__, default=None)
        if original is None or overlaps[original] < MIN_CORRECTION_OVERLAP:
            return None
        return Match(original, is_correction=True)

    def _match_relisted_item(self, scored: ScoredItem) -> Match | None:
        """Match a story of any age that its feed lists again with a new date, or with none."""
        item = scored.item
        if item.is_retraction:
            return None
        for key in _list_permanent_keys(scored):
            for story in self._list_newest_stories(key):
                if _is_relisting(story, scored):
                    return Match(story, is_correction=False)
        return None

    def _match_reposted_title(self, scored: ScoredItem) -> Match | None:
        """Match a publisher's old title under a new link, as an aggregator lists it days later."""
        item, stories = scored.item, self._list_newest_stories(scored.wording_key)
        if (
            not stories
            or item.is_retraction
            or len(analyze_wording(item.title).words) < MIN_DISTINCTIVE_WORD_COUNT
            # A central bank's next decision can have the title of its last.
            or _find_announced_subject(item.title)
        ):
            return None
        for story in stories:
            if (
                story.has_source(item.source)
                and abs(item.published_at - story.published_at) < REPOST_WINDOW
                and not are_different_articles(story.url, item.url)
            ):
                return Match(story, is_correction=False)
        return None

    def _list_newest_stories(self, key: UUID) -> list[Story]:
        return self._stories_by_key[key][: -MAX_HEADLINES_PER_KEY - 1 : -1]

    def _list_stories(self, lookup_keys: Iterable[UUID], item: NewsItem) -> list[Story]:
        """Return the stories under `lookup_keys` within MATCH_WINDOW, newest first per key."""
        return [
            story
            for key in lookup_keys
            for story in self._list_newest_stories(key)
            if abs(item.published_at - story.published_at) < MATCH_WINDOW
        ]


def _list_permanent_keys(scored: ScoredItem) -> list[UUID]:
    """Return the keys that apply beyond MATCH_WINDOW. An undated title is new only once."""
    wording_keys = [scored.wording_key] if scored.item.is_undated else []
    return [*scored.article_keys, *wording_keys]


def _load_stories(
    session: Session, ranges: Mapping[UUID, tuple[datetime, datetime]]
) -> dict[UUID, list[Story]]:
    """Return the stories by key. A story under several keys is one object."""
    lookups = [
        {"key": key, "start_time": start, "end_time": end} for key, (start, end) in ranges.items()
    ]
    parameters = {**encode_json_parameters({"lookups": lookups}), "limit": MAX_HEADLINES_PER_KEY}
    stories: dict[UUID, Story] = {}
    stories_by_key: dict[UUID, list[Story]] = defaultdict(list)
    for key, *columns in session.connection().execute(_CANDIDATES_QUERY, parameters).all():
        story = Story(*columns)
        stories_by_key[key].append(stories.setdefault(story.id, story))
    return stories_by_key


def _calculate_title_overlap(story: Story, item: NewsItem) -> float:
    return calculate_overlap(analyze_wording(story.title), analyze_wording(item.title))


def _is_relisting(story: Story, scored: ScoredItem) -> bool:
    if is_rewording(analyze_wording(story.title), analyze_wording(scored.item.title)):
        return True
    overlap = _calculate_title_overlap(story, scored.item)
    return overlap >= MIN_CORRECTION_OVERLAP and _states_same_facts(story, scored)


def _has_same_markets(story: Story, scored: ScoredItem) -> bool:
    story_symbols = [symbol for symbol, _ in keys.list_subjects(score_headline(story.title))]
    return story_symbols == [symbol for symbol, _ in keys.list_subjects(scored.scores)]


def _find_announced_subject(title: str) -> str | None:
    announcement = read_announcement(title)
    return announcement.subject if announcement and announcement.is_outcome_stated else None


def _states_same_facts(story: Story, scored: ScoredItem) -> bool:
    """Whether subjects, directions and figures agree, so that one score stands for both titles."""
    item = scored.item
    if item.is_retraction:
        return False
    if not is_consistent(analyze_wording(story.title), analyze_wording(item.title)):
        return False
    # "ECB raises rates" shares every word with "ECB set to raise rates".
    if _find_announced_subject(story.title) != _find_announced_subject(item.title):
        return False
    story_scores = score_headline(story.title)
    directions = {score.symbol: score.direction for score in story_scores}
    return keys.list_subjects(story_scores) == keys.list_subjects(scored.scores) and not any(
        {score.direction, directions.get(score.symbol)} == {Direction.BULL, Direction.BEAR}
        for score in scored.scores
    )
