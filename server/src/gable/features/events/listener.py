"""Holds this worker's LISTEN connection, through which updates from every worker arrive."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

import anyio
import asyncpg

from gable.change_tracking.live_updates import NOTIFICATION_CHANNEL, UpdateTopic
from gable.features.events.broker import UpdateBroker

PING_INTERVAL_SECONDS = 3
DATABASE_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def listen_until_disconnected(database_url: str, broker: UpdateBroker) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: str) -> None:
        audience_id, topic = payload.split(":")
        broker.dispatch_update(UUID(audience_id), UpdateTopic(topic))

    connection = await asyncpg.connect(
        database_url, timeout=DATABASE_TIMEOUT_SECONDS, command_timeout=DATABASE_TIMEOUT_SECONDS
    )
    try:
        await connection.add_listener(NOTIFICATION_CHANNEL, handle_notification)
        broker.set_listening(True)
        # LISTEN ends silently with its connection, so only a query detects the loss.
        while True:
            await anyio.sleep(PING_INTERVAL_SECONDS)
            await connection.execute("SELECT 1")
    finally:
        broker.set_listening(False)
        connection.terminate()


async def maintain_listener(database_url: str, broker: UpdateBroker) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, broker)
        except Exception as error:
            logger.warning("The LISTEN connection failed with %s", type(error).__name__)
        await anyio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def listen_for_updates(database_url: str, broker: UpdateBroker) -> AsyncIterator[None]:
    async with anyio.create_task_group() as task_group:
        task_group.start_soon(maintain_listener, database_url, broker)
        yield
        task_group.cancel_scope.cancel()
