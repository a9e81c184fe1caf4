"""The interface to a push vendor. Heft ships no vendor's adapter."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushPayload:
    # The same on every attempt for one user and read. Use it as the vendor's collapse id.
    idempotency_key: str
    # The app reads these two from the notification's data, as `readId` and `symbol`.
    read_id: UUID
    symbol: str
    title: str
    body: str


class PushService(Protocol):
    def register_token(self, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        """Called after the token is committed to `device_token`, and again at each app launch."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Push `payload` to the user's rows of `device_token`, which may be none.

        Raise only when the vendor is unavailable: the alert then resumes from `user_id`, so an
        exception for one rejected token would hold up every later user.
        """


class NullPushService:
    """Sends nothing. Open apps and the Telegram bot still receive alerts."""

    def register_token(self, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        pass

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        pass
