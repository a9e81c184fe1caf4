from dataclasses import replace

import pytest


@pytest.fixture
def hub(client):
    return client.app.state.socket_hub


@pytest.fixture
def set_limits(hub):
    def set_limits(**changes):
        hub.limits = replace(hub.limits, **changes)

    return set_limits
