"""An SMTP server on loopback that keeps messages in memory instead of delivering them."""

import asyncio
import email.policy
import ssl
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from threading import Thread

from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

LOOPBACK_ADDRESS = "127.0.0.1"
MAX_MESSAGE_COUNT = 500


class MailSink:
    def __init__(self) -> None:
        self.port = 0
        self.messages: deque[dict[str, str]] = deque(maxlen=MAX_MESSAGE_COUNT)  # Newest first.
        self.last_login: LoginPassword | None = None

    def find_messages(self, recipient: str) -> list[dict[str, str]]:
        return [message for message in self.messages.copy() if message["to"] == recipient]

    def accept_login(
        self,
        _server: SMTP,
        _session: Session,
        _envelope: Envelope,
        _mechanism: str,
        login: LoginPassword,
    ) -> AuthResult:
        self.last_login = login
        return AuthResult(success=True)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """The hook that aiosmtpd calls for each message."""
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.messages.appendleft(
            {
                "to": ", ".join(envelope.rcpt_tos),
                "subject": str(message["subject"]),
                "body": message.get_content().replace("\r\n", "\n"),
                "receivedAt": datetime.now(UTC).isoformat(),
            }
        )
        return "250 OK"


@contextmanager
def run_mail_sink(tls_context: ssl.SSLContext | None = None) -> Iterator[MailSink]:
    """Listen on an ephemeral port, which aiosmtpd's own Controller cannot do."""
    sink = MailSink()
    loop = asyncio.new_event_loop()
    server = loop.run_until_complete(
        loop.create_server(
            lambda: SMTP(
                sink,
                hostname="localhost",
                tls_context=tls_context,
                authenticator=sink.accept_login,
                loop=loop,
            ),
            host=LOOPBACK_ADDRESS,
            port=0,
        )
    )
    sink.port = server.sockets[0].getsockname()[1]
    thread = Thread(target=loop.run_forever, daemon=True)
    thread.start()
    try:
        yield sink
    finally:
        loop.call_soon_threadsafe(loop.stop)
        thread.join()
        server.close()
        loop.close()
