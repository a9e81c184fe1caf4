"""Chooses the dev server's source list."""

from collections.abc import Callable

from app.markets.catalog import get_catalog
from app.markets.types import Desk
from app.services.sources.calendars import CalendarSource
from app.services.sources.feeds import FeedSource
from app.services.sources.prices import IntradayEndpoint, LatestEndpoint, PriceSource
from app.services.sources.source_list import SourceList, load_source_list
from dev.clock import DevClock
from dev.example_sources import EXAMPLE_SOURCES_PATH
from dev.samples.publishing import PUBLISHERS
from dev.settings import DevSettings

POLL_INTERVAL_SECONDS = 20
BAR_SECONDS = 600
HISTORY_HOURS = 48


def create_source_getter(settings: DevSettings, clock: DevClock) -> Callable[[], SourceList]:
    """SOURCES_FILE always applies. The other lists stop while the clock is fixed."""
    if settings.sources_file:
        configured_sources = load_source_list(settings.sources_file)
        return lambda: configured_sources
    sources = (
        load_source_list(EXAMPLE_SOURCES_PATH)
        if settings.use_live_sources
        else build_sample_sources(settings.local_url)
    )
    return lambda: SourceList() if clock.get_fixed_time() else sources


def build_sample_sources(server_url: str) -> SourceList:
    base_url = f"{server_url}/dev/samples"
    feeds = [
        FeedSource(
            name=publisher, url=f"{base_url}/feeds/{name}", interval_seconds=POLL_INTERVAL_SECONDS
        )
        for name, publisher in PUBLISHERS.items()
    ]
    prices = PriceSource(
        name="Sample prices",
        desks=list(Desk),
        interval_seconds=POLL_INTERVAL_SECONDS,
        latest=LatestEndpoint(
            url=f"{base_url}/quotes?symbols={{symbol}}",
            batch_size=len(get_catalog()),
            times='"{symbol}".time',
            prices='"{symbol}".price',
        ),
        history=IntradayEndpoint(
            url=f"{base_url}/bars/{{symbol}}?start={{start_seconds}}",
            times="[*].time",
            prices="[*].price",
            bar_seconds=BAR_SECONDS,
            max_age_hours=HISTORY_HOURS,
        ),
    )
    calendar = CalendarSource(
        name="Sample calendar",
        url=f"{base_url}/calendar",
        time="scheduled_at",
        currency="currency",
        title="title",
        impact="impact",
        forecast="forecast",
        previous="previous",
        actual="actual",
    )
    return SourceList(feeds=feeds, prices=[prices], calendars=[calendar])
