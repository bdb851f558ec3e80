"""Every operation in openapi.json against every kind of caller.

The socket has the same checks in tests/features/events.
"""

from dataclasses import asdict, astuple, replace
from uuid import uuid4

import pytest

from tests.support.event_sockets import get_token
from tests.support.example_requests import (
    PUBLIC_OPERATION_IDS,
    ROUTES_BY_OPERATION_ID,
    list_example_requests,
)
from tests.support.example_rows import (
    create_example_rows,
    create_surveyor_rows,
    dump_rows,
    generate_ids,
)

IDS = generate_ids()
REQUESTS = list_example_requests(IDS)
LOOKUP_REQUESTS = [
    request
    for request in REQUESTS
    if request.method == "get" or request.contains_any_id(astuple(IDS))
]


@pytest.fixture
def create_rows(builder, settings):
    return lambda: create_example_rows(builder, IDS, photo_directory=settings.photo_directory)


async def find_unexpected_statuses(client, requests, expected_status):
    responses = [(request, await request.send_with(client)) for request in requests]
    return {
        request.operation_id: response.status_code
        for request, response in responses
        if response.status_code != expected_status
    }


async def collect_responses(client, requests):
    responses = []
    for request in requests:
        response = await request.send_with(client)
        body = response.text
        if request.operation_id in ("get_session", "pull_changes"):
            # Each pull changes the caller's lastSyncedAt.
            body = response.json() | {"user": None}
        responses.append((request.operation_id, response.status_code, body))
    return responses


def test_every_operation_has_an_example_request():
    example_operation_ids = {request.operation_id for request in REQUESTS}

    assert example_operation_ids == ROUTES_BY_OPERATION_ID.keys() - PUBLIC_OPERATION_IDS


@pytest.mark.parametrize(
    ("example", "role"),
    [
        pytest.param(request, role, id=f"{request.operation_id}-{role}")
        for request in REQUESTS
        for role in request.roles
    ],
)
async def test_owner_is_allowed(create_rows, create_client, admin, example, role):
    users_by_role = {"admin": admin, "surveyor": await create_rows()}

    response = await example.send_with(await create_client(users_by_role[role]))

    assert response.is_success, response.text


async def test_anonymous_caller_is_refused(anonymous_client):
    assert await find_unexpected_statuses(anonymous_client, REQUESTS, 401) == {}


@pytest.mark.parametrize("role", ["admin", "surveyor"])
async def test_deactivated_caller_is_refused(builder, create_client, role):
    client = await create_client(await builder.create_user(role=role, active=False))

    assert await find_unexpected_statuses(client, REQUESTS, 401) == {}


@pytest.mark.parametrize("role", ["admin", "surveyor"])
async def test_wrong_role_is_refused(builder, create_client, role):
    client = await create_client(await builder.create_user(role=role))
    requests = [request for request in REQUESTS if role not in request.roles]

    assert await find_unexpected_statuses(client, requests, 403) == {}


@pytest.mark.parametrize("role", ["admin", "surveyor"])
async def test_cookie_write_from_another_origin_is_refused(
    builder, create_client, anonymous_client, role
):
    token = get_token(await create_client(await builder.create_user(role=role)))
    anonymous_client.headers.update({"Cookie": f"gable_session={token}", "Origin": "http://a.test"})
    writes = [request for request in REQUESTS if request.method != "get"]

    assert await find_unexpected_statuses(anonymous_client, writes, 403) == {}


@pytest.mark.parametrize("role", ["admin", "surveyor"])
async def test_another_organisation_cannot_tell_whether_rows_exist(
    create_rows, other_builder, create_client, role
):
    client = await create_client(await other_builder.create_user(role=role))
    responses_without_rows = await collect_responses(client, LOOKUP_REQUESTS)

    await create_rows()

    assert await collect_responses(client, LOOKUP_REQUESTS) == responses_without_rows


async def test_another_surveyor_cannot_tell_whether_surveys_exist(
    builder, surveyor_client, settings
):
    responses_without_rows = await collect_responses(surveyor_client, LOOKUP_REQUESTS)

    await create_surveyor_rows(builder, IDS, photo_directory=settings.photo_directory)

    assert await collect_responses(surveyor_client, LOOKUP_REQUESTS) == responses_without_rows


@pytest.mark.parametrize(
    ("role", "is_same_organisation"), [("surveyor", True), ("surveyor", False), ("admin", False)]
)
async def test_non_owner_changes_no_existing_row(
    create_rows, builder, other_builder, create_client, session_factory, role, is_same_organisation
):
    await create_rows()
    original_rows = await dump_rows(session_factory)
    callers_builder = builder if is_same_organisation else other_builder
    client = await create_client(await callers_builder.create_user(role=role))

    await collect_responses(client, REQUESTS)

    assert original_rows - await dump_rows(session_factory) == set()


@pytest.mark.parametrize("id_name", asdict(IDS))
async def test_one_id_of_another_organisation_is_treated_as_missing(
    create_rows, other_builder, admin_client, settings, id_name
):
    async def send_requests_with_id(id_):
        requests = list_example_requests(replace(IDS, **{id_name: id_}))
        return await collect_responses(
            admin_client, [request for request in requests if request.contains_any_id([id_])]
        )

    other_ids = generate_ids()
    await create_rows()
    await create_example_rows(other_builder, other_ids, photo_directory=settings.photo_directory)

    responses = await send_requests_with_id(getattr(other_ids, id_name))

    assert responses == await send_requests_with_id(str(uuid4()))
