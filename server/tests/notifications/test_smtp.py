import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from flask_mail import BadHeaderError
from pydantic import SecretStr

from dev.fakes.smtp import serve_smtp
from dev.http_server import find_free_port
from forecost.clients.smtp import MailUnavailableError, send_mail

SERVER_OPTION_BY_SECURITY = {"starttls": "tls_context", "tls": "ssl_context"}

pytestmark = pytest.mark.usefixtures("app_context")


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture
def send_over_tls(settings):
    """Sends one message to a server that presents `certificate`, and returns what arrived."""

    def send_over_tls(security, certificate, **server_options):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(context)
        server_options[SERVER_OPTION_BY_SECURITY[security]] = context
        settings.smtp_security, settings.smtp_port = security, find_free_port()
        messages = []
        with serve_smtp(settings.smtp_port, messages.append, **server_options):
            send_mail("member@example.com", "Subject", "Body")
        return messages

    return send_over_tls


@pytest.mark.parametrize("security", SERVER_OPTION_BY_SECURITY)
def test_trusted_certificate_is_accepted(send_over_tls, trusted_authority, security):
    messages = send_over_tls(security, trusted_authority.issue_cert("127.0.0.1"))

    assert len(messages) == 1


@pytest.mark.parametrize("security", SERVER_OPTION_BY_SECURITY)
def test_untrusted_certificate_is_refused(send_over_tls, security):
    with pytest.raises(MailUnavailableError, match="SSLCertVerificationError"):
        send_over_tls(security, trustme.CA().issue_cert("127.0.0.1"))


@pytest.mark.parametrize("security", SERVER_OPTION_BY_SECURITY)
def test_certificate_of_another_host_is_refused(send_over_tls, trusted_authority, security):
    with pytest.raises(MailUnavailableError, match="SSLCertVerificationError"):
        send_over_tls(security, trusted_authority.issue_cert("other.example"))


def test_client_logs_in_with_the_configured_credentials(send_over_tls, trusted_authority, settings):
    settings.smtp_username, settings.smtp_password = "forecost", SecretStr("smtp-password")
    logins = []

    def record_login(_server, _session, _envelope, _mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    send_over_tls("starttls", trusted_authority.issue_cert("127.0.0.1"), authenticator=record_login)

    assert logins == [(b"forecost", b"smtp-password")]


def test_recipient_cannot_add_a_header(mailbox):
    with pytest.raises(BadHeaderError):
        send_mail("member@example.com\r\nBcc: other@example.com", "Subject", "Body")
