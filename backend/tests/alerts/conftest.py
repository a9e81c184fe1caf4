import pytest


@pytest.fixture
def list_pushes(services):
    return lambda user: services.push.list_pushes(user.id)
