import gzip
import time
import tracemalloc
import zlib

import httpx
import pytest

from app.core.http_client import MAX_RESPONSE_BYTES, ResponseTooLargeError, create_http_client
from tests.support.sources import Reply


@pytest.fixture
def http_client():
    with create_http_client() as client:
        yield client


def generate_slow_bytes(prefix):
    yield prefix
    while True:
        yield b"x"
        time.sleep(0.01)


@pytest.mark.parametrize(
    "prefix",
    [b"HTTP/1.1 200 ", b"HTTP/1.1 200 OK\r\nX-Slow: ", b"HTTP/1.1 200 OK\r\n\r\n"],
    ids=["status line", "headers", "body"],
)
def test_deadline_covers_each_part_of_the_response(http_client, source_server, prefix):
    source_server.replies["/"] = Reply(generate_slow_bytes(prefix), status=None)
    with pytest.raises(httpx.TimeoutException):
        http_client.get(source_server.url, timeout=0.2)


def test_deadline_applies_to_the_shared_client(services, source_server):
    source_server.replies["/"] = Reply(generate_slow_bytes(b"HTTP/1.1 200 "), status=None)
    services.http_client.timeout = httpx.Timeout(0.2)
    with pytest.raises(httpx.TimeoutException):
        services.http_client.post(source_server.url, data={"code": "1"})


@pytest.mark.parametrize(
    ("encoding", "body"),
    [
        ("gzip", gzip.compress(b"text")),
        ("deflate", zlib.compress(b"text")),
        ("GZIP, gzip", gzip.compress(gzip.compress(b"text"))),
        ("identity", b"text"),
    ],
    ids=["gzip", "deflate", "twice", "identity"],
)
def test_body_is_decompressed(http_client, source_server, encoding, body):
    source_server.replies["/"] = Reply(body, headers={"Content-Encoding": encoding})
    assert http_client.get(source_server.url).content == b"text"


def test_decompression_stops_at_the_size_limit(http_client, source_server):
    body = gzip.compress(gzip.compress(bytes(10 * MAX_RESPONSE_BYTES), compresslevel=1))
    source_server.replies["/"] = Reply(body, headers={"Content-Encoding": "gzip, gzip"})
    tracemalloc.start()
    with pytest.raises(ResponseTooLargeError):
        http_client.get(source_server.url)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    assert peak_bytes < 4 * MAX_RESPONSE_BYTES


def test_long_chain_of_encodings_is_refused(http_client, source_server):
    source_server.replies["/"] = Reply(b"x", headers={"Content-Encoding": "gzip, gzip, gzip"})
    with pytest.raises(httpx.DecodingError, match="content encodings"):
        http_client.get(source_server.url)
