import gzip
import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlmodel import select

from app.core.http_client import MAX_RESPONSE_BYTES
from app.domain.headlines.models import Headline
from app.domain.source_health.delays import find_delayed_markets, is_desk_delayed
from app.services.sources.feeds import FeedSource
from app.workflows.ingest import news
from app.workflows.ingest.tasks import dispatch_sources
from tests.support.scenario import START_TIME
from tests.support.sources import (
    Reply,
    build_feed_reply,
    load_health,
    run_source_server,
    use_sources,
)

TITLE = "Gold surges as central banks buy"


@pytest.fixture
def poll_feeds(services, source_server):
    """Run the dispatcher on one feed for each path; a feed's name is its path."""

    def poll_once(*paths, **options):
        feeds = [
            FeedSource(name=path, url=f"{source_server.url}{path}?key=SECRET", **options)
            for path in paths or ["/feed"]
        ]
        dispatch_sources(use_sources(services, feeds))

    source_server.replies["/feed"] = build_feed_reply([TITLE], START_TIME, ETag='"1"')
    return poll_once


def list_titles(session):
    return session.exec(select(Headline.title)).all()


def generate_slow_bytes():
    while True:
        yield b" "
        time.sleep(0.01)


def test_feed_item_is_scored_and_evaluated(poll_feeds, scenario):
    poll_feeds()
    assert [read.title for read in scenario.list_reads("XAUUSD", "story")] == [TITLE]


def test_source_is_fetched_once_per_interval(poll_feeds, scenario, source_server):
    for seconds in (0, 59, 1):
        scenario.advance_time(run_tasks=False, seconds=seconds)
        poll_feeds()
    assert len(source_server.requests) == 2


def test_parallel_dispatchers_fetch_once(poll_feeds, source_server):
    with ThreadPoolExecutor(3) as executor:
        list(executor.map(lambda _: poll_feeds(), range(3)))
    assert len(source_server.requests) == 1


def test_not_modified_is_a_success(poll_feeds, scenario, services, source_server):
    poll_feeds()
    scenario.advance_time(run_tasks=False, minutes=1)
    poll_feeds()
    assert source_server.requests[1].headers["If-None-Match"] == '"1"'
    assert load_health(services, "/feed").last_success_at == scenario.now


def test_crash_before_storing_loses_no_item(poll_feeds, scenario, session, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(news, "store_news_items", lambda *_: 1 / 0)
        with pytest.raises(ZeroDivisionError):
            poll_feeds()
    scenario.advance_time(run_tasks=False, seconds=30)
    poll_feeds()
    assert list_titles(session) == [TITLE]


def test_redirect_is_followed_with_the_source_headers(poll_feeds, session, source_server):
    source_server.replies["/old"] = Reply(status=301, headers={"Location": "/feed"})
    poll_feeds("/old", headers={"user-agent": "Desk desk@wire.example"})
    assert list_titles(session) == [TITLE]
    assert source_server.requests[1].headers.get_all("User-Agent") == ["Desk desk@wire.example"]


def test_api_key_header_does_not_follow_a_redirect_to_another_host(poll_feeds, source_server):
    location = f"http://localhost:{source_server.server_port}/feed"
    source_server.replies["/old"] = Reply(status=302, headers={"Location": location})
    poll_feeds("/old", headers={"X-Key": "SECRET"})
    assert [request.headers["X-Key"] for request in source_server.requests] == ["SECRET", None]


def test_secret_headers_do_not_follow_a_redirect_to_another_port(poll_feeds, source_server):
    with run_source_server() as other_server:
        source_server.replies["/old"] = Reply(status=302, headers={"Location": other_server.url})
        poll_feeds("/old", headers={"Authorization": "SECRET", "Cookie": "SECRET", "Key": "SECRET"})
    [request] = other_server.requests
    assert "SECRET" not in str(request.headers)


@pytest.mark.parametrize(
    ("build_reply", "expected_error"),
    [
        (lambda: Reply(status=500), "HTTP 500"),
        (lambda: Reply(b"<html>Checking your browser</html>"), "not an RSS or Atom feed"),
        (lambda: Reply(status=302, headers={"Location": "/bad"}), "redirects"),
        (lambda: Reply(b"plain", headers={"Content-Encoding": "gzip"}), "DecodingError"),
        (lambda: build_feed_reply([], START_TIME), "no item"),
        (lambda: build_feed_reply(["Old news"], START_TIME - timedelta(days=5)), "no item"),
        (
            lambda: Reply(
                gzip.compress(bytes(MAX_RESPONSE_BYTES + 1)), headers={"Content-Encoding": "gzip"}
            ),
            "exceeds",
        ),
    ],
)
def test_bad_feed_fails_alone(
    poll_feeds, services, session, source_server, build_reply, expected_error
):
    source_server.replies["/bad"] = build_reply()
    poll_feeds("/bad", "/feed")
    assert expected_error in load_health(services, "/bad").last_error
    assert TITLE in list_titles(session)


def test_endless_slow_body_is_abandoned(poll_feeds, services, source_server):
    source_server.replies["/slow"] = Reply(generate_slow_bytes())
    poll_feeds("/slow", timeout_seconds=0.1)
    assert "timeout" in load_health(services, "/slow").last_error.lower()


def test_backoff_doubles_up_to_the_limit(poll_feeds, scenario, services):
    delays = []
    for _ in range(6):
        poll_feeds("/missing")
        next_fetch_at = load_health(services, "/missing").next_fetch_at
        delays.append((next_fetch_at - scenario.now) / timedelta(minutes=1))
        scenario.set_time(next_fetch_at, run_tasks=False)
    assert delays == [1, 2, 4, 8, 15, 15]


@pytest.mark.parametrize(
    ("value", "expected_minutes"),
    [
        ("600", 10),
        ("Tue, 12 Jan 2027 09:10:00 GMT", 10),
        ("Tuesday, 12-Jan-27 09:10:00 GMT", 10),
        ("Tue Jan 12 09:10:00 2027", 10),
        ("Fri, 31 Dec 9999 00:00:00 GMT", 60),
        ("Tue, 12 Jan 2027 08:00:00 GMT", 1),
        ("later", 1),
    ],
)
def test_retry_after_sets_the_delay(poll_feeds, services, source_server, value, expected_minutes):
    headers = {"Retry-After": value, "Date": "Tue, 12 Jan 2027 09:00:00 GMT"}
    source_server.replies["/feed"] = Reply(status=429, headers=headers)
    poll_feeds()
    delay = load_health(services, "/feed").next_fetch_at - START_TIME
    assert delay == timedelta(minutes=expected_minutes)


def test_health_reports_the_error_without_the_api_key(poll_feeds, client):
    poll_feeds("/missing")
    response = client.get("/health")
    assert response.json()["sources"][0]["lastError"] == "HTTP 404"
    assert "SECRET" not in response.text


def test_removed_source_loses_its_health_row(poll_feeds, services):
    poll_feeds("/missing", "/feed")
    poll_feeds("/feed")
    assert load_health(services, "/missing") is None


def test_stalled_feed_delays_only_its_desk(poll_feeds, session):
    poll_feeds(desks=["macro"])
    assert find_delayed_markets(session, START_TIME + timedelta(minutes=4)) == set()
    delayed_markets = find_delayed_markets(session, START_TIME + timedelta(minutes=5))
    assert "EURUSD" in delayed_markets
    assert "AAPL" not in delayed_markets


@pytest.mark.parametrize(
    ("stall_hours", "expected"),
    [
        ([], False),
        ([1], False),
        ([-1], True),
        ([-100, -200], True),
        ([-1, 1], True),
        ([-25, 1], False),
        ([-1, 1, 1], False),
    ],
)
def test_desk_delay_rule(stall_hours, expected):
    stall_times = [START_TIME + timedelta(hours=hours) for hours in stall_hours]
    assert is_desk_delayed(stall_times, START_TIME) is expected
