import asyncio

import pytest

from gable.models.rates import RateItem, RateSet


@pytest.fixture
async def draft(builder):
    return await builder.create_rate_set(name="Draft", active=False, activated_at=None)


@pytest.fixture
async def items_url(builder):
    rate_set = await builder.create_rate_set()
    for code, description in [
        ("000100", "DOOR:RENEW TYPE 1901"),
        ("001901", "WALL:PATCH PLASTER"),
        ("002000", "PAINT 100% GLOSS"),
    ]:
        await builder.create_rate_item(rate_set, code=code, description=description)
    return f"/rate-sets/{rate_set.id}/items"


async def test_list_has_own_sets_with_active_first(admin_client, builder, other_builder):
    await builder.create_rate_set(name="Active")
    await builder.create_rate_set(name="Newer", active=False)
    await other_builder.create_rate_set()

    response = await admin_client.get("/rate-sets")

    assert [item["name"] for item in response.json()["items"]] == ["Active", "Newer"]


async def test_activation_replaces_active_set_on_devices(
    admin_client, surveyor_client, builder, draft
):
    await builder.create_rate_set()

    await admin_client.post(f"/rate-sets/{draft.id}/activate")

    response = await surveyor_client.get("/sync/pull")
    assert response.json()["activeRateSetId"] == str(draft.id)


async def test_activating_active_set_changes_nothing(admin_client, builder):
    rate_set = await builder.create_rate_set()

    await admin_client.post(f"/rate-sets/{rate_set.id}/activate")

    stored = await builder.reload_row(rate_set)
    assert (stored.active, stored.activated_at) == (True, rate_set.activated_at)


async def test_concurrent_activations_leave_one_active_set(admin_client, builder):
    rate_sets = [await builder.create_rate_set(active=False) for _ in range(4)]

    await asyncio.gather(*(admin_client.post(f"/rate-sets/{row.id}/activate") for row in rate_sets))

    assert sum(row.active for row in await builder.list_rows(RateSet)) == 1


async def test_discarding_draft_deletes_its_items(admin_client, builder, draft):
    await builder.create_rate_item(draft)

    await admin_client.delete(f"/rate-sets/{draft.id}")

    assert await builder.list_rows(RateItem) == []


async def test_previously_active_set_cannot_be_discarded(admin_client, builder):
    rate_set = await builder.create_rate_set(active=False)

    response = await admin_client.delete(f"/rate-sets/{rate_set.id}")

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("params", "expected_codes"),
    [
        ({"pageSize": 1}, ["000100", "001901", "002000"]),
        ({"page": 2, "pageSize": 2}, ["002000"]),
        ({"sort": "description", "direction": "desc"}, ["001901", "002000", "000100"]),
        ({"search": "plaster, wall"}, ["001901"]),
        ({"search": "1901"}, ["001901", "000100"]),
        ({"search": "%"}, ["002000"]),
    ],
)
async def test_item_query_selects_codes(admin_client, items_url, params, expected_codes):
    response = await admin_client.get(items_url, params=params)

    assert [item["code"] for item in response.json()["items"]] == expected_codes


async def test_surveyor_cannot_read_draft(surveyor_client, draft):
    response = await surveyor_client.get(f"/rate-sets/{draft.id}/items")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/items"), ("POST", "/activate"), ("DELETE", "")]
)
async def test_set_of_other_organisation_is_not_found(admin_client, other_builder, method, path):
    rate_set = await other_builder.create_rate_set(active=False, activated_at=None)

    response = await admin_client.request(method, f"/rate-sets/{rate_set.id}{path}")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("POST", "/{id}/activate"), ("DELETE", "/{id}")]
)
async def test_surveyor_is_forbidden(surveyor_client, draft, method, path):
    response = await surveyor_client.request(method, "/rate-sets" + path.format(id=draft.id))

    assert response.status_code == 403
