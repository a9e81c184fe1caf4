"""Valid and invalid requests generated from the OpenAPI file.

HEFT_EXAMPLE_COUNT sets the number of requests per operation, for a longer run.
"""

import os
from threading import Thread

import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from app.delivery.bot.router import SECRET_HEADER
from app.main import create_api
from dev.api import create_dev_app
from dev.samples.analysis import backfill_analysis
from dev.settings import DEV_WEBHOOK_SECRET, build_isolated_settings
from tests.support.processes import find_free_port, wait_until
from tests.support.scenario import START_TIME

EXAMPLE_COUNT = int(os.environ.get("HEFT_EXAMPLE_COUNT", "12"))


@pytest.fixture(scope="module")
def operations():
    schema = schemathesis.openapi.from_dict(create_api().openapi())
    # Otherwise generated tokens would replace the caller's.
    schema.config.generation.update(with_security_parameters=False)
    return [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def settings(database_url, tmp_path):
    return build_isolated_settings(database_url, tmp_path, find_free_port())


@pytest.fixture
def api_url(services, settings):
    """Serve from a thread, so that the API can also reach its stand-in providers."""
    app = create_dev_app(services)
    server = uvicorn.Server(uvicorn.Config(app, port=settings.port, log_config=None))
    thread = Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield settings.local_url
    server.should_exit = True
    thread.join()


@pytest.fixture
def stored_values(client, services, scenario):
    """Store a graded read, a live read and briefs, and return the parameters that find them."""
    scenario.add_price("XAUUSD", 2000)
    headline_id = scenario.add_headline("XAUUSD")
    scenario.advance_time(hours=24, run_tasks=False)
    scenario.add_price("XAUUSD", 2020)
    scenario.advance_time(seconds=1)
    scenario.add_headline("XAUUSD", "bear")
    backfill_analysis(services, START_TIME)
    briefs = client.get("/briefs", headers=scenario.create_user("pro").headers).json()
    return {
        "symbol": "XAUUSD",
        "headline_id": str(headline_id),
        "read_id": str(scenario.list_reads("XAUUSD")[0].id),
        "brief_id": briefs["items"][0]["id"],
    }


def send_generated_requests(api_url, operation, headers, stored_values):
    responses = []

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(
        case=st.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode),
        keeps_generated_values=st.booleans(),
    )
    def send_request(case, keeps_generated_values):
        if not keeps_generated_values:
            for parameters in (case.path_parameters, case.query):
                for name in stored_values.keys() & parameters.keys():
                    parameters[name] = stored_values[name]
        responses.append(case.call(base_url=api_url, headers=headers, allow_redirects=False))

    send_request()
    return responses


def list_failures(responses):
    return [
        (
            response.request.method,
            response.request.url,
            response.request.body,
            response.status_code,
            response.text,
        )
        for response in responses
        if response.status_code >= 500
        or (response.status_code >= 400 and response.json().keys() != {"code", "message"})
    ]


def test_pro_user_gets_no_server_error(api_url, operations, scenario, stored_values):
    responses = []
    for operation in operations:
        # A new user each time, because some operations end the session.
        user = scenario.create_user("pro", pins=["XAUUSD"])
        headers = user.headers | {SECRET_HEADER: DEV_WEBHOOK_SECRET}
        responses += send_generated_requests(api_url, operation, headers, stored_values)

    assert list_failures(responses) == []
    assert {200, 204, 404, 422} <= {response.status_code for response in responses}


def test_visitor_gets_no_server_error(api_url, operations, stored_values):
    responses = [
        response
        for operation in operations
        for response in send_generated_requests(api_url, operation, {}, stored_values)
    ]

    assert list_failures(responses) == []
    assert {200, 401, 404, 422} <= {response.status_code for response in responses}
