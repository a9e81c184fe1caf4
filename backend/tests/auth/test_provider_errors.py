"""The token, key and revocation endpoints, with responses in the providers' documented formats."""

from base64 import b64encode
from urllib.parse import parse_qsl

import httpx
import pytest
from structlog.testing import capture_logs

from app.features.auth.tasks import revoke_refresh_tokens
from dev.oidc.clients import CLIENT_SECRET
from tests.support.sign_in import replace_services

CREDENTIAL = {"code": "the-code", "codeVerifier": "the-verifier", "nonce": "the-nonce"}


def stub_provider(client, response):
    """Return the list of the requests that receive `response`."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return response

    transport = httpx.MockTransport(handle_request)
    replace_services(client, http_client=httpx.Client(transport=transport))
    return requests


def submit_code(client, provider, response):
    """Return the API's response and the events that it logged, as (event, level) pairs."""
    stub_provider(client, response)
    with capture_logs() as logs:
        result = client.post(f"/auth/{provider}", json=CREDENTIAL)
    return result, [(log["event"], log["log_level"]) for log in logs if "provider" in log]


@pytest.mark.parametrize(
    ("provider", "status", "error"),
    [
        ("apple", 400, "invalid_client"),
        ("apple", 400, "unauthorized_client"),
        ("apple", 400, "invalid_request"),
        ("apple", 400, "unsupported_grant_type"),
        ("google", 401, "invalid_client"),
        ("google", 401, "deleted_client"),
        ("google", 400, "redirect_uri_mismatch"),
        ("telegram", 200, "invalid_client"),
    ],
)
def test_refused_client_is_the_operators_fault(client, provider, status, error):
    response, logs = submit_code(client, provider, httpx.Response(status, json={"error": error}))

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
    assert f"{error}. Check {provider.upper()}_SIGN_IN" in response.json()["message"]
    assert logs == [("provider_misconfigured", "error")]


@pytest.mark.parametrize("provider", ["apple", "google", "telegram"])
def test_refused_code_is_an_invalid_credential(client, provider):
    body = {"error": "invalid_grant", "error_description": "The code has expired."}

    response, logs = submit_code(client, provider, httpx.Response(400, json=body))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_credential")
    assert logs == [("code_refused", "info")]


@pytest.mark.parametrize(
    "provider_response",
    [
        httpx.Response(503, text="<html>Service Unavailable</html>"),
        httpx.Response(429, text="Too Many Requests"),
        httpx.Response(400, text="<html>Bad Request</html>"),
        httpx.Response(400, json={"error": "temporarily_unavailable"}),
        httpx.Response(200, text="<html></html>"),
        httpx.Response(200, json={"access_token": "no-id-token"}),
    ],
)
def test_unusable_token_response_is_an_outage(client, provider_response):
    response, logs = submit_code(client, "google", provider_response)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
    assert logs == [("provider_unavailable", "warning")]


@pytest.mark.parametrize(
    "keys_response",
    [
        httpx.Response(500),
        httpx.Response(200, text="<html></html>"),
        httpx.Response(200, json=[]),
        httpx.Response(200, json={"keys": []}),
    ],
)
def test_unusable_key_set_is_an_outage(client, driver, keys_response):
    credential = driver.build_credential("google")
    stub_provider(client, keys_response)

    assert client.post("/auth/google", json=credential).status_code == 503


@pytest.mark.parametrize(
    ("provider", "expected_fields"),
    [
        ("apple", ["client_secret"]),
        ("google", ["client_secret", "code_verifier"]),
        ("telegram", ["code_verifier"]),
    ],
)
def test_token_request_has_each_documented_field_once(client, provider, expected_fields):
    requests = stub_provider(client, httpx.Response(503))

    client.post(f"/auth/{provider}", json=CREDENTIAL)

    fields = [name for name, _value in parse_qsl(requests[0].content.decode())]
    assert sorted(fields) == sorted(
        ["grant_type", "code", "redirect_uri", "client_id", *expected_fields]
    )


def test_telegram_receives_the_secret_by_basic_authentication(client):
    requests = stub_provider(client, httpx.Response(503))

    client.post("/auth/telegram", json=CREDENTIAL)

    expected_credentials = b64encode(f"1000001:{CLIENT_SECRET}".encode()).decode()
    assert requests[0].headers["Authorization"] == f"Basic {expected_credentials}"


def test_refused_revocation_is_logged_as_an_error_and_retried(client, driver):
    client.delete("/me", headers=driver.sign_in("apple")).raise_for_status()
    requests = stub_provider(client, httpx.Response(400, json={"error": "invalid_client"}))

    with capture_logs() as logs:
        for _ in range(2):
            revoke_refresh_tokens(client.app.state.services)

    assert len(requests) == 2
    assert {(log["event"], log["log_level"]) for log in logs} == {("revocation_failed", "error")}
