"""Requests to one price source."""

import json
import time
from collections.abc import Mapping, Sequence
from datetime import datetime

import httpx

from app.core.clock import Clock
from app.markets.catalog import get_catalog
from app.services.sources.prices import PriceEndpoint, PriceSource, format_price_url
from app.workflows.ingest.http import FetchError, fetch_document
from app.workflows.ingest.prices.parsing import PriceDocument


class PriceClient:
    def __init__(self, http_client: httpx.Client, clock: Clock, source: PriceSource) -> None:
        self.source = source
        self._http_client = http_client
        self._clock = clock
        self._next_request_time = time.monotonic()

    def fetch_documents(
        self, endpoint: PriceEndpoint, market_ids: Sequence[str], start: datetime
    ) -> list[PriceDocument]:
        """Make one request for `market_ids` from `start` on, and return its document for each."""
        today = self._clock.now().date()
        spellings = {
            market_id: self.source.get_spelling(market_id, today) for market_id in market_ids
        }
        return self.fetch_spellings(endpoint, spellings, start)

    def fetch_spellings(
        self, endpoint: PriceEndpoint, spellings: Mapping[str, str], start: datetime
    ) -> list[PriceDocument]:
        """`spellings` maps each market id to the symbol to request."""
        time.sleep(max(self._next_request_time - time.monotonic(), 0))
        self._next_request_time = time.monotonic() + self.source.request_delay_seconds
        url = format_price_url(endpoint.url, spellings.values(), start, self._clock.now())
        body = fetch_document(self._http_client, self.source, url).body
        try:
            content = json.loads(body or b"")
        except (ValueError, RecursionError):
            raise FetchError("response is not JSON") from None
        fetched_at = self._clock.now()
        return [
            PriceDocument(content, endpoint, get_catalog()[market_id], spelling, fetched_at)
            for market_id, spelling in spellings.items()
        ]
