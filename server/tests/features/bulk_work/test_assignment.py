import pytest
from sqlalchemy import insert

from gable.models.properties import Property
from gable.models.surveys import Survey
from tests.support.builders import RECORDED_AT
from tests.support.row_locks import queue_on_row_lock
from tests.support.sync_ops import pull_changes

ALL_PROPERTIES = {"filter": {}}


@pytest.fixture
def assign_surveys(admin_client, surveyor):
    async def post_assignment(selection, client=admin_client):
        body = {"selection": selection, "type": "stock_condition", "surveyorId": str(surveyor.id)}
        return await client.post("/surveys/bulk", json=body)

    return post_assignment


async def insert_properties(builder, count):
    shared_fields = {
        "org_id": builder.organisation.id,
        "address": "Kiln Lane",
        "postcode": "LS12 2HE",
        "property_type": "house",
    }
    rows = [
        shared_fields | {"reference": f"P{index}", "reference_key": f"p{index}"}
        for index in range(count)
    ]
    async with builder.session_factory.begin() as session:
        await session.execute(insert(Property), rows)


async def test_each_survey_takes_its_own_element_list(assign_surveys, surveyor_client, builder):
    house = await builder.create_property(property_type="house")
    flat = await builder.create_property(property_type="flat")

    await assign_surveys({"ids": [str(house.id), str(flat.id)]})

    surveys = (await pull_changes(surveyor_client))["surveys"]
    has_chimney = {survey["propertyId"]: "chimney" in survey["elementKeys"] for survey in surveys}
    assert has_chimney == {str(house.id): True, str(flat.id): False}


async def test_filter_selects_the_properties(assign_surveys, builder):
    flat = await builder.create_property(property_type="flat")
    await builder.create_property(property_type="house")

    await assign_surveys({"filter": {"propertyType": "flat"}})

    assert [survey.property_id for survey in await builder.list_rows(Survey)] == [flat.id]


async def test_filter_omits_deleted_and_foreign_properties(assign_surveys, builder, other_builder):
    await builder.create_property(deleted=True)
    await other_builder.create_property()

    response = await assign_surveys(ALL_PROPERTIES)

    assert response.json()["createdCount"] == 0


@pytest.mark.parametrize("status", ["assigned", "in_progress", "returned"])
async def test_property_with_an_open_survey_is_skipped_and_listed(assign_surveys, builder, status):
    property_ = await builder.create_property("P-1", address="2 Kiln Lane")
    await builder.create_survey(property_, status=status)
    await builder.create_property()

    response = await assign_surveys(ALL_PROPERTIES)

    assert response.json() == {
        "createdCount": 1,
        "skippedCount": 1,
        "skippedProperties": [
            {"id": str(property_.id), "reference": "P-1", "address": "2 Kiln Lane"}
        ],
    }


@pytest.mark.parametrize(
    "fields", [{"type": "repairs"}, {"status": "approved"}, {"cancelled_at": RECORDED_AT}]
)
async def test_closed_or_different_survey_is_no_reason_to_skip(assign_surveys, builder, fields):
    await builder.create_survey(**fields)

    response = await assign_surveys(ALL_PROPERTIES)

    assert response.json()["createdCount"] == 1


async def test_one_foreign_property_refuses_the_assignment(assign_surveys, builder, other_builder):
    properties = [await builder.create_property(), await other_builder.create_property()]

    response = await assign_surveys({"ids": [str(property_.id) for property_ in properties]})

    assert response.status_code == 404
    assert await builder.list_rows(Survey) == []


async def test_assignment_at_the_limit_succeeds(assign_surveys, builder):
    await insert_properties(builder, 5000)

    response = await assign_surveys(ALL_PROPERTIES)

    assert response.json()["createdCount"] == 5000


async def test_assignment_over_the_limit_is_refused(assign_surveys, builder):
    await insert_properties(builder, 5001)

    response = await assign_surveys(ALL_PROPERTIES)

    assert "The limit is 5,000 surveys" in response.json()["message"]
    assert await builder.list_rows(Survey) == []


async def test_concurrent_assignments_create_one_survey(assign_surveys, builder):
    property_ = await builder.create_property()

    responses = await queue_on_row_lock(
        builder, property_, assign_surveys(ALL_PROPERTIES), assign_surveys(ALL_PROPERTIES)
    )

    assert [response.json()["createdCount"] for response in responses] == [1, 0]


@pytest.mark.parametrize("selection", [{}, {"filter": {"type": "flat"}}])
async def test_malformed_selection_is_invalid(assign_surveys, selection):
    assert (await assign_surveys(selection)).status_code == 422


async def test_surveyor_cannot_assign(assign_surveys, surveyor_client):
    assert (await assign_surveys(ALL_PROPERTIES, surveyor_client)).status_code == 403
