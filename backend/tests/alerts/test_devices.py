from unittest.mock import Mock

import pytest
from sqlmodel import delete, select

from app.delivery.alerts.models import DeviceToken
from app.domain.accounts.models import UserSession


def register_token(client, user, token, platform="ios"):
    body = {"token": token, "platform": platform}
    return client.put("/me/device-token", json=body, headers=user.headers)


def list_tokens(session):
    return session.exec(select(DeviceToken.user_id, DeviceToken.token)).all()


def test_token_is_stored_and_handed_to_the_push_service(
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
