from datetime import timedelta

import pytest

from app.workflows.ingest.tasks import dispatch_sources
from tests.support.sources import build_json_reply, use_sources


class CalendarServer:
    """A calendar source on the loopback server, and services that poll it."""

    def __init__(self, services, source_server):
        self._server = source_server
        self.source = {
            "name": "Calendar",
            "url": f"{source_server.url}/calendar",
            "interval_seconds": 60,
            "time": "date",
            "currency": "country",
            "symbol": "ticker",
            **{key: key for key in ("title", "impact", "forecast", "previous", "actual")},
        }
        self.services = use_sources(services, calendars=[self.source])

    def build_entry(self, title, country="USD", impact="High", hours=2, **fields):
        time = self.services.clock.now() + timedelta(hours=hours)
        return {"title": title, "country": country, "impact": impact, "date": str(time), **fields}

    def poll(self, content):
        """Serve `content`, and poll it one interval later."""
        self._server.replies["/calendar"] = build_json_reply(content)
        clock = self.services.clock
        clock.fix_time(clock.now() + timedelta(seconds=60))
        dispatch_sources(self.services)


@pytest.fixture
def calendar(services, source_server):
    return CalendarServer(services, source_server)
