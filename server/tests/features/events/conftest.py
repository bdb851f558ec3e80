import asyncio

import pytest
import uvicorn

from dev.openapi import discard_mail
from gable.app import create_app
from tests.support.waiting import wait_until


@pytest.fixture(scope="module")
async def port(settings):
    """The port of a second app instance, which shares only the database with the HTTP clients."""
    config = uvicorn.Config(create_app(settings, discard_mail), port=0, log_config=None)
    server = uvicorn.Server(config)
    server_task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    yield server.servers[0].sockets[0].getsockname()[1]
    server.should_exit = True
    await server_task
