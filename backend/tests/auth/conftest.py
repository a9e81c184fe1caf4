import pytest

from tests.support.sign_in import SignInDriver


@pytest.fixture
def driver(client):
    return SignInDriver(client)
