from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller
from sqlmodel import select

from app.core.enums import Provider
from app.core.mail_settings import SmtpSettings
from app.domain.accounts.models import Identity
from app.features.mail.models import MailKind, OutgoingMail
from app.features.mail.outbox import queue_mail
from app.features.mail.tasks import send_pending_mail
from tests.support.processes import find_free_port
from tests.support.sign_in import replace_services
from tests.support.store import end_subscription, submit_receipt, subscribe

STARTED_SUBJECT = "Your Heft Pro trial has started"
ENDING_SUBJECT = "Your Heft Pro trial ends in two days"
DELETED_SUBJECT = "Your Heft account is deleted"


class Inbox:
    """An aiosmtpd handler."""

    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_subjects(self):
        return [message["Subject"] for message in self.messages]

    def get_last_body(self, subtype):
        parts = self.messages[-1].walk()
        return next(part for part in parts if part.get_content_subtype() == subtype).get_content()


@pytest.fixture
def settings(settings):
    smtp = SmtpSettings(
        host="127.0.0.1", port=find_free_port(), security="none", from_address="heft@example.com"
    )
    return settings.model_copy(update={"smtp": smtp})


@pytest.fixture
def inbox(settings):
    inbox = Inbox()
    controller = Controller(inbox, settings.smtp.host, settings.smtp.port, ready_timeout=60)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture
def create_user(scenario, session):
    def create_user(email="trader@example.com"):
        user = scenario.create_user()
        session.add(
            Identity(
                provider=Provider.GOOGLE,
                subject=str(user.id),
                user_id=user.id,
                email=email,
                created_at=scenario.now,
            )
        )
        session.commit()
        return user

    return create_user


def count_pending_mail(session):
    return len(session.exec(select(OutgoingMail)).all())


def test_trial_start_sends_one_mail_in_text_and_html(client, services, inbox, create_user):
    user = create_user()
    submit_receipt(client, user, subscribe(client, user))

    for _ in range(2):
        send_pending_mail(services)

    assert inbox.list_subjects() == [STARTED_SUBJECT]
    assert inbox.messages[0]["To"].addresses[0].addr_spec == "trader@example.com"
    for subtype in ("plain", "html"):
        assert "free until 19 January 2027 at 10:14 ET" in inbox.get_last_body(subtype)


def test_reminder_is_sent_once_two_days_before_the_end(client, scenario, inbox, create_user):
    subscribe(client, create_user())
    send_pending_mail(scenario.services)

    scenario.advance_time(days=5, seconds=-1)
    assert inbox.list_subjects() == [STARTED_SUBJECT]
    scenario.advance_time(seconds=1)
    scenario.advance_time(days=1)

    assert inbox.list_subjects() == [STARTED_SUBJECT, ENDING_SUBJECT]
    assert "then renews monthly" in inbox.get_last_body("plain")


def test_reminder_of_a_cancelled_trial_announces_no_charge(client, scenario, inbox, create_user):
    end_subscription(client, subscribe(client, create_user()), is_immediate=False)

    scenario.advance_time(days=5)

    assert "won’t be charged" in inbox.get_last_body("html")


def test_ended_trial_gets_no_reminder(client, scenario, inbox, create_user):
    end_subscription(client, subscribe(client, create_user()), is_immediate=True)

    scenario.advance_time(days=5)

    assert ENDING_SUBJECT not in inbox.list_subjects()


def test_deletion_sends_only_its_own_mail(client, services, session, inbox, create_user):
    user = create_user()
    subscribe(client, user)

    client.delete("/me", headers=user.headers)
    send_pending_mail(services)

    assert inbox.list_subjects() == [DELETED_SUBJECT]
    assert "does not stop store billing" in inbox.get_last_body("plain")
    assert count_pending_mail(session) == 0


def test_variables_are_escaped_in_html_only(services, session, inbox, create_user):
    queue_mail(services, session, create_user().id, MailKind.TRIAL_STARTED, trial_end="<b>&")
    session.commit()

    send_pending_mail(services)

    assert "&lt;b&gt;&amp;" in inbox.get_last_body("html")
    assert "<b>&." in inbox.get_last_body("plain")


def test_refused_mail_is_retried(client, scenario, inbox, create_user):
    subscribe(client, create_user())
    inbox.is_refusing = True
    send_pending_mail(scenario.services)

    inbox.is_refusing = False
    scenario.advance_time(minutes=10)

    assert inbox.list_subjects() == [STARTED_SUBJECT]


def test_mail_waits_a_day_for_an_unreachable_server(client, scenario, session, create_user):
    client.delete("/me", headers=create_user().headers)

    scenario.advance_time(hours=23)
    assert count_pending_mail(session) == 1
    scenario.advance_time(hours=2)
    assert count_pending_mail(session) == 0


@pytest.mark.parametrize("email", [None, "not an address", "a@example.com\r\nBcc: b@example.com"])
def test_nothing_fails_without_a_usable_address(
    client, services, session, inbox, create_user, email
):
    subscribe(client, create_user(email))

    send_pending_mail(services)

    assert (inbox.messages, count_pending_mail(session)) == ([], 0)


def test_nothing_fails_without_smtp_settings(client, settings, session, create_user):
    replace_services(client, settings=settings.model_copy(update={"smtp": None}))
    user = create_user()

    subscribe(client, user)

    assert client.delete("/me", headers=user.headers).status_code == 204
    assert count_pending_mail(session) == 0
