"""Arranges users, news, prices and time for a test."""

import json
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import select

from app.domain.accounts.plans import Plan
from app.domain.accounts.sessions import Viewer
from app.domain.outbox.service import commit_and_publish
from app.domain.reads.models import Read, ReadKind
from app.features.board.service import pin_markets
from app.scoring.types import Direction
from dev import scenario as dev_scenario
from dev.inline_tasks import run_scheduled_tasks

# Tuesday 10:14 in New York, when every desk runs and US exchanges are open.
START_TIME = datetime(2027, 1, 12, 15, 14, tzinfo=UTC)


class RecordingPublisher:
    """Keeps each message, and passes it on to Redis."""

    def __init__(self, publisher):
        self._publisher = publisher
        self.messages = []

    def publish(self, messages):
        self.messages.extend(messages)
        return self._publisher.publish(messages)

    def list_events(self, topic, event_type):
        events = [
            json.loads(message.payload) for message in self.messages if message.topic == topic
        ]
        return [event for event in events if event["type"] == event_type]


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


class Scenario:
    def __init__(self, services):
        self.services = services

    @property
    def now(self):
        return self.services.clock.now()

    def create_user(self, plan="free", pins=()):
        user_id, token = dev_scenario.create_user(self.services, Plan(plan))
        with self.services.open_session() as session:
            pin_markets(session, Viewer(user_id, Plan(plan)), pins, self.now)
            commit_and_publish(self.services, session)
        return SignedInUser(user_id, token)

    def set_plan(self, user, plan):
        dev_scenario.set_plan(self.services, user.id, Plan(plan))

    def add_headline(self, symbol, direction="bull", strength=60, relevance=1.0, title=None):
        title = title or f"A {direction} sample of strength {strength}"
        return dev_scenario.add_headline(
            self.services, symbol, title, Direction(direction), strength, relevance
        )

    def add_price(self, symbol, price):
        dev_scenario.add_price(self.services, symbol, Decimal(str(price)))

    def set_time(self, time, run_tasks=True):
        self.services.clock.fix_time(time)
        if run_tasks:
            run_scheduled_tasks(self.services)

    def advance_time(self, run_tasks=True, **duration):
        self.set_time(self.now + timedelta(**duration), run_tasks)

    def list_reads(self, symbol, kind="strong"):
        """Return the market's reads, oldest first."""
        with self.services.open_session() as session:
            return session.exec(
                select(Read)
                .where(Read.market_id == symbol, Read.kind == ReadKind(kind))
                .order_by(Read.posted_at, Read.id)
            ).all()
