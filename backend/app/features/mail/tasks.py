from datetime import timedelta

import structlog
from aiosmtplib import SMTPException
from fastapi_mail.errors import ConnectionErrors
from pydantic import ValidationError
from sqlmodel import col, select

from app.features.mail.models import OutgoingMail
from app.features.mail.sender import build_message, send_message
from app.services.container import Services
from app.services.task_queue import MAINTENANCE_QUEUE
from app.services.tasks import Schedule

logger = structlog.get_logger()

RETRY_INTERVAL = timedelta(minutes=10)
# An older mail is out of date, and a deleted user's address must not stay in the table.
MAX_MAIL_AGE = timedelta(days=1)


def send_pending_mail(services: Services) -> None:
    """Send the due mails, each in its own transaction, and stop at the first that must wait."""
    while _send_next_mail(services):
        pass


def _send_next_mail(services: Services) -> bool:
    now = services.clock.now()
    statement = (
        select(OutgoingMail)
        .where(OutgoingMail.next_attempt_at <= now)
        .order_by(col(OutgoingMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with services.open_transaction() as session:
        mail = session.exec(statement).first()
        if mail is None:
            return False
        is_finished = now - mail.created_at > MAX_MAIL_AGE or _attempt_delivery(services, mail)
        if is_finished:
            session.delete(mail)
        else:
            mail.next_attempt_at = now + RETRY_INTERVAL
    return is_finished


def _attempt_delivery(services: Services, mail: OutgoingMail) -> bool:
    """Return false when a later attempt may succeed. The logs hold no address."""
    if services.settings.smtp is None:
        return False
    try:
        send_message(services.settings.smtp, build_message(mail))
    except ValidationError:
        logger.warning("mail_address_invalid", mail_id=str(mail.id))
    except (ConnectionErrors, SMTPException) as error:
        logger.warning("mail_failed", mail_id=str(mail.id), error=type(error).__name__)
        return False
    return True


# Not on the delivery queue, where a slow SMTP server would delay alerts.
SCHEDULES = [Schedule(send_pending_mail, timedelta(seconds=15), MAINTENANCE_QUEUE)]
