from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from app.core.enums import Provider
from app.delivery.bot.links import disconnect_bot
from app.domain.accounts.changes import add_account_event
from app.domain.accounts.service import list_identities, load_user
from app.features.auth.identities import delete_identities, unlink_provider
from app.features.mail.models import MailKind
from app.features.mail.outbox import queue_mail
from app.features.watchlists.storage import delete_upload
from app.services.container import Services


def delete_account(services: Services, session: Session, user_id: UUID) -> None:
    """Delete the user; the foreign keys cascade to every row that the user owns."""
    user = load_user(session, user_id, for_update=True)
    queue_mail(services, session, user_id, MailKind.ACCOUNT_DELETED)
    delete_identities(session, list_identities(session, user_id), services.clock.now())
    session.flush()
    session.delete(user)
    # Before the commit, so that a crash cannot leave a file without an account to delete it from.
    delete_upload(services.settings, user_id)
    add_account_event(session, user_id)


def delete_identity(session: Session, user_id: UUID, provider: Provider, now: datetime) -> None:
    """Unlink `provider` with all the access that it gives: Telegram's includes the bot."""
    unlink_provider(session, user_id, provider, now)
    if provider == Provider.TELEGRAM:
        disconnect_bot(session, user_id)
    add_account_event(session, user_id)
