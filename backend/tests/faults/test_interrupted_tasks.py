"""A table lock holds a task at a known statement, where the test then interrupts it."""

from contextlib import contextmanager

import pytest
from sqlalchemy import text

from app.domain.record.tasks import grade_desk
from app.workflows.ingest.tasks import dispatch_sources
from app.workflows.pipeline.tasks import sweep_desk
from tests.support.processes import wait_until

# In pipeline order: the scheduled task, and the table and lock mode that hold it.
INTERRUPTION_POINTS = [
    # The headline is inserted and its scores are not.
    (dispatch_sources, "headline_score", "SHARE"),
    # The reads are inserted and their alert is not.
    (dispatch_sources, "alert", "SHARE"),
    # The reads and their alert are inserted and their events are not.
    (sweep_desk, "outbox_message", "SHARE"),
    # The evaluation commits and starts its delivery; the push is sent and not recorded.
    (sweep_desk, "alert_receipt", "SHARE"),
    (grade_desk, "grade", "SHARE"),
]
IS_BLOCKING_QUERY = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
    )
""")
DROP_CONNECTIONS_STATEMENT = text("""
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()
""")


@contextmanager
def hold_task(deployment, task, table_name, lock_mode):
    """Start `task`, and yield the locking connection once the task waits for it."""
    with deployment.services.engine.connect() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN {lock_mode} MODE"))
        deployment.enqueue_scheduled_task(task)
        wait_until(lambda: connection.scalar(IS_BLOCKING_QUERY))
        yield connection


@pytest.mark.parametrize("fault", ["worker_killed", "database_connections_dropped"])
def test_interruption_at_each_stage_loses_and_doubles_nothing(deployment, fault):
    deployment.advance_to_grade_time()
    worker = deployment.start_process("worker")
    board = deployment.start_api()
    deployment.connect_board(board)
    deployment.publish_headline("XAUUSD")

    for point in INTERRUPTION_POINTS:
        with hold_task(deployment, *point) as connection:
            if fault == "worker_killed":
                worker.kill()
                worker.wait()
                worker = deployment.start_process("worker")
            else:
                connection.execute(DROP_CONNECTIONS_STATEMENT)
        # Longer than the lease of the interrupted fetch.
        deployment.scenario.advance_time(minutes=1, run_tasks=False)
    deployment.start_process("beat")

    deployment.verify_recovery(board)
    [read] = deployment.scenario.list_reads("XAUUSD")
    wait_until(lambda: board.is_current() and str(read.id) in board.read_ids)
    # The interrupted push is repeated, under the same idempotency key.
    wait_until(lambda: len(deployment.list_pushes()) == 2)
    # The board caught up from events alone, without a refetch.
    assert board.connection_count == 1
