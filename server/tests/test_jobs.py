import asyncio

from apscheduler.events import EVENT_SCHEDULER_PAUSED
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gable.jobs import run_scheduler


async def test_shutdown_waits_for_running_job():
    scheduler = AsyncIOScheduler()
    job_started, shutdown_started, job_finished = (asyncio.Event() for _ in range(3))
    scheduler.add_listener(lambda _event: shutdown_started.set(), EVENT_SCHEDULER_PAUSED)

    async def run_job():
        job_started.set()
        await shutdown_started.wait()
        job_finished.set()

    async with run_scheduler(scheduler):
        scheduler.add_job(run_job, misfire_grace_time=None)
        await job_started.wait()

    assert job_finished.is_set()
