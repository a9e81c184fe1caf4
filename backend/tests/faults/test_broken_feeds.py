from sqlmodel import select

from app.ingest.models import SourceHealth
from tests.faults.source_server import BROKEN_FEED, HUGE_FEED_MEGABYTES
from tests.support.processes import wait_until


def test_broken_feeds_are_reported_and_hold_up_no_other(deployment, settings, source_server):
    with settings.sources_file.open("a") as file:
        for name, timeout_seconds in (("hanging", 2), ("html", 60), ("huge", 60)):
            url = source_server.url
            file.write(BROKEN_FEED.format(name=name, url=url, timeout_seconds=timeout_seconds))
    deployment.advance_to_grade_time()
    deployment.publish_headline("XAUUSD")
    deployment.start_process("worker")
    deployment.start_process("beat")

    def load_errors():
        errors = dict(deployment.load_rows(select(SourceHealth.name, SourceHealth.last_error)))
        return errors if sum(map(bool, errors.values())) == 3 else None

    assert wait_until(load_errors) == {
        "Wire": None,
        "hanging": "request failed with ReadTimeout",
        "html": "response is not an RSS or Atom feed",
        "huge": "decoded response exceeds 10485760 bytes",
    }
    assert source_server.huge_feed_sent_megabytes < HUGE_FEED_MEGABYTES
    deployment.publish_headline("WTI")
    deployment.verify_recovery()
