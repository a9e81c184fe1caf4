"""The part of intake that needs no database, and so runs outside its lock or in another process."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from typing import NamedTuple

from app.domain.events.grouping_model import load_grouping_model
from app.domain.events.profiles import Profile, build_profile
from app.domain.headlines.duplicates import ScoredItem, score_item
from app.domain.headlines.items import NewsItem
from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.types import Announcement
from app.scoring.scorer import score_headline


class AnalyzedItem(NamedTuple):
    scored: ScoredItem
    announcement: Announcement | None
    profile: Profile

    @property
    def item(self) -> NewsItem:
        return self.scored.item

    def limit_time(self, now: datetime) -> "AnalyzedItem":
        """Return a copy that was published at `now` at the latest."""
        item = replace(self.item, published_at=min(self.item.published_at, now))
        return self._replace(scored=self.scored._replace(item=item))


def load_models() -> None:
    """They otherwise load on first use: during the first headline, and in each forked process."""
    title = "Gold rises"
    build_profile(title, score_headline(title))
    load_grouping_model()


def analyze_item(item: NewsItem) -> AnalyzedItem:
    scored = score_item(item)
    profile = build_profile(item.title, scored.scores)
    return AnalyzedItem(scored, read_announcement(item.title), profile)


def partition_by_urgency(
    items: Sequence[AnalyzedItem],
) -> tuple[list[AnalyzedItem], list[AnalyzedItem]]:
    """Return the items that an evaluation must see, and the rest, each in the order of `items`."""
    version_counts = Counter(key for analyzed in items for key in analyzed.scored.article_keys)
    urgent_items: list[AnalyzedItem] = []
    other_items: list[AnalyzedItem] = []
    for analyzed in items:
        is_urgent = (
            analyzed.scored.scores
            or analyzed.announcement
            or analyzed.item.is_correction
            # The versions of one article stay in order, since the later one corrects the earlier.
            or any(version_counts[key] > 1 for key in analyzed.scored.article_keys)
        )
        (urgent_items if is_urgent else other_items).append(analyzed)
    return urgent_items, other_items
