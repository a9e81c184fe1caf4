import json
import time
from base64 import urlsafe_b64encode
from datetime import timedelta
from types import SimpleNamespace

import pytest
from joserfc import jwt
from joserfc.jwk import OctKey, RSAKey
from sqlmodel import select

from app.domain.accounts.models import User
from app.features.auth.signing_keys import MAX_KEY_AGE_SECONDS, MIN_FETCH_INTERVAL_SECONDS
from dev.oidc import tokens
from tests.support.scenario import START_TIME
from tests.support.sign_in import NONCE

INVALID_CLAIMS = {
    "expired": {"exp": START_TIME - timedelta(minutes=2)},
    "no expiry": {"exp": None},
    "issued in the future": {"iat": START_TIME + timedelta(minutes=5)},
    "wrong audience": {"aud": "another-app"},
    "wrong issuer": {"iss": "https://issuer.example"},
    "wrong nonce": {"nonce": "0" * 64},
    "unhashed nonce": {"nonce": NONCE},
    "no nonce": {"nonce": None},
    "no subject": {"sub": None},
    "NUL in subject": {"sub": "a\x00b"},
    "oversized id": {"id": 2**63},
}


@pytest.fixture(scope="module")
def other_key():
    return RSAKey.generate_key(2048, auto_kid=True)


def encode_segment(value):
    return urlsafe_b64encode(json.dumps(value).encode()).decode().rstrip("=")


def submit_token(client, id_token):
    return client.post("/auth/google", json={"idToken": id_token, "nonce": NONCE})


def assert_refused(response):
    assert (response.status_code, response.json()["code"]) == (400, "invalid_credential")


@pytest.mark.parametrize("overrides", INVALID_CLAIMS.values(), ids=INVALID_CLAIMS)
def test_every_provider_refuses_invalid_claims(client, driver, session, overrides):
    for provider in ("apple", "google", "telegram"):
        credential = driver.build_credential(provider, **overrides)
        assert_refused(client.post(f"/auth/{provider}", json=credential))

    assert session.exec(select(User)).all() == []


def test_google_issuer_may_lack_its_scheme(client, driver):
    credential = driver.build_credential("google", iss="accounts.google.com")

    assert client.post("/auth/google", json=credential).status_code == 200


def test_token_of_another_provider_is_refused(client, driver):
    assert_refused(client.post("/auth/google", json=driver.build_credential("apple")))


def test_wrong_signature_is_refused(client, driver, other_key):
    header = {"alg": "RS256", "kid": tokens.get_signing_key().kid}

    assert_refused(
        submit_token(client, jwt.encode(header, driver.build_claims("google"), other_key))
    )


def test_other_algorithms_are_refused(client, driver):
    key = tokens.get_signing_key()
    claims = driver.build_claims("google")
    payload = tokens.sign_id_token(claims).split(".")[1]

    for id_token in (
        jwt.encode({"alg": "HS256", "kid": key.kid}, claims, OctKey.generate_key()),
        jwt.encode({"alg": "RS512", "kid": key.kid}, claims, key, ["RS512"]),
        f"{encode_segment({'alg': 'none', 'kid': key.kid})}.{payload}.",
    ):
        assert_refused(submit_token(client, id_token))


@pytest.mark.parametrize(
    "id_token",
    [
        "not-a-token",
        "a.b.c",
        f"{encode_segment(['alg'])}.e30.AA",
        f"{encode_segment({'alg': ['RS256']})}.e30.AA",
        f"{encode_segment({'alg': 'RS256', 'kid': {}})}.e30.AA",
        f"{encode_segment({'alg': 'RS256', 'crit': 1})}.e30.AA",
    ],
)
def test_malformed_token_is_refused(client, driver, id_token):
    assert_refused(submit_token(client, id_token))


def test_unknown_key_ids_cause_one_fetch(client, driver, other_key):
    header = {"alg": "RS256", "kid": other_key.kid}
    id_token = jwt.encode(header, driver.build_claims("google"), other_key)

    for _ in range(3):
        assert_refused(submit_token(client, id_token))

    assert driver.requested_paths == ["/dev/oidc/google/keys"]


@pytest.fixture
def advance_cache_time(monkeypatch):
    """PyJWT's cache reads the monotonic clock."""

    def advance_cache_time(seconds):
        clock = SimpleNamespace(monotonic=lambda: time.monotonic() + seconds)
        monkeypatch.setattr("jwt.jwks_client.time", clock)
        monkeypatch.setattr("jwt.jwk_set_cache.time", clock)

    return advance_cache_time


def test_rotation_accepts_the_new_key_and_refuses_the_old(
    client, driver, other_key, monkeypatch, advance_cache_time
):
    old_credential = driver.build_credential("google")
    driver.sign_in("google")
    monkeypatch.setattr(tokens, "get_signing_key", lambda: other_key)
    advance_cache_time(MIN_FETCH_INTERVAL_SECONDS)

    assert client.post("/auth/google", json=driver.build_credential("google")).status_code == 200
    assert_refused(client.post("/auth/google", json=old_credential))


def test_withdrawn_key_expires_from_the_cache(
    client, driver, other_key, monkeypatch, advance_cache_time
):
    old_credential = driver.build_credential("google")
    driver.sign_in("google")
    monkeypatch.setattr(tokens, "get_signing_key", lambda: other_key)
    advance_cache_time(MAX_KEY_AGE_SECONDS + 1)

    assert_refused(client.post("/auth/google", json=old_credential))


def test_cached_keys_work_during_an_outage(client, driver, advance_cache_time):
    driver.sign_in("google")
    driver.is_provider_down = True
    advance_cache_time(MAX_KEY_AGE_SECONDS / 2)

    assert client.post("/auth/google", json=driver.build_credential("google")).status_code == 200
