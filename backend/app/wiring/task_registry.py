"""Every background task."""

from app.delivery.alerts import tasks as alerts_tasks
from app.delivery.bot import tasks as bot_tasks
from app.domain.record import tasks as record_tasks
from app.features.analysis import tasks as analysis_tasks
from app.features.auth import tasks as auth_tasks
from app.features.billing import tasks as billing_tasks
from app.features.mail import tasks as mail_tasks
from app.services.tasks import Schedule, TaskFunction
from app.workflows.ingest import tasks as ingest_tasks
from app.workflows.pipeline import tasks as pipeline_tasks
from app.workflows.retention import tasks as retention_tasks

# In dependency order.
SCHEDULES: list[Schedule] = [
    *auth_tasks.SCHEDULES,
    *billing_tasks.SCHEDULES,
    *mail_tasks.SCHEDULES,
    *ingest_tasks.SCHEDULES,
    *pipeline_tasks.SCHEDULES,
    *alerts_tasks.SCHEDULES,
    *bot_tasks.SCHEDULES,
    *record_tasks.SCHEDULES,
    *analysis_tasks.SCHEDULES,
    *retention_tasks.SCHEDULES,
]

# Tasks that only `TaskQueue.enqueue` starts.
QUEUED_TASKS: list[TaskFunction] = [
    *ingest_tasks.QUEUED_TASKS,
    *pipeline_tasks.QUEUED_TASKS,
]

TASKS_BY_NAME = {
    task.__name__: task for task in [*QUEUED_TASKS, *(schedule.task for schedule in SCHEDULES)]
}
