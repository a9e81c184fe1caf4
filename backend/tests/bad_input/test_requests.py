"""Oversized and malformed requests that a schema cannot describe."""

from base64 import urlsafe_b64encode
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from app.core.error_handlers import MAX_BODY_BYTES
from app.core.middleware import MAX_HEADER_BYTES, MAX_URL_BYTES
from app.features.board import router as board_router

ORIGIN_HEADERS = {"Origin": "http://localhost:8081"}
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def headers(scenario):
    return scenario.create_user("pro").headers | ORIGIN_HEADERS


def assert_error(response, status, code):
    assert (response.status_code, response.json()["code"]) == (status, code)
    assert response.json().keys() == {"code", "message"}
    assert "Access-Control-Allow-Origin" in response.headers


def test_body_at_the_limit_is_accepted(client, headers):
    body = b"{}".ljust(MAX_BODY_BYTES)

    assert client.patch("/me", content=body, headers=headers | JSON_HEADERS).status_code == 200


def test_declared_body_over_the_limit_is_refused_before_the_route_runs(client, headers):
    body = bytes(MAX_BODY_BYTES + 1)

    response = client.request("PUT", "/board/XAUUSD", content=body, headers=headers)

    assert_error(response, 413, "body_too_large")
    assert client.get("/board", headers=headers).json()["entries"] == []


@pytest.mark.parametrize(
    ("method", "path", "content_type"),
    [
        ("PATCH", "/me", "application/json"),
        ("POST", "/watchlist", "multipart/form-data; boundary=b"),
    ],
)
def test_chunked_body_over_the_limit_is_refused(client, headers, method, path, content_type):
    chunks = iter([bytes(MAX_BODY_BYTES), b" "])

    response = client.request(
        method, path, content=chunks, headers=headers | {"Content-Type": content_type}
    )

    assert_error(response, 413, "body_too_large")


def test_headers_over_the_limit_are_refused(client, headers):
    response = client.get("/board", headers=headers | {"X-Padding": "a" * MAX_HEADER_BYTES})

    assert_error(response, 431, "headers_too_large")


def test_url_over_the_limit_is_refused(client, headers):
    response = client.get("/search", params={"q": "a" * MAX_URL_BYTES}, headers=headers)

    assert_error(response, 414, "url_too_long")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"{", id="truncated"),
        pytest.param(b"\xff\xfe\xff", id="not UTF-8"),
        pytest.param(b"[" * 100_000, id="deeply nested"),
        pytest.param(b'{"symbols": [' + b"9" * 100_000 + b"]}", id="huge integer"),
        pytest.param(b'{"symbols": [NaN]}', id="NaN"),
        pytest.param(b'{"symbols": ["\\u0000"]}', id="NUL"),
        pytest.param(b'{"symbols": ["\\ud800"]}', id="lone surrogate"),
        pytest.param(b'{"symbols": [' + b"1," * 100_000 + b"1]}", id="many invalid items"),
    ],
)
def test_malformed_json_gets_a_short_client_error(client, headers, body):
    response = client.put("/weigh-in/markets", content=body, headers=headers | JSON_HEADERS)

    assert response.is_client_error
    assert len(response.json()["message"]) < 1000


@pytest.mark.parametrize("path", ["/timeline", "/briefs", "/record/macro"])
def test_cursor_with_an_extreme_time_is_no_server_error(client, scenario, path):
    headers = scenario.create_user("pro", pins=["XAUUSD"]).headers
    times = ["0001-01-01T00:00+00:00", "0001-01-01T00:00+23:00", "9999-12-31T23:59:59+00:00"]
    cursors = [urlsafe_b64encode(f"{time} {UUID(int=0)}".encode()).decode() for time in times]

    responses = [client.get(path, params={"cursor": cursor}, headers=headers) for cursor in cursors]

    assert [response.status_code for response in responses] == [200, 422, 200]


def test_malformed_multipart_body_is_refused(client, headers):
    content_type = {"Content-Type": "multipart/form-data; boundary=b"}

    response = client.post("/watchlist", content=b"no parts", headers=headers | content_type)

    assert_error(response, 400, "bad_request")


def test_unknown_route_and_method_are_json_errors(client, headers):
    assert_error(client.get("/unknown", headers=headers), 404, "not_found")
    assert_error(client.post("/board", headers=headers), 405, "method_not_allowed")


def test_unexpected_exception_is_a_json_error_without_details(client, headers, monkeypatch):
    def fail_with_secret(*_arguments):
        raise RuntimeError("secret detail")

    monkeypatch.setattr(board_router, "build_board", fail_with_secret)

    response = TestClient(client.app, raise_server_exceptions=False).get("/board", headers=headers)

    assert_error(response, 500, "internal_error")
    assert "secret detail" not in response.text
