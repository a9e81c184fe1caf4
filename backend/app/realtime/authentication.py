import asyncio

from anyio import to_thread
from sqlalchemy.exc import OperationalError

from app.accounts.sessions import SessionViewer, authenticate_token
from app.core.errors import UnauthorizedError
from app.realtime.limits import CloseCode, SocketCloseError
from app.services import Services

MAX_CONCURRENT_AUTHENTICATION_COUNT = 2


class SocketAuthenticator:
    """Verifies sockets' tokens in the thread pool, within the API's share of the database."""

    def __init__(self, services: Services, session_semaphore: asyncio.Semaphore) -> None:
        self._services = services
        self._session_semaphore = session_semaphore
        # When thousands of sockets reconnect at once they queue here, not ahead of HTTP requests.
        self._socket_semaphore = asyncio.Semaphore(MAX_CONCURRENT_AUTHENTICATION_COUNT)

    async def authenticate(self, token: str) -> SessionViewer:
        try:
            async with self._socket_semaphore, self._session_semaphore:
                return await to_thread.run_sync(self._load_viewer, token)
        except UnauthorizedError as error:
            raise SocketCloseError(CloseCode.UNAUTHORIZED, error.message) from error
        except OperationalError as error:
            raise SocketCloseError(
                CloseCode.TRY_AGAIN_LATER, "The database is unavailable."
            ) from error

    def _load_viewer(self, token: str) -> SessionViewer:
        services = self._services
        with services.open_session() as session:
            return authenticate_token(session, services.settings, token, services.clock.now())
