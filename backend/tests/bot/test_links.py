import pytest
from sqlmodel import select

from app.core.enums import Provider
from app.delivery.bot import replies
from app.delivery.bot.models import TelegramLinkCode
from app.domain.accounts.changes import get_account_topic
from app.domain.accounts.models import Identity


def get_status(client, user):
    return client.get("/me/telegram", headers=user.headers).json()["status"]


def create_invitation(client, user):
    return client.post("/me/telegram/invitation", headers=user.headers).json()


def add_telegram_identity(session, scenario, user, chat):
    session.add(
        Identity(
            provider=Provider.TELEGRAM,
            subject="subject",
            user_id=user.id,
            telegram_user_id=chat.id,
            created_at=scenario.now,
        )
    )
    session.commit()


def add_google_identity(session, scenario, user):
    session.add(
        Identity(
            provider=Provider.GOOGLE, subject="subject", user_id=user.id, created_at=scenario.now
        )
    )
    session.commit()


def test_code_links_the_chat_and_notifies_the_app(client, services, scenario, chat):
    user = scenario.create_user()
    assert get_status(client, user) == "unlinked"

    assert "is linked" in chat.link(user)

    assert get_status(client, user) == "linked"
    assert len(services.events.list_events(get_account_topic(user.id), "account")) == 1


def test_invitation_url_starts_the_bot_with_the_code(client, scenario):
    invitation = create_invitation(client, scenario.create_user())

    assert invitation["url"].endswith(f"/heft_dev_bot?start={invitation['code']}")


def test_code_is_stored_only_as_a_hash(client, session, scenario):
    code = create_invitation(client, scenario.create_user())["code"]

    assert code not in session.exec(select(TelegramLinkCode)).one().model_dump_json()


def test_typed_code_ignores_letter_case(client, scenario, chat):
    code = create_invitation(client, scenario.create_user())["code"]

    assert "is linked" in chat.send(f"/start {code.lower()}")


def test_code_works_once(client, scenario, chat, open_chat):
    code = create_invitation(client, scenario.create_user())["code"]
    chat.send(f"/start {code}")

    assert open_chat(2).send(f"/start {code}") == replies.INVALID_CODE


def test_code_expires_after_ten_minutes(client, scenario, chat):
    code = create_invitation(client, scenario.create_user())["code"]

    scenario.advance_time(minutes=10, run_tasks=False)

    assert chat.send(f"/start {code}") == replies.INVALID_CODE


def test_new_code_replaces_the_previous_one(client, scenario, chat):
    user = scenario.create_user()
    code = create_invitation(client, user)["code"]

    create_invitation(client, user)

    assert chat.send(f"/start {code}") == replies.INVALID_CODE


def test_start_links_a_user_who_signed_in_with_telegram(session, scenario, chat):
    add_telegram_identity(session, scenario, scenario.create_user(pins=["WTI"]), chat)

    chat.send("/start")

    assert "WTI" in chat.send("/board")


def test_unlinked_chat_is_told_how_to_link(chat):
    assert {chat.send(text) for text in ["/start", "/board", "/add gold", "/stop", "hi"]} == {
        replies.NOT_LINKED
    }


def test_chat_moves_to_the_account_that_linked_it_last(client, chat, link_user):
    first_user, second_user = link_user(), link_user()

    assert get_status(client, first_user) == "unlinked"
    assert get_status(client, second_user) == "linked"


def test_account_moves_to_the_chat_that_linked_it_last(chat, open_chat, link_user):
    open_chat(2).link(link_user())

    assert chat.send("/board") == replies.NOT_LINKED


@pytest.mark.parametrize("path", ["/me/telegram", "/me/identities/telegram"])
def test_unlinking_in_the_app_revokes_all_access(client, session, scenario, chat, link_user, path):
    user = link_user()
    add_telegram_identity(session, scenario, user, chat)
    add_google_identity(session, scenario, user)
    unused_code = create_invitation(client, user)["code"]

    client.delete(path, headers=user.headers).raise_for_status()

    assert chat.send(f"/start {unused_code}") == replies.INVALID_CODE
    assert [chat.send("/start"), chat.send("/board")] == [replies.NOT_LINKED] * 2
    assert get_status(client, user) == "unlinked"


def test_unlinking_another_provider_keeps_the_chat(client, session, scenario, chat, link_user):
    user = link_user()
    add_telegram_identity(session, scenario, user, chat)
    add_google_identity(session, scenario, user)

    client.delete("/me/identities/google", headers=user.headers).raise_for_status()

    assert get_status(client, user) == "linked"


def test_new_code_links_a_disconnected_chat(client, chat, link_user):
    user = link_user()
    client.delete("/me/telegram", headers=user.headers)

    assert "is linked" in chat.link(user)


def test_deleted_account_leaves_the_chat_unlinked(client, chat, link_user):
    client.delete("/me", headers=link_user().headers).raise_for_status()

    assert chat.send("/board") == replies.NOT_LINKED


def test_server_without_a_bot_reports_it(client, settings, scenario, chat):
    settings.telegram_bot = None
    user = scenario.create_user()

    assert get_status(client, user) == "unavailable"
    assert create_invitation(client, user)["code"] == "bot_unavailable"
    assert chat.post_update().status_code == 401
