from collections.abc import Awaitable, Callable
from dataclasses import dataclass


@dataclass(frozen=True)
class MailMessage:
    """A plain-text email. `subject` becomes a header, so it never holds text from users."""

    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """Raised by a MailSender. Its message holds no address, so it is safe to log."""


class RecipientRefusedError(MailDeliveryError):
    """The mail server permanently refused the recipient, so a retry cannot succeed."""


MailSender = Callable[[MailMessage], Awaitable[None]]
