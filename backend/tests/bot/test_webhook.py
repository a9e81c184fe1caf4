import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlmodel import select
from typer.testing import CliRunner

from app.commands import webhook as commands
from app.delivery.bot.models import TelegramUpdate
from app.delivery.bot.router import SECRET_HEADER, WEBHOOK_PATH
from app.services.rate_limit import RateLimiter
from dev.settings import DEV_WEBHOOK_SECRET


@pytest.fixture
def set_bot_rate_limit(client, services, settings):
    def set_bot_rate_limit(limit):
        settings.bot_rate_limit = limit
        client.app.state.services = replace(services, rate_limiter=RateLimiter(settings))

    return set_bot_rate_limit


@pytest.mark.parametrize("headers", [{}, {SECRET_HEADER: "wrong"}, {SECRET_HEADER: b"\xff"}])
def test_wrong_secret_is_refused(client, chat, headers):
    update = {"update_id": 1, "message": {"chat": {"id": chat.id, "type": "private"}, "text": "hi"}}

    assert client.post(WEBHOOK_PATH, json=update, headers=headers).status_code == 401
    assert chat.messages == []


def test_redelivered_update_is_applied_once(client, chat, link_user):
    user = link_user()
    chat.send("/add gold", update_id=10**9)
    client.delete("/board/XAUUSD", headers=user.headers)

    assert chat.send("/add gold", update_id=10**9) is None
    assert client.get("/board", headers=user.headers).json()["entries"] == []


def test_concurrent_redeliveries_get_one_reply(chat):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: chat.send("/start", update_id=10**9), range(4)))

    assert len(chat.messages) == 1


def test_group_chat_is_ignored(chat, link_user):
    link_user()

    assert chat.send("/board", chat_type="group") is None


def test_update_of_another_kind_is_acknowledged(chat):
    assert chat.post_update(edited_message={"text": "/board"}).status_code == 204


def test_id_beyond_53_bits_is_refused(chat):
    assert chat.post_update(update_id=2**64).status_code == 422


def test_updates_past_the_rate_limit_are_dropped(chat, set_bot_rate_limit):
    set_bot_rate_limit("2/hour")

    assert [chat.send("/start") is not None for _ in range(3)] == [True, True, False]


def test_any_argument_gets_a_reply_that_telegram_accepts(chat, link_user, set_bot_rate_limit):
    link_user(pins=["WTI"])
    set_bot_rate_limit("1000/minute")

    @hypothesis_settings(max_examples=40, suppress_health_check=[HealthCheck.too_slow])
    @given(st.sampled_from(["start", "add", "remove", "weigh"]), st.text() | st.text('<>&"\x00a'))
    def check_reply(name, argument):
        assert chat.send(f"/{name} {argument}")

    check_reply()


def test_old_update_ids_are_deleted(session, scenario, chat):
    chat.send("/start")

    scenario.advance_time(hours=49)

    assert session.exec(select(TelegramUpdate)).all() == []


def run_set_webhook(services, monkeypatch, public_url):
    services.settings.public_url = public_url
    monkeypatch.setattr(commands, "start_production_services", lambda: services)
    return CliRunner().invoke(commands.commands)


def test_set_webhook_registers_the_url_secret_and_menu(services, telegram_requests, monkeypatch):
    assert run_set_webhook(services, monkeypatch, "https://heft.example/").exit_code == 0

    webhook, menu = (json.loads(request.content) for request in telegram_requests)
    assert webhook["url"] == "https://heft.example/bot/webhook"
    assert webhook["secret_token"] == DEV_WEBHOOK_SECRET
    assert len(menu["commands"]) == 6


def test_set_webhook_requires_the_public_url(services, monkeypatch):
    assert "requires PUBLIC_URL" in run_set_webhook(services, monkeypatch, None).output


def test_set_webhook_reports_a_refusal(services, monkeypatch):
    result = run_set_webhook(services, monkeypatch, "http://heft.example")

    assert result.exit_code == 1
    assert "setWebhook failed with 400" in result.output
