from threading import Event

import pytest

from app.services.sources.feeds import FeedSource
from app.workflows.ingest.tasks import dispatch_sources
from tests.faults.deployment import TITLES
from tests.support.sources import Reply, build_feed_reply, load_health, use_sources

MEGABYTE = b" " * 1024 * 1024


@pytest.fixture
def poll_broken_feed(services, scenario, source_server):
    def poll_broken_feed(body, timeout_seconds=60):
        """Poll a broken feed beside a working one, and return the broken one's error."""
        url = source_server.url
        source_server.replies["/broken"] = Reply(body)
        source_server.replies["/feed"] = build_feed_reply([TITLES["XAUUSD"]], scenario.now)
        feeds = [
            FeedSource(name="Broken", url=f"{url}/broken", timeout_seconds=timeout_seconds),
            FeedSource(name="Wire", url=f"{url}/feed"),
        ]
        dispatch_sources(use_sources(services, feeds))
        assert len(scenario.list_reads("XAUUSD")) == 1
        return load_health(services, "Broken").last_error

    return poll_broken_feed


def test_unresponsive_feed_times_out(poll_broken_feed):
    release = Event()

    def generate_late_body():
        release.wait(60)
        yield b""

    error = poll_broken_feed(generate_late_body(), timeout_seconds=0.2)
    release.set()

    assert "timeout" in error.lower()


def test_feed_of_100_megabytes_is_abandoned_early(poll_broken_feed):
    chunks = iter([MEGABYTE] * 100)

    assert "exceeds" in poll_broken_feed(chunks)
    assert len(list(chunks)) > 0
