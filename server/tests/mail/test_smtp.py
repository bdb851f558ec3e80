import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from gable.core.settings import SmtpSettings
from gable.mail.message import MailDeliveryError, MailMessage, RecipientRefusedError
from gable.mail.smtp import create_smtp_sender
from tests.support.smtp_server import SmtpServer

MESSAGE = MailMessage("sam@example.org", "Your invitation", "Siân ŵ <b>&</b> 100% 🏠")


class RefusingSmtpServer(SmtpServer):
    def __init__(self, reply_code):
        super().__init__()
        self.reply_code = reply_code

    async def handle_RCPT(self, _server, _session, _envelope, address, _options):
        return f"{self.reply_code} <{address}> refused"


async def send_message(server, message=MESSAGE, smtp_security="none", **fields):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=server.port,
        smtp_security=smtp_security,
        mail_from="Gable <gable@example.org>",
        **fields,
    )
    await create_smtp_sender(settings)(message)


@pytest.fixture
def tls_context(monkeypatch, tmp_path):
    """A server context whose certificate the sender trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


async def test_body_arrives_unchanged_as_plain_text():
    async with SmtpServer() as server:
        await send_message(server)

    [email] = server.messages
    assert (email.get_content_type(), email.get_content().strip()) == ("text/plain", MESSAGE.body)


async def test_message_has_headers_that_receivers_require():
    async with SmtpServer() as server:
        await send_message(server)

    assert {"From", "To", "Subject", "Date", "Message-ID"} <= set(server.messages[0])


async def test_credentials_are_sent_after_starttls(tls_context):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"gable", b"secret"), handled=False)

    async with SmtpServer(
        tls_context=tls_context, auth_required=True, authenticator=check_credentials
    ) as server:
        await send_message(
            server, smtp_security="starttls", smtp_username="gable", smtp_password="secret"
        )

    assert len(server.messages) == 1


async def test_implicit_tls_delivers(tls_context):
    async with SmtpServer(implicit_tls_context=tls_context) as server:
        await send_message(server, smtp_security="tls")

    assert len(server.messages) == 1


async def test_starttls_never_falls_back_to_plain_text():
    async with SmtpServer() as server:
        with pytest.raises(MailDeliveryError):
            await send_message(server, smtp_security="starttls")


async def test_untrusted_certificate_is_refused(tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    async with SmtpServer(implicit_tls_context=tls_context) as server:
        with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
            await send_message(server, smtp_security="tls")


@pytest.mark.parametrize(
    ("reply_code", "expected_class"), [(450, MailDeliveryError), (550, RecipientRefusedError)]
)
async def test_only_permanent_refusal_stops_retries(reply_code, expected_class):
    async with RefusingSmtpServer(reply_code) as server:
        with pytest.raises(MailDeliveryError) as error_info:
            await send_message(server)

    assert error_info.type is expected_class


async def test_error_does_not_quote_recipient():
    async with RefusingSmtpServer(550) as server:
        with pytest.raises(MailDeliveryError) as error_info:
            await send_message(server)

    assert MESSAGE.recipient not in str(error_info.value)


async def test_encoded_word_in_recipient_is_refused():
    message = MailMessage("=?utf-8?q?a=0D=0AX-Extra=3A_1?=@example.org", "Subject", "Body")

    async with SmtpServer() as server:
        with pytest.raises(RecipientRefusedError):
            await send_message(server, message)
