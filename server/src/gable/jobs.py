from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

import anyio
from apscheduler.events import EVENT_JOB_ERROR, EVENT_JOB_EXECUTED, EVENT_JOB_SUBMITTED, JobEvent
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gable.core.database import SessionFactory
from gable.features.auth.expiry import delete_expired_credentials
from gable.mail.message import MailSender
from gable.mail.queue import deliver_queued_mail

SHUTDOWN_TIMEOUT_SECONDS = 10


def create_scheduler(session_factory: SessionFactory, mail_sender: MailSender) -> AsyncIOScheduler:
    """Create one worker's scheduler. Every job is safe to run in several workers at once."""
    # By default a job that a busy event loop delays by one second is skipped.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(deliver_queued_mail, "interval", (session_factory, mail_sender), seconds=2)
    scheduler.add_job(delete_expired_credentials, "interval", (session_factory,), minutes=1)
    return scheduler


@asynccontextmanager
async def run_scheduler(scheduler: AsyncIOScheduler) -> AsyncIterator[None]:
    """Run `scheduler`, and let its jobs finish on exit: a cancelled send would be sent twice."""
    completions_by_job_id: dict[str, anyio.Event] = {}

    def track_job(event: JobEvent) -> None:
        if event.code == EVENT_JOB_SUBMITTED:
            completions_by_job_id[event.job_id] = anyio.Event()
        else:
            completions_by_job_id.pop(event.job_id).set()

    scheduler.add_listener(track_job, EVENT_JOB_SUBMITTED | EVENT_JOB_EXECUTED | EVENT_JOB_ERROR)
    scheduler.start()
    yield
    scheduler.pause()
    with anyio.move_on_after(SHUTDOWN_TIMEOUT_SECONDS):
        for completion in list(completions_by_job_id.values()):
            await completion.wait()
    scheduler.shutdown()
