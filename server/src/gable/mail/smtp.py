from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from functools import partial

import aiosmtplib

from gable.core.settings import SmtpSettings
from gable.mail.message import MailDeliveryError, MailMessage, MailSender, RecipientRefusedError

SMTP_TIMEOUT_SECONDS = 20
MIN_PERMANENT_REPLY_CODE = 500
ENCODED_WORD_PREFIX = "=?"


def build_email(message: MailMessage, mail_from: str) -> EmailMessage:
    # The email package decodes an encoded word, which could then add a header.
    if ENCODED_WORD_PREFIX in message.recipient:
        raise RecipientRefusedError("recipient contains an encoded word")

    _sender_name, sender_address = parseaddr(mail_from)
    email = EmailMessage()
    email["From"] = mail_from
    email["To"] = message.recipient
    email["Subject"] = message.subject
    email["Date"] = formatdate(usegmt=True)
    email["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    email["Auto-Submitted"] = "auto-generated"
    email.set_content(message.body, cte="quoted-printable")
    return email


async def send_by_smtp(settings: SmtpSettings, message: MailMessage) -> None:
    # A reply's text can quote the recipient, so errors carry only its code.
    try:
        await aiosmtplib.send(
            build_email(message, settings.mail_from),
            recipients=[message.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() or None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        is_permanent = reply_code >= MIN_PERMANENT_REPLY_CODE
        error_class = RecipientRefusedError if is_permanent else MailDeliveryError
        raise error_class(f"SMTP reply {reply_code} to RCPT") from error
    except aiosmtplib.SMTPResponseException as error:
        raise MailDeliveryError(f"{type(error).__name__}, SMTP reply {error.code}") from error
    except (aiosmtplib.SMTPException, OSError, ValueError) as error:
        raise MailDeliveryError(type(error.__cause__ or error).__name__) from error


def create_smtp_sender(settings: SmtpSettings) -> MailSender:
    return partial(send_by_smtp, settings)
