"""Items that a feed lists again, changes or corrects, through real polls."""

from dataclasses import replace
from email.utils import format_datetime

import pytest
from sqlmodel import select

from app.domain.headlines.items import build_news_item
from app.domain.headlines.models import Headline
from app.services.sources.feeds import FeedSource
from app.workflows.ingest.news import ingest_items
from app.workflows.ingest.tasks import dispatch_sources
from tests.support.scenario import START_TIME
from tests.support.sources import Reply, load_health, use_sources

TITLE = "Gold surges as central banks buy"
TITLES = [TITLE, "Oil plunges on weak demand", "Apple surges on record sales"]
LONG_TITLE = "Gold surges as Asian central banks add to reserves"
HOME_URL = "https://wire.example/"


@pytest.fixture
def poll_items(services, scenario, source_server):
    def poll_once(*items, hours_later=0.1):
        scenario.advance_time(run_tasks=False, hours=hours_later)
        body = "".join(items).replace("NOW", format_datetime(scenario.now))
        source_server.replies["/"] = Reply(f"<rss><channel>{body}</channel></rss>".encode())
        dispatch_sources(use_sources(services, [FeedSource(name="Wire", url=source_server.url)]))

    return poll_once


def build_item(title=TITLE, path="gold", guid="", date="<pubDate>NOW</pubDate>"):
    link = f"<link>{HOME_URL}{path}</link><guid isPermaLink='false'>{guid}</guid>"
    return f"<item><title>{title}</title>{link}{date}</item>"


def list_headlines(session):
    return session.exec(select(Headline).order_by(Headline.id)).all()


@pytest.mark.parametrize("path", ["", "{index}", "{index}?session={day}"])
def test_undated_feed_counts_once(poll_items, session, path):
    for day in range(3):
        items = [
            build_item(title, path.format(index=index, day=day), date="")
            for index, title in enumerate(TITLES)
        ]
        poll_items(*items, hours_later=25)
    assert [headline.title for headline in list_headlines(session)] == TITLES


def test_undated_feed_that_never_changes_is_reported_as_frozen(poll_items, services):
    poll_items(build_item(date=""))
    poll_items(build_item(date=""), hours_later=97)
    assert load_health(services, "Wire").last_error == "no item in the last 96 hours"


def test_undated_item_stored_under_a_daily_key_is_not_counted_again(poll_items, services, session):
    items = [build_news_item(title, "Wire", HOME_URL, START_TIME) for title in TITLES]
    ingest_items(services, [replace(item, is_url_shared=True) for item in items])
    poll_items(*(build_item(title, "", date="") for title in TITLES), hours_later=72)
    assert len(list_headlines(session)) == len(TITLES)


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "Gold surges again as central banks buy"},
        {"title": "Gold and silver surge as central banks buy"},
        {"title": "Gold jumps as central banks add to reserves"},
        {"title": "Spot gold surges as central banks buy", "path": "spot-gold"},
    ],
)
@pytest.mark.parametrize("hours_later", [25, 24 * 42])
def test_old_item_with_a_new_date_counts_once(poll_items, session, changes, hours_later):
    poll_items(build_item(guid="story-48213"))
    first_time = list_headlines(session)[0].published_at
    poll_items(build_item(guid="story-48213", **changes), hours_later=hours_later)
    session.expire_all()
    assert [headline.published_at for headline in list_headlines(session)] == [first_time]


def test_other_news_at_an_old_link_is_a_new_story(poll_items, session):
    poll_items(build_item())
    poll_items(build_item("Gold plunges as central banks sell"), hours_later=48)
    assert [headline.corrected_by_id for headline in list_headlines(session)] == [None, None]


@pytest.mark.parametrize(
    ("guid", "title"),
    [
        ("1", "Tesla shares plunge after earnings"),
        ("item-0", "Apple shares plunge after court ruling"),
        ("1", "Apple shares surge after buyback"),
        ("slot-top", "Tesla shares plunge after earnings"),
        ("5001", "Tesla shares surge after earnings"),
    ],
)
def test_reused_guid_with_another_link_is_another_story(poll_items, session, guid, title):
    poll_items(build_item("Apple shares surge after earnings", "first", guid))
    poll_items(build_item(title, "second", guid))
    assert [headline.corrected_by_id for headline in list_headlines(session)] == [None, None]


@pytest.mark.parametrize(
    "changes",
    [
        {"title": "Gold plunges as central banks sell"},
        {"title": "Gold plunges as central banks sell", "path": "gold-plunges"},
        {"title": "CORRECTED-Gold plunges as central banks sell", "path": "new", "guid": "48290"},
    ],
)
def test_correction_supersedes_the_story_read(poll_items, scenario, session, changes):
    poll_items(build_item(guid="48213"))
    poll_items(build_item(**{"guid": "48213", **changes}))

    original, correction = list_headlines(session)
    first_read, second_read = scenario.list_reads("XAUUSD", "story")
    assert original.corrected_by_id == correction.id
    assert (first_read.superseded_by_id, second_read.direction) == (second_read.id, "bear")


@pytest.mark.parametrize(
    ("title", "new_url", "expected_count"),
    [
        (LONG_TITLE, f"{HOME_URL}gold-surges-again?session=2", 1),
        (LONG_TITLE, f"{HOME_URL}gold-surges-again/amp/", 1),
        (LONG_TITLE, "https://aggregator.example/x81", 1),
        (LONG_TITLE, "", 1),
        (LONG_TITLE, f"{HOME_URL}gold-surges-again-2", 2),
        ("Gold surges", "", 2),
        ("Bank of England holds interest rates at 4%", "", 2),
    ],
)
def test_old_title_under_a_new_link_and_date(
    services, scenario, session, title, new_url, expected_count
):
    for url in (f"{HOME_URL}gold-surges-again", new_url):
        ingest_items(services, [build_news_item(title, "Wire", url, scenario.now)])
        scenario.advance_time(run_tasks=False, days=42)
    assert len(list_headlines(session)) == expected_count


@pytest.mark.parametrize("text", ["1 Dec 2569 08:00 +0700", "2026120108", "2027-12-01 08:00"])
def test_item_dated_far_ahead_is_not_fresh(poll_items, session, text):
    poll_items(build_item(date=f"<pubDate>{text}</pubDate>"), build_item(TITLES[1], "oil"))
    assert [headline.title for headline in list_headlines(session)] == [TITLES[1]]
