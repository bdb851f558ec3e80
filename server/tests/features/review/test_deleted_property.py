"""A survey whose completion arrives after its property was deleted."""

import pytest

from tests.support.api_requests import approve_survey, count_list_items, get_json
from tests.support.sync_ops import build_record_op, build_status_op, push_ops


@pytest.fixture(autouse=True)
async def survey(builder, admin_client, surveyor_client):
    rate_item = await builder.create_rate_item()
    survey = await builder.create_survey(type="repairs", status="in_progress")
    await admin_client.delete(f"/properties/{survey.property_id}")
    await push_ops(
        surveyor_client,
        build_record_op(survey, "repair_line", rateItemId=str(rate_item.id)),
        build_status_op(survey, "completed"),
    )
    return await builder.reload_row(survey)


async def test_survey_is_listed(admin_client, survey):
    page = await get_json(admin_client, "/surveys")

    assert ([item["id"] for item in page["items"]], page["totalCount"]) == ([str(survey.id)], 1)


async def test_survey_is_in_its_status_count(admin_client):
    summary = await get_json(admin_client, "/portfolio/summary")

    assert {"status": "completed", "surveyCount": 1} in summary["statusCounts"]


async def test_survey_is_in_the_review_queue(admin_client, survey):
    review = await get_json(admin_client, f"/surveys/{survey.id}/review")

    assert review["queue"]["position"] == 1


async def test_approved_survey_leaves_the_list(admin_client, survey):
    await approve_survey(admin_client, survey)

    assert await get_json(admin_client, "/surveys") == {"items": [], "totalCount": 0}


async def test_returned_survey_stays_in_the_list(admin_client, survey):
    body = {"version": survey.version, "comment": "Recheck roof"}
    await admin_client.post(f"/surveys/{survey.id}/return", json=body)

    assert await count_list_items(admin_client, "/surveys", status="returned") == 1


async def test_repair_value_omits_the_survey(admin_client):
    summary = await get_json(admin_client, "/portfolio/summary", period="all_time")

    assert summary["repairValue"]["totalPence"] == 0


@pytest.mark.parametrize("name", ["surveys", "repairs"])
async def test_export_omits_the_survey(admin_client, survey, name):
    response = await admin_client.get(f"/exports/{name}.csv", params={"status": "completed"})

    assert str(survey.id) not in response.raise_for_status().text
