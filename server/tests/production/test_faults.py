"""Faults injected into real worker processes. Service must resume without a manual restart."""

import asyncio
import os
import resource
import signal
import sys
from contextlib import contextmanager

import pytest
from httpx2 import TransportError
from sqlalchemy import select, text

from gable.models.records import DampFinding, Photo
from gable.models.sync import ChangeCounter
from tests.support.event_sockets import receive_topic, subscribe_client
from tests.support.photo_uploads import build_jpeg, upload_photo
from tests.support.row_locks import wait_until_blocked
from tests.support.sync_ops import build_record_op, list_outcomes, push_ops
from tests.support.waiting import wait_until

JPEG_BYTES = build_jpeg().ljust(500_000, b"\0")
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity "
    "WHERE datname = current_database() AND backend_type = 'client backend' "
    "AND pid <> pg_backend_pid()"
)


@pytest.fixture(scope="module")
def worker_count():
    return 2


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(status="in_progress")


@pytest.fixture
async def photo(builder, survey):
    return await builder.create_record(Photo, survey)


async def block_before_commit(session, session_factory, request):
    """Start `request`, and return its task once it has written its rows and waits to commit."""
    await session.execute(select(ChangeCounter).with_for_update())
    request_task = asyncio.create_task(request)
    await wait_until_blocked(session_factory, 1)
    return request_task


@pytest.fixture
def kill_worker_during(server, device_client, session_factory):
    async def kill_worker(request):
        worker_pid = await server.find_worker_pid(device_client)
        start_count = server.count_worker_starts()
        async with session_factory.begin() as session:
            request_task = await block_before_commit(session, session_factory, request)
            os.kill(worker_pid, signal.SIGKILL)
            with pytest.raises(TransportError):
                await request_task
        await wait_until(lambda: server.count_worker_starts() > start_count)

    return kill_worker


@contextmanager
def limit_file_size(pid, byte_count):
    """Make a write by process `pid` fail part of the way through, as it does on a full disk."""
    original_limits = resource.prlimit(pid, resource.RLIMIT_FSIZE)
    resource.prlimit(pid, resource.RLIMIT_FSIZE, (byte_count, original_limits[1]))
    try:
        yield
    finally:
        resource.prlimit(pid, resource.RLIMIT_FSIZE, original_limits)


async def upload_and_download(client, photo):
    remote_key = (await upload_photo(client, photo, JPEG_BYTES)).json()["remoteKey"]
    return (await client.get(f"/photos/{remote_key}")).content


async def test_worker_killed_during_push_loses_nothing(
    kill_worker_during, device_client, builder, survey
):
    acknowledged_op = build_record_op(survey, "damp_finding", room="Hall")
    interrupted_op = build_record_op(survey, "damp_finding", room="Loft")
    await push_ops(device_client, acknowledged_op)

    await kill_worker_during(push_ops(device_client, interrupted_op))
    await push_ops(device_client, interrupted_op)

    assert sorted(row.room for row in await builder.list_rows(DampFinding)) == ["Hall", "Loft"]


async def test_worker_killed_during_upload_loses_nothing(kill_worker_during, device_client, photo):
    await kill_worker_during(upload_photo(device_client, photo, JPEG_BYTES))

    assert await upload_and_download(device_client, photo) == JPEG_BYTES


async def test_push_that_loses_its_connection_is_not_acknowledged(
    device_client, builder, survey, session_factory
):
    request = device_client.post(
        "/sync/push", json={"ops": [build_record_op(survey, "damp_finding")]}
    )

    async with session_factory.begin() as session:
        request_task = await block_before_commit(session, session_factory, request)
        await session.execute(TERMINATE_OTHER_CONNECTIONS)

    assert (await request_task).is_server_error
    assert await builder.list_rows(DampFinding) == []


async def test_first_push_after_dropped_connections_is_applied(
    device_client, survey, session_factory
):
    await device_client.get("/health")
    async with session_factory.begin() as session:
        await session.execute(TERMINATE_OTHER_CONNECTIONS)

    results = await push_ops(device_client, build_record_op(survey, "damp_finding"))

    assert list_outcomes(results) == ["applied"]


async def test_live_updates_resume_after_dropped_connections(
    server, surveyor_client, builder, session_factory
):
    async with subscribe_client(server.port, surveyor_client) as socket:
        async with session_factory.begin() as session:
            await session.execute(TERMINATE_OTHER_CONNECTIONS)
        assert await receive_topic(socket) == "connected"

        await builder.create_survey()

        assert await receive_topic(socket) == "surveys"


async def test_code_and_invitation_arrive_once_after_smtp_outage(
    server, smtp_server, dashboard_client, admin, surveyor
):
    await smtp_server.stop()
    await dashboard_client.post("/auth/code", json={"email": admin.email})
    await dashboard_client.post(f"/users/{surveyor.id}/invitation")
    await wait_until(lambda: server.find_log_entries(logger="gable.features.auth.code_mail"))
    await wait_until(lambda: server.find_log_entries(logger="gable.mail.queue"))

    await smtp_server.start()
    await wait_until(lambda: len(smtp_server.messages) >= 2)

    recipients = [message["To"] for message in smtp_server.messages]
    assert sorted(recipients) == sorted([admin.email, surveyor.email])


@pytest.mark.skipif(sys.platform != "linux", reason="resource.prlimit exists only on Linux")
class TestFullDisk:
    @pytest.fixture(autouse=True)
    async def failed_response(self, server, device_client, photo):
        with limit_file_size(await server.find_worker_pid(device_client), len(JPEG_BYTES) // 2):
            return await upload_photo(device_client, photo, JPEG_BYTES)

    def test_upload_names_the_storage_failure(self, failed_response):
        assert failed_response.status_code == 503
        assert failed_response.json()["code"] == "storage_failed"

    def test_upload_leaves_no_temporary_file(self, settings):
        assert list(settings.photo_directory.rglob("*.tmp")) == []

    async def test_retry_succeeds_once_there_is_space(self, device_client, photo):
        assert await upload_and_download(device_client, photo) == JPEG_BYTES
