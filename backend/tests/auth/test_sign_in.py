from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from app.core.enums import Provider
from app.domain.accounts.models import Identity, User
from tests.support.sign_in import replace_services

PROVIDERS = ["apple", "google", "telegram"]


@pytest.mark.parametrize("provider", PROVIDERS)
def test_code_flow_creates_a_free_user_with_a_session(client, driver, provider):
    response = client.post(f"/auth/{provider}", json=driver.request_code(provider))

    result = response.json()
    me = client.get("/me", headers={"Authorization": f"Bearer {result['token']}"}).json()
    assert me == result["user"]
    assert me["plan"] == "free"


@pytest.mark.parametrize("provider", PROVIDERS)
def test_second_sign_in_returns_the_same_user(client, driver, provider):
    credential = driver.build_credential(provider)

    results = [client.post(f"/auth/{provider}", json=credential).json() for _ in range(2)]

    assert results[0]["user"]["id"] == results[1]["user"]["id"]
    assert results[0]["token"] != results[1]["token"]


def test_parallel_first_sign_ins_create_one_user(client, driver, session):
    credential = driver.build_credential("google")

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: client.post("/auth/google", json=credential), range(4))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(session.exec(select(User)).all()) == 1


def test_same_email_at_two_providers_makes_two_users(client, driver):
    user_ids = {
        client.post(f"/auth/{provider}", json=driver.build_credential(provider)).json()["user"][
            "id"
        ]
        for provider in ("apple", "google")
    }

    assert len(user_ids) == 2


def test_each_provider_stores_only_what_it_needs(driver, session):
    for provider in PROVIDERS:
        driver.sign_in(provider, "free")

    identities = {identity.provider: identity for identity in session.exec(select(Identity))}
    assert [name for name, row in identities.items() if row.refresh_token] == [Provider.APPLE]
    assert identities[Provider.GOOGLE].email == "free-trader@example.com"
    assert identities[Provider.TELEGRAM].telegram_user_id == 1002


def test_telegram_user_id_may_have_52_bits(client, driver, session):
    client.post("/auth/telegram", json=driver.build_credential("telegram", id=2**52 - 1))

    assert session.exec(select(Identity)).one().telegram_user_id == 2**52 - 1


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [("true", "trader@example.com"), ("false", None), (False, None), (None, None)],
)
def test_only_a_verified_email_is_stored(client, driver, session, email_verified, expected_email):
    client.post("/auth/apple", json=driver.build_credential("apple", email_verified=email_verified))

    assert session.exec(select(Identity)).one().email == expected_email


def test_email_survives_a_sign_in_without_one(client, driver, session):
    client.post("/auth/apple", json=driver.build_credential("apple"))
    client.post("/auth/apple", json=driver.build_credential("apple", email=None))

    assert session.exec(select(Identity)).one().email == "trader@example.com"


def test_code_works_once(client, driver):
    credential = driver.request_code("google")
    client.post("/auth/google", json=credential)

    assert client.post("/auth/google", json=credential).json()["code"] == "invalid_credential"


@pytest.mark.parametrize(
    ("provider", "change"),
    [
        ("google", {"codeVerifier": "another-verifier"}),
        ("telegram", {"codeVerifier": None}),
        ("apple", {"nonce": "another-nonce"}),
        ("google", {"nonce": "another-nonce"}),
    ],
)
def test_code_is_refused_without_the_app_secrets(client, driver, provider, change):
    response = client.post(f"/auth/{provider}", json=driver.request_code(provider) | change)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_credential")


@pytest.mark.parametrize(
    "body",
    [
        {"nonce": "n"},
        {"nonce": "n", "code": "c", "idToken": "t"},
        {"nonce": "n", "code": "\x00"},
        {"nonce": "n", "idToken": "t" * 10_000},
        {"idToken": "t"},
    ],
)
def test_malformed_credential_is_refused(client, body):
    assert client.post("/auth/google", json=body).status_code == 422


def test_provider_outage_returns_503(client, driver):
    credential = driver.request_code("google")
    driver.is_provider_down = True

    response = client.post("/auth/google", json=credential)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


def test_provider_urls_follow_the_host_that_the_phone_used(client):
    option = client.get("/auth/providers", headers={"Host": "192.168.1.20:8000"}).json()["items"][0]

    assert option["authorizeUrl"] == "http://192.168.1.20:8000/dev/oidc/apple/authorize"
    assert option["redirectUri"] == "http://192.168.1.20:8000/auth/apple/callback"


def test_public_url_overrides_the_request_host(client, settings):
    public_settings = settings.model_copy(update={"public_url": "https://heft.example/api"})
    replace_services(client, settings=public_settings)

    option = client.get("/auth/providers").json()["items"][0]

    assert option["redirectUri"] == "https://heft.example/api/auth/apple/callback"


def test_pro_test_account_is_one_user_at_every_provider(client, driver):
    sessions = [driver.sign_in(provider, "pro") for provider in PROVIDERS]

    assert len({client.get("/me", headers=headers).json()["id"] for headers in sessions}) == 1
    board = client.get("/board", headers=sessions[0]).json()
    assert (len(board["entries"]), board["boardLimit"]) == (12, 30)
