import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.loopback import serve_smtp
from dev.mail_inbox import Inbox
from faircatch.database import get_utc_now
from tests.support import reserve_closed_port, reserve_silent_port


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for 127.0.0.1 and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test mail server")
    now = get_utc_now()
    certificate = (
        x509.CertificateBuilder(
            name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1)
        )
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    path = tmp_path / "server.pem"
    path.write_bytes(
        certificate.public_bytes(pem)
        + key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    return path


@pytest.fixture
def tls_inbox(mail_settings, certificate_path):
    """The inbox of a server that requires STARTTLS and a login."""

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials.password == b"mail-password")

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    inbox = Inbox()
    with serve_smtp(
        inbox,
        tls_context=context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate,
    ) as port:
        mail_settings(port=port, use_tls=True, username="faircatch", password="mail-password")
        yield inbox


def test_mail_states_the_code_and_its_lifetime(inbox, code):
    message = inbox.messages[0]

    assert (message["From"], message["To"]) == ("signin@faircatch.test", "ada@example.com")
    assert len(code) == 6
    assert code in message.get_content().splitlines()
    assert "10 minutes" in message.get_content()


def test_mail_is_sent_over_tls_to_a_trusted_server(
    tls_inbox, certificate_path, request_code, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    assert request_code().status_code == 204
    assert len(tls_inbox.messages) == 1


def test_untrusted_certificate_prevents_the_mail(tls_inbox, request_code):
    assert request_code().status_code == 503
    assert not tls_inbox.messages


def test_server_without_tls_receives_no_mail_when_tls_is_configured(
    inbox, mail_settings, request_code
):
    mail_settings(use_tls=True)

    assert request_code().status_code == 503
    assert not inbox.messages


@pytest.mark.parametrize("reserve_port", [reserve_closed_port, reserve_silent_port])
def test_unreachable_mail_server_is_a_clear_error(
    reserve_port, mail_settings, request_code, monkeypatch
):
    monkeypatch.setattr("faircatch.accounts.mail.SMTP_TIMEOUT_SECONDS", 0.1)
    with reserve_port() as port:
        mail_settings(port=port)
        response = request_code()

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_failed_resend_keeps_the_previous_code(inbox, code, request_code, verify_code):
    inbox.reply = "451 Try again later"

    assert request_code().status_code == 503
    assert verify_code(code).status_code == 200
