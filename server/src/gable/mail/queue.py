from sqlalchemy.ext.asyncio import AsyncSession

from gable.mail.message import MailMessage
from gable.models.mail import QueuedMail


def enqueue_mail(session: AsyncSession, message: MailMessage) -> None:
    """Queue `message` for delivery once the transaction of `session` commits."""
    session.add(QueuedMail(recipient=message.recipient, subject=message.subject, body=message.body))
