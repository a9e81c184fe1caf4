import pytest

from app.core.database import create_database_engine
from app.core.settings import DatabaseSettings
from tests.support.processes import find_free_port
from tests.support.sign_in import replace_services


@pytest.fixture
def user(client, scenario):
    """A user whose API can no longer reach its database."""
    user = scenario.create_user()
    settings = DatabaseSettings(database_url=f"postgresql://127.0.0.1:{find_free_port()}/heft")
    replace_services(client, engine=create_database_engine(settings))
    return user


def test_request_gets_503_and_not_401(client, user):
    response = client.get("/board", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_health_reports_the_outage(client, user):
    response = client.get("/health")

    assert (response.status_code, response.json()["isDatabaseUp"]) == (503, False)
