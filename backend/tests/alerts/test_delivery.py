from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlmodel import select

from app.delivery.alerts import delivery
from app.delivery.alerts.models import Alert
from app.delivery.alerts.tasks import deliver_alerts, enqueue_due_alerts
from app.workflows.pipeline import tasks as pipeline_tasks

USER_COUNT = 7
BATCH_SIZE = 3


class SimulatedCrash(BaseException):
    """Ends the task without running its `except Exception` handlers, as a killed process does."""


class FailingPushService:
    def __init__(self, push, success_count, error):
        self._push = push
        self._remaining_count = success_count
        self._error = error

    def send(self, user_id, payload):
        if self._remaining_count == 0:
            raise self._error
        self._remaining_count -= 1
        self._push.send(user_id, payload)


@pytest.fixture
def users(scenario, monkeypatch):
    monkeypatch.setattr(delivery, "BATCH_SIZE", BATCH_SIZE)
    return [scenario.create_user("pro", ["WTI"]) for _ in range(USER_COUNT)]


@pytest.fixture
def read_id(scenario, users, monkeypatch):
    """A read that is committed with its alert, and whose delivery task was lost."""
    monkeypatch.setattr(pipeline_tasks, "enqueue_due_alerts", lambda *_arguments: None)
    scenario.add_headline("WTI", title="Oil jumps")
    return str(scenario.list_reads("WTI")[0].id)


def count_pushes(services):
    return Counter(push.user_id for push in services.push.list_pushes())


def test_schedule_delivers_an_alert_whose_task_was_lost(services, users, read_id):
    assert count_pushes(services) == {}

    deliver_alerts(services)

    assert count_pushes(services) == {user.id: 1 for user in users}


def test_repeated_task_adds_no_push(services, scenario, users, read_id):
    deliver_alerts(services)
    deliver_alerts(services)
    scenario.advance_time(minutes=60)
    deliver_alerts(services)

    assert count_pushes(services) == {user.id: 1 for user in users}


def test_concurrent_tasks_add_no_push(services, users, read_id):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: deliver_alerts(services), range(4)))

    assert count_pushes(services) == {user.id: 1 for user in users}


@pytest.mark.parametrize("success_count", [0, 3, 4, 6])
def test_vendor_failure_resumes_without_a_repeat(services, users, read_id, success_count):
    push = FailingPushService(services.push, success_count, ConnectionError())
    deliver_alerts(replace(services, push=push))
    assert len(count_pushes(services)) == success_count

    deliver_alerts(services)

    assert count_pushes(services) == {user.id: 1 for user in users}


def test_no_task_is_enqueued_during_a_pass(services, users, read_id):
    push = FailingPushService(services.push, BATCH_SIZE, SimulatedCrash())
    with pytest.raises(SimulatedCrash):
        deliver_alerts(replace(services, push=push))

    enqueue_due_alerts(services)

    assert len(count_pushes(services)) == BATCH_SIZE


def test_crash_repeats_only_its_batch_under_the_same_keys(services, users, read_id):
    push = FailingPushService(services.push, BATCH_SIZE + 1, SimulatedCrash())
    with pytest.raises(SimulatedCrash):
        deliver_alerts(replace(services, push=push))

    deliver_alerts(services)

    pushes = services.push.list_pushes()
    assert {push.user_id for push in pushes} == {user.id for user in users}
    assert len(pushes) == USER_COUNT + 1
    assert len({push.idempotency_key for push in pushes}) == USER_COUNT


def test_downgrade_before_a_delayed_delivery_waits_for_unlock(services, scenario, users, read_id):
    scenario.set_plan(users[0], "free")

    deliver_alerts(services)
    assert count_pushes(services)[users[0].id] == 0

    scenario.advance_time(minutes=60)
    assert count_pushes(services)[users[0].id] == 1


def test_alert_after_an_outage_states_when_its_read_posted(services, scenario, users, read_id):
    free_user = scenario.create_user("free", ["WTI"])

    scenario.advance_time(hours=3)

    assert count_pushes(services) == {user.id: 1 for user in [*users, free_user]}
    assert {push.body for push in services.push.list_pushes()} == {
        "Oil jumps\nStrength 60 · posted Tue 10:14 ET"
    }


def test_alert_older_than_a_day_is_discarded(services, session, scenario, read_id):
    scenario.advance_time(hours=24, seconds=1)

    assert count_pushes(services) == {}
    assert session.exec(select(Alert)).all() == []


def test_dev_route_lists_a_users_pushes(client, services, users, read_id):
    deliver_alerts(services)

    pushes = client.get("/dev/pushes", params={"userId": str(users[0].id)}).json()

    assert [(push["userId"], push["readId"]) for push in pushes] == [(str(users[0].id), read_id)]
