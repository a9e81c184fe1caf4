"""The sending side of background tasks."""

import ssl
from typing import Protocol
from urllib.parse import urlsplit

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from app.core.settings import Settings
from app.markets.types import Desk

logger = structlog.get_logger()

INGEST_QUEUE = "ingest"
DELIVERY_QUEUE = "delivery"
MAINTENANCE_QUEUE = "maintenance"
# Each desk has a queue under its own name, so that a stalled desk delays no other.
ALL_QUEUES = [*(desk.value for desk in Desk), INGEST_QUEUE, DELIVERY_QUEUE, MAINTENANCE_QUEUE]

# For the layers below the task, which cannot import it.
ALERT_DELIVERY_TASK = "deliver_alerts"

BROKER_TIMEOUT_SECONDS = 1
BROKER_HEALTH_CHECK_SECONDS = 5

TaskArgument = str | int | list[str]


class TaskQueue(Protocol):
    def enqueue(self, task_name: str, *arguments: TaskArgument, queue: str) -> None:
        """Run a task soon. Call it after commit; a periodic task must cover for a lost call."""


def create_celery(settings: Settings) -> Celery:
    celery = Celery("heft", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_keepalive": True,
            # A worker reconnects once its blocking read has had no reply for this long.
            "health_check_interval": BROKER_HEALTH_CHECK_SECONDS,
        },
        # Without these options, Celery accepts any certificate.
        broker_use_ssl=(
            {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}
            if urlsplit(settings.redis_url).scheme == "rediss"
            else None
        ),
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0, "interval_step": 0},
        worker_enable_remote_control=False,
    )
    return celery


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def enqueue(self, task_name: str, *arguments: TaskArgument, queue: str) -> None:
        try:
            self._celery.send_task(task_name, arguments, queue=queue)
        except OperationalError as error:
            logger.warning("enqueue_failed", task_name=task_name, error=str(error))
