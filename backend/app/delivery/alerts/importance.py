"""Which events and strong reads alert at the Important level."""

from datetime import timedelta

from sqlmodel import Session, select

from app.domain.events.models import EventKind, EventMarket, NewsEvent
from app.domain.events.profiles import TERM_SEPARATOR, Facet, parse_profile
from app.domain.events.summary import SECOND_HAND_STYLES
from app.domain.market_state.weights import is_thin_news
from app.domain.reads.models import Read, TriggerType

# An alert names a market when the event's heaviest report is at least this relevant to it.
MIN_NAMED_RELEVANCE = 0.25
# News that is major only by its coverage must be about a market, not merely near it.
MIN_UNSCHEDULED_RELEVANCE = 0.5
# A read that an older event leads was only tipped over the threshold by a minor headline.
MAX_LEAD_EVENT_AGE = timedelta(hours=1)
MIN_LEAD_EVENT_WEIGHT = 40


def is_major_for_market(
    kind: EventKind, subject: str | None, market_id: str, relevance: float
) -> bool:
    if kind == EventKind.EARNINGS:
        return (subject or "").startswith(f"{market_id}:")
    is_scheduled = kind != EventKind.OTHER
    return relevance >= (MIN_NAMED_RELEVANCE if is_scheduled else MIN_UNSCHEDULED_RELEVANCE)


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
        and weight >= MIN_LEAD_EVENT_WEIGHT
        and not profile[Facet.STYLE] & SECOND_HAND_STYLES
    )
