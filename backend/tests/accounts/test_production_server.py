"""The server as `python -m app.cli api` builds it, without stand-ins."""

import re
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from app.core.settings import Settings
from app.main import create_app
from app.services.identity_providers import create_identity_providers
from app.wiring.production import create_services
from dev.api import create_dev_app
from tests.support.store import create_receipt, get_plan, submit_receipt

PUBLIC_PATH_PATTERN = re.compile(r"/auth/.+|/record(/.+)?|/health|/bot/webhook")


def list_operations(app):
    """Return (method, path template, sample URL) for each operation of the OpenAPI file."""
    return [
        (method, path, re.sub(r"\{\w+\}", "sample", path))
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    ]


@pytest.fixture
def required_settings(settings):
    names = {"database_url", "redis_url", "redis_namespace", "session_secret"}
    return settings.model_dump(include=names)


@pytest.fixture
def production_client(services, required_settings):
    production_services = replace(
        create_services(Settings(**required_settings)), engine=services.engine, clock=services.clock
    )
    with TestClient(create_app(production_services)) as client:
        yield client


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_every_non_public_route_requires_a_token(production_client, headers):
    statuses = {
        f"{method} {path}": production_client.request(method, url, headers=headers).status_code
        for method, path, url in list_operations(production_client.app)
        if not PUBLIC_PATH_PATTERN.fullmatch(path)
    }

    assert "get /board" in statuses
    assert {route: status for route, status in statuses.items() if status != 401} == {}


def test_no_dev_route_exists(production_client, services):
    statuses = {
        production_client.request(method, url).status_code
        for method, path, url in list_operations(create_dev_app(services))
        if path.startswith("/dev/")
    }

    assert statuses == {404}


def test_there_is_no_login_without_provider_credentials(production_client):
    response = production_client.post("/auth/google", json={"idToken": "t", "nonce": "n"})

    assert production_client.get("/auth/providers").json() == {"items": []}
    assert (response.status_code, response.json()["code"]) == (404, "provider_not_configured")


def test_environment_variables_configure_a_provider(required_settings, monkeypatch):
    monkeypatch.setenv("TELEGRAM_SIGN_IN__CLIENT_ID", "123456")
    monkeypatch.setenv("TELEGRAM_SIGN_IN__CLIENT_SECRET", "secret")

    providers = create_identity_providers(Settings(**required_settings))

    assert {name: provider.client_id for name, provider in providers.items()} == {
        "telegram": "123456"
    }


def test_unverified_purchase_grants_nothing(production_client, client, scenario):
    user = scenario.create_user()

    response = submit_receipt(production_client, user, create_receipt(client))

    assert (response.status_code, response.json()["code"]) == (503, "billing_unavailable")
    entitlement = production_client.get("/billing/entitlement", headers=user.headers).json()
    assert (entitlement["plan"], entitlement["isPurchaseAvailable"]) == ("free", False)


def test_user_cannot_set_their_own_plan(production_client, scenario):
    user = scenario.create_user()

    production_client.patch("/me", json={"plan": "pro"}, headers=user.headers)

    assert get_plan(production_client, user) == "free"


@pytest.mark.parametrize("secret", [None, "", "changeme", "a" * 64])
def test_settings_refuse_a_missing_or_weak_secret(required_settings, secret):
    with pytest.raises(ValidationError, match="session_secret"):
        Settings(**required_settings | {"session_secret": secret})
