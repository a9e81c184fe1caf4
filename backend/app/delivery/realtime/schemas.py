"""The messages of the socket at /ws."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.core.schemas import ApiModel
from app.domain.accounts.changes import AccountEvent, BoardEvent
from app.domain.reads.schemas import AnyRead, MarketRow
from app.markets.types import Desk

MAX_SUBSCRIPTION_COUNT = 50


class AuthMessage(ApiModel):
    """The client's first message. The server replies `ready`, or closes with code 4401."""

    type: Literal["auth"]
    token: str


class SubscribeMessage(ApiModel):
    """Replaces the socket's set of markets. The server replies `subscribed`."""

    type: Literal["subscribe"]
    market_ids: list[str] = Field(max_length=MAX_SUBSCRIPTION_COUNT)


class PingMessage(ApiModel):
    """The client's heartbeat. The server replies `pong`."""

    type: Literal["ping"]


ClientMessage = Annotated[AuthMessage | SubscribeMessage | PingMessage, Field(discriminator="type")]


class ReadyEvent(ApiModel):
    type: Literal["ready"] = "ready"


class SubscribedEvent(ApiModel):
    type: Literal["subscribed"] = "subscribed"


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class ReadEvent(ApiModel):
    """A read was posted or, on the free plan, unlocked."""

    type: Literal["read"] = "read"
    read: AnyRead


class StateEvent(ApiModel):
    """A market's weights, reads or status changed."""

    type: Literal["state"] = "state"
    row: MarketRow


class PriceEvent(ApiModel):
    type: Literal["price"] = "price"
    row: MarketRow


class PauseEvent(ApiModel):
    type: Literal["pause"] = "pause"
    desk: Desk
    is_paused: bool
    resumes_at: datetime | None


class AlertEvent(ApiModel):
    type: Literal["alert"] = "alert"
    alert_id: UUID
    # Null for a major event without a strong read.
    read_id: UUID | None
    # The market that a tap opens, and all that the text names.
    symbol: str
    symbols: list[str]
    title: str
    body: str
    # An update of an earlier alert, or a reversal in quiet hours.
    is_silent: bool


ServerEvent = Annotated[
    ReadyEvent
    | SubscribedEvent
    | PongEvent
    | ReadEvent
    | StateEvent
    | PriceEvent
    | PauseEvent
    | BoardEvent
    | AccountEvent
    | AlertEvent,
    Field(discriminator="type"),
]


class SocketProtocol(ApiModel):
    """Names both directions, so that the OpenAPI file and the generated client include them."""

    client_message: ClientMessage
    server_event: ServerEvent
