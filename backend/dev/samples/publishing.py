"""The invented publishers, and how they carry a piece of news."""

import re
from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random

from app.domain.headlines.items import NewsItem, build_news_item

# Feed name in the URL to the invented publisher.
PUBLISHERS = {
    "northlight": "Northlight Wire",
    "ledgerline": "Ledgerline",
    "tidewater": "Tidewater Markets",
    "brassbell": "Brass Bell Daily",
    "quillstone": "Quillstone News",
}
CHOICE_PATTERN = re.compile(r"\[([^\[\]]*)\]")


def fill_pattern(pattern: str, random: Random, **values: str) -> str:
    """Replace each {name} by its value, and each [a|b] by a random choice."""
    title = CHOICE_PATTERN.sub(
        lambda match: random.choice(match[1].split("|")), pattern.format(**values)
    )
    return title[0].upper() + title[1:]


def publish_reports(
    titles: Sequence[str], first_time: datetime, max_gap: timedelta, random: Random
) -> list[NewsItem]:
    """Give `titles` to the publishers in turn, each at most `max_gap` after the one before."""
    feed_names = random.sample(list(PUBLISHERS), len(PUBLISHERS))
    published_at = first_time
    items = []
    for index, title in enumerate(titles):
        feed_name = feed_names[index % len(feed_names)]
        url = f"https://{feed_name}.example/markets/{random.getrandbits(48):012x}"
        items.append(build_news_item(title, PUBLISHERS[feed_name], url, published_at))
        published_at += timedelta(seconds=int(max_gap.total_seconds() * random.uniform(0.2, 1)))
    return items
