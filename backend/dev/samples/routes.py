"""The sample feeds and price endpoints, which the real ingest code polls."""

from datetime import datetime, timedelta
from decimal import Decimal
from email.utils import format_datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Header, Response
from jinja2 import Template
from pydantic import AwareDatetime

from app.core.errors import NotFoundError, UnavailableError
from app.core.schemas import ApiModel
from app.domain.calendar.listings import Listing
from app.markets.dependencies import MarketDep, require_market
from app.services.dependencies import NowDep, ServicesDep
from dev.samples.history import seed_history
from dev.samples.news import list_sample_items
from dev.samples.prices import build_prices, list_grid_times
from dev.samples.publishing import PUBLISHERS
from dev.samples.releases import list_sample_listings
from dev.samples.sources import BAR_SECONDS, HISTORY_HOURS

FEED_DURATION = timedelta(hours=24)
FEED_TEMPLATE = Template(
    """<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel><title>{{ publisher }} (sample data)</title>
{% for item in items | reverse %}<item><title>{{ item.title }}</title><link>{{ item.url }}</link>
<pubDate>{{ format_datetime(item.published_at) }}</pubDate></item>
{% endfor %}</channel></rss>""",
    autoescape=True,
)

router = APIRouter(prefix="/dev/samples", tags=["dev"])


class SamplePrice(ApiModel):
    time: datetime
    price: Decimal


def require_running_sources(services: ServicesDep) -> None:
    """End a poll that was under way when the clock was fixed, so that it stores nothing more."""
    if not services.get_sources().list_sources():
        raise UnavailableError("samples_stopped", "The sample sources stop on a fixed clock.")


SOURCE_DEPENDENCIES = [Depends(require_running_sources)]


@router.post("")
def seed_samples(services: ServicesDep) -> None:
    """Store the sample history up to the clock's time."""
    seed_history(services)


@router.get("/feeds/{name}", dependencies=SOURCE_DEPENDENCIES)
def get_sample_feed(
    name: str, now: NowDep, if_none_match: Annotated[str | None, Header()] = None
) -> Response:
    if name not in PUBLISHERS:
        raise NotFoundError("feed_not_found", f"name must be one of {list(PUBLISHERS)}.")
    publisher = PUBLISHERS[name]
    items = [
        item for item in list_sample_items(now - FEED_DURATION, now) if item.source == publisher
    ]
    etag = f'"{items[-1].url if items else name}"'
    if if_none_match == etag:
        return Response(status_code=HTTPStatus.NOT_MODIFIED)
    body = FEED_TEMPLATE.render(publisher=publisher, items=items, format_datetime=format_datetime)
    return Response(body, media_type="application/rss+xml", headers={"ETag": etag})


@router.get("/calendar", dependencies=SOURCE_DEPENDENCIES)
def get_sample_calendar(now: NowDep) -> list[Listing]:
    return list_sample_listings(now)


@router.get("/quotes", dependencies=SOURCE_DEPENDENCIES)
def get_sample_quotes(symbols: str, now: NowDep) -> dict[str, SamplePrice]:
    return {
        symbol: SamplePrice(time=time, price=price)
        for symbol in symbols.split(",")
        for time, price in build_prices(
            require_market(symbol), [now.replace(microsecond=0)]
        ).items()
    }


@router.get("/bars/{symbol}", dependencies=SOURCE_DEPENDENCIES)
def list_sample_bars(market: MarketDep, start: AwareDatetime, now: NowDep) -> list[SamplePrice]:
    """Return each finished bar's start time and closing price."""
    bar_duration = timedelta(seconds=BAR_SECONDS)
    times = list_grid_times(max(start, now - timedelta(hours=HISTORY_HOURS)), now, bar_duration)
    return [
        SamplePrice(time=end - bar_duration, price=price)
        for end, price in build_prices(market, times).items()
    ]
