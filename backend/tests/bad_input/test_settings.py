import pytest
from fastapi.testclient import TestClient

from app.core.settings import Settings, load_settings
from app.services.rate_limit import RateLimiter
from tests.support.sign_in import replace_services

VALID_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/heft",
    "REDIS_URL": "redis://localhost",
    "SESSION_SECRET": "0123456789abcdef" * 4,
}


@pytest.mark.parametrize(
    ("name", "value", "expected_line"),
    [
        ("DATABASE_URL", "", "DATABASE_URL: not set"),
        ("DATABASE_URL", "mysql://user:hidden@localhost", "DATABASE_URL: expected postgresql://"),
        ("DATABASE_URL", "hidden", "DATABASE_URL: expected postgresql://"),
        ("REDIS_URL", "redis://user:hidden/part@localhost", "REDIS_URL: expected redis://"),
        ("SESSION_SECRET", "hidden", "SESSION_SECRET: expected at least 32 random characters"),
        ("WRITE_RATE_LIMIT", "hidden", "WRITE_RATE_LIMIT: expected a count and a period"),
        ("LOG_LEVEL", "hidden", "LOG_LEVEL: Input should be 'DEBUG'"),
        ("WEB_ORIGINS", "https://hidden.example", "WEB_ORIGINS: expected JSON"),
        ("TRUSTED_PROXIES", '["hidden"]', "TRUSTED_PROXIES__0: value is not a valid"),
        ("GOOGLE_SIGN_IN__CLIENT_SECRET", "hidden", "GOOGLE_SIGN_IN__CLIENT_ID: not set"),
    ],
)
def test_invalid_setting_is_named_without_its_value(
    monkeypatch, tmp_path, name, value, expected_line
):
    monkeypatch.chdir(tmp_path)
    for variable in (VALID_VARIABLES | {name: value}).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit) as error:
        load_settings(Settings)

    _heading, line = str(error.value).splitlines()
    assert line.startswith(expected_line)
    assert "hidden" not in line


@pytest.mark.parametrize("address", ["10.0.0.1", "203.0.113.1"], ids=["proxy", "client"])
def test_a_peer_that_forwards_no_address_is_limited_by_its_own(client, settings, address):
    settings = settings.model_copy(
        update={"public_url": "https://heft.example", "public_rate_limit": "1/hour"}
    )
    replace_services(client, settings=settings, rate_limiter=RateLimiter(settings))
    peer_client = TestClient(client.app, client=(address, 50000))

    statuses = [peer_client.get("/auth/providers").status_code for _ in range(2)]

    assert statuses == [200, 429]
