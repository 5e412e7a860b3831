from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from harness.processes import HOST, find_free_port


class Mailbox:
    """An SMTP server that keeps the messages that it receives."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self.messages: list[EmailMessage] = []

    def start(self) -> None:
        self._controller = Controller(self, HOST, self.port, server_hostname="localhost")
        self._controller.start()

    def stop(self) -> None:
        self._controller.stop(no_assert=True)

    def get_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if message["To"] == recipient]

    def get_latest_code(self, recipient: str) -> str:
        return str(self.get_messages(recipient)[-1]["Subject"]).split()[0]

    # aiosmtpd looks its hooks up by this name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"
