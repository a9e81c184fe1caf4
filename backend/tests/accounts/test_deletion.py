import pytest
from sqlalchemy import text

from app.domain.accounts.changes import get_account_topic
from app.domain.accounts.models import User
from app.wiring.models import metadata
from tests.support.sign_in import SignInDriver
from tests.support.store import subscribe


def list_tables_containing(session, value):
    return [
        name
        for name in metadata.tables
        if session.scalar(
            text(f'SELECT count(*) FROM "{name}" AS row WHERE strpos(row::text, :value) > 0'),
            {"value": str(value)},
        )
    ]


def test_no_table_or_upload_refers_to_a_deleted_user(client, scenario, session, settings):
    user = scenario.create_user("pro", pins=["XAUUSD"])
    credential = SignInDriver(client).build_credential("google")
    client.post("/me/identities/google", json=credential, headers=user.headers).raise_for_status()
    subscribe(client, user)
    upload = {"file": ("watchlist.txt", b"EURUSD")}
    client.post("/watchlist", files=upload, headers=user.headers).raise_for_status()
    scenario.add_headline("XAUUSD")
    assert len(list_tables_containing(session, user.id)) >= 6
    assert list(settings.upload_directory.iterdir())

    assert client.delete("/me", headers=user.headers).status_code == 204

    for value in (user.id, "trader@example.com", "subject-1"):
        assert list_tables_containing(session, value) == []
    assert list(settings.upload_directory.iterdir()) == []


def test_every_user_column_cascades_from_the_account():
    columns = [
        column
        for table in metadata.tables.values()
        for column in table.columns
        if column.name == "user_id" or column.references(User.__table__.c.id)
    ]

    assert columns
    for column in columns:
        assert [key.ondelete for key in column.foreign_keys] == ["CASCADE"], column


def test_deletion_refuses_the_old_token_and_notifies_the_sockets(client, scenario, services):
    user = scenario.create_user()

    client.delete("/me", headers=user.headers)

    assert client.get("/me", headers=user.headers).status_code == 401
    assert services.events.list_events(get_account_topic(user.id), "account")


def test_deletion_keeps_other_users(client, scenario):
    user, other_user = (scenario.create_user(pins=["XAUUSD"]) for _ in range(2))

    client.delete("/me", headers=user.headers)

    assert len(client.get("/board", headers=other_user.headers).json()["entries"]) == 1


def test_signing_in_after_deletion_starts_a_new_account(client):
    credential = SignInDriver(client).build_credential("google")
    first_result = client.post("/auth/google", json=credential).json()
    client.delete("/me", headers={"Authorization": f"Bearer {first_result['token']}"})

    second_result = client.post("/auth/google", json=credential).json()

    assert second_result["user"]["id"] != first_result["user"]["id"]


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/me", "account_deleted"), ("/me/session", "unauthorized")]
)
def test_repeated_deletion_reports_whether_the_account_is_deleted(
    client, scenario, path, expected_code
):
    user = scenario.create_user()
    client.delete(path, headers=user.headers).raise_for_status()

    response = client.delete("/me", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (401, expected_code)
