from datetime import timedelta

from sqlmodel import select

from app.domain.record.models import Grade
from app.domain.record.tasks import grade_desk
from tests.faults.deployment import GRADED_SYMBOL, TITLES
from tests.support.processes import wait_until
from tests.support.scenario import START_TIME
from tests.support.sources import build_json_reply

PRICE_SOURCE = """
[[prices]]
name = "Prices"
symbols = {{ EURGBP = "EURGBP" }}
latest = {{ url = "{url}/prices", times = "[-1].time", prices = "[-1].price" }}
history = {{ url = "{url}/prices", times = "[*].time", prices = "[*].price" }}
"""


def build_price_reply(end_time):
    """Return one quote a minute for the four hours up to `end_time`."""
    end = int(end_time.timestamp())
    times = range(end - 4 * 3600, end + 1, 60)
    return build_json_reply([{"time": time, "price": 101} for time in times])


def test_three_hours_of_downtime_lose_nothing(deployment, scenario, settings, source_server):
    with settings.sources_file.open("a") as file:
        file.write(PRICE_SOURCE.format(url=source_server.url))
    scenario.advance_time(hours=22.5, run_tasks=False)
    scenario.add_price(GRADED_SYMBOL, 99)
    free_user = scenario.create_user("free", pins=["AAPL"])
    scenario.add_headline("AAPL")

    # No process runs while the read unlocks, a grade falls due and the feed gains items.
    scenario.advance_time(hours=1, run_tasks=False)
    for symbol in TITLES:
        deployment.publish_headline(symbol)
    scenario.advance_time(hours=2, run_tasks=False)
    source_server.replies["/prices"] = build_price_reply(scenario.now)
    deployment.start_process("worker")
    deployment.start_process("beat")
    board = deployment.start_api()
    deployment.connect_board(board)

    def is_graded():
        deployment.enqueue_scheduled_task(grade_desk)
        return deployment.load_rows(select(Grade))

    [grade] = wait_until(is_graded)
    deployment.verify_recovery(board)
    assert abs(grade.price_quoted_at - START_TIME - timedelta(hours=24)) < timedelta(minutes=1)
    pushes = wait_until(lambda: deployment.services.push.list_pushes(free_user.id))
    assert [push.symbol for push in pushes] == ["AAPL"]
