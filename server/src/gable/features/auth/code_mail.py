"""Sends sign-in codes. A code is never stored, so its retries are held in this worker's memory."""

import logging
from datetime import timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gable.core.clock import get_current_time
from gable.features.auth.limits import CODE_LIFETIME
from gable.mail.message import MailDeliveryError, MailMessage, MailSender, RecipientRefusedError

# Their sum is below CODE_LIFETIME.
RETRY_DELAYS_SECONDS = (5, 15, 30, 60, 120)

logger = logging.getLogger(__name__)


def build_code_message(*, email: str, code: str) -> MailMessage:
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    return MailMessage(
        recipient=email,
        subject="Your Gable sign-in code",
        body=(
            f"Your Gable sign-in code is {code}\n\n"
            f"It works once and expires in {lifetime_minutes} minutes.\n\n"
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )


async def send_code_message(
    message: MailMessage, mail_sender: MailSender, scheduler: AsyncIOScheduler, retry_count: int = 0
) -> None:
    try:
        await mail_sender(message)
    except MailDeliveryError as error:
        logger.warning("A sign-in code failed to send on attempt %d: %s", retry_count + 1, error)
        if retry_count < len(RETRY_DELAYS_SECONDS) and not isinstance(error, RecipientRefusedError):
            scheduler.add_job(
                send_code_message,
                "date",
                (message, mail_sender, scheduler, retry_count + 1),
                run_date=get_current_time() + timedelta(seconds=RETRY_DELAYS_SECONDS[retry_count]),
            )
