from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gable.core.database import SessionFactory
from gable.features.auth.expiry import delete_expired_credentials
from gable.mail.message import MailSender
from gable.mail.queue import deliver_queued_mail


def create_scheduler(session_factory: SessionFactory, mail_sender: MailSender) -> AsyncIOScheduler:
    """Create one worker's scheduler. Every job is safe to run in several workers at once."""
    # By default a job that a busy event loop delays by one second is skipped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(deliver_queued_mail, "interval", (session_factory, mail_sender), seconds=2)
    scheduler.add_job(delete_expired_credentials, "interval", (session_factory,), minutes=1)
    return scheduler
