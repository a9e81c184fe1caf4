from http import HTTPStatus

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.clock import Clock
from app.core.error_handlers import MAX_BODY_BYTES, build_body_size_response, build_error_response

SERVER_TIME_HEADER = "X-Server-Time"
MAX_URL_BYTES = 8 * 1024
MAX_HEADER_BYTES = 32 * 1024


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


class RequestSizeMiddleware:
    """Refuses an oversized request before its route runs, with an `ErrorResponse`."""

    def __init__(self, app: ASGIApp) -> None:
        # Starlette counts a chunked body, but refuses a large Content-Length in plain text.
        self._app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        app = self._select_app(scope) if scope["type"] == "http" else self._app
        await app(scope, receive, send)

    def _select_app(self, scope: Scope) -> ASGIApp:
        if len(scope["path"]) + len(scope["query_string"]) > MAX_URL_BYTES:
            message = f"The path and query exceed {MAX_URL_BYTES} bytes."
            return build_error_response(HTTPStatus.REQUEST_URI_TOO_LONG, "url_too_long", message)
        if sum(len(name) + len(value) for name, value in scope["headers"]) > MAX_HEADER_BYTES:
            return build_error_response(
                HTTPStatus.REQUEST_HEADER_FIELDS_TOO_LARGE,
                "headers_too_large",
                f"The request headers exceed {MAX_HEADER_BYTES} bytes.",
            )
        if int(Headers(scope=scope).get("Content-Length", 0)) > MAX_BODY_BYTES:
            return build_body_size_response()
        return self._app
