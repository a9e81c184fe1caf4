import pytest
from fastapi.testclient import TestClient

from app.core.errors import RateLimitedError
from app.services.rate_limit import RateLimiter, RateLimitScope
from tests.support.processes import find_free_port
from tests.support.sign_in import replace_services

LIMIT_NAMES = ("sign_in_rate_limit", "public_rate_limit", "write_rate_limit")


@pytest.fixture
def settings(settings):
    return settings.model_copy(update=dict.fromkeys(LIMIT_NAMES, "2/hour"))


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/auth/providers"), ("POST", "/auth/google"), ("GET", "/record/stocks")],
)
def test_public_route_responds_429_with_retry_after(client, method, path):
    *allowed_responses, response = (client.request(method, path) for _ in range(3))

    assert 429 not in {allowed.status_code for allowed in allowed_responses}
    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 3600


def test_export_has_a_lower_limit_than_the_record(client, settings):
    limits = {"public_rate_limit": "100/hour", "export_rate_limit": "1/hour"}
    replace_services(client, rate_limiter=RateLimiter(settings.model_copy(update=limits)))

    statuses = [client.get("/record/stocks/export").status_code for _ in range(2)]

    assert statuses == [200, 429]


def test_each_address_has_its_own_limit(client):
    for _ in range(3):
        client.get("/auth/providers")

    other_client = TestClient(client.app, client=("203.0.113.7", 50000))

    assert other_client.get("/auth/providers").status_code == 200


def test_write_limit_is_per_user_and_leaves_reads_alone(client, scenario):
    user, other_user = scenario.create_user(), scenario.create_user()

    statuses = [client.patch("/me", json={}, headers=user.headers).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]
    assert client.get("/me", headers=user.headers).status_code == 200
    assert client.patch("/me", json={}, headers=other_user.headers).status_code == 200


def test_processes_share_their_counts(services, settings):
    for _ in range(2):
        services.rate_limiter.count_request(RateLimitScope.WRITE, "user")

    with pytest.raises(RateLimitedError):
        RateLimiter(settings).count_request(RateLimitScope.WRITE, "user")


def test_limits_hold_while_redis_is_down(client, settings):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    rate_limiter = RateLimiter(settings.model_copy(update={"redis_url": redis_url}))
    replace_services(client, rate_limiter=rate_limiter)

    assert [client.get("/auth/providers").status_code for _ in range(3)] == [200, 200, 429]
