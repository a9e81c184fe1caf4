"""Builds and runs the API."""

import asyncio
from typing import Any

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.errors import ServerErrorMiddleware

from app.core.error_handlers import handle_unexpected_error, register_error_handlers
from app.core.errors import ErrorResponse
from app.core.middleware import SERVER_TIME_HEADER, RequestSizeMiddleware, ServerTimeMiddleware
from app.core.runtime import tune_interpreter
from app.delivery.realtime.schemas import SocketProtocol
from app.services.container import Services
from app.wiring.routers import ROUTERS

MAX_SOCKET_MESSAGE_BYTES = 8 * 1024
# Above the middleware's limits on the URL and the headers, whose errors are JSON.
MAX_REQUEST_HEAD_BYTES = 64 * 1024
# A smaller body fits one network packet as it is.
MIN_COMPRESSED_BYTES = 1400
# The fastest level; higher ones cost several times the CPU for a few percent of the size.
COMPRESSION_LEVEL = 1
SHUTDOWN_TIMEOUT_SECONDS = 5


class HeftApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the socket's messages, which no HTTP route refers to."""
        document = super().openapi()
        protocol = SocketProtocol.model_json_schema(
            ref_template="#/components/schemas/{model}", mode="serialization"
        )
        schemas = document["components"]["schemas"]
        for name, schema in {**protocol.pop("$defs"), SocketProtocol.__name__: protocol}.items():
            schemas.setdefault(name, schema)
        return document


def create_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI file."""
    app = HeftApi(
        title="Heft",
        summary="Market news, weighed. Information only, not trading advice.",
        version="1.1.0",
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(services: Services) -> FastAPI:
    app = create_api()
    app.state.services = services
    app.state.session_semaphore = asyncio.Semaphore(services.settings.database_pool_size)
    # FastAPI's own error middleware is the outermost, so its response would lack CORS headers.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    app.add_middleware(RequestSizeMiddleware)
    app.add_middleware(
        GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=COMPRESSION_LEVEL
    )
    app.add_middleware(ServerTimeMiddleware, clock=services.clock)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=services.settings.web_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "Retry-After"],
    )
    return app


def run_api(app: FastAPI, host: str, port: int, trusted_proxies: list[str] | None = None) -> None:
    tune_interpreter()
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        # The default parser, httptools, buffers headers of any size before the application runs.
        http="h11",
        h11_max_incomplete_event_size=MAX_REQUEST_HEAD_BYTES,
        forwarded_allow_ips=trusted_proxies,
        # Query strings hold sign-in codes, which must stay out of logs.
        access_log=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression would cost each socket a buffer and each event one deflate per socket.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
