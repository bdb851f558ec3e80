import json
from contextlib import asynccontextmanager

import anyio
from websockets.asyncio.client import connect

from tests.support.waiting import TIMEOUT_SECONDS


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def open_socket(port, **options):
    return connect(f"ws://127.0.0.1:{port}/events", proxy=None, **options)


async def receive_topic(socket):
    with anyio.fail_after(TIMEOUT_SECONDS):
        return json.loads(await socket.recv())["topic"]


async def receive_close_code(socket):
    with anyio.fail_after(TIMEOUT_SECONDS):
        await socket.wait_closed()
    return socket.close_code


@asynccontextmanager
async def subscribe_client(port, client):
    """Yield a socket that has the session of `client`, once it is receiving updates."""
    async with open_socket(port) as socket:
        await socket.send(get_token(client))
        assert await receive_topic(socket) == "connected"
        yield socket
