from redis import Redis

from tests.faults.deployment import TITLES
from tests.support.processes import wait_until


def count_waiting_workers(redis_url):
    with Redis.from_url(redis_url) as redis:
        return redis.info("clients")["blocked_clients"]


def test_two_of_every_process_double_nothing(deployment, redis_server):
    deployment.advance_to_grade_time()
    for command in ("worker", "worker"):
        deployment.start_process(command)
    boards = [deployment.start_api(), deployment.start_api()]
    for board in boards:
        deployment.connect_board(board)
    wait_until(lambda: count_waiting_workers(redis_server.url) == 2)

    for symbol in TITLES:
        deployment.publish_headline(symbol)
    for command in ("beat", "beat"):
        deployment.start_process(command)

    deployment.verify_recovery(*boards)
    assert sorted(push.symbol for push in deployment.list_pushes()) == sorted(TITLES)
