from dataclasses import replace
from unittest.mock import Mock

import pytest
from sqlmodel import delete, select

from app.delivery.alerts.models import DeviceToken
from app.domain.accounts.models import UserSession
from app.domain.accounts.sessions import issue_session_token


def register_token(client, user, token, platform="ios"):
    body = {"token": token, "platform": platform}
    return client.put("/me/device-token", json=body, headers=user.headers)


def list_tokens(session):
    return session.exec(select(DeviceToken.user_id, DeviceToken.token)).all()


def test_token_is_stored_and_passed_to_the_push_service(
    client, services, session, scenario, monkeypatch
):
    monkeypatch.setattr(services.push, "register_token", Mock())
    user = scenario.create_user()

    assert register_token(client, user, "token-a", "android").status_code == 204

    assert list_tokens(session) == [(user.id, "token-a")]
    services.push.register_token.assert_called_once_with(user.id, "token-a", "android")


def test_new_token_replaces_the_sessions_previous_one(client, session, scenario):
    user = scenario.create_user()

    for token in ["token-a", "token-b", "token-b"]:
        register_token(client, user, token)

    assert list_tokens(session) == [(user.id, "token-b")]


def test_token_moves_to_the_account_that_registered_it_last(client, session, scenario):
    first_user, second_user = scenario.create_user(), scenario.create_user()

    register_token(client, first_user, "token-a")
    register_token(client, second_user, "token-a")

    assert list_tokens(session) == [(second_user.id, "token-a")]


def test_token_is_deleted_with_its_session(client, session, scenario):
    register_token(client, scenario.create_user(), "token-a")

    session.exec(delete(UserSession))

    assert list_tokens(session) == []


@pytest.mark.parametrize(
    ("token", "platform"),
    [("", "ios"), ("a\x00", "ios"), ("a\n", "ios"), ("a" * 2049, "ios"), ("a", "web")],
    ids=["empty", "NUL", "line feed", "too long", "unknown platform"],
)
def test_invalid_registration_is_refused(client, scenario, token, platform):
    assert register_token(client, scenario.create_user(), token, platform).status_code == 422


def sign_in_again(services, user):
    with services.open_session() as session:
        token = issue_session_token(session, services.settings, user.id, services.clock.now())
        session.commit()
    return replace(user, token=token)


def test_a_push_is_sent_to_each_device_that_is_still_signed_in(
    client, services, session, scenario, list_pushes
):
    user = scenario.create_user("pro", ["WTI"])
    logins = {name: sign_in_again(services, user) for name in ("tablet", "left", "expired", "sold")}
    for name, login in {"phone": user, **logins}.items():
        register_token(client, login, name)
    client.delete("/me/session", headers=logins["left"].headers)
    register_token(client, scenario.create_user(), "sold")
    expired_session_id = session.get_one(DeviceToken, "expired").session_id
    session.get_one(UserSession, expired_session_id).expires_at = scenario.now
    session.commit()

    scenario.add_headline("WTI")

    assert sorted(list_pushes(user)[0].tokens) == ["phone", "tablet"]
