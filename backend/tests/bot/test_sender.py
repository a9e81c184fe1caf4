from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlmodel import select

from app.delivery.bot import replies
from app.delivery.bot.models import BotMessage
from app.delivery.bot.outbox import MAX_MESSAGE_LENGTH, add_reply, count_utf16_units, split_message
from app.delivery.bot.tasks import send_bot_messages


def list_alerts(chat):
    return [message for message in chat.messages if ": strong " in message]


def get_status(client, user):
    return client.get("/me/telegram", headers=user.headers).json()["status"]


def add_replies(session, scenario, chat, texts):
    for text in texts:
        add_reply(session, chat.id, None, text, scenario.now)
    session.commit()


def test_pro_chat_gets_the_alert_with_its_headline_escaped(scenario, chat, link_user):
    link_user("pro", ["SPX"])

    scenario.add_headline("SPX", title="<b>Stocks</b> & bonds rally")

    assert list_alerts(chat) == [
        "S&P 500: strong bullish read\n"
        "<b>Stocks</b> & bonds rally\n"
        "Strength 60 · posted Tue 10:14 ET"
    ]


def test_free_chat_gets_the_alert_at_unlock(scenario, chat, link_user):
    link_user("free", ["WTI"])
    scenario.add_headline("WTI")
    assert list_alerts(chat) == []

    scenario.advance_time(minutes=60)

    assert len(list_alerts(chat)) == 1


def test_stop_ends_alerts_and_start_resumes_them(client, scenario, chat, link_user):
    user = link_user("pro", ["WTI", "XAUUSD"])

    assert chat.send("/stop") == replies.STOPPED
    assert get_status(client, user) == "stopped"
    scenario.add_headline("WTI")
    chat.send("/start")
    scenario.add_headline("XAUUSD")

    assert [alert.split(":")[0] for alert in list_alerts(chat)] == ["Gold"]


def test_403_stops_the_chat(client, scenario, chat, link_user, telegram_requests):
    user = link_user("pro", ["WTI", "XAUUSD"])
    chat.set_fault(403)
    telegram_requests.clear()

    scenario.add_headline("WTI")
    scenario.add_headline("XAUUSD")

    assert len(telegram_requests) == 1
    assert get_status(client, user) == "stopped"


def test_block_reported_by_an_update_stops_the_chat(client, chat, link_user):
    user = link_user()

    chat.post_update(
        my_chat_member={
            "chat": {"id": chat.id, "type": "private"},
            "new_chat_member": {"status": "kicked"},
        }
    )

    assert get_status(client, user) == "stopped"


def test_429_holds_the_chat_until_retry_after_and_keeps_its_order(scenario, chat, link_user):
    link_user()
    chat.set_fault(429, retry_after=20)
    chat.send("/add gold")
    chat.set_fault(None)
    assert chat.send("/remove gold") is None

    scenario.advance_time(seconds=19)
    assert len(chat.messages) == 1

    scenario.advance_time(seconds=1)
    assert chat.messages[1:] == ["XAUUSD (Gold) is on your board.", "Removed XAUUSD (Gold)."]


def test_429_for_one_chat_delays_neither_push_nor_other_chats(
    services, scenario, chat, open_chat, link_user
):
    user = link_user("pro", ["WTI"])
    chat.set_fault(429, retry_after=600)

    scenario.add_headline("WTI")

    assert len(services.push.list_pushes(user.id)) == 1
    assert open_chat(2).send("/start") == replies.NOT_LINKED


def test_reply_is_sent_before_waiting_alerts(scenario, chat, link_user):
    link_user("pro", ["WTI"])
    chat.set_fault(500)
    scenario.add_headline("WTI")
    chat.send("/add gold")
    chat.set_fault(None)

    scenario.advance_time(seconds=30)

    assert chat.messages[1:] == ["XAUUSD (Gold) is on your board.", *list_alerts(chat)]
    assert len(list_alerts(chat)) == 1


def raise_timeout(request):
    raise httpx.ReadTimeout("timed out", request=request)


@pytest.mark.parametrize("handler", [raise_timeout, lambda _: httpx.Response(200, text="<html>")])
def test_message_is_retried_after_a_network_failure(services, session, scenario, chat, handler):
    add_replies(session, scenario, chat, ["Hello"])
    with httpx.Client(transport=httpx.MockTransport(handler)) as http_client:
        send_bot_messages(replace(services, http_client=http_client))

    scenario.advance_time(seconds=30)

    assert chat.messages == ["Hello"]


def test_refused_message_does_not_block_the_next(services, session, scenario, chat):
    add_replies(session, scenario, chat, ["<unsupported>", "Hello"])

    send_bot_messages(services)

    assert chat.messages == ["Hello"]


def test_concurrent_senders_send_each_message_once_in_order(services, session, scenario, chat):
    texts = [str(index) for index in range(10)]
    add_replies(session, scenario, chat, texts)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_bot_messages, [services] * 4))

    assert chat.messages == texts


def test_unlinking_discards_waiting_alerts(client, session, scenario, chat, link_user):
    user = link_user("pro", ["WTI"])
    chat.set_fault(429, retry_after=5)
    scenario.add_headline("WTI")

    client.delete("/me/telegram", headers=user.headers)

    assert session.exec(select(BotMessage)).all() == []


def test_expired_reply_is_deleted_unsent(session, scenario, chat):
    add_replies(session, scenario, chat, ["Hello"])

    scenario.advance_time(minutes=15)

    assert chat.messages == []
    assert session.exec(select(BotMessage)).all() == []


@given(st.lists(st.tuples(st.sampled_from("a€😀"), st.integers(0, 2000)), min_size=1, max_size=20))
def test_split_messages_fit_and_lose_nothing(lines):
    text = "\n".join(character * length for character, length in lines)

    messages = split_message(text)

    assert "\n".join(messages) == text
    assert max(map(count_utf16_units, messages)) <= MAX_MESSAGE_LENGTH


def test_the_documented_429_response_delays_the_message(services, session, scenario, chat):
    flood_response = {
        "ok": False,
        "error_code": 429,
        "description": "Too Many Requests: retry after 44",
        "parameters": {"retry_after": 44},
    }
    add_replies(session, scenario, chat, ["Hello"])
    transport = httpx.MockTransport(lambda _: httpx.Response(429, json=flood_response))
    with httpx.Client(transport=transport) as http_client:
        send_bot_messages(replace(services, http_client=http_client))

    scenario.advance_time(seconds=43)
    assert chat.messages == []

    scenario.advance_time(seconds=1)
    assert chat.messages == ["Hello"]
