from datetime import timedelta

import pytest

from gable.models.portfolio import ElementCondition
from gable.models.records import ElementFinding, Hazard, Photo
from gable.models.surveys import SurveyEvent
from tests.support.api_requests import approve_survey
from tests.support.builders import RECORDED_AT
from tests.support.row_locks import queue_on_row_lock
from tests.support.sync_ops import build_record_op, build_status_op, pull_changes, push_ops


@pytest.fixture
async def property_(builder):
    return await builder.create_property()


@pytest.fixture
async def survey(builder, property_):
    return await builder.create_survey(property_, status="completed", completed_at=RECORDED_AT)


async def return_survey(client, survey, **fields):
    body = {"version": survey.version, "comment": "Recheck roof"} | fields
    return await client.post(f"/surveys/{survey.id}/return", json=body)


@pytest.mark.parametrize(
    ("send_decision", "expected"),
    [
        (approve_survey, {"status": "approved", "version": 2, "returnComment": None}),
        (return_survey, {"status": "returned", "version": 2, "returnComment": "Recheck roof"}),
    ],
)
async def test_decision_reaches_the_device(
    admin_client, surveyor_client, survey, send_decision, expected
):
    cursor = (await pull_changes(surveyor_client))["cursor"]

    await send_decision(admin_client, survey)

    [pulled] = (await pull_changes(surveyor_client, cursor))["surveys"]
    assert pulled.items() >= expected.items()


@pytest.mark.parametrize(
    ("send_decision", "expected"),
    [(approve_survey, ("approved", "")), (return_survey, ("returned", "Recheck roof"))],
)
async def test_decision_enters_the_history(admin_client, builder, survey, send_decision, expected):
    await send_decision(admin_client, survey)

    [event] = await builder.list_rows(SurveyEvent)
    assert (event.kind, event.comment) == expected


@pytest.mark.parametrize("send_decision", [approve_survey, return_survey])
async def test_stale_version_is_a_conflict(admin_client, survey, send_decision):
    response = await send_decision(admin_client, survey, version=survey.version - 1)

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


@pytest.mark.parametrize("send_decision", [approve_survey, return_survey])
@pytest.mark.parametrize(
    "fields",
    [
        {"status": "assigned"},
        {"status": "in_progress"},
        {"status": "returned"},
        {"status": "approved"},
        {"status": "completed", "cancelled_at": RECORDED_AT},
    ],
)
async def test_decision_requires_a_survey_awaiting_review(
    admin_client, builder, send_decision, fields
):
    response = await send_decision(admin_client, await builder.create_survey(**fields))

    assert (response.status_code, response.json()["code"]) == (409, "invalid_state")


@pytest.mark.parametrize("comment", ["", " \n", "x" * 4001], ids=["empty", "blank", "too_long"])
async def test_return_requires_a_valid_comment(admin_client, survey, comment):
    response = await return_survey(admin_client, survey, comment=comment)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["comment"])


async def test_approval_counts_the_missing_photos(admin_client, builder, survey):
    await builder.create_record(Photo, survey, remote_key="received.jpg")
    await builder.create_record(Photo, survey)
    await builder.create_record(Photo, survey)

    response = await approve_survey(admin_client, survey)

    assert (response.status_code, response.json()["code"]) == (409, "photos_missing")
    assert response.json()["message"].startswith("2 photos have not arrived")


async def test_deleted_photo_does_not_block_approval(admin_client, builder, survey):
    await builder.create_record(Photo, survey, deleted=True)

    response = await approve_survey(admin_client, survey)

    assert response.json()["status"] == "approved"


async def test_approval_sends_previous_grades_to_open_surveys(
    admin_client, builder, create_client, property_, survey
):
    await builder.create_record(ElementFinding, survey, element="kitchen", grade=3)
    second_surveyor = await builder.create_user()
    await builder.create_survey(property_, surveyor_id=second_surveyor.id)
    second_client = await create_client(second_surveyor)
    cursor = (await pull_changes(second_client))["cursor"]

    await approve_survey(admin_client, survey)

    [pulled] = (await pull_changes(second_client, cursor))["surveys"]
    assert [(row["element"], row["grade"]) for row in pulled["previousGrades"]] == [("kitchen", 3)]


async def test_only_the_first_concurrent_decision_applies(admin_client, builder, survey):
    responses = await queue_on_row_lock(
        builder, survey, return_survey(admin_client, survey), approve_survey(admin_client, survey)
    )

    assert [response.status_code for response in responses] == [200, 409]
    assert (await builder.reload_row(survey)).status == "returned"


async def test_push_queued_behind_an_approval_changes_nothing(
    admin_client, surveyor_client, builder, survey
):
    _, results = await queue_on_row_lock(
        builder,
        survey,
        approve_survey(admin_client, survey),
        push_ops(surveyor_client, build_record_op(survey, "hazard")),
    )

    assert results[0]["error"]["message"] == "This survey has already been approved."
    assert await builder.list_rows(Hazard) == []


async def test_approval_queued_behind_a_push_sees_its_photo(admin_client, surveyor_client, builder):
    survey = await builder.create_survey(type="damp_mould", status="in_progress")
    ops = [
        build_record_op(survey, "damp_finding"),
        build_record_op(survey, "photo"),
        build_status_op(survey, "completed"),
    ]

    _, response = await queue_on_row_lock(
        builder,
        survey,
        push_ops(surveyor_client, *ops),
        approve_survey(admin_client, survey, version=survey.version + 1),
    )

    assert response.json()["code"] == "photos_missing"


async def test_concurrent_approvals_keep_the_latest_grade(admin_client, builder, property_, survey):
    later_survey = await builder.create_survey(
        property_, status="completed", completed_at=RECORDED_AT + timedelta(days=1)
    )
    await builder.create_record(ElementFinding, survey, grade=1)
    await builder.create_record(ElementFinding, later_survey, grade=4)

    responses = await queue_on_row_lock(
        builder,
        property_,
        approve_survey(admin_client, later_survey),
        approve_survey(admin_client, survey),
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert [row.grade for row in await builder.list_rows(ElementCondition)] == [4]
