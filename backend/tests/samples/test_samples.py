from collections import Counter
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
from sqlmodel import func, select

from app.delivery.alerts.models import Alert
from app.domain.headlines.items import build_news_item
from app.domain.headlines.models import Headline
from app.domain.prices.quotes import load_latest_quotes
from app.domain.record.models import Grade
from app.domain.source_health.models import SourceHealth
from app.features.analysis.models import Brief
from app.markets.catalog import get_catalog
from app.scoring.announcements.reader import read_announcement
from app.scoring.announcements.subjects import read_calendar_title
from app.scoring.scorer import score_headline
from app.workflows.ingest.news import ingest_items
from app.workflows.ingest.tasks import dispatch_sources
from dev.samples import history
from dev.samples.news import list_sample_items
from dev.samples.releases import list_sample_listings
from dev.samples.sources import build_sample_sources
from dev.settings import DevSettings
from tests.support.scenario import START_TIME
from tests.support.sources import use_sources


def count_rows(session, model):
    return session.exec(select(func.count()).select_from(model)).one()


def test_popular_markets_get_news_on_both_sides():
    items = list_sample_items(START_TIME - timedelta(days=4), START_TIME)
    counts = Counter(
        (score.symbol, score.direction) for item in items for score in score_headline(item.title)
    )
    for symbol in ("XAUUSD", "EURUSD", "WTI", "BTCUSD", "SPX", "DAX", "NVDA", "TSLA"):
        assert counts[symbol, "bull"], symbol
        assert counts[symbol, "bear"], symbol


@pytest.mark.parametrize("symbol", ["EURUSD", "USDJPY", "GBPUSD"])
def test_a_major_pair_averages_40_to_60_headlines_a_weekday(symbol):
    monday = START_TIME - timedelta(days=START_TIME.weekday(), hours=START_TIME.hour)
    items = list_sample_items(monday, monday + timedelta(days=5))
    stories = {(item.published_at.date(), item.title) for item in items}
    symbols = [score.symbol for _, title in stories for score in score_headline(title)]
    assert 40 <= symbols.count(symbol) / 5 <= 60


def test_history_is_seeded_and_extended(client, session, scenario, monkeypatch):
    monkeypatch.setattr(history, "HISTORY_DURATION", timedelta(hours=28))
    monkeypatch.setattr(history, "RECENT_DURATION", timedelta(hours=1))
    monkeypatch.setattr(history, "BRIEF_HISTORY_DURATION", timedelta(hours=4))
    assert client.post("/dev/samples").is_success
    assert count_rows(session, Grade) > 0
    assert count_rows(session, Brief) > 0
    assert set(session.exec(select(Alert.due_at))) == {None}

    headline_count = count_rows(session, Headline)
    scenario.advance_time(run_tasks=False, hours=1)
    client.post("/dev/samples")
    assert count_rows(session, Headline) > headline_count


def test_sample_sources_pass_through_the_real_ingest_code(services, client, session, monkeypatch):
    monkeypatch.setattr("app.workflows.ingest.prices.polling.BACKFILL_SECONDS", 0)
    sources = build_sample_sources(str(client.base_url))
    client.app.state.services = use_sources(
        services, sources.feeds, sources.prices, sources.calendars
    )

    def forward_request(request):
        response = client.get(str(request.url))
        return httpx.Response(response.status_code, content=response.content)

    http_client = httpx.Client(transport=httpx.MockTransport(forward_request))
    polling_services = replace(services, http_client=http_client)
    dispatch_sources(
        use_sources(polling_services, sources.feeds[:1], sources.prices, sources.calendars)
    )
    assert session.exec(select(SourceHealth.last_error)).all() == [None] * 3
    assert count_rows(session, Headline) > 0
    assert load_latest_quotes(session, get_catalog(), START_TIME).keys() == get_catalog().keys()


def test_fixed_clock_stops_the_sample_sources(services, client):
    assert client.get("/dev/samples/feeds/ledgerline").status_code == 503
    assert services.get_sources().list_sources() == []
    services.clock.release_time()
    assert services.get_sources().feeds


def test_live_mode_has_its_own_default_database(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    assert DevSettings(use_live_sources=True).database_url != DevSettings().database_url


def test_sample_mode_refuses_a_database_with_real_news(services):
    ingest_items(
        services, [build_news_item("Gold rises", "Wire", "https://wire.test/1", START_TIME)]
    )
    with pytest.raises(SystemExit, match="holds real news"):
        history.require_matching_data(services, is_sample_data=True)


def test_each_weekday_has_a_rate_decision_that_several_publishers_report():
    decisions = [item for item in list_sample_listings(START_TIME) if "Decision" in item.title]
    assert len({decision.scheduled_at.date() for decision in decisions}) == 20

    for decision in decisions:
        subject = read_calendar_title(decision.currency, decision.title).subject
        items = list_sample_items(decision.scheduled_at, decision.scheduled_at + timedelta(hours=1))
        publishers = {
            item.source
            for item in items
            if (announcement := read_announcement(item.title)) and announcement.subject == subject
        }
        assert len(publishers) >= 3, decision
