from unittest.mock import AsyncMock

import pytest

from gable.mail.message import MailDeliveryError, MailMessage, RecipientRefusedError
from gable.mail.queue import MAX_ATTEMPT_COUNT, deliver_queued_mail, enqueue_mail
from gable.models.mail import QueuedMail

MESSAGE = MailMessage("sam@example.org", "Subject", "Body")


@pytest.fixture
async def queued_mail(session_factory, builder):
    async with session_factory.begin() as session:
        enqueue_mail(session, MESSAGE)
    [mail] = await builder.list_rows(QueuedMail)
    return mail


@pytest.mark.usefixtures("queued_mail")
async def test_delivered_mail_is_not_sent_again(session_factory, mail_sender):
    await deliver_queued_mail(session_factory, mail_sender)
    await deliver_queued_mail(session_factory, mail_sender)

    assert mail_sender.messages == [MESSAGE]


@pytest.mark.usefixtures("queued_mail")
async def test_two_workers_deliver_one_message_once(session_factory, mail_sender):
    async def send_while_second_worker_runs(message):
        await deliver_queued_mail(session_factory, mail_sender)
        await mail_sender(message)

    await deliver_queued_mail(session_factory, send_while_second_worker_runs)

    assert mail_sender.messages == [MESSAGE]


@pytest.mark.usefixtures("queued_mail")
async def test_failed_mail_waits_for_retry_delay(session_factory):
    failing_sender = AsyncMock(side_effect=MailDeliveryError())

    await deliver_queued_mail(session_factory, failing_sender)

    assert failing_sender.await_count == 1


async def test_failed_mail_is_delivered_when_due(
    queued_mail, session_factory, builder, mail_sender
):
    await deliver_queued_mail(session_factory, AsyncMock(side_effect=MailDeliveryError()))
    await builder.update_row(queued_mail, next_attempt_at=queued_mail.next_attempt_at)

    await deliver_queued_mail(session_factory, mail_sender)

    assert mail_sender.messages == [MESSAGE]


@pytest.mark.usefixtures("queued_mail")
async def test_failed_mail_does_not_block_later_mail(session_factory):
    later_message = MailMessage("asha@example.org", "Subject", "Body")
    async with session_factory.begin() as session:
        enqueue_mail(session, later_message)
    sender = AsyncMock(side_effect=[MailDeliveryError(), None])

    await deliver_queued_mail(session_factory, sender)

    sender.assert_awaited_with(later_message)


async def test_mail_to_refused_recipient_is_dropped(queued_mail, session_factory, builder):
    await deliver_queued_mail(session_factory, AsyncMock(side_effect=RecipientRefusedError()))

    assert await builder.reload_row(queued_mail) is None


async def test_mail_is_dropped_after_last_attempt(queued_mail, session_factory, builder):
    await builder.update_row(queued_mail, attempt_count=MAX_ATTEMPT_COUNT - 1)

    await deliver_queued_mail(session_factory, AsyncMock(side_effect=MailDeliveryError()))

    assert await builder.reload_row(queued_mail) is None
