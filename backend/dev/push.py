"""A PushService that logs its sends to a file, where any process can read them back."""

from uuid import UUID

import structlog

from app.core.schemas import ApiModel
from app.services.push import DevicePlatform, PushPayload
from dev.json_log import JsonLog
from dev.settings import DevSettings

logger = structlog.get_logger()


class SentPush(ApiModel):
    user_id: UUID
    idempotency_key: str
    alert_id: UUID
    collapse_key: str
    read_id: UUID | None
    symbol: str
    symbols: list[str]
    title: str
    body: str
    is_silent: bool
    tokens: list[str]


class DevPushService:
    def __init__(self, settings: DevSettings) -> None:
        self.log = JsonLog(settings.state_directory / "pushes.jsonl", SentPush)

    def register_token(self, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        logger.info("push_token_registered", user_id=str(user_id), platform=platform.value)

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        tokens = [device.token for device in payload.devices]
        self.log.append(SentPush(user_id=user_id, tokens=tokens, **vars(payload)))

    def list_pushes(self, user_id: UUID | None = None) -> list[SentPush]:
        return [push for push in self.log.read_all() if user_id in (None, push.user_id)]
