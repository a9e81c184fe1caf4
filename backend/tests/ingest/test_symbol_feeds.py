from collections import Counter
from datetime import timedelta

import pytest

from app.domain.source_health.delays import load_news_coverage
from app.markets.catalog import list_desk_symbols
from app.markets.types import Desk
from app.services.sources.feeds import FeedSource
from app.workflows.ingest.symbol_feeds import PINNED_PRIORITY, choose_symbol
from app.workflows.ingest.tasks import dispatch_sources
from tests.support.scenario import START_TIME
from tests.support.sources import Reply, build_feed_reply, load_health, use_sources

STOCKS = list_desk_symbols(Desk.STOCKS)


@pytest.fixture
def poll_stocks(services, scenario, source_server):
    def poll_after_delays(*delays_seconds, **options):
        """Run the dispatcher after each delay, and return the paths requested so far."""
        feed = FeedSource(name="Stocks", url=f"{source_server.url}/{{symbol}}", **options)
        for seconds in delays_seconds:
            scenario.advance_time(run_tasks=False, seconds=seconds)
            dispatch_sources(use_sources(services, [feed]))
        return [request.path for request in source_server.requests]

    for symbol in STOCKS:
        source_server.replies[f"/{symbol}"] = build_feed_reply(["Town fair opens"], START_TIME)
    return poll_after_delays


def test_pinned_stock_is_requested_first(poll_stocks, scenario, client):
    client.put("/board/XOM", headers=scenario.create_user().headers)
    assert poll_stocks(0, 10, 10) == ["/XOM", "/AAPL", "/ABBV"]


def test_requests_stay_within_the_budget(poll_stocks):
    assert len(poll_stocks(*[5] * 12, max_requests_per_minute=3)) == 3


def test_source_spelling_is_encoded_in_the_url(poll_stocks):
    assert poll_stocks(0, symbols={"AAPL": "AAPL:US"}) == ["/AAPL%3AUS"]


def test_item_reaches_its_stock(poll_stocks, scenario, source_server):
    title = "Apple shares surge after record earnings"
    source_server.replies["/AAPL"] = build_feed_reply([title], START_TIME)
    poll_stocks(0)
    assert [read.title for read in scenario.list_reads("AAPL", "story")] == [title]


@pytest.mark.parametrize("reply", [Reply(status=404), build_feed_reply([], START_TIME)])
def test_failure_of_one_stock_affects_no_other(
    poll_stocks, scenario, session, source_server, reply
):
    source_server.replies["/ABBV"] = reply
    poll_stocks(0, 10, 10)
    assert load_news_coverage(session, scenario.now).reached_symbols == {"AAPL", "ABT"}


def test_rate_limit_pauses_every_stock(poll_stocks, services, source_server):
    source_server.replies["/AAPL"] = Reply(status=429, headers={"Retry-After": "600"})
    assert poll_stocks(0, 10, 10) == ["/AAPL"]
    assert load_health(services, "Stocks").last_error == "HTTP 429"


@pytest.mark.parametrize("path", ["/board", "/markets/AAPL/weigh-in"])
def test_market_that_no_working_source_reaches_says_so(poll_stocks, scenario, client, path):
    headers = scenario.create_user().headers
    client.put("/board/AAPL", headers=headers)
    poll_stocks(0)
    assert '"isNewsUnavailable":false' in client.get(path, headers=headers).text

    scenario.advance_time(run_tasks=False, minutes=5)

    assert '"isNewsUnavailable":true' in client.get(path, headers=headers).text


def test_general_feed_reaches_only_its_desks(services, session, source_server):
    source_server.replies["/"] = build_feed_reply(["Town fair opens"], START_TIME)
    feed = FeedSource(name="Wire", url=source_server.url, desks=["macro"])
    dispatch_sources(use_sources(services, [feed]))
    coverage = load_news_coverage(session, START_TIME)
    assert not coverage.is_news_unavailable("EURUSD", "quiet")
    assert coverage.is_news_unavailable("AAPL", "quiet")
    assert not coverage.is_news_unavailable("AAPL", "bullish")


def test_unpinned_stocks_keep_a_share_of_the_budget():
    pinned_symbols = STOCKS[-12:]
    request_seconds = dict.fromkeys(STOCKS, -3600)
    request_counts = Counter()
    for now in range(0, 4 * 3600, 10):
        ages = {symbol: timedelta(seconds=now - time) for symbol, time in request_seconds.items()}
        symbol = choose_symbol(ages, pinned_symbols, timedelta(minutes=1))
        request_seconds[symbol] = now
        request_counts[symbol] += 1
    assert request_counts.keys() == set(STOCKS)
    assert request_counts[STOCKS[-1]] > request_counts[STOCKS[0]] * PINNED_PRIORITY / 2
