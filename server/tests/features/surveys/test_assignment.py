from datetime import date

import pytest

from tests.support.builders import RECORDED_AT
from tests.support.sync_ops import (
    build_record_op,
    list_outcomes,
    pull_changes,
    pull_survey,
    push_ops,
)


@pytest.fixture
async def survey(builder):
    return await builder.create_survey(status="in_progress", due_date=date(2027, 1, 15))


@pytest.fixture
async def second_surveyor(builder):
    return await builder.create_user(display_name="Priya Shah")


async def reassign_survey(client, survey, surveyor):
    return await client.patch(f"/surveys/{survey.id}", json={"surveyorId": str(surveyor.id)})


async def test_reassigned_survey_reaches_the_new_device(
    admin_client, create_client, survey, second_surveyor
):
    await reassign_survey(admin_client, survey, second_surveyor)

    assert (await pull_survey(await create_client(second_surveyor)))["id"] == str(survey.id)


async def test_reassigned_survey_leaves_the_former_device(
    admin_client, surveyor_client, survey, second_surveyor
):
    await reassign_survey(admin_client, survey, second_surveyor)

    assert (await pull_changes(surveyor_client))["visibleSurveyIds"] == []


async def test_reassignment_keeps_status_version_and_due_date(
    admin_client, survey, second_surveyor
):
    response = await reassign_survey(admin_client, survey, second_surveyor)

    expected = {"status": "in_progress", "version": survey.version, "dueDate": "2027-01-15"}
    assert response.json().items() >= expected.items()


async def test_assigning_back_delivers_rejected_work(
    admin_client, surveyor_client, survey, surveyor, second_surveyor
):
    op = build_record_op(survey, "hazard")
    await reassign_survey(admin_client, survey, second_surveyor)
    first_results = await push_ops(surveyor_client, op)

    await reassign_survey(admin_client, survey, surveyor)

    second_results = await push_ops(surveyor_client, op)
    assert list_outcomes(first_results + second_results) == ["rejected", "applied"]


@pytest.mark.parametrize("due_date", ["2027-03-01", None])
async def test_new_due_date_reaches_the_device(admin_client, surveyor_client, survey, due_date):
    cursor = (await pull_changes(surveyor_client))["cursor"]

    await admin_client.patch(f"/surveys/{survey.id}", json={"dueDate": due_date})

    [pulled] = (await pull_changes(surveyor_client, cursor))["surveys"]
    assert pulled["dueDate"] == due_date


async def test_history_lists_each_change_newest_first(admin_client, survey, second_surveyor):
    await reassign_survey(admin_client, survey, second_surveyor)
    await admin_client.patch(f"/surveys/{survey.id}", json={"dueDate": "2027-03-01"})

    history = (await admin_client.get(f"/surveys/{survey.id}/history")).json()

    assert [(item["kind"], item["comment"], item["actorName"]) for item in history["items"]] == [
        ("rescheduled", "Due 1 Mar 2027", "Asha Admin"),
        ("reassigned", "To Priya Shah", "Asha Admin"),
    ]


async def test_unchanged_values_add_no_history(admin_client, survey):
    body = {"surveyorId": str(survey.surveyor_id), "dueDate": "2027-01-15"}

    await admin_client.patch(f"/surveys/{survey.id}", json=body)

    assert (await admin_client.get(f"/surveys/{survey.id}/history")).json()["totalCount"] == 0


async def test_deactivated_assignee_is_refused(admin_client, builder, survey):
    response = await reassign_survey(admin_client, survey, await builder.create_user(active=False))

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("fields", "state"),
    [
        ({"status": "completed"}, "completed"),
        ({"status": "approved"}, "approved"),
        ({"cancelled_at": RECORDED_AT}, "cancelled"),
    ],
)
async def test_only_an_open_survey_is_reassigned(
    admin_client, builder, second_surveyor, fields, state
):
    survey = await builder.create_survey(**fields)

    response = await reassign_survey(admin_client, survey, second_surveyor)

    assert response.status_code == 409
    assert response.json()["message"] == f"This survey has already been {state}."
