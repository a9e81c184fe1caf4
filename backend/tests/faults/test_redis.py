import httpx

from app.delivery.realtime.topics import get_market_topic
from app.workflows.pipeline.tasks import publish_outbox
from tests.support.processes import is_api_ready, wait_until


def test_redis_restart_loses_nothing_and_boards_resynchronize(deployment, redis_server):
    deployment.advance_to_grade_time()
    deployment.start_process("worker")
    deployment.start_process("beat")
    board = deployment.start_api()
    deployment.connect_board(board)
    deployment.publish_headline("XAUUSD")
    deployment.verify_recovery(board)

    redis_server.kill()
    wait_until(lambda: not board.is_current())
    deployment.publish_headline("WTI")
    deployment.publish_headline("BTCUSD")
    redis_server.start()

    deployment.verify_recovery(board)
    assert board.connection_count == 2


def test_api_starts_and_serves_while_redis_is_down(deployment, redis_server):
    redis_server.kill()
    api_url = deployment.start_api().api_url
    wait_until(lambda: is_api_ready(api_url))

    with httpx.Client(base_url=api_url, headers=deployment.user.headers, timeout=30) as client:
        health = client.get("/health").json()
        responses = [
            client.put("/board/EURGBP"),
            client.delete("/board/XAUUSD"),
            *map(client.get, ["/timeline", "/markets/EURGBP", "/record", "/focus", "/board"]),
        ]
    redis_server.start()

    assert (health["status"], health["isRedisUp"]) == ("degraded", False)
    assert [response.status_code for response in responses] == [200] * len(responses)
    leans = {entry["symbol"]: entry["lean"] for entry in responses[-1].json()["entries"]}
    assert leans == {"EURGBP": "bullish", "WTI": "quiet", "BTCUSD": "quiet"}


def test_events_that_redis_did_not_take_are_published_once_later(scenario, services, redis_server):
    redis_server.kill()
    scenario.add_headline("EURGBP")
    redis_server.start()
    services.events.messages.clear()

    for _ in range(2):
        publish_outbox(services)

    events = services.events.list_events(get_market_topic("EURGBP", "pro"), "read")
    assert [event["read"]["kind"] for event in events] == ["story", "strong"]
