import email
import email.policy
import re
from dataclasses import dataclass
from datetime import UTC, datetime

from aiosmtpd.controller import Controller


@dataclass
class ReceivedMail:
    to: str
    subject: str
    text: str
    html: str
    attachments: list[bytes]
    received_at: datetime

    def extract_code(self):
        return re.search(r"\b\d{6}\b", self.text).group()


class FakeMailServer:
    """Listens on loopback inside a `with` block."""

    def __init__(self, port):
        self.port = port
        self.mails = []
        self.is_refusing = False
        self._controller = Controller(self, "127.0.0.1", port, server_hostname="localhost")

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_):
        self._controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return "451 Temporary failure"
        self.mails.append(parse_envelope(envelope))
        return "250 OK"


def parse_envelope(envelope):
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    return ReceivedMail(
        to=envelope.rcpt_tos[0],
        subject=str(message["Subject"]),
        text=message.get_body(["plain"]).get_content(),
        html=message.get_body(["html"]).get_content(),
        attachments=[part.get_content() for part in message.walk() if part.is_attachment()],
        received_at=datetime.now(UTC),
    )


def build_mail_settings(port):
    return {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": "none"}
