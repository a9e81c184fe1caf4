from sqlmodel import select

from app.domain.accounts.changes import get_account_topic
from app.domain.accounts.models import Identity
from app.features.auth.models import PendingRevocation
from app.features.auth.tasks import revoke_refresh_tokens
from dev.oidc.tokens import ProviderState


def link_provider(driver, headers, provider, **claims):
    credential = driver.build_credential(provider, **claims)
    return driver.client.post(f"/me/identities/{provider}", json=credential, headers=headers)


def test_linked_provider_signs_in_to_the_same_user(client, driver, scenario):
    user = scenario.create_user()

    response = link_provider(driver, user.headers, "google")

    assert response.json() == {"items": [{"provider": "google", "email": "trader@example.com"}]}
    result = client.post("/auth/google", json=driver.build_credential("google")).json()
    assert result["user"]["id"] == str(user.id)
    assert scenario.services.events.list_events(get_account_topic(user.id), "account")


def test_linking_again_changes_nothing(driver, scenario):
    user = scenario.create_user()

    responses = [link_provider(driver, user.headers, "google") for _ in range(2)]

    assert responses[0].json() == responses[1].json()


def test_identity_of_another_user_is_not_moved(driver, scenario, session):
    owner, other_user = scenario.create_user(), scenario.create_user()
    link_provider(driver, owner.headers, "google")

    response = link_provider(driver, other_user.headers, "google")

    assert (response.status_code, response.json()["code"]) == (409, "identity_in_use")
    assert session.exec(select(Identity)).one().user_id == owner.id


def test_user_has_one_account_per_provider(driver, scenario):
    user = scenario.create_user()
    link_provider(driver, user.headers, "google")

    response = link_provider(driver, user.headers, "google", sub="subject-2")

    assert (response.status_code, response.json()["code"]) == (409, "provider_already_linked")


def test_invalid_credential_is_not_reported_as_an_ended_session(driver, scenario):
    response = link_provider(driver, scenario.create_user().headers, "google", aud="another-app")

    assert response.status_code == 400


def test_last_identity_cannot_be_unlinked(client, driver):
    response = client.delete("/me/identities/google", headers=driver.sign_in("google"))

    assert (response.status_code, response.json()["code"]) == (409, "last_identity")


def test_unlinking_apple_revokes_its_token(client, driver, session, settings):
    headers = driver.sign_in("apple")
    refresh_token = session.exec(select(Identity.refresh_token)).one()
    link_provider(driver, headers, "google")

    response = client.delete("/me/identities/apple", headers=headers)
    revoke_refresh_tokens(driver.services)

    assert [item["provider"] for item in response.json()["items"]] == ["google"]
    assert ProviderState(settings).is_token_revoked(refresh_token)


def test_deletion_revokes_the_apple_token_after_an_outage(client, driver, session, settings):
    headers = driver.sign_in("apple")
    refresh_token = session.exec(select(Identity.refresh_token)).one()
    driver.is_provider_down = True
    assert client.delete("/me", headers=headers).status_code == 204
    revoke_refresh_tokens(driver.services)

    driver.is_provider_down = False
    revoke_refresh_tokens(driver.services)

    assert ProviderState(settings).is_token_revoked(refresh_token)
    assert session.exec(select(PendingRevocation)).all() == []
