from concurrent.futures import ThreadPoolExecutor

from sqlmodel import select

from app.domain.headlines.models import Headline
from dev.task_lock import hold_task_lock
from tests.support.processes import wait_until
from tests.support.scenario import START_TIME

REQUEST_BODY = {"now": START_TIME.isoformat()}


def test_reset_also_deletes_what_a_running_task_writes(
    settings, services, client, scenario, session
):
    services.clock.release_time()
    with ThreadPoolExecutor() as executor, hold_task_lock(settings):
        reset = executor.submit(client.post, "/dev/reset", json=REQUEST_BODY)
        wait_until(services.clock.get_fixed_time)
        scenario.add_headline("AAPL")
        assert not reset.done()

    assert reset.result().is_success
    assert session.exec(select(Headline)).all() == []
    assert scenario.now == START_TIME


def test_clock_moves_only_after_the_running_tasks(settings, services, client):
    services.clock.release_time()
    with ThreadPoolExecutor() as executor, hold_task_lock(settings):
        move = executor.submit(client.put, "/dev/clock", json=REQUEST_BODY)
        assert wait_until(services.clock.get_fixed_time) != START_TIME

    assert move.result().is_success
    assert services.clock.now() == START_TIME
