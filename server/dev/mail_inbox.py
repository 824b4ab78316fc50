"""A loopback SMTP server that prints each message and lists it over HTTP."""

import socket
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, request

from dev.fake_providers.server import LOOPBACK_HOST

MAX_MESSAGE_COUNT = 1000


class MailInbox:
    def __init__(self) -> None:
        self._messages: deque[dict[str, str]] = deque(maxlen=MAX_MESSAGE_COUNT)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Store a message. aiosmtpd looks this hook up by name."""
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=["plain"])
        text = body.get_content() if body else ""
        for recipient in envelope.rcpt_tos:
            subject = str(message["Subject"])
            self._messages.appendleft({"to": recipient, "subject": subject, "text": text})
            print(f"\nMail to {recipient}: {subject}\n{text}\n", flush=True)
        return "250 OK"

    def list_messages(self) -> list[dict[str, str]]:
        """Return the messages to the `to` query parameter, or all without it, newest first."""
        recipient = request.args.get("to", "").lower()
        return [item for item in list(self._messages) if recipient in {"", item["to"].lower()}]


@contextmanager
def serve_mail_inbox(app: Flask) -> Iterator[int]:
    """Add GET /mail to `app`, start the SMTP server and yield its port."""
    inbox = MailInbox()
    app.add_url_rule("/mail", view_func=inbox.list_messages)
    # The controller connects to its own port on start, so it cannot be given port 0.
    with socket.create_server((LOOPBACK_HOST, 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(inbox, hostname=LOOPBACK_HOST, port=port, server_hostname="localhost")
    controller.start()
    try:
        yield port
    finally:
        controller.stop()
