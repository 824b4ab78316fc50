"""A fake mail server's inbox, and the development route that lists it."""

from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Flask, request

from dev.loopback import serve_smtp

MAX_MESSAGE_COUNT = 1000


class Inbox:
    """An aiosmtpd handler that keeps the latest messages, and answers each with `reply`."""

    def __init__(self, *, prints_messages: bool = False) -> None:
        self.prints_messages = prints_messages
        self.messages: deque[EmailMessage] = deque(maxlen=MAX_MESSAGE_COUNT)
        self.reply = "250 OK"

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        """Store a message. aiosmtpd looks this hook up by name."""
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.append(message)
        if self.prints_messages:
            heading = f"Mail to {message['To']}: {message['Subject']}"
            print(f"\n{heading}\n{message.get_content()}\n", flush=True)
        return self.reply

    def get_last_code(self) -> str:
        return str(self.messages[-1]["Subject"]).split()[0]


@contextmanager
def serve_mail_inbox(app: Flask) -> Iterator[int]:
    """Add GET /mail to `app`, start an SMTP server that prints its mail, and yield its port."""
    inbox = Inbox(prints_messages=True)

    @app.get("/mail")
    def list_messages() -> list[dict[str, str]]:
        """Return the messages to the `to` query parameter, or all without it, newest first."""
        recipient = request.args.get("to", "").lower()
        return [
            {"to": message["To"], "subject": message["Subject"], "text": message.get_content()}
            for message in reversed(list(inbox.messages))
            if recipient in {"", message["To"]}
        ]

    with serve_smtp(inbox) as port:
        yield port
