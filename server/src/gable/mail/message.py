from collections.abc import Awaitable, Callable
from dataclasses import dataclass


@dataclass(frozen=True)
class MailMessage:
    """A plain-text email. `subject` becomes a header, so it never holds text from users."""

    recipient: str
    subject: str
    body: str


MailSender = Callable[[MailMessage], Awaitable[None]]
