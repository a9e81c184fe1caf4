from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from itertools import permutations

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import text
from sqlmodel import select

from app.core.urls import normalize_url
from app.domain.headlines.items import build_news_item, mark_shared_identifiers
from app.domain.headlines.models import Headline, HeadlineScore
from app.domain.headlines.wording import analyze_wording, is_rewording
from app.domain.market_state.models import MarketState
from app.domain.market_state.service import lock_states
from app.markets.pause import find_pause
from app.markets.types import Desk
from app.workflows.ingest.analysis import analyze_item
from app.workflows.ingest.intake import store_news_items
from app.workflows.ingest.news import ingest_items
from tests.support.scenario import START_TIME

TITLE = "Gold surges 2% as central banks add to reserves"


def build_item(title=TITLE, source="Wire", url=None, minutes_ago=0, guid=None):
    url = url or f"https://{source}.example/story"
    return build_news_item(title, source, url, START_TIME - timedelta(minutes=minutes_ago), guid)


def ingest_separately(services, *items):
    for item in items:
        ingest_items(services, [item])


def list_headlines(session):
    return session.exec(select(Headline).order_by(Headline.id)).all()


def get_gold_state(session):
    return session.get(MarketState, "XAUUSD")


@pytest.mark.parametrize(
    "title",
    [
        TITLE,
        "GOLD SURGES 2% AS CENTRAL BANKS ADD TO RESERVES",
        f"{TITLE} - Other",
        f"{TITLE} | Markets Desk",
        f"UPDATE 1-{TITLE}",
        "Gold prices jump 2 percent after central banks add to reserves",
        "Spot gold surges 2% as central banks add to their reserves",
        "Gold surges 2% as central banks add to reseves",
    ],
)
def test_copy_counts_once(services, session, title):
    ingest_separately(services, build_item(), build_item(title, "Other"))
    [headline] = list_headlines(session)
    assert (headline.title, headline.source_count) == (TITLE, 2)
    assert get_gold_state(session).headline_count == 1


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (TITLE, TITLE.replace("surges", "falls")),
        (TITLE, TITLE.replace("2%", "3%")),
        (TITLE, TITLE.replace("Gold", "Silver")),
        ("Gold rises as dollar falls", "Gold falls as dollar rises"),
        ("Euro rises against the pound", "Pound rises against the euro"),
        ("Apple sues Intel over chip patents", "Intel sues Apple over chip patents"),
        ("OPEC will cut oil output in March", "OPEC will not cut oil output in March"),
        ("Tesla recalls vehicles in China", "Tesla recalls vehicles in Germany"),
        ("Gold rises on weak jobs data", "Gold rises on weak inflation data"),
        ("Japan inflation risk grows, bank warns", "Japan deflation risk grows, bank warns"),
        ("UK GDP prints 0.3% in May", "UK GDP prints -0.3% in May"),
        ("Apple beats revenue estimates", "Apple and Amazon beat revenue estimates"),
    ],
)
def test_different_stories_stay_apart(services, session, first, second):
    ingest_separately(services, build_item(first), build_item(second, "Other"))
    assert [headline.corrected_by_id for headline in list_headlines(session)] == [None, None]


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_story_takes_the_earliest_time_in_any_order(services, session, order):
    ingest_separately(services, *(build_item(source=f"S{age}", minutes_ago=age) for age in order))
    [headline] = list_headlines(session)
    assert (headline.published_at, headline.source_count) == (START_TIME - timedelta(minutes=2), 3)
    assert set(session.exec(select(HeadlineScore.published_at))) == {headline.published_at}


def test_copies_in_one_batch_count_once(services, session):
    ingest_items(services, [build_item(), build_item(source="Other", minutes_ago=5)])
    [headline] = list_headlines(session)
    assert (headline.source, headline.other_sources) == ("Other", ["Wire"])


def test_parallel_workers_store_a_story_once(services, session):
    items = [build_item(source=f"S{index}") for index in range(4)]
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda item: ingest_items(services, [item]), items))
    assert [headline.source_count for headline in list_headlines(session)] == [4]


def test_item_stored_by_another_worker_after_the_first_lookup_is_skipped(services, session):
    # A retraction has no other key by which a second one could be found.
    item = build_item(f"WITHDRAWN: {TITLE}")
    ingest_items(services, [item])

    store_news_items(session, [analyze_item(item)], START_TIME)

    assert len(list_headlines(session)) == 1


def test_copy_that_changes_no_score_takes_no_market_lock(services, session):
    ingest_items(services, [build_item()])
    session.connection().execute(text("SET LOCAL lock_timeout = '1s'"))

    with services.open_session() as evaluation_session:
        lock_states(evaluation_session, ["XAUUSD"])
        store_news_items(session, [analyze_item(build_item(source="Other"))], START_TIME)

    assert [headline.source_count for headline in list_headlines(session)] == [2]


def test_refetched_item_is_ignored_days_later(services, session, scenario):
    ingest_separately(services, build_item())
    scenario.advance_time(run_tasks=False, days=3)
    url = "http://www.Wire.example//story/?utm_source=rss&mod=top"
    ingest_separately(services, build_item(url=url, minutes_ago=-3 * 24 * 60))
    assert [headline.source_count for headline in list_headlines(session)] == [1]


def test_daily_column_with_the_same_title_is_a_new_story(services, session):
    yesterday = build_item(url="https://wire.example/monday", minutes_ago=23 * 60 + 55)
    ingest_separately(services, yesterday, build_item())
    assert len(list_headlines(session)) == 2


@pytest.mark.parametrize(
    "identity", [{}, {"url": "https://wire.example/new-slug", "guid": "Wire 1"}]
)
def test_rewritten_title_of_the_same_article_counts_once(services, session, identity):
    rewritten = build_item("Gold jumps 2% on heavy official purchases", **identity)
    ingest_separately(services, build_item(guid="Wire 1"), rewritten)
    assert [headline.source_count for headline in list_headlines(session)] == [1]


@pytest.mark.parametrize(
    "correction",
    [
        build_item("Gold plunges 2% as central banks sell reserves"),
        build_item(
            "CORRECTED-Gold plunges 2% as central banks sell reserves", url="https://w.example"
        ),
    ],
)
def test_correction_replaces_the_original(services, session, scenario, correction):
    ingest_separately(services, build_item(minutes_ago=10), correction)
    original, corrected = list_headlines(session)
    assert original.corrected_by_id == corrected.id
    assert session.get(HeadlineScore, (original.id, "XAUUSD")).corrected_at == START_TIME
    assert (get_gold_state(session).lean, get_gold_state(session).headline_count) == ("bearish", 1)
    first_story, second_story = scenario.list_reads("XAUUSD", "story")
    assert first_story.superseded_by_id == second_story.id


def test_correction_during_the_pause_supersedes_the_story_when_the_desk_resumes(services, scenario):
    pause = find_pause(Desk.MACRO, START_TIME + timedelta(days=4))
    scenario.set_time(pause.starts_at - timedelta(hours=1))
    ingest_items(services, [replace(build_item(), published_at=scenario.now)])
    scenario.set_time(pause.starts_at + timedelta(hours=1))
    correction = build_item(TITLE.replace("surges", "plunges"))
    ingest_items(services, [replace(correction, published_at=scenario.now)])

    scenario.set_time(pause.ends_at)

    [story] = scenario.list_reads("XAUUSD", "story")
    assert story.superseded_at == pause.ends_at


def test_changed_figure_at_the_same_link_is_a_correction(services, session):
    ingest_items(services, [build_item(minutes_ago=1), build_item(TITLE.replace("2%", "3%"))])
    original, corrected = list_headlines(session)
    assert original.corrected_by_id == corrected.id
    assert get_gold_state(session).headline_count == 1


def test_late_copy_of_a_corrected_story_does_not_restore_it(services, session):
    correction = build_item(TITLE.replace("surges", "plunges"))
    ingest_separately(services, build_item(minutes_ago=10), correction, build_item(source="Other"))
    assert (get_gold_state(session).lean, get_gold_state(session).headline_count) == ("bearish", 1)


def test_retraction_removes_the_story(services, session, scenario):
    ingest_separately(services, build_item(minutes_ago=10), build_item(f"WITHDRAWN: {TITLE}"))
    assert get_gold_state(session).lean == "quiet"
    assert scenario.list_reads("XAUUSD", "story")[0].superseded_at == START_TIME


def test_items_that_all_link_to_one_page_do_not_correct_each_other(services, session):
    titles = [f"Gold surges {percent}% in early trade" for percent in (1, 2, 3)]
    ingest_items(services, mark_shared_identifiers([build_item(title) for title in titles]))
    assert get_gold_state(session).headline_count == 3


def test_future_time_is_capped_at_the_fetch_time(services, session):
    ingest_separately(services, build_item(minutes_ago=-60))
    assert list_headlines(session)[0].published_at == START_TIME


def test_item_older_than_a_day_is_stored_and_moves_nothing(services, session):
    ingest_separately(services, build_item(minutes_ago=24 * 60))
    assert len(list_headlines(session)) == 1
    assert get_gold_state(session).lean == "quiet"


def test_query_that_identifies_the_article_is_kept():
    assert normalize_url("https://w.example/?id=1") != normalize_url("https://w.example/?id=2")


TITLES = st.lists(
    st.sampled_from(["Gold", "oil", "rises", "falls", "not", "2%", "3%", "as", "demand", "Asia"])
).map(" ".join)


@given(TITLES, TITLES)
def test_rewording_is_symmetric_and_keeps_the_figures(first_title, second_title):
    first, second = analyze_wording(first_title), analyze_wording(second_title)
    assert is_rewording(first, second) == is_rewording(second, first)
    assert first.figures == second.figures or not is_rewording(first, second)
