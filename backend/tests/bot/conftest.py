from dataclasses import replace
from itertools import count

import httpx
import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from app.delivery.bot import sender
from app.delivery.bot.router import SECRET_HEADER, WEBHOOK_PATH
from dev.inline_tasks import use_inline_tasks
from dev.settings import DEV_WEBHOOK_SECRET
from dev.telegram.api import router as telegram_api_router
from dev.telegram.state import ChatFault, TelegramState


class Chat:
    """A Telegram user's private chat with the bot."""

    _update_ids = count(1)

    def __init__(self, client, state, chat_id):
        self._client = client
        self._state = state
        self.id = chat_id

    @property
    def messages(self):
        return [message.text for message in self._state.list_messages(self.id)]

    def post_update(self, **update):
        body = {"update_id": next(self._update_ids), **update}
        return self._client.post(
            WEBHOOK_PATH, json=body, headers={SECRET_HEADER: DEV_WEBHOOK_SECRET}
        )

    def send(self, text, chat_type="private", **update):
        """Return the bot's reply as the user reads it, or None."""
        message_count = len(self.messages)
        message = {"chat": {"id": self.id, "type": chat_type}, "text": text}
        assert self.post_update(message=message, **update).status_code == 204
        return "\n".join(self.messages[message_count:]) or None

    def link(self, user):
        invitation = self._client.post("/me/telegram/invitation", headers=user.headers).json()
        return self.send(f"/start {invitation['code']}")

    def set_fault(self, error_code, retry_after=None):
        fault = ChatFault(chat_id=self.id, error_code=error_code, retry_after=retry_after)
        self._state.faults.append(fault)


@pytest.fixture
def telegram_requests():
    return []


@pytest.fixture
def services(services, telegram_requests, monkeypatch):
    """Services whose HTTP client reaches the dev Telegram API and nothing else."""
    monkeypatch.setattr(sender, "MIN_SEND_INTERVAL_SECONDS", 0)
    telegram_app = FastAPI()
    telegram_app.state.services = services
    telegram_app.include_router(telegram_api_router)

    def forward_request(request):
        telegram_requests.append(request)
        response = telegram_client.post(
            request.url.path, content=request.content, headers=dict(request.headers)
        )
        return httpx.Response(response.status_code, content=response.content)

    with (
        TestClient(telegram_app) as telegram_client,
        httpx.Client(transport=httpx.MockTransport(forward_request)) as http_client,
    ):
        yield use_inline_tasks(replace(services, http_client=http_client))


@pytest.fixture
def open_chat(client, settings):
    return lambda chat_id: Chat(client, TelegramState(settings), chat_id)


@pytest.fixture
def chat(open_chat):
    # Above 32 bits, as real ids may be.
    return open_chat(2**40)


@pytest.fixture
def link_user(scenario, chat):
    def link_user(plan="free", pins=()):
        user = scenario.create_user(plan, pins)
        chat.link(user)
        return user

    return link_user
