import pytest

from tests.support.sync_ops import build_record_op, push_ops


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(status="approved")


async def list_rejected_work(client):
    return (await client.get("/rejected-work")).json()["items"]


async def dismiss_rejected_work(client, work):
    await client.post(f"/surveys/{work['surveyId']}/rejected-work/dismiss", json=work)


async def test_review_names_each_hazard_and_severe_room(admin_client, surveyor_client, survey):
    await push_ops(
        surveyor_client,
        build_record_op(survey, "hazard", urgency="emergency"),
        build_record_op(survey, "damp_finding", severity="severe"),
        build_record_op(survey, "photo"),
    )

    [work] = (await admin_client.get(f"/surveys/{survey.id}/review")).json()["rejectedWork"]

    assert (work["surveyorName"], len(work["recordIds"])) == ("Sam Surveyor", 3)
    assert work["safetySummaries"] == ["Electrical hazards (emergency)", "Severe damp in Bedroom 1"]


async def test_work_with_a_hazard_is_listed_first(admin_client, surveyor_client, builder, survey):
    later_survey = await builder.create_survey(status="approved")
    await push_ops(surveyor_client, build_record_op(survey, "hazard"))
    await push_ops(surveyor_client, build_record_op(later_survey, "photo"))

    items = await list_rejected_work(admin_client)

    assert [item["surveyId"] for item in items] == [str(survey.id), str(later_survey.id)]


async def test_dismissal_survives_a_repeated_push(admin_client, surveyor_client, survey):
    op = build_record_op(survey, "hazard")
    await push_ops(surveyor_client, op)
    [work] = await list_rejected_work(admin_client)
    await dismiss_rejected_work(admin_client, work)

    await push_ops(surveyor_client, op)

    assert await list_rejected_work(admin_client) == []


async def test_dismissal_keeps_a_record_rejected_later(admin_client, surveyor_client, survey):
    await push_ops(surveyor_client, build_record_op(survey, "photo"))
    [displayed_work] = await list_rejected_work(admin_client)
    later_op = build_record_op(survey, "hazard")
    await push_ops(surveyor_client, later_op)

    await dismiss_rejected_work(admin_client, displayed_work)

    [work] = await list_rejected_work(admin_client)
    assert work["recordIds"] == [later_op["entityId"]]


async def test_list_omits_other_organisations(
    create_client, other_builder, surveyor_client, survey
):
    await push_ops(surveyor_client, build_record_op(survey, "hazard"))
    other_client = await create_client(await other_builder.create_user(role="admin"))

    assert (await other_client.get("/rejected-work")).json() == {"items": [], "totalCount": 0}


async def test_surveyor_cannot_list_rejected_work(surveyor_client):
    assert (await surveyor_client.get("/rejected-work")).status_code == 403
