"""Renders a mail as text and HTML, and sends it over SMTP."""

import asyncio
from dataclasses import dataclass
from pathlib import Path

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import NameEmail

from sayso.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10

TEMPLATES = Environment(
    loader=PackageLoader("sayso.notifications"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    # Plain text. A blank line separates paragraphs.
    body: str
    # Shown prominently, above `body`.
    code: str | None = None
    attachment_path: Path | None = None


def build_connection_config(settings: Settings) -> ConnectionConfig:
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_sender_address,
        MAIL_FROM_NAME="Sayso",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


def send_mail(settings: Settings, mail: Mail) -> None:
    # Mail clients show the last alternative that they support, so HTML follows the text.
    message = MessageSchema(
        recipients=[NameEmail("", mail.recipient)],
        subject=mail.subject,
        subtype=MessageType.plain,
        body=TEMPLATES.get_template("mail.txt").render(mail=mail),
        multipart_subtype=MultipartSubtypeEnum.alternative,
        alternative_body=TEMPLATES.get_template("mail.html").render(mail=mail),
        attachments=[str(mail.attachment_path)] if mail.attachment_path else [],
    )
    asyncio.run(FastMail(build_connection_config(settings)).send_message(message))
