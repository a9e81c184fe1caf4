from datetime import timedelta

from sqlmodel import select

from app.record.models import Grade
from app.record.tasks import grade_desk
from tests.faults.deployment import GRADED_SYMBOL
from tests.faults.source_server import PRICE_SOURCE
from tests.support.processes import wait_until
from tests.support.scenario import START_TIME


def test_three_hours_of_downtime_lose_nothing(deployment, scenario, settings, source_server):
    with settings.sources_file.open("a") as file:
        file.write(PRICE_SOURCE.format(url=source_server.url))
    source_server.get_price_time = lambda: scenario.now
    scenario.advance_time(hours=22.5, run_tasks=False)
    scenario.add_price(GRADED_SYMBOL, 99)
    free_user = scenario.create_user("free", pins=["AAPL"])
    scenario.add_headline("AAPL")

    # No process runs while the read unlocks, a grade falls due and the feed gains items.
    for symbol in ("XAUUSD", "WTI", "BTCUSD"):
        scenario.advance_time(hours=1, run_tasks=False)
        deployment.publish_headline(symbol)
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
