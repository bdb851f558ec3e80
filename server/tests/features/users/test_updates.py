import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from gable.models.accounts import User
from gable.models.mail import QueuedMail
from tests.support.row_locks import wait_until_blocked

ADMIN_REMOVALS = [{"role": "surveyor"}, {"active": False}]


async def update_user(client, user, **fields):
    return await client.patch(f"/users/{user.id}", json=fields)


async def test_update_keeps_omitted_fields(admin_client, surveyor):
    user = (await update_user(admin_client, surveyor, displayName="Sam Patel")).json()

    assert (user["displayName"], user["role"], user["active"]) == ("Sam Patel", "surveyor", True)


async def test_update_refuses_missing_user(admin_client):
    assert (await admin_client.patch(f"/users/{uuid4()}", json={})).status_code == 404


async def test_role_change_applies_to_existing_session(admin_client, surveyor_client, surveyor):
    await update_user(admin_client, surveyor, role="admin")

    assert (await surveyor_client.get("/users")).status_code == 200


async def test_deactivated_user_is_refused_at_next_sync(admin_client, surveyor_client, surveyor):
    await update_user(admin_client, surveyor, active=False)

    response = await surveyor_client.get("/sync/pull")

    assert (response.status_code, response.json()["code"]) == (401, "deactivated")


async def test_reactivation_requires_new_session(
    admin_client, surveyor_client, surveyor, create_client
):
    await update_user(admin_client, surveyor, active=False)
    await update_user(admin_client, surveyor, active=True)
    new_client = await create_client(surveyor)

    assert (await surveyor_client.get("/sync/pull")).status_code == 401
    assert (await new_client.get("/sync/pull")).status_code == 200


async def test_corrected_email_gets_invitation(admin_client, builder, surveyor):
    await update_user(admin_client, surveyor, email="corrected@example.org")

    [mail] = await builder.list_rows(QueuedMail)
    assert mail.recipient == "corrected@example.org"


async def test_email_cannot_change_after_first_sign_in(admin_client, builder):
    user = await builder.create_user(has_signed_in=True)

    response = await update_user(admin_client, user, email="other@example.org")

    assert (response.status_code, response.json()["code"]) == (409, "email_locked")


async def test_email_cannot_change_to_one_in_use(admin_client, admin, surveyor):
    response = await update_user(admin_client, surveyor, email=admin.email)

    assert (response.status_code, response.json()["code"]) == (409, "email_in_use")


@pytest.mark.parametrize("fields", ADMIN_REMOVALS)
async def test_last_active_admin_cannot_be_removed(
    admin_client, admin, builder, other_builder, fields
):
    await builder.create_user(role="admin", active=False)
    await other_builder.create_user(role="admin")

    response = await update_user(admin_client, admin, **fields)

    assert (response.status_code, response.json()["code"]) == (409, "last_administrator")
    assert (await admin_client.get("/users")).status_code == 200


@pytest.mark.parametrize("fields", ADMIN_REMOVALS)
async def test_two_admins_cannot_remove_each_other_concurrently(
    admin_client, admin, builder, create_client, session_factory, fields
):
    second_admin = await builder.create_user(role="admin")
    second_client = await create_client(second_admin)

    # The row locks hold both requests until each has been authorised.
    async with session_factory.begin() as session:
        await session.execute(select(User.id).with_for_update())
        requests = asyncio.gather(
            update_user(admin_client, second_admin, **fields),
            update_user(second_client, admin, **fields),
        )
        await wait_until_blocked(session_factory, 2)

    assert sorted(response.status_code for response in await requests) == [200, 409]
