"""What an alert can say, as each plan may see it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from app.delivery.alerts.importance import is_caused_by_news
from app.delivery.alerts.models import Alert
from app.domain.accounts.plans import Plan
from app.domain.events.models import EventMarket, NewsEvent
from app.domain.reads.models import Read
from app.domain.reads.queries import WITH_HEADLINE
from app.domain.reads.schemas import VisibleRead
from app.domain.reads.snapshot import load_read_contexts
from app.domain.reads.visibility import get_visibility_cutoff, present_read

# An alert names a market when the event's heaviest report is at least this relevant to it.
MIN_NAMED_RELEVANCE = 0.4


@dataclass(frozen=True)
class AlertContent:
    event: NewsEvent | None
    # The markets that the event touches, most relevant first.
    event_market_ids: list[str]
    major_market_ids: frozenset[str]
    # By market, strongest first.
    reads: dict[str, VisibleRead]
    important_read_ids: frozenset[UUID]
    # The reads that news or a correction causes, the important ones included.
    news_read_ids: frozenset[UUID]

    @property
    def major_event(self) -> NewsEvent | None:
        return self.event if self.event and self.event.major_at else None

    @property
    def cause_market_ids(self) -> set[str]:
        """The markets that can cause a push."""
        return {*self.major_market_ids, *self.reads}

    @property
    def market_ids(self) -> list[str]:
        """The markets that a push may name, most affected first."""
        return list(dict.fromkeys([*self.reads, *self.event_market_ids]))


def load_contents(session: Session, alert: Alert, now: datetime) -> dict[Plan, AlertContent]:
    """Leave out a plan for which the alert is still locked."""
    event = (
        session.get(NewsEvent, alert.event_id, populate_existing=True) if alert.event_id else None
    )
    event_market_ids = _list_event_markets(session, event, alert) if event else []
    reads = session.exec(
        select(Read)
        .where(col(Read.id).in_(alert.read_ids))
        .options(WITH_HEADLINE)
        .order_by(col(Read.posted_at), col(Read.id))
    ).all()
    # Joined alerts may hold two reads of one market, of which the later one counts.
    latest_reads = {read.market_id: read for read in reads}
    contexts = load_read_contexts(session, latest_reads, now) if reads else {}
    news_read_ids = frozenset(
        read.id
        for read in latest_reads.values()
        if read.id in alert.important_read_ids or is_caused_by_news(session, read)
    )
    contents = {}
    for plan in Plan:
        if alert.raised_at > get_visibility_cutoff(plan, now):
            continue
        presented_reads = (
            present_read(read, contexts[read.market_id], plan)
            for read in sorted(latest_reads.values(), key=lambda read: -read.strength)
        )
        contents[plan] = AlertContent(
            event=event,
            event_market_ids=event_market_ids,
            major_market_ids=frozenset(event_market_ids).intersection(alert.major_market_ids),
            reads={read.symbol: read for read in presented_reads if isinstance(read, VisibleRead)},
            important_read_ids=frozenset(alert.important_read_ids),
            news_read_ids=news_read_ids,
        )
    return contents


def _list_event_markets(session: Session, event: NewsEvent, alert: Alert) -> list[str]:
    """A minor read's alert is about its own market, whatever else its event touches."""
    if event.is_withdrawn or not (alert.major_market_ids or alert.important_read_ids):
        return []
    query = (
        select(EventMarket.market_id)
        .where(
            EventMarket.event_id == event.id,
            (col(EventMarket.relevance) >= MIN_NAMED_RELEVANCE)
            | col(EventMarket.market_id).in_(alert.major_market_ids),
        )
        .order_by(col(EventMarket.relevance).desc(), col(EventMarket.market_id))
    )
    return list(dict.fromkeys([*session.exec(query), *alert.major_market_ids]))
