"""The client of every outgoing HTTP request, with a deadline and a size limit.

httpx applies its timeout to each socket operation, so a server that sends a byte now and then holds
a thread forever. It also decompresses a body before anything can check the size.
"""

import asyncio
import zlib
from threading import Lock, Thread

import anyio
import httpx

DEFAULT_TIMEOUT_SECONDS = 10.0
MAX_RESPONSE_BYTES = 10 * 1024 * 1024
MAX_ENCODING_COUNT = 2
COMPRESSED_ENCODINGS = ("gzip", "x-gzip", "deflate")
# The calling threads bound the connections, so a stalled host never makes another request wait.
CONNECTION_LIMITS = httpx.Limits(max_connections=None, max_keepalive_connections=20)
# Accepts a gzip or a zlib header.
AUTOMATIC_HEADER_WBITS = zlib.MAX_WBITS | 32


class ResponseTooLargeError(httpx.RequestError):
    def __init__(self) -> None:
        super().__init__(f"response exceeds {MAX_RESPONSE_BYTES} bytes")


class BoundedTransport(httpx.BaseTransport):
    """Treats a request's read timeout as the deadline of the whole exchange, DNS included.

    A blocking socket call cannot be cancelled, so requests run on an event loop in one thread.
    """

    def __init__(self) -> None:
        self._lock = Lock()
        self._running: tuple[asyncio.AbstractEventLoop, httpx.AsyncClient] | None = None

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        request.read()
        loop, client = self._start_loop()
        future = asyncio.run_coroutine_threadsafe(_send_request(client, request), loop)
        response, body = future.result()
        headers = response.headers.copy()
        encodings = headers.pop("Content-Encoding", "")
        headers.pop("Content-Length", None)
        content = _decompress_body(body, encodings)
        return httpx.Response(response.status_code, headers=headers, content=content)

    def close(self) -> None:
        with self._lock:
            if self._running:
                loop, client = self._running
                asyncio.run_coroutine_threadsafe(client.aclose(), loop).result()
                loop.call_soon_threadsafe(loop.stop)
                self._running = None

    def _start_loop(self) -> tuple[asyncio.AbstractEventLoop, httpx.AsyncClient]:
        with self._lock:
            if self._running is None:
                loop = asyncio.new_event_loop()
                Thread(target=_run_loop, args=(loop,), name="http-client", daemon=True).start()
                self._running = loop, httpx.AsyncClient(limits=CONNECTION_LIMITS)
            return self._running


def create_http_client() -> httpx.Client:
    """No thread starts and no connection opens until the first request."""
    return httpx.Client(
        transport=BoundedTransport(),
        timeout=DEFAULT_TIMEOUT_SECONDS,
        headers={"Accept-Encoding": "gzip"},
    )


def _run_loop(loop: asyncio.AbstractEventLoop) -> None:
    loop.run_forever()
    loop.close()


async def _send_request(
    client: httpx.AsyncClient, request: httpx.Request
) -> tuple[httpx.Response, bytes]:
    """Return the closed response and its body as it was sent."""
    timeout_seconds = request.extensions.get("timeout", {}).get("read") or DEFAULT_TIMEOUT_SECONDS
    body = bytearray()
    try:
        # httpcore shields its cleanup from anyio's cancellation, and not from asyncio's.
        with anyio.fail_after(timeout_seconds):
            response = await client.send(request, stream=True)
            try:
                async for chunk in response.aiter_raw():
                    body += chunk
                    if len(body) > MAX_RESPONSE_BYTES:
                        raise ResponseTooLargeError
            finally:
                await response.aclose()
    except TimeoutError:
        raise httpx.ReadTimeout(f"no complete response in {timeout_seconds:g} s") from None
    return response, bytes(body)


def _decompress_body(body: bytes, encodings: str) -> bytes:
    layer_count = sum(name.strip() in COMPRESSED_ENCODINGS for name in encodings.lower().split(","))
    if layer_count > MAX_ENCODING_COUNT:
        raise httpx.DecodingError(f"more than {MAX_ENCODING_COUNT} content encodings")
    for _ in range(layer_count if body else 0):
        decompressor = zlib.decompressobj(AUTOMATIC_HEADER_WBITS)
        try:
            body = decompressor.decompress(body, MAX_RESPONSE_BYTES + 1)
        except zlib.error as error:
            raise httpx.DecodingError(str(error)) from error
        if len(body) > MAX_RESPONSE_BYTES:
            raise ResponseTooLargeError
    return body
