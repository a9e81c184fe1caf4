"""The socket's limits, and the close codes that report them."""

from dataclasses import dataclass
from datetime import timedelta
from enum import IntEnum
from typing import NamedTuple


class CloseCode(IntEnum):
    """The app signs out on UNAUTHORIZED, and reconnects with backoff on every other code."""

    TRY_AGAIN_LATER = 1013
    INVALID_MESSAGE = 4400
    UNAUTHORIZED = 4401
    TIMEOUT = 4408
    LIMIT_EXCEEDED = 4429


class CloseReason(NamedTuple):
    code: CloseCode
    text: str


class SocketCloseError(Exception):
    """Ends a connection with `code` and `text` in its close frame."""

    def __init__(self, code: CloseCode, text: str) -> None:
        super().__init__(text)
        self.close_reason = CloseReason(code, text)


@dataclass(frozen=True)
class SocketLimits:
    """The socket counts apply to one API process."""

    auth_timeout_seconds: float = 10
    idle_timeout_seconds: float = 120
    close_timeout_seconds: float = 5
    max_queued_event_count: int = 1000
    max_message_count: int = 100
    message_window_seconds: float = 10
    max_user_socket_count: int = 20
    max_socket_count: int = 20_000
    # Bounds how long a revoked session keeps its socket when Redis lost the `account` event.
    max_authentication_age: timedelta = timedelta(minutes=15)
