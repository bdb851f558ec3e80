from contextlib import AsyncExitStack

import pytest

from tests.support.event_sockets import (
    get_token,
    open_socket,
    receive_close_code,
    receive_topic,
    subscribe_client,
)

CONNECTION_POOL_SIZE = 15


def open_cookie_socket(port, client, origin):
    cookie = f"gable_session={get_token(client)}"
    return open_socket(port, origin=origin, additional_headers={"Cookie": cookie})


async def test_cookie_authenticates_own_origin(port, admin_client, settings):
    async with open_cookie_socket(port, admin_client, settings.public_origin) as socket:
        assert await receive_topic(socket) == "connected"


@pytest.mark.parametrize("origin", ["http://other.test", None])
async def test_cookie_is_ignored_for_other_origin(port, admin_client, origin):
    async with open_cookie_socket(port, admin_client, origin) as socket:
        await socket.send("")

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("first_message", ["not-a-token", b"\xff"])
async def test_invalid_token_closes_socket(port, first_message):
    async with open_socket(port) as socket:
        await socket.send(first_message)

        assert await receive_close_code(socket) == 4401


async def test_missing_token_times_out(port, monkeypatch):
    monkeypatch.setattr("gable.features.events.router.TOKEN_TIMEOUT_SECONDS", 0)

    async with open_socket(port) as socket:
        assert await receive_close_code(socket) == 4408


async def test_deactivated_user_cannot_subscribe(port, surveyor_client, builder, surveyor):
    await builder.update_row(surveyor, active=False)

    async with open_socket(port) as socket:
        await socket.send(get_token(surveyor_client))

        assert await receive_close_code(socket) == 4401


async def test_deactivation_closes_open_socket(port, admin_client, surveyor_client, surveyor):
    async with subscribe_client(port, surveyor_client) as socket:
        await admin_client.patch(f"/users/{surveyor.id}", json={"active": False})

        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_open_socket(port, surveyor_client):
    async with subscribe_client(port, surveyor_client) as socket:
        await surveyor_client.delete("/auth/session")

        assert await receive_close_code(socket) == 4401


async def test_open_sockets_hold_no_database_connection(port, surveyor_client, builder):
    async with AsyncExitStack() as exit_stack:
        sockets = [
            await exit_stack.enter_async_context(subscribe_client(port, surveyor_client))
            for _ in range(CONNECTION_POOL_SIZE + 1)
        ]
        await builder.create_survey()

        assert {await receive_topic(socket) for socket in sockets} == {"surveys"}
