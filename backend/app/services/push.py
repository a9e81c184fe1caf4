"""The interface to a push vendor. Heft ships no vendor's adapter."""

import json
from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple, Protocol
from uuid import UUID

# The app creates both channels under these ids.
ANDROID_CHANNEL_ID = "strong-reads"
ANDROID_SILENT_CHANNEL_ID = "silent-alerts"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(NamedTuple):
    token: str
    platform: DevicePlatform


@dataclass(frozen=True, kw_only=True)
class PushPayload:
    # The same on every attempt for one user and alert.
    idempotency_key: str
    alert_id: UUID
    # The same for all alerts of one event, so that a later one replaces the earlier on the device.
    collapse_key: str
    # None for a major event without a strong read.
    read_id: UUID | None
    # The market that a tap opens, and all that the text names.
    symbol: str
    symbols: tuple[str, ...]
    title: str
    body: str
    # Shown without sound or banner: an update of an earlier push, or a reversal in quiet hours.
    is_silent: bool
    # The devices on which the user is signed in, which may be none.
    devices: tuple[Device, ...]

    def build_apns_body(self) -> dict[str, object]:
        """Send it with `collapse_key` as the `apns-collapse-id` header."""
        presentation = {"interruption-level": "passive"} if self.is_silent else {"sound": "default"}
        return {
            "aps": {"alert": {"title": self.title, "body": self.body}, **presentation},
            # expo-notifications passes the app this key of a remote push, and no other.
            "body": self._build_app_data(),
        }

    def build_fcm_message(self, token: str) -> dict[str, object]:
        """Return the `message` of an FCM HTTP v1 request."""
        channel_id = ANDROID_SILENT_CHANNEL_ID if self.is_silent else ANDROID_CHANNEL_ID
        return {
            "token": token,
            "notification": {"title": self.title, "body": self.body},
            # FCM's data values are strings; expo-notifications parses `body` as JSON.
            "data": {"body": json.dumps(self._build_app_data())},
            "android": {
                "priority": "HIGH",
                "notification": {"channel_id": channel_id, "tag": self.collapse_key},
            },
        }

    def _build_app_data(self) -> dict[str, object]:
        return {"alertId": str(self.alert_id), "symbol": self.symbol, "isSilent": self.is_silent}


class PushService(Protocol):
    def register_token(self, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        """Called after the token is committed to `device_token`, and again at each app launch."""

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        """Push `payload` to each of its `devices`.

        Raise only when the vendor is unavailable: the alert then resumes from `user_id`, so an
        exception for one rejected token would block every later user.
        """


class NullPushService:
    """Sends nothing. Open apps and the Telegram bot still receive alerts."""

    def register_token(self, user_id: UUID, token: str, platform: DevicePlatform) -> None:
        pass

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        pass
