from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.clock import Clock

SERVER_TIME_HEADER = "X-Server-Time"


class ServerTimeMiddleware:
    """Stamps each response, so that the app's unlock timers do not depend on the phone's clock."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self._app = app
        self._clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                server_time = self._clock.now().isoformat(timespec="milliseconds")
                MutableHeaders(scope=message).append(SERVER_TIME_HEADER, server_time)
            await send(message)

        await self._app(scope, receive, send_with_time)
