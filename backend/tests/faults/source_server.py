"""RSS feeds, working and broken, and a price source, on the loopback interface."""

import json
from contextlib import suppress
from email.utils import format_datetime
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event

HUGE_FEED_MEGABYTES = 100
HISTORY_MINUTE_COUNT = 240
PRICE = 101

WORKING_FEED = """
[[feeds]]
name = "Wire"
url = "{url}/feed"
interval_seconds = 1
"""
BROKEN_FEED = """
[[feeds]]
name = "{name}"
url = "{url}/{name}"
timeout_seconds = {timeout_seconds}
desks = []
"""
PRICE_SOURCE = """
[[prices]]
name = "Prices"
symbols = {{ EURGBP = "EURGBP" }}
latest = {{ url = "{url}/prices", times = "[-1].time", prices = "[-1].price" }}
history = {{ url = "{url}/prices", times = "[*].time", prices = "[*].price" }}
"""


class SourceHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.send_response(200)
        self.end_headers()
        with suppress(ConnectionError):
            for chunk in self.server.generate_body(self.path):
                self.wfile.write(chunk.encode())

    def log_message(self, *_arguments):
        pass


class SourceServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SourceHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.items = []
        # The time of the price source's newest quote.
        self.get_price_time = None
        self.hang_released = Event()
        self.huge_feed_sent_megabytes = 0

    def add_item(self, title, published_at):
        self.items.append(
            f"<item><title>{title}</title><link>https://news.example/{len(self.items)}</link>"
            f"<pubDate>{format_datetime(published_at)}</pubDate></item>"
        )

    def generate_body(self, path):
        match path:
            case "/feed":
                yield f'<rss version="2.0"><channel>{"".join(self.items)}</channel></rss>'
            case "/prices":
                end = int(self.get_price_time().timestamp())
                times = range(end - HISTORY_MINUTE_COUNT * 60, end + 1, 60)
                yield json.dumps([{"time": time, "price": PRICE} for time in times])
            case "/html":
                yield "<!doctype html><html><title>Checking your browser</title></html>"
            case "/hanging":
                self.hang_released.wait()
            case "/huge":
                yield '<rss version="2.0"><channel>'
                for _ in range(HUGE_FEED_MEGABYTES):
                    self.huge_feed_sent_megabytes += 1
                    yield " " * 1024 * 1024
