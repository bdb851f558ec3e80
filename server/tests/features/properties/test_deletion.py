import pytest

from gable.models.portfolio import ConditionCount
from gable.models.properties import Property


async def count_conditions(builder):
    return sum(row.property_count for row in await builder.list_rows(ConditionCount))


async def list_deleted_references(builder):
    return [row.reference for row in await builder.list_rows(Property) if row.deleted]


async def test_delete_removes_open_survey_from_device(admin_client, surveyor_client, builder):
    survey = await builder.create_survey()

    await admin_client.delete(f"/properties/{survey.property_id}")

    assert (await surveyor_client.get("/sync/pull")).json()["visibleSurveyIds"] == []


async def test_delete_keeps_completed_survey(admin_client, builder):
    survey = await builder.create_survey(status="completed")

    await admin_client.delete(f"/properties/{survey.property_id}")

    assert (await builder.reload_row(survey)).cancelled_at is None


async def test_repeated_delete_subtracts_condition_once(admin_client, builder, graded_property):
    for _ in range(2):
        await admin_client.delete(f"/properties/{graded_property.id}")

    assert await count_conditions(builder) == 0


async def test_repeated_restore_adds_condition_once(admin_client, builder, graded_property):
    await admin_client.delete(f"/properties/{graded_property.id}")

    for _ in range(2):
        await admin_client.post(f"/properties/{graded_property.id}/restore")

    assert await count_conditions(builder) == 1


async def test_restore_clears_deleted_flag(admin_client, builder):
    property_ = await builder.create_property(deleted=True)

    await admin_client.post(f"/properties/{property_.id}/restore")

    assert await list_deleted_references(builder) == []


async def test_bulk_delete_follows_filter(admin_client, builder, other_builder):
    await builder.create_property("FLAT", property_type="flat")
    await builder.create_property("HOUSE")
    await other_builder.create_property("OTHER", property_type="flat")

    await admin_client.post("/properties/bulk-delete", json={"filter": {"propertyType": "flat"}})

    assert await list_deleted_references(builder) == ["FLAT"]


async def test_bulk_delete_with_unknown_id_changes_nothing(admin_client, builder, other_builder):
    ids = [str((await owner.create_property()).id) for owner in (builder, other_builder)]

    response = await admin_client.post("/properties/bulk-delete", json={"ids": ids})

    assert response.status_code == 404
    assert await list_deleted_references(builder) == []


@pytest.mark.parametrize(
    "body", [{}, {"ids": []}, {"filter": {"type": "flat"}}, {"filter": {}, "propertyType": "flat"}]
)
async def test_bulk_delete_refuses_invalid_selection(admin_client, body):
    response = await admin_client.post("/properties/bulk-delete", json=body)

    assert response.status_code == 422


async def test_preview_lists_only_open_surveys(admin_client, builder):
    open_survey = await builder.create_survey()
    await builder.create_survey(status="completed")

    response = await admin_client.post("/properties/bulk-delete/preview", json={"filter": {}})

    preview = response.json()
    assert (preview["propertyCount"], preview["openSurveyCount"]) == (2, 1)
    assert [survey["id"] for survey in preview["openSurveys"]] == [str(open_survey.id)]
