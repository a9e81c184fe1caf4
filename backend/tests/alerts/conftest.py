import pytest


@pytest.fixture
def list_pushes(services):
    return lambda user: services.push.list_pushes(user.id)


@pytest.fixture
def save_settings(client):
    def put_settings(user, level="important", quiet_hours=None):
        body = {"level": level, "quietHours": quiet_hours}
        return client.put("/me/alert-settings", json=body, headers=user.headers)

    return put_settings
