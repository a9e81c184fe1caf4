import pytest
from sqlmodel import select

from app.delivery.realtime.topics import get_market_topic
from app.domain.accounts.changes import get_account_topic, get_user_topic
from app.domain.outbox import service as outbox
from app.domain.outbox.models import OutboxMessage
from app.services.publisher import Message
from app.workflows.pipeline.tasks import publish_outbox
from tests.support.sockets import open_socket, receive_events

GOLD_TOPIC = get_market_topic("XAUUSD", "pro")


@pytest.fixture
def fail_publishes(services, monkeypatch):
    """Return a function that makes every publish fail until `monkeypatch.undo()`."""
    return lambda: monkeypatch.setattr(services.events, "publish", lambda _messages: False)


def list_story_titles(events):
    return [event["read"]["title"] for event in events if event["read"]["kind"] == "story"]


def test_each_event_of_a_failed_publish_reaches_the_socket_once(
    client, scenario, services, fail_publishes, monkeypatch
):
    titles = ["First story", "Second story", "Third story"]
    with open_socket(client, scenario.create_user("pro"), ["XAUUSD"]) as socket:
        fail_publishes()
        for title in titles:
            scenario.add_headline("XAUUSD", title=title)
        monkeypatch.undo()

        publish_outbox(services)
        publish_outbox(services)

        assert list_story_titles(receive_events(services, socket, "read")) == titles


def test_an_unpublished_event_precedes_the_next_of_its_topic(
    scenario, services, fail_publishes, monkeypatch
):
    fail_publishes()
    scenario.add_headline("XAUUSD", "bull", 40)
    monkeypatch.undo()

    scenario.add_headline("XAUUSD", "bear", 60)

    events = services.events.list_events(GOLD_TOPIC, "state")
    assert [event["row"]["netWeight"] for event in events] == [100, -20]


def test_board_and_account_events_survive_a_failed_publish(
    client, scenario, services, fail_publishes, monkeypatch
):
    user = scenario.create_user()
    fail_publishes()
    client.put("/board/WTI", headers=user.headers)
    scenario.set_plan(user, "pro")
    monkeypatch.undo()

    publish_outbox(services)

    assert services.events.messages == [
        Message(get_user_topic(user.id), '{"type":"board"}'),
        Message(get_account_topic(user.id), '{"type":"account"}'),
    ]


def test_a_rolled_back_transaction_publishes_nothing(services, session):
    outbox.add_messages(session, [Message("topic", "{}")])
    session.rollback()

    outbox.commit_and_publish(services, session)

    assert services.events.messages == []


def test_a_backlog_of_several_batches_is_published_in_order(services, session):
    messages = [Message("topic", str(index)) for index in range(outbox.BATCH_SIZE + 1)]
    outbox.add_messages(session, messages)

    outbox.commit_and_publish(services, session)

    assert services.events.messages == messages


def test_the_outbox_is_empty_after_the_unlock(scenario, session):
    scenario.add_headline("XAUUSD")

    scenario.advance_time(hours=1)

    assert session.exec(select(OutboxMessage)).all() == []
