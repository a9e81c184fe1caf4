"""`python -m app.cli` on an empty database, as an operator runs it."""

import json
import os
import secrets
import subprocess
import sys
import time
from contextlib import ExitStack
from datetime import UTC, datetime
from socket import create_connection

import httpx
import psutil
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from app.core.database import create_temporary_database
from app.main import MAX_SOCKET_MESSAGE_BYTES
from app.worker import QUEUE_GROUPS
from tests.faults.deployment import TITLES
from tests.support.processes import BACKEND_DIRECTORY, find_free_port, is_api_ready, wait_until
from tests.support.sources import Reply, build_feed_reply

MESSAGE_TOO_BIG_CLOSE_CODE = 1009
ENDLESS_FEED_SOURCE = """
[[feeds]]
name = "Endless"
url = "{url}/endless"
timeout_seconds = 60
"""


def generate_endless_body():
    while True:
        time.sleep(0.1)
        yield b" "


@pytest.fixture
def start_command(settings, tmp_path):
    with ExitStack() as stack:
        variables = {
            "PYTHONPATH": str(BACKEND_DIRECTORY),
            "DATABASE_URL": stack.enter_context(create_temporary_database(settings.database_url)),
            "REDIS_URL": settings.redis_url,
            "SESSION_SECRET": secrets.token_hex(32),
            "SOURCES_FILE": str(settings.sources_file),
            "PUBLIC_RATE_LIMIT": "1/hour",
        }

        def start_command(*arguments):
            command = [sys.executable, "-m", "app.cli", *arguments]
            process = subprocess.Popen(
                command, cwd=tmp_path, env=os.environ | variables, stderr=subprocess.PIPE, text=True
            )
            stack.enter_context(process)
            stack.callback(process.kill)
            return process

        yield start_command


def test_process_refuses_an_unmigrated_database(start_command):
    process = start_command("worker")

    assert process.communicate(timeout=90)[1] == (
        "The database schema is out of date. Run `python -m app.cli migrate`.\n"
    )
    assert process.returncode == 1


def test_api_closes_a_connection_whose_header_has_no_end(start_command):
    port = find_free_port()
    assert start_command("migrate").wait(timeout=90) == 0
    start_command("api", "--port", str(port))
    wait_until(lambda: is_api_ready(f"http://127.0.0.1:{port}"))

    with create_connection(("127.0.0.1", port), timeout=60) as connection:
        connection.sendall(b"GET /health HTTP/1.1\r\nHost: heft\r\nX-Padding: ")
        with pytest.raises(ConnectionError):
            connection.sendall(b"a" * 30_000_000)


def test_a_killed_worker_leaves_no_child_process(start_command):
    assert start_command("migrate").wait(timeout=90) == 0
    worker = start_command("worker")
    wait_until(lambda: len(psutil.Process(worker.pid).children()) == len(QUEUE_GROUPS))

    worker.kill()

    # The children share the stderr pipe, which ends when the last of them has exited.
    worker.communicate(timeout=60)
    assert worker.stderr.closed


def test_worker_exits_when_a_child_process_terminates(start_command):
    assert start_command("migrate").wait(timeout=90) == 0
    worker = start_command("worker")
    [child, *_] = wait_until(psutil.Process(worker.pid).children)

    child.kill()

    worker.communicate(timeout=60)
    assert worker.returncode == 1


def test_processes_ingest_serve_and_stop_on_sigterm(start_command, settings, source_server):
    with settings.sources_file.open("a") as file:
        file.write(ENDLESS_FEED_SOURCE.format(url=source_server.url))
    source_server.replies["/endless"] = Reply(generate_endless_body())
    source_server.replies["/feed"] = build_feed_reply([TITLES["BTCUSD"]], datetime.now(UTC))
    port = find_free_port()
    api_url = f"http://127.0.0.1:{port}"
    assert start_command("migrate").wait(timeout=90) == 0
    commands = [("api", "--port", str(port)), ("worker",), ("beat",)]
    processes = [start_command(*command) for command in commands]

    def is_feed_fetched():
        sources = httpx.get(f"{api_url}/health").json()["sources"]
        return any(source["secondsSinceSuccess"] is not None for source in sources)

    wait_until(lambda: is_api_ready(api_url))
    wait_until(is_feed_fetched)
    statuses = [
        httpx.get(f"{api_url}/record", headers={"X-Forwarded-For": address}).status_code
        for address in ("203.0.113.1", "203.0.113.2, 10.0.0.1", "198.51.100.1, 203.0.113.1")
    ]
    with connect(f"ws://127.0.0.1:{port}/ws") as socket:
        socket.send("a" * (MAX_SOCKET_MESSAGE_BYTES + 1))
        with pytest.raises(ConnectionClosed) as closure:
            socket.recv()
    for process in processes:
        process.terminate()
    # The timeout is shorter than that of the endless fetch.
    logs = "".join(process.communicate(timeout=40)[1] for process in processes)

    assert statuses == [200, 200, 429]
    assert closure.value.rcvd.code == MESSAGE_TOO_BIG_CLOSE_CODE
    assert "error" not in {json.loads(line)["level"] for line in logs.splitlines()}
