import subprocess
import sys
from datetime import timedelta
from decimal import Decimal

import pytest

from app.domain.headlines.items import build_news_item
from app.domain.prices.quotes import build_quote_series
from app.workflows.replay.tables import InputError
from dev.replay import seed_replay
from tests.support.scenario import START_TIME

HOUR = timedelta(hours=1)


def test_test_account_sees_the_replayed_day_and_nothing_later(services, client):
    items = [
        build_news_item("Bitcoin surges to a record", "Wire", "", START_TIME - 2 * HOUR),
        build_news_item("Bitcoin plunges after a hack", "Wire", "", START_TIME + HOUR),
    ]
    prices = {START_TIME + hour * HOUR: Decimal(1000 + hour) for hour in range(-48, 48)}
    quotes = build_quote_series("BTCUSD", prices, 3600, max(prices))

    seed_replay(services, items, quotes, [], START_TIME - 24 * HOUR)

    token = client.post("/dev/sessions", json={"plan": "pro"}).json()["token"]
    board = client.get("/board", headers={"Authorization": f"Bearer {token}"}).json()
    [row] = [entry for entry in board["entries"] if entry["symbol"] == "BTCUSD"]
    assert (row["lean"], row["price"]) == ("bullish", 1000)


def test_period_without_headlines_is_refused(services):
    with pytest.raises(InputError, match="No headline"):
        seed_replay(services, [], [], [], START_TIME - HOUR)


def test_command_refuses_an_unreadable_time():
    files = ["--headlines", __file__, "--prices", __file__]
    command = [sys.executable, "-m", "dev", "replay", "--at", "noon", *files]
    result = subprocess.run(command, capture_output=True, text=True)
    assert "expected a time such as" in result.stderr
