from uuid import UUID

from sqlmodel import Session

from app.domain.accounts.service import list_identities
from app.features.mail.models import MailKind, OutgoingMail
from app.services.container import Services


def queue_mail(
    services: Services, session: Session, user_id: UUID, kind: MailKind, **variables: str | bool
) -> None:
    """Add a mail for the user's first address, if there is one and SMTP is set up.

    The caller commits; `send_pending_mail` then sends it.
    """
    addresses = [identity.email for identity in list_identities(session, user_id) if identity.email]
    if services.settings.smtp is None or not addresses:
        return
    now = services.clock.now()
    session.add(
        OutgoingMail(
            user_id=None if kind == MailKind.ACCOUNT_DELETED else user_id,
            kind=kind,
            recipient=addresses[0],
            variables=variables,
            created_at=now,
            next_attempt_at=now,
        )
    )
