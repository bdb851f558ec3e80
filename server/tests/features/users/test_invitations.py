from uuid import uuid4

import pytest
from pydantic import HttpUrl

from gable.models.mail import QueuedMail


async def invite_user(client, **fields):
    defaults = {"email": "sian@example.org", "displayName": "Siân Rees", "role": "surveyor"}
    return await client.post("/users", json=defaults | fields)


async def test_invitation_creates_user_in_callers_organisation(admin_client, admin):
    response = await invite_user(admin_client)

    assert (response.status_code, response.json()["orgId"]) == (201, str(admin.org_id))


async def test_invitation_is_queued_for_normalized_address(admin_client, builder):
    await invite_user(admin_client, email=" Sian@Example.org ")

    [mail] = await builder.list_rows(QueuedMail)
    assert mail.recipient == "sian@example.org"


@pytest.mark.parametrize(
    ("role", "expected_link"),
    [("admin", "http://gable.test/sign-in"), ("surveyor", "https://apps.test/gable")],
)
async def test_invitation_links_to_roles_app(
    admin_client, builder, settings, monkeypatch, role, expected_link
):
    monkeypatch.setattr(settings, "app_download_url", HttpUrl("https://apps.test/gable"))

    await invite_user(admin_client, role=role)

    [mail] = await builder.list_rows(QueuedMail)
    assert expected_link in mail.body


async def test_email_is_unique_across_organisations(admin_client, builder, other_builder):
    response = await invite_user(admin_client, email=other_builder.surveyor.email.upper())

    assert (response.status_code, list(response.json()["fieldErrors"])) == (409, ["email"])
    assert await builder.list_rows(QueuedMail) == []


@pytest.mark.parametrize("fields", [{"email": "sian"}, {"displayName": " "}, {"role": "owner"}])
async def test_invalid_invitation_names_its_field(admin_client, fields):
    response = await invite_user(admin_client, **fields)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, list(fields))


async def test_resend_queues_invitation(admin_client, builder, surveyor):
    await admin_client.post(f"/users/{surveyor.id}/invitation")

    assert [mail.recipient for mail in await builder.list_rows(QueuedMail)] == [surveyor.email]


async def test_resend_refuses_deactivated_user(admin_client, builder):
    user = await builder.create_user(active=False)

    assert (await admin_client.post(f"/users/{user.id}/invitation")).status_code == 409


async def test_resend_refuses_missing_user(admin_client):
    assert (await admin_client.post(f"/users/{uuid4()}/invitation")).status_code == 404
