import asyncio

import structlog
from anyio import to_thread

from app.core.errors import UnauthorizedError
from app.delivery.realtime.limits import CloseCode, SocketCloseError
from app.domain.accounts.sessions import SessionViewer, authenticate_token
from app.services.container import Services

logger = structlog.get_logger()

MAX_CONCURRENT_AUTHENTICATION_COUNT = 2


class SocketAuthenticator:
    """Verifies sockets' tokens in the thread pool, within the API's share of the database."""

    def __init__(self, services: Services, session_semaphore: asyncio.Semaphore) -> None:
        self._services = services
        self._session_semaphore = session_semaphore
        # When thousands of sockets reconnect at once they queue here, not ahead of HTTP requests.
        self._socket_semaphore = asyncio.Semaphore(MAX_CONCURRENT_AUTHENTICATION_COUNT)

    async def authenticate_token(self, token: str) -> SessionViewer:
        try:
            async with self._socket_semaphore, self._session_semaphore:
                return await to_thread.run_sync(self._load_viewer, token)
        except UnauthorizedError as error:
            raise SocketCloseError(CloseCode.UNAUTHORIZED, error.message) from error
        except Exception as error:
            # Whatever failed, a socket that could not be verified must not stay open.
            logger.exception("socket_authentication_failed")
            raise SocketCloseError(
                CloseCode.TRY_AGAIN_LATER, "The session could not be verified."
            ) from error

    def _load_viewer(self, token: str) -> SessionViewer:
        services = self._services
        with services.open_session() as session:
            return authenticate_token(session, services.settings, token, services.clock.now())
