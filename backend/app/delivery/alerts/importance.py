"""Which events and strong reads alert at the Important level."""

from collections.abc import Mapping
from datetime import timedelta

from sqlmodel import Session, select

from app.domain.calendar.markets import list_currency_markets
from app.domain.calendar.models import Impact
from app.domain.events.models import EventKind, EventMarket, NewsEvent
from app.domain.events.profiles import TERM_SEPARATOR, Facet, parse_profile
from app.domain.events.summary import SECOND_HAND_STYLES
from app.domain.market_state.weights import is_thin_news
from app.domain.reads.models import Read, TriggerType
from app.domain.reads.rules import STRONG_READ_THRESHOLD
from app.markets.catalog import get_catalog
from app.markets.types import AssetClass
from app.scoring.announcements.vocabulary import ECONOMIES, SERIES

# News that is major only by its coverage must be about a market, not merely near it.
MIN_MAJOR_RELEVANCE = 0.5
# A read that an older event leads was only tipped over the threshold by a minor headline.
MAX_LEAD_EVENT_AGE = timedelta(hours=1)
MIN_LEAD_EVENT_WEIGHT = 40
# Every wire carries these on schedule, so their coverage says nothing of their importance.
MINOR_RELEASES = {series.release for series in SERIES.values()} - {
    series.release for series in SERIES.values() if series.tier < 3
}


def list_major_markets(
    kind: EventKind, subject: str | None, relevances: Mapping[str, float]
) -> list[str]:
    """Return the markets on which a major event alerts. `relevances` holds its reports' links.

    A scheduled event's markets follow from its subject, because its first report may link none.
    """
    owner, _, release = (subject or "").partition(":")
    if kind == EventKind.EARNINGS:
        return [owner]
    if release in MINOR_RELEASES:
        return []
    if owner in ECONOMIES and (currency := ECONOMIES[owner].currency):
        return [
            symbol
            for symbol in list_currency_markets(currency, Impact.HIGH)
            if get_catalog()[symbol].asset_class != AssetClass.STOCKS
        ]
    return [symbol for symbol, relevance in relevances.items() if relevance >= MIN_MAJOR_RELEVANCE]


def is_important_read(session: Session, read: Read) -> bool:
    """Whether fresh, weighty and first-hand news causes `read`, or the market's only news does."""
    if read.trigger_type != TriggerType.HEADLINE or read.is_repeat:
        return False
    if is_thin_news(read.total_weight):
        return False
    first_published_at, weight = session.exec(
        select(NewsEvent.first_published_at, EventMarket.weight)
        .join(EventMarket)
        .where(NewsEvent.id == read.headline.event_id, EventMarket.market_id == read.market_id)
    ).one()
    if round(weight) >= round(read.total_weight):
        return True
    profile = parse_profile(TERM_SEPARATOR.join(read.headline.event_terms))
    return (
        read.posted_at - first_published_at <= MAX_LEAD_EVENT_AGE
        and read.strength >= STRONG_READ_THRESHOLD
        and weight >= MIN_LEAD_EVENT_WEIGHT
        and not profile[Facet.STYLE] & SECOND_HAND_STYLES
    )
