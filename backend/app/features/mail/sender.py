"""Renders a mail and hands it to the SMTP server."""

import asyncio

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from app.core.mail_settings import SmtpSettings
from app.features.mail.models import MailKind, OutgoingMail

SMTP_TIMEOUT_SECONDS = 15
SUBJECTS = {
    MailKind.TRIAL_STARTED: "Your Heft Pro trial has started",
    MailKind.TRIAL_ENDING: "Your Heft Pro trial ends in two days",
    MailKind.ACCOUNT_DELETED: "Your Heft account is deleted",
}

# fastapi-mail's own environment would HTML-escape the plain-text part too.
_templates = Environment(
    loader=PackageLoader("app.features.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
)


def build_message(mail: OutgoingMail) -> MessageSchema:
    """Raise pydantic's `ValidationError` when `mail.recipient` is not an address."""
    subject = SUBJECTS[mail.kind]
    variables = {"subject": subject, **mail.variables}
    return MessageSchema(
        recipients=[mail.recipient],
        subject=subject,
        body=_templates.get_template(f"{mail.kind}.txt").render(variables),
        alternative_body=_templates.get_template(f"{mail.kind}.html").render(variables),
        subtype=MessageType.plain,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )


def send_message(smtp: SmtpSettings, message: MessageSchema) -> None:
    config = ConnectionConfig(
        MAIL_SERVER=smtp.host,
        MAIL_PORT=smtp.port,
        MAIL_STARTTLS=smtp.security == "starttls",
        MAIL_SSL_TLS=smtp.security == "tls",
        USE_CREDENTIALS=bool(smtp.username),
        MAIL_USERNAME=smtp.username,
        MAIL_PASSWORD=smtp.password,
        MAIL_FROM=smtp.from_address,
        MAIL_FROM_NAME="Heft",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    asyncio.run(FastMail(config).send_message(message))
