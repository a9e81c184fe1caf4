"""Stores socket events in the transaction that causes them, and publishes them after its commit.

Delivery is at least once, and in order within a topic.
"""

from collections.abc import Collection, Sequence
from operator import attrgetter

from sqlalchemy import ColumnElement, Executable, any_, bindparam, delete, select, text
from sqlmodel import Session, col

from app.domain.outbox.models import OutboxMessage
from app.services.container import Services
from app.services.publisher import Message

BATCH_SIZE = 2000
# The key in `Session.info` of the topics that the session has added messages to.
_TOPICS_KEY = "outbox_topics"

# psycopg escapes an array's elements in Python, which for JSON text takes longer than the insert.
_INSERT_STATEMENT = text("""
    INSERT INTO outbox_message (topic, payload)
    SELECT * FROM unnest(string_to_array(:topics, chr(10)), string_to_array(:payloads, chr(10)))
""")


def _build_take_statement(*conditions: ColumnElement[bool]) -> Executable:
    # A publisher waits for the row locks of an earlier one, which keeps each topic in order.
    oldest_ids = (
        select(col(OutboxMessage.id))
        .where(col(OutboxMessage.payload).is_not(None), *conditions)
        .order_by(col(OutboxMessage.id))
        .limit(BATCH_SIZE)
        .with_for_update()
    )
    return (
        delete(OutboxMessage)
        .where(col(OutboxMessage.id).in_(oldest_ids))
        .returning(col(OutboxMessage.id), col(OutboxMessage.topic), col(OutboxMessage.payload))
    )


_TAKE_ALL_STATEMENT = _build_take_statement()
_TAKE_TOPICS_STATEMENT = _build_take_statement(
    col(OutboxMessage.topic) == any_(bindparam("topics"))
)


def add_messages(session: Session, messages: Sequence[Message]) -> None:
    """Store `messages` in the caller's transaction, which `commit_and_publish` ends."""
    if not messages:
        return
    topics = [message.topic for message in messages]
    parameters = {
        "topics": "\n".join(topics),
        "payloads": "\n".join(message.payload for message in messages),
    }
    session.connection().execute(_INSERT_STATEMENT, parameters)
    session.info.setdefault(_TOPICS_KEY, set()).update(topics)


def commit_and_publish(services: Services, session: Session) -> None:
    session.commit()
    if topics := session.info.pop(_TOPICS_KEY, None):
        publish_messages(services, session, topics)


def publish_messages(
    services: Services, session: Session, topics: Collection[str] | None = None
) -> None:
    """Publish and delete the stored messages of `topics`, or all; keep them if Redis fails."""
    statement = _TAKE_ALL_STATEMENT if topics is None else _TAKE_TOPICS_STATEMENT
    parameters = {} if topics is None else {"topics": list(topics)}
    while True:
        rows = session.connection().execute(statement, parameters).all()
        messages = [Message(row.topic, row.payload) for row in sorted(rows, key=attrgetter("id"))]
        if not services.events.publish(messages):
            session.rollback()
            return
        session.commit()
        if len(messages) < BATCH_SIZE:
            return
