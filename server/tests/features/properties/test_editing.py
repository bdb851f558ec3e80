import asyncio

import pytest

from tests.support.row_locks import queue_on_row_lock
from tests.support.sync_ops import build_record_op, list_outcomes, push_ops

NEW_PROPERTY = {"reference": "00104", "address": "2 Alder Close", "propertyType": "house"}


async def test_create_normalizes_postcode(admin_client):
    response = await admin_client.post("/properties", json=NEW_PROPERTY | {"postcode": "ls73pd"})

    assert (response.status_code, response.json()["postcode"]) == (201, "LS7 3PD")


@pytest.mark.parametrize("method", ["POST", "PATCH"])
@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("reference", " "),
        ("address", None),
        ("address", "x" * 201),
        ("propertyType", "castle"),
        ("buildYear", 64),
        ("bedrooms", -1),
        ("accessNotes", "\x00"),
    ],
)
async def test_invalid_field_is_named(admin_client, builder, method, field_name, value):
    property_ = await builder.create_property()
    url = "/properties" if method == "POST" else f"/properties/{property_.id}"

    response = await admin_client.request(method, url, json=NEW_PROPERTY | {field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_create_refuses_reference_that_differs_in_leading_zeros(admin_client, builder):
    await builder.create_property("104", address="9 Kiln Lane")

    response = await admin_client.post("/properties", json=NEW_PROPERTY)

    assert response.json()["fieldErrors"] == {
        "reference": "9 Kiln Lane already has this reference."
    }


async def test_create_allows_reference_of_other_organisation(admin_client, other_builder):
    await other_builder.create_property("00104")

    response = await admin_client.post("/properties", json=NEW_PROPERTY)

    assert response.status_code == 201


async def test_concurrent_creates_conflict(admin_client):
    requests = [admin_client.post("/properties", json=NEW_PROPERTY) for _ in range(2)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_update_changes_only_given_fields(admin_client, builder):
    property_ = await builder.create_property(build_year=1964, bedrooms=3)

    await admin_client.patch(f"/properties/{property_.id}", json={"buildYear": None})

    stored = await builder.reload_row(property_)
    assert (stored.build_year, stored.bedrooms) == (None, 3)


async def test_update_can_add_leading_zeros_to_own_reference(admin_client, builder):
    property_ = await builder.create_property("104")

    response = await admin_client.patch(f"/properties/{property_.id}", json={"reference": "0104"})

    assert response.json()["reference"] == "0104"


async def test_update_refuses_reference_of_another_property(admin_client, builder):
    await builder.create_property("P1")
    property_ = await builder.create_property("P2")

    response = await admin_client.patch(f"/properties/{property_.id}", json={"reference": "p1"})

    assert response.status_code == 409


async def test_update_reaches_device(admin_client, surveyor_client, builder):
    survey = await builder.create_survey()
    cursor = (await surveyor_client.get("/sync/pull")).json()["cursor"]

    await admin_client.patch(f"/properties/{survey.property_id}", json={"accessNotes": "Side gate"})

    response = await surveyor_client.get("/sync/pull", params={"since": cursor})
    assert response.json()["surveys"][0]["property"]["accessNotes"] == "Side gate"


PROPERTY_ROUTES = [
    ("GET", "/{id}"),
    ("PATCH", "/{id}"),
    ("DELETE", "/{id}"),
    ("POST", "/{id}/restore"),
]
COLLECTION_ROUTES = [
    ("GET", ""),
    ("POST", ""),
    ("POST", "/bulk-delete"),
    ("POST", "/bulk-delete/preview"),
]


@pytest.mark.parametrize(("method", "path"), PROPERTY_ROUTES)
async def test_property_of_other_organisation_is_not_found(
    admin_client, other_builder, method, path
):
    url = "/properties" + path.format(id=(await other_builder.create_property()).id)

    response = await admin_client.request(method, url, json={})

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path"), PROPERTY_ROUTES + COLLECTION_ROUTES)
async def test_surveyor_is_forbidden(surveyor_client, builder, method, path):
    url = "/properties" + path.format(id=(await builder.create_property()).id)

    response = await surveyor_client.request(method, url, json={})

    assert response.status_code == 403


async def test_reference_change_does_not_deadlock_with_a_push(
    admin_client, surveyor_client, builder
):
    survey = await builder.create_survey(status="in_progress")

    results, response = await queue_on_row_lock(
        builder,
        survey,
        push_ops(surveyor_client, build_record_op(survey, "element_finding")),
        admin_client.patch(f"/properties/{survey.property_id}", json={"reference": "NEW-1"}),
    )

    assert (list_outcomes(results), response.status_code) == (["applied"], 200)
