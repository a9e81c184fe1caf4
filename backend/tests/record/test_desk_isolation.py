from datetime import timedelta
from decimal import Decimal

from app.domain.events.storage import refresh_events
from app.domain.headlines.models import Headline
from app.domain.headlines.storage import store_scored_headlines
from app.domain.prices.quotes import Quote
from app.domain.record.tasks import grade_desk
from app.scoring.types import Direction, MarketScore
from app.services.task_queue import CeleryTaskQueue, create_celery
from app.wiring.task_registry import SCHEDULES
from app.workflows.pipeline.tasks import sweep_desk
from dev.scenario import store_quotes
from tests.support.processes import run_dev_process, wait_until

SYMBOLS = ["AAPL", "SPX"]


def store_prices(session, time, price):
    store_quotes(session, [Quote(symbol, time, Decimal(price), 60) for symbol in SYMBOLS])
    session.commit()


def store_unevaluated_headline(session, time):
    headline = Headline(
        title="Stocks rally",
        source="Sample Wire",
        url="https://news.example/sample",
        published_at=time,
        fetched_at=time,
    )
    scores = [
        MarketScore(
            symbol=symbol,
            direction=Direction.BULL,
            strength=60,
            relevance=1,
            driver=None,
            explanation="",
            phrases=(),
        )
        for symbol in SYMBOLS
    ]
    store_scored_headlines(session, [(headline, scores)])
    refresh_events(session, [headline.event_id], time)
    session.commit()


def test_indices_desk_posts_and_grades_while_the_stocks_queue_is_stopped(
    settings, scenario, session, list_grades
):
    task_queue = CeleryTaskQueue(create_celery(settings))

    def enqueue_as_beat_does(task):
        for schedule in SCHEDULES:
            if schedule.task is task:
                task_queue.enqueue(task.__name__, *schedule.arguments, queue=schedule.queue)

    store_prices(session, scenario.now, 100)
    store_unevaluated_headline(session, scenario.now)
    store_prices(session, scenario.now + timedelta(hours=24), 101)

    with run_dev_process(settings, "worker", "--queue", "indices"):
        enqueue_as_beat_does(sweep_desk)
        wait_until(lambda: scenario.list_reads("SPX"))
        scenario.advance_time(hours=24, run_tasks=False)
        enqueue_as_beat_does(grade_desk)
        grades = wait_until(list_grades)

    assert [(grade.market_id, grade.result) for grade in grades] == [("SPX", "hit")]
    assert scenario.list_reads("AAPL") == []
