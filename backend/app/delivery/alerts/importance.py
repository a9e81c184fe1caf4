"""Which strong reads alert at the Important level."""

from datetime import timedelta
from decimal import Decimal
from typing import NamedTuple

from sqlmodel import Session, col, select

from app.delivery.alerts.schedule import is_off_schedule
from app.domain.events.models import EventMarket
from app.domain.events.profiles import (
    COLUMN_STYLES,
    SECOND_HAND_STYLES,
    TERM_SEPARATOR,
    Facet,
    Profile,
    Style,
    parse_profile,
)
from app.domain.headlines.models import HeadlineScore
from app.domain.market_state.weights import is_thin_news
from app.domain.reads.models import Read, TriggerType
from app.domain.reads.rules import STRONG_READ_THRESHOLD

# A read that an older event leads was only tipped over the threshold by a minor headline.
MAX_LEAD_EVENT_AGE = timedelta(hours=1)
MAX_LEAD_ANNOUNCEMENT_AGE = timedelta(minutes=20)
MIN_LEAD_EVENT_WEIGHT = 40
# Releases, central banks and covered companies make headlines every day.
ROUTINE_FACETS = (Facet.SUBJECT, Facet.MENTION, Facet.BANK, Facet.SPEAKER, Facet.COMPANY)
MIN_ROUTINE_REPORT_WEIGHT = 60


class Lead(NamedTuple):
    """The event and the report that lead a strong read, on the read's market."""

    event_age: timedelta
    event_weight: float
    report_weight: Decimal
    driver: str | None
    profile: Profile

    @property
    def is_routine(self) -> bool:
        styles = self.profile[Facet.STYLE]
        if Style.FIRST_TIER in styles:
            return bool(styles & COLUMN_STYLES) and Style.FIGURES not in styles
        # Any other report on results looks back at them. The earnings driver also covers orders.
        is_recap = self.driver == "guidance" or (
            self.driver == "earnings" and Style.EARNINGS_TOPIC in styles
        )
        is_minor = is_recap or self.report_weight < MIN_ROUTINE_REPORT_WEIGHT
        return is_minor and bool(self.profile.list_terms(ROUTINE_FACETS))

    @property
    def is_news(self) -> bool:
        """Whether it is fresh, weighty and first-hand."""
        max_age = MAX_LEAD_ANNOUNCEMENT_AGE if self.profile.subject else MAX_LEAD_EVENT_AGE
        return (
            self.event_age <= max_age
            and self.event_weight >= MIN_LEAD_EVENT_WEIGHT
            and not self.profile[Facet.STYLE] & (SECOND_HAND_STYLES | COLUMN_STYLES)
            and not self.is_routine
        )


def is_important_read(session: Session, read: Read) -> bool:
    """Whether news causes `read` at full strength, or the market's only news does."""
    if read.trigger_type != TriggerType.HEADLINE or read.is_repeat:
        return False
    if is_thin_news(read.total_weight):
        return False
    lead = _load_lead(session, read)
    if round(lead.event_weight) >= round(read.total_weight):
        is_important = not lead.is_routine
    else:
        is_important = lead.is_news and read.strength >= STRONG_READ_THRESHOLD
    subject = lead.profile.subject
    return is_important and not (subject and is_off_schedule(session, subject, read.posted_at))


def is_caused_by_news(session: Session, read: Read) -> bool:
    """Whether news or a correction causes `read`, whatever its strength."""
    if read.trigger_type != TriggerType.HEADLINE:
        return read.trigger_type == TriggerType.CORRECTION
    return _load_lead(session, read).is_news


def _load_lead(session: Session, read: Read) -> Lead:
    first_published_at, event_weight, report_weight, driver = session.exec(
        select(
            col(EventMarket.first_published_at),
            col(EventMarket.weight),
            col(HeadlineScore.weight),
            col(HeadlineScore.driver),
        )
        .join(HeadlineScore, col(HeadlineScore.market_id) == EventMarket.market_id)
        .where(
            EventMarket.event_id == read.headline.event_id,
            HeadlineScore.headline_id == read.headline_id,
            HeadlineScore.market_id == read.market_id,
        )
    ).one()
    profile = parse_profile(TERM_SEPARATOR.join(read.headline.event_terms))
    return Lead(read.posted_at - first_published_at, event_weight, report_weight, driver, profile)
