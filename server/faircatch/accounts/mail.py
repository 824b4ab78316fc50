"""The sign-in mail and its SMTP connection."""

import smtplib
import ssl
from contextlib import ExitStack, suppress
from datetime import timedelta

import structlog
from flask import current_app
from flask_mail import Connection, Message

from faircatch.errors import ServiceUnavailableError

logger = structlog.get_logger()

# Applies to each socket operation. The app abandons a request after 15 seconds.
SMTP_TIMEOUT_SECONDS = 5.0

SUBJECT = "{code} is your Fair Catch sign-in code"

BODY = """\
Here is your code to sign in to Fair Catch:

{code}

Enter it in the app within {lifetime_minutes} minutes. It works once, and a newer code replaces it.

Didn't ask for a code? You can ignore this e-mail: nobody can sign in without it. \
We will never ask you to share it.

Fair Catch
"""


class SmtpConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail has no settings for."""

    def configure_host(self) -> smtplib.SMTP:
        with ExitStack() as cleanup:
            host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
            cleanup.callback(host.close)
            if self.mail.use_tls:
                host.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                host.login(self.mail.username, self.mail.password)
            cleanup.pop_all()
        return host

    def __exit__(self, *_exception_info: object) -> None:
        # The message is already accepted or refused, and a failed QUIT changes neither.
        if self.host is not None:
            with suppress(OSError):
                self.host.quit()


def send_sign_in_mail(email: str, code: str, lifetime: timedelta) -> None:
    """Send `code` to `email`.

    Raises:
        ServiceUnavailableError: the mail server is unreachable or refused the message.
    """
    message = Message(
        subject=SUBJECT.format(code=code),
        recipients=[email],
        body=BODY.format(code=code, lifetime_minutes=lifetime // timedelta(minutes=1)),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    try:
        with SmtpConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    # OSError is the base class of smtplib's, ssl's and socket's exceptions.
    except OSError as error:
        # The exception's text is omitted because it can contain the address.
        logger.error("mail_not_sent", error_type=type(error).__name__)
        raise ServiceUnavailableError("The mail server did not accept the message.") from error
