from datetime import UTC, datetime

import pytest
from sqlmodel import update

from app.delivery.bot import replies
from app.domain.accounts.changes import get_user_topic
from app.domain.reads.models import Read, ReadKind
from app.services.sources.feeds import FeedSource
from app.workflows.ingest.tasks import dispatch_sources
from tests.support.sources import use_sources

FIVE_MARKETS = ["EURUSD", "GBPUSD", "USDJPY", "XAUUSD", "BTCUSD"]


def list_symbols(client, user):
    return [row["symbol"] for row in client.get("/board", headers=user.headers).json()["entries"]]


@pytest.mark.parametrize("text", ["/add gold", "/add XAUUSDm", "/ADD@heft_dev_bot \n xau/usd"])
def test_add_pins_the_market_and_notifies_the_app(client, services, chat, link_user, text):
    user = link_user()

    assert chat.send(text) == "XAUUSD (Gold) is on your board."

    assert list_symbols(client, user) == ["XAUUSD"]
    assert services.events.list_events(get_user_topic(user.id), "board") == [{"type": "board"}]


def test_add_respects_the_board_limit(client, chat, link_user):
    user = link_user(pins=FIVE_MARKETS)

    assert "your plan holds 5 markets" in chat.send("/add WTI")

    assert list_symbols(client, user) == FIVE_MARKETS


def test_add_suggests_markets_for_a_partial_name(client, chat, link_user):
    user = link_user()

    assert "MSFT" in chat.send("/add microso")

    assert list_symbols(client, user) == []


def test_unknown_market_is_quoted_as_text(chat, link_user):
    link_user()

    assert chat.send("/add <b>zz&zz</b>") == "“<b>zz&zz</b>”: Not covered yet."


def test_command_without_a_market_shows_its_usage(chat, link_user):
    link_user()

    assert "/remove gold" in chat.send("/remove")


def test_remove_unpins_the_market(client, chat, link_user):
    user = link_user(pins=["XAUUSD", "WTI"])

    assert chat.send("/remove gold") == "Removed XAUUSD (Gold)."

    assert list_symbols(client, user) == ["WTI"]


def test_remove_reports_a_market_that_is_not_pinned(chat, link_user):
    link_user()

    assert "isn’t on your board" in chat.send("/remove gold")


@pytest.mark.parametrize("text", ["/board", "/weigh"])
def test_empty_board_says_how_to_pin(chat, link_user, text):
    link_user()

    assert chat.send(text) == replies.EMPTY_BOARD


def test_board_lists_lean_change_and_badge(scenario, chat, link_user):
    link_user("pro", ["XAUUSD", "SPX"])
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD", "bear", 70)
    scenario.advance_time(seconds=30)
    scenario.add_price("XAUUSD", 1970)

    assert chat.send("/board").splitlines()[:4] == [
        "Your board 2/30",
        "",
        "XAUUSD ▼ Bearish 70 · −1.50% since read · NO-CHASE",
        "SPX – Quiet",
    ]


def test_board_marks_frozen_and_paused_rows(scenario, chat, link_user):
    scenario.set_plan(link_user("pro", [*FIVE_MARKETS, "WTI"]), "free")
    scenario.set_time(datetime(2027, 1, 16, 12, tzinfo=UTC))

    lines = chat.send("/board").splitlines()

    assert {"Your board 6/5", "EURUSD – Quiet · Paused", "WTI Frozen"} <= set(lines)


def test_weigh_shows_the_net_and_each_side(scenario, chat, link_user):
    link_user("pro", ["XAUUSD"])
    scenario.add_headline("XAUUSD", "bull", 60, title="Gold <i>rallies</i> as S&P slips")
    scenario.add_headline("XAUUSD", "bull", 20, title="Central banks add gold")
    scenario.add_headline("XAUUSD", "bear", 20, title="Yields rise")

    assert chat.send("/weigh").splitlines()[:-2] == [
        "XAUUSD (Gold)",
        "▲ Bullish · net +60",
        "Strong bullish read at Tue 10:14 ET · strength 60",
        "",
        "Bullish 80%",
        "60% Gold <i>rallies</i> as S&P slips",
        "20% Central banks add gold",
        "",
        "Bearish 20%",
        "20% Yields rise",
    ]


def test_weigh_respects_the_weigh_in_limit(chat, link_user):
    link_user("free", ["XAUUSD", "SPX"])

    assert "isn’t in your Weigh-In. You can weigh XAUUSD." in chat.send("/weigh SPX")


def test_locked_read_changes_no_byte_of_a_free_users_replies(session, scenario, chat, link_user):
    link_user("free", ["XAUUSD"])
    scenario.add_price("XAUUSD", 2000)
    scenario.add_headline("XAUUSD")
    replies_before = [chat.send("/board"), chat.send("/weigh")]

    changes = {"direction": "BEAR", "strength": 99, "price_at_read": 3000, "title": "Changed"}
    session.exec(update(Read).where(Read.kind == ReadKind.STRONG).values(changes))
    session.commit()
    scenario.advance_time(seconds=1, run_tasks=False)

    assert [chat.send("/board"), chat.send("/weigh")] == replies_before
    assert "A strong read unlocks at Tue 11:14 ET." in replies_before[1]


@pytest.mark.parametrize("text", ["/help", "hello", ""])
def test_other_text_lists_the_commands(chat, link_user, text):
    link_user()

    assert chat.send(text) == replies.UNKNOWN_COMMAND


def test_add_above_the_limit_says_how_many_markets_must_go(scenario, chat, link_user):
    user = link_user("pro", ["EURUSD", "GBPUSD", "USDJPY", "WTI", "AAPL", "MSFT", "NVDA"])
    scenario.set_plan(user, "free")

    assert "Remove 3 markets" in chat.send("/add gold")


@pytest.mark.parametrize("command", ["/board", "/weigh"])
def test_market_without_a_source_is_not_called_quiet(
    services, source_server, chat, link_user, command
):
    link_user(pins=["AAPL"])
    feed = FeedSource(name="Wire", url=source_server.url, desks=["macro"])
    dispatch_sources(use_sources(services, [feed]))

    reply = chat.send(command)

    assert "No news source" in reply
    assert "Quiet" not in reply
