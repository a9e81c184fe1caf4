import jwt
import pytest
from sqlmodel import select

from app.domain.accounts.changes import get_account_topic
from app.domain.accounts.models import UserSession
from app.domain.accounts.sessions import issue_session_token
from app.features.auth.tasks import delete_expired_sessions


def get_status(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code


def test_sign_out_revokes_only_the_calling_session(client, scenario, services, session, settings):
    user = scenario.create_user()
    other_token = issue_session_token(session, settings, user.id, scenario.now)
    session.commit()

    assert client.delete("/me/session", headers=user.headers).status_code == 204

    assert (get_status(client, user.token), get_status(client, other_token)) == (401, 200)
    assert services.events.list_events(get_account_topic(user.id), "account")


def test_idle_session_expires(client, scenario):
    user = scenario.create_user()

    scenario.advance_time(days=90, run_tasks=False)

    assert get_status(client, user.token) == 401


def test_active_session_does_not_expire(client, scenario):
    user = scenario.create_user()

    for _ in range(6):
        scenario.advance_time(days=59, run_tasks=False)
        assert get_status(client, user.token) == 200


def test_only_expired_sessions_are_purged(scenario, services, session):
    scenario.create_user()
    scenario.advance_time(days=90, run_tasks=False)
    recent_user = scenario.create_user()

    delete_expired_sessions(services)

    assert session.exec(select(UserSession.user_id)).all() == [recent_user.id]


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_refused(client, scenario, key, algorithm):
    claims = jwt.decode(scenario.create_user().token, options={"verify_signature": False})

    assert get_status(client, jwt.encode(claims, key, algorithm)) == 401


def test_plans_report_the_enforced_limits(client, scenario):
    assert client.get("/plans", headers=scenario.create_user().headers).json() == {
        "free": {"boardLimit": 5, "weighInLimit": 1, "strongReadDelayMinutes": 60},
        "pro": {"boardLimit": 30, "weighInLimit": 8, "strongReadDelayMinutes": 0},
    }
