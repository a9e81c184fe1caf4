import subprocess

from redis import Redis

from app.workflows.health.router import check_redis
from tests.support.processes import find_free_port, wait_until


class RedisServer:
    """A private Redis without persistence, so a restart loses every queued task."""

    def __init__(self, directory):
        self._directory = directory
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"

    def start(self, *extra_options):
        options = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self._process = subprocess.Popen(
            ["redis-server", *options, *extra_options],
            cwd=self._directory,
            stdout=subprocess.DEVNULL,
        )
        with Redis.from_url(self.url) as redis:
            wait_until(lambda: check_redis(redis))

    def kill(self):
        self._process.kill()
        self._process.wait()
