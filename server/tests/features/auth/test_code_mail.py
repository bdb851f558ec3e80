from unittest.mock import AsyncMock

import pytest
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gable.features.auth.code_mail import CodeMailer
from gable.mail.message import MailDeliveryError, RecipientRefusedError
from gable.models.mail import QueuedMail


@pytest.fixture
def failing_mailer(app, session_factory):
    """Fails its first send. Its scheduler is not started, so the test runs the retries."""
    mail_sender = AsyncMock(side_effect=[MailDeliveryError(), None, None])
    original_mailer = app.state.code_mailer
    app.state.code_mailer = CodeMailer(session_factory, mail_sender, AsyncIOScheduler())
    yield app.state.code_mailer
    app.state.code_mailer = original_mailer


async def run_retry(code_mailer):
    [job] = code_mailer.scheduler.get_jobs()
    await job.func(*job.args)


async def test_failed_send_is_retried_with_same_code(driver, failing_mailer):
    await driver.request_code()

    await run_retry(failing_mailer)

    first_call, second_call = failing_mailer.mail_sender.await_args_list
    assert second_call == first_call


@pytest.mark.usefixtures("failing_mailer")
async def test_failed_send_does_not_store_code(driver, builder):
    await driver.request_code()

    assert await builder.list_rows(QueuedMail) == []


async def test_replaced_code_is_not_retried(driver, failing_mailer, clock):
    await driver.request_code()
    clock.advance_time(seconds=30)
    await driver.request_code()

    await run_retry(failing_mailer)

    assert failing_mailer.mail_sender.await_count == 2


async def test_refused_recipient_is_not_retried(driver, failing_mailer):
    failing_mailer.mail_sender.side_effect = RecipientRefusedError()

    await driver.request_code()

    assert failing_mailer.scheduler.get_jobs() == []
