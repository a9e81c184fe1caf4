"""The task queue on a rediss:// URL, against a private Redis with a self-signed certificate."""

import subprocess

import pytest
from kombu.exceptions import OperationalError

from app.services.task_queue import create_celery
from tests.faults.redis_server import RedisServer
from tests.support.processes import find_free_port


@pytest.fixture
def tls_port(tmp_path):
    subprocess.run(
        [
            *("openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=localhost"),
            *("-addext", "subjectAltName=DNS:localhost", "-keyout", "key.pem", "-out", "cert.pem"),
        ],
        cwd=tmp_path,
        check=True,
        capture_output=True,
    )
    port = find_free_port()
    server = RedisServer(tmp_path)
    server.start(
        *("--tls-port", str(port), "--tls-auth-clients", "no"),
        *("--tls-cert-file", "cert.pem", "--tls-key-file", "key.pem"),
    )
    yield port
    server.kill()


@pytest.fixture
def send_task(settings):
    def send_task(redis_url):
        with create_celery(settings.model_copy(update={"redis_url": redis_url})) as celery:
            return celery.send_task("sweep_desk", ["macro"], queue="macro")

    return send_task


def test_an_untrusted_certificate_is_refused(send_task, tls_port):
    with pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"):
        send_task(f"rediss://localhost:{tls_port}")


def test_a_certificate_of_another_host_is_refused(send_task, tls_port, tmp_path):
    with pytest.raises(OperationalError, match="mismatch"):
        send_task(f"rediss://127.0.0.1:{tls_port}?ssl_ca_certs={tmp_path}/cert.pem")


def test_a_certificate_of_the_configured_authority_is_accepted(send_task, tls_port, tmp_path):
    assert send_task(f"rediss://localhost:{tls_port}?ssl_ca_certs={tmp_path}/cert.pem").id
