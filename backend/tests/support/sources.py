"""A loopback HTTP server that serves news and price sources, and builders for its responses."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field, replace
from email.utils import format_datetime
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from urllib.parse import urlsplit
from xml.sax.saxutils import escape
from zlib import crc32

from app.domain.source_health.models import SourceHealth
from app.services.sources.source_list import SourceList
from dev.inline_tasks import use_inline_tasks


@dataclass
class Reply:
    """`body` is bytes, or an iterable of chunks that are sent as they are produced.

    With `status` None, `body` is the whole response, status line included.
    """

    body: object = b""
    status: int | None = 200
    headers: dict = field(default_factory=dict)


class SourceHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        reply = self.server.replies.get(urlsplit(self.path).path, Reply(status=404))
        if "ETag" in reply.headers and self.headers["If-None-Match"] == reply.headers["ETag"]:
            reply = Reply(status=304)
        # The client may close the connection on a slow or oversized reply.
        with suppress(ConnectionError):
            if reply.status:
                self.send_response_only(reply.status)
                for name, value in reply.headers.items():
                    self.send_header(name, value)
                self.end_headers()
            for chunk in [reply.body] if isinstance(reply.body, bytes) else reply.body:
                self.wfile.write(chunk)

    def do_POST(self):
        self.do_GET()

    def log_message(self, *_arguments):
        pass


@contextmanager
def run_source_server():
    """Yield a server with `url`, `replies` by path, and the `requests` that it received."""
    with ThreadingHTTPServer(("127.0.0.1", 0), SourceHandler) as server:
        server.replies, server.requests = {}, []
        server.url = f"http://127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()


def build_feed_reply(titles, published_at, **headers):
    items = "".join(
        f"<item><title>{escape(title)}</title>"
        f"<link>https://wire.example/{crc32(title.encode())}</link>"
        f"<pubDate>{format_datetime(published_at)}</pubDate></item>"
        for title in titles
    )
    return Reply(f'<rss version="2.0"><channel>{items}</channel></rss>'.encode(), headers=headers)


def build_json_reply(content):
    return Reply(json.dumps(content).encode())


def use_sources(services, feeds=(), prices=(), calendars=()):
    sources = SourceList(feeds=feeds, prices=prices, calendars=calendars)
    return use_inline_tasks(replace(services, get_sources=lambda: sources))


def load_health(services, name):
    with services.open_session() as session:
        return session.get(SourceHealth, name)
