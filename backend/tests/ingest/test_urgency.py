from datetime import timedelta

import pytest
from sqlmodel import select

from app.domain.headlines.items import build_news_item
from app.domain.headlines.models import Headline
from app.workflows.ingest import news
from app.workflows.ingest.analysis import analyze_item, partition_by_urgency
from tests.support.scenario import START_TIME

SCORED_TITLE = "Gold surges as crowds queue in the city centre"
UNSCORED_TITLE = "Crowds queue in the city centre"


def build_item(title, url="", minutes_ago=0):
    return build_news_item(title, "Wire", url, START_TIME - timedelta(minutes=minutes_ago))


def test_markets_are_evaluated_before_an_unscored_item_is_stored(services, session, monkeypatch):
    stored_titles = []

    def record_titles(_services, _task, _market_ids):
        stored_titles.append(set(session.exec(select(Headline.title))))

    monkeypatch.setattr(news, "enqueue_by_desk", record_titles)

    news.ingest_items(
        services, [build_item(UNSCORED_TITLE, minutes_ago=1), build_item(SCORED_TITLE)]
    )

    assert stored_titles == [{SCORED_TITLE}, {SCORED_TITLE, UNSCORED_TITLE}]


@pytest.mark.parametrize("title", [f"CORRECTED-{UNSCORED_TITLE}", "Brazil inflation rises to 4.2%"])
def test_unscored_correction_or_announcement_is_urgent(title):
    analyzed = analyze_item(build_item(title))

    assert analyzed.scored.scores == []
    assert partition_by_urgency([analyzed]) == ([analyzed], [])


def test_scored_edit_corrects_its_unscored_original(services, session):
    url = "https://wire.example/auction"

    news.ingest_items(services, [build_item(UNSCORED_TITLE, url, 1), build_item(SCORED_TITLE, url)])

    is_current = Headline.corrected_by_id.is_(None)
    assert session.exec(select(Headline.title).where(is_current)).all() == [SCORED_TITLE]
