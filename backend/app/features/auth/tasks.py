from datetime import timedelta

import httpx
import structlog
from sqlmodel import col, delete, select

from app.domain.accounts.models import UserSession
from app.features.auth.models import PendingRevocation
from app.features.auth.oauth_client import create_provider_client
from app.services.container import Services
from app.services.task_queue import MAINTENANCE_QUEUE
from app.services.tasks import Schedule

logger = structlog.get_logger()

MAX_REVOCATION_AGE = timedelta(days=7)
REVOCATION_BATCH_SIZE = 100


def revoke_refresh_tokens(services: Services) -> None:
    oldest_time = services.clock.now() - MAX_REVOCATION_AGE
    statement = select(PendingRevocation).limit(1).with_for_update(skip_locked=True)
    # One transaction per token, so that none is idle for longer than one request.
    for _ in range(REVOCATION_BATCH_SIZE):
        with services.open_transaction() as session:
            revocation = session.exec(statement).first()
            if revocation is None:
                return
            if revocation.created_at > oldest_time and not _send_revocation(services, revocation):
                return
            session.delete(revocation)


def delete_expired_sessions(services: Services) -> None:
    with services.open_session() as session:
        session.exec(delete(UserSession).where(col(UserSession.expires_at) <= services.clock.now()))
        session.commit()


def _send_revocation(services: Services, revocation: PendingRevocation) -> bool:
    """Return whether the provider confirmed."""
    provider = services.identity_providers.get(revocation.provider)
    if provider is None or provider.revoke_url is None:
        return False
    client = create_provider_client(services, provider)
    try:
        response = client.revoke_token(
            provider.revoke_url, revocation.refresh_token, token_type_hint="refresh_token"
        )
    except httpx.HTTPError as error:
        logger.warning("revocation_failed", provider=provider.name, error=str(error))
        return False
    if not response.is_success:
        # No user input is involved, so a 4xx status such as `invalid_client` needs the operator.
        log = logger.error if response.is_client_error else logger.warning
        log("revocation_failed", provider=provider.name, error=response.text[:200])
        return False
    return True


SCHEDULES = [
    Schedule(revoke_refresh_tokens, timedelta(minutes=5), MAINTENANCE_QUEUE),
    Schedule(delete_expired_sessions, timedelta(hours=1), MAINTENANCE_QUEUE),
]
