"""Runs one scenario twice, the second time with the locked read's payload altered."""

import re
from decimal import Decimal

import pytest

from app.delivery.realtime.topics import get_market_topic
from app.domain.accounts.changes import get_user_topic
from app.domain.accounts.plans import Plan
from app.domain.reads import posting
from app.domain.reads.models import ReadKind, TriggerType
from app.domain.reads.storage import store_reads
from app.scoring.types import Direction
from dev.database import clear_database
from tests.support.scenario import START_TIME

# With or without hyphens, as in an idempotency key.
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-?[0-9a-f]{4}){3}-?[0-9a-f]{12}")


def alter_locked_payload(read):
    if read.kind == ReadKind.STRONG and read.posted_at > START_TIME:
        read.direction = Direction.BULL
        read.strength = 7
        read.net_weight = 77
        read.total_weight = 7
        read.trigger_type = TriggerType.EXPIRY
        read.title = "An altered title"
        read.price_at_read = Decimal(7)
        read.target_move_pct = Decimal(7)
        read.is_repeat = True
        read.was_market_closed = True


def store_altered_reads(session, new_reads):
    for new in new_reads:
        alter_locked_payload(new.read)
    store_reads(session, new_reads)


def list_get_paths(client, read_id, headline_id):
    """Return every GET route of the product, so that a new route is covered without an edit."""
    parameters = {"symbol": "AAPL", "desk": "stocks", "provider": "google"}
    parameters |= {"read_id": read_id, "headline_id": headline_id, "brief_id": read_id}
    paths = [
        path.format(**parameters)
        for path, operations in client.app.openapi()["paths"].items()
        if "get" in operations and not path.startswith("/dev")
    ]
    return [*paths, "/timeline?kind=strong", "/timeline?kind=superseded"]


@pytest.fixture
def collect_output(client, scenario, services):
    """Return all that a user receives while a reversal is in its first hour."""

    def collect_output(plan):
        clear_database(services.engine)
        scenario.set_time(START_TIME, run_tasks=False)
        services.events.messages.clear()
        user = scenario.create_user(plan, ["AAPL"])
        scenario.add_price("AAPL", 200)
        scenario.add_headline("AAPL", "bull", 35)
        scenario.advance_time(minutes=90)
        scenario.add_price("AAPL", 201)
        headline_id = scenario.add_headline("AAPL", "bear", 100)
        scenario.advance_time(minutes=59, seconds=59)
        scenario.add_price("AAPL", 197)

        read_id = scenario.list_reads("AAPL")[-1].id
        topics = {get_market_topic("AAPL", Plan(plan)), get_user_topic(user.id)}
        texts = [
            *(
                f"{path} {client.get(path, headers=user.headers).text}"
                for path in list_get_paths(client, read_id, headline_id)
            ),
            *(message.payload for message in services.events.messages if message.topic in topics),
            *(push.model_dump_json() for push in services.push.list_pushes(user.id)),
        ]
        return [UUID_PATTERN.sub("<id>", text) for text in texts]

    return collect_output


@pytest.fixture
def collect_altered_output(collect_output, monkeypatch):
    def collect_altered_output(plan):
        with monkeypatch.context() as patch:
            patch.setattr(posting, "store_reads", store_altered_reads)
            return collect_output(plan)

    return collect_altered_output


def test_a_locked_payload_changes_nothing_for_a_free_user(collect_output, collect_altered_output):
    assert collect_altered_output("free") == collect_output("free")


def test_the_altered_payload_does_reach_a_pro_user(collect_altered_output):
    assert any("An altered title" in text for text in collect_altered_output("pro"))


def test_pro_sees_a_read_that_is_stamped_after_the_request_time(client, scenario):
    user = scenario.create_user("pro", pins=["XAUUSD"])
    scenario.add_headline("XAUUSD", "bull", 40)
    scenario.add_headline("XAUUSD", "bear", 100)
    scenario.advance_time(run_tasks=False, milliseconds=-1)

    detail = client.get("/markets/XAUUSD", headers=user.headers).json()
    superseded = client.get("/timeline?kind=superseded", headers=user.headers).json()["items"]

    assert detail["strongRead"]["isLocked"] is False
    assert [read["direction"] for read in superseded] == ["bull"]
