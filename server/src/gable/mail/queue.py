import logging
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from gable.core.clock import get_current_time
from gable.core.database import SessionFactory
from gable.mail.message import MailDeliveryError, MailMessage, MailSender, RecipientRefusedError
from gable.models.mail import QueuedMail

INITIAL_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
# About three and a half days at MAX_RETRY_DELAY, which outlasts a weekend outage.
MAX_ATTEMPT_COUNT = 1000

logger = logging.getLogger(__name__)


def enqueue_mail(session: AsyncSession, message: MailMessage) -> None:
    """Queue `message` for delivery once the transaction of `session` commits."""
    session.add(QueuedMail(recipient=message.recipient, subject=message.subject, body=message.body))


async def attempt_delivery(
    session: AsyncSession, mail: QueuedMail, mail_sender: MailSender
) -> None:
    try:
        await mail_sender(MailMessage(mail.recipient, mail.subject, mail.body))
    except MailDeliveryError as error:
        mail.attempt_count += 1
        if mail.attempt_count < MAX_ATTEMPT_COUNT and not isinstance(error, RecipientRefusedError):
            logger.warning("Mail %s failed on attempt %d: %s", mail.id, mail.attempt_count, error)
            retry_delay = min(INITIAL_RETRY_DELAY * mail.attempt_count**2, MAX_RETRY_DELAY)
            mail.next_attempt_at = get_current_time() + retry_delay
            return
        logger.error("Mail %s dropped on attempt %d: %s", mail.id, mail.attempt_count, error)
    await session.delete(mail)


async def deliver_queued_mail(session_factory: SessionFactory, mail_sender: MailSender) -> None:
    """Send every due message. A row stays locked during its send, so one worker sends it."""
    while True:
        async with session_factory.begin() as session:
            mail = await session.scalar(
                select(QueuedMail)
                .where(QueuedMail.next_attempt_at <= func.now())
                .order_by(QueuedMail.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if mail is None:
                return
            await attempt_delivery(session, mail, mail_sender)
