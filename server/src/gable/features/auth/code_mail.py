import logging
from dataclasses import dataclass
from datetime import timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gable.core.clock import get_current_time
from gable.core.database import SessionFactory
from gable.features.auth.codes import IssuedCode, is_code_current
from gable.features.auth.limits import CODE_LIFETIME
from gable.mail.message import MailDeliveryError, MailMessage, MailSender, RecipientRefusedError

# Their sum is below CODE_LIFETIME.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (5, 10, 15, 30, 60, 60, 120, 120)]

logger = logging.getLogger(__name__)


def build_code_message(issued_code: IssuedCode) -> MailMessage:
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    return MailMessage(
        recipient=issued_code.email,
        subject="Your Gable sign-in code",
        body=(
            f"Your Gable sign-in code is {issued_code.code}\n\n"
            f"It works once and expires in {lifetime_minutes} minutes.\n\n"
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )


@dataclass(frozen=True)
class CodeMailer:
    """Sends sign-in codes. A code is never stored, so its retries are held in memory."""

    session_factory: SessionFactory
    mail_sender: MailSender
    scheduler: AsyncIOScheduler

    async def send_code(self, issued_code: IssuedCode, retry_count: int = 0) -> None:
        try:
            await self.mail_sender(build_code_message(issued_code))
        except MailDeliveryError as error:
            logger.warning("Sign-in mail failed on attempt %d: %s", retry_count + 1, error)
            if retry_count < len(RETRY_DELAYS) and not isinstance(error, RecipientRefusedError):
                self.scheduler.add_job(
                    self.resend_code,
                    "date",
                    (issued_code, retry_count + 1),
                    run_date=get_current_time() + RETRY_DELAYS[retry_count],
                )

    async def resend_code(self, issued_code: IssuedCode, retry_count: int) -> None:
        # A replaced code that arrived after its replacement would be the one that the user types.
        async with self.session_factory() as session:
            is_current = await is_code_current(session, issued_code)
        if is_current:
            await self.send_code(issued_code, retry_count)
