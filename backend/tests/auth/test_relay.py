import httpx
import pytest

from app.core.settings import Settings
from app.features.auth.relay import is_return_uri_allowed


@pytest.mark.parametrize(("method", "argument"), [("GET", "params"), ("POST", "data")])
def test_callback_relays_only_code_and_state(client, method, argument):
    fields = {"code": "a&b=c", "state": "random.heft://auth", "id_token": "secret"}

    response = client.request(
        method, "/auth/apple/callback", follow_redirects=False, **{argument: fields}
    )

    location = response.headers["location"]
    assert response.status_code == 303
    assert location.startswith("heft://auth?")
    assert dict(httpx.URL(location).params) == {"code": "a&b=c", "state": "random.heft://auth"}


@pytest.mark.parametrize(
    "state",
    [
        "random",
        "random.https://other.example/auth",
        "random.heft://auth/other",
        "random.heft://auth@other.example",
        "random.http://localhost.other.example/auth",
        "random.http://localhost:80@other.example/auth",
        "random.http://10.0.0.1.other.example/auth",
    ],
)
def test_return_uri_outside_the_allow_list_is_refused(client, state):
    response = client.get(
        "/auth/google/callback", params={"code": "c", "state": state}, follow_redirects=False
    )

    assert (response.status_code, response.json()["code"]) == (400, "return_uri_not_allowed")


@pytest.mark.parametrize(
    "return_uri",
    ["exp://192.168.1.20:8081/--/auth", "http://localhost:8081/auth", "http://127.0.0.1:4123/auth"],
)
def test_only_dev_settings_allow_expo_go_and_localhost(settings, return_uri):
    production_settings = Settings(
        **settings.model_dump(include={"database_url", "redis_url", "session_secret"})
    )

    assert is_return_uri_allowed(settings, return_uri)
    assert not is_return_uri_allowed(production_settings, return_uri)
