"""Real server processes with a user, a feed and a read that is due for grading."""

from collections import Counter
from contextlib import ExitStack, closing

from sqlmodel import select

from app.delivery.alerts.tasks import enqueue_due_alerts
from app.domain.headlines.models import Headline
from app.domain.reads.models import Read
from app.domain.record.models import Grade
from app.wiring.task_registry import SCHEDULES
from tests.faults.live_board import LiveBoard
from tests.support.processes import find_free_port, is_api_ready, run_dev_process, wait_until
from tests.support.sources import build_feed_reply

# Each title posts one story read, one strong read and one alert on its market. For the alert it
# must weigh THIN_NEWS_WEIGHT or more.
TITLES = {
    "XAUUSD": "Gold demand soars to a record",
    "WTI": "OPEC announces deep oil output cuts",
    "BTCUSD": "Bitcoin ETF outflows surge to a record",
}
GRADED_SYMBOL = "EURGBP"


class Deployment(ExitStack):
    def __init__(self, scenario, source_server, task_queue):
        super().__init__()
        self.scenario = scenario
        self.services = scenario.services
        self._source_server = source_server
        self._task_queue = task_queue
        self._published_symbols = []
        scenario.add_price(GRADED_SYMBOL, 100)
        scenario.add_headline(GRADED_SYMBOL, title="An earlier headline")
        self.user = scenario.create_user("pro", pins=list(TITLES))

    def advance_to_grade_time(self):
        self.scenario.advance_time(hours=24, run_tasks=False)
        self.scenario.add_price(GRADED_SYMBOL, 101)
        enqueue_due_alerts(self.services)

    def start_process(self, command, **environment):
        settings = self.services.settings
        return self.enter_context(
            run_dev_process(settings, command, SOURCES_FILE=settings.sources_file, **environment)
        )

    def start_api(self):
        """Start an API process, and return a board that is not yet connected to it."""
        port = find_free_port()
        self.start_process("api", PORT=port)
        return self.enter_context(closing(LiveBoard(f"http://127.0.0.1:{port}", self.user)))

    def connect_board(self, board):
        wait_until(lambda: is_api_ready(board.api_url))
        wait_until(board.is_current)

    def enqueue_scheduled_task(self, task):
        """Send what beat sends for `task`, without waiting for its interval."""
        for schedule in SCHEDULES:
            if schedule.task is task:
                self._task_queue.enqueue(task.__name__, *schedule.arguments, queue=schedule.queue)

    def publish_headline(self, symbol):
        self._published_symbols.append(symbol)
        titles = [TITLES[published] for published in self._published_symbols]
        self._source_server.replies["/feed"] = build_feed_reply(titles, self.scenario.now)

    def load_rows(self, query):
        with self.services.open_session() as session:
            return session.exec(query).all()

    def list_pushes(self):
        return self.services.push.list_pushes(self.user.id)

    def wait_for_alerts(self):
        """Let the clock run, which ends leases and makes feeds due, until every alert is sent."""

        def are_alerts_sent():
            self.scenario.advance_time(seconds=1, run_tasks=False)
            return {push.symbol for push in self.list_pushes()} == set(self._published_symbols)

        wait_until(are_alerts_sent)

    def verify_recovery(self, *boards):
        """Assert that everything is stored exactly once, and that `boards` have caught up."""
        self.wait_for_alerts()
        wait_until(lambda: self.load_rows(select(Grade)))
        for board in boards:
            wait_until(board.is_current)

        symbols = self._published_symbols
        titles = self.load_rows(select(Headline.title).where(Headline.source == "Wire"))
        assert sorted(titles) == sorted(TITLES[symbol] for symbol in symbols)
        read_counts = Counter(self.load_rows(select(Read.market_id, Read.kind)))
        assert set(read_counts.values()) == {1}
        assert {(symbol, kind) for symbol in symbols for kind in ("story", "strong")} <= set(
            read_counts
        )
        grades = self.load_rows(select(Grade.market_id, Grade.result))
        assert grades == [(GRADED_SYMBOL, "hit")]
        assert len({push.idempotency_key for push in self.list_pushes()}) == len(symbols)
