from datetime import timedelta

from app.services.sources.prices import PriceSource
from app.workflows.ingest.tasks import dispatch_sources
from tests.support.sources import build_json_reply, use_sources

SPLIT = {"time": "2027-01-13", "new": 10, "old": 1}
SPLIT_EXPRESSIONS = {
    "times": "splits[*].time",
    "numerators": "splits[*].new",
    "denominators": "splits[*].old",
}


class Exchange:
    """A price source, with the means to poll it."""

    def __init__(self, scenario, server):
        self.scenario, self.server = scenario, server
        self.endpoints = {
            name: {
                "url": f"{server.url}/{name}/{{symbol}}?from={{start_seconds}}",
                "times": "times",
                "prices": "prices",
                "splits": SPLIT_EXPRESSIONS,
            }
            for name in ("latest", "history", "daily")
        }
        # Other keys of the source.
        self.settings = {}
        self.set_prices("history", {})
        self.set_prices("daily", {})

    def set_prices(self, endpoint, prices, splits=(), spelling="AAPL"):
        times = [time.isoformat() for time in prices]
        content = {"times": times, "prices": list(prices.values()), "splits": splits}
        self.server.replies[f"/{endpoint}/{spelling}"] = build_json_reply(content)

    def poll(self, now, price=None, symbols=("AAPL",)):
        self.scenario.set_time(now, run_tasks=False)
        if price:
            self.set_prices("latest", {now: price})
        settings = {"symbols": {symbol: symbol for symbol in symbols}} | self.settings
        source = PriceSource(name="Quotes", **settings, **self.endpoints)
        dispatch_sources(use_sources(self.scenario.services, prices=[source]))

    def poll_series(self, start, prices, step=timedelta(minutes=1)):
        for index, price in enumerate(prices):
            self.poll(start + index * step, price)
